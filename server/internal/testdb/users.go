package testdb

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// CreateFreeUser inserts a user with default preferences and returns the user's id.
func CreateFreeUser(t testing.TB, db *gorm.DB) string {
	t.Helper()
	return createUser(t, db, nil)
}

// CreatePremiumUser inserts a user whose premium tier lasts until 2100 and returns the user's id.
func CreatePremiumUser(t testing.TB, db *gorm.DB) string {
	t.Helper()
	return createUser(t, db, new(time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC)))
}

func createUser(t testing.TB, db *gorm.DB, premiumExpiresAt *time.Time) string {
	t.Helper()
	userID := uuid.NewString()
	user := model.User{ID: userID, Email: new(userID + "@example.com"), PremiumExpiresAt: premiumExpiresAt}
	require.NoError(t, db.Create(&user).Error)
	require.NoError(t, db.Create(new(model.NewDefaultPreferences(userID))).Error)
	return userID
}
