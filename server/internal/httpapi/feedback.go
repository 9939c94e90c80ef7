package httpapi

import (
	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
)

func (h *handler) SendFeedback(c *gin.Context) {
	var request openapi.FeedbackRequest
	if !bindJSON(c, &request) {
		return
	}
	writeNoContent(c, h.Feedback.SaveFeedback(c.Request.Context(), getMember(c).User.ID, request.Text, request.AppVersion))
}
