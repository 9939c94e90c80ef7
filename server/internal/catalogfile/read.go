package catalogfile

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"

	"github.com/klauspost/compress/gzip"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxLineBytes is the size limit of a line, including its line ending.
const MaxLineBytes = 4 << 20

const gzipMagicNumber = "\x1f\x8b"

// Line is a valid record and its 1-based line number.
type Line struct {
	Number int
	Record Record
}

// LineError tells why a line was rejected.
type LineError struct {
	LineNumber int
	Cause      error
}

func (e LineError) Error() string {
	return fmt.Sprintf("line %d: %v", e.LineNumber, e.Cause)
}

// ReadLines reads a plain or gzip catalog file. It passes each valid line to handleLine and each
// invalid one to handleInvalidLine, and skips blank lines. It stops at a read or handleLine error.
func ReadLines(input io.Reader, handleLine func(Line) error, handleInvalidLine func(LineError)) error {
	decompressed, err := DecompressInput(input)
	if err != nil {
		return fmt.Errorf("read the catalog file: %w", err)
	}
	reader := bufio.NewReaderSize(transform.NewReader(decompressed, unicode.BOMOverride(transform.Nop)), MaxLineBytes)
	for lineNumber := 1; ; lineNumber++ {
		text, isOverlong, readErr := readLine(reader)
		if readErr != nil && !errors.Is(readErr, io.EOF) {
			return fmt.Errorf("the catalog file is truncated or unreadable at line %d: %w", lineNumber, readErr)
		}
		if isOverlong {
			handleInvalidLine(LineError{lineNumber, fmt.Errorf("the line exceeds %d bytes", MaxLineBytes)})
		} else if len(text) > 0 {
			if record, err := ParseLine(text); err != nil {
				handleInvalidLine(LineError{lineNumber, err})
			} else if err := handleLine(Line{lineNumber, record}); err != nil {
				return err
			}
		}
		if errors.Is(readErr, io.EOF) {
			return nil
		}
	}
}

// DecompressInput returns the content of input, which is plain or gzip with any number of members.
// Reading a truncated gzip stream fails with io.ErrUnexpectedEOF.
func DecompressInput(input io.Reader) (io.Reader, error) {
	reader := bufio.NewReader(input)
	header, err := reader.Peek(len(gzipMagicNumber))
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	if string(header) == gzipMagicNumber {
		return gzip.NewReader(reader)
	}
	return reader, nil
}

// readLine discards a line that exceeds the buffer of reader. text is valid until the next read.
func readLine(reader *bufio.Reader) (text []byte, isOverlong bool, err error) {
	text, err = reader.ReadSlice('\n')
	for errors.Is(err, bufio.ErrBufferFull) {
		isOverlong = true
		text, err = reader.ReadSlice('\n')
	}
	// Concatenated files have byte order marks after the first line too.
	return bytes.Trim(text, " \t\r\n\ufeff"), isOverlong, err
}
