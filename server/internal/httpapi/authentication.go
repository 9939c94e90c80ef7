package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/model"
)

const sessionContextKey = "session"

// newAuthenticator enforces each operation's `security`. An operation without that field needs a
// session, one with an empty list is public, and any other takes a session when a token is sent.
func newAuthenticator(operations operationIndex, sessions *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		security := operations.getRoute(c).Operation.Security
		token, hasToken := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		if security != nil && (len(*security) == 0 || !hasToken) {
			return
		}
		if !hasToken {
			writeError(c, apperror.New(apperror.Unauthorized, "the Authorization header has no bearer token"))
			return
		}
		session, err := sessions.FindSession(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(sessionContextKey, session)
		// A phone's HTTP cache would keep a member's data on disk after sign-out.
		c.Header("Cache-Control", "no-store")
	}
}

// getSession returns the request's session, or the zero Session for a guest.
func getSession(c *gin.Context) model.Session {
	session, _ := c.Value(sessionContextKey).(model.Session)
	return session
}
