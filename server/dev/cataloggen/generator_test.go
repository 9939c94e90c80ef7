package cataloggen_test

import (
	"bytes"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/cataloggen"
	"dueout.app/server/internal/catalogfile"
)

func newGenerator(seed uint64) cataloggen.Generator {
	return cataloggen.Generator{Seed: seed, TitleCount: 1000, PersonCount: 200, Today: "2027-01-08"}
}

func generateFile(t *testing.T, seed uint64) *bytes.Buffer {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, newGenerator(seed).WriteCatalog(&file))
	return &file
}

func TestWriteCatalogWritesOneValidLineForEachID(t *testing.T) {
	ids := map[string]bool{}

	err := catalogfile.ReadLines(generateFile(t, 1),
		func(line catalogfile.Line) error { ids[line.Record.ID] = true; return nil },
		func(lineError catalogfile.LineError) { t.Error(lineError) })

	require.NoError(t, err)
	require.Len(t, ids, 1200)
}

func TestWriteCatalogIsDeterminedBySeed(t *testing.T) {
	first, repeated, other := generateFile(t, 1), generateFile(t, 1), generateFile(t, 2)

	require.Equal(t, first, repeated)
	require.NotEqual(t, first, other)
}

func TestBuildQueryMeetsMinimumLength(t *testing.T) {
	for index := range 2000 {
		require.GreaterOrEqual(t, utf8.RuneCountInString(newGenerator(1).BuildQuery(index).Text), 2)
	}
}
