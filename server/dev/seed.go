package main

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dueout.app/server/dev/samplecatalog"
	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/httpapi"
	"dueout.app/server/internal/model"
)

// followAge exceeds the 30 days of Recent, because a person yields releases only from the day of the follow.
const followAge = 40 * 24 * time.Hour

// seedOnce loads the sample catalog and the test logins, unless an earlier call completed.
// Every step is idempotent, so an interrupted call is repeated from its start.
func seedOnce(ctx context.Context, db *gorm.DB, services httpapi.Services, now time.Time) error {
	db = db.WithContext(ctx)
	if err := db.Exec("CREATE TABLE IF NOT EXISTS dev_seeds (completed_on DATE PRIMARY KEY)").Error; err != nil {
		return err
	}
	var seedCount int64
	if err := db.Table("dev_seeds").Count(&seedCount).Error; err != nil || seedCount > 0 {
		return err
	}

	today := model.NewDate(now)
	file, err := samplecatalog.BuildFile(today)
	if err != nil {
		return err
	}
	if _, err := services.Catalog.Import(ctx, file, catalog.ImportOptions{}); err != nil {
		return fmt.Errorf("import the sample catalog: %w", err)
	}
	for _, login := range []testLogin{freeLogin, premiumLogin} {
		if err := seedLogin(ctx, services, login, now); err != nil {
			return fmt.Errorf("seed %s: %w", login.email, err)
		}
	}
	return db.Exec("INSERT INTO dev_seeds VALUES (?)", today).Error
}

func seedLogin(ctx context.Context, services httpapi.Services, login testLogin, now time.Time) error {
	user, err := services.Auth.FindOrCreateUser(ctx, login.email, nil)
	if err != nil {
		return err
	}
	if login.isPremium {
		if err := services.Accounts.SetPremiumExpiry(ctx, user.ID, now.AddDate(1, 0, 0)); err != nil {
			return err
		}
	}
	createdAt := now.Add(-followAge)
	for _, group := range login.followGroups {
		for _, target := range group.listTargets() {
			createdAt = createdAt.Add(time.Minute)
			state := cmp.Or(group.state, model.FollowStateActive)
			change := follow.Change{Target: target, State: state, Notify: !group.isMuted, UpdatedAt: createdAt}
			if _, err := services.Follows.SaveFollow(ctx, user.ID, change); err != nil {
				return fmt.Errorf("follow %s: %w", target.ID, err)
			}
		}
	}
	return nil
}
