package main

import (
	"context"

	"gorm.io/gorm"

	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
)

// openDatabase connects to DATABASE_URL and checks that its schema is current.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := database.CheckSchema(ctx, db); err != nil {
		database.Close(db)
		return nil, err
	}
	return db, nil
}
