package tasksets_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

// workload sends random concurrent writes to two centres that share a task set.
type workload struct {
	*fixture
	centreIDs    []uuid.UUID
	staffUsers   []model.User
	staffClients []*apitest.Client
}

func newWorkload(t *testing.T) workload {
	f := newFixture(t)
	otherCentre := f.CreateCentre(f.team.Organisation, "Lakeside", "Asia/Dubai")
	w := workload{fixture: f, centreIDs: []uuid.UUID{f.team.Centre.ID, otherCentre.ID}, staffUsers: []model.User{f.team.Staff}}
	for _, centre := range []model.Centre{f.team.Centre, otherCentre, otherCentre} {
		w.staffUsers = append(w.staffUsers, f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", centre))
	}
	for _, user := range w.staffUsers {
		w.staffClients = append(w.staffClients, f.As(user))
	}
	f.assign(api.AssignmentInput{CentreIDs: w.centreIDs})
	return w
}

func (w workload) changeTasks(random *rand.Rand, staff *apitest.Client) {
	for _, task := range staff.LoadTodayTasks() {
		send := staff.SendCompletion
		if random.IntN(2) == 0 {
			send = staff.SendUndo
		}
		send(task, apitest.StartTime.Add(-time.Duration(random.IntN(3600))*time.Second)).RequireStatus(http.StatusOK)
	}
}

func (w workload) replaceTemplate(random *rand.Rand) {
	body := buildUpdateInput(apitest.Decode[api.TaskSet](w.admin.Get(w.getSetPath())))
	body.Templates[random.IntN(len(body.Templates))].ID = nil
	w.admin.Put(w.getSetPath(), body).RequireStatus(http.StatusOK)
}

func (w workload) moveStaff(random *rand.Rand) {
	body := api.UserUpdateInput{ClientID: uuid.New(), CentreIDs: []uuid.UUID{pickElement(random, w.centreIDs)}}
	w.admin.Patch("/admin/users/"+pickElement(random, w.staffUsers).ID.String(), body).RequireStatus(http.StatusOK)
}

// toggleAbsence cancels the latest absence or creates one.
func (w workload) toggleAbsence(random *rand.Rand) {
	if absences := apitest.Decode[api.AbsenceList](w.admin.Get("/absences")).Items; len(absences) > 0 {
		w.admin.Delete("/absences/" + absences[0].ID.String()).RequireStatus(http.StatusNoContent)
		return
	}
	body := api.AbsenceInput{ClientID: uuid.New(), StartDate: today, EndDate: tomorrow}
	if random.IntN(3) == 0 {
		body.CentreID = new(pickElement(random, w.centreIDs))
	} else {
		body.UserID = new(pickElement(random, w.staffUsers).ID)
	}
	w.admin.Post("/absences", body).RequireStatus(http.StatusOK)
}

// runRound runs each kind of write on its own goroutine. A deadlock fails the test as a 500 reply.
func (w workload) runRound(seed uint64) {
	writers := []func(*rand.Rand){w.replaceTemplate, w.moveStaff, w.toggleAbsence}
	for _, staff := range slices.Repeat(w.staffClients, 2) {
		writers = append(writers, func(random *rand.Rand) { w.changeTasks(random, staff) })
	}
	var group sync.WaitGroup
	for index, write := range writers {
		group.Go(func() {
			random := rand.New(rand.NewPCG(seed, uint64(index)))
			for range 3 {
				write(random)
			}
		})
	}
	group.Wait()
}

type totals struct{ doneCount, totalCount int }

func (w workload) countTaskRows(condition string, arguments ...any) totals {
	source := "daily_tasks WHERE date = '" + today + "' AND " + condition
	doneCount := w.CountRows(source+" AND completed_at IS NOT NULL", arguments...)
	return totals{doneCount, doneCount + w.CountRows(source+" AND completed_at IS NULL AND removed_at IS NULL AND NOT excused", arguments...)}
}

func (w workload) assertTotalsMatchRows(t *testing.T) {
	w.AssertProgressMatchesTasks()
	for _, centreID := range w.centreIDs {
		expected := w.countTaskRows("centre_id = ?", centreID)
		dashboard := apitest.Decode[api.Dashboard](w.admin.Get("/dashboard?centreId=" + centreID.String()))
		assert.Equal(t, expected, totals{dashboard.DoneCount, dashboard.TotalCount}, "dashboard")

		var listed totals
		for _, employee := range apitest.Decode[api.EmployeeList](w.admin.Get("/employees?centreId=" + centreID.String())).Items {
			listed = totals{listed.doneCount + employee.DoneCount, listed.totalCount + employee.DoneCount + employee.PendingCount}
		}
		assert.Equal(t, expected, listed, "list")
	}
	for _, user := range w.staffUsers {
		expected := w.countTaskRows("user_id = ?", user.ID)
		detail := apitest.Decode[api.EmployeeTasks](w.admin.Get("/employees/" + user.ID.String() + "/tasks"))
		assert.Equal(t, expected, totals{detail.Employee.DoneCount, detail.Employee.DoneCount + detail.Employee.PendingCount}, "detail")
		assert.Len(t, detail.Tasks, expected.totalCount)
	}
}

// assertChecklistsAreCurrent asserts that no write was missed: another sync finds nothing to change.
func (w workload) assertChecklistsAreCurrent(t *testing.T) {
	for _, user := range w.staffUsers {
		changedDays, err := tasks.SyncDailyTasks(w.DB, database.UUIDArray{user.ID}, nil, w.Clock.Now())
		require.NoError(t, err)
		assert.Empty(t, changedDays)
	}
}

func pickElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}

func TestTotalsEqualTaskRowsAfterConcurrentWrites(t *testing.T) {
	w := newWorkload(t)

	for seed := range uint64(6) {
		w.runRound(seed)

		w.assertTotalsMatchRows(t)
		w.assertChecklistsAreCurrent(t)
		require.False(t, t.Failed(), "seed %d", seed)
	}
}
