package wikidata

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

func TestConvertListsDirectorsBeforeCast(t *testing.T) {
	actual := convertTitle(t,
		buildEntity(1, classFilm, buildItemClaim("P725", 12), buildItemClaim("P161", 11), buildItemClaim("P57", 13)),
		buildEntity(11, classHuman), buildEntity(12, classHuman), buildEntity(13, classHuman),
	)

	require.Equal(t, []catalogfile.Credit{
		{PersonID: "wikidata:Q13", Role: "director"},
		{PersonID: "wikidata:Q11", Role: "actor"},
		{PersonID: "wikidata:Q12", Role: "actor"},
	}, actual.Credits)
}

func TestConvertCreditsPersonOncePerRole(t *testing.T) {
	actual := convertTitle(t,
		buildEntity(1, classFilm, buildItemClaim("P57", 11), buildItemClaim("P161", 11), buildItemClaim("P725", 11)),
		buildEntity(11, classHuman),
	)

	require.Equal(t, []catalogfile.Credit{
		{PersonID: "wikidata:Q11", Role: "director"},
		{PersonID: "wikidata:Q11", Role: "actor"},
	}, actual.Credits)
}

func TestConvertLimitsCastAndKeepsDirector(t *testing.T) {
	movie := buildEntity(1, classFilm, buildItemClaim("P57", 2))
	entities := []any{buildEntity(2, classHuman)}
	for index := range maxCreditsPerRole + 5 {
		movie = movie.withStatements(buildItemClaim("P161", 1000+index))
		entities = append(entities, buildEntity(1000+index, classHuman))
	}

	actual := convertTitle(t, append(entities, movie)...)

	require.Len(t, actual.Credits, 1+maxCreditsPerRole)
	require.Equal(t, model.RoleDirector, actual.Credits[0].Role)
}

func TestConvertDropsCreditsToAbsentUnnamedAndNonPersonEntities(t *testing.T) {
	actual := convertTitle(t,
		buildEntity(1, classBook, buildItemClaim("P50", 11), buildItemClaim("P50", 12), buildItemClaim("P50", 13), buildItemClaim("P50", 14)),
		buildEntity(12, classHuman).withLabels(), buildEntity(13, classArticle), buildEntity(14, classHuman),
	)

	require.Equal(t, []catalogfile.Credit{{PersonID: "wikidata:Q14", Role: "author"}}, actual.Credits)
}

func TestConvertWritesGroupAsMusician(t *testing.T) {
	for _, class := range []int{215380, 2088357, 5741069, 9212979, 216337, 641066} {
		result := convertEntities(t, buildEntity(1, classAlbum, buildItemClaim("P175", 11)), buildEntity(11, class))

		require.Equal(t, catalogfile.Record{ID: "wikidata:Q11", Type: "person", Name: "Label 11", Role: "musician"}, result.records[0])
	}
}

func TestConvertAssignsMostFrequentRoleRegardlessOfReleasedAfter(t *testing.T) {
	dump := buildDump(
		buildEntity(11, classHuman),
		buildEntity(1, classFilm, buildItemClaim("P161", 11), buildDateClaim("2001")),
		buildEntity(2, classFilm, buildItemClaim("P161", 11), buildDateClaim("2002")),
		buildEntity(3, classFilm, buildItemClaim("P57", 11), buildDateClaim("2027")),
	)

	for _, releasedAfter := range []model.Date{"", "2026-01-01"} {
		result := convertDump(t, dump, Options{ReleasedAfter: releasedAfter})

		require.Equal(t, model.RoleActor, result.records[0].Role)
	}
}

func TestConvertPrefersDirectorAmongEquallyFrequentRoles(t *testing.T) {
	result := convertEntities(t, buildEntity(11, classHuman), buildEntity(1, classFilm, buildItemClaim("P161", 11), buildItemClaim("P57", 11)))

	require.Equal(t, model.RoleDirector, result.records[0].Role)
}

func TestConvertOmitsPersonWhoseTitlesAreAllOmitted(t *testing.T) {
	dump := buildDump(buildEntity(11, classHuman), buildEntity(1, classBook, buildItemClaim("P50", 11), buildDateClaim("2001")))

	result := convertDump(t, dump, Options{ReleasedAfter: "2026-01-01"})

	require.Empty(t, result.records)
	require.Equal(t, map[SkipCause]int{skipReleasedEarlier: 1, skipUncreditedPerson: 1}, result.summary.SkippedCounts)
}
