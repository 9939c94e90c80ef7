package main

import (
	"cmp"
	"context"
	"io"
	"os"

	"github.com/spf13/cobra"
)

// unknownSize is the size of a pipe. A progress bar shows it as a spinner.
const unknownSize = -1

// openInput opens the file at path, or standard input for "-", and returns its size in bytes.
func openInput(command *cobra.Command, path string) (io.ReadCloser, int64, error) {
	if path == "-" {
		return newCancelableReader(command.Context(), command.InOrStdin()), unknownSize, nil
	}
	info, err := os.Stat(path)
	if err != nil {
		return nil, 0, err
	}
	file, err := os.Open(path)
	return file, cmp.Or(info.Size(), unknownSize), err
}

// newCancelableReader lets a signal end a read that blocks on a pipe or a terminal.
func newCancelableReader(ctx context.Context, input io.Reader) io.ReadCloser {
	reader, writer := io.Pipe()
	context.AfterFunc(ctx, func() { writer.CloseWithError(ctx.Err()) })
	go func() {
		_, err := io.Copy(writer, input)
		writer.CloseWithError(err)
	}()
	return reader
}
