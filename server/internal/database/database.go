// Package database connects to MySQL and migrates its schema.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dueout.app/server/internal/model"
)

const (
	connectTimeout     = 5 * time.Second
	maxConnectionCount = 32
	connectionLifetime = 5 * time.Minute
)

var databaseNamePattern = regexp.MustCompile(`^[\w-]{1,64}$`)

// Open connects to the database at databaseURL (mysql://user:password@host:port/name).
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	driverConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := openPool(ctx, driverConfig)
	if err != nil {
		return nil, err
	}
	return gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool}), &gorm.Config{
		// Statements hold search text and email addresses. Callers log the returned errors.
		Logger:                 logger.Discard,
		NowFunc:                model.ReadSystemClock,
		SkipDefaultTransaction: true,
	})
}

// Close releases the connections of db.
func Close(db *gorm.DB) {
	if pool, err := db.DB(); err == nil {
		_ = pool.Close()
	}
}

// Ping checks that the database answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("DO 1").Error
}

func parseURL(databaseURL string) (*mysql.Config, error) {
	// The URL holds a password, so no error repeats it.
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Hostname() == "" {
		return nil, errors.New("invalid DATABASE_URL: expected mysql://user:password@host:port/database")
	}
	name := strings.TrimPrefix(parsed.Path, "/")
	if !databaseNamePattern.MatchString(name) {
		return nil, errors.New("invalid database name in DATABASE_URL: expected 1 to 64 letters, digits, _ or -")
	}
	address := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), "3306"))
	driverConfig, err := mysql.ParseDSN(fmt.Sprintf("tcp(%s)/%s?%s", address, name, parsed.Query().Encode()))
	if err != nil {
		return nil, fmt.Errorf("invalid query parameters in DATABASE_URL: %w", err)
	}
	driverConfig.User = parsed.User.Username()
	driverConfig.Passwd, _ = parsed.User.Password()
	driverConfig.ParseTime = true
	driverConfig.Logger = slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn)
	driverConfig.Timeout = connectTimeout
	// The driver escapes parameters itself, which saves the round trips of a prepared statement.
	driverConfig.InterpolateParams = true
	return driverConfig, nil
}

func openPool(ctx context.Context, driverConfig *mysql.Config) (*sql.DB, error) {
	connector, err := mysql.NewConnector(driverConfig)
	if err != nil {
		return nil, fmt.Errorf("invalid DATABASE_URL: %w", err)
	}
	pool := sql.OpenDB(readCommittedConnector{connector})
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(connectionLifetime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		if errors.Is(err, errUnknownDatabase) {
			return nil, fmt.Errorf("the database %q does not exist at %s: run `dueout migrate`", driverConfig.DBName, driverConfig.Addr)
		}
		return nil, fmt.Errorf("cannot connect to MySQL at %s (start it, or set DATABASE_URL): %w", driverConfig.Addr, err)
	}
	return pool, nil
}
