package tasksets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/localdate"
)

func (f *fixture) markAway(startDate, endDate localdate.Date) api.Absence {
	body := api.AbsenceInput{ClientID: uuid.New(), UserID: &f.team.Staff.ID, StartDate: startDate, EndDate: endDate}
	return apitest.Decode[api.Absence](f.manager.Post("/absences", body))
}

func (f *fixture) markClosed(startDate, endDate localdate.Date) {
	body := api.AbsenceInput{ClientID: uuid.New(), CentreID: &f.team.Centre.ID, StartDate: startDate, EndDate: endDate}
	f.manager.Post("/absences", body).RequireStatus(http.StatusOK)
}

func (f *fixture) cancelAbsence(absence api.Absence) {
	f.manager.Delete("/absences/" + absence.ID.String()).RequireStatus(http.StatusNoContent)
}

func TestAbsenceKeepsOnlyDoneTasksInTotals(t *testing.T) {
	f := newAssignedFixture(t)
	f.staff.SendCompletion(f.staff.LoadTodayTasks()[0], apitest.StartTime).RequireStatus(http.StatusOK)

	f.markAway(today, today)

	assert.Equal(t, []string{"Mop"}, f.listCountedTitles(today))
}

func TestChecklistReportsAbsenceAndSkipsItsDates(t *testing.T) {
	f := newAssignedFixture(t)
	f.markAway(today, "2027-01-13")
	f.markClosed("2027-01-14", "2027-01-14")

	checklist := f.staff.LoadChecklist()

	assert.Equal(t, new(api.AbsenceKindAway), checklist.Days[0].AbsenceKind)
	assert.Equal(t, localdate.Date("2027-01-15"), checklist.Days[1].Date)
}

func TestClosureAppliesToPastDate(t *testing.T) {
	f := newAssignedFixture(t)
	f.Clock.Advance(72 * time.Hour)

	f.markClosed(today, today)

	assert.Empty(t, f.listCountedTitles(today))
}

func TestCancellingPastAbsenceRestoresTasksGeneratedDuringIt(t *testing.T) {
	f := newAssignedFixture(t)
	absence := f.markAway(tomorrow, tomorrow)
	f.Clock.Advance(24 * time.Hour)
	require.Empty(t, f.staff.LoadTodayTasks())
	f.Clock.Advance(24 * time.Hour)

	f.cancelAbsence(absence)

	assert.Len(t, f.listCountedTitles(tomorrow), 3)
}

func TestCancellingOneOfTwoAbsencesKeepsTasksExcused(t *testing.T) {
	f := newAssignedFixture(t)
	f.markClosed(today, today)

	f.cancelAbsence(f.markAway(today, today))

	assert.Empty(t, f.listCountedTitles(today))
}

func TestCompletionDuringAbsenceCountsUntilUndone(t *testing.T) {
	f := newAssignedFixture(t)
	task := f.staff.LoadTodayTasks()[0]
	f.markAway(today, today)

	f.staff.SendCompletion(task, apitest.StartTime.Add(-time.Minute)).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"Mop"}, f.listCountedTitles(today))

	f.staff.SendUndo(task, apitest.StartTime).RequireStatus(http.StatusOK)
	assert.Empty(t, f.listCountedTitles(today))
}

func TestAbsenceRecordsWhoCreatedIt(t *testing.T) {
	absence := newFixture(t).markAway(today, today)

	assert.Equal(t, "Meera Shah", absence.CreatedByName)
	assert.Equal(t, "2027-01-11T10:00:00+05:30", absence.CreatedAt.Format(time.RFC3339))
}

func TestListAbsencesPagesPersonsAbsencesLatestFirst(t *testing.T) {
	f := newFixture(t)
	earlier, later := f.markAway(today, today), f.markAway(tomorrow, tomorrow)
	f.markClosed(today, today)
	f.cancelAbsence(f.markAway("2027-02-01", "2027-02-01"))
	path := "/absences?limit=1&userId=" + f.team.Staff.ID.String()

	firstPage := apitest.Decode[api.AbsenceList](f.manager.Get(path))
	secondPage := apitest.Decode[api.AbsenceList](f.manager.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Absence{later}, firstPage.Items)
	assert.Equal(t, api.AbsenceList{Items: []api.Absence{earlier}}, secondPage)
}

func TestAbsenceReplayCreatesNothing(t *testing.T) {
	f := newFixture(t)
	absence := f.markAway(today, today)

	response := f.manager.Post("/absences", api.AbsenceInput{ClientID: absence.ID, UserID: absence.UserID, StartDate: today, EndDate: today})

	assert.Equal(t, absence, apitest.Decode[api.Absence](response))
}

func TestCreateAbsenceNamesRejectedField(t *testing.T) {
	f := newFixture(t)
	send := func(userID, centreID *uuid.UUID, endDate localdate.Date) apitest.Response {
		return f.manager.Post("/absences", api.AbsenceInput{ClientID: uuid.New(), UserID: userID, CentreID: centreID, StartDate: today, EndDate: endDate})
	}

	send(nil, nil, today).RequireFieldError("userId", api.FieldErrorRequired)
	send(&f.team.Staff.ID, &f.team.Centre.ID, today).RequireFieldError("centreId", api.FieldErrorInvalid)
	send(&f.team.Staff.ID, nil, "2027-01-10").RequireFieldError("endDate", api.FieldErrorOutOfRange)
	send(&f.team.Staff.ID, nil, "2028-01-12").RequireFieldError("endDate", api.FieldErrorOutOfRange)
}

func TestAbsencesAreHiddenOutsideScope(t *testing.T) {
	f := newFixture(t)
	absence := f.markAway(today, today)
	otherManager := f.CreateUser(f.team.Organisation, api.RoleManager, "Omar Khan", f.createOtherCentre())

	for _, caller := range []*apitest.Client{f.As(otherManager), f.As(f.CreateTeam().Admin)} {
		assert.Empty(t, apitest.Decode[api.AbsenceList](caller.Get("/absences")).Items)
		caller.Get("/absences?userId=" + f.team.Staff.ID.String()).RequireStatus(http.StatusNotFound)
		caller.Delete("/absences/" + absence.ID.String()).RequireStatus(http.StatusNotFound)
		caller.Post("/absences", api.AbsenceInput{ClientID: uuid.New(), CentreID: &f.team.Centre.ID, StartDate: today, EndDate: today}).
			RequireStatus(http.StatusNotFound)
	}
}
