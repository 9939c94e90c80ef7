package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
)

const memberContextKey = "member"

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
		member, err := sessions.FindMember(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(memberContextKey, member)
		// A phone's HTTP cache would keep a member's data on disk after sign-out.
		c.Header("Cache-Control", "no-store")
	}
}

// getMember returns the request's member, or the zero Member for a guest.
func getMember(c *gin.Context) auth.Member {
	member, _ := c.Value(memberContextKey).(auth.Member)
	return member
}
