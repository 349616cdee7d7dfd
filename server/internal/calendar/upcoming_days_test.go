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

// changeTimezone stores the upcoming days of a Kolkata centre, changes its zone, and returns them again.
func changeTimezone(t *testing.T, timezone string, hasTasks bool) []model.CentreDay {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	if hasTasks {
		taskSet, _ := server.CreateTaskSet(team, 1)
		server.AssignTaskSet(taskSet, team.Centre, nil)
	}
	server.As(team.Staff).LoadChecklist()
	team.Centre.Timezone = timezone
	server.Exec("UPDATE centres SET timezone = ?", timezone)

	require.NoError(t, calendar.ApplyTimezone(server.DB, team.Centre, apitest.StartTime))

	days, err := calendar.EnsureUpcomingDays(server.DB, team.Centre, apitest.StartTime)
	require.NoError(t, err)
	return days
}

func TestApplyTimezoneStartsFromNextDate(t *testing.T) {
	days := changeTimezone(t, "America/New_York", true)

	assert.Equal(t, "Asia/Kolkata", days[0].Timezone)
	assert.Equal(t, "2027-01-11T18:30:00Z", days[1].StartsAt.UTC().Format(time.RFC3339))
	assert.Equal(t, "2027-01-13T05:00:00Z", days[1].EndsAt.UTC().Format(time.RFC3339))
}

func TestApplyTimezoneIsImmediateWithoutTasks(t *testing.T) {
	days := changeTimezone(t, "America/New_York", false)

	assert.Equal(t, localdate.Date("2027-01-10"), days[0].Date)
	assert.Equal(t, "America/New_York", days[0].Timezone)
}

func TestApplyTimezoneLeavesNoGapOrOverlap(t *testing.T) {
	for _, timezone := range []string{"Pacific/Kiritimati", "Pacific/Pago_Pago"} {
		t.Run(timezone, func(t *testing.T) {
			days := changeTimezone(t, timezone, true)

			for index := 1; index < len(days); index++ {
				assert.True(t, days[index].StartsAt.Equal(days[index-1].EndsAt), days[index].Date)
			}
		})
	}
}
