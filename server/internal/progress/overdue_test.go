package progress_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

// checkTime is 15:00 in Asia/Kolkata on the clock's first date.
var checkTime = apitest.StartTime.Add(5 * time.Hour)

// runOverdueJob runs the job at instant and returns every overdue alert so far, oldest first.
func runOverdueJob(server *apitest.Server, instant time.Time) []model.Alert {
	server.Clock.Set(instant)
	require.NoError(server.T, server.App.Services.Progress.SendOverdueAlerts(server.T.Context()))
	var alerts []model.Alert
	require.NoError(server.T, server.DB.Where("type = 'checklist_overdue'").Order("created_at").Find(&alerts).Error)
	return alerts
}

func TestOverdueAlertGoesOnlyToStaffBelowHalf(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(10)
	halfDoneStaff := server.CreateUser(team.Organisation, api.RoleStaff, "Half done", team.Centre)
	awayStaff := server.CreateUser(team.Organisation, api.RoleStaff, "Away", team.Centre)
	server.CreateUser(team.Organisation, api.RoleStaff, "No tasks", server.CreateCentre(team.Organisation, "Annexe", "Asia/Kolkata"))
	server.CompleteFirstTasks(team.Staff, 4)
	server.CompleteFirstTasks(halfDoneStaff, 5)
	server.MarkAbsent(team.Manager, "userId", awayStaff.ID, "2027-01-11")

	alerts := runOverdueJob(server, checkTime)

	require.Len(t, alerts, 1)
	assert.Equal(t, team.Staff.ID, alerts[0].UserID)
	assert.Equal(t, []int{4, 10}, []int{*alerts[0].DoneCount, *alerts[0].TotalCount})
}

func TestOverdueAlertFollowsDaylightSavingChange(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	taskSet, _ := server.CreateTaskSet(team, 10)
	_, staff := server.CreateStaffedCentre(team, taskSet, "Berlin", "Europe/Berlin")

	for index, expectedTime := range []time.Time{
		time.Date(2026, time.October, 24, 13, 0, 0, 0, time.UTC),
		time.Date(2026, time.October, 25, 14, 0, 0, 0, time.UTC),
	} {
		server.Clock.Set(expectedTime.Add(-2 * time.Hour))
		server.CompleteFirstTasks(staff, 4)

		assert.Len(t, runOverdueJob(server, expectedTime.Add(-time.Minute)), index)
		assert.Len(t, runOverdueJob(server, expectedTime), index+1)
		assert.Len(t, runOverdueJob(server, expectedTime.Add(time.Hour)), index+1)
	}
}

func TestOverdueAlertIsSentOnceByConcurrentInstances(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateTeamWithTasks(2)
	server.Clock.Set(checkTime)

	var jobs sync.WaitGroup
	for _, instance := range []*apitest.Server{server, server.StartInstance(t)} {
		for range 2 {
			jobs.Go(func() { assert.NoError(t, instance.App.Services.Progress.SendOverdueAlerts(t.Context())) })
		}
	}
	jobs.Wait()

	assert.Equal(t, 1, server.CountRows("alerts"))
}

func TestOverdueAlertCatchesUpLaterThatDay(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateTeamWithTasks(2)

	assert.Len(t, runOverdueJob(server, checkTime.Add(8*time.Hour+59*time.Minute)), 1)
}

func TestOverdueAlertIsNotSentForEndedDay(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(2)
	server.CompleteFirstTasks(team.Staff, 0)

	assert.Empty(t, runOverdueJob(server, checkTime.Add(9*time.Hour)))
}

func TestOverdueCheckIgnoresLaterDropInCompletion(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(2)
	server.CompleteFirstTasks(team.Staff, 1)
	require.Empty(t, runOverdueJob(server, checkTime))

	extraSet, _ := server.CreateTaskSet(team, 5)
	server.AssignTaskSet(extraSet, team.Centre, nil)
	require.Len(t, server.CompleteFirstTasks(team.Staff, 0), 7)

	assert.Empty(t, runOverdueJob(server, checkTime.Add(time.Minute)))
}

func TestFailedOverdueCheckIsRetried(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateTeamWithTasks(2)
	server.Clock.Set(checkTime)
	server.Exec("ALTER TABLE alerts ADD CONSTRAINT reject_all CHECK (false)")
	require.Error(t, server.App.Services.Progress.SendOverdueAlerts(t.Context()))

	server.Exec("ALTER TABLE alerts DROP CONSTRAINT reject_all")

	assert.Len(t, runOverdueJob(server, checkTime.Add(time.Minute)), 1)
}
