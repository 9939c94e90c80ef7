package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

func TestMigratedDatabasePassesSchemaCheck(t *testing.T) {
	require.NoError(t, database.CheckSchema(t.Context(), testdb.Open(t)))
}

func TestOpenNamesMigrateCommandWhenDatabaseIsAbsent(t *testing.T) {
	_, err := database.Open(t.Context(), testdb.BuildUniqueURL())

	require.ErrorContains(t, err, "run `dueout migrate`")
}

func TestCheckSchemaFailsWithPendingMigration(t *testing.T) {
	databaseURL := testdb.BuildUniqueURL()
	t.Cleanup(func() { require.NoError(t, database.Drop(context.WithoutCancel(t.Context()), databaseURL)) })
	_, err := database.Migrate(t.Context(), databaseURL)
	require.NoError(t, err)
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer database.Close(db)
	require.NoError(t, db.Exec("DELETE FROM goose_db_version ORDER BY version_id DESC LIMIT 1").Error)

	err = database.CheckSchema(t.Context(), db)

	require.ErrorContains(t, err, "run `dueout migrate`")
}

func TestEveryTableUsesUTF8MB4WithBinaryCollation(t *testing.T) {
	var tableNames []string

	err := testdb.Open(t).Raw(`SELECT table_name FROM information_schema.tables
		WHERE table_schema = DATABASE() AND table_name <> 'goose_db_version' AND table_collation <> 'utf8mb4_bin'`).Scan(&tableNames).Error

	require.NoError(t, err)
	require.Empty(t, tableNames)
}
