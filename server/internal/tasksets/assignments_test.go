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

func TestAssignToPersonGeneratesTodayAndAlerts(t *testing.T) {
	f := newFixture(t)
	f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)

	assignments := f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID, UserIDs: []uuid.UUID{f.team.Staff.ID, f.team.Staff.ID}})

	require.Len(t, assignments, 1)
	assert.Equal(t, new("Asha Nair"), assignments[0].UserName)
	assert.Len(t, f.listCountedTitles(today), 3)
	assert.Equal(t, 1, f.CountRows("alerts"))
}

func TestWholeCentreAssignmentCoversStaffWhoJoinLater(t *testing.T) {
	f := newAssignedFixture(t)

	newStaff := f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)

	assert.Len(t, f.As(newStaff).LoadTodayTasks(), 3)
}

func TestAssignToSeveralCentresStartsOnEachCurrentDate(t *testing.T) {
	f := newFixture(t)

	assignments := f.assign(api.AssignmentInput{CentreIDs: []uuid.UUID{f.team.Centre.ID, f.createOtherCentre().ID}})

	assert.Equal(t, localdate.Date("2027-01-11"), assignments[0].StartDate)
	assert.Equal(t, localdate.Date("2027-01-10"), assignments[1].StartDate)
}

func TestAssigningTwiceKeepsOneAssignmentAndOneAlert(t *testing.T) {
	f := newAssignedFixture(t)
	f.Clock.Advance(48 * time.Hour)

	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID})

	assert.Len(t, f.listAssignments(), 1)
	assert.Equal(t, 1, f.countAlerts())
}

func TestAssigningOtherWeekdaysReplacesAssignment(t *testing.T) {
	f := newAssignedFixture(t)
	f.staff.LoadChecklist()

	replacements := f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID, Weekdays: &api.Weekdays{1}})

	assert.Equal(t, replacements, f.listAssignments())
	assert.Empty(t, f.listCountedTitles(tomorrow))
}

func TestAssigningOtherDatesKeepsAssignment(t *testing.T) {
	f := newAssignedFixture(t)

	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID, EndDate: new(localdate.Date("2027-01-31"))})

	assert.Len(t, f.listAssignments(), 2)
}

func TestAssignmentReplayDoesNotReviveEndedAssignment(t *testing.T) {
	f := newFixture(t)
	body := api.AssignmentInput{ClientID: uuid.New(), CentreID: &f.team.Centre.ID}
	created := apitest.Decode[api.AssignmentList](f.manager.Post(f.getSetPath()+"/assignments", body))
	f.manager.Delete("/assignments/" + created.Items[0].ID.String()).RequireStatus(http.StatusNoContent)

	replayed := apitest.Decode[api.AssignmentList](f.manager.Post(f.getSetPath()+"/assignments", body))

	assert.Equal(t, created, replayed)
	assert.Empty(t, f.listAssignments())
}

func TestAssignNamesRejectedField(t *testing.T) {
	f := newFixture(t)
	centreID := f.team.Centre.ID
	testCases := []struct {
		body           map[string]any
		expectedField  string
		expectedReason api.FieldError
	}{
		{map[string]any{}, "centreId", api.FieldErrorRequired},
		{map[string]any{"centreId": centreID, "userIds": []string{}}, "userIds", api.FieldErrorRequired},
		{map[string]any{"centreId": centreID, "userIds": []uuid.UUID{f.team.Manager.ID}}, "userIds", api.FieldErrorInvalid},
		{map[string]any{"centreId": centreID, "userIds": []uuid.UUID{f.CreateTeam().Staff.ID}}, "userIds", api.FieldErrorInvalid},
		{map[string]any{"centreId": centreID, "weekdays": []int{}}, "weekdays", api.FieldErrorRequired},
		{map[string]any{"centreId": centreID, "startDate": "2027-02-02", "endDate": "2027-02-01"}, "endDate", api.FieldErrorOutOfRange},
		{map[string]any{"centreId": centreID, "startDate": "2027-01-01", "endDate": "2027-01-10"}, "endDate", api.FieldErrorOutOfRange},
	}

	for _, testCase := range testCases {
		testCase.body["clientId"] = uuid.New()
		f.manager.Post(f.getSetPath()+"/assignments", testCase.body).RequireFieldError(testCase.expectedField, testCase.expectedReason)
	}
}

func TestManagerCannotAssignOutsideOwnCentres(t *testing.T) {
	f := newFixture(t)

	response := f.sendAssignment(f.manager, api.AssignmentInput{CentreIDs: []uuid.UUID{f.team.Centre.ID, f.createOtherCentre().ID}})

	response.RequireStatus(http.StatusNotFound)
	assert.Zero(t, f.CountRows("assignments"))
}

func TestAssignmentOutsideOwnCentresIsHidden(t *testing.T) {
	f := newFixture(t)
	assignment := f.assign(api.AssignmentInput{CentreID: new(f.createOtherCentre().ID)})[0]

	assert.Empty(t, f.listAssignments())
	f.manager.Delete("/assignments/" + assignment.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestListAssignmentsPagesByCentreAndName(t *testing.T) {
	f := newAssignedFixture(t)
	colleague := f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)
	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID, UserIDs: []uuid.UUID{colleague.ID, f.team.Staff.ID}})

	var userNames []*string
	for query := "?limit=1"; query != ""; {
		page := apitest.Decode[api.AssignmentList](f.manager.Get(f.getSetPath() + "/assignments" + query))
		userNames, query = append(userNames, page.Items[0].UserName), ""
		if page.NextCursor != nil {
			query = "?limit=1&cursor=" + *page.NextCursor
		}
	}

	assert.Equal(t, []*string{nil, new("Asha Nair"), new("Ravi Kumar")}, userNames)
}
