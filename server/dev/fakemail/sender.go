// Package fakemail replaces SMTP in development and tests.
package fakemail

import (
	"context"
	"log/slog"
	"sync"

	"dueout.app/server/internal/auth"
)

// Sender is an auth.MailSender that logs each code and keeps the latest one of each address.
type Sender struct {
	mutex       sync.Mutex
	codeByEmail map[string]string
}

// NewSender returns a Sender with no codes.
func NewSender() *Sender {
	return &Sender{codeByEmail: map[string]string{}}
}

// SendSignInCode records code and logs it for the developer.
func (s *Sender) SendSignInCode(ctx context.Context, email, code string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.codeByEmail[email] = code
	slog.InfoContext(ctx, "sign-in code", "email", email, "code", code)
	return nil
}

// GetLatestCode returns the last code sent to email, which need not be normalized.
func (s *Sender) GetLatestCode(email string) (code string, isFound bool) {
	email, err := auth.NormalizeEmail(email)
	if err != nil {
		return "", false
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	code, isFound = s.codeByEmail[email]
	return code, isFound
}
