package issues_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

func (f fixture) listIssues(user model.User, query string) api.IssueList {
	return apitest.Decode[api.IssueList](f.As(user).Get("/issues?" + query))
}

// insertIssues inserts issueCount raised issues at one instant.
func (f fixture) insertIssues(issueCount int) {
	f.Exec(`
		INSERT INTO issues (id, organisation_id, centre_id, area, title, note, status, raised_by, raised_at, version)
		SELECT gen_random_uuid(), ?, ?, 'pantry', 'Issue ' || number, '', 'raised', ?, ?, 1
		FROM generate_series(1, ?) AS number`,
		f.Organisation.ID, f.Centre.ID, f.Staff.ID, f.Clock.Now(), issueCount)
}

func getIssueIDs(issues ...api.Issue) []uuid.UUID {
	issueIDs := make([]uuid.UUID, len(issues))
	for index, issue := range issues {
		issueIDs[index] = issue.ID
	}
	return issueIDs
}

func TestListIssuesOrdersNewestFirstAcrossCentresAndStatuses(t *testing.T) {
	f := newFixture(t)
	oldest := f.raiseIssue()
	f.Clock.Advance(time.Minute)
	middle := f.raiseIssueAt(f.createOtherCentre(), f.Admin)
	f.Clock.Advance(time.Minute)
	newest := f.raiseIssueWithStatus(resolved)

	assert.Equal(t, getIssueIDs(newest, middle, oldest), getIssueIDs(f.listIssues(f.Admin, "").Items...))
}

func TestListIssuesFiltersByStatusAndCountsEveryStatus(t *testing.T) {
	f := newFixture(t)
	var issues []api.Issue
	for _, status := range []api.IssueStatus{raised, raised, acknowledged, inProgress, resolved} {
		issues = append(issues, f.raiseIssueWithStatus(status))
	}

	for filter, expectedIssues := range map[string][]api.Issue{"open": issues[:4], "raised": issues[:2], "resolved": issues[4:]} {
		list := f.listIssues(f.Manager, "status="+filter)

		assert.ElementsMatch(t, getIssueIDs(expectedIssues...), getIssueIDs(list.Items...), filter)
		assert.Equal(t, api.IssueStatusCounts{Raised: 2, Acknowledged: 1, InProgress: 1, Resolved: 1}, list.StatusCounts)
	}
}

func TestListIssuesKeepsToTheCallersCentres(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	f.raiseIssueAt(f.createOtherCentre(), f.Admin)
	otherTeam := f.CreateTeam()
	f.raiseIssueAt(otherTeam.Centre, otherTeam.Staff)

	for _, list := range []api.IssueList{
		f.listIssues(f.Staff, ""), f.listIssues(f.Manager, ""), f.listIssues(f.Admin, "centreId="+f.Centre.ID.String()),
	} {
		assert.Equal(t, getIssueIDs(issue), getIssueIDs(list.Items...))
		assert.Equal(t, api.IssueStatusCounts{Raised: 1}, list.StatusCounts)
	}
	assert.Len(t, f.listIssues(f.Admin, "").Items, 2)
}

func TestListIssuesMineHoldsRaisedAndAssignedIssues(t *testing.T) {
	f := newFixture(t)
	ownIssue := f.raiseIssue()
	assignedIssue := f.assignIssue(f.raiseIssueAt(f.Centre, f.Manager), f.Staff)
	f.raiseIssueAt(f.Centre, f.Manager)

	list := f.listIssues(f.Staff, "scope=mine")

	assert.ElementsMatch(t, getIssueIDs(ownIssue, assignedIssue), getIssueIDs(list.Items...))
	assert.Equal(t, api.IssueStatusCounts{Raised: 2}, list.StatusCounts)
}

func TestListIssuesPagesThroughEqualTimestampsWhileIssuesArrive(t *testing.T) {
	f := newFixture(t)
	f.insertIssues(7)
	expectedIDs := getIssueIDs(f.listIssues(f.Manager, "").Items...)

	page := f.listIssues(f.Manager, "limit=3")
	issues := page.Items
	for page.NextCursor != nil {
		f.Clock.Advance(time.Second)
		f.raiseIssue()
		page = f.listIssues(f.Manager, "limit=3&cursor="+*page.NextCursor)
		issues = append(issues, page.Items...)
	}

	assert.Equal(t, expectedIDs, getIssueIDs(issues...))
}

func TestListIssuesRejectsAnInvalidCursor(t *testing.T) {
	f := newFixture(t)

	f.As(f.Manager).Get("/issues?cursor=abc").RequireFieldError("cursor", api.FieldErrorInvalid)
}

func TestListIssuesRunsTheSameStatementsFor5And50000Issues(t *testing.T) {
	f := newFixture(t)
	var list api.IssueList
	loadBoard := func() { list = f.listIssues(f.Manager, "status=open") }
	f.insertIssues(5)
	expectedCount := f.CountStatements(loadBoard)
	f.insertIssues(49_995)

	assert.Equal(t, expectedCount, f.CountStatements(loadBoard))
	assert.Len(t, list.Items, 50)
	assert.Equal(t, 50_000, list.StatusCounts.Raised)
}
