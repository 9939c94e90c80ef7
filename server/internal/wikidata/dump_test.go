package wikidata

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func buildSmallDump() string {
	return buildDump(buildEntity(1, classFilm, buildItemClaim("P57", 2)), buildEntity(2, classHuman))
}

func TestConvertReadsEquivalentEncodingsAlike(t *testing.T) {
	dump := buildSmallDump()
	expected := convertDump(t, dump, Options{})
	for name, input := range map[string]string{
		"byte order mark":   "\uFEFF" + dump,
		"CRLF":              strings.ReplaceAll(dump, "\n", "\r\n"),
		"blank lines":       "\n" + strings.ReplaceAll(dump, "\n", "\n \n"),
		"no final newline":  strings.TrimSpace(dump),
		"final comma":       strings.Replace(dump, "\n]", ",\n]", 1),
		"gzip":              compressText(t, "\uFEFF"+dump),
		"multi-member gzip": compressText(t, dump[:100]) + compressText(t, dump[100:]),
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, expected, convertDump(t, input, Options{}))
		})
	}
}

func TestConvertReadsLineOfSeveralMegabytes(t *testing.T) {
	actual := convertTitle(t, buildEntity(1, classFilm, buildStringClaim("P1", strings.Repeat("x", 5<<20))))

	require.Equal(t, "wikidata:Q1", actual.ID)
}

func TestConvertRejectsEveryTruncationAndWritesNothing(t *testing.T) {
	plain := strings.TrimSpace(buildSmallDump())
	for name, dump := range map[string]string{"plain": plain, "gzip": compressText(t, plain)} {
		t.Run(name, func(t *testing.T) {
			for length := len("\x1f\x8b"); length < len(dump); length++ {
				var output strings.Builder

				_, err := Convert(t.Context(), strings.NewReader(dump[:length]), &output, Options{})

				require.ErrorIs(t, err, errTruncated, "length %d", length)
				require.Empty(t, output.String(), "length %d", length)
			}
		})
	}
}

func TestConvertNamesCauseOfUnreadableInput(t *testing.T) {
	movie := buildEntity(1, classFilm).String()
	compressed := compressText(t, buildSmallDump())
	for name, testCase := range map[string]struct{ input, expected string }{
		"empty input":      {"", "the input ends after 0 lines"},
		"JSON Lines":       {movie + "\n", `expected "[" alone`},
		"one line":         {"[" + movie + "]", `expected "[" alone`},
		"bzip2":            {"BZh91AY&SY", "plain or gzip"},
		"indented JSON":    {"[\n  {\n    \"id\": \"Q1\"\n  }\n]\n", "the entity at line 2 spans several lines"},
		"two dumps":        {buildDump(movie) + buildDump(movie), `line 4 follows the closing "]"`},
		"line over limit":  {buildDump(strings.Repeat("x", maxLineSize)), "line 2 exceeds 32 MiB"},
		"corrupt checksum": {compressed[:len(compressed)-8] + "00000000", "invalid checksum"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Convert(t.Context(), strings.NewReader(testCase.input), io.Discard, Options{})

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}

type writerFunc func([]byte) (int, error)

func (write writerFunc) Write(data []byte) (int, error) { return write(data) }

func TestConvertRemovesTemporaryFiles(t *testing.T) {
	errDiskFull := errors.New("disk full")
	var entities []any
	for id := 1; id <= 200; id++ {
		entities = append(entities, buildEntity(id, classFilm))
	}
	for name, testCase := range map[string]struct {
		onWrite     func(cancel func()) error
		expectedErr error
	}{
		"on success":      {func(func()) error { return nil }, nil},
		"on failure":      {func(func()) error { return errDiskFull }, errDiskFull},
		"on cancellation": {func(cancel func()) error { cancel(); return nil }, context.Canceled},
	} {
		t.Run(name, func(t *testing.T) {
			temporaryDirectory := t.TempDir()
			t.Setenv("TMPDIR", temporaryDirectory)
			ctx, cancel := context.WithCancel(t.Context())
			defer cancel()
			output := writerFunc(func(data []byte) (int, error) {
				return len(data), testCase.onWrite(cancel)
			})

			_, err := Convert(ctx, strings.NewReader(buildDump(entities...)), output, Options{})

			require.ErrorIs(t, err, testCase.expectedErr)
			remainingFiles, err := os.ReadDir(temporaryDirectory)
			require.NoError(t, err)
			require.Empty(t, remainingFiles)
		})
	}
}

func TestConvertReturnsOnCancellationWhileInputBlocks(t *testing.T) {
	input, inputWriter := io.Pipe()
	defer inputWriter.Close()
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		_, _ = io.WriteString(inputWriter, "[\n")
		cancel()
	}()

	_, err := Convert(ctx, input, io.Discard, Options{})

	require.ErrorIs(t, err, context.Canceled)
}

func TestConvertReportsAbsentTemporaryDirectory(t *testing.T) {
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "absent"))

	_, err := Convert(t.Context(), strings.NewReader(buildSmallDump()), io.Discard, Options{})

	require.ErrorContains(t, err, "TMPDIR")
}
