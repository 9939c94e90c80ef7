package wikidata

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"

	"dueout.app/server/internal/externalsort"
)

// keyLength is the fixed width of a hexadecimal key, so that lines sort as their ids do.
const keyLength = 16

func formatKey(id entityID) string {
	return fmt.Sprintf("%0*x", keyLength, id)
}

// sortedFile takes values in any order and returns them grouped by id, in bounded memory.
// Values of one id are ordered by their JSON, so the order of insertion has no effect.
// The zero value is ready for use.
type sortedFile[T any] struct {
	mutex  sync.Mutex
	sorter externalsort.Sorter
}

// addValue is safe for concurrent use.
func (f *sortedFile[T]) addValue(id entityID, value T) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.sorter.AddLine(formatKey(id) + string(encoded))
}

// Close removes the temporary file.
func (f *sortedFile[T]) Close() error {
	return f.sorter.Close()
}

// forEachGroup calls visit with the values of each id, in ascending order of ids.
func (f *sortedFile[T]) forEachGroup(ctx context.Context, visit func(values []T) error) error {
	cursor, err := f.openCursor()
	if err != nil {
		return err
	}
	for cursor.lines.HasLine() && ctx.Err() == nil {
		values, err := cursor.readValues(cursor.peekKey())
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
func (f *sortedFile[T]) openCursor() (groupCursor[T], error) {
	lines, err := f.sorter.OpenCursor()
	return groupCursor[T]{lines: lines}, err
}

// groupCursor reads a sortedFile forward.
type groupCursor[T any] struct {
	lines *externalsort.Cursor
}

// readGroup returns the values of id and discards those of lower ids.
func (c groupCursor[T]) readGroup(id entityID) ([]T, error) {
	return c.readValues(formatKey(id))
}

func (c groupCursor[T]) peekKey() string {
	return c.lines.PeekLine()[:keyLength]
}

func (c groupCursor[T]) readValues(key string) ([]T, error) {
	var values []T
	for c.lines.HasLine() && c.peekKey() <= key {
		line, err := c.lines.ReadLine()
		if err != nil {
			return nil, err
		}
		if line[:keyLength] == key {
			var value T
			if err := json.Unmarshal([]byte(line[keyLength:]), &value); err != nil {
				return nil, fmt.Errorf("decode a temporary file: %w", err)
			}
			values = append(values, value)
		}
	}
	return values, nil
}
