package main

import "github.com/spf13/cobra"

func newConvertWikidataCommand() *cobra.Command {
	return &cobra.Command{Use: "convert-wikidata"}
}
