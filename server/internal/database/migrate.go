package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"dueout.app/server/migrations"
)

// Migrate creates the database at databaseURL if it is absent and applies pending migrations.
// It returns how many it applied.
func Migrate(ctx context.Context, databaseURL string) (int, error) {
	if err := executeOnServer(ctx, databaseURL, "CREATE DATABASE IF NOT EXISTS `%s` CHARACTER SET utf8mb4"); err != nil {
		return 0, err
	}
	db, err := Open(ctx, databaseURL)
	if err != nil {
		return 0, err
	}
	defer Close(db)

	provider, err := newMigrationProvider(db)
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema fails when db has pending migrations.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database has pending migrations: run `dueout migrate`")
	}
	return nil
}

// Drop deletes the database at databaseURL if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS `%s`")
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectMySQL, pool, migrations.Files)
}

// executeOnServer runs statementFormat, with %s as the database name, without selecting that database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	driverConfig, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, driverConfig.DBName)
	driverConfig.DBName = ""
	pool, err := openPool(ctx, driverConfig)
	if err != nil {
		return err
	}
	defer pool.Close()

	if _, err := pool.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
