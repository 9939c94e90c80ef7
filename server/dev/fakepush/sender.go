// Package fakepush records push messages instead of delivering them.
package fakepush

import (
	"context"
	"sync"

	"dueout.app/server/internal/notification"
)

// Sender is a notification.PushSender that is safe for concurrent use.
type Sender struct {
	mutex           sync.Mutex
	messagesByToken map[string][]notification.Message
}

// NewSender returns a Sender with no recorded messages.
func NewSender() *Sender {
	return &Sender{messagesByToken: map[string][]notification.Message{}}
}

// SendMessages records messages.
func (s *Sender) SendMessages(_ context.Context, messages []notification.Message) ([]string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, message := range messages {
		s.messagesByToken[message.Token] = append(s.messagesByToken[message.Token], message)
	}
	return nil, nil
}

// TakeMessages removes and returns the recorded messages of token, oldest first.
// The result is never nil, so it encodes as a JSON array.
func (s *Sender) TakeMessages(token string) []notification.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := append([]notification.Message{}, s.messagesByToken[token]...)
	delete(s.messagesByToken, token)
	return messages
}
