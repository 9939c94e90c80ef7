package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
)

func (h *handler) GetHealth(c *gin.Context) {
	if err := h.PingDatabase(c.Request.Context()); err != nil {
		writeError(c, errors.Join(errDatabaseUnavailable, err))
		return
	}
	c.JSON(http.StatusOK, openapi.Health{Status: "ok"})
}
