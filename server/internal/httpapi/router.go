// Package httpapi implements the operations of openapi.yaml on Gin.
package httpapi

import (
	"context"
	"fmt"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/calendarfeed"
	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/feedback"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/followimport"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/search"
)

// minCompressedBytes is about one network packet; compressing less saves no time.
const minCompressedBytes = 1400

// Services are the features behind the routes.
type Services struct {
	Accounts      *account.Service
	Auth          *auth.Service
	CalendarFeeds *calendarfeed.Service
	Catalog       *catalog.Service
	Feedback      *feedback.Service
	Follows       *follow.Service
	Imports       *followimport.Service
	Notifications *notification.Service
	Search        *search.Service
	PingDatabase  func(context.Context) error
	Now           model.Clock
}

// handler implements openapi.ServerInterface, with one file for each area.
type handler struct {
	Services
}

// NewRouter returns the API with its middleware.
func NewRouter(settings config.Server, services Services) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	limitRate, err := newRateLimiter(settings)
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("invalid TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes)), recoverPanic)
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apperror.New(apperror.NotFound, "no route matches the request's method and path"))
	})

	api := router.Group("", limitRate, limitDuration, limitBodySize, newAuthenticator(operations, services.Auth), newValidator(operations))
	openapi.RegisterHandlersWithOptions(api, &handler{Services: services}, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeError(c, convertRequestError(err)) },
	})
	return router, nil
}
