package main

import (
	"errors"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
)

type progressInput struct {
	io.Reader
	input io.Closer
	bar   *progressbar.ProgressBar
}

// openInputWithProgress is openInput with a progress bar on standard error, which Close erases.
func openInputWithProgress(command *cobra.Command, path, description string) (io.ReadCloser, error) {
	input, size, err := openInput(command, path)
	if err != nil {
		return nil, err
	}
	bar := progressbar.NewOptions64(size,
		progressbar.OptionSetWriter(command.ErrOrStderr()),
		progressbar.OptionSetDescription(description),
		progressbar.OptionSetWidth(20),
		progressbar.OptionShowBytes(true),
		progressbar.OptionShowCount(),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionThrottle(time.Second),
		progressbar.OptionSetSpinnerChangeInterval(0),
	)
	return progressInput{Reader: new(progressbar.NewReader(input, bar)), input: input, bar: bar}, nil
}

func (p progressInput) Close() error {
	return errors.Join(p.bar.Exit(), p.bar.Clear(), p.input.Close())
}
