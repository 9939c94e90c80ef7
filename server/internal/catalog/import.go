package catalog

import (
	"context"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/search"
)

const (
	maxBatchLineCount = 2000
	maxBatchBytes     = 2 << 20
)

// ErrInvalidLines means that an import completed without some lines of its file.
var ErrInvalidLines = errors.New("invalid lines were not imported")

// ImportPhase is a step that follows the reading of the file.
type ImportPhase string

// The phases, in order.
const (
	ImportPhaseSaving   ImportPhase = "Saving"
	ImportPhaseIndexing ImportPhase = "Indexing"
)

// ImportOptions holds the optional callbacks of an import.
type ImportOptions struct {
	ReportInvalidLine func(catalogfile.LineError)
	ReportProgress    func(phase ImportPhase, completedCount, totalCount int)
}

// ImportSummary counts the non-blank lines of a file by outcome.
type ImportSummary struct {
	AddedCount     int
	UpdatedCount   int
	UnchangedCount int
	// DuplicateCount is the number of lines that a later line with the same id replaced.
	DuplicateCount int
	InvalidCount   int
}

// Import upserts the records of a catalog file and updates the search index. It writes nothing
// until it has read all of input, and each record is saved atomically. When the file has invalid
// lines, it imports the others and returns ErrInvalidLines.
func (s *Service) Import(ctx context.Context, input io.Reader, options ImportOptions) (ImportSummary, error) {
	run := importRun{service: s, options: options}
	defer run.sorter.Close()
	err := run.importFile(ctx, input)
	return run.summary, err
}

type importRun struct {
	service *Service
	options ImportOptions
	sorter  lineSorter
	summary ImportSummary

	batch          []encodedLine
	batchBytes     int
	savedLineCount int
}

func (r *importRun) importFile(ctx context.Context, input io.Reader) error {
	addLine := func(line catalogfile.Line) error { return errors.Join(ctx.Err(), r.sorter.addCatalogLine(line)) }
	if err := catalogfile.ReadLines(input, addLine, r.rejectLine); err != nil {
		return err
	}

	if err := r.sorter.forEachLastLine(func(line encodedLine) error { return r.addToBatch(ctx, line) }); err != nil {
		return err
	}
	if err := r.saveBatch(ctx); err != nil {
		return err
	}
	r.summary.DuplicateCount = r.sorter.lineCount - r.savedLineCount
	if err := deleteExpiredUpcomingReleases(ctx, r.service.db, model.NewDate(r.service.now())); err != nil {
		return fmt.Errorf("delete expired upcoming releases: %w", err)
	}

	err := search.UpdateIndex(ctx, r.service.db, func(completedCount, totalCount int) {
		r.reportProgress(ImportPhaseIndexing, completedCount, totalCount)
	})
	if err == nil && r.summary.InvalidCount > 0 {
		return fmt.Errorf("%w: %d", ErrInvalidLines, r.summary.InvalidCount)
	}
	return err
}

// addToBatch keeps people and titles in separate batches.
func (r *importRun) addToBatch(ctx context.Context, line encodedLine) error {
	isFull := len(r.batch) == maxBatchLineCount || r.batchBytes >= maxBatchBytes
	if isFull || (len(r.batch) > 0 && r.batch[0].IsPerson != line.IsPerson) {
		if err := r.saveBatch(ctx); err != nil {
			return err
		}
	}
	r.batch = append(r.batch, line)
	r.batchBytes += len(line.RecordJSON)
	return nil
}

func (r *importRun) saveBatch(ctx context.Context) error {
	if len(r.batch) == 0 {
		return nil
	}
	var changes batchChanges
	err := r.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		changes, err = saveLines(tx, r.batch, r.service.now())
		return err
	})
	if err != nil {
		return fmt.Errorf("save the records %q to %q: %w", r.batch[0].ID, r.batch[len(r.batch)-1].ID, err)
	}

	for _, conflict := range changes.conflicts {
		r.rejectLine(conflict)
	}
	r.summary.AddedCount += len(changes.records) - len(changes.updatedIDs)
	r.summary.UpdatedCount += len(changes.updatedIDs)
	r.summary.UnchangedCount += len(r.batch) - len(changes.records) - len(changes.conflicts)
	r.savedLineCount += len(r.batch)
	r.batch, r.batchBytes = nil, 0
	r.reportProgress(ImportPhaseSaving, r.savedLineCount, r.sorter.lineCount)
	return nil
}

func (r *importRun) rejectLine(lineError catalogfile.LineError) {
	r.summary.InvalidCount++
	if r.options.ReportInvalidLine != nil {
		r.options.ReportInvalidLine(lineError)
	}
}

func (r *importRun) reportProgress(phase ImportPhase, completedCount, totalCount int) {
	if r.options.ReportProgress != nil {
		r.options.ReportProgress(phase, completedCount, totalCount)
	}
}
