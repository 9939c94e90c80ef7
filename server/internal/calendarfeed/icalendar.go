package calendarfeed

import (
	"fmt"
	"regexp"
	"strings"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"dueout.app/server/internal/release"
)

const refreshInterval = "PT6H"

// The library escapes line feeds, but passes on the other control characters, which RFC 5545 forbids.
var (
	lineBreakReplacer       = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	controlCharacterPattern = regexp.MustCompile(`[\x00-\x08\x0B-\x1F\x7F]`)
)

func encodeCalendar(groups []release.Group) string {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Dueout//Release calendar//EN")
	calendar.SetName("Dueout")
	calendar.SetRefreshInterval(refreshInterval)
	calendar.SetXPublishedTTL(refreshInterval)
	for _, group := range groups {
		event := calendar.AddEvent(buildUID(group))
		// The request's time would change the ETag on each download.
		event.SetDtStampTime(group.Item.UpdatedAt)
		event.SetAllDayStartAt(group.Date.Time())
		event.SetAllDayEndAt(group.Date.AddDays(1).Time())
		event.SetSummary(sanitizeText(formatSummary(group)))
		event.SetURL(release.BuildDeepLink(group.Item.ID))
		event.SetTimeTransparency(ics.TransparencyTransparent)
	}
	return calendar.Serialize(ics.WithNewLineWindows)
}

// buildUID excludes the date, so a calendar app moves a postponed release instead of duplicating it.
func buildUID(group release.Group) string {
	key := release.GetKey(group.Releases[0])
	name := fmt.Sprintf("%s/%s/%d/%d", release.BuildDeepLink(group.Item.ID), key.Kind, key.Season, key.Episode)
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte(name)).String()
}

func sanitizeText(text string) string {
	return controlCharacterPattern.ReplaceAllString(lineBreakReplacer.Replace(text), "")
}
