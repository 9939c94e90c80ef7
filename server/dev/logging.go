package main

import (
	"context"
	"io"
	"log/slog"
	"slices"
)

// routineMessages are omitted below the warning level, so that sign-in codes stay visible.
var routineMessages = []string{"request", "listening"}

type routineMessageFilter struct{ slog.Handler }

func (f routineMessageFilter) Handle(ctx context.Context, record slog.Record) error {
	if record.Level < slog.LevelWarn && slices.Contains(routineMessages, record.Message) {
		return nil
	}
	return f.Handler.Handle(ctx, record)
}

func newLogger(output io.Writer) *slog.Logger {
	return slog.New(routineMessageFilter{slog.NewTextHandler(output, &slog.HandlerOptions{ReplaceAttr: omitTime})})
}

func omitTime(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Key == slog.TimeKey {
		return slog.Attr{}
	}
	return attribute
}
