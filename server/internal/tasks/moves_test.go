package tasks_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/localdate"
)

func TestMoveTakesPendingTasksAndLeavesDoneOnes(t *testing.T) {
	f := newFixture(t, 2)
	newCentre := f.CreateCentre(f.team.Organisation, "Lakeside", "Asia/Kolkata")
	f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime).RequireStatus(http.StatusOK)

	f.MoveUser(f.team, f.team.Staff, newCentre)

	assert.Equal(t, 1, f.CountRows("daily_tasks WHERE centre_id = ? AND completed_at IS NOT NULL", f.team.Centre.ID))
	assert.Equal(t, 3, f.CountRows("daily_tasks WHERE centre_id = ?", newCentre.ID))
	f.AssertProgressMatchesTasks()
}

func TestMoveToLaterDateRemovesTasksOfEarlierDate(t *testing.T) {
	f := newFixture(t, 1)
	f.Exec("UPDATE centres SET timezone = 'America/New_York'")
	require.Equal(t, localdate.Date("2027-01-10"), f.staff.LoadTodayTasks()[0].Date)

	f.MoveUser(f.team, f.team.Staff, f.CreateCentre(f.team.Organisation, "Lakeside", "Asia/Kolkata"))

	assert.Zero(t, f.CountRows("daily_progress WHERE centre_id = ?", f.team.Centre.ID))
	assert.Equal(t, localdate.Date("2027-01-11"), f.staff.LoadTodayTasks()[0].Date)
}

func TestMoveToEarlierDateLeavesEndedDayUnchanged(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	f.Clock.Advance(24 * time.Hour)

	f.MoveUser(f.team, f.team.Staff, f.CreateCentre(f.team.Organisation, "Hudson Yards", "America/New_York"))

	assert.Equal(t, task, decodeTask(f.staff.Get(getTaskPath(task))))
}

func TestCompletionQueuedBeforeMoveAcrossTimezonesIsKept(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	f.Clock.Advance(4 * time.Hour)
	f.MoveUser(f.team, f.team.Staff, f.CreateCentre(f.team.Organisation, "Hudson Yards", "America/New_York"))

	assert.Equal(t, api.TaskStatusDone, decodeTask(f.staff.SendCompletion(task, apitest.StartTime)).Status)
}
