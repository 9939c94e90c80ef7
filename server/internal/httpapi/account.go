package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/sliceutil"
)

func (h *handler) DeleteAccount(c *gin.Context) {
	writeNoContent(c, h.Accounts.DeleteAccount(c.Request.Context(), getMember(c).User.ID))
}

func (h *handler) ExportAccount(c *gin.Context) {
	member := getMember(c)
	follows, err := h.Follows.ListTitledFollows(c.Request.Context(), member.User.ID)
	if err != nil {
		writeError(c, err)
		return
	}
	now := h.Now()
	c.JSON(http.StatusOK, openapi.AccountExport{
		ExportedAt:  now,
		Account:     encodeUser(member.User, member.Preferences, now),
		Preferences: encodePreferences(member.Preferences),
		Follows:     sliceutil.Map(follows, encodeExportedFollow),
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
