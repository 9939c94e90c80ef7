package main

import (
	"fmt"
	"io"
	"maps"
	"slices"
	"time"

	"github.com/spf13/cobra"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/wikidata"
)

const releasedAfterFlag = "released-after"

func newConvertWikidataCommand() *cobra.Command {
	var releasedAfter string
	command := &cobra.Command{
		Use:   "convert-wikidata FILE",
		Short: "Convert a Wikidata JSON dump to catalog lines on standard output",
		Long: "Convert a Wikidata JSON dump to catalog lines on standard output.\n" +
			"FILE is plain or gzip; - reads standard input. Temporary files go to TMPDIR.",
		Example: "  dueout convert-wikidata --released-after 2025-12-31 latest-all.json.gz > catalog.jsonl",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if _, err := time.Parse(time.DateOnly, releasedAfter); err != nil && command.Flags().Changed(releasedAfterFlag) {
				return fmt.Errorf("invalid --%s %q: expected YYYY-MM-DD", releasedAfterFlag, releasedAfter)
			}
			return convertWikidata(command, arguments[0], wikidata.Options{ReleasedAfter: model.Date(releasedAfter)})
		},
	}
	command.Flags().StringVar(&releasedAfter, releasedAfterFlag, "",
		"keep only titles that are undated or have a release or an episode after `YYYY-MM-DD`")
	return command
}

func convertWikidata(command *cobra.Command, path string, options wikidata.Options) error {
	input, err := openInputWithProgress(command, path, "Converting")
	if err != nil {
		return err
	}
	summary, err := wikidata.Convert(command.Context(), input, command.OutOrStdout(), options)
	input.Close()
	if err != nil {
		return err
	}
	printConversionSummary(command.ErrOrStderr(), summary)
	return nil
}

func printConversionSummary(output io.Writer, summary wikidata.Summary) {
	const rowFormat = "%11d  %s\n"
	fmt.Fprintln(output, "Converted:")
	for _, mediaType := range model.MediaTypes {
		fmt.Fprintf(output, rowFormat, summary.RecordCounts[model.EntryType(mediaType)], mediaType)
	}
	fmt.Fprintf(output, rowFormat, summary.RecordCounts[model.EntryTypePerson], model.EntryTypePerson)
	fmt.Fprintf(output, rowFormat, summary.EpisodeCount, "episode, as a release of its show")
	fmt.Fprintf(output, rowFormat, summary.LookupCount, "season or country, as a number or a region")
	if len(summary.SkippedCounts) > 0 {
		fmt.Fprintln(output, "Skipped:")
	}
	for _, cause := range slices.Sorted(maps.Keys(summary.SkippedCounts)) {
		fmt.Fprintf(output, rowFormat, summary.SkippedCounts[cause], cause)
	}
}
