package centres

import (
	_ "embed"
	"slices"
	"strings"

	"walkround/server/api"
	"walkround/server/internal/calendar"
	"walkround/server/internal/input"
)

//go:embed timezones.txt
var timezoneFile string

// timezoneNames are the only accepted zones. time.LoadLocation also accepts names that exist only
// on one host, which another instance could not load.
var timezoneNames = slices.DeleteFunc(strings.Split(timezoneFile, "\n"), func(line string) bool {
	return line == "" || strings.HasPrefix(line, "#")
})

// ListTimezones returns the time zones that a centre can use, by name, with their current offsets.
func (s *Service) ListTimezones() api.TimezoneList {
	now := s.Now()
	timezones := make([]api.Timezone, len(timezoneNames))
	for index, name := range timezoneNames {
		timezones[index] = api.Timezone{Name: name, UTCOffsetMinutes: calendar.GetUTCOffsetMinutes(now, name)}
	}
	return api.TimezoneList{Items: timezones}
}

// requireTimezone returns the listed spelling of value.
func requireTimezone(validator *input.Validator, value string) string {
	name := strings.TrimSpace(value)
	index := slices.IndexFunc(timezoneNames, func(listedName string) bool { return strings.EqualFold(listedName, name) })
	if index < 0 {
		validator.Reject("timezone", api.FieldErrorInvalid)
		return ""
	}
	return timezoneNames[index]
}
