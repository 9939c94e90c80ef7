package main

import (
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

type testLogin struct {
	email        string
	isPremium    bool
	followGroups []followGroup
}

type followGroup struct {
	category model.Category
	// state defaults to active.
	state     model.FollowState
	isMuted   bool
	personIDs []string
	itemIDs   []string
}

func (g followGroup) listTargets() []follow.Target {
	var targets []follow.Target
	for _, id := range g.personIDs {
		targets = append(targets, follow.Target{Kind: model.TargetKindPerson, ID: id, Category: g.category})
	}
	for _, id := range g.itemIDs {
		targets = append(targets, follow.Target{Kind: model.TargetKindItem, ID: id, Category: g.category})
	}
	return targets
}

// freeLogin is at the follow limit in music.
var freeLogin = testLogin{
	email: "free@dueout.test",
	followGroups: []followGroup{
		{
			category:  model.CategoryMovie,
			personIDs: []string{"sample:ines-okafor"},
			itemIDs: []string{
				"sample:perihelion-drift", "sample:the-ninth-stair", "sample:getaway-weather", "sample:apricot-season",
				"sample:mrs-pemberton", "sample:a-quiet-verdict", "film:438631",
			},
		},
		{
			category:  model.CategoryTV,
			personIDs: []string{"sample:zoe-marchetti"},
			itemIDs:   []string{"sample:low-tide-unit", "sample:crown-of-thistles", "sample:motel-saturn", "sample:the-lantern-dynasty"},
		},
		{
			category: model.CategoryMusic,
			personIDs: []string{
				"sample:velvet-antenna", "sample:the-harbor-moths", "sample:marlo-vey", "sample:odile-ngome",
				"sample:joaquin-arrebol", "person:bjork", "person:ac-dc",
			},
			itemIDs: []string{"sample:blue-hour-etudes", "album:homogenic", "album:back-in-black"},
		},
		{
			category: model.CategoryGame,
			itemIDs:  []string{"sample:emberwake", "sample:neon-courier", "sample:skyward-isles", "sample:iron-pilgrim"},
		},
		{
			category:  model.CategoryBook,
			personIDs: []string{"sample:marguerite-oyelaran", "sample:anais-verhollen", "sample:hester-quillon"},
		},
	},
}

// premiumLogin lacks most artists and half of the games of fakeimport, so that each import has new candidates.
var premiumLogin = testLogin{
	email:     "premium@dueout.test",
	isPremium: true,
	followGroups: []followGroup{
		{
			category:  model.CategoryMovie,
			personIDs: []string{"sample:ines-okafor", "sample:mei-harakawa", "person:denis-villeneuve", "person:christopher-nolan"},
			itemIDs: []string{
				"sample:the-ninth-stair", "sample:perihelion-drift", "sample:apricot-season", "sample:dust-psalm",
				"sample:last-ferry-to-halcyon", "sample:mrs-pemberton", "sample:forty-fathoms", "sample:the-white-ascent",
			},
		},
		{category: model.CategoryMovie, isMuted: true, itemIDs: []string{"sample:getaway-weather", "sample:exit-stage-left"}},
		{
			category: model.CategoryMovie,
			state:    model.FollowStateCompleted,
			itemIDs:  []string{"sample:a-quiet-verdict", "film:438631", "film:693134"},
		},
		{category: model.CategoryMovie, state: model.FollowStateHidden, itemIDs: []string{"sample:fox-and-the-fallen-star"}},
		{
			category:  model.CategoryTV,
			personIDs: []string{"sample:zoe-marchetti"},
			itemIDs: []string{
				"sample:low-tide-unit", "sample:crown-of-thistles", "sample:back-of-house", "sample:night-rounds",
				"sample:motel-saturn", "sample:tamarack-hollow",
			},
		},
		{
			category:  model.CategoryMusic,
			personIDs: []string{"sample:velvet-antenna", "person:bjork"},
			itemIDs:   []string{"sample:soft-machinery", "sample:kinfolk-gold", "sample:live-at-the-orpheon", "sample:northbound-slowly"},
		},
		{
			category: model.CategoryGame,
			itemIDs: []string{
				"sample:emberwake", "sample:neon-courier", "sample:skyward-isles", "sample:abyssal-line",
				"sample:dungeon-intern", "sample:iron-pilgrim", "sample:arcana-heist",
			},
		},
		{
			category: model.CategoryBook,
			personIDs: []string{
				"sample:marguerite-oyelaran", "sample:anais-verhollen", "sample:hester-quillon", "sample:caleb-thornquist",
				"sample:emeka-sandoval",
			},
			itemIDs: []string{"sample:the-orchard-of-small-moons"},
		},
	},
}
