package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	wikidataDump = "[\n" +
		`{"type":"item","id":"Q1","labels":{"en":{"value":"Salt Meridian"}},"claims":{` +
		`"P31":[{"mainsnak":{"datavalue":{"value":{"id":"Q11424"}}}}],` +
		`"P577":[{"mainsnak":{"datavalue":{"value":{"time":"+2027-03-19T00:00:00Z","precision":11}}}}]}},` + "\n" +
		`{"type":"item","id":"Q2",` + "\n]\n"

	convertedWikidataDump = `{"id":"wikidata:Q1","type":"movie","title":"Salt Meridian","releaseDate":"2027-03-19",` +
		`"releaseDatePrecision":"day","releases":[{"kind":"theatrical","date":"2027-03-19","precision":"day"}]}` + "\n"
)

func TestConvertWikidataWritesCatalogOfFileToStandardOutput(t *testing.T) {
	path := filepath.Join(t.TempDir(), "dump.json")
	require.NoError(t, os.WriteFile(path, []byte(wikidataDump), 0o600))

	result := runCommand(t, nil, "convert-wikidata", path)

	require.NoError(t, result.err)
	require.JSONEq(t, convertedWikidataDump, result.stdout)
}

func TestConvertWikidataWritesSummaryToStandardError(t *testing.T) {
	result := runCommand(t, strings.NewReader(wikidataDump), "convert-wikidata", "-")

	require.NoError(t, result.err)
	require.Contains(t, result.stderr, " 1  movie\n")
	require.Contains(t, result.stderr, " 1  malformed: invalid JSON\n")
}

func TestConvertWikidataShowsProgressOnStandardError(t *testing.T) {
	result := runCommand(t, strings.NewReader(wikidataDump), "convert-wikidata", "-")

	require.NoError(t, result.err)
	require.Contains(t, result.stderr, "Converting")
}

func TestConvertWikidataOmitsTitleBeforeReleasedAfter(t *testing.T) {
	result := runCommand(t, strings.NewReader(wikidataDump), "convert-wikidata", "--released-after", "2027-06-01", "-")

	require.NoError(t, result.err)
	require.Empty(t, result.stdout)
}

func TestConvertWikidataRejectsInvalidReleasedAfter(t *testing.T) {
	for _, date := range []string{"2027-13-01", "2027", ""} {
		result := runCommand(t, strings.NewReader(wikidataDump), "convert-wikidata", "--released-after", date, "-")

		require.EqualError(t, result.err, `invalid --released-after "`+date+`": expected YYYY-MM-DD`)
	}
}

func TestConvertWikidataFailsWithoutOutputOnTruncatedDump(t *testing.T) {
	result := runCommand(t, strings.NewReader(strings.TrimSuffix(wikidataDump, "]\n")), "convert-wikidata", "-")

	require.ErrorContains(t, result.err, "truncated dump")
	require.Empty(t, result.stdout)
}

func TestConvertWikidataReportsAbsentFile(t *testing.T) {
	result := runCommand(t, nil, "convert-wikidata", filepath.Join(t.TempDir(), "absent.json"))

	require.ErrorIs(t, result.err, os.ErrNotExist)
}
