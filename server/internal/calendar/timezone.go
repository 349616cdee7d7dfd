package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

// locationCache maps a zone name to its *time.Location. time.LoadLocation parses the zone on every call.
var locationCache sync.Map

// LoadLocation returns the IANA time zone with the given name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, isCached := locationCache.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationCache.Store(name, location)
	return location, nil
}

// MustLoadLocation returns the time zone of a stored row, whose name was validated when it was written.
func MustLoadLocation(name string) *time.Location {
	location, err := LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// Localize returns instant with the UTC offset of a stored time zone.
func Localize(instant time.Time, timezone string) time.Time {
	return instant.In(MustLoadLocation(timezone))
}

// LocalizeOptional is Localize for a nullable column.
func LocalizeOptional(instant *time.Time, timezone string) *time.Time {
	if instant == nil {
		return nil
	}
	return new(Localize(*instant, timezone))
}

// GetUTCOffsetMinutes returns the UTC offset of a stored time zone at instant.
func GetUTCOffsetMinutes(instant time.Time, timezone string) int {
	_, offsetSeconds := Localize(instant, timezone).Zone()
	return offsetSeconds / 60
}
