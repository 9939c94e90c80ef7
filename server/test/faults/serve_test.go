package faults_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/dev/serverprocess"
	"dueout.app/server/internal/account"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/testdb"
)

func TestSIGKILLDuringFollowWritesLosesNoAcknowledgedWrite(t *testing.T) {
	server := startServer(t, testdb.GetURL())
	load := startWriteLoad(t, server)

	server.Kill()

	load.waitForFailures()
	load.stopWriters()
	load.requireAcknowledgedFollows(startServer(t, testdb.GetURL()))
}

func TestSIGTERMCompletesWriteInProgress(t *testing.T) {
	db, movie := testdb.Open(t), buildMovies(1)[0]
	catalogtest.Import(t, db, movie)
	userID := testdb.CreateFreeUser(t, db)
	server, token := startServer(t, testdb.GetURL()), createSessionToken(t, db, userID)
	blockingTx := db.Begin()
	defer blockingTx.Rollback()
	_, err := account.LockUser(blockingTx, userID)
	require.NoError(t, err)
	writeResult := make(chan error, 1)
	go func() { writeResult <- followMovie(t.Context(), server, token, movie.ID) }()
	require.Eventually(t, func() bool { return isWaitingForUserLock(db, userID) }, waitTimeout, pollInterval)

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))

	require.Eventually(t, func() bool { return server.CheckHealth(t.Context()) != nil }, waitTimeout, pollInterval)
	require.NoError(t, blockingTx.Rollback().Error)
	require.NoError(t, <-writeResult)
	require.NoError(t, server.WaitForExit())
}

func TestEmailCodeIsUnavailableWhenSMTPServerRefusesConnection(t *testing.T) {
	server := startServer(t, testdb.GetURL())

	_, err := server.SendRequest(t.Context(), serverprocess.Request{
		Method: http.MethodPost, Path: "/auth/email/code", Body: map[string]string{"email": "sam@example.com"},
	})

	var response *serverprocess.StatusError
	require.ErrorAs(t, err, &response)
	require.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
	require.Contains(t, response.Body, apperror.MailUnavailable)
}

func isWaitingForUserLock(db *gorm.DB, userID string) bool {
	var statementCount int64
	db.Table("information_schema.processlist").
		Where("id <> CONNECTION_ID() AND info LIKE ?", "%"+userID+"%FOR UPDATE%").Count(&statementCount)
	return statementCount > 0
}
