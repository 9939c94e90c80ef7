package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/sliceutil"
)

func (h *handler) GetConfig(c *gin.Context) {
	providers := sliceutil.Map(h.Auth.ListProviders(), func(provider *auth.Provider) openapi.SignInProvider {
		return openapi.SignInProvider{ID: provider.ID, Name: provider.Name}
	})
	c.JSON(http.StatusOK, openapi.PublicConfig{SignInProviders: providers})
}

func (h *handler) StartOIDCAuthorization(c *gin.Context, providerID string, parameters openapi.StartOIDCAuthorizationParams) {
	location, err := h.Auth.StartAuthorization(c.Request.Context(), providerID, auth.AppAuthorization{
		State:         parameters.State,
		CodeChallenge: parameters.CodeChallenge,
		RedirectURI:   parameters.RedirectURI,
	})
	if err != nil {
		writeError(c, err)
		return
	}
	c.Redirect(http.StatusFound, location)
}

func (h *handler) ReceiveOIDCCallback(c *gin.Context, providerID string, parameters openapi.ReceiveOIDCCallbackParams) {
	h.completeAuthorization(c, providerID, auth.ProviderCallback{State: parameters.State, Code: parameters.Code, Error: parameters.Error})
}

func (h *handler) ReceiveOIDCFormCallback(c *gin.Context, providerID string) {
	h.completeAuthorization(c, providerID, auth.ProviderCallback{
		State: c.PostForm("state"),
		Code:  c.PostForm("code"),
		Error: c.PostForm("error"),
	})
}

func (h *handler) CreateOIDCSession(c *gin.Context) {
	var body openapi.OIDCSessionRequest
	if !bindJSON(c, &body) {
		return
	}
	result, err := h.Auth.SignInWithOIDC(c.Request.Context(), auth.OIDCSignIn{
		Code:         body.Code,
		CodeVerifier: body.CodeVerifier,
		RedirectURI:  body.RedirectURI,
		Preferences:  decodeInitialPreferences(body.Preferences),
	})
	h.writeSignInResult(c, result, err)
}

func (h *handler) completeAuthorization(c *gin.Context, providerID string, callback auth.ProviderCallback) {
	location, err := h.Auth.CompleteAuthorization(c.Request.Context(), providerID, callback)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, location)
}
