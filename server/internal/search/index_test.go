package search_test

import (
	"cmp"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/search"
)

func TestUpdateIndexReplacesTermsOfRenamedTitle(t *testing.T) {
	db := openCatalog(t, catalogtest.BuildMovie("film:1", "Untitled Project", ""))

	catalogtest.Import(t, db, catalogtest.BuildMovie("film:1", "Sinners", ""))

	require.Empty(t, findIDs(t, db, "untitled", ""))
	require.Equal(t, []string{"film:1"}, findIDs(t, db, "sinners", ""))
}

func TestUpdateIndexBoundsBucketsWhenAllScoresTie(t *testing.T) {
	search.UseSmallBuckets(t)
	var records []catalogfile.Record
	for index := range 50 {
		records = append(records, buildMovie(fmt.Sprintf("Movie %d", index), 0))
	}

	db := openCatalog(t, records...)

	var bucketSizes []int
	require.NoError(t, db.Raw("SELECT COUNT(DISTINCT entry_id) FROM search_terms GROUP BY bucket ORDER BY bucket").Scan(&bucketSizes).Error)
	require.Equal(t, []int{5, 25, 20}, bucketSizes)
}

func TestFindIDsEqualsLinearScanAfterRandomImports(t *testing.T) {
	search.UseSmallBuckets(t)
	db, random := openCatalog(t), rand.New(rand.NewPCG(1, 2))
	recordsByID := map[string]catalogfile.Record{}

	for range 8 {
		var records []catalogfile.Record
		for range 40 {
			record := catalogtest.BuildMovie(fmt.Sprintf("film:%d", random.IntN(200)), drawTitle(random), "")
			record.Popularity = float32(random.IntN(10))
			records, recordsByID[record.ID] = append(records, record), record
		}
		catalogtest.Import(t, db, records...)

		for _, record := range records[:15] {
			title := recordsByID[record.ID].Title
			query := title[:2+random.IntN(len(title)-1)]
			require.Equal(t, scanRecords(recordsByID, query), findIDs(t, db, query, ""), query)
		}
	}
}

func drawTitle(random *rand.Rand) string {
	vocabulary := []string{"star", "start", "stone", "night", "nine", "red"}
	words := make([]string, 1+random.IntN(3))
	for index := range words {
		words[index] = vocabulary[random.IntN(len(vocabulary))]
	}
	return strings.Join(words, " ")
}

// scanRecords is the reference ranking for lower-case titles without dates or credits.
func scanRecords(recordsByID map[string]catalogfile.Record, query string) []string {
	records := slices.SortedFunc(maps.Values(recordsByID), func(a, b catalogfile.Record) int {
		return cmp.Or(cmp.Compare(b.Popularity, a.Popularity), cmp.Compare(a.ID, b.ID))
	})
	var equalIDs, prefixIDs, wordIDs []string
	queryKey := strings.ReplaceAll(query, " ", "")
	for _, record := range records {
		isWordMissing := func(word string) bool { return !strings.Contains(" "+record.Title, " "+word) }
		switch titleKey := strings.ReplaceAll(record.Title, " ", ""); {
		case titleKey == queryKey:
			equalIDs = append(equalIDs, record.ID)
		case strings.HasPrefix(titleKey, queryKey):
			prefixIDs = append(prefixIDs, record.ID)
		case !slices.ContainsFunc(strings.Fields(query), isWordMissing):
			wordIDs = append(wordIDs, record.ID)
		}
	}
	ids := slices.Concat(equalIDs, prefixIDs, wordIDs)
	return ids[:min(len(ids), search.MaxResultCount)]
}
