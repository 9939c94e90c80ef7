package calendarfeed

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

func encodeBook(title string) string {
	return encodeCalendar([]release.Group{{
		Item:     &model.MediaItem{ID: "book:1", Title: title, UpdatedAt: time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)},
		Kind:     model.ReleaseKindBook,
		Date:     "2027-12-31",
		Releases: []model.Release{{Kind: model.ReleaseKindBook}},
	}})
}

func TestEncodeCalendarWritesAllDayTransparentEventWithCRLF(t *testing.T) {
	expected := `BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Dueout//Release calendar//EN
NAME:Dueout
X-WR-CALNAME:Dueout
REFRESH-INTERVAL;VALUE=DURATION:PT6H
X-PUBLISHED-TTL:PT6H
BEGIN:VEVENT
UID:612b877c-898f-553c-8fba-318099ea261e
DTSTAMP:20270108T120000Z
DTSTART;VALUE=DATE:20271231
DTEND;VALUE=DATE:20280101
SUMMARY:Dune
URL:dueout://title/book%3A1
TRANSP:TRANSPARENT
END:VEVENT
END:VCALENDAR
`

	require.Equal(t, strings.ReplaceAll(expected, "\n", "\r\n"), encodeBook("Dune"))
}

func TestEncodeCalendarEscapesTitle(t *testing.T) {
	for title, expected := range map[string]string{
		"One, two; three":       `One\, two\; three`,
		`C:\new`:                `C:\\new`,
		"A\nB\rC\r\nEND:VEVENT": `A\nB\nC\nEND:VEVENT`,
		"A\x00B\x1bC":           "ABC",
	} {
		require.Contains(t, encodeBook(title), "\r\nSUMMARY:"+expected+"\r\n")
	}
}

func TestEncodeCalendarFoldsAt75OctetsBetweenCharacters(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		title := rapid.StringOfN(rapid.SampledFrom([]rune("a <>,é千🎬")), 60, 500, -1).Draw(t, "title")

		actual := encodeBook(title)

		for line := range strings.SplitSeq(actual, "\r\n") {
			require.LessOrEqual(t, len(line), 75)
			require.True(t, utf8.ValidString(line))
		}
		unfolded := strings.ReplaceAll(actual, "\r\n ", "")
		require.Contains(t, unfolded, "\r\nSUMMARY:"+strings.ReplaceAll(title, ",", `\,`)+"\r\n")
	})
}
