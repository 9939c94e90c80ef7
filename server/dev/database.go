package main

import (
	"context"
	"errors"
	"net/url"
	"strings"

	"gorm.io/gorm"

	"dueout.app/server/internal/database"
)

var errResetRefused = errors.New("-reset requires a database name in DATABASE_URL that starts with dueout_dev or dueout_test")

// prepareDatabase creates, migrates and opens the database at databaseURL.
func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) (*gorm.DB, error) {
	if shouldReset {
		if err := dropDevDatabase(ctx, databaseURL); err != nil {
			return nil, err
		}
	}
	if _, err := database.Migrate(ctx, databaseURL); err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseURL)
}

func dropDevDatabase(ctx context.Context, databaseURL string) error {
	parsed, err := url.Parse(databaseURL)
	if err != nil || (!strings.HasPrefix(parsed.Path, "/dueout_dev") && !strings.HasPrefix(parsed.Path, "/dueout_test")) {
		return errResetRefused
	}
	return database.Drop(ctx, databaseURL)
}
