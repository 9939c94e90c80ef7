package wikidata

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"strings"

	"golang.org/x/sync/errgroup"

	"dueout.app/server/internal/catalogfile"
)

const (
	batchSize     = 1 << 20
	maxLineSize   = 32 << 20
	byteOrderMark = "\uFEFF"
	// Decompression runs on one core and cannot supply more workers.
	maxWorkerCount = 4
)

var (
	// errTruncated reports input that ends before the dump does.
	errTruncated = errors.New("truncated dump")
	// errInvalidLayout reports input that is not "[", one entity per line, and "]".
	errInvalidLayout = errors.New("not a Wikidata JSON dump")
)

// forEachEntityLine calls visit concurrently with the JSON of each entity in input.
func forEachEntityLine(ctx context.Context, input io.Reader, visit func(line string) error) error {
	workers, ctx := errgroup.WithContext(ctx)
	batches := make(chan []string, maxWorkerCount)
	var readErr error
	// Outside the group: cancellation cannot interrupt a read of a pipe, and must not wait for it.
	go func() {
		defer close(batches)
		readErr = readBatches(ctx, input, batches)
	}()
	for range min(runtime.GOMAXPROCS(0), maxWorkerCount) {
		workers.Go(func() error { return visitBatches(ctx, batches, visit) })
	}
	if err := workers.Wait(); err != nil {
		return err
	}
	return readErr
}

func visitBatches(ctx context.Context, batches <-chan []string, visit func(line string) error) error {
	for {
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case batch, isOpen := <-batches:
			if !isOpen {
				return nil
			}
			for _, line := range batch {
				if err := visit(line); err != nil {
					return err
				}
			}
		}
	}
}

func readBatches(ctx context.Context, input io.Reader, batches chan<- []string) error {
	dump, err := openDump(input)
	if err != nil {
		return err
	}
	for {
		batch, err := dump.readBatch()
		if err != nil || len(batch) == 0 {
			return err
		}
		select {
		case batches <- batch:
		case <-ctx.Done():
			return context.Cause(ctx)
		}
	}
}

// dumpReader splits a dump into entities and checks its layout.
type dumpReader struct {
	scanner           *bufio.Scanner
	lineNumber        int
	hasOpeningBracket bool
	hasClosingBracket bool
}

func openDump(input io.Reader) (*dumpReader, error) {
	inflated, err := catalogfile.DecompressInput(input)
	if err != nil {
		return nil, describeReadError(err, 0)
	}
	scanner := bufio.NewScanner(inflated)
	scanner.Buffer(make([]byte, batchSize), maxLineSize)
	return &dumpReader{scanner: scanner}, nil
}

// readBatch returns about batchSize bytes of entities, and none at the end of a complete dump.
func (r *dumpReader) readBatch() ([]string, error) {
	var batch []string
	for size := 0; size < batchSize; {
		if !r.scanner.Scan() {
			return batch, r.checkEnd()
		}
		r.lineNumber++
		line := strings.TrimSpace(strings.TrimPrefix(r.scanner.Text(), byteOrderMark))
		switch {
		case line == "":
		case r.hasClosingBracket:
			return nil, fmt.Errorf(`%w: line %d follows the closing "]"`, errInvalidLayout, r.lineNumber)
		case !r.hasOpeningBracket && line != "[":
			return nil, fmt.Errorf(`%w: line %d starts with %.16q: expected "[" alone, then one entity per line, in UTF-8, plain or gzip`,
				errInvalidLayout, r.lineNumber, line)
		case !r.hasOpeningBracket:
			r.hasOpeningBracket = true
		// As the last line, "{" is a truncated entity instead.
		case line == "{" && r.scanner.Scan():
			return nil, fmt.Errorf("%w: the entity at line %d spans several lines: expected one entity per line", errInvalidLayout, r.lineNumber)
		case line == "]":
			r.hasClosingBracket = true
		default:
			batch = append(batch, strings.TrimSuffix(line, ","))
			size += len(line)
		}
	}
	return batch, nil
}

func (r *dumpReader) checkEnd() error {
	if err := r.scanner.Err(); err != nil {
		return describeReadError(err, r.lineNumber)
	}
	if !r.hasClosingBracket {
		return fmt.Errorf(`%w: the input ends after %d lines without the closing "]"`, errTruncated, r.lineNumber)
	}
	return nil
}

func describeReadError(err error, lineCount int) error {
	switch {
	case errors.Is(err, io.ErrUnexpectedEOF):
		return fmt.Errorf("%w: the gzip stream ends unexpectedly after %d lines", errTruncated, lineCount)
	case errors.Is(err, bufio.ErrTooLong):
		return fmt.Errorf("%w: line %d exceeds %d MiB: expected one entity per line", errInvalidLayout, lineCount+1, maxLineSize>>20)
	default:
		return fmt.Errorf("read dump after line %d: %w", lineCount, err)
	}
}
