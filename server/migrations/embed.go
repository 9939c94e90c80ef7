// Package migrations embeds the goose SQL migrations. Their SQL is valid on MySQL 8.4 and MariaDB 10.11.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
