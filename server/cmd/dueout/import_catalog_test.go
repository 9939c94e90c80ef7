package main

import (
	"context"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/testdb"
)

const validCatalogLine = `{"id":"film:438631","type":"movie","title":"Dune","releaseDate":"2021-10-22","releaseDatePrecision":"day"}` + "\n"

func TestImportCatalogReadsFile(t *testing.T) {
	testdb.Open(t)
	path := filepath.Join(t.TempDir(), "catalog.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(validCatalogLine), 0o600))

	result := runCommand(t, nil, "import-catalog", path)

	require.NoError(t, result.err)
	require.Equal(t, "Added: 1. Updated: 0. Unchanged: 0. Duplicate ids: 0. Invalid lines: 0.\n", result.stdout)
}

func TestImportCatalogShowsProgressOfEachPhase(t *testing.T) {
	testdb.Open(t)

	result := runCommand(t, strings.NewReader(validCatalogLine), "import-catalog", "-")

	require.Regexp(t, "(?s)Reading.*Saving.*Indexing", result.stderr)
}

func TestImportCatalogImportsValidLinesOfStandardInputAndThenFails(t *testing.T) {
	testdb.Open(t)
	input := `{"id":"film:2","type":"movie","title":"Up","releaseDate":"2027-13-01"}` + "\n" + validCatalogLine

	result := runCommand(t, strings.NewReader(input), "import-catalog", "-")

	require.ErrorIs(t, result.err, catalog.ErrInvalidLines)
	require.Contains(t, result.stderr, `line 1: invalid releaseDate "2027-13-01": expected YYYY-MM-DD`)
	require.Equal(t, "Added: 1. Updated: 0. Unchanged: 0. Duplicate ids: 0. Invalid lines: 1.\n", result.stdout)
}

func TestImportCatalogFailsOnInputWithoutRecords(t *testing.T) {
	for _, input := range []string{"", "\ufeff\r\n\n"} {
		result := runCommand(t, strings.NewReader(input), "import-catalog", "-")

		require.ErrorIs(t, result.err, errNoRecords)
	}
}

func TestImportCatalogFailsOnMissingFile(t *testing.T) {
	result := runCommand(t, nil, "import-catalog", filepath.Join(t.TempDir(), "absent.jsonl"))

	require.ErrorIs(t, result.err, os.ErrNotExist)
}

func TestCancelableReaderEndsBlockedRead(t *testing.T) {
	blockedInput, writer := io.Pipe()
	defer writer.Close()
	ctx, cancel := context.WithCancel(t.Context())
	reader := newCancelableReader(ctx, blockedInput)
	cancel()

	_, err := io.ReadAll(reader)

	require.ErrorIs(t, err, context.Canceled)
}
