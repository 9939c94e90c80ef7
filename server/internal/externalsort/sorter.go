// Package externalsort sorts more lines than fit in memory, through one temporary file.
package externalsort

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"
)

const maxRunBytes = 4 << 20

// Sorter holds about maxRunBytes of lines in memory. The zero value is ready for use.
type Sorter struct {
	file         *os.File
	runSizes     []int64
	pendingLines []string
	pendingBytes int
}

// AddLine adds a line, which must not contain a line feed.
func (s *Sorter) AddLine(line string) error {
	s.pendingLines = append(s.pendingLines, line)
	s.pendingBytes += len(line)
	if s.pendingBytes < maxRunBytes {
		return nil
	}
	return s.writeRun()
}

func (s *Sorter) writeRun() error {
	if len(s.pendingLines) == 0 {
		return nil
	}
	if s.file == nil {
		file, err := os.CreateTemp("", "dueout-sort-")
		if err != nil {
			return fmt.Errorf("create a temporary file (TMPDIR sets the directory): %w", err)
		}
		s.file = file
		// Unix keeps an unlinked file usable, and frees it even if the process is killed.
		_ = os.Remove(file.Name())
	}
	slices.Sort(s.pendingLines)
	size, err := s.file.WriteString(strings.Join(append(s.pendingLines, ""), "\n"))
	if err != nil {
		return fmt.Errorf("write a temporary file (TMPDIR sets the directory): %w", err)
	}
	s.runSizes = append(s.runSizes, int64(size))
	s.pendingLines, s.pendingBytes = nil, 0
	return nil
}

// OpenCursor returns a cursor at the first line in byte order. It must follow the last AddLine.
func (s *Sorter) OpenCursor() (*Cursor, error) {
	if err := s.writeRun(); err != nil {
		return nil, err
	}
	cursor := &Cursor{}
	var offset int64
	for _, size := range s.runSizes {
		if err := cursor.enqueueRun(bufio.NewReader(io.NewSectionReader(s.file, offset, size))); err != nil {
			return nil, err
		}
		offset += size
	}
	return cursor, nil
}

// Close deletes the temporary file.
func (s *Sorter) Close() error {
	if s.file == nil {
		return nil
	}
	return errors.Join(s.file.Close(), os.RemoveAll(s.file.Name()))
}

// Cursor merges the sorted runs of a Sorter.
type Cursor struct {
	// runs holds the unfinished runs, ordered by their current line.
	runs []runPosition
}

type runPosition struct {
	reader *bufio.Reader
	line   string
}

// HasLine is false after the last line.
func (c *Cursor) HasLine() bool { return len(c.runs) > 0 }

// PeekLine returns the line that ReadLine returns next. HasLine must be true.
func (c *Cursor) PeekLine() string { return c.runs[0].line }

// ReadLine returns the current line and advances the cursor. HasLine must be true.
func (c *Cursor) ReadLine() (string, error) {
	first := c.runs[0]
	c.runs = slices.Delete(c.runs, 0, 1)
	return first.line, c.enqueueRun(first.reader)
}

func (c *Cursor) enqueueRun(reader *bufio.Reader) error {
	line, err := reader.ReadString('\n')
	if errors.Is(err, io.EOF) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read a temporary file: %w", err)
	}
	run := runPosition{reader: reader, line: strings.TrimSuffix(line, "\n")}
	index, _ := slices.BinarySearchFunc(c.runs, run, func(a, b runPosition) int { return strings.Compare(a.line, b.line) })
	c.runs = slices.Insert(c.runs, index, run)
	return nil
}
