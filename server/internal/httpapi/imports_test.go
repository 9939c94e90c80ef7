package httpapi_test

import (
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeimport"
	"dueout.app/server/internal/app"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

// importServer runs the import worker on the fake sources, for one premium user.
type importServer struct {
	*testServer
	userID string
	token  string
}

func newImportServer(t *testing.T) *importServer {
	t.Helper()
	server := newTestServer(t, func(_ *config.Server, dependencies *app.Dependencies) {
		dependencies.PlaylistSource, dependencies.WishlistSource = fakeimport.PlaylistSource{}, fakeimport.WishlistSource{}
	})
	var worker sync.WaitGroup
	worker.Go(func() { server.Services.Imports.RunWorker(t.Context()) })
	t.Cleanup(worker.Wait)
	userID := testdb.CreatePremiumUser(t, server.db)
	return &importServer{testServer: server, userID: userID, token: server.createSessionToken(userID)}
}

func (s *importServer) loadSampleCatalog() {
	s.t.Helper()
	file, err := os.Open("../../dev/samplecatalog/catalog.jsonl")
	require.NoError(s.t, err)
	defer file.Close()
	_, err = s.Services.Catalog.Import(s.t.Context(), file, catalog.ImportOptions{})
	require.NoError(s.t, err)
}

// runImport starts a job and returns it once it is done or failed.
func (s *importServer) runImport(request openapi.ImportRequest) openapi.ImportJob {
	s.t.Helper()
	jobID := decodeResponse[openapi.ImportJob](s.t, s.sendJSON(http.MethodPost, "/imports", s.token, request), http.StatusAccepted).ID
	require.Eventually(s.t, func() bool {
		job, err := s.Services.Imports.GetJob(s.t.Context(), s.userID, jobID)
		return err != nil || job.Status == model.ImportStatusDone || job.Status == model.ImportStatusFailed
	}, 30*time.Second, 5*time.Millisecond)
	return decodeResponse[openapi.ImportJob](s.t, s.sendJSON(http.MethodGet, "/imports/"+jobID, s.token, nil), http.StatusOK)
}

func buildLibraryRequest(artistNames ...string) openapi.ImportRequest {
	return openapi.ImportRequest{Kind: model.ImportKindLibrary, ArtistNames: artistNames}
}

func buildPlaylistRequest(playlistURL string) openapi.ImportRequest {
	return openapi.ImportRequest{Kind: model.ImportKindPlaylist, PlaylistURL: playlistURL}
}

func buildWishlistRequest(profileID string) openapi.ImportRequest {
	return openapi.ImportRequest{Kind: model.ImportKindWishlist, ProfileID: profileID}
}

func TestImportRoutesRequirePremiumBeforeOtherChecks(t *testing.T) {
	jobPath := "/imports/" + uuid.Nil.String()
	for _, route := range []struct {
		method, path string
		body         any
	}{
		{http.MethodPost, "/imports", buildPlaylistRequest("invalid")},
		{http.MethodGet, jobPath, nil},
		{http.MethodPost, jobPath + "/follows", openapi.ImportSelection{TargetIds: []string{}}},
		{http.MethodGet, "/wishlist", nil},
		{http.MethodPut, "/wishlist", openapi.WishlistSettings{IsDailySyncEnabled: true}},
		{http.MethodPost, "/wishlist/sync", nil},
	} {
		t.Run(route.method+route.path, func(t *testing.T) {
			server := newTestServer(t)
			token := server.createSessionToken(testdb.CreateFreeUser(t, server.db))

			response := server.sendJSON(route.method, route.path, token, route.body)

			requireErrorResponse(t, response, http.StatusPaymentRequired, apperror.PremiumRequired)
		})
	}
}

func TestStartImportReturnsPendingJob(t *testing.T) {
	server := newImportServer(t)

	response := server.sendJSON(http.MethodPost, "/imports", server.token, buildLibraryRequest("Björk"))

	actual := decodeResponse[openapi.ImportJob](t, response, http.StatusAccepted)
	expected := openapi.ImportJob{ID: actual.ID, Kind: "library", Status: "pending", Candidates: []openapi.ImportCandidate{}}
	require.Equal(t, expected, actual)
}

func TestStartImportRejectsInvalidInput(t *testing.T) {
	for expectedCode, request := range map[apperror.Code]openapi.ImportRequest{
		apperror.InvalidPlaylistLink:    buildPlaylistRequest("https://www.deezer.com/album/1234"),
		apperror.InvalidWishlistProfile: buildWishlistRequest(""),
		apperror.ImportTooLarge:         buildLibraryRequest(make([]string, 10_001)...),
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			server := newImportServer(t)

			response := server.sendJSON(http.MethodPost, "/imports", server.token, request)

			requireErrorResponse(t, response, http.StatusUnprocessableEntity, expectedCode)
		})
	}
}

