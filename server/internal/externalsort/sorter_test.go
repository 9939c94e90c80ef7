package externalsort_test

import (
	"math/rand/v2"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/externalsort"
)

func sortLines(t *testing.T, lines []string) []string {
	t.Helper()
	var sorter externalsort.Sorter
	for _, line := range lines {
		require.NoError(t, sorter.AddLine(line))
	}
	cursor, err := sorter.OpenCursor()
	require.NoError(t, err)
	var sorted []string
	for cursor.HasLine() {
		peeked := cursor.PeekLine()
		line, err := cursor.ReadLine()
		require.NoError(t, err)
		require.Equal(t, peeked, line)
		sorted = append(sorted, line)
	}
	require.NoError(t, sorter.Close())
	return sorted
}

func TestSorterMergesSeveralRuns(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	lines := make([]string, 500)
	for index := range lines {
		lines[index] = strconv.Itoa(random.IntN(200)) + strings.Repeat("x", 30_000)
	}

	actual := sortLines(t, lines)

	require.True(t, slices.Equal(slices.Sorted(slices.Values(lines)), actual))
}

func TestSorterAcceptsNoLines(t *testing.T) {
	require.Empty(t, sortLines(t, nil))
}

func TestSorterLeavesNoTemporaryFile(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)

	sortLines(t, []string{"b", "a"})

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Empty(t, entries)
}
