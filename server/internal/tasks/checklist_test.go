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
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

func TestChecklistListsTodayByArea(t *testing.T) {
	f := newFixture(t, 6)

	today := f.staff.LoadChecklist().Days[0]

	assert.Equal(t, localdate.Date("2027-01-11"), today.Date)
	assert.Equal(t, "2027-01-11T00:00:00+05:30", today.StartsAt.Format(time.RFC3339))
	var titles []string
	for _, task := range today.Tasks {
		titles = append(titles, task.Title)
	}
	assert.Equal(t, []string{"Task 1", "Task 5", "Task 2", "Task 6", "Task 3", "Task 4"}, titles)
}

func TestChecklistIsEmptyWithoutAssignments(t *testing.T) {
	server := apitest.NewServer(t)

	checklist := server.As(server.CreateTeam().Staff).LoadChecklist()

	assert.False(t, checklist.HasAssignments)
	require.Len(t, checklist.Days, 1)
	assert.Empty(t, checklist.Days[0].Tasks)
}

func TestChecklistIsForbiddenToManagers(t *testing.T) {
	f := newFixture(t, 1)

	f.As(f.team.Manager).Get("/tasks/today").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestChecklistNamesNextWorkingDayOnDayOff(t *testing.T) {
	f := newFixture(t, 2)
	f.Exec("UPDATE assignments SET weekdays = '{4}'")

	checklist := f.staff.LoadChecklist()

	assert.True(t, checklist.HasAssignments)
	assert.Empty(t, checklist.Days[0].Tasks)
	assert.Equal(t, localdate.Date("2027-01-14"), checklist.Days[1].Date)
	assert.Len(t, checklist.Days[1].Tasks, 2)
}

func TestChecklistLooksSevenDaysAhead(t *testing.T) {
	for startDate, expectedDayCount := range map[string]int{"2027-01-18": 2, "2027-01-19": 1} {
		t.Run(startDate, func(t *testing.T) {
			f := newFixture(t, 1)
			f.Exec("UPDATE assignments SET start_date = ?", startDate)

			assert.Len(t, f.staff.LoadChecklist().Days, expectedDayCount)
		})
	}
}

func TestChecklistIncludesEndDateOfAssignment(t *testing.T) {
	f := newFixture(t, 1)
	f.Exec("UPDATE assignments SET end_date = '2027-01-11'")

	checklist := f.staff.LoadChecklist()

	require.Len(t, checklist.Days, 1)
	assert.Len(t, checklist.Days[0].Tasks, 1)
}

func TestTemplateAssignedTwiceYieldsOneTask(t *testing.T) {
	f := newFixture(t, 3)
	f.AssignTaskSet(f.taskSet, f.team.Centre, nil)

	assert.Len(t, f.staff.LoadTodayTasks(), 3)
}

func TestPersonalAssignmentSkipsColleague(t *testing.T) {
	f := newFixture(t, 3)
	colleague := f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)

	assert.Empty(t, f.As(colleague).LoadTodayTasks())
}

func TestConcurrentFirstLoadsCreateOneSet(t *testing.T) {
	f := newFixture(t, 10)

	statusCounts := apitest.CountConcurrentStatuses(50, func(int) apitest.Response { return f.staff.Get("/tasks/today") })

	assert.Equal(t, map[int]int{http.StatusOK: 50}, statusCounts)
	assert.Equal(t, 10, f.CountRows("daily_tasks WHERE date = '2027-01-11'"))
	f.AssertProgressMatchesTasks()
}

func TestChecklistStatementCountIsIndependentOfTaskCount(t *testing.T) {
	small := newFixture(t, 10)
	large := createFixture(small.Server, small.CreateTeam(), 200)

	for _, load := range []string{"first load", "second load"} {
		smallCount := small.CountStatements(func() { small.staff.LoadChecklist() })
		largeCount := large.CountStatements(func() { large.staff.LoadChecklist() })

		assert.Equal(t, smallCount, largeCount, load)
	}
}

func TestRepeatedLoadChangesNoTask(t *testing.T) {
	f := newFixture(t, 3)

	firstChecklist := f.staff.LoadChecklist()

	assert.Equal(t, firstChecklist, f.staff.LoadChecklist())
}

func TestTaskLoadedAheadAcceptsCompletionOnItsDate(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadChecklist().Days[1].Tasks[0]
	f.Clock.Advance(24 * time.Hour)

	f.staff.SendCompletion(task, f.Clock.Now()).RequireStatus(http.StatusOK)

	assert.Equal(t, api.TaskStatusDone, f.staff.LoadTodayTasks()[0].Status)
	f.AssertProgressMatchesTasks()
}

func TestGetTaskIsLimitedToOwnerAndManagers(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	otherCentre := f.CreateCentre(f.team.Organisation, "Lakeside", "Asia/Kolkata")
	testCases := map[string]struct {
		caller         model.User
		expectedStatus int
	}{
		"owner":                         {f.team.Staff, http.StatusOK},
		"manager":                       {f.team.Manager, http.StatusOK},
		"admin":                         {f.team.Admin, http.StatusOK},
		"colleague":                     {f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi", f.team.Centre), http.StatusNotFound},
		"manager of another centre":     {f.CreateUser(f.team.Organisation, api.RoleManager, "Omar", otherCentre), http.StatusNotFound},
		"admin of another organisation": {f.CreateTeam().Admin, http.StatusNotFound},
	}

	for name, testCase := range testCases {
		assert.Equal(t, testCase.expectedStatus, f.As(testCase.caller).Get(getTaskPath(task)).Status, name)
	}
}

func TestGetCompletionPercentRoundsHalfUp(t *testing.T) {
	assert.Equal(t, 13, *tasks.GetCompletionPercent(1, 8))
	assert.Equal(t, 33, *tasks.GetCompletionPercent(1, 3))
	assert.Equal(t, 100, *tasks.GetCompletionPercent(199, 200))
}

func TestGetCompletionPercentIsNilWithoutTasks(t *testing.T) {
	assert.Nil(t, tasks.GetCompletionPercent(0, 0))
}
