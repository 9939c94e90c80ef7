package database

import (
	"context"
	"database/sql"
	"errors"

	"github.com/go-sql-driver/mysql"
	"gorm.io/gorm"
)

var errDeadlock = &mysql.MySQLError{Number: 1213}

// RunTransaction runs operation at READ COMMITTED. Under REPEATABLE READ, a SELECT before a
// row lock would make later reads stale, and gap locks would deadlock concurrent inserts.
func RunTransaction(ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(operation, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
}

// RetryOnDeadlock repeats operation, one statement or transaction, while InnoDB rolls it back as a deadlock
// victim. Duplicate-key checks lock gaps at every isolation level, so concurrent inserts can deadlock.
// The context of operation bounds the retries.
func RetryOnDeadlock(operation func() error) error {
	for {
		if err := operation(); !errors.Is(err, errDeadlock) {
			return err
		}
	}
}
