package release

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

// titleFollowsQuery pairs each live follow with the titles it covers that have a date in the range,
// in any region. It only narrows the candidates: listFollowedGroups applies the rule.
const titleFollowsQuery = `
	SELECT target_id AS media_item_id, user_id, target_kind, state, notify, created_at
	FROM follows
	WHERE user_id IN @userIDs AND target_kind = 'item' AND deleted_at IS NULL
		AND target_id IN (SELECT media_item_id FROM releases WHERE date BETWEEN @firstDate AND @lastDate)
	UNION ALL
	SELECT credits.media_item_id, user_id, target_kind, state, notify, created_at
	FROM follows
	JOIN credits ON credits.person_id = follows.target_id AND credits.latest_release_date >= @firstDate
	WHERE user_id IN @userIDs AND target_kind = 'person' AND deleted_at IS NULL
		AND credits.media_item_id IN (SELECT media_item_id FROM releases WHERE date BETWEEN @firstDate AND @lastDate)`

type titleFollow struct {
	model.Follow
	MediaItemID string
}

type userTitleKey struct{ userID, mediaItemID string }

type title struct {
	item     *model.MediaItem
	releases []model.Release
}

// Loader reads the groups of a date range. It caches the titles that it has read,
// so it serves one request or one job pass, and is not safe for concurrent use.
type Loader struct {
	firstDate, lastDate model.Date
	titlesByID          map[string]title
}

// NewLoader returns a Loader for the dates from firstDate to lastDate, inclusive.
func NewLoader(firstDate, lastDate model.Date) *Loader {
	return &Loader{firstDate: firstDate, lastDate: lastDate, titlesByID: map[string]title{}}
}

// LoadGroups returns the groups of each user by user id, ordered by date, title id and kind.
// It applies the region and time zone of users. Filtering by media type is left to the caller.
func (l *Loader) LoadGroups(db *gorm.DB, users ...model.Preferences) (map[string][]Group, error) {
	getUserID := func(user model.Preferences) string { return user.UserID }
	usersByID, userIDs := sliceutil.IndexBy(users, getUserID), sliceutil.Map(users, getUserID)
	var titleFollows []titleFollow
	parameters := map[string]any{"userIDs": userIDs, "firstDate": l.firstDate, "lastDate": l.lastDate}
	if err := db.Raw(titleFollowsQuery, parameters).Scan(&titleFollows).Error; err != nil {
		return nil, fmt.Errorf("load follows: %w", err)
	}
	if err := l.cacheTitles(db, l.listUncachedIDs(titleFollows)); err != nil {
		return nil, err
	}

	followsByKey := map[userTitleKey][]model.Follow{}
	for _, row := range titleFollows {
		key := userTitleKey{userID: row.UserID, mediaItemID: row.MediaItemID}
		followsByKey[key] = append(followsByKey[key], row.Follow)
	}
	groupsByUserID := map[string][]Group{}
	for key, follows := range followsByKey {
		user, title := usersByID[key.userID], l.titlesByID[key.mediaItemID]
		releases := slices.DeleteFunc(ResolveForRegion(title.releases, user.Region), l.isOutOfRange)
		groups := listFollowedGroups(title.item, releases, follows, GetLocation(user.TimeZone))
		groupsByUserID[key.userID] = append(groupsByUserID[key.userID], groups...)
	}
	for _, groups := range groupsByUserID {
		slices.SortFunc(groups, compareGroups)
	}
	return groupsByUserID, nil
}

func (l *Loader) listUncachedIDs(titleFollows []titleFollow) []string {
	var mediaItemIDs []string
	for _, row := range titleFollows {
		if _, isCached := l.titlesByID[row.MediaItemID]; !isCached {
			mediaItemIDs = append(mediaItemIDs, row.MediaItemID)
		}
	}
	return mediaItemIDs
}

func (l *Loader) cacheTitles(db *gorm.DB, mediaItemIDs []string) error {
	items, err := database.QueryByIDs[*model.MediaItem](db, "SELECT id, type, title, updated_at FROM media_items WHERE id IN ?", mediaItemIDs)
	if err != nil {
		return fmt.Errorf("load titles: %w", err)
	}
	releasesByItemID, err := LoadByItemID(db, mediaItemIDs)
	if err != nil {
		return err
	}
	for _, item := range items {
		l.titlesByID[item.ID] = title{item: item, releases: l.selectCandidateReleases(releasesByItemID[item.ID])}
	}
	return nil
}

// LoadByItemID returns the releases of each title, in all regions.
func LoadByItemID(db *gorm.DB, mediaItemIDs []string) (map[string][]model.Release, error) {
	releases, err := database.QueryByIDs[model.Release](db,
		"SELECT * FROM releases WHERE media_item_id IN ? ORDER BY media_item_id, position", mediaItemIDs)
	if err != nil {
		return nil, fmt.Errorf("load releases: %w", err)
	}
	return sliceutil.GroupBy(releases, func(release model.Release) string { return release.MediaItemID }), nil
}

// selectCandidateReleases keeps every regional date of each Key that has one in the range,
// because a date outside the range can override one inside it.
func (l *Loader) selectCandidateReleases(releases []model.Release) []model.Release {
	isCandidateKey := map[Key]bool{}
	for _, release := range releases {
		if !l.isOutOfRange(release) {
			isCandidateKey[GetKey(release)] = true
		}
	}
	var candidates []model.Release
	for _, release := range releases {
		if isCandidateKey[GetKey(release)] {
			candidates = append(candidates, release)
		}
	}
	return candidates
}

func (l *Loader) isOutOfRange(release model.Release) bool {
	return release.Date < l.firstDate || release.Date > l.lastDate
}
