package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/openapi"
)

var edgeCaseStrings = []string{
	"", "   ", "-1", "9223372036854775807", "99999999999999999999",
	"NUL \x00 character", "invalid \xff\xfe UTF-8", `'"\%_ ? @name; --`, "nul\x00@example.com",
	"0000-01-01", "9999-12-31", "2027-02-30", "0001-01-01T00:00:00Z", "1000-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z",
	strings.Repeat("🎬", 16), strings.Repeat("語", 128), strings.Repeat("語", 255), strings.Repeat("🎬", 500), strings.Repeat("a", 5000),
}

// replaceEachNode returns one copy of node for each value in it, with that value replaced.
func replaceEachNode(node, replacement any) []any {
	variants := []any{replacement}
	switch node := node.(type) {
	case map[string]any:
		for key, child := range node {
			for _, childVariant := range replaceEachNode(child, replacement) {
				variant := maps.Clone(node)
				variant[key] = childVariant
				variants = append(variants, variant)
			}
		}
	case []any:
		for _, elementVariant := range replaceEachNode(node[0], replacement) {
			variants = append(variants, []any{elementVariant})
		}
	}
	return variants
}

func buildBodyVariants(t *testing.T, example exampleRequest, replacementJSON string) []exampleRequest {
	t.Helper()
	var body any
	require.NoError(t, json.Unmarshal([]byte(example.body), &body))
	var variants []exampleRequest
	for _, bodyVariant := range replaceEachNode(body, json.RawMessage(replacementJSON)) {
		encoded, err := json.Marshal(bodyVariant)
		require.NoError(t, err)
		example.body = string(encoded)
		variants = append(variants, example)
	}
	return variants
}

func TestEveryRouteRejectsMalformedBody(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasJSONBody, func(t *testing.T, example exampleRequest) {
		malformedBodies := map[string]string{
			"empty":         "",
			"truncated":     example.body[:len(example.body)-1],
			"trailing text": example.body + "text",
			"HTML":          "<html></html>",
			"binary":        "\x00\xff\xfe",
			"deeply nested": `{"nested":` + strings.Repeat("[", 100_000) + strings.Repeat("]", 100_000) + "," + example.body[1:],
		}
		for name, body := range malformedBodies {
			example.body = body

			assert.Equal(t, http.StatusBadRequest, f.sendExample(example, f.token).Code, name)
		}
	})
}

func TestEveryRouteRejectsOtherContentType(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasRequestBody, func(t *testing.T, example exampleRequest) {
		example.contentType = "text/plain"

		requireErrorResponse(t, f.sendExample(example, f.token), http.StatusBadRequest, apperror.InvalidRequest)
	})
}

func TestEveryBodyFieldRejectsWrongType(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasJSONBody, func(t *testing.T, example exampleRequest) {
		for _, replacement := range []string{"null", "1.5", "1e30", "{}", "[[]]"} {
			for _, variant := range buildBodyVariants(t, example, replacement) {
				assert.Equal(t, http.StatusBadRequest, f.sendExample(variant, f.token).Code, variant.body)
			}
		}
	})
}

func TestNoBodyStringCausesServerError(t *testing.T) {
	// json.Marshal would repair invalid UTF-8.
	jsonEscaper := strings.NewReplacer(`\`, `\\`, `"`, `\"`, "\x00", `\u0000`)
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasJSONBody, func(t *testing.T, example exampleRequest) {
		for _, value := range edgeCaseStrings {
			for _, variant := range buildBodyVariants(t, example, `"`+jsonEscaper.Replace(value)+`"`) {
				assert.Less(t, f.sendExample(variant, f.token).Code, http.StatusInternalServerError, "%.300q", variant.body)
			}
		}
	})
}

func TestNoFormFieldCausesServerError(t *testing.T) {
	hasFormBody := func(example exampleRequest) bool { return hasRequestBody(example) && !hasJSONBody(example) }
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasFormBody, func(t *testing.T, example exampleRequest) {
		form, err := url.ParseQuery(example.body)
		require.NoError(t, err)
		for name := range form {
			for _, value := range edgeCaseStrings {
				variant := maps.Clone(form)
				variant.Set(name, value)
				example.body = variant.Encode()

				assert.Less(t, f.sendExample(example, f.token).Code, http.StatusInternalServerError, "%s=%.40q", name, value)
			}
		}
	})
}

func TestNoParameterValueCausesServerError(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasParameters, func(t *testing.T, example exampleRequest) {
		for name := range example.parameters {
			for _, value := range edgeCaseStrings {
				variant := example
				variant.parameters = maps.Clone(example.parameters)
				variant.parameters[name] = value

				assert.Less(t, f.sendExample(variant, f.token).Code, http.StatusInternalServerError, "%s=%.40q", name, value)
			}
		}
	})
}

func TestTimestampOutsideDatabaseRangeIsRejectedByFieldName(t *testing.T) {
	f := newFreeMemberFixture(t)
	for _, timestamp := range []string{"0001-01-01T00:00:00Z", "1000-01-01T00:00:00+01:00", "9999-12-31T23:59:59-01:00"} {
		t.Run(timestamp, func(t *testing.T) {
			body := fmt.Sprintf(`{"region":"GB","feedTypes":[],"notifyTypes":[],"notifyHourLocal":9,"updatedAt":%q}`, timestamp)

			response := f.sendBody(http.MethodPut, "/preferences", f.token, strings.NewReader(body))

			require.Regexp(t, "updatedAt.*years 1000 to 9999", decodeResponse[openapi.Error](t, response, http.StatusBadRequest).Message)
		})
	}
}

func TestKeyInOtherCaseDoesNotOverrideValidatedField(t *testing.T) {
	f := newFreeMemberFixture(t)
	body := `{"region":"GB","feedTypes":[],"notifyTypes":[],"notifyHourLocal":7,"NOTIFYHOURLOCAL":99,"updatedAt":"2027-01-08T12:00:00Z"}`

	response := f.sendBody(http.MethodPut, "/preferences", f.token, strings.NewReader(body))

	require.Equal(t, 7, decodeResponse[openapi.Preferences](t, response, http.StatusOK).NotifyHourLocal)
}
