package progress_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

func listEmployees(client *apitest.Client, query string) api.EmployeeList {
	return apitest.Decode[api.EmployeeList](client.Get("/employees?" + query))
}

func getEmployeeTasks(client *apitest.Client, user model.User, query string) api.EmployeeTasks {
	return apitest.Decode[api.EmployeeTasks](client.Get("/employees/" + user.ID.String() + "/tasks?" + query))
}

func getNames(list api.EmployeeList) []string {
	var names []string
	for _, employee := range list.Items {
		names = append(names, employee.DisplayName)
	}
	return names
}

// createMixedTeam gives Asha 3 of 4, bala 4 of 10, Chitra 3 of 4 and Dev no tasks.
func createMixedTeam(server *apitest.Server) apitest.Team {
	team, _ := server.CreateTeamWithTasks(4)
	annexe := server.CreateCentre(team.Organisation, "Annexe", "Asia/Kolkata")
	bala := server.CreateUser(team.Organisation, api.RoleStaff, "bala", annexe)
	chitra := server.CreateUser(team.Organisation, api.RoleStaff, "Chitra", team.Centre)
	server.CreateUser(team.Organisation, api.RoleStaff, "Dev", annexe)
	largeSet, _ := server.CreateTaskSet(team, 10)
	server.AssignTaskSet(largeSet, annexe, &bala.ID)
	server.CompleteFirstTasks(team.Staff, 3)
	server.CompleteFirstTasks(bala, 4)
	server.CompleteFirstTasks(chitra, 3)
	return team
}

func TestListEmployeesPagesThroughEverySort(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(createMixedTeam(server).Admin)

	for query, expectedNames := range map[string][]string{
		"":                           {"bala", "Asha Nair", "Chitra", "Dev"},
		"sort=completion&order=desc": {"Asha Nair", "Chitra", "bala", "Dev"},
		"sort=name":                  {"Asha Nair", "bala", "Chitra", "Dev"},
		"sort=name&order=desc":       {"Dev", "Chitra", "bala", "Asha Nair"},
		"sort=centre":                {"bala", "Dev", "Asha Nair", "Chitra"},
		"sort=centre&order=desc":     {"Asha Nair", "Chitra", "bala", "Dev"},
		"sort=done":                  {"Asha Nair", "Chitra", "bala", "Dev"},
		"sort=done&order=desc":       {"bala", "Asha Nair", "Chitra", "Dev"},
		"sort=pending":               {"Asha Nair", "Chitra", "bala", "Dev"},
		"sort=pending&order=desc":    {"bala", "Asha Nair", "Chitra", "Dev"},
	} {
		page := listEmployees(client, "limit=1&"+query)
		names := getNames(page)
		for page.NextCursor != nil && len(names) <= len(expectedNames) {
			page = listEmployees(client, "limit=1&cursor="+*page.NextCursor+"&"+query)
			names = append(names, getNames(page)...)
		}
		assert.Equal(t, expectedNames, names, query)
	}
}

func TestListEmployeesSearchesNamesLiterally(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(createMixedTeam(server).Admin)

	for search, expectedNames := range map[string][]string{
		" ASHA ": {"Asha Nair"}, "nair  ash": {"Asha Nair"}, "%": nil, "_": nil, "' OR ''='": nil, "?": nil,
	} {
		list := listEmployees(client, "search="+url.QueryEscape(search))
		assert.Equal(t, expectedNames, getNames(list), search)
		assert.Equal(t, 3, list.WorkingCount)
	}
}

func TestListEmployeesRejectsBadCursor(t *testing.T) {
	server := apitest.NewServer(t)

	server.As(server.CreateTeam().Manager).Get("/employees?cursor=x").RequireFieldError("cursor", api.FieldErrorInvalid)
}

func TestEmployeeDetailMatchesListRow(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(createMixedTeam(server).Admin)

	for _, employee := range listEmployees(client, "").Items {
		detail := getEmployeeTasks(client, model.User{ID: employee.ID}, "")
		assert.Equal(t, employee, detail.Employee)
		assert.Len(t, detail.Tasks, employee.TotalCount)
	}
}

