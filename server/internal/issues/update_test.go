package issues_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

func TestAddIssueUpdateAcceptsTheRaiserTheAssigneeAndManagers(t *testing.T) {
	f := newFixture(t)
	assignee := f.createColleague(api.RoleStaff)
	issue := f.assignIssue(f.raiseIssue(), assignee)

	for _, user := range []model.User{f.Staff, assignee, f.Manager, f.Admin} {
		assert.True(t, f.getIssue(user, issue).CanAddUpdate)
		assert.Equal(t, raised, apitest.Decode[api.Issue](f.postUpdate(user, issue, f.buildUpdate())).Status)
	}
}

func TestAddIssueUpdateRefusesOtherStaff(t *testing.T) {
	f := newFixture(t)
	issue, colleague := f.raiseIssue(), f.createColleague(api.RoleStaff)

	assert.False(t, f.getIssue(colleague, issue).CanAddUpdate)
	f.postUpdate(colleague, issue, f.buildUpdate()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAddIssueUpdateRequiresANote(t *testing.T) {
	f := newFixture(t)
	request := f.buildUpdate()
	request.Note = "  "

	f.postUpdate(f.Staff, f.raiseIssue(), request).RequireFieldError("note", api.FieldErrorRequired)
}

func TestAddIssueUpdateReplayAddsNoEvent(t *testing.T) {
	f := newFixture(t)
	request := f.buildUpdate()
	issue := apitest.Decode[api.Issue](f.postUpdate(f.Staff, f.raiseIssue(), request))

	assert.Equal(t, issue, apitest.Decode[api.Issue](f.postUpdate(f.Staff, issue, request)))
}

func TestOfflineUpdateAppearsWhereItWasWritten(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	f.Clock.Advance(time.Minute)
	request := f.buildUpdate()
	f.Clock.Advance(time.Hour)
	f.setStatus(issue, resolved)

	issue = apitest.Decode[api.Issue](f.postUpdate(f.Staff, issue, request))

	expectedTypes := []api.IssueEventType{api.IssueEventTypeRaised, api.IssueEventTypeUpdate, api.IssueEventTypeStatusChanged}
	assert.Equal(t, expectedTypes, getEventTypes(issue))
}

func TestUpdateFromASlowClockFollowsTheRaisedEvent(t *testing.T) {
	f := newFixture(t)
	request := f.buildUpdate()
	f.Clock.Advance(time.Hour)

	issue := apitest.Decode[api.Issue](f.postUpdate(f.Staff, f.raiseIssue(), request))

	assert.Equal(t, []api.IssueEventType{api.IssueEventTypeRaised, api.IssueEventTypeUpdate}, getEventTypes(issue))
}

func TestPreviousAssigneeKeepsOnlyUpdatesWrittenWhileAssigned(t *testing.T) {
	f := newFixture(t)
	assignee := f.createColleague(api.RoleStaff)
	issue := f.assignIssue(f.raiseIssue(), assignee)
	queuedUpdate := f.buildUpdate()
	f.Clock.Advance(time.Hour)
	f.assignIssue(issue, f.Manager)

	f.postUpdate(assignee, issue, queuedUpdate).RequireStatus(http.StatusOK)
	f.postUpdate(assignee, issue, f.buildUpdate()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
