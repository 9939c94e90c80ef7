// Command dueout is the Dueout server and its operator tools.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "dueout",
		Short:             "The Dueout server and its operator tools",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newImportCatalogCommand(),
		newConvertWikidataCommand(),
		newGrantPremiumCommand(),
		newSendNotificationsCommand(),
		newListFeedbackCommand(),
	)
	return root
}
