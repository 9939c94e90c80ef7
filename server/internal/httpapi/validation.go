package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	strictjson "github.com/go-jose/go-jose/v4/json"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

// newValidator checks parameters and bodies against openapi.yaml, which the generated code does not do.
func newValidator(operations operationIndex) gin.HandlerFunc {
	// newAuthenticator enforces the security requirements.
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, SkipSettingDefaults: true}
	options.SchemaValidationOptions = []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp)),
	}
	options.WithCustomSchemaErrorFunc(describeSchemaError)

	return func(c *gin.Context) {
		if err := validateURLEncoding(c.Request.URL); err != nil {
			writeError(c, err)
			return
		}
		pathParameters := make(map[string]string, len(c.Params))
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			PathParams: pathParameters,
			Route:      operations.getRoute(c),
			Options:    options,
		})
		if err != nil {
			writeError(c, convertRequestError(err))
		}
	}
}

// validateURLEncoding rejects bytes that MySQL refuses to compare with a utf8mb4 column.
func validateURLEncoding(requestURL *url.URL) error {
	query, err := url.QueryUnescape(requestURL.RawQuery)
	if err != nil || !utf8.ValidString(query) || !utf8.ValidString(requestURL.Path) {
		return apperror.New(apperror.InvalidRequest, "invalid URL: expected percent-encoded UTF-8")
	}
	return nil
}

func validateTimestamp(value string) error {
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil || instant.Before(model.MinTimestamp) || instant.After(model.MaxTimestamp) {
		return fmt.Errorf("expected an RFC 3339 timestamp in the years %d to %d", model.MinTimestamp.Year(), model.MaxTimestamp.Year())
	}
	return nil
}

// describeSchemaError replaces the default text, which prints the whole schema and value.
func describeSchemaError(err *openapi3.SchemaError) string {
	if fieldPath := err.JSONPointer(); len(fieldPath) > 0 {
		return fmt.Sprintf("%s: %s", strings.Join(fieldPath, "."), err.Reason)
	}
	return err.Reason
}

func convertRequestError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.RequestTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	return apperror.New(apperror.InvalidRequest, "%.300s", err)
}

// bindJSON decodes the request body into body. On failure it writes the error and returns false.
func bindJSON(c *gin.Context, body any) bool {
	encoded, err := c.GetRawData()
	if err == nil {
		// This decoder matches keys exactly and rejects duplicates. With encoding/json,
		// an unvalidated "STATE" key would overwrite the validated "state".
		err = strictjson.Unmarshal(encoded, body)
	}
	if err != nil {
		writeError(c, convertRequestError(err))
		return false
	}
	return true
}
