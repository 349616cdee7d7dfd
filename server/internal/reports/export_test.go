package reports_test

import (
	"encoding/csv"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/apitest"
)

func getExport(client *apitest.Client, recordType string) apitest.Response {
	response := client.Get("/reports/export?" + weekQuery + "&recordType=" + recordType)
	response.RequireStatus(http.StatusOK)
	return response
}

// exportRows returns the records by header, after checking X-Row-Count.
func exportRows(t *testing.T, client *apitest.Client, recordType string) []map[string]string {
	response := getExport(client, recordType)
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(response.Body), "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	require.Equal(t, strconv.Itoa(len(records)-1), response.Header.Get("X-Row-Count"))
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, header := range records[0] {
			row[header] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func insertVisitor(server *apitest.Server, team apitest.Team, name string) {
	server.Exec(`INSERT INTO visitors (id, centre_id, name, company, host, purpose, date, time_in, logged_by, version)
		VALUES (gen_random_uuid(), ?, ?, '', '', '', '2027-01-11', ?, ?, 1)`, team.Centre.ID, name, server.Clock.Now(), team.Staff.ID)
	server.Clock.Advance(time.Second)
}

func insertServiceRequest(server *apitest.Server, team apitest.Team) {
	server.Exec(`INSERT INTO service_requests
			(id, centre_id, requester, category, description, status, created_by, created_at, changed_at, status_client_id, version)
		VALUES (gen_random_uuid(), ?, 'Acme', 'catering', 'Tea for 6', 'done', ?, ?, ?, gen_random_uuid(), 2)`,
		team.Centre.ID, team.Staff.ID, apitest.StartTime, apitest.StartTime.Add(time.Hour))
}

func TestTaskExportDescribesLateCompletionWithPhoto(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(1)
	task := server.CompleteFirstTasks(team.Staff, 0)[0]
	server.Clock.Advance(45 * time.Minute)
	server.As(team.Staff).Post("/tasks/"+task.ID.String()+"/complete", map[string]any{
		"clientId": uuid.New(), "completedAt": apitest.StartTime, "photoKey": server.CreatePhotoRow(team.Staff),
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, []map[string]string{{
		"Date": "2027-01-11", "Centre": "Harbour Point", "Employee": "Asha Nair", "Area": "Washrooms", "Task": "Task 1",
		"Status": "Done", "Completed at": "2027-01-11 10:00:00", "Synced at": "2027-01-11 10:45:00",
		"Photo": "Yes", "Photo source": "Camera", "Removed": "No", "Away": "No", "Counted in totals": "Yes",
		"Time zone": "Asia/Kolkata",
	}}, exportRows(t, server.As(team.Manager), "tasks"))
}

func TestTaskExportMarksRowsThatTotalsLeaveOut(t *testing.T) {
	server := apitest.NewServer(t)
	team := workThreeDays(server)
	server.MarkAbsent(team.Manager, "userId", team.Staff.ID, "2027-01-12")
	server.Exec("UPDATE task_templates SET archived_at = ? WHERE title = 'Task 4'", server.Clock.Now())
	server.CompleteFirstTasks(team.Staff, 0)
	client := server.As(team.Manager)

	yesCounts := map[string]int{}
	for _, row := range exportRows(t, client, "tasks") {
		for header, value := range row {
			if value == "Yes" {
				yesCounts[header]++
			}
		}
	}

	assert.Equal(t, 1, yesCounts["Removed"])
	assert.GreaterOrEqual(t, yesCounts["Away"], 3)
	assert.Equal(t, getSummary(client, weekQuery).TotalCount, yesCounts["Counted in totals"])
}

func TestIssueExportUsesCentreDateBounds(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	rangeStart := apitest.StartTime.Add(-10 * time.Hour)
	server.InsertIssueRow(team, "Before", rangeStart.Add(-time.Second), nil)
	server.InsertIssueRow(team, "Leak", rangeStart, &apitest.StartTime)
	server.InsertIssueRow(team, "After", rangeStart.Add(7*oneDay), nil)

	assert.Equal(t, []map[string]string{{
		"Raised at": "2027-01-11 00:00:00", "Centre": "Harbour Point", "Area": "Common areas", "Title": "Leak", "Note": "",
		"Photo": "No", "Status": "Resolved", "Raised by": "Asha Nair", "Assigned to": "",
		"Resolved at": "2027-01-11 10:00:00", "Resolution note": "Fixed", "Time zone": "Asia/Kolkata",
	}}, exportRows(t, server.As(team.Manager), "issues"))
}

func TestServiceRequestExport(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	insertServiceRequest(server, team)

	assert.Equal(t, []map[string]string{{
		"Created at": "2027-01-11 10:00:00", "Centre": "Harbour Point", "Requester": "Acme", "Category": "Catering",
		"Description": "Tea for 6", "Status": "Done", "Done at": "2027-01-11 11:00:00", "Logged by": "Asha Nair",
		"Time zone": "Asia/Kolkata",
	}}, exportRows(t, server.As(team.Manager), "service_requests"))
}

func TestExportPreservesTextByteForByte(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	insertVisitor(server, team, "José, \"आशा\"\nLF\r\nCRLF\rCR")

	assert.Equal(t, "\uFEFFDate,Centre,Name,Company,Host,Purpose,Time in,Time out,Logged by,Time zone\r\n"+
		"2027-01-11,Harbour Point,\"José, \"\"आशा\"\"\nLF\r\nCRLF\rCR\",,,,2027-01-11 10:00:00,,Asha Nair,Asia/Kolkata\r\n",
		string(getExport(server.As(team.Manager), "visitors").Body))
}

func TestExportKeepsFormulasAsText(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	formulas := []string{"=1+1", "+91 98", "-2", "@SUM(A1)", "\t=1", "＝1"}
	for _, formula := range formulas {
		insertVisitor(server, team, formula)
	}

	rows := exportRows(t, server.As(team.Manager), "visitors")

	for index, formula := range formulas {
		assert.Equal(t, "'"+formula, rows[index]["Name"])
	}
}

func TestExportCoversOnlyCallersCentres(t *testing.T) {
	server := apitest.NewServer(t)
	team, _ := server.CreateTeamWithTasks(1)
	server.CompleteFirstTasks(team.Staff, 1)
	server.InsertIssueRow(team, "Leak", apitest.StartTime, nil)
	insertVisitor(server, team, "Guest")
	insertServiceRequest(server, team)
	otherManager := server.CreateUser(team.Organisation, team.Manager.Role, "Other", server.CreateCentre(team.Organisation, "Annexe", "UTC"))
	otherAdmin := server.CreateTeam().Admin

	for _, recordType := range []string{"tasks", "issues", "visitors", "service_requests"} {
		assert.Len(t, exportRows(t, server.As(team.Admin), recordType), 1, recordType)
		assert.Empty(t, exportRows(t, server.As(otherManager), recordType), recordType)
		assert.Empty(t, exportRows(t, server.As(otherAdmin), recordType), recordType)
	}
}
