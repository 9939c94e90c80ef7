package main

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func TestResetEmptiesDatabase(t *testing.T) {
	databaseURL := testdb.BuildUniqueURL()
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })
	db, err := prepareDatabase(t.Context(), databaseURL, false)
	require.NoError(t, err)
	testdb.CreateFreeUser(t, db)
	database.Close(db)

	db, err = prepareDatabase(t.Context(), databaseURL, true)

	require.NoError(t, err)
	defer database.Close(db)
	var users []model.User
	require.NoError(t, db.Find(&users).Error)
	require.Empty(t, users)
}

func TestResetRefusesDatabaseWithoutDevOrTestPrefix(t *testing.T) {
	databaseURL := strings.Replace(testdb.BuildUniqueURL(), "/dueout_test_", "/dueout_other_", 1)

	require.ErrorIs(t, dropDevDatabase(t.Context(), databaseURL), errResetRefused)
}

func TestPublicURLDefaultsToPortOfHTTPAddress(t *testing.T) {
	t.Setenv("HTTP_ADDR", ":9000")
	t.Setenv("PUBLIC_URL", "")

	settings, err := loadSettings()

	require.NoError(t, err)
	require.Equal(t, "http://localhost:9000", settings.PublicURL)
}

func TestRedirectURIsUseHostOfPublicURLAndAppPort(t *testing.T) {
	t.Setenv("PUBLIC_URL", "http://laptop.test:9000/")
	t.Setenv("APP_PORT", "9001")

	settings, err := loadSettings()

	require.NoError(t, err)
	expected := []string{"dueout://sign-in", "http://laptop.test:9001/sign-in", "exp://laptop.test:9001/--/sign-in"}
	require.Equal(t, expected, settings.OIDCRedirectURIs)
}

func TestLoggerOmitsRequestsUnlessTheyFail(t *testing.T) {
	var output strings.Builder
	logger := newLogger(&output)

	logger.Info("request", "status", 200)
	logger.Error("request", "status", 500)
	logger.Info("sign-in code", "code", "123456")

	require.Equal(t, "level=ERROR msg=request status=500\nlevel=INFO msg=\"sign-in code\" code=123456\n", output.String())
}
