package main

import "github.com/spf13/cobra"

func newListFeedbackCommand() *cobra.Command {
	return &cobra.Command{Use: "list-feedback"}
}
