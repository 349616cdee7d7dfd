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

// listedTimezones are the only accepted zones. time.LoadLocation also accepts names that exist only
// on one host, which another instance could not load.
var listedTimezones = parseTimezones(timezoneFile)

func parseTimezones(text string) []api.Timezone {
	var timezones []api.Timezone
	for line := range strings.Lines(text) {
		if !strings.HasPrefix(line, "#") {
			name, country, _ := strings.Cut(strings.TrimSpace(line), "\t")
			timezones = append(timezones, api.Timezone{Name: name, Country: country})
		}
	}
	return timezones
}

// ListTimezones returns the time zones that a centre can use, by name, with their current offsets.
func (s *Service) ListTimezones() api.TimezoneList {
	now := s.Now()
	timezones := slices.Clone(listedTimezones)
	for index, timezone := range timezones {
		timezones[index].UTCOffsetMinutes = calendar.GetUTCOffsetMinutes(now, timezone.Name)
	}
	return api.TimezoneList{Items: timezones}
}

// requireTimezone returns the listed spelling of value.
func requireTimezone(validator *input.Validator, value string) string {
	name := strings.TrimSpace(value)
	index := slices.IndexFunc(listedTimezones, func(timezone api.Timezone) bool { return strings.EqualFold(timezone.Name, name) })
	if index < 0 {
		validator.Reject("timezone", api.FieldErrorInvalid)
		return ""
	}
	return listedTimezones[index].Name
}
