package httpapi_test

import (
	"cmp"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

// exampleRequest is a request that satisfies the schema of one operation of openapi.yaml.
type exampleRequest struct {
	method, path string
	operation    *openapi3.Operation
	parameters   map[string]string
	contentType  string
	body         string
}

// buildExampleParameters returns a value for each parameter name. The ids and the secret are the member's.
func (f *memberFixture) buildExampleParameters(path string) map[string]string {
	idsByPath := map[string]string{
		"/providers":            "film:438631",
		"/follows/{id}":         follow.Target{Kind: model.TargetKindItem, ID: "game:1"}.BuildFollowID(),
		"/imports/{id}":         f.importJobID,
		"/imports/{id}/follows": f.importJobID,
	}
	return map[string]string{
		"id": idsByPath[path], "secret": f.calendarSecret, "since": "1", "updatedAt": "2027-02-01T00:00:00Z",
		"q": "private search text", "type": "movie", "region": "GB", "from": "2027-01-08",
		"provider": queryProviderID, "state": "app-state", "code": "provider-code", "error": "access_denied",
		"code_challenge": strings.Repeat("a", 43), "code_challenge_method": "S256", "redirect_uri": appRedirectURI,
	}
}

func (f *memberFixture) buildExampleBodies() map[string]any {
	preferences := openapi.Preferences{Region: "GB", FeedTypes: model.MediaTypes[:1], NotifyTypes: model.MediaTypes[:1], UpdatedAt: f.clock.Now()}
	return map[string]any{
		"POST /catalog/lookup":                openapi.LookupRequest{Ids: []string{"film:438631"}, Region: "GB", SinceRevision: 1000},
		"POST /auth/email/code":               openapi.EmailCodeRequest{Email: signInEmail},
		"POST /auth/email/session":            openapi.EmailSessionRequest{Email: signInEmail, Code: "123456", LinkToken: "token", Preferences: &preferences},
		"POST /auth/oidc/{provider}/callback": url.Values{"state": {"app-state"}, "code": {"provider-code"}},
		"POST /auth/oidc/session":             openapi.OIDCSessionRequest{Code: "code", CodeVerifier: appCodeVerifier, RedirectURI: appRedirectURI},
		"POST /follows":                       f.buildFollowInput(),
		"POST /follows/merge":                 openapi.MergeRequest{Follows: []openapi.FollowInput{f.buildFollowInput()}},
		"PUT /preferences":                    preferences,
		"PUT /device-token":                   openapi.DeviceRegistration{Token: "example-device", Platform: "android", TimeZone: "Europe/London"},
		"POST /imports":                       openapi.ImportRequest{Kind: model.ImportKindLibrary, ArtistNames: []string{"Björk"}},
		"POST /imports/{id}/follows":          openapi.ImportSelection{TargetIds: []string{"game:1"}},
		"PUT /wishlist":                       openapi.WishlistSettings{IsDailySyncEnabled: true},
		"POST /feedback":                      openapi.FeedbackRequest{Text: "Private feedback text", AppVersion: "1.0.0"},
	}
}

// buildExampleRequest fails for an operation without example values, so a new route cannot escape these tests.
func (f *memberFixture) buildExampleRequest(method, path string, pathItem *openapi3.PathItem) exampleRequest {
	f.t.Helper()
	example := exampleRequest{method: method, path: path, operation: pathItem.GetOperation(method), parameters: map[string]string{}}
	for _, parameter := range slices.Concat(pathItem.Parameters, example.operation.Parameters) {
		name := parameter.Value.Name
		example.parameters[name] = f.buildExampleParameters(path)[name]
		require.NotEmpty(f.t, example.parameters[name], "no example for parameter %s of %s %s", name, method, path)
	}
	switch body := f.buildExampleBodies()[method+" "+path].(type) {
	case nil:
		require.Nil(f.t, example.operation.RequestBody, "no example body for %s %s", method, path)
	case url.Values:
		example.contentType, example.body = "application/x-www-form-urlencoded", body.Encode()
	default:
		encoded, err := json.Marshal(body)
		require.NoError(f.t, err)
		example.contentType, example.body = "application/json", string(encoded)
	}
	return example
}

// runForEachOperation runs a subtest for each operation of openapi.yaml that satisfies isSelected.
func (f *memberFixture) runForEachOperation(isSelected func(exampleRequest) bool, runTest func(*testing.T, exampleRequest)) {
	f.t.Helper()
	spec, err := openapi.GetSpec()
	require.NoError(f.t, err)
	for _, path := range spec.Paths.InMatchingOrder() {
		pathItem := spec.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			if example := f.buildExampleRequest(method, path, pathItem); isSelected(example) {
				f.t.Run(method+" "+path, func(t *testing.T) { runTest(t, example) })
			}
		}
	}
}

func isAnyOperation(exampleRequest) bool            { return true }
func isMemberOperation(example exampleRequest) bool { return example.operation.Security == nil }
func hasParameters(example exampleRequest) bool     { return len(example.parameters) > 0 }
func hasRequestBody(example exampleRequest) bool    { return example.body != "" }
func hasJSONBody(example exampleRequest) bool       { return example.contentType == "application/json" }

func (f *memberFixture) buildHTTPRequest(example exampleRequest, token string) *http.Request {
	path, query := example.path, url.Values{}
	for name, value := range example.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	request := httptest.NewRequestWithContext(f.t.Context(), example.method, path+"?"+query.Encode(), strings.NewReader(example.body))
	request.Header.Set("Content-Type", example.contentType)
	if token != guestToken {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return request
}

func (f *memberFixture) sendExample(example exampleRequest, token string) *httptest.ResponseRecorder {
	return f.sendRequest(f.buildHTTPRequest(example, token))
}

// createOtherUserToken returns the session token of a new premium user.
func (f *memberFixture) createOtherUserToken() string {
	return f.createSessionToken(testdb.CreatePremiumUser(f.t, f.db))
}

func TestEveryOperationAnswersItsExampleWithDocumentedResponse(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(isAnyOperation, func(t *testing.T, example exampleRequest) {
		response := f.sendExample(example, f.createOtherUserToken())

		require.NotEqual(t, http.StatusBadRequest, response.Code, response.Body.String())
		require.Less(t, response.Code, http.StatusInternalServerError)
		documented := cmp.Or(example.operation.Responses.Status(response.Code), example.operation.Responses.Default())
		if mediaType := documented.Value.Content["application/json"]; mediaType != nil {
			require.NoError(t, mediaType.Schema.Value.VisitJSON(decodeResponse[any](t, response, response.Code)))
		}
	})
}
