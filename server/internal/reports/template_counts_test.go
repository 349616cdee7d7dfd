package reports_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/apitest"
)

func summariseEndedDays(t *testing.T, server *apitest.Server) {
	require.NoError(t, server.App.Services.Tasks.SummariseEndedDays(t.Context()))
}

func listMissedTasks(server *apitest.Server, team apitest.Team) []string {
	return describeMissedTasks(getSummary(server.As(team.Manager), weekQuery))
}

func TestSummariseEndedDaysLeavesOutToday(t *testing.T) {
	server := apitest.NewServer(t)
	workThreeDays(server)

	summariseEndedDays(t, server)

	assert.Equal(t, 2, server.CountRows("centre_days WHERE summarised"))
	assert.Equal(t, 2*4, server.CountRows("daily_template_counts"))
}

func TestMostMissedTasksAddSummarisedAndOtherDays(t *testing.T) {
	server := apitest.NewServer(t)
	team := workThreeDays(server)
	summariseEndedDays(t, server)
	server.Clock.Advance(oneDay)

	assert.Equal(t, []string{"Task 4: 3 of 3", "Task 3: 2 of 3", "Task 2: 1 of 3"}, listMissedTasks(server, team))
}

func TestMostMissedTasksFollowAnAbsenceOnASummarisedDay(t *testing.T) {
	server := apitest.NewServer(t)
	team := workThreeDays(server)
	summariseEndedDays(t, server)

	server.MarkAbsent(team.Manager, "userId", team.Staff.ID, "2027-01-12")

	assert.Equal(t, []string{"Task 4: 1 of 1"}, listMissedTasks(server, team))
	summariseEndedDays(t, server)
	assert.Equal(t, []string{"Task 4: 1 of 1"}, listMissedTasks(server, team))
}

func TestMostMissedTasksFollowALateCompletionOnASummarisedDay(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(2)
	dailyTasks := server.CompleteFirstTasks(team.Staff, 0)
	server.Clock.Advance(oneDay)
	summariseEndedDays(t, server)

	server.As(team.Staff).SendCompletion(dailyTasks[0], apitest.StartTime).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Task 2: 1 of 1"}, listMissedTasks(server, team))
	summariseEndedDays(t, server)
	assert.Equal(t, []string{"Task 2: 1 of 1"}, listMissedTasks(server, team))
}

func TestSummariseEndedDaysLosesNoConcurrentCompletion(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(20)
	dailyTasks := server.CompleteFirstTasks(team.Staff, 0)
	server.Clock.Advance(oneDay)
	staff := server.As(team.Staff)

	for index, task := range dailyTasks {
		var group sync.WaitGroup
		group.Go(func() { assert.NoError(t, server.App.Services.Tasks.SummariseEndedDays(t.Context())) })
		staff.SendCompletion(task, apitest.StartTime).RequireStatus(http.StatusOK)
		group.Wait()

		if server.CountRows("centre_days WHERE summarised") > 0 {
			assert.Equal(t, index+1, server.CountRows("daily_template_counts WHERE missed_count = 0"))
		}
	}
	assert.Empty(t, listMissedTasks(server, team))
}
