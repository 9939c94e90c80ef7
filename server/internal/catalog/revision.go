package catalog

import (
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
)

// getRevision returns the latest committed revision, or 0 for an empty catalog.
func getRevision(db *gorm.DB) (int64, error) {
	var revision int64
	err := db.Raw("SELECT revision FROM catalog_revisions WHERE id = 1").Scan(&revision).Error
	return revision, err
}

// lockRevision serializes import transactions, so that revisions commit in ascending order.
func lockRevision(tx *gorm.DB) error {
	return tx.Exec("INSERT INTO catalog_revisions (id, revision) VALUES (1, 0) ON DUPLICATE KEY UPDATE revision = revision").Error
}

func incrementRevision(tx *gorm.DB) (int64, error) {
	if err := tx.Exec("UPDATE catalog_revisions SET revision = revision + 1 WHERE id = 1").Error; err != nil {
		return 0, err
	}
	return getRevision(tx)
}

// stampRevision marks the rows of table with one of ids as changed at revision.
func stampRevision(tx *gorm.DB, table string, ids []string, revision int64) error {
	for chunk := range database.ChunkIDs(ids) {
		if err := tx.Table(table).Where("id IN ?", chunk).Update("revision", revision).Error; err != nil {
			return err
		}
	}
	return nil
}
