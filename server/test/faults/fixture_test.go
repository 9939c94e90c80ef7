// Package faults_test runs the production binary through process and network failures.
package faults_test

import (
	"context"
	"fmt"
	"log"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/dev/serverprocess"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

var (
	binary   serverprocess.Binary
	director = catalogtest.BuildPerson("person:1", "Inés Okafor", model.RoleDirector)
)

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "dueout-faults-")
	if err != nil {
		log.Fatal(err)
	}
	if binary, err = serverprocess.BuildBinary(context.Background(), outputDirectory); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	testdb.RunTests(m)
}

func startServer(t *testing.T, databaseURL string) *serverprocess.Server {
	t.Helper()
	server, err := binary.StartServer(t.Context(), databaseURL, t.Output())
	require.NoError(t, err)
	t.Cleanup(server.Kill)
	return server
}

func createSessionToken(t *testing.T, db *gorm.DB, userID string) string {
	t.Helper()
	token, err := auth.NewService(db, nil, auth.OIDCSettings{}, model.ReadSystemClock).CreateSession(t.Context(), userID)
	require.NoError(t, err)
	return token
}

// buildMovies returns movies of director in ascending order of id.
func buildMovies(movieCount int) []catalogfile.Record {
	movies := make([]catalogfile.Record, movieCount)
	for index := range movies {
		movies[index] = catalogtest.BuildMovie(fmt.Sprintf("film:%05d", index), fmt.Sprintf("Movie %05d", index), "2027-03-01", director)
	}
	return movies
}

func followMovie(ctx context.Context, server *serverprocess.Server, token, movieID string) error {
	target := follow.Target{Kind: model.TargetKindItem, ID: movieID, Category: model.CategoryMovie}
	_, err := server.SendRequest(ctx, serverprocess.BuildFollowRequest(token, target))
	return err
}
