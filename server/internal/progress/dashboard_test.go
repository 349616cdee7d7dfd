package progress_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func getDashboard(client *apitest.Client, query string) api.Dashboard {
	return apitest.Decode[api.Dashboard](client.Get("/dashboard?" + query))
}

func getCentreNames(dashboard api.Dashboard) []string {
	var names []string
	for _, centre := range dashboard.Centres {
		names = append(names, centre.Name)
	}
	return names
}

func TestDashboardSumsCentresLowestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(10)
	_, millYardStaff := server.CreateStaffedCentre(team, taskSet, "Mill Yard", "Asia/Kolkata")
	server.CreateCentre(team.Organisation, "Annexe", "Asia/Kolkata")
	server.CompleteFirstTasks(team.Staff, 9)
	server.CompleteFirstTasks(millYardStaff, 4)

	dashboard := getDashboard(server.As(team.Admin), "")

	assert.Equal(t, []int{13, 20, 65}, []int{dashboard.DoneCount, dashboard.TotalCount, *dashboard.CompletionPercent})
	assert.Equal(t, []int{1, 2}, []int{dashboard.OnTrackCount, dashboard.CentreCount})
	assert.Equal(t, []string{"Mill Yard", "Harbour Point", "Annexe"}, getCentreNames(dashboard))
	assert.Empty(t, dashboard.Areas)
}

func TestDashboardCountsStaffWhoNeverOpenedTheApp(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(4)

	assert.Equal(t, 4, getDashboard(server.As(team.Manager), "").TotalCount)
}

func TestDashboardComparesRoundedPercentWithThreshold(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(3)
	server.Exec("UPDATE centres SET on_track_threshold = 67")
	server.CompleteFirstTasks(team.Staff, 2)

	assert.Equal(t, 1, getDashboard(server.As(team.Manager), "").OnTrackCount)
}

func TestDashboardOfOneCentreListsAreas(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(2)
	server.CreateStaffedCentre(team, taskSet, "Mill Yard", "Asia/Kolkata")
	server.CompleteFirstTasks(team.Staff, 1)

	assert.Equal(t, []api.AreaProgress{
		{Area: api.AreaWashrooms, DoneCount: 1, TotalCount: 1, CompletionPercent: new(100)},
		{Area: api.AreaPantry, DoneCount: 0, TotalCount: 1, CompletionPercent: new(0)},
	}, getDashboard(server.As(team.Admin), "centreId="+team.Centre.ID.String()).Areas)
}

func TestDashboardUsesEachCentresOwnDate(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(2)
	_, newYorkStaff := server.CreateStaffedCentre(team, taskSet, "New York", "America/New_York")
	server.CompleteFirstTasks(newYorkStaff, 1)

	dashboard := getDashboard(server.As(team.Admin), "")

	assert.EqualValues(t, "2027-01-11", dashboard.Centres[0].Date)
	assert.EqualValues(t, "2027-01-10", dashboard.Centres[1].Date)
	assert.Equal(t, []int{1, 4}, []int{dashboard.DoneCount, dashboard.TotalCount})
}

func TestDashboardReadsPastDate(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(4)
	server.CompleteFirstTasks(team.Staff, 3)
	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, 3, getDashboard(server.As(team.Manager), "date=2027-01-11").DoneCount)
}

func TestFutureTasksCountInNoTotal(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(4)
	server.CompleteFirstTasks(team.Staff, 0)
	require.Equal(t, 4, server.CountRows("daily_tasks WHERE date = '2027-01-12'"))
	client := server.As(team.Manager)

	assert.Zero(t, getDashboard(client, "date=2027-01-12").TotalCount)
	assert.Zero(t, listEmployees(client, "date=2027-01-12").Items[0].TotalCount)
	assert.Empty(t, getEmployeeTasks(client, team.Staff, "date=2027-01-12").Tasks)
}

func TestDashboardLeavesClosedCentreOutOfTotals(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(4)
	server.MarkAbsent(team.Manager, "centreId", team.Centre.ID, "2027-01-11")

	dashboard := getDashboard(server.As(team.Manager), "")

	assert.True(t, dashboard.Centres[0].Closed)
	assert.Nil(t, dashboard.CompletionPercent)
	assert.Zero(t, dashboard.CentreCount)
}

func TestDashboardOmitsInactiveCentreWithNoTasks(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Exec("UPDATE centres SET active = false WHERE id = ?", server.CreateCentre(team.Organisation, "Annexe", "UTC").ID)

	assert.Equal(t, []string{"Harbour Point"}, getCentreNames(getDashboard(server.As(team.Admin), "")))
}

func TestDashboardCountsOnlyOpenIssues(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.InsertIssueRow(team, "Leak", apitest.StartTime, nil)
	server.InsertIssueRow(team, "Lamp", apitest.StartTime, &apitest.StartTime)

	assert.Equal(t, 1, getDashboard(server.As(team.Manager), "").OpenIssueCount)
}

func TestDashboardReportsSetupSteps(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	client := server.As(team.Admin)
	assert.Equal(t, api.SetupProgress{HasCentre: true, HasStaff: true}, getDashboard(client, "").Setup)

	taskSet, _ := server.CreateTaskSet(team, 1)
	server.AssignTaskSet(taskSet, team.Centre, nil)
	assert.True(t, getDashboard(client, "").Setup.HasAssignment)
}

func TestOrganisationWithNoCentreHasEmptyProgress(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Admin)
	server.Exec("DELETE FROM centre_members; DELETE FROM centres")

	assert.Equal(t, api.Dashboard{Centres: []api.CentreProgress{}, Areas: []api.AreaProgress{}}, getDashboard(client, ""))
	assert.Empty(t, listEmployees(client, "").Items)
}

func TestStatementCountIsIndependentOfCentreCount(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(2)
	client := server.As(team.Admin)
	countStatements := func() int {
		getDashboard(client, "")
		return server.CountStatements(func() {
			getDashboard(client, "")
			listEmployees(client, "")
		})
	}
	server.CreateStaffedCentre(team, taskSet, "Mill Yard", "UTC")
	expectedCount := countStatements()

	for index := range 10 {
		server.CreateStaffedCentre(team, taskSet, fmt.Sprint("Centre ", index), "UTC")
	}

	assert.Equal(t, expectedCount, countStatements())
}

func TestManagerSeesOnlyOwnCentres(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(2)
	server.CreateStaffedCentre(team, taskSet, "Mill Yard", "UTC")
	client := server.As(team.Manager)

	assert.Equal(t, []string{"Harbour Point"}, getCentreNames(getDashboard(client, "")))
	assert.Equal(t, []string{"Asha Nair"}, getNames(listEmployees(client, "")))
}

func TestProgressRejectsBadRequests(t *testing.T) {
	server := apitest.NewServer(t)
	team, otherTeam := server.CreateTeam(), server.CreateTeam()
	otherCentre := server.CreateCentre(team.Organisation, "Mill Yard", "UTC")
	manager := server.As(team.Manager)

	for _, path := range []string{"/dashboard", "/employees", "/employees/" + team.Staff.ID.String() + "/tasks"} {
		server.As(team.Staff).Get(path).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
		for _, centreID := range []uuid.UUID{otherCentre.ID, otherTeam.Centre.ID} {
			manager.Get(path+"?centreId="+centreID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
		for _, date := range []string{"2027-02-30", "11/01/2027", "0000-01-01", ""} {
			manager.Get(path+"?date="+date).RequireFieldError("date", api.FieldErrorInvalid)
		}
	}
}
