package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/sliceutil"
)

func (h *handler) GetChanges(c *gin.Context, parameters openapi.GetChangesParams) {
	member := getMember(c)
	delta, err := h.Follows.LoadDelta(c.Request.Context(), member.User, parameters.Since)
	if err != nil {
		writeError(c, err)
		return
	}
	now := h.Now()
	c.JSON(http.StatusOK, openapi.SyncResult{
		Cursor:             delta.Cursor,
		IsFullSync:         delta.IsFullSync,
		ServerTime:         now,
		IsRemotePushActive: h.Notifications.HasSender() && member.HasDeviceToken,
		User:               encodeUser(member.User, member.Preferences, now),
		Preferences:        encodePreferences(member.Preferences),
		Follows:            sliceutil.Map(delta.Follows, encodeFollow),
	})
}

func (h *handler) SavePreferences(c *gin.Context) {
	var requested openapi.Preferences
	if !bindJSON(c, &requested) {
		return
	}
	stored, err := h.Accounts.SavePreferences(c.Request.Context(), getMember(c).User.ID, decodePreferences(requested))
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodePreferences(stored))
}
