package release

import (
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// locationsByTimeZone exists because time.LoadLocation parses the zone on each call.
var locationsByTimeZone sync.Map

// GetLocation returns the location of a user's stored timeZone, or UTC when it is empty or unknown.
func GetLocation(timeZone string) *time.Location {
	if location, isCached := locationsByTimeZone.Load(timeZone); isCached {
		return location.(*time.Location)
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		location = time.UTC
	}
	locationsByTimeZone.Store(timeZone, location)
	return location
}
