package database_test

import (
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/database"
)

func TestChunkIDsYieldsEachIDOnceInBoundedChunks(t *testing.T) {
	ids := make([]string, database.BatchSize+1)
	for index := range ids {
		ids[index] = strconv.Itoa(100_000 + index)
	}

	actual := slices.Collect(database.ChunkIDs(slices.Concat(ids, ids)))

	require.Equal(t, [][]string{ids[:database.BatchSize], ids[database.BatchSize:]}, actual)
}
