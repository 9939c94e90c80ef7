package wikidata

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strconv"
	"strings"
	"sync"
)

const (
	// keyLength is the fixed width of a hexadecimal key, so that lines sort as their keys do.
	keyLength = 16
	runSize   = 4 << 20
)

// sortedFile is an external merge sort over one temporary file. It takes values in any order,
// holds about runSize bytes of them in memory, and returns them grouped by key. Values of one
// key are ordered by their JSON, so the order of insertion has no effect.
// The zero value is ready for use.
type sortedFile[T any] struct {
	mutex        sync.Mutex
	file         *os.File
	runSizes     []int64
	pendingLines []string
	pendingSize  int64
}

// addValue is safe for concurrent use.
func (f *sortedFile[T]) addValue(key entityID, value T) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	line := fmt.Sprintf("%0*x%s\n", keyLength, key, encoded)

	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.pendingLines = append(f.pendingLines, line)
	f.pendingSize += int64(len(line))
	if f.pendingSize < runSize {
		return nil
	}
	return f.writeRun()
}

func (f *sortedFile[T]) writeRun() error {
	if f.file == nil {
		file, err := os.CreateTemp("", "dueout-wikidata-")
		if err != nil {
			return fmt.Errorf("create temporary file: %w", err)
		}
		f.file = file
	}
	slices.Sort(f.pendingLines)
	if _, err := f.file.WriteString(strings.Join(f.pendingLines, "")); err != nil {
		return fmt.Errorf("write temporary file: %w", err)
	}
	f.runSizes = append(f.runSizes, f.pendingSize)
	f.pendingLines, f.pendingSize = nil, 0
	return nil
}

// Close removes the temporary file.
func (f *sortedFile[T]) Close() error {
	if f.file == nil {
		return nil
	}
	return errors.Join(f.file.Close(), os.Remove(f.file.Name()))
}

// forEachGroup calls visit with the values of each key, in ascending order of keys.
func (f *sortedFile[T]) forEachGroup(ctx context.Context, visit func(values []T) error) error {
	cursor, err := f.openCursor()
	if err != nil {
		return err
	}
	for len(cursor.runs) > 0 && ctx.Err() == nil {
		values, err := cursor.readGroup(cursor.runs[0].key)
		if err != nil {
			return err
		}
		if err := visit(values); err != nil {
			return err
		}
	}
	return context.Cause(ctx)
}

// openCursor must follow the last addValue.
func (f *sortedFile[T]) openCursor() (*mergeCursor[T], error) {
	if err := f.writeRun(); err != nil {
		return nil, err
	}
	cursor := &mergeCursor[T]{}
	var offset int64
	for _, size := range f.runSizes {
		reader := bufio.NewReader(io.NewSectionReader(f.file, offset, size))
		if err := cursor.enqueueRun(reader); err != nil {
			return nil, err
		}
		offset += size
	}
	return cursor, nil
}

// mergeCursor reads a sortedFile forward.
type mergeCursor[T any] struct {
	// runs holds the unfinished runs, ordered by their current line.
	runs []runPosition
}

type runPosition struct {
	reader *bufio.Reader
	line   string
	key    entityID
}

// readGroup returns the values of key and discards those of lower keys.
func (c *mergeCursor[T]) readGroup(key entityID) ([]T, error) {
	var values []T
	for len(c.runs) > 0 && c.runs[0].key <= key {
		run := c.runs[0]
		if run.key == key {
			var value T
			if err := json.Unmarshal([]byte(run.line[keyLength:]), &value); err != nil {
				return nil, fmt.Errorf("decode temporary file: %w", err)
			}
			values = append(values, value)
		}
		c.runs = slices.Delete(c.runs, 0, 1)
		if err := c.enqueueRun(run.reader); err != nil {
			return nil, err
		}
	}
	return values, nil
}

// enqueueRun reads the next line of a run and inserts the run into c.runs, unless it has ended.
func (c *mergeCursor[T]) enqueueRun(reader *bufio.Reader) error {
	line, err := reader.ReadString('\n')
	if errors.Is(err, io.EOF) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read temporary file: %w", err)
	}
	key, err := strconv.ParseUint(line[:keyLength], 16, 64)
	if err != nil {
		return fmt.Errorf("decode temporary file: %w", err)
	}
	index, _ := slices.BinarySearchFunc(c.runs, line, func(run runPosition, line string) int {
		return strings.Compare(run.line, line)
	})
	c.runs = slices.Insert(c.runs, index, runPosition{reader: reader, line: line, key: entityID(key)})
	return nil
}
