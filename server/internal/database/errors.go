package database

import (
	"database/sql/driver"
	"errors"
	"net"
	"slices"

	"github.com/go-sql-driver/mysql"
)

// errors.Is compares a MySQLError by its number.
var (
	errTooManyConnections = &mysql.MySQLError{Number: 1040}
	errUnknownDatabase    = &mysql.MySQLError{Number: 1049}
	errServerShutdown     = &mysql.MySQLError{Number: 1053}
	errDeadlock           = &mysql.MySQLError{Number: 1213}
	errConnectionKilled   = &mysql.MySQLError{Number: 1927}
)

var connectionErrors = []error{driver.ErrBadConn, mysql.ErrInvalidConn, errTooManyConnections, errServerShutdown, errConnectionKilled}

// IsUnavailable reports whether err means that the database could not be reached or ended the connection.
func IsUnavailable(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
