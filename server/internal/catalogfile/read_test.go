package catalogfile_test

import (
	"compress/gzip"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"dueout.app/server/internal/catalogfile"
)

const personLine = `{"id":"person:1","type":"person","name":"Björk","role":"musician"}`

type readResult struct {
	names, lineErrors []string
	err               error
}

func readFile(content string) readResult {
	var result readResult
	result.err = catalogfile.ReadLines(strings.NewReader(content), func(line catalogfile.Line) error {
		result.names = append(result.names, line.Record.Title+line.Record.Name)
		return nil
	}, func(lineError catalogfile.LineError) {
		result.lineErrors = append(result.lineErrors, lineError.Error())
	})
	return result
}

func compressText(t *testing.T, text string) string {
	t.Helper()
	var compressed strings.Builder
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, text)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.String()
}

func TestReadLinesAcceptsCommonFileForms(t *testing.T) {
	cleanFile := duneLine + "\n" + personLine + "\n"
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":               cleanFile,
		"no final newline":    strings.TrimSpace(cleanFile),
		"byte order marks":    "\ufeff" + duneLine + "\n\ufeff" + personLine,
		"CRLF":                strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"blank lines":         strings.ReplaceAll(cleanFile, "\n", "\n \t\n\n"),
		"UTF-16":              utf16File,
		"gzip":                compressText(t, cleanFile),
		"gzip of two members": compressText(t, duneLine+"\n") + compressText(t, personLine),
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, readResult{names: []string{"Dune", "Björk"}}, readFile(content))
		})
	}
}

func TestReadLinesAcceptsEmptyFile(t *testing.T) {
	require.Equal(t, readResult{}, readFile(""))
}

func TestReadLinesReportsInvalidLineAndContinues(t *testing.T) {
	actual := readFile(duneLine + "\n\n{}\n" + personLine)

	require.Equal(t, readResult{names: []string{"Dune", "Björk"}, lineErrors: []string{"line 3: missing id"}}, actual)
}

func TestReadLinesReportsOverlongLineAndContinues(t *testing.T) {
	actual := readFile(strings.Repeat("x", 2*catalogfile.MaxLineBytes+1) + "\n" + personLine)

	require.Equal(t, readResult{names: []string{"Björk"}, lineErrors: []string{"line 1: the line exceeds 4194304 bytes"}}, actual)
}

func TestReadLinesFailsOnGzipTruncatedAtAnyOffset(t *testing.T) {
	compressed := compressText(t, duneLine+"\n"+personLine+"\n")

	for length := 2; length < len(compressed); length++ {
		require.ErrorIs(t, readFile(compressed[:length]).err, io.ErrUnexpectedEOF, "length %d", length)
	}
}
