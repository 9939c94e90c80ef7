package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
)

func newSendNotificationsCommand() *cobra.Command {
	var passTimeText string
	command := &cobra.Command{
		Use:   "send-notifications",
		Short: "Run one pass of the notification job",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if !command.Flags().Changed("at") {
				return sendNotifications(command, model.ReadSystemClock)
			}
			passTime, err := time.Parse(time.RFC3339, passTimeText)
			if err != nil {
				return fmt.Errorf("invalid --at %q: expected an RFC 3339 time such as 2027-03-19T09:00:00Z", passTimeText)
			}
			return sendNotifications(command, func() time.Time { return model.TruncateTimestamp(passTime) })
		},
	}
	command.Flags().StringVar(&passTimeText, "at", "",
		"run the pass at this `RFC3339` time instead of now; a future time skips the days before it")
	return command
}

func sendNotifications(command *cobra.Command, now model.Clock) error {
	settings, err := config.LoadPush()
	if err != nil {
		return err
	}
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	summary, err := notification.NewService(db, notification.NewWebhookSender(settings.WebhookURL), now).RunPass(command.Context())
	fmt.Fprintf(command.OutOrStdout(), "Sent: %d. Queued for retry: %d. Unknown outcome: %d. Expired: %d. Invalid token: %d.\n",
		summary.SentCount, summary.RetryCount, summary.UnknownCount, summary.ExpiredCount, summary.InvalidTokenCount)
	return err
}
