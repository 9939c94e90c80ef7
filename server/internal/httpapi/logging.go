package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest logs the route template, never the URL, which can hold search text or a calendar secret.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_us", time.Since(startTime).Microseconds()),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanic replaces gin.Recovery, which logs the request's URL and headers.
func recoverPanic(c *gin.Context) {
	defer func() {
		if cause := recover(); cause != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
		}
	}()
	c.Next()
}
