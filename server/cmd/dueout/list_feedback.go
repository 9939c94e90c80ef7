package main

import (
	"cmp"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/spf13/cobra"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/feedback"
	"dueout.app/server/internal/model"
)

func newListFeedbackCommand() *cobra.Command {
	var limit int
	command := &cobra.Command{
		Use:   "list-feedback",
		Short: "Print users' feedback, newest first",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return listFeedback(command, limit) },
	}
	command.Flags().IntVar(&limit, "limit", 100, "maximum number of messages")
	return command
}

func listFeedback(command *cobra.Command, limit int) error {
	if limit < 1 {
		return fmt.Errorf("invalid --limit %d: expected at least 1", limit)
	}
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	entries, err := feedback.NewService(db, model.ReadSystemClock).ListFeedback(command.Context(), limit)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		printFeedbackEntry(command.OutOrStdout(), entry)
	}
	fmt.Fprintf(command.ErrOrStderr(), "Messages listed: %d (--limit %d).\n", len(entries), limit)
	return nil
}

// printFeedbackEntry indents the text, so that no line of it can imitate a heading.
func printFeedbackEntry(output io.Writer, entry feedback.Entry) {
	sender := "guest"
	if entry.UserID != nil {
		sender = cmp.Or(entry.Email, *entry.UserID)
	}
	heading := fmt.Sprintf("%s  %s  version %s", entry.CreatedAt.Format(time.RFC3339), sender, entry.AppVersion)
	fmt.Fprintln(output, escapeControlCharacters(heading))
	for line := range strings.Lines(entry.Text) {
		fmt.Fprintf(output, "    %s\n", escapeControlCharacters(strings.TrimRight(line, "\r\n")))
	}
	fmt.Fprintln(output)
}

// escapeControlCharacters replaces each character that a terminal would interpret with its Go escape sequence.
func escapeControlCharacters(text string) string {
	var escaped strings.Builder
	for _, character := range text {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control, unicode.Zl, unicode.Zp) {
			escaped.WriteString(strings.Trim(strconv.QuoteRuneToASCII(character), "'"))
		} else {
			escaped.WriteRune(character)
		}
	}
	return escaped.String()
}
