package auth_test

import (
	"crypto/sha256"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

func TestSessionTokenIsStoredAsHash(t *testing.T) {
	service := newTestService(t)

	token := service.createSessionToken()

	expectedHash := sha256.Sum256([]byte(token))
	require.Equal(t, expectedHash[:], listRows[model.Session](service)[0].TokenHash)
}

func TestUnknownSessionTokenIsRejected(t *testing.T) {
	service := newTestService(t)
	token := service.createSessionToken()

	_, err := service.FindMember(t.Context(), token+"A")

	requireErrorCode(t, err, apperror.Unauthorized)
}

func TestUnusedSessionExpiresAfterNinetyDays(t *testing.T) {
	service := newTestService(t)
	token := service.createSessionToken()
	service.clock.Advance(90 * day)

	_, err := service.FindMember(t.Context(), token)

	requireErrorCode(t, err, apperror.Unauthorized)
}

func TestSessionUseExtendsOnlyThatSession(t *testing.T) {
	service := newTestService(t)
	createdAt, token := service.clock.Now(), service.createSessionToken()
	service.createSessionToken()
	service.clock.Advance(89 * day)

	_, err := service.FindMember(t.Context(), token)

	require.NoError(t, err)
	sessions := listRows[model.Session](service)
	expected := []time.Time{createdAt.Add(90 * day), service.clock.Now().Add(90 * day)}
	require.ElementsMatch(t, expected, []time.Time{sessions[0].ExpiresAt, sessions[1].ExpiresAt})
}

func TestSessionUseWithinDayWritesNothing(t *testing.T) {
	service := newTestService(t)
	token := service.createSessionToken()
	expected := listRows[model.Session](service)
	service.clock.Advance(day - time.Millisecond)

	_, err := service.FindMember(t.Context(), token)

	require.NoError(t, err)
	require.Equal(t, expected, listRows[model.Session](service))
}
