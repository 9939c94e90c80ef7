// Package releasetest builds followed titles for the tests of notifications and calendar feeds.
package releasetest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

// MovieID is the id of the record of BuildMovie.
const MovieID = "film:1"

// BuildMovie returns the movie "Salt Meridian". Without releases, it is in theaters on 2027-03-19.
func BuildMovie(releases ...catalogfile.Release) catalogfile.Record {
	if len(releases) == 0 {
		releases = []catalogfile.Release{{Kind: model.ReleaseKindTheatrical, Date: "2027-03-19"}}
	}
	return catalogfile.Record{ID: MovieID, Type: model.EntryType(model.MediaTypeMovie), Title: "Salt Meridian", Releases: releases}
}

// BuildItemFollow returns an active, unmuted follow created on 2027-01-01.
func BuildItemFollow(mediaItemID string) model.Follow {
	return model.Follow{
		TargetKind: model.TargetKindItem,
		TargetID:   mediaItemID,
		State:      model.FollowStateActive,
		Notify:     true,
		CreatedAt:  time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC),
	}
}

// CreateFollows inserts follows for userID, and fills in the columns that do not affect releases.
func CreateFollows(t testing.TB, db *gorm.DB, userID string, follows ...model.Follow) {
	t.Helper()
	for _, follow := range follows {
		follow.UserID, follow.ID, follow.UpdatedAt = userID, uuid.NewString(), follow.CreatedAt
		follow.Category, follow.Origin = model.CategoryMovie, model.OriginManual
		require.NoError(t, db.Create(&follow).Error)
	}
}

// CreateFollower imports item and returns the id of a new user who follows it.
func CreateFollower(t testing.TB, db *gorm.DB, item catalogfile.Record) string {
	t.Helper()
	catalogtest.Import(t, db, item)
	userID := testdb.CreateFreeUser(t, db)
	CreateFollows(t, db, userID, BuildItemFollow(item.ID))
	return userID
}
