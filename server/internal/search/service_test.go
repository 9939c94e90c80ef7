package search_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/search"
	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

// buildMovie uses title as the id too, so that a result reads as a list of titles.
func buildMovie(title string, popularity float32) catalogfile.Record {
	movie := catalogtest.BuildMovie(title, title, "")
	movie.Popularity = popularity
	return movie
}

func openCatalog(t *testing.T, records ...catalogfile.Record) *gorm.DB {
	t.Helper()
	db := testdb.Open(t)
	catalogtest.Import(t, db, records...)
	return db
}

func findIDs(t *testing.T, db *gorm.DB, query string, entryType model.EntryType) []string {
	t.Helper()
	ids, err := search.NewService(db).FindIDs(t.Context(), query, entryType)
	require.NoError(t, err)
	return ids
}

func TestFindIDsRanksEqualTitleThenTitlePrefixThenWords(t *testing.T) {
	db := openCatalog(t, buildMovie("Children of Dune", 99), buildMovie("Dune Messiah", 50), buildMovie("Dunes", 60), buildMovie("Dune", 1))

	require.Equal(t, []string{"Dune", "Dunes", "Dune Messiah", "Children of Dune"}, findIDs(t, db, "dune", ""))
}

func TestFindIDsIgnoresLeadingArticle(t *testing.T) {
	db := openCatalog(t, buildMovie("Matrix Algebra", 90), buildMovie("The Matrix", 10))

	require.Equal(t, []string{"The Matrix", "Matrix Algebra"}, findIDs(t, db, "matrix", ""))
}

func TestFindIDsBreaksPopularityTieByCreditCount(t *testing.T) {
	uncredited := catalogtest.BuildPerson("person:1", "Ryan Adams", model.RoleActor)
	credited := catalogtest.BuildPerson("person:2", "Ryan Coogler", model.RoleDirector)
	db := openCatalog(t, uncredited, credited)
	catalogtest.Import(t, db, catalogtest.BuildMovie("film:1", "Sinners", "2025-04-18", credited))

	require.Equal(t, []string{credited.ID, uncredited.ID}, findIDs(t, db, "ryan", ""))
}

func TestFindIDsBreaksCreditCountTieByLatestReleaseDate(t *testing.T) {
	db := openCatalog(t, catalogtest.BuildBook("book:1", "Saga 1", "2026-01-01"), catalogtest.BuildBook("book:2", "Saga 2", "2027-06-01"))

	require.Equal(t, []string{"book:2", "book:1"}, findIDs(t, db, "saga", ""))
}

func TestFindIDsFilterIncludesPeopleOfThatType(t *testing.T) {
	var records []catalogfile.Record
	for _, mediaType := range model.MediaTypes {
		records = append(records, catalogtest.BuildItem(mediaType, string(mediaType), "Stone", ""))
	}
	for _, role := range []model.Role{model.RoleDirector, model.RoleActor, model.RoleAuthor, model.RoleMusician} {
		records = append(records, catalogtest.BuildPerson(string(role), "Stone", role))
	}
	db := openCatalog(t, records...)

	for entryType, expected := range map[model.EntryType][]string{
		"movie":  {"movie", "director", "actor"},
		"tv":     {"tv", "director", "actor"},
		"album":  {"album", "musician"},
		"game":   {"game"},
		"book":   {"book", "author"},
		"person": {"director", "actor", "author", "musician"},
	} {
		require.ElementsMatch(t, expected, findIDs(t, db, "stone", entryType), entryType)
	}
}

func TestFindIDsMatchesTitleAsTyped(t *testing.T) {
	queriesByTitle := map[string][]string{
		"The Amazing Spider-Man": {"spiderman", "spider-man", "man spi", "amazing spiderm"},
		"Star Wars":              {"starwars", "  STAR   wars "},
		"Moss & Bolt":            {"moss and bolt", "moss&bolt", "moss bolt"},
		"千と千尋の神隠し":               {"千尋", "神隠し"},
		"오징어 게임":                 {"게임", "징어"},
		"Война и мир":            {"МИР", "войн"},
		"Interstellar Voyage":    {"interstullar", "intrestellar", "intrstellar", "innterstellar", "interstullar voyahe"},
		"!!!":                    {"!!!"},
		"100% Wolf":              {"100%"},
	}
	var records []catalogfile.Record
	for title := range queriesByTitle {
		records = append(records, buildMovie(title, 0))
	}
	db := openCatalog(t, records...)

	for title, queries := range queriesByTitle {
		for _, query := range queries {
			require.Equal(t, []string{title}, findIDs(t, db, query, ""), query)
		}
	}
}

func TestFindIDsMatchesNothingForUnrelatedText(t *testing.T) {
	db := openCatalog(t, buildMovie("The Matrix", 0))

	for _, query := range []string{"%%", "__", `\\`, "??", "@@", "''", "  ", "' OR 1=1 --", "\x00\xff", "thema", strings.Repeat("ab cd ", 33)} {
		require.Empty(t, findIDs(t, db, query, ""), query)
	}
}

func TestFindIDsFindsTitlesThatNormalizationLengthens(t *testing.T) {
	for _, title := range []string{strings.Repeat("ﷺ", 500), "The " + strings.Repeat("ß", 496), strings.Repeat("🎬", 500)} {
		db := openCatalog(t, catalogtest.BuildMovie("film:1", title, ""))

		require.Equal(t, []string{"film:1"}, findIDs(t, db, string([]rune(title)[:200]), ""))
	}
}

func TestFindIDsBoundsScanForSeveralCommonWords(t *testing.T) {
	search.SetMaxScannedTermCount(t, 2)
	db := openCatalog(t, buildMovie("Red Star 1", 0), buildMovie("Red Star 2", 0), buildMovie("Red Star 3", 0))

	require.Len(t, findIDs(t, db, "star red", ""), 2)
}

func TestFindIDsScansRareWordInsteadOfPrefixOfManyWords(t *testing.T) {
	search.SetMaxScannedTermCount(t, 700)
	records := []catalogfile.Record{buildMovie("Jz Smith", 0)}
	for index := range 600 {
		records = append(records, buildMovie(fmt.Sprintf("Ja%d Jb%d", index, index), 0), buildMovie(fmt.Sprintf("%d Smith", index), 0))
	}
	db := openCatalog(t, records...)

	require.Equal(t, []string{"Jz Smith"}, findIDs(t, db, "smith j", ""))
}

func TestFindIDsMatchesSingleLettersOnlyAtStartOfTitle(t *testing.T) {
	db := openCatalog(t, buildMovie("E.T. the Extra-Terrestrial", 0), buildMovie("The End", 50))

	require.Equal(t, []string{"E.T. the Extra-Terrestrial"}, findIDs(t, db, "e t", ""))
}
