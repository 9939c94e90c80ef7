package faults_test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/serverprocess"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/testdb"
)

const (
	writerCount = 8
	// phaseWriteCount is the number of outcomes that each wait of a writeLoad receives.
	phaseWriteCount = 50
	// loadMovieCount exceeds the number of writes that any test receives or buffers.
	loadMovieCount = 10 * phaseWriteCount
)

type writeOutcome struct {
	token   string
	movieID string
	err     error
}

// writeLoad is a group of members who follow one movie after another, and retry a failed write as the app does.
type writeLoad struct {
	t        *testing.T
	cancel   context.CancelFunc
	outcomes chan writeOutcome

	acknowledgedIDsByToken map[string][]string
}

// startWriteLoad empties the test database, starts the writers and waits for their first acknowledgements.
func startWriteLoad(t *testing.T, server *serverprocess.Server) *writeLoad {
	t.Helper()
	db, movies := testdb.Open(t), buildMovies(loadMovieCount)
	catalogtest.Import(t, db, movies...)

	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	load := &writeLoad{t: t, cancel: cancel, outcomes: make(chan writeOutcome, writerCount), acknowledgedIDsByToken: map[string][]string{}}
	var writers sync.WaitGroup
	for range writerCount {
		token := createSessionToken(t, db, testdb.CreatePremiumUser(t, db))
		writers.Go(func() { load.followMovies(ctx, server, token, movies) })
	}
	go func() {
		writers.Wait()
		close(load.outcomes)
	}()
	t.Cleanup(load.stopWriters)
	load.waitForAcknowledgements()
	return load
}

func (l *writeLoad) followMovies(ctx context.Context, server *serverprocess.Server, token string, movies []catalogfile.Record) {
	for len(movies) > 0 && ctx.Err() == nil {
		err := followMovie(ctx, server, token, movies[0].ID)
		l.outcomes <- writeOutcome{token: token, movieID: movies[0].ID, err: err}
		if err == nil {
			movies = movies[1:]
		}
	}
}

func (l *writeLoad) waitForAcknowledgements() {
	l.t.Helper()
	for acknowledgedCount := 0; acknowledgedCount < phaseWriteCount; {
		if l.receiveOutcome().err == nil {
			acknowledgedCount++
		}
	}
}

func (l *writeLoad) waitForFailures() []error {
	l.t.Helper()
	var failures []error
	for len(failures) < phaseWriteCount {
		if err := l.receiveOutcome().err; err != nil {
			failures = append(failures, err)
		}
	}
	return failures
}

func (l *writeLoad) receiveOutcome() writeOutcome {
	l.t.Helper()
	outcome, isOpen := <-l.outcomes
	require.True(l.t, isOpen, "the writers ended before %d writes had the expected outcome", phaseWriteCount)
	l.recordOutcome(outcome)
	return outcome
}

func (l *writeLoad) recordOutcome(outcome writeOutcome) {
	if outcome.err == nil {
		l.acknowledgedIDsByToken[outcome.token] = append(l.acknowledgedIDsByToken[outcome.token], outcome.movieID)
	}
}

func (l *writeLoad) stopWriters() {
	l.cancel()
	for outcome := range l.outcomes {
		l.recordOutcome(outcome)
	}
}

// requireAcknowledgedFollows asserts that a full sync from server has every acknowledged write.
func (l *writeLoad) requireAcknowledgedFollows(server *serverprocess.Server) {
	l.t.Helper()
	for token, expectedIDs := range l.acknowledgedIDsByToken {
		result, err := server.FetchFullSync(l.t.Context(), token)
		require.NoError(l.t, err)
		var actualIDs []string
		for _, stored := range result.Follows {
			actualIDs = append(actualIDs, stored.TargetID)
		}
		require.Subset(l.t, actualIDs, expectedIDs)
	}
}
