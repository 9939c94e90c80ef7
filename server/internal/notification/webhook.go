package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptrace"
	"net/url"
	"sync/atomic"
	"time"
)

const (
	webhookTimeout = 10 * time.Second
	// idleConnectionTimeout is below common keep-alive timeouts: a request on a connection
	// that the receiver is closing would have an unknown outcome.
	idleConnectionTimeout = time.Second
	maxResponseBytes      = 1 << 20
)

// WebhookSender is the production PushSender. It posts each batch to the operator's receiver.
type WebhookSender struct {
	webhookURL string
	client     *http.Client
}

// NewWebhookSender returns a sender that posts to webhookURL.
func NewWebhookSender(webhookURL string) *WebhookSender {
	return &WebhookSender{webhookURL: webhookURL, client: &http.Client{
		Transport:     &http.Transport{Proxy: http.ProxyFromEnvironment, IdleConnTimeout: idleConnectionTimeout},
		Timeout:       webhookTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// SendMessages implements PushSender.
func (w *WebhookSender) SendMessages(ctx context.Context, messages []Message) ([]string, error) {
	response, err := w.postMessages(ctx, messages)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	var result struct {
		InvalidTokens []string `json:"invalidTokens"`
	}
	// The status alone decides the outcome. The body is optional and need not be JSON.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result)

	switch status := response.StatusCode; {
	case status >= http.StatusOK && status < http.StatusMultipleChoices:
		return result.InvalidTokens, nil
	case status == http.StatusGatewayTimeout:
		return nil, fmt.Errorf("no response from the push receiver: status %d", status)
	case status == http.StatusTooManyRequests:
		return nil, fmt.Errorf("%w: status %d", ErrReceiverUnavailable, status)
	default:
		return nil, fmt.Errorf("%w: status %d", ErrBatchRejected, status)
	}
}

func (w *WebhookSender) postMessages(ctx context.Context, messages []Message) (*http.Response, error) {
	body, err := json.Marshal(map[string][]Message{"messages": messages})
	if err != nil {
		return nil, err
	}
	var hasConnected atomic.Bool
	ctx = httptrace.WithClientTrace(ctx, &httptrace.ClientTrace{GotConn: func(httptrace.GotConnInfo) { hasConnected.Store(true) }})
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, w.webhookURL, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("%w: invalid webhook URL", ErrReceiverUnavailable)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := w.client.Do(request)
	// The text of a url.Error includes the URL, whose user, path or query can be a credential.
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		if hasConnected.Load() {
			return nil, fmt.Errorf("no response from the push receiver: %w", urlError.Err)
		}
		return nil, fmt.Errorf("%w: %w", ErrReceiverUnavailable, urlError.Err)
	}
	return response, err
}
