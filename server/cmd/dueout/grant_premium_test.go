package main

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func TestGrantPremiumIncludesWholeLastDay(t *testing.T) {
	expectedExpiries := map[string]time.Time{
		"2027-12-31": time.Date(2028, time.January, 1, 0, 0, 0, 0, time.UTC),
		"2020-02-28": time.Date(2020, time.February, 29, 0, 0, 0, 0, time.UTC),
		"9999-12-31": model.MaxTimestamp,
	}
	for until, expected := range expectedExpiries {
		t.Run(until, func(t *testing.T) {
			db := testdb.Open(t)
			user := model.User{ID: testdb.CreateFreeUser(t, db)}

			result := runCommand(t, nil, "grant-premium", "--email", user.ID+"@example.com", "--until", until)

			require.NoError(t, result.err)
			require.NoError(t, db.Take(&user).Error)
			require.Equal(t, &expected, user.PremiumExpiresAt)
		})
	}
}

func TestGrantPremiumChangesOnlyAccountOfNormalizedEmail(t *testing.T) {
	db := testdb.Open(t)
	userID := testdb.CreateFreeUser(t, db)
	testdb.CreateFreeUser(t, db)

	result := runCommand(t, nil, "grant-premium", "--email", " "+strings.ToUpper(userID)+"@Example.COM ", "--until", "2027-12-31")

	require.NoError(t, result.err)
	var premiumUserIDs []string
	require.NoError(t, db.Model(&model.User{}).Where("premium_expires_at IS NOT NULL").Pluck("id", &premiumUserIDs).Error)
	require.Equal(t, []string{userID}, premiumUserIDs)
}

func TestGrantPremiumNamesCauseOfFailure(t *testing.T) {
	argumentsByExpectedError := map[string]string{
		`no account has the email "sam@example.com"`:        "--email sam@example.com --until 2027-12-31",
		`invalid --until "2027-13-01": expected YYYY-MM-DD`: "--email sam@example.com --until 2027-13-01",
		`"until" not set`: "--email sam@example.com",
	}
	testdb.Open(t)
	for expectedError, arguments := range argumentsByExpectedError {
		t.Run(arguments, func(t *testing.T) {
			result := runCommand(t, nil, strings.Fields("grant-premium "+arguments)...)

			require.ErrorContains(t, result.err, expectedError)
		})
	}
}
