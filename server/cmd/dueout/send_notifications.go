package main

import "github.com/spf13/cobra"

func newSendNotificationsCommand() *cobra.Command {
	return &cobra.Command{Use: "send-notifications"}
}
