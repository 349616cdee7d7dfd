package tasks_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

func (f fixture) generateDailyTasks() {
	require.NoError(f.T, f.App.Services.Tasks.GenerateDailyTasks(f.T.Context()))
}

func TestGenerateDailyTasksCountsStaffWhoNeverOpenTheApp(t *testing.T) {
	f := newFixture(t, 4)

	f.generateDailyTasks()

	assert.Equal(t, 1, f.CountRows("daily_progress WHERE date = '2027-01-11' AND total_count = 4"))
}

func TestGenerateDailyTasksSkipsManagersAndDisabledStaff(t *testing.T) {
	f := newFixture(t, 1)
	f.AssignTaskSet(f.taskSet, f.team.Centre, nil)
	f.Exec("UPDATE users SET active = false WHERE id = ?", f.team.Staff.ID)

	f.generateDailyTasks()

	assert.Zero(t, f.CountRows("daily_tasks"))
}

func TestGenerateDailyTasksWaitsForCentreMidnight(t *testing.T) {
	f := newFixture(t, 1)
	f.Clock.Set(time.Date(2027, time.January, 11, 18, 29, 0, 0, time.UTC))
	f.generateDailyTasks()
	require.Zero(t, f.CountRows("daily_tasks WHERE date = '2027-01-12'"))

	f.Clock.Advance(time.Minute)
	f.generateDailyTasks()

	assert.Equal(t, 1, f.CountRows("daily_tasks WHERE date = '2027-01-12'"))
}

func TestGenerateDailyTasksRunsOneStatementWhenNothingIsDue(t *testing.T) {
	f := newFixture(t, 1)
	f.generateDailyTasks()

	assert.Equal(t, 1, f.CountStatements(f.generateDailyTasks))
}

func TestGenerateDailyTasksSkipsPastDates(t *testing.T) {
	f := newFixture(t, 1)
	f.generateDailyTasks()
	f.Clock.Advance(72 * time.Hour)

	f.generateDailyTasks()

	assert.Zero(t, f.CountRows("daily_tasks WHERE date NOT IN ('2027-01-11', '2027-01-14')"))
}

func TestGenerateDailyTasksContinuesAfterFailingCentre(t *testing.T) {
	failing := newFixture(t, 1)
	workingTeam := failing.team
	workingTeam.Centre = failing.CreateCentre(failing.team.Organisation, "Lakeside", "Asia/Kolkata")
	workingTeam.Staff = failing.CreateUser(failing.team.Organisation, api.RoleStaff, "Ravi Kumar", workingTeam.Centre)
	working := createFixture(failing.Server, workingTeam, 1)
	failing.Exec(fmt.Sprintf("ALTER TABLE daily_tasks ADD CONSTRAINT rejects_centre CHECK (centre_id <> '%s')", failing.team.Centre.ID))
	t.Cleanup(func() { failing.Exec("ALTER TABLE daily_tasks DROP CONSTRAINT rejects_centre") })

	err := failing.App.Services.Tasks.GenerateDailyTasks(t.Context())

	assert.ErrorContains(t, err, failing.team.Centre.ID.String())
	assert.Equal(t, 1, working.CountRows("daily_tasks WHERE centre_id = ?", working.team.Centre.ID))
}

func TestEnsureCurrentDaysGeneratesOnce(t *testing.T) {
	f := newFixture(t, 2)
	ensureCurrentDays := func() {
		_, err := tasks.EnsureCurrentDays(f.App.Services.Tasks.DB, []model.Centre{f.team.Centre}, apitest.StartTime)
		require.NoError(t, err)
	}

	ensureCurrentDays()

	assert.Equal(t, 2, f.CountRows("daily_tasks"))
	assert.Equal(t, 1, f.CountStatements(ensureCurrentDays))
}
