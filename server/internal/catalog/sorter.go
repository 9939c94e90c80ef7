package catalog

import (
	"bufio"
	"cmp"
	"encoding/gob"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

const defaultMaxRunBytes = 16 << 20

// encodedLine is a valid line whose record is in canonical JSON.
type encodedLine struct {
	IsPerson   bool
	ID         string
	Number     int
	RecordJSON []byte
}

// compareLines puts people first, so that a first import has no titles to stamp when it adds them.
// The last line of a repeated id comes before its earlier lines.
func compareLines(a, b encodedLine) int {
	if a.IsPerson == b.IsPerson {
		return cmp.Or(cmp.Compare(a.ID, b.ID), cmp.Compare(b.Number, a.Number))
	}
	if a.IsPerson {
		return -1
	}
	return 1
}

// lineSorter is an external merge sort. Id order makes MySQL's writes sequential and brings
// repeated ids together, in bounded memory.
type lineSorter struct {
	maxRunBytes   int
	lineCount     int
	buffer        []encodedLine
	bufferedBytes int
	runFiles      []*os.File
}

// runCursor is the position of the merge in one sorted run.
type runCursor struct {
	decoder *gob.Decoder
	line    encodedLine
}

func (s *lineSorter) addLine(line catalogfile.Line) error {
	recordJSON, err := json.Marshal(line.Record)
	if err != nil {
		return err
	}
	isPerson := line.Record.Type == model.EntryTypePerson
	s.buffer = append(s.buffer, encodedLine{IsPerson: isPerson, ID: line.Record.ID, Number: line.Number, RecordJSON: recordJSON})
	s.bufferedBytes += len(recordJSON)
	s.lineCount++
	if s.bufferedBytes < s.maxRunBytes {
		return nil
	}
	return s.writeRun()
}

func (s *lineSorter) writeRun() error {
	if len(s.buffer) == 0 {
		return nil
	}
	file, err := os.CreateTemp("", "dueout-import-")
	if err != nil {
		return fmt.Errorf("create a temporary file (TMPDIR sets the directory): %w", err)
	}
	s.runFiles = append(s.runFiles, file)
	// Unix keeps an unlinked file readable and frees it even if the process is killed.
	_ = os.Remove(file.Name())

	slices.SortFunc(s.buffer, compareLines)
	writer := bufio.NewWriter(file)
	encoder := gob.NewEncoder(writer)
	for _, line := range s.buffer {
		if err := encoder.Encode(line); err != nil {
			return err
		}
	}
	s.buffer, s.bufferedBytes = nil, 0
	return writer.Flush()
}

// mergeRuns passes the last line of each id to handleLine, in compareLines order.
func (s *lineSorter) mergeRuns(handleLine func(encodedLine) error) error {
	cursors, err := s.openRuns()
	if err != nil {
		return err
	}
	var previous encodedLine
	for len(cursors) > 0 {
		first := slices.MinFunc(cursors, func(a, b *runCursor) int { return compareLines(a.line, b.line) })
		if first.line.ID != previous.ID || first.line.IsPerson != previous.IsPerson {
			if err := handleLine(first.line); err != nil {
				return err
			}
		}
		// gob omits zero values, so it must decode into an empty line.
		previous, first.line = first.line, encodedLine{}
		if err := first.decoder.Decode(&first.line); errors.Is(err, io.EOF) {
			cursors = slices.DeleteFunc(cursors, func(cursor *runCursor) bool { return cursor == first })
		} else if err != nil {
			return err
		}
	}
	return nil
}

func (s *lineSorter) openRuns() ([]*runCursor, error) {
	if err := s.writeRun(); err != nil {
		return nil, err
	}
	cursors := make([]*runCursor, len(s.runFiles))
	for index, file := range s.runFiles {
		if _, err := file.Seek(0, io.SeekStart); err != nil {
			return nil, err
		}
		cursors[index] = &runCursor{decoder: gob.NewDecoder(file)}
		if err := cursors[index].decoder.Decode(&cursors[index].line); err != nil {
			return nil, err
		}
	}
	return cursors, nil
}

func (s *lineSorter) removeRuns() {
	for _, file := range s.runFiles {
		_ = file.Close()
		_ = os.Remove(file.Name())
	}
}
