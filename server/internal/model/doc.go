// Package model defines the database rows and the value types that feature packages share.
package model
