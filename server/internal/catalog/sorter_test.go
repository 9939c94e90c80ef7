package catalog

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
)

func TestLineSorterYieldsLastLineOfEachIDAcrossRuns(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	sorter := lineSorter{maxRunBytes: 1000}
	defer sorter.removeRuns()
	lastNumberByID := map[string]int{}
	for number := 1; number <= 500; number++ {
		id := fmt.Sprintf("film:%d", random.IntN(200))
		lastNumberByID[id] = number
		require.NoError(t, sorter.addLine(catalogfile.Line{Number: number, Record: catalogfile.Record{ID: id}}))
	}
	var expected, actual []int
	for _, id := range slices.Sorted(maps.Keys(lastNumberByID)) {
		expected = append(expected, lastNumberByID[id])
	}

	err := sorter.mergeRuns(func(line encodedLine) error {
		actual = append(actual, line.Number)
		return nil
	})

	require.NoError(t, err)
	require.Greater(t, len(sorter.runFiles), 5)
	require.Equal(t, expected, actual)
}
