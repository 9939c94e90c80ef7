package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func (h *handler) SendEmailCode(c *gin.Context) {
	var body openapi.EmailCodeRequest
	if !bindJSON(c, &body) {
		return
	}
	writeNoContent(c, h.Auth.SendEmailCode(c.Request.Context(), body.Email))
}

func (h *handler) CreateEmailSession(c *gin.Context) {
	var body openapi.EmailSessionRequest
	if !bindJSON(c, &body) {
		return
	}
	result, err := h.Auth.SignInWithEmailCode(c.Request.Context(), auth.EmailSignIn{
		Email:       body.Email,
		Code:        body.Code,
		LinkToken:   body.LinkToken,
		Preferences: decodeInitialPreferences(body.Preferences),
	})
	h.writeSignInResult(c, result, err)
}

func (h *handler) DeleteSession(c *gin.Context) {
	writeNoContent(c, h.Auth.DeleteSession(c.Request.Context(), getMember(c).Session.ID))
}

// writeSignInResult ends the request with the new session, or with err when it is not nil.
func (h *handler) writeSignInResult(c *gin.Context, result auth.SignInResult, err error) {
	c.Header("Cache-Control", "no-store")
	if err != nil {
		writeError(c, err)
		return
	}
	now := h.Now()
	c.JSON(http.StatusOK, openapi.Session{Token: result.Token, User: encodeUser(result.User, result.Preferences, now), ServerTime: now})
}

func decodeInitialPreferences(preferences openapi.InitialPreferences) *model.Preferences {
	if preferences == nil {
		return nil
	}
	return new(decodePreferences(*preferences))
}