func TestAwayEmployeeKeepsOnlyDoneTasks(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(4)
	server.CompleteFirstTasks(team.Staff, 1)
	server.MarkAbsent(team.Manager, "userId", team.Staff.ID, "2027-01-11")
	client := server.As(team.Manager)

	employee := listEmployees(client, "").Items[0]

	assert.Equal(t, new(api.AbsenceKindAway), employee.AbsenceKind)
	assert.Equal(t, []int{1, 0}, []int{employee.DoneCount, employee.PendingCount})
	assert.Equal(t, employee, getEmployeeTasks(client, team.Staff, "").Employee)
}

func TestDisabledEmployeeIsListedOnlyOnWorkedDates(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(4)
	server.CompleteFirstTasks(team.Staff, 1)
	server.Exec("UPDATE users SET active = false WHERE id = ?", team.Staff.ID)
	client := server.As(team.Manager)

	assert.Equal(t, []string{"Asha Nair"}, getNames(listEmployees(client, "date=2027-01-11")))
	assert.Empty(t, listEmployees(client, "date=2027-01-10").Items)
	assert.Empty(t, getEmployeeTasks(client, team.Staff, "date=2027-01-10").Tasks)
}

// createMovedEmployee moves team.Staff to Mill Yard after 1 of 4 tasks.
func createMovedEmployee(server *apitest.Server) apitest.Team {
	team, taskSet := server.CreateTeamWithTasks(4)
	millYard := server.CreateCentre(team.Organisation, "Mill Yard", "Asia/Kolkata")
	server.AssignTaskSet(taskSet, millYard, nil)
	server.CompleteFirstTasks(team.Staff, 1)
	server.MoveUser(team, team.Staff, millYard)
	return team
}

func TestMovedEmployeeHasOneRowAtNewCentre(t *testing.T) {
	server := apitest.NewServer(t)
	team := createMovedEmployee(server)

	list := listEmployees(server.As(team.Admin), "")

	require.Len(t, list.Items, 1)
	assert.Equal(t, "Mill Yard", list.Items[0].CentreName)
	assert.Equal(t, []int{1, 4, 1}, []int{list.Items[0].DoneCount, list.Items[0].TotalCount, list.WorkingCount})
}

func TestMovedEmployeeShowsOnlyWorkInView(t *testing.T) {
	server := apitest.NewServer(t)
	team := createMovedEmployee(server)

	for query, user := range map[string]model.User{"": team.Manager, "centreId=" + team.Centre.ID.String(): team.Admin} {
		detail := getEmployeeTasks(server.As(user), team.Staff, query)
		assert.Len(t, detail.Tasks, 1)
		assert.Equal(t, listEmployees(server.As(user), query).Items[0], detail.Employee)
	}
}

func TestEmployeeOutsideScopeIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(1)
	_, otherCentreStaff := server.CreateStaffedCentre(team, taskSet, "Mill Yard", "UTC")

	for _, userID := range []uuid.UUID{otherCentreStaff.ID, server.CreateTeam().Staff.ID, uuid.New()} {
		server.As(team.Manager).Get("/employees/"+userID.String()+"/tasks").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestLateEveningTickShowsInCentreTime(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(1)
	newYork, staff := server.CreateStaffedCentre(team, taskSet, "New York", "America/New_York")
	manager := server.CreateUser(team.Organisation, api.RoleManager, "Kolkata manager", team.Centre, newYork)
	server.Clock.Set(time.Date(2027, time.January, 12, 4, 56, 0, 0, time.UTC))
	server.CompleteFirstTasks(staff, 1)

	detail := getEmployeeTasks(server.As(manager), staff, "")

	assert.EqualValues(t, "2027-01-11", detail.Today)
	assert.EqualValues(t, "2027-01-11", detail.Employee.Date)
	assert.Equal(t, "2027-01-11T23:56:00-05:00", detail.Tasks[0].CompletedAt.Format(time.RFC3339))
}
