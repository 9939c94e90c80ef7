package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create the database if it is absent and apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase()
			if err != nil {
				return err
			}
			appliedCount, err := database.Migrate(command.Context(), settings.DatabaseURL)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Migrations applied: %d. The schema is current.\n", appliedCount)
			return nil
		},
	}
}
