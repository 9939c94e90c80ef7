package httpapi

import (
	"time"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func encodeUser(user model.User, preferences model.Preferences, now time.Time) openapi.User {
	encoded := openapi.User{
		ID:               user.ID,
		CreatedAt:        user.CreatedAt,
		Region:           preferences.Region,
		Tier:             user.GetTier(now),
		PremiumExpiresAt: user.PremiumExpiresAt,
	}
	if user.Email != nil {
		encoded.Email = *user.Email
	}
	return encoded
}

func encodePreferences(preferences model.Preferences) openapi.Preferences {
	return openapi.Preferences{
		Region:          preferences.Region,
		FeedTypes:       preferences.FeedTypes,
		NotifyTypes:     preferences.NotifyTypes,
		NotifyHourLocal: preferences.NotifyHourLocal,
		UpdatedAt:       preferences.UpdatedAt,
	}
}

func decodePreferences(preferences openapi.Preferences) model.Preferences {
	return model.Preferences{
		Region:          preferences.Region,
		FeedTypes:       preferences.FeedTypes,
		NotifyTypes:     preferences.NotifyTypes,
		NotifyHourLocal: preferences.NotifyHourLocal,
		UpdatedAt:       model.TruncateTimestamp(preferences.UpdatedAt),
	}
}
