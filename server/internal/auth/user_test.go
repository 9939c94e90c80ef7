package auth_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

func buildPreferences(updatedAt time.Time) *model.Preferences {
	return &model.Preferences{
		Region:          "GB",
		FeedTypes:       []model.MediaType{"book"},
		NotifyTypes:     []model.MediaType{},
		NotifyHourLocal: 0,
		UpdatedAt:       updatedAt,
	}
}

func TestNewUserGetsDefaultPreferences(t *testing.T) {
	service := newTestService(t)

	user, err := service.FindOrCreateUser(t.Context(), testEmail, nil)

	require.NoError(t, err)
	require.Equal(t, []model.Preferences{model.NewDefaultPreferences(user.ID)}, listRows[model.Preferences](service))
}

func TestNewUserTakesGuestPreferences(t *testing.T) {
	service := newTestService(t)
	preferences := buildPreferences(service.clock.Now().Add(-time.Hour))

	user, err := service.FindOrCreateUser(t.Context(), testEmail, preferences)

	require.NoError(t, err)
	preferences.UserID = user.ID
	require.Equal(t, []model.Preferences{*preferences}, listRows[model.Preferences](service))
}

func TestFutureUpdatedAtOfGuestPreferencesIsClamped(t *testing.T) {
	service := newTestService(t)

	_, err := service.FindOrCreateUser(t.Context(), testEmail, buildPreferences(service.clock.Now().AddDate(1, 0, 0)))

	require.NoError(t, err)
	require.Equal(t, service.clock.Now(), listRows[model.Preferences](service)[0].UpdatedAt)
}

func TestExistingUserKeepsPreferences(t *testing.T) {
	service := newTestService(t)
	expected, err := service.FindOrCreateUser(t.Context(), testEmail, nil)
	require.NoError(t, err)

	actual, err := service.FindOrCreateUser(t.Context(), testEmail, buildPreferences(service.clock.Now()))

	require.NoError(t, err)
	require.Equal(t, expected, actual)
	require.Equal(t, []model.Preferences{model.NewDefaultPreferences(expected.ID)}, listRows[model.Preferences](service))
}

func TestAddressesThatDifferByAccentAreSeparateAccounts(t *testing.T) {
	service := newTestService(t)
	firstUser, err := service.FindOrCreateUser(t.Context(), "sam@example.com", nil)
	require.NoError(t, err)

	secondUser, err := service.FindOrCreateUser(t.Context(), "sam@exämple.com", nil)

	require.NoError(t, err)
	require.NotEqual(t, firstUser.ID, secondUser.ID)
}

func TestConcurrentFirstSignInsCreateOneAccountPerAddress(t *testing.T) {
	service := newTestService(t)

	countByCode := runConcurrently(60, func(index int) error {
		_, err := service.FindOrCreateUser(t.Context(), fmt.Sprintf("user%d@example.com", index%3), nil)
		return err
	})

	require.Equal(t, map[apperror.Code]int{successCode: 60}, countByCode)
	require.Len(t, listRows[model.User](service), 3)
	require.Len(t, listRows[model.Preferences](service), 3)
}
