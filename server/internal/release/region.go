// Package release holds the rules that turn catalog dates and follows into a user's releases.
package release

import (
	"cmp"
	"slices"

	"dueout.app/server/internal/model"
)

// noOrdinal stands for an absent season or episode number. Season 0 holds specials.
const noOrdinal = -1

// Key identifies a release of one title across regions and date changes.
type Key struct {
	Kind    model.ReleaseKind
	Season  int
	Episode int
}

// GetKey returns the key of release.
func GetKey(release model.Release) Key {
	key := Key{Kind: release.Kind, Season: noOrdinal, Episode: noOrdinal}
	if release.Season != nil {
		key.Season = *release.Season
	}
	if release.Episode != nil {
		key.Episode = *release.Episode
	}
	return key
}

// ResolveForRegion picks one of a title's releases for each Key: the one for region, else the
// default, else the earliest of another region. The result is in date order, unknown dates last.
func ResolveForRegion(releases []model.Release, region string) []model.Release {
	resolved := make([]model.Release, 0, len(releases))
	indexByKey := make(map[Key]int, len(releases))
	for _, release := range releases {
		key := GetKey(release)
		index, isResolved := indexByKey[key]
		if !isResolved {
			indexByKey[key] = len(resolved)
			resolved = append(resolved, release)
		} else if hasPrecedence(release, resolved[index], region) {
			resolved[index] = release
		}
	}
	slices.SortStableFunc(resolved, func(a, b model.Release) int {
		keyA, keyB := GetKey(a), GetKey(b)
		return cmp.Or(compareDates(a, b), cmp.Compare(keyA.Season, keyB.Season), cmp.Compare(keyA.Episode, keyB.Episode))
	})
	return resolved
}

func hasPrecedence(candidate, current model.Release, region string) bool {
	rankOrder := cmp.Compare(getRegionRank(candidate, region), getRegionRank(current, region))
	return cmp.Or(rankOrder, compareDates(candidate, current)) < 0
}

func getRegionRank(release model.Release, region string) int {
	switch release.Region {
	case region:
		return 0
	case "":
		return 1
	default:
		return 2
	}
}

func compareDates(a, b model.Release) int {
	return cmp.Compare(cmp.Or(a.Date, model.MaxDate), cmp.Or(b.Date, model.MaxDate))
}
