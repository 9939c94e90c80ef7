// Package calendarfeed serves a user's releases as an iCalendar subscription.
package calendarfeed

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

const (
	historyDayCount = 90
	// fallbackTimeZone is UTC-12, where a person follow has its earliest date. For a user with an
	// unknown zone, the feed therefore omits no release that the app shows.
	fallbackTimeZone = "Etc/GMT+12"
)

// Service manages subscription URLs and renders calendars.
type Service struct {
	db        *gorm.DB
	publicURL string
	now       model.Clock
}

// NewService returns a Service whose URLs start with publicURL.
func NewService(db *gorm.DB, publicURL string, now model.Clock) *Service {
	return &Service{db: db, publicURL: publicURL, now: now}
}

// GetURL returns the subscription URL of userID, or "" when there is none.
func (s *Service) GetURL(ctx context.Context, userID string) (string, error) {
	var feed model.CalendarFeed
	err := s.db.WithContext(ctx).Take(&feed, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", nil
	}
	if err != nil {
		return "", fmt.Errorf("load calendar feed: %w", err)
	}
	return s.publicURL + "/calendar-feeds/" + feed.Secret + "/dueout.ics", nil
}

// CreateURL returns the subscription URL of userID, creating it when there is none.
func (s *Service) CreateURL(ctx context.Context, userID string) (string, error) {
	feed := model.CalendarFeed{UserID: userID, Secret: rand.Text(), CreatedAt: s.now()}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&feed).Error; err != nil {
		return "", fmt.Errorf("create calendar feed: %w", err)
	}
	return s.GetURL(ctx, userID)
}

// RevokeURL deletes the subscription URL of userID, if there is one.
func (s *Service) RevokeURL(ctx context.Context, userID string) error {
	return s.db.WithContext(ctx).Delete(&model.CalendarFeed{}, "user_id = ?", userID).Error
}

// RenderCalendar returns the iCalendar text of the feed that has secret. Equal data gives equal text.
func (s *Service) RenderCalendar(ctx context.Context, secret string) (string, error) {
	db := s.db.WithContext(ctx)
	var user model.Preferences
	err := db.Joins("JOIN calendar_feeds USING (user_id)").Take(&user, "secret = ?", []byte(secret)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", apperror.New(apperror.NotFound, "the calendar feed is unknown or revoked")
	}
	if err != nil {
		return "", fmt.Errorf("find calendar feed: %w", err)
	}

	user.TimeZone = cmp.Or(user.TimeZone, fallbackTimeZone)
	today := model.NewDate(s.now().In(release.GetLocation(user.TimeZone)))
	groupsByUserID, err := release.NewLoader(today.AddDays(-historyDayCount), model.MaxDate).LoadGroups(db, user)
	if err != nil {
		return "", err
	}
	groups := slices.DeleteFunc(groupsByUserID[user.UserID], func(group release.Group) bool {
		return !slices.Contains(user.FeedTypes, group.Item.Type)
	})
	return encodeCalendar(groups), nil
}
