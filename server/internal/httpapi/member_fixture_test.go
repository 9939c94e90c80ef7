package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeimport"
	"dueout.app/server/internal/app"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/openapi"
)

const memberRegion = "IS"

// memberFixture is a server with fake external systems and one signed-in member.
// Its catalog has the movie film:438631, which releases tomorrow, and the game game:1 of the sample wishlist.
type memberFixture struct {
	*oidcServer
	userID string
	token  string
	// newPopulatedMemberFixture sets these.
	importJobID    string
	calendarSecret string
}

// undeliverablePushSender fails every batch, so that its messages stay queued.
type undeliverablePushSender struct{}

func (undeliverablePushSender) SendMessages(context.Context, []notification.Message) ([]string, error) {
	return nil, notification.ErrReceiverUnavailable
}

func newFreeMemberFixture(t *testing.T) *memberFixture {
	t.Helper()
	issuer, issuerURL := startIssuer(t)
	server := newSignInServer(t, func(settings *config.Server, dependencies *app.Dependencies) {
		settings.OIDCProviders = []config.OIDCProvider{{ID: queryProviderID, Name: "Local", IssuerURL: issuerURL, ClientID: "dueout"}}
		settings.OIDCRedirectURIs = []string{appRedirectURI}
		dependencies.PushSender = undeliverablePushSender{}
		dependencies.PlaylistSource = fakeimport.PlaylistSource{}
		dependencies.WishlistSource = fakeimport.WishlistSource{}
	})
	game := catalogtest.BuildGame("game:1", "Emberwake", "2027-03-01")
	game.ExternalIDs.Steam = "990000001"
	catalogtest.Import(t, server.db, catalogtest.BuildMovie("film:438631", "Dune", "2027-01-09"), game)
	session := server.signInByEmail(signInEmail)
	return &memberFixture{oidcServer: &oidcServer{signInServer: server, issuer: issuer}, userID: session.User.ID, token: session.Token}
}

// newPopulatedMemberFixture uses every feature, so that its premium member has a row in every table of user data.
func newPopulatedMemberFixture(t *testing.T) *memberFixture {
	t.Helper()
	f := newFreeMemberFixture(t)
	require.NoError(t, f.Services.Accounts.SetPremiumExpiry(t.Context(), f.userID, model.MaxTimestamp))
	f.requireSuccess(http.MethodPut, "/preferences", openapi.Preferences{
		Region: memberRegion, FeedTypes: model.MediaTypes, NotifyTypes: model.MediaTypes, NotifyHourLocal: 9, UpdatedAt: f.clock.Now(),
	})
	f.requireSuccess(http.MethodPost, "/follows", f.buildFollowInput())
	f.requireSuccess(http.MethodPost, "/feedback", openapi.FeedbackRequest{Text: "Please reply to " + signInEmail})
	f.requireSuccess(http.MethodPut, "/device-token", openapi.DeviceRegistration{Token: "member-device", Platform: "ios", TimeZone: "UTC"})
	f.clock.Advance(24 * time.Hour)
	require.ErrorIs(t, f.Services.Notifications.SendDueNotifications(t.Context()), notification.ErrReceiverUnavailable)
	f.requireSuccess(http.MethodPut, "/account/calendar-feed", nil)
	require.NoError(t, f.db.Raw("SELECT secret FROM calendar_feeds").Scan(&f.calendarSecret).Error)
	f.importSampleWishlist()

	// Social sign-ins that stop at each step: an authorization code, a link token and a linked identity.
	f.completeAuthorization()
	f.requestLinkToken()
	linkToken, _ := f.requestLinkToken()
	require.Equal(t, http.StatusOK, f.postLinkToken(signInEmail, linkToken).Code)
	return f
}

func (f *memberFixture) requireSuccess(method, target string, body any) {
	f.t.Helper()
	response := f.sendJSON(method, target, f.token, body)
	require.Less(f.t, response.Code, http.StatusMultipleChoices, response.Body.String())
}

func (f *memberFixture) buildFollowInput() openapi.FollowInput {
	return openapi.FollowInput{
		TargetKind: model.TargetKindItem, TargetID: "film:438631", Category: model.CategoryMovie,
		State: model.FollowStateActive, Notify: true, CreatedAt: new(f.clock.Now()), UpdatedAt: f.clock.Now(),
	}
}

func (f *memberFixture) importSampleWishlist() {
	f.t.Helper()
	var worker sync.WaitGroup
	defer worker.Wait()
	workerCtx, stopWorker := context.WithCancel(f.t.Context())
	defer stopWorker()
	worker.Go(func() { f.Services.Imports.RunWorker(workerCtx) })

	request := openapi.ImportRequest{Kind: model.ImportKindWishlist, ProfileID: fakeimport.SampleSteamID}
	f.importJobID = decodeResponse[openapi.ImportJob](f.t, f.sendJSON(http.MethodPost, "/imports", f.token, request), http.StatusAccepted).ID
	selection := openapi.ImportSelection{TargetIds: []string{"game:1"}}
	require.Eventually(f.t, func() bool {
		return f.sendJSON(http.MethodPost, "/imports/"+f.importJobID+"/follows", f.token, selection).Code == http.StatusOK
	}, 30*time.Second, 10*time.Millisecond)
}

// listMemberRows returns, by table name, every row that holds the member's id or email in any column.
func (f *memberFixture) listMemberRows() map[string][]map[string]any {
	f.t.Helper()
	var tableNames []string
	require.NoError(f.t, f.db.Raw("SELECT table_name FROM information_schema.tables WHERE table_schema = DATABASE()").Scan(&tableNames).Error)
	rowsByTable := map[string][]map[string]any{}
	for _, tableName := range tableNames {
		var rows []map[string]any
		require.NoError(f.t, f.db.Table(tableName).Find(&rows).Error)
		for _, row := range rows {
			if text := fmt.Sprintf("%s", row); strings.Contains(text, f.userID) || strings.Contains(text, signInEmail) {
				rowsByTable[tableName] = append(rowsByTable[tableName], row)
			}
		}
	}
	return rowsByTable
}
