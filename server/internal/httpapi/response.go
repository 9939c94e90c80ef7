package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/openapi"
)

// statusClientClosedRequest is the conventional log status for a request that its client abandoned.
const statusClientClosedRequest = 499

var errDatabaseUnavailable = apperror.New(apperror.ServiceUnavailable, "the database is unreachable")

// writeError ends the request with err. Only the text of an apperror.Error reaches the client.
func writeError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	publicError := getPublicError(err)
	status := statusByErrorCode[publicError.Code]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	c.AbortWithStatusJSON(status, openapi.Error{Code: publicError.Code, Message: publicError.Message, Details: publicError.Details})
}

func getPublicError(err error) *apperror.Error {
	if publicError, ok := errors.AsType[*apperror.Error](err); ok {
		return publicError
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return apperror.New(apperror.ServiceUnavailable, "the request timed out")
	}
	if database.IsUnavailable(err) {
		return errDatabaseUnavailable
	}
	return apperror.New(apperror.InternalError, "internal server error")
}

// writeNoContent ends the request with 204, or with err when it is not nil.
func writeNoContent(c *gin.Context, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
