package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func TestTransactionReadsRowCommittedAfterItsFirstRead(t *testing.T) {
	db := testdb.Open(t)
	tx := db.Begin()
	defer tx.Rollback()
	var users []model.User
	require.NoError(t, tx.Find(&users).Error)

	testdb.CreateFreeUser(t, db)

	require.NoError(t, tx.Find(&users).Error)
	require.Len(t, users, 1)
}
