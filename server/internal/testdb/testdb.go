// Package testdb gives each test package a database on the MySQL server of DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
)

var (
	packageDatabaseURL string
	packageDB          *gorm.DB
)

// RunTests is the body of TestMain. It creates the package's database, runs the tests and drops it.
func RunTests(m *testing.M) {
	ctx := context.Background()
	packageDatabaseURL = BuildUniqueURL()
	_, err := database.Migrate(ctx, packageDatabaseURL)
	if err != nil {
		log.Fatal(err)
	}
	if packageDB, err = database.Open(ctx, packageDatabaseURL); err != nil {
		log.Fatal(err)
	}

	m.Run()

	database.Close(packageDB)
	if err := database.Drop(ctx, packageDatabaseURL); err != nil {
		log.Fatal(err)
	}
}

// Open empties the package's database and returns it. Tests that call it must not run in parallel.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	require.NotNil(t, packageDB, "TestMain must call testdb.RunTests")

	var tableNames []string
	require.NoError(t, packageDB.Raw(`SELECT table_name FROM information_schema.tables
		WHERE table_schema = DATABASE() AND table_name <> 'goose_db_version'`).Scan(&tableNames).Error)
	require.NoError(t, packageDB.Transaction(func(tx *gorm.DB) error {
		for _, tableName := range tableNames {
			if err := tx.Exec("DELETE FROM `" + tableName + "`").Error; err != nil {
				return err
			}
		}
		return nil
	}))
	return packageDB
}

// GetURL returns the URL of the package's database.
func GetURL() string {
	return packageDatabaseURL
}

// BuildUniqueURL returns the URL of a database that does not exist yet.
func BuildUniqueURL() string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "mysql://root@127.0.0.1:3306"))
	if err != nil {
		log.Fatal("invalid DATABASE_URL: expected mysql://user:password@host:port/database")
	}
	serverURL.Path = "/dueout_test_" + strings.ToLower(rand.Text())
	return serverURL.String()
}
