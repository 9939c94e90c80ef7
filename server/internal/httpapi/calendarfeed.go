package httpapi

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
)

func (h *handler) GetCalendarFeed(c *gin.Context) {
	feedURL, err := h.CalendarFeeds.GetURL(c.Request.Context(), getMember(c).User.ID)
	writeCalendarFeedURL(c, feedURL, err)
}

func (h *handler) CreateCalendarFeed(c *gin.Context) {
	feedURL, err := h.CalendarFeeds.CreateURL(c.Request.Context(), getMember(c).User.ID)
	writeCalendarFeedURL(c, feedURL, err)
}

func (h *handler) DeleteCalendarFeed(c *gin.Context) {
	writeNoContent(c, h.CalendarFeeds.RevokeURL(c.Request.Context(), getMember(c).User.ID))
}

func (h *handler) DownloadCalendarFeed(c *gin.Context, secret string) {
	calendar, err := h.CalendarFeeds.RenderCalendar(c.Request.Context(), secret)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Header("Content-Type", "text/calendar; charset=utf-8")
	c.Header("Cache-Control", "private, no-cache")
	// The ETag is weak because the compressed and uncompressed responses share it.
	c.Header("ETag", fmt.Sprintf(`W/"%x"`, sha256.Sum256([]byte(calendar))))
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, strings.NewReader(calendar))
}

func writeCalendarFeedURL(c *gin.Context, feedURL string, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.CalendarFeed{URL: feedURL})
}
