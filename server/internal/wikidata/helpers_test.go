package wikidata

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/klauspost/compress/gzip"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
)

func compressText(t *testing.T, text string) string {
	t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.String()
}

type conversionResult struct {
	output  string
	records []catalogfile.Record
	summary Summary
}

// testContext is a *testing.T or a *rapid.T.
type testContext interface {
	require.TestingT
	Helper()
	Context() context.Context
}

// convertDump also checks that the importer accepts every line of the output.
func convertDump(t testContext, dump string, options Options) conversionResult {
	t.Helper()
	var output strings.Builder
	summary, err := Convert(t.Context(), strings.NewReader(dump), &output, options)
	require.NoError(t, err)
	return conversionResult{output: output.String(), records: parseOutput(t, output.String()), summary: summary}
}

func parseOutput(t require.TestingT, output string) []catalogfile.Record {
	var records []catalogfile.Record
	for line := range strings.Lines(output) {
		_, err := catalogfile.ParseLine([]byte(line))
		require.NoError(t, err)
		var record catalogfile.Record
		require.NoError(t, json.Unmarshal([]byte(line), &record))
		records = append(records, record)
	}
	return records
}

func convertEntities(t *testing.T, entities ...any) conversionResult {
	t.Helper()
	return convertDump(t, buildDump(entities...), Options{})
}

// convertTitle returns the last record, which is that of the title with the highest id.
func convertTitle(t *testing.T, entities ...any) catalogfile.Record {
	t.Helper()
	records := convertEntities(t, entities...).records
	require.NotEmpty(t, records)
	return records[len(records)-1]
}

func listRecordIDs(records []catalogfile.Record) []string {
	var ids []string
	for _, record := range records {
		ids = append(ids, record.ID)
	}
	return ids
}

// formatReleases returns each release as, for example, "S1 E2 US 2027-03-19 day".
func formatReleases(record catalogfile.Record) []string {
	var formatted []string
	for _, release := range record.Releases {
		var prefix string
		if release.Season != nil {
			prefix += fmt.Sprintf("S%d ", *release.Season)
		}
		if release.Episode != nil {
			prefix += fmt.Sprintf("E%d ", *release.Episode)
		}
		if release.Region != "" {
			prefix += release.Region + " "
		}
		formatted = append(formatted, fmt.Sprintf("%s%s %s", prefix, release.Date, release.Precision))
	}
	return formatted
}
