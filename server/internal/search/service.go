// Package search finds titles and people by name.
package search

import "gorm.io/gorm"

// Service queries the search index.
type Service struct{ db *gorm.DB }

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }
