package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/apperror"
)

// newValidator checks parameters and bodies against openapi.yaml, which the generated code does not do.
func newValidator(operations operationIndex) gin.HandlerFunc {
	// newAuthenticator enforces the security requirements.
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, SkipSettingDefaults: true}
	options.WithCustomSchemaErrorFunc(describeSchemaError)

	return func(c *gin.Context) {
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
	if err := c.ShouldBindJSON(body); err != nil {
		writeError(c, convertRequestError(err))
		return false
	}
	return true
}
