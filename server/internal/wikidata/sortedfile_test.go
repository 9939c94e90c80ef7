package wikidata

import (
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSortedFileGroupsValuesAcrossRuns(t *testing.T) {
	type paddedValue struct {
		Index   int
		Padding string
	}
	const keyCount = 50
	var file sortedFile[paddedValue]
	defer file.Close()
	for _, index := range rand.New(rand.NewPCG(1, 2)).Perm(2 * keyCount) {
		require.NoError(t, file.addValue(entityID(index/2), paddedValue{index, strings.Repeat("x", runSize/40)}))
	}

	var actual [][]int
	err := file.forEachGroup(t.Context(), func(values []paddedValue) error {
		require.Len(t, values, 2)
		actual = append(actual, []int{values[0].Index, values[1].Index})
		return nil
	})

	require.NoError(t, err)
	require.Len(t, file.runSizes, 3)
	require.Len(t, actual, keyCount)
	for key, indexes := range actual {
		require.Equal(t, []int{2 * key, 2*key + 1}, indexes)
	}
}
