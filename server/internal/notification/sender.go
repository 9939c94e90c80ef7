package notification

import (
	"context"
	"errors"
)

// Message is one notification for one device.
type Message struct {
	Token    string `json:"token"`
	Platform string `json:"platform"`
	Title    string `json:"title"`
	URL      string `json:"url"`
}

// The definite failures of a PushSender: no message of the batch was delivered.
var (
	// ErrBatchRejected may be caused by a single message of the batch.
	ErrBatchRejected = errors.New("the push receiver rejected the batch")
	// ErrReceiverUnavailable does not depend on the messages.
	ErrReceiverUnavailable = errors.New("the push receiver is unavailable")
)

// PushSender delivers messages to devices.
type PushSender interface {
	// SendMessages sends one batch within its own timeout, and returns the tokens that no longer
	// reach a device. After an error other than ErrBatchRejected and ErrReceiverUnavailable,
	// the outcome is unknown and the batch is not sent again.
	SendMessages(ctx context.Context, messages []Message) (invalidTokens []string, err error)
}
