package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/sliceutil"
)

func (h *handler) SaveFollow(c *gin.Context) {
	var input openapi.FollowInput
	if !bindJSON(c, &input) {
		return
	}
	stored, err := h.Follows.SaveFollow(c.Request.Context(), getMember(c).User.ID, decodeFollowInput(input))
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodeFollow(stored))
}

func (h *handler) DeleteFollow(c *gin.Context, followID string, parameters openapi.DeleteFollowParams) {
	updatedAt := h.Now()
	if parameters.UpdatedAt != nil {
		updatedAt = *parameters.UpdatedAt
	}
	stored, err := h.Follows.DeleteFollow(c.Request.Context(), getMember(c).User.ID, followID, updatedAt)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodeFollow(stored))
}

func (h *handler) MergeFollows(c *gin.Context) {
	var request openapi.MergeRequest
	if !bindJSON(c, &request) {
		return
	}
	result, err := h.Follows.MergeFollows(c.Request.Context(), getMember(c).User.ID, sliceutil.Map(request.Follows, decodeFollowInput))
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.MergeResult{
		Follows:         sliceutil.Map(result.Follows, encodeFollow),
		RejectedFollows: sliceutil.Map(result.RejectedChanges, encodeFollowInput),
	})
}

func decodeFollowInput(input openapi.FollowInput) follow.Change {
	return follow.Change{
		Target:    follow.Target{Kind: input.TargetKind, ID: input.TargetID, Category: input.Category},
		State:     input.State,
		Notify:    input.Notify,
		CreatedAt: input.CreatedAt,
		UpdatedAt: input.UpdatedAt,
	}
}

func encodeFollowInput(change follow.Change) openapi.FollowInput {
	return openapi.FollowInput{
		TargetKind: change.Target.Kind,
		TargetID:   change.Target.ID,
		Category:   change.Target.Category,
		State:      change.State,
		Notify:     change.Notify,
		CreatedAt:  change.CreatedAt,
		UpdatedAt:  change.UpdatedAt,
	}
}

func encodeFollow(stored model.Follow) openapi.Follow {
	return openapi.Follow{
		ID:         stored.ID,
		TargetKind: stored.TargetKind,
		TargetID:   stored.TargetID,
		Category:   stored.Category,
		State:      stored.State,
		Origin:     stored.Origin,
		Notify:     stored.Notify,
		CreatedAt:  stored.CreatedAt,
		UpdatedAt:  stored.UpdatedAt,
		DeletedAt:  stored.DeletedAt,
	}
}
