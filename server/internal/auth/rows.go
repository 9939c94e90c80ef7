package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// insertIfAbsent inserts row unless one of its unique keys exists. It waits for a concurrent insert of that key.
func insertIfAbsent(db *gorm.DB, row any) (isInserted bool, err error) {
	result := db.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	return result.RowsAffected == 1, result.Error
}

// consumeRow deletes and returns the row that matches condition. Of concurrent callers, only one receives it.
func consumeRow[Row any](ctx context.Context, db *gorm.DB, condition string, arguments ...any) (Row, error) {
	var row Row
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where(condition, arguments...).Take(&row).Error
		if err != nil {
			return err
		}
		return tx.Where(condition, arguments...).Delete(new(Row)).Error
	})
	return row, err
}

func (s *Service) deleteRows(ctx context.Context, rowModel any, condition string, arguments ...any) error {
	if err := s.db.WithContext(ctx).Where(condition, arguments...).Delete(rowModel).Error; err != nil {
		return fmt.Errorf("delete %T rows: %w", rowModel, err)
	}
	return nil
}
