package database

import (
	"context"
	"database/sql/driver"
	"errors"
)

// readCommittedConnector sets every connection to READ COMMITTED. Under REPEATABLE READ, a SELECT
// before a row lock would make later reads stale, and gap locks would deadlock concurrent inserts.
// A DSN parameter cannot do this, because MySQL and MariaDB name the variable differently.
type readCommittedConnector struct{ driver.Connector }

func (c readCommittedConnector) Connect(ctx context.Context) (driver.Conn, error) {
	connection, err := c.Connector.Connect(ctx)
	if err != nil {
		return nil, err
	}
	if _, err := connection.(driver.ExecerContext).ExecContext(ctx, "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED", nil); err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	return connection, nil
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
