package release

import (
	"net/url"
	"strings"
)

// uriComponentReplacer converts the output of url.QueryEscape to that of JavaScript's encodeURIComponent.
var uriComponentReplacer = strings.NewReplacer("+", "%20", "%21", "!", "%27", "'", "%28", "(", "%29", ")", "%2A", "*")

// BuildDeepLink returns the URL that opens the Detail screen of mediaItemID in the app.
func BuildDeepLink(mediaItemID string) string {
	return "dueout://title/" + uriComponentReplacer.Replace(url.QueryEscape(mediaItemID))
}
