// Command dev runs the server for development, with the sample catalog, test logins and fake external systems.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"gorm.io/gorm"

	"dueout.app/server/dev/fakeimport"
	"dueout.app/server/dev/fakemail"
	"dueout.app/server/dev/fakepush"
	"dueout.app/server/internal/app"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first, which moves the sample dates to today")
	flag.Parse()
	slog.SetDefault(newLogger(os.Stderr))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *shouldReset)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, shouldReset bool) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	db, err := prepareDatabase(ctx, settings.DatabaseURL, shouldReset)
	if err != nil {
		return err
	}
	defer database.Close(db)

	application, err := newApp(settings, db)
	if err != nil {
		return err
	}
	if err := seedOnce(ctx, db, application.Services, time.Now()); err != nil {
		return err
	}
	fmt.Printf("Dueout dev server: %s\nTest logins: %s and %s. Sign-in codes appear below.\n",
		settings.PublicURL, freeLogin.email, premiumLogin.email)
	return application.Serve(ctx, settings.HTTPAddress)
}

func newApp(settings config.Server, db *gorm.DB) (*app.App, error) {
	mailSender, pushSender := fakemail.NewSender(), fakepush.NewSender()
	application, err := app.New(settings, app.Dependencies{
		DB:             db,
		MailSender:     mailSender,
		PushSender:     pushSender,
		PlaylistSource: fakeimport.PlaylistSource{},
		WishlistSource: fakeimport.WishlistSource{},
		Now:            model.ReadSystemClock,
	})
	if err != nil {
		return nil, err
	}
	handler := devHandler{db: db, services: application.Services, mailSender: mailSender, pushSender: pushSender}
	application.Router = newRouter(application.Router, handler, settings.PublicURL)
	return application, nil
}
