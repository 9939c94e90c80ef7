package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
)

func (h *handler) GetChanges(c *gin.Context, parameters openapi.GetChangesParams) {
	profile, err := h.Accounts.LoadProfile(c.Request.Context(), getSession(c))
	if err != nil {
		writeError(c, err)
		return
	}
	delta, err := h.Follows.LoadDelta(c.Request.Context(), profile.User, parameters.Since)
	if err != nil {
		writeError(c, err)
		return
	}
	now := h.Now()
	c.JSON(http.StatusOK, openapi.SyncResult{
		Cursor:             delta.Cursor,
		IsFullSync:         delta.IsFullSync,
		ServerTime:         now,
		IsRemotePushActive: h.Notifications.HasSender() && profile.HasDeviceToken,
		User:               encodeUser(profile.User, profile.Preferences, now),
		Preferences:        encodePreferences(profile.Preferences),
		Follows:            mapSlice(delta.Follows, encodeFollow),
	})
}

func (h *handler) SavePreferences(c *gin.Context) {
	var requested openapi.Preferences
	if !bindJSON(c, &requested) {
		return
	}
	stored, err := h.Accounts.SavePreferences(c.Request.Context(), getSession(c).UserID, decodePreferences(requested))
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodePreferences(stored))
}
