package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/openapi"
)

func (h *handler) DeleteAccount(c *gin.Context) {
	writeNoContent(c, h.Accounts.DeleteAccount(c.Request.Context(), getSession(c).UserID))
}

func (h *handler) ExportAccount(c *gin.Context) {
	profile, err := h.Accounts.LoadProfile(c.Request.Context(), getSession(c))
	if err != nil {
		writeError(c, err)
		return
	}
	follows, err := h.Follows.ListTitledFollows(c.Request.Context(), profile.User.ID)
	if err != nil {
		writeError(c, err)
		return
	}
	now := h.Now()
	c.JSON(http.StatusOK, openapi.AccountExport{
		ExportedAt:  now,
		Account:     encodeUser(profile.User, profile.Preferences, now),
		Preferences: encodePreferences(profile.Preferences),
		Follows:     mapSlice(follows, encodeExportedFollow),
	})
}

func encodeExportedFollow(stored follow.TitledFollow) openapi.ExportedFollow {
	return openapi.ExportedFollow{
		ID:         stored.ID,
		Title:      stored.Title,
		TargetKind: stored.TargetKind,
		TargetID:   stored.TargetID,
		Category:   stored.Category,
		State:      stored.State,
		Origin:     stored.Origin,
		Notify:     stored.Notify,
		CreatedAt:  stored.CreatedAt,
		UpdatedAt:  stored.UpdatedAt,
	}
}
