// Package app assembles the services and runs the server. Each main supplies the external systems.
package app

import (
	"context"
	"net/http"

	"gorm.io/gorm"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/calendarfeed"
	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/feedback"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/followimport"
	"dueout.app/server/internal/httpapi"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/search"
)

// Dependencies are the external systems.
type Dependencies struct {
	DB         *gorm.DB
	MailSender auth.MailSender
	// PushSender is nil when remote push is not configured.
	PushSender     notification.PushSender
	PlaylistSource followimport.PlaylistSource
	WishlistSource followimport.WishlistSource
	Now            model.Clock
}

// App is the assembled server.
type App struct {
	Router   http.Handler
	Services httpapi.Services
}

// New assembles the services and the router.
func New(settings config.Server, dependencies Dependencies) (*App, error) {
	db, now := dependencies.DB, dependencies.Now
	oidcSettings := auth.OIDCSettings{
		Providers:    settings.OIDCProviders,
		PublicURL:    settings.PublicURL,
		RedirectURIs: settings.OIDCRedirectURIs,
	}
	follows := follow.NewService(db, now)
	services := httpapi.Services{
		Accounts:      account.NewService(db, now),
		Auth:          auth.NewService(db, dependencies.MailSender, oidcSettings, now),
		CalendarFeeds: calendarfeed.NewService(db, settings.PublicURL, now),
		Catalog:       catalog.NewService(db, now),
		Feedback:      feedback.NewService(db, now),
		Follows:       follows,
		Imports:       followimport.NewService(db, follows, dependencies.PlaylistSource, dependencies.WishlistSource, now),
		Notifications: notification.NewService(db, dependencies.PushSender, now),
		Search:        search.NewService(db),
		PingDatabase:  func(ctx context.Context) error { return database.Ping(ctx, db) },
		Now:           now,
	}
	router, err := httpapi.NewRouter(settings, services)
	if err != nil {
		return nil, err
	}
	return &App{Router: router, Services: services}, nil
}
