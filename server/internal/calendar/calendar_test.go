package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/apitest"
	"walkround/server/internal/calendar"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

func TestBuildDayLasts25HoursWhenClocksGoBack(t *testing.T) {
	day := calendar.BuildDay(model.Centre{Timezone: "Europe/Berlin"}, "2026-10-25")

	assert.Equal(t, 25*time.Hour, day.EndsAt.Sub(day.StartsAt))
}

func TestBuildDayStartsAtTransitionWhenMidnightIsSkipped(t *testing.T) {
	day := calendar.BuildDay(model.Centre{Timezone: "America/Santiago"}, "2026-09-06")

	assert.Equal(t, "2026-09-06T01:00:00-03:00", day.StartsAt.Format(time.RFC3339))
}

func TestGetDayAtPrefersStoredDayOverCurrentTimezone(t *testing.T) {
	server := apitest.NewServer(t)
	centre := server.CreateTeam().Centre
	_, err := calendar.EnsureUpcomingDays(server.DB, centre, apitest.StartTime)
	require.NoError(t, err)
	centre.Timezone = "America/New_York"

	day, err := calendar.GetDayAt(server.DB, centre, apitest.StartTime)

	require.NoError(t, err)
	assert.Equal(t, localdate.Date("2027-01-11"), day.Date)
}
