package faults_test

import (
	"database/sql"
	"net/http"
	"net/url"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/dev/serverprocess"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

// importedMovieCount exceeds one batch of the importer.
const importedMovieCount = 2100

var (
	importedMovies = buildMovies(importedMovieCount)
	lastMovie      = importedMovies[importedMovieCount-1]
)

func TestSIGKILLDuringImportLeavesOnlyCompleteTitles(t *testing.T) {
	db := testdb.Open(t)

	killImportInLastBatch(t, db)

	itemIDs := listColumn(t, db, "media_items", "id")
	require.NotEmpty(t, itemIDs)
	require.NotContains(t, itemIDs, lastMovie.ID)
	require.Equal(t, itemIDs, listColumn(t, db, "releases", "media_item_id"))
	require.Equal(t, itemIDs, listColumn(t, db, "credits", "media_item_id"))
}

func TestRepeatedImportCompletesKilledImport(t *testing.T) {
	db := testdb.Open(t)
	killImportInLastBatch(t, db)

	require.NoError(t, newImportCommand(t).Run())

	require.Len(t, listColumn(t, db, "credits", "media_item_id"), importedMovieCount)
	server := startServer(t, testdb.GetURL())
	for _, movie := range []catalogfile.Record{importedMovies[0], lastMovie} {
		request := serverprocess.Request{Method: http.MethodGet, Path: "/search?q=" + url.QueryEscape(movie.Title)}
		response, err := serverprocess.FetchJSON[openapi.EntrySummaryList](t.Context(), server, request)
		require.NoError(t, err)
		require.NotEmpty(t, response.Results)
		require.Equal(t, movie.ID, response.Results[0].ID)
	}
}

func newImportCommand(t *testing.T) *exec.Cmd {
	t.Helper()
	command := binary.NewCommand(t.Context(), testdb.GetURL(), "import-catalog", "-")
	command.Stdin = catalogtest.EncodeRecords(t, append([]catalogfile.Record{director}, importedMovies...)...)
	command.Stderr = t.Output()
	return command
}

// killImportInLastBatch kills an import after it has written lastMovie and before it writes its
// credit. An uncommitted row with the credit's primary key blocks the import at that point.
func killImportInLastBatch(t *testing.T, db *gorm.DB) {
	t.Helper()
	blockingTx := db.Begin(&sql.TxOptions{Isolation: sql.LevelReadUncommitted})
	defer blockingTx.Rollback()
	credit := model.Credit{MediaItemID: lastMovie.ID, PersonID: director.ID, Role: director.Role, LatestReleaseDate: lastMovie.ReleaseDate}
	require.NoError(t, blockingTx.Create(&credit).Error)

	command := newImportCommand(t)
	require.NoError(t, command.Start())
	require.Eventually(t, func() bool {
		return blockingTx.Take(&model.MediaItem{}, "id = ?", lastMovie.ID).Error == nil
	}, waitTimeout, pollInterval)
	require.NoError(t, command.Process.Kill())
	require.EqualError(t, command.Wait(), "signal: killed")
}

func listColumn(t *testing.T, db *gorm.DB, table, column string) []string {
	t.Helper()
	var values []string
	require.NoError(t, db.Table(table).Order(column).Pluck(column, &values).Error)
	return values
}
