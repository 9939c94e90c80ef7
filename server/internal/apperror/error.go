// Package apperror defines the errors that API clients may see.
package apperror

import (
	"errors"
	"fmt"
)

// Error is a failure whose code, message and details are safe to send to the client.
type Error struct {
	Code    Code
	Message string
	Details map[string]string
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return e.Message
}

// GetCode returns the code in the chain of err, or InternalError when there is none.
func GetCode(err error) Code {
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Code
	}
	return InternalError
}
