package tasks_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/localdate"
)

func TestCompleteTaskStoresActionAndArrivalTimes(t *testing.T) {
	f := newFixture(t, 2)

	task := decodeTask(f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], getTimeBeforeStart(30)))

	assert.Equal(t, "2027-01-11T09:30:00+05:30", task.CompletedAt.Format(time.RFC3339))
	assert.Equal(t, "2027-01-11T10:00:00+05:30", task.ReceivedAt.Format(time.RFC3339))
	assert.Equal(t, task, f.staff.LoadTodayTasks()[0])
	f.AssertProgressMatchesTasks()
}

func TestCompleteTaskCapsFutureTime(t *testing.T) {
	f := newFixture(t, 1)

	task := decodeTask(f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime.Add(48*time.Hour)))

	assert.True(t, task.CompletedAt.Equal(apitest.StartTime))
}

func TestCompleteTaskRejectsTaskOfNextDay(t *testing.T) {
	f := newFixture(t, 1)
	nextDay := f.staff.LoadChecklist().Days[1]

	response := f.staff.SendCompletion(nextDay.Tasks[0], nextDay.StartsAt)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeOutsideTaskDate)
}

func TestCompleteTaskAcceptsArrivalDaysLater(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	f.Clock.Advance(20 * 24 * time.Hour)

	assert.Equal(t, api.TaskStatusDone, decodeTask(f.staff.SendCompletion(task, apitest.StartTime)).Status)
}

func TestCompleteTaskRunsThreeStatementsAfterAuthentication(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	const authenticationStatementCount = 1

	statementCount := f.CountStatements(func() { f.staff.SendCompletion(task, apitest.StartTime).RequireStatus(http.StatusOK) })

	assert.Equal(t, authenticationStatementCount+3, statementCount)
}

func TestCompleteTaskNotifiesManager(t *testing.T) {
	f := newFixture(t, 1)
	f.staff.LoadChecklist()
	stream := f.OpenStream(f.team.Manager)

	f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime).RequireStatus(http.StatusOK)

	stream.WaitForEvent(api.EventTypeTasks)
}

func TestReplayedCompletionDoesNotOverrideUndo(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	// A future time is capped on arrival, so only the clientId identifies this replay.
	completion := api.TaskCompletionInput{ClientID: uuid.New(), CompletedAt: apitest.StartTime.Add(time.Hour)}
	f.staff.Post(getTaskPath(task)+"/complete", completion).RequireStatus(http.StatusOK)
	f.Clock.Advance(time.Minute)
	undone := decodeTask(f.staff.SendUndo(task, f.Clock.Now()))
	f.Clock.Advance(time.Minute)

	replayed := decodeTask(f.staff.Post(getTaskPath(task)+"/complete", completion))

	assert.Equal(t, undone, replayed)
	assert.Equal(t, 2, f.CountRows("task_events"))
}

func TestClientIDOfAnotherTaskIsRejected(t *testing.T) {
	f := newFixture(t, 2)
	dailyTasks := f.staff.LoadTodayTasks()
	completion := api.TaskCompletionInput{ClientID: uuid.New(), CompletedAt: apitest.StartTime}
	f.staff.Post(getTaskPath(dailyTasks[0])+"/complete", completion).RequireStatus(http.StatusOK)

	response := f.staff.Post(getTaskPath(dailyTasks[1])+"/complete", completion)

	response.RequireError(http.StatusConflict, api.ErrorCodeClientIDConflict)
}

func TestEarlierCompletionLosesToLaterUndo(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	f.staff.SendUndo(task, getTimeBeforeStart(5)).RequireStatus(http.StatusOK)

	assert.Equal(t, api.TaskStatusPending, decodeTask(f.staff.SendCompletion(task, getTimeBeforeStart(10))).Status)
}

func TestOnlyOwnerChangesTask(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	colleague := f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)

	f.As(f.team.Manager).SendCompletion(task, apitest.StartTime).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	f.As(colleague).SendCompletion(task, apitest.StartTime).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestConcurrentCompletionsAreAllCounted(t *testing.T) {
	f := newFixture(t, 30)
	dailyTasks := f.staff.LoadTodayTasks()

	apitest.CountConcurrentStatuses(30, func(index int) apitest.Response {
		return f.staff.SendCompletion(dailyTasks[index], apitest.StartTime)
	})

	assert.Equal(t, 1, f.CountRows("daily_progress WHERE done_count = 30"))
}

// completeTaskInNewYork completes a task at 23:56 centre time, and leaves the clock there.
func completeTaskInNewYork(t *testing.T) (fixture, api.DailyTask) {
	f := newFixture(t, 1)
	f.Exec("UPDATE centres SET timezone = 'America/New_York'")
	f.Clock.Set(time.Date(2027, time.January, 12, 4, 56, 0, 0, time.UTC))
	return f, decodeTask(f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], f.Clock.Now()))
}

func TestCompletionBeforeMidnightShowsInCentreTime(t *testing.T) {
	_, task := completeTaskInNewYork(t)

	assert.Equal(t, localdate.Date("2027-01-11"), task.Date)
	assert.Equal(t, "2027-01-11T23:56:00-05:00", task.CompletedAt.Format(time.RFC3339))
}

func TestUndoTaskWorksBeforeMidnight(t *testing.T) {
	f, task := completeTaskInNewYork(t)
	f.Clock.Advance(2 * time.Minute)

	assert.Nil(t, decodeTask(f.staff.SendUndo(task, f.Clock.Now())).CompletedAt)
	f.AssertProgressMatchesTasks()
}

func TestUndoTaskRejectsNextDay(t *testing.T) {
	f, task := completeTaskInNewYork(t)
	f.Clock.Advance(5 * time.Minute)

	f.staff.SendUndo(task, f.Clock.Now()).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeOutsideTaskDate)
}
