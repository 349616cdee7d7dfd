package reports_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

const (
	oneDay    = 24 * time.Hour
	weekQuery = "startDate=2027-01-11&endDate=2027-01-17"
)

func getSummary(client *apitest.Client, query string) api.ReportSummary {
	return apitest.Decode[api.ReportSummary](client.Get("/reports/summary?" + query))
}

// workThreeDays ticks 3, 1 and 2 of 4 tasks from 11 January, and leaves the clock on the third day.
func workThreeDays(server *apitest.Server) apitest.Team {
	team, _ := server.CreateTeamWithTasks(4)
	for index, doneCount := range []int{3, 1, 2} {
		server.Clock.Set(apitest.StartTime.Add(time.Duration(index) * oneDay))
		server.CompleteFirstTasks(team.Staff, doneCount)
	}
	return team
}

func describeMissedTasks(summary api.ReportSummary) []string {
	var descriptions []string
	for _, task := range summary.MostMissedTasks {
		descriptions = append(descriptions, fmt.Sprintf("%s: %d of %d", task.Title, task.MissedCount, task.TotalCount))
	}
	return descriptions
}

func TestSummaryListsEveryDateAndCountsNoFutureTask(t *testing.T) {
	server := apitest.NewServer(t)
	team := workThreeDays(server)

	summary := getSummary(server.As(team.Manager), "startDate=2027-01-10&endDate=2027-01-14")

	assert.Equal(t, []api.DayProgress{
		{Date: "2027-01-10"},
		{Date: "2027-01-11", DoneCount: 3, TotalCount: 4, CompletionPercent: new(75)},
		{Date: "2027-01-12", DoneCount: 1, TotalCount: 4, CompletionPercent: new(25)},
		{Date: "2027-01-13", DoneCount: 2, TotalCount: 4, CompletionPercent: new(50)},
		{Date: "2027-01-14"},
	}, summary.Days)
	assert.Equal(t, []int{6, 12, 50}, []int{summary.DoneCount, summary.TotalCount, *summary.CompletionPercent})
}

func TestMostMissedTasksLeaveOutToday(t *testing.T) {
	server := apitest.NewServer(t)
	team := workThreeDays(server)

	summary := getSummary(server.As(team.Manager), weekQuery)

	assert.Equal(t, []string{"Task 4: 2 of 2", "Task 2: 1 of 2", "Task 3: 1 of 2"}, describeMissedTasks(summary))
}

func TestMostMissedTasksLeaveOutAwayDays(t *testing.T) {
	server := apitest.NewServer(t)
	team := workThreeDays(server)
	server.MarkAbsent(team.Manager, "userId", team.Staff.ID, "2027-01-12")

	assert.Equal(t, []string{"Task 4: 1 of 1"}, describeMissedTasks(getSummary(server.As(team.Manager), weekQuery)))
}

func TestSummaryTakesMedianOfIssuesResolvedInRange(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	rangeStart := apitest.StartTime.Add(-10 * time.Hour)
	for _, duration := range []time.Duration{time.Hour, 2 * time.Hour, 5 * time.Hour, 40 * oneDay} {
		server.InsertIssueRow(team, "In range", rangeStart.Add(-duration), &rangeStart)
	}
	server.InsertIssueRow(team, "Resolved earlier", rangeStart.Add(-time.Hour), new(rangeStart.Add(-time.Second)))
	server.InsertIssueRow(team, "Open", rangeStart, nil)

	summary := getSummary(server.As(team.Manager), weekQuery)

	assert.Equal(t, 4, summary.ResolvedIssueCount)
	assert.Equal(t, new(210), summary.MedianResolutionMinutes)
}

func TestSummaryHasThresholdOnlyIfCentresShareIt(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	annexe := server.CreateCentre(team.Organisation, "Annexe", "UTC")
	client := server.As(team.Admin)
	require.Equal(t, new(80), getSummary(client, weekQuery).OnTrackThreshold)

	server.Exec("UPDATE centres SET on_track_threshold = 90 WHERE id = ?", annexe.ID)

	assert.Nil(t, getSummary(client, weekQuery).OnTrackThreshold)
}

func TestSummaryStatementCountIsIndependentOfCentresAndDays(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(2)
	client := server.As(team.Admin)
	countStatements := func(query string) int {
		getSummary(client, query)
		return server.CountStatements(func() { getSummary(client, query) })
	}
	expectedCount := countStatements(weekQuery)

	for index := range 10 {
		server.CreateStaffedCentre(team, taskSet, fmt.Sprint("Centre ", index), "UTC")
	}

	assert.Equal(t, expectedCount, countStatements("startDate=2026-12-13&endDate=2027-01-11"))
}

func TestSummaryCoversOnlyCallersCentres(t *testing.T) {
	server := apitest.NewServer(t)
	team, taskSet := server.CreateTeamWithTasks(2)
	server.CreateStaffedCentre(team, taskSet, "Mill Yard", "UTC")
	otherTeam, _ := server.CreateTeamWithTasks(5)
	server.CompleteFirstTasks(otherTeam.Staff, 1)

	assert.Equal(t, 4, getSummary(server.As(team.Admin), weekQuery).TotalCount)
	assert.Equal(t, 2, getSummary(server.As(team.Manager), weekQuery).TotalCount)
}

func TestReportsCheckRoleCentreAndRange(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	otherCentre := server.CreateCentre(team.Organisation, "Mill Yard", "UTC")
	manager := server.As(team.Manager)

	for _, path := range []string{"/reports/summary?", "/reports/export?recordType=tasks&"} {
		server.As(team.Staff).Get(path+weekQuery).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
		manager.Get(path+weekQuery+"&centreId="+otherCentre.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		manager.Get(path+"startDate=2027-02-30&endDate=2027-03-01").RequireFieldError("startDate", api.FieldErrorInvalid)
		manager.Get(path+"startDate=2027-01-11&endDate=2027-01-10").RequireFieldError("endDate", api.FieldErrorOutOfRange)
		manager.Get(path+"startDate=2026-01-10&endDate=2027-01-11").RequireFieldError("endDate", api.FieldErrorTooLong)
		manager.Get(path + "startDate=2026-01-11&endDate=2027-01-11").RequireStatus(http.StatusOK)
	}
}
