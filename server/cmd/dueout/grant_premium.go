package main

import "github.com/spf13/cobra"

func newGrantPremiumCommand() *cobra.Command {
	return &cobra.Command{Use: "grant-premium"}
}
