package tasksets_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func renameFirstTask(body *api.TaskSetUpdateInput) { body.Templates[0].Title = "Scrub" }

func removeFirstTask(body *api.TaskSetUpdateInput) { body.Templates = body.Templates[1:] }

func requirePhotoOnFirstTask(body *api.TaskSetUpdateInput) { body.Templates[0].PhotoRequired = true }

func TestEditUpdatesPendingTasksOfTodayAndLater(t *testing.T) {
	f := newAssignedFixture(t)
	f.staff.LoadChecklist()

	f.editSet(renameFirstTask)

	assert.Equal(t, []string{"Scrub", "Restock", "Wipe"}, f.listCountedTitles(today))
	assert.Equal(t, []string{"Scrub", "Restock", "Wipe"}, f.listCountedTitles(tomorrow))
}

func TestEditAddsTaskToTodayAndLater(t *testing.T) {
	f := newAssignedFixture(t)
	f.staff.LoadChecklist()

	f.editSet(func(body *api.TaskSetUpdateInput) {
		body.Templates = append(body.Templates, api.TaskTemplateInput{Area: api.AreaPantry, Title: "Dust"})
	})

	assert.Contains(t, f.listCountedTitles(today), "Dust")
	assert.Contains(t, f.listCountedTitles(tomorrow), "Dust")
}

func TestEditReordersPendingTasks(t *testing.T) {
	f := newAssignedFixture(t)

	f.editSet(func(body *api.TaskSetUpdateInput) { slices.Reverse(body.Templates) })

	assert.Equal(t, []string{"Wipe", "Restock", "Mop"}, f.listCountedTitles(today))
}

func TestEditLeavesDoneTaskUnchanged(t *testing.T) {
	f := newAssignedFixture(t)
	doneTask := apitest.Decode[api.DailyTask](f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime))

	f.editSet(renameFirstTask)

	assert.Equal(t, doneTask, f.staff.LoadTodayTasks()[0])
}

func TestEditLeavesPastDateUnchanged(t *testing.T) {
	f := newAssignedFixture(t)
	f.Clock.Advance(14 * time.Hour)

	f.editSet(removeFirstTask)

	assert.Equal(t, []string{"Mop", "Restock", "Wipe"}, f.listCountedTitles(today))
}

func TestEditSoftDeletesUnassignedPendingTask(t *testing.T) {
	f := newAssignedFixture(t)
	task := f.staff.LoadTodayTasks()[0]

	f.editSet(removeFirstTask)

	assert.Equal(t, []string{"Restock", "Wipe"}, f.listCountedTitles(today))
	assert.Equal(t, 1, f.CountRows("daily_tasks WHERE id = ? AND removed_at IS NOT NULL", task.ID))
}

func TestAssigningAgainRestoresSameTask(t *testing.T) {
	f := newAssignedFixture(t)
	task := f.staff.LoadTodayTasks()[0]
	f.manager.Delete("/assignments/" + f.listAssignments()[0].ID.String()).RequireStatus(http.StatusNoContent)
	require.Empty(t, f.listCountedTitles(today))

	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID})

	assert.Equal(t, task.ID, f.staff.LoadTodayTasks()[0].ID)
}

func TestQueuedCompletionRestoresSoftDeletedTask(t *testing.T) {
	f := newAssignedFixture(t)
	task := f.staff.LoadTodayTasks()[0]
	f.editSet(removeFirstTask)

	f.staff.SendCompletion(task, apitest.StartTime).RequireStatus(http.StatusOK)

	assert.Contains(t, f.listCountedTitles(today), "Mop")
}

func TestUndoRemovesTaskThatIsNoLongerAssigned(t *testing.T) {
	f := newAssignedFixture(t)
	task := f.staff.LoadTodayTasks()[0]
	f.staff.SendCompletion(task, apitest.StartTime.Add(-time.Minute)).RequireStatus(http.StatusOK)
	f.editSet(removeFirstTask)

	f.staff.SendUndo(task, apitest.StartTime).RequireStatus(http.StatusOK)

	assert.NotContains(t, f.listCountedTitles(today), "Mop")
}

func TestUndoTakesCurrentTemplateValues(t *testing.T) {
	f := newAssignedFixture(t)
	task := f.staff.LoadTodayTasks()[0]
	f.staff.SendCompletion(task, apitest.StartTime.Add(-time.Minute)).RequireStatus(http.StatusOK)
	f.editSet(renameFirstTask)

	assert.Equal(t, "Scrub", apitest.Decode[api.DailyTask](f.staff.SendUndo(task, apitest.StartTime)).Title)
}

func TestCompletionBeforePhotoRequirementNeedsNoPhoto(t *testing.T) {
	f := newAssignedFixture(t)
	f.editSet(requirePhotoOnFirstTask)

	f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime.Add(-time.Minute)).RequireStatus(http.StatusOK)
}

func TestLaterSaveKeepsTimeOfPhotoRequirement(t *testing.T) {
	f := newAssignedFixture(t)
	f.editSet(requirePhotoOnFirstTask)
	f.Clock.Advance(time.Hour)
	f.editSet(renameFirstTask)

	response := f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePhotoRequired)
}

func TestNewPhotoRequiredTaskRejectsBackdatedCompletion(t *testing.T) {
	f := newAssignedFixture(t)
	f.editSet(func(body *api.TaskSetUpdateInput) {
		body.Templates = []api.TaskTemplateInput{{Area: api.AreaPantry, Title: "Dust", PhotoRequired: true}}
	})

	response := f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime.Add(-time.Hour))

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePhotoRequired)
}

func TestEditAlertsAndNotifiesStaff(t *testing.T) {
	f := newAssignedFixture(t)
	initialAlertCount, stream := f.countAlerts(), f.OpenStream(f.team.Staff)

	f.editSet(renameFirstTask)

	assert.Equal(t, initialAlertCount+1, f.countAlerts())
	stream.WaitForEvent(api.EventTypeTasks)
}

func TestRenamingSetAlertsNobody(t *testing.T) {
	f := newAssignedFixture(t)
	initialAlertCount := f.countAlerts()

	f.editSet(func(body *api.TaskSetUpdateInput) { body.Name = "Morning round" })

	assert.Equal(t, initialAlertCount, f.countAlerts())
}
