package followimport

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func TestArtistImportMatchesNames(t *testing.T) {
	cases := map[string]struct{ names, expected []string }{
		"normalized spelling":     {[]string{" bjork ", "ACDC"}, []string{"Björk: new", "AC/DC: new"}},
		"duplicate spellings":     {[]string{"Björk", "BJORK", "Nobody", "nobody"}, []string{"Björk: new", "Nobody: unmatched"}},
		"ampersand":               {[]string{"Simon & Garfunkel"}, []string{"Simon & Garfunkel: new"}},
		"unknown duo":             {[]string{"Simon & Björk"}, []string{"Simon & Björk: unmatched"}},
		"feat.":                   {[]string{"Björk Feat. Nobody"}, []string{"Björk: new", "Nobody: unmatched"}},
		"bracketed ft.":           {[]string{"Björk (ft. Nobody)"}, []string{"Björk: new", "Nobody: unmatched"}},
		"ft. inside a word":       {[]string{"Swift. Current"}, []string{"Swift. Current: unmatched"}},
		"semicolons":              {[]string{"Björk;AC/DC; ", "AC/DC"}, []string{"Björk: new", "AC/DC: new"}},
		"comma, then semicolon":   {[]string{"Björk, Simon", "Björk; Simon"}, []string{"Björk, Simon: unmatched", "Björk: new", "Simon: new"}},
		"whole name before parts": {[]string{"Simon feat. Orchestra"}, []string{"Simon feat. Orchestra: new"}},
		"symbols only":            {[]string{"!!!", "%%"}, []string{"!!!: new", "%%: unmatched"}},
		"placeholders":            {[]string{"Unknown Artist", "VARIOUS ARTISTS", " ", "Björk; Unknown Artist"}, []string{"Björk: new"}},
		"actor":                   {[]string{"Ann Actor"}, []string{"Ann Actor: unmatched"}},
		"no names":                {nil, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t,
				buildMusician("person:1", "Björk"), buildMusician("person:2", "AC/DC"), buildMusician("person:3", "Simon"),
				buildMusician("person:4", "Simon & Garfunkel"), buildMusician("person:5", "Simon feat. Orchestra"), buildMusician("person:6", "!!!"),
				catalogtest.BuildPerson("person:7", "Ann Actor", model.RoleActor),
			)

			job := f.importArtists(testCase.names...)

			require.Equal(t, model.ImportStatusDone, job.Status)
			require.Equal(t, testCase.expected, formatCandidates(job))
		})
	}
}

func TestArtistImportCountsOneCandidateOfEachStatus(t *testing.T) {
	f := newFixture(t, buildMusician("person:a", "Ada"), buildMusician("person:b", "Bea"), buildMusician("person:c", "Cy"),
		buildMusician("person:d1", "Dee"), buildMusician("person:d2", "Dee"))
	f.createFollow(model.ImportKindLibrary, "person:b")
	f.createFollow(model.ImportKindLibrary, "person:c")
	f.deleteFollow("person:c")

	job := f.importArtists("Ada", "Bea", "Cy", "Dee", "Eve")

	require.Equal(t, []string{"Ada: new", "Bea: followed", "Cy: unfollowed", "Dee: ambiguous", "Eve: unmatched"}, formatCandidates(job))
	require.Equal(t, 5, job.Found)
}

func TestArtistImportIgnoresFollowsOfOtherUsers(t *testing.T) {
	f := newFixture(t, buildMusician("person:a", "Ada"))
	f.createFollow(model.ImportKindLibrary, "person:a")
	f.userID = testdb.CreatePremiumUser(t, f.db)

	job := f.importArtists("Ada")

	require.Equal(t, []string{"Ada: new"}, formatCandidates(job))
}

func TestAmbiguousCandidateListsEachPersonWithWorkByPopularity(t *testing.T) {
	popularMusician := buildMusician("person:2", "Dee")
	popularMusician.Popularity = 90
	f := newFixture(t, buildMusician("person:1", "Dee"), popularMusician,
		buildAlbum("album:1", "First", "person:1", "2001-01-01"), buildAlbum("album:2", "Second", "person:2", "2002-01-01"))

	job := f.importArtists("Dee")

	expected := []model.ImportMatch{{ID: "person:2", Title: "Dee", WorkTitle: "Second"}, {ID: "person:1", Title: "Dee", WorkTitle: "First"}}
	require.Equal(t, expected, job.Candidates[0].Matches)
}

func TestSharedNameIsFollowedWhenOnePersonIsFollowed(t *testing.T) {
	f := newFixture(t, buildMusician("person:1", "Dee"), buildMusician("person:2", "Dee"))
	f.createFollow(model.ImportKindLibrary, "person:2")

	job := f.importArtists("Dee")

	require.Equal(t, []string{"Dee: followed"}, formatCandidates(job))
	require.Equal(t, []model.ImportMatch{{ID: "person:2", Title: "Dee"}}, job.Candidates[0].Matches)
}

func TestArtistImportAcceptsMaximumNameCount(t *testing.T) {
	f := newFixture(t)
	var names []string
	for index := range model.MaxImportEntryCount {
		names = append(names, fmt.Sprint(index, strings.Repeat("<", 200)))
	}

	job := f.importArtists(names...)

	require.Equal(t, model.MaxImportEntryCount, job.Found)
}

func TestArtistImportFailsWhenSplitNamesExceedLimit(t *testing.T) {
	f := newFixture(t)
	var names []string
	for index := range model.MaxImportEntryCount/2 + 1 {
		names = append(names, fmt.Sprintf("Singer %d; Band %[1]d", index))
	}

	job := f.importArtists(names...)

	require.EqualValues(t, apperror.ImportTooLarge, job.Error)
}
