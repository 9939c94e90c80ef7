package notification

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var webhookMessages = []Message{{Token: "phone", Platform: "ios", Title: `Out today: "Amélie"`, URL: "dueout://title/film%3A1"}}

func startReceiver(t testing.TB, handleRequest http.HandlerFunc) *httptest.Server {
	receiver := httptest.NewServer(handleRequest)
	t.Cleanup(receiver.Close)
	return receiver
}

func sendToReceiver(t *testing.T, handleRequest http.HandlerFunc) ([]string, error) {
	return NewWebhookSender(startReceiver(t, handleRequest).URL).SendMessages(t.Context(), webhookMessages)
}

func addCredentials(receiverURL string) string {
	return strings.Replace(receiverURL, "//", "//secret-user:secret-password@", 1) + "/secret-path?key=secret-key"
}

func requireUnknownOutcome(t *testing.T, err error) {
	t.Helper()
	require.Error(t, err)
	require.NotErrorIs(t, err, ErrBatchRejected)
	require.NotErrorIs(t, err, ErrReceiverUnavailable)
}

func TestWebhookPostsMessagesAsJSON(t *testing.T) {
	bodies := make(chan []byte, 1)

	_, err := sendToReceiver(t, func(_ http.ResponseWriter, request *http.Request) {
		assert.Equal(t, http.MethodPost, request.Method)
		assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
		body, _ := io.ReadAll(request.Body)
		bodies <- body
	})

	require.NoError(t, err)
	expected := `{"messages":[{"token":"phone","platform":"ios","title":"Out today: \"Amélie\"","url":"dueout://title/film%3A1"}]}`
	require.JSONEq(t, expected, string(<-bodies))
}

func TestWebhookSendsURLCredentialsAsBasicAuthentication(t *testing.T) {
	credentials := make(chan string, 1)
	receiver := startReceiver(t, func(_ http.ResponseWriter, request *http.Request) {
		username, password, _ := request.BasicAuth()
		credentials <- username + ":" + password
	})

	_, err := NewWebhookSender(addCredentials(receiver.URL)).SendMessages(t.Context(), webhookMessages)

	require.NoError(t, err)
	require.Equal(t, "secret-user:secret-password", <-credentials)
}

func TestWebhookReadsOptionalInvalidTokens(t *testing.T) {
	for body, expected := range map[string][]string{`{"invalidTokens":["phone"]}`: {"phone"}, "{}": nil, "OK": nil, "": nil} {
		actual, err := sendToReceiver(t, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) })

		require.NoError(t, err, body)
		require.Equal(t, expected, actual, body)
	}
}

func TestWebhookReportsErrorStatusAsDefiniteFailure(t *testing.T) {
	for status, expectedErr := range map[int]error{
		http.StatusBadRequest:          ErrBatchRejected,
		http.StatusTooManyRequests:     ErrReceiverUnavailable,
		http.StatusInternalServerError: ErrBatchRejected,
		http.StatusServiceUnavailable:  ErrBatchRejected,
	} {
		_, err := sendToReceiver(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) })

		require.ErrorIs(t, err, expectedErr)
		require.ErrorContains(t, err, strconv.Itoa(status))
	}
}

func TestWebhookDoesNotFollowRedirect(t *testing.T) {
	target := startReceiver(t, func(http.ResponseWriter, *http.Request) { t.Error("the redirect target received a request") })

	_, err := sendToReceiver(t, http.RedirectHandler(target.URL, http.StatusTemporaryRedirect).ServeHTTP)

	require.ErrorIs(t, err, ErrBatchRejected)
}

func TestWebhookReportsRefusedConnectionAsDefiniteFailure(t *testing.T) {
	receiver := startReceiver(t, nil)
	receiver.Close()

	_, err := NewWebhookSender(receiver.URL).SendMessages(t.Context(), webhookMessages)

	require.ErrorIs(t, err, ErrReceiverUnavailable)
}

func TestWebhookReportsGatewayTimeoutAsUnknownOutcome(t *testing.T) {
	_, err := sendToReceiver(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusGatewayTimeout) })

	requireUnknownOutcome(t, err)
}

func TestWebhookReportsClosedConnectionAsUnknownOutcome(t *testing.T) {
	_, err := sendToReceiver(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	requireUnknownOutcome(t, err)
}

func TestWebhookReportsResponseTimeoutAsUnknownOutcome(t *testing.T) {
	sender := NewWebhookSender(startReceiver(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() }).URL)
	sender.client.Timeout = time.Second

	_, err := sender.SendMessages(t.Context(), webhookMessages)

	requireUnknownOutcome(t, err)
}

func TestWebhookErrorOmitsCredentials(t *testing.T) {
	receiver := startReceiver(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := NewWebhookSender(addCredentials(receiver.URL)).SendMessages(t.Context(), webhookMessages)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret")
}