func TestStartImportNamesUnsupportedPlaylistService(t *testing.T) {
	server := newImportServer(t)

	response := server.sendJSON(http.MethodPost, "/imports", server.token, buildPlaylistRequest("https://open.spotify.com/playlist/37i9"))

	actual := decodeResponse[openapi.Error](t, response, http.StatusUnprocessableEntity)
	require.Equal(t, apperror.UnsupportedPlaylistService, actual.Code)
	require.Equal(t, "Spotify", actual.Details["service"])
}

func TestGetImportReportsSourceFailureAsErrorCode(t *testing.T) {
	for expectedCode, request := range map[apperror.Code]openapi.ImportRequest{
		apperror.PlaylistPrivate:            buildPlaylistRequest("deezer.com/playlist/1002"),
		apperror.PlaylistServiceUnavailable: buildPlaylistRequest("deezer.com/playlist/1003"),
		apperror.PlaylistNotFound:           buildPlaylistRequest("deezer.com/playlist/9"),
		apperror.WishlistPrivate:            buildWishlistRequest(fakeimport.PrivateSteamID),
		apperror.WishlistEmpty:              buildWishlistRequest(fakeimport.EmptySteamID),
		apperror.WishlistStoreUnavailable:   buildWishlistRequest(fakeimport.UnavailableSteamID),
		apperror.WishlistProfileNotFound:    buildWishlistRequest("unknown"),
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			server := newImportServer(t)

			job := server.runImport(request)

			require.Equal(t, model.ImportStatusFailed, job.Status)
			require.Equal(t, expectedCode, job.Error)
			require.Empty(t, job.Candidates)
		})
	}
}

func TestGetImportListsArtistsOfSamplePlaylist(t *testing.T) {
	server := newImportServer(t)
	server.loadSampleCatalog()

	job := server.runImport(buildPlaylistRequest(" Listen to this: https://www.deezer.com/en/playlist/1001?utm_source=share "))

	var statuses []model.CandidateStatus
	for _, candidate := range job.Candidates {
		statuses = append(statuses, candidate.Status)
	}
	require.Equal(t, []model.CandidateStatus{"new", "new", "new", "new", "ambiguous", "unmatched", "unmatched", "unmatched"}, statuses)
	require.Equal(t, 8, job.Found)
	require.Equal(t, "Porch Light", job.Candidates[0].Matches[0].WorkTitle)
	require.Equal(t, model.Date("2027-01-15"), job.Candidates[0].Matches[0].ReleaseDate)
}

func TestFollowImportSelectionStoresOriginAndCategory(t *testing.T) {
	for expectedOrigin, testCase := range map[model.Origin]struct {
		request          openapi.ImportRequest
		targetID         string
		expectedKind     model.TargetKind
		expectedCategory model.Category
	}{
		model.OriginImportLibrary:  {buildLibraryRequest("bjork"), "person:bjork", "person", "music"},
		model.OriginImportPlaylist: {buildPlaylistRequest("deezer.com/playlist/1001"), "sample:marlo-vey-pianist", "person", "music"},
		model.OriginImportWishlist: {buildWishlistRequest(fakeimport.SampleSteamID), "sample:emberwake", "item", "game"},
	} {
		t.Run(string(expectedOrigin), func(t *testing.T) {
			server := newImportServer(t)
			server.loadSampleCatalog()
			path := "/imports/" + server.runImport(testCase.request).ID + "/follows"

			response := server.sendJSON(http.MethodPost, path, server.token, openapi.ImportSelection{TargetIds: []string{testCase.targetID}})

			require.Equal(t, openapi.ImportSummary{Added: 1}, decodeResponse[openapi.ImportSummary](t, response, http.StatusOK))
			var stored model.Follow
			require.NoError(t, server.db.Take(&stored, "user_id = ? AND target_id = ?", server.userID, testCase.targetID).Error)
			require.Equal(t, expectedOrigin, stored.Origin)
			require.Equal(t, testCase.expectedKind, stored.TargetKind)
			require.Equal(t, testCase.expectedCategory, stored.Category)
		})
	}
}

func TestImportJobOfAnotherUserIsNotFound(t *testing.T) {
	server := newImportServer(t)
	jobPath := "/imports/" + server.runImport(buildLibraryRequest("Björk")).ID
	otherToken := server.createSessionToken(testdb.CreatePremiumUser(t, server.db))

	getResponse := server.sendJSON(http.MethodGet, jobPath, otherToken, nil)
	selectionResponse := server.sendJSON(http.MethodPost, jobPath+"/follows", otherToken, openapi.ImportSelection{TargetIds: []string{}})

	requireErrorResponse(t, getResponse, http.StatusNotFound, apperror.NotFound)
	requireErrorResponse(t, selectionResponse, http.StatusNotFound, apperror.NotFound)
}
