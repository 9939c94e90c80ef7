package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

// errNoRecords usually means that the command which produced the input failed.
var errNoRecords = errors.New("the catalog file has no records: expected one JSON object per line")

func newImportCatalogCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-catalog FILE",
		Short: "Add or update titles and people from a JSON Lines file",
		Long: `Add or update titles and people from a JSON Lines file, plain or gzip. FILE "-" is standard input.
The import is safe to repeat and to run while serving. It reports each invalid line,
imports the others, and then exits with status 1.`,
		Args: cobra.ExactArgs(1),
		RunE: importCatalog,
	}
}

func importCatalog(command *cobra.Command, arguments []string) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)
	input, err := openInputWithProgress(command, arguments[0], "Reading")
	if err != nil {
		return err
	}

	summary, err := catalog.NewService(db, model.ReadSystemClock).Import(command.Context(), input, catalog.ImportOptions{
		ReportInvalidLine: func(lineError catalogfile.LineError) { input.printMessage(lineError.Error()) },
		ReportProgress: func(phase catalog.ImportPhase, completedCount, totalCount int) {
			input.showProgress(string(phase), completedCount, totalCount)
		},
	})
	err = errors.Join(err, input.Close())
	if err == nil && summary == (catalog.ImportSummary{}) {
		return errNoRecords
	}
	if err == nil || errors.Is(err, catalog.ErrInvalidLines) {
		fmt.Fprintf(command.OutOrStdout(), "Added: %d. Updated: %d. Unchanged: %d. Duplicate ids: %d. Invalid lines: %d.\n",
			summary.AddedCount, summary.UpdatedCount, summary.UnchangedCount, summary.DuplicateCount, summary.InvalidCount)
	}
	return err
}
