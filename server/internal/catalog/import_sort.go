package catalog

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/externalsort"
	"dueout.app/server/internal/model"
)

// People sort first, so that a first import has no titles to stamp when it adds them.
const (
	personKeyPrefix = "0"
	itemKeyPrefix   = "1"
)

// encodedLine is a valid line whose record is in canonical JSON.
type encodedLine struct {
	IsPerson   bool
	ID         string
	Number     int
	RecordJSON []byte
}

// lineSorter orders lines by id, which makes MySQL's writes sequential and brings repeated ids
// together. It sorts the text "key TAB line number TAB record"; an id has no control characters.
type lineSorter struct {
	externalsort.Sorter
	lineCount int
}

func (s *lineSorter) addCatalogLine(line catalogfile.Line) error {
	recordJSON, err := json.Marshal(line.Record)
	if err != nil {
		return err
	}
	key := itemKeyPrefix + line.Record.ID
	if line.Record.Type == model.EntryTypePerson {
		key = personKeyPrefix + line.Record.ID
	}
	s.lineCount++
	return s.AddLine(fmt.Sprintf("%s\t%012d\t%s", key, line.Number, recordJSON))
}

// forEachLastLine passes the last line of each id to handleLine.
func (s *lineSorter) forEachLastLine(handleLine func(encodedLine) error) error {
	cursor, err := s.OpenCursor()
	if err != nil {
		return err
	}
	for cursor.HasLine() {
		text, err := cursor.ReadLine()
		if err != nil {
			return err
		}
		key, remainder, _ := strings.Cut(text, "\t")
		if cursor.HasLine() && strings.HasPrefix(cursor.PeekLine(), key+"\t") {
			continue
		}
		numberText, recordJSON, _ := strings.Cut(remainder, "\t")
		number, err := strconv.Atoi(numberText)
		if err != nil {
			return err
		}
		line := encodedLine{IsPerson: key[:1] == personKeyPrefix, ID: key[1:], Number: number, RecordJSON: []byte(recordJSON)}
		if err := handleLine(line); err != nil {
			return err
		}
	}
	return nil
}
