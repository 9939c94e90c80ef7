package main

import "github.com/spf13/cobra"

func newImportCatalogCommand() *cobra.Command {
	return &cobra.Command{Use: "import-catalog"}
}
