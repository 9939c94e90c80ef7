package httpapi

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/openapi"
)

func TestStatusTableMatchesErrorCodeEnum(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)

	var actual []any
	for code := range statusByErrorCode {
		actual = append(actual, string(code))
	}

	require.ElementsMatch(t, spec.Components.Schemas["ErrorCode"].Value.Enum, actual)
}
