package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
	"dueout.app/server/internal/sliceutil"
)

const (
	// logRetention must exceed 50 hours, the time for which one date is current in some zone.
	logRetention   = 7 * 24 * time.Hour
	pruneBatchSize = 5000
)

// loggedReleasesQuery forces its index, because the log grows faster during a pass than its statistics are updated.
const loggedReleasesQuery = `
	SELECT user_id, release_id FROM notification_logs FORCE INDEX (notification_logs_user_release) WHERE user_id IN ?`

// dueRelease is a release of which user is to be notified now.
type dueRelease struct {
	user  model.Preferences
	group release.Group
}

// dueReleaseLogger finds and logs the releases that are due at one instant.
type dueReleaseLogger struct {
	now           time.Time
	loadersByDate map[model.Date]*release.Loader
}

func newDueReleaseLogger(now time.Time) *dueReleaseLogger {
	return &dueReleaseLogger{now: now, loadersByDate: map[model.Date]*release.Loader{}}
}

// logDueReleases logs the due releases of users and returns those that were not logged before.
// tx must hold the lock on each users row.
func (l *dueReleaseLogger) logDueReleases(tx *gorm.DB, users []model.Preferences) ([]dueRelease, error) {
	dueReleases, err := l.listDueReleases(tx, users)
	if err != nil || len(dueReleases) == 0 {
		return nil, err
	}
	if dueReleases, err = excludeLoggedReleases(tx, dueReleases); err != nil {
		return nil, err
	}
	logs := make([]model.NotificationLog, len(dueReleases))
	for index, due := range dueReleases {
		// A version 7 UUID is sequential, so the insert appends to the primary key.
		id := uuid.Must(uuid.NewV7()).String()
		logs[index] = model.NotificationLog{ID: id, UserID: due.user.UserID, ReleaseID: due.group.GetID(), SentAt: l.now}
	}
	if err := tx.CreateInBatches(logs, database.BatchSize).Error; err != nil {
		return nil, fmt.Errorf("insert notification log rows: %w", err)
	}
	return dueReleases, nil
}

func (l *dueReleaseLogger) listDueReleases(tx *gorm.DB, users []model.Preferences) ([]dueRelease, error) {
	usersByDate := map[model.Date][]model.Preferences{}
	for _, user := range users {
		if date := getLocalDate(user, l.now); !getNotifyTime(user, date).After(l.now) {
			usersByDate[date] = append(usersByDate[date], user)
		}
	}
	var dueReleases []dueRelease
	for date, dueUsers := range usersByDate {
		if l.loadersByDate[date] == nil {
			l.loadersByDate[date] = release.NewLoader(date, date)
		}
		groupsByUserID, err := l.loadersByDate[date].LoadGroups(tx, dueUsers...)
		if err != nil {
			return nil, err
		}
		for _, user := range dueUsers {
			for _, group := range selectNotifiableGroups(user, groupsByUserID[user.UserID]) {
				dueReleases = append(dueReleases, dueRelease{user: user, group: group})
			}
		}
	}
	return dueReleases, nil
}

// selectNotifiableGroups filters the sorted groups of one date, and keeps the first kind of each title.
func selectNotifiableGroups(user model.Preferences, groups []release.Group) []release.Group {
	groups = slices.DeleteFunc(groups, func(group release.Group) bool {
		isMuted := group.NotifySince.IsZero()
		isFollowedAfterHour := group.NotifySince.After(getNotifyTime(user, group.Date))
		return isMuted || isFollowedAfterHour || !slices.Contains(user.NotifyTypes, group.Item.Type)
	})
	return slices.CompactFunc(groups, func(a, b release.Group) bool { return a.Item.ID == b.Item.ID })
}

func excludeLoggedReleases(tx *gorm.DB, dueReleases []dueRelease) ([]dueRelease, error) {
	userIDs := sliceutil.Map(dueReleases, func(due dueRelease) string { return due.user.UserID })
	type logKey struct{ UserID, ReleaseID string }
	var loggedKeys []logKey
	if err := tx.Raw(loggedReleasesQuery, slices.Compact(userIDs)).Scan(&loggedKeys).Error; err != nil {
		return nil, fmt.Errorf("load notification log rows: %w", err)
	}
	isLogged := make(map[logKey]bool, len(loggedKeys))
	for _, key := range loggedKeys {
		isLogged[key] = true
	}
	return slices.DeleteFunc(dueReleases, func(due dueRelease) bool {
		return isLogged[logKey{UserID: due.user.UserID, ReleaseID: due.group.GetID()}]
	}), nil
}

func (s *Service) pruneLog(ctx context.Context, passTime time.Time) error {
	db := s.db.WithContext(ctx)
	for {
		result := db.Exec("DELETE FROM notification_logs WHERE sent_at < ? ORDER BY sent_at LIMIT ?", passTime.Add(-logRetention), pruneBatchSize)
		if result.Error != nil {
			return fmt.Errorf("prune the notification log: %w", result.Error)
		}
		if result.RowsAffected < pruneBatchSize {
			return nil
		}
	}
}
