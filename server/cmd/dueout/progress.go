package main

import (
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
)

// progressInput is an input file with a progress bar for reading it, and then for each later phase.
// A failure to draw the bar does not fail the command.
type progressInput struct {
	input  io.ReadCloser
	output io.Writer
	phase  string
	bar    *progressbar.ProgressBar
}

// openInputWithProgress is openInput with a progress bar on standard error, which Close erases.
func openInputWithProgress(command *cobra.Command, path, phase string) (*progressInput, error) {
	input, size, err := openInput(command, path)
	if err != nil {
		return nil, err
	}
	progress := &progressInput{input: input, output: command.ErrOrStderr()}
	progress.startBar(phase, size, true)
	return progress, nil
}

func (p *progressInput) startBar(phase string, total int64, isByteCount bool) {
	p.phase = phase
	p.bar = progressbar.NewOptions64(total,
		progressbar.OptionSetWriter(p.output),
		progressbar.OptionSetDescription(phase),
		progressbar.OptionSetWidth(20),
		progressbar.OptionShowBytes(isByteCount),
		progressbar.OptionShowCount(),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionThrottle(time.Second),
		progressbar.OptionSetSpinnerChangeInterval(0),
	)
}

func (p *progressInput) Read(buffer []byte) (int, error) {
	byteCount, err := p.input.Read(buffer)
	_ = p.bar.Add(byteCount)
	return byteCount, err
}

func (p *progressInput) showProgress(phase string, completedCount, totalCount int) {
	if phase != p.phase {
		_ = p.bar.Clear()
		p.startBar(phase, int64(totalCount), false)
	}
	_ = p.bar.Set(completedCount)
}

// printMessage erases the bar first, so that the message has a line of its own.
func (p *progressInput) printMessage(message string) {
	_ = p.bar.Clear()
	fmt.Fprintln(p.output, message)
}

func (p *progressInput) Close() error {
	return errors.Join(p.bar.Clear(), p.input.Close())
}
