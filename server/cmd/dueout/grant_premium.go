package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

func newGrantPremiumCommand() *cobra.Command {
	var email, until string
	command := &cobra.Command{
		Use:   "grant-premium --email EMAIL --until YYYY-MM-DD",
		Short: "Give an account the premium tier through a date",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return grantPremium(command, email, until) },
	}
	command.Flags().StringVar(&email, "email", "", "the account's email address")
	command.Flags().StringVar(&until, "until", "", "the last premium day in UTC, as YYYY-MM-DD; a past day ends the premium tier")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	cobra.CheckErr(command.MarkFlagRequired("until"))
	return command
}

func grantPremium(command *cobra.Command, email, until string) error {
	lastDay, err := time.Parse(time.DateOnly, until)
	if err != nil {
		return fmt.Errorf("invalid --until %q: expected YYYY-MM-DD", until)
	}
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	accounts := account.NewService(db, model.ReadSystemClock)
	userID, err := accounts.FindUserIDByEmail(command.Context(), email)
	if err != nil {
		return err
	}
	if err := accounts.SetPremiumExpiry(command.Context(), userID, lastDay.AddDate(0, 0, 1)); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "The account's last premium day is %s (UTC).\n", until)
	return nil
}
