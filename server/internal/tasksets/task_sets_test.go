package tasksets_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/localdate"
)

func TestCreateTaskSetTrimsText(t *testing.T) {
	f := newFixture(t)
	body := buildTaskSetInput("  फ़र्श पोछें \n")
	body.Name = " Night shift "

	taskSet := apitest.Decode[api.TaskSet](f.manager.Post("/task-sets", body))

	assert.Equal(t, "Night shift", taskSet.Name)
	assert.Equal(t, "फ़र्श पोछें", taskSet.Templates[0].Title)
}

func TestCreateTaskSetNamesRejectedField(t *testing.T) {
	f := newFixture(t)

	f.manager.Post("/task-sets", buildTaskSetInput()).RequireFieldError("templates", api.FieldErrorRequired)
	f.manager.Post("/task-sets", buildTaskSetInput(slices.Repeat([]string{"Mop"}, 201)...)).RequireFieldError("templates", api.FieldErrorTooLong)
	f.manager.Post("/task-sets", buildTaskSetInput("Mop", " ")).RequireFieldError("templates.1.title", api.FieldErrorRequired)
	f.manager.Post("/task-sets", buildTaskSetInput(strings.Repeat("क", 81))).RequireFieldError("templates.0.title", api.FieldErrorTooLong)
}

func TestCreateTaskSetReplayReturnsExistingSet(t *testing.T) {
	f := newFixture(t)
	body := buildTaskSetInput("Mop")
	created := apitest.Decode[api.TaskSet](f.manager.Post("/task-sets", body))

	assert.Equal(t, created, apitest.Decode[api.TaskSet](f.manager.Post("/task-sets", body)))
}

func TestCreateTaskSetCopiesTemplatesOfAnotherSet(t *testing.T) {
	f := newFixture(t)
	body := api.TaskSetInput{ClientID: uuid.New(), Name: "Copy", Templates: buildUpdateInput(f.taskSet).Templates}

	duplicate := apitest.Decode[api.TaskSet](f.manager.Post("/task-sets", body))

	assert.NotEqual(t, f.taskSet.Templates[0].ID, duplicate.Templates[0].ID)
	assert.Equal(t, f.taskSet, apitest.Decode[api.TaskSet](f.manager.Get(f.getSetPath())))
}

func TestUpdateTaskSetTreatsRepeatedIDAsNewTemplate(t *testing.T) {
	f := newFixture(t)

	f.editSet(func(body *api.TaskSetUpdateInput) { body.Templates = append(body.Templates, body.Templates[0]) })

	assert.Len(t, f.taskSet.Templates, 4)
}

func TestConcurrentSavesOfOneVersionHaveOneWinner(t *testing.T) {
	f := newFixture(t)

	statusCounts := apitest.CountConcurrentStatuses(5, func(int) apitest.Response {
		return f.manager.Put(f.getSetPath(), buildUpdateInput(f.taskSet))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, statusCounts)
}

func TestUpdateTaskSetReplayIsNotAConflict(t *testing.T) {
	f := newFixture(t)
	body := buildUpdateInput(f.taskSet)
	f.manager.Put(f.getSetPath(), body).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, apitest.Decode[api.TaskSet](f.manager.Put(f.getSetPath(), body)).Version)
}

func TestManagerCannotChangeSetAssignedElsewhere(t *testing.T) {
	f := newFixture(t)
	f.assign(api.AssignmentInput{CentreID: new(f.createOtherCentre().ID)})

	assert.False(t, f.listSummaries()[0].CanEdit)
	f.manager.Put(f.getSetPath(), buildUpdateInput(f.taskSet)).RequireError(http.StatusForbidden, api.ErrorCodeTaskSetAssignedElsewhere)
	f.manager.Delete(f.getSetPath()).RequireError(http.StatusForbidden, api.ErrorCodeTaskSetAssignedElsewhere)
}

func TestManagerCanEditSetAfterOutsideAssignmentExpires(t *testing.T) {
	f := newFixture(t)
	f.assign(api.AssignmentInput{CentreID: new(f.createOtherCentre().ID), EndDate: new(localdate.Date("2027-01-10"))})
	require.False(t, f.listSummaries()[0].CanEdit)

	f.Clock.Advance(time.Hour)

	assert.True(t, f.listSummaries()[0].CanEdit)
}

func TestListTaskSetsSummarisesCallersCentres(t *testing.T) {
	f := newFixture(t)
	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID, Weekdays: &api.Weekdays{3, 1}})
	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID, UserIDs: []uuid.UUID{f.team.Staff.ID}, Weekdays: &api.Weekdays{1, 2}})
	f.assign(api.AssignmentInput{CentreID: new(f.createOtherCentre().ID)})

	assert.Equal(t, []api.TaskSetSummary{{
		ID: f.taskSet.ID, Name: "Housekeeping", Version: 1, UpdatedAt: f.taskSet.UpdatedAt, TaskCount: 3,
		AreaCounts:       []api.AreaCount{{Area: api.AreaWashrooms, TaskCount: 3}},
		WholeCentreCount: 1, PersonCount: 1, Weekdays: api.Weekdays{1, 2, 3},
	}}, f.listSummaries())
}

func TestTaskSetsAreForbiddenToStaff(t *testing.T) {
	f := newFixture(t)

	f.staff.Get("/task-sets").RequireStatus(http.StatusForbidden)
	f.staff.Post("/task-sets", buildTaskSetInput("Mop")).RequireStatus(http.StatusForbidden)
}

func TestTaskSetIsHiddenFromOtherOrganisation(t *testing.T) {
	f := newFixture(t)
	otherAdmin := f.As(f.CreateTeam().Admin)

	assert.Empty(t, apitest.Decode[api.TaskSetList](otherAdmin.Get("/task-sets")).Items)
	otherAdmin.Get(f.getSetPath()).RequireStatus(http.StatusNotFound)
	otherAdmin.Put(f.getSetPath(), buildUpdateInput(f.taskSet)).RequireStatus(http.StatusNotFound)
	otherAdmin.Delete(f.getSetPath()).RequireStatus(http.StatusNotFound)
}

func TestDeleteTaskSetKeepsOnlyDoneTasks(t *testing.T) {
	f := newAssignedFixture(t)
	f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime).RequireStatus(http.StatusOK)

	f.manager.Delete(f.getSetPath()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listSummaries())
	assert.Equal(t, []string{"Mop"}, f.listCountedTitles(today))
	assert.Empty(t, f.listCountedTitles(tomorrow))
}

func TestDeleteTaskSetIsIdempotent(t *testing.T) {
	f := newFixture(t)
	f.manager.Delete(f.getSetPath()).RequireStatus(http.StatusNoContent)

	f.manager.Delete(f.getSetPath()).RequireStatus(http.StatusNoContent)
}
