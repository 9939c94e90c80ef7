package release

import (
	"cmp"
	"slices"
	"time"

	"dueout.app/server/internal/model"
)

// Group is the releases of one title, kind and exact date that a user's follows yield.
type Group struct {
	// Item has only its ID, Type, Title and UpdatedAt.
	Item *model.MediaItem
	Kind model.ReleaseKind
	Date model.Date
	// Releases has at least one element, and is ordered by season and episode.
	Releases []model.Release
	// NotifySince is the creation time of the oldest unmuted follow that yields the group.
	// It is zero when every such follow is muted.
	NotifySince time.Time
}

// GetID returns the release id. It includes the date, so a postponed release has a new one.
func (g Group) GetID() string {
	return g.Item.ID + "/" + string(g.Kind) + "/" + string(g.Date)
}

// listFollowedGroups applies one user's follows of item and of its credited people to releases,
// which ResolveForRegion has resolved.
func listFollowedGroups(item *model.MediaItem, releases []model.Release, follows []model.Follow, location *time.Location) []Group {
	follows = selectEffectiveFollows(follows)
	var followedGroups []Group
	for _, group := range groupExactReleases(item, releases) {
		isYielded := false
		for _, follow := range follows {
			if !yieldsDate(follow, group.Date, location) {
				continue
			}
			isYielded = true
			if follow.Notify && (group.NotifySince.IsZero() || follow.CreatedAt.Before(group.NotifySince)) {
				group.NotifySince = follow.CreatedAt
			}
		}
		if isYielded {
			followedGroups = append(followedGroups, group)
		}
	}
	return followedGroups
}

// selectEffectiveFollows lets a follow of the title, in any state, override every person follow.
func selectEffectiveFollows(follows []model.Follow) []model.Follow {
	for _, follow := range follows {
		if follow.TargetKind == model.TargetKindItem {
			return []model.Follow{follow}
		}
	}
	return follows
}

func yieldsDate(follow model.Follow, date model.Date, location *time.Location) bool {
	if follow.State != model.FollowStateActive {
		return false
	}
	return follow.TargetKind == model.TargetKindItem || date >= model.NewDate(follow.CreatedAt.In(location))
}

func groupExactReleases(item *model.MediaItem, releases []model.Release) []Group {
	var groups []Group
	for _, release := range releases {
		if release.DatePrecision != model.PrecisionDay {
			continue
		}
		index := slices.IndexFunc(groups, func(group Group) bool { return group.Date == release.Date && group.Kind == release.Kind })
		if index < 0 {
			index = len(groups)
			groups = append(groups, Group{Item: item, Kind: release.Kind, Date: release.Date})
		}
		groups[index].Releases = append(groups[index].Releases, release)
	}
	return groups
}

func compareGroups(a, b Group) int {
	return cmp.Or(
		cmp.Compare(a.Date, b.Date),
		cmp.Compare(a.Item.ID, b.Item.ID),
		cmp.Compare(slices.Index(model.ReleaseKinds, a.Kind), slices.Index(model.ReleaseKinds, b.Kind)),
	)
}
