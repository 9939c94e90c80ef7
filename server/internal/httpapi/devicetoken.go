package httpapi

import (
	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/openapi"
)

func (h *handler) SaveDeviceToken(c *gin.Context) {
	var body openapi.DeviceRegistration
	if !bindJSON(c, &body) {
		return
	}
	registration := notification.Registration{Token: body.Token, Platform: body.Platform, TimeZone: body.TimeZone}
	writeNoContent(c, h.Notifications.SaveDeviceToken(c.Request.Context(), getMember(c).Session, registration))
}

func (h *handler) DeleteDeviceToken(c *gin.Context) {
	writeNoContent(c, h.Notifications.DeleteDeviceToken(c.Request.Context(), getMember(c).Session.ID))
}
