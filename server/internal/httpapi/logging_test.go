package httpapi_test

import (
	"context"
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeimport"
	"dueout.app/server/internal/app"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/openapi"
)

func recordLogOutput(t *testing.T) *strings.Builder {
	t.Helper()
	previousLogger, output := slog.Default(), &strings.Builder{}
	slog.SetDefault(slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: slog.LevelDebug})))
	t.Cleanup(func() { slog.SetDefault(previousLogger) })
	return output
}

func TestLogsHoldRouteTemplatesAndNoPersonalData(t *testing.T) {
	logOutput := recordLogOutput(t)
	f := newPopulatedMemberFixture(t)

	f.runForEachOperation(isAnyOperation, func(_ *testing.T, example exampleRequest) {
		f.sendExample(example, f.createOtherUserToken())
	})

	// The fake mail sender delivers its codes through the log.
	serverLog := regexp.MustCompile(`msg="sign-in code".*`).ReplaceAllString(logOutput.String(), "")
	require.Contains(t, serverLog, "method=GET route=/calendar-feeds/:secret/dueout.ics status=200")
	for _, privateValue := range []string{"private", "Björk", "film:438631", signInEmail, f.userID, f.token, f.calendarSecret, fakeimport.SampleSteamID} {
		require.NotContains(t, strings.ToLower(serverLog), strings.ToLower(privateValue))
	}
}

type panickingMailSender struct{}

func (panickingMailSender) SendSignInCode(context.Context, string, string) error {
	panic("internal detail")
}

func TestPanicIsLoggedAndAnsweredWithGenericError(t *testing.T) {
	logOutput := recordLogOutput(t)
	server := newTestServer(t, func(_ *config.Server, dependencies *app.Dependencies) {
		dependencies.MailSender = panickingMailSender{}
	})

	response := server.sendJSON(http.MethodPost, "/auth/email/code", guestToken, openapi.EmailCodeRequest{Email: signInEmail})

	require.Equal(t, http.StatusInternalServerError, response.Code)
	require.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, response.Body.String())
	require.Contains(t, logOutput.String(), "panic: internal detail")
}
