package release_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/release"
)

func TestBuildDeepLinkEscapesLikeEncodeURIComponent(t *testing.T) {
	for mediaItemID, expected := range map[string]string{
		"film:438631":  "film%3A438631",
		"a:AC/DC +é":   "a%3AAC%2FDC%20%2B%C3%A9",
		"a:-_.!~*'()":  "a%3A-_.!~*'()",
		"a:?#&=@$,%21": "a%3A%3F%23%26%3D%40%24%2C%2521",
	} {
		require.Equal(t, "dueout://title/"+expected, release.BuildDeepLink(mediaItemID))
	}
}
