package main

import (
	"github.com/spf13/cobra"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/deezer"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/steam"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Args:  cobra.NoArgs,
		RunE:  runServer,
	}
}

func runServer(command *cobra.Command, _ []string) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	mailSender, err := auth.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	dependencies := app.Dependencies{
		DB:             db,
		MailSender:     mailSender,
		PlaylistSource: deezer.NewClient(),
		WishlistSource: steam.NewClient(),
		Now:            model.ReadSystemClock,
	}
	if settings.PushWebhookURL != "" {
		dependencies.PushSender = notification.NewWebhookSender(settings.PushWebhookURL)
	}
	application, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	return application.Serve(command.Context(), settings.HTTPAddress)
}
