package issues_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

const (
	raised       = api.IssueStatusRaised
	acknowledged = api.IssueStatusAcknowledged
	inProgress   = api.IssueStatusInProgress
	resolved     = api.IssueStatusResolved
)

type fixture struct {
	*apitest.Server
	apitest.Team
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	return fixture{Server: server, Team: server.CreateTeam()}
}

func getIssuePath(issue api.Issue) string { return "/issues/" + issue.ID.String() }

func (f fixture) createColleague(role api.Role) model.User {
	return f.CreateUser(f.Organisation, role, "Ravi Menon", f.Centre)
}

func (f fixture) createOtherCentre() model.Centre {
	return f.CreateCentre(f.Organisation, "Mill Yard", "Europe/Berlin")
}

func (f fixture) buildIssueInput(centre model.Centre) api.IssueInput {
	return api.IssueInput{
		ClientID: uuid.New(), CentreID: centre.ID, Area: api.AreaWashrooms,
		Title: "Leak under the left basin", RaisedAt: f.Clock.Now(),
	}
}

func (f fixture) raiseIssueAt(centre model.Centre, user model.User) api.Issue {
	return apitest.Decode[api.Issue](f.As(user).Post("/issues", f.buildIssueInput(centre)))
}

func (f fixture) raiseIssue() api.Issue { return f.raiseIssueAt(f.Centre, f.Staff) }

// raiseIssueWithStatus takes a new issue through each status up to status.
func (f fixture) raiseIssueWithStatus(status api.IssueStatus) api.Issue {
	issue := f.raiseIssue()
	for _, nextStatus := range []api.IssueStatus{acknowledged, inProgress, resolved} {
		if issue.Status == status {
			break
		}
		issue = f.setStatus(issue, nextStatus)
	}
	return issue
}

func (f fixture) getIssue(user model.User, issue api.Issue) api.Issue {
	return apitest.Decode[api.Issue](f.As(user).Get(getIssuePath(issue)))
}

func buildTransition(fromStatus, toStatus api.IssueStatus) api.IssueTransitionInput {
	request := api.IssueTransitionInput{ClientID: uuid.New(), FromStatus: fromStatus, ToStatus: toStatus}
	if toStatus == resolved {
		request.ResolutionNote = new("Replaced the washer.")
	}
	return request
}

func (f fixture) postTransition(user model.User, issue api.Issue, request api.IssueTransitionInput) apitest.Response {
	return f.As(user).Post(getIssuePath(issue)+"/transitions", request)
}

func (f fixture) setStatus(issue api.Issue, status api.IssueStatus) api.Issue {
	return apitest.Decode[api.Issue](f.postTransition(f.Manager, issue, buildTransition(issue.Status, status)))
}

func (f fixture) putAssignee(user model.User, issue api.Issue, assigneeID *uuid.UUID) apitest.Response {
	return f.As(user).Put(getIssuePath(issue)+"/assignee", api.IssueAssigneeInput{ClientID: uuid.New(), AssigneeID: assigneeID})
}

func (f fixture) assignIssue(issue api.Issue, assignee model.User) api.Issue {
	return apitest.Decode[api.Issue](f.putAssignee(f.Manager, issue, &assignee.ID))
}

func (f fixture) buildUpdate() api.IssueUpdateInput {
	return api.IssueUpdateInput{ClientID: uuid.New(), Note: "The plumber is here.", PostedAt: f.Clock.Now()}
}

func (f fixture) postUpdate(user model.User, issue api.Issue, request api.IssueUpdateInput) apitest.Response {
	return f.As(user).Post(getIssuePath(issue)+"/updates", request)
}

// listRecipients returns the user id of each alert of alertType.
func (f fixture) listRecipients(alertType api.AlertType) []uuid.UUID {
	var userIDs []uuid.UUID
	require.NoError(f.T, f.DB.Model(&model.Alert{}).Where("type = ?", alertType).Pluck("user_id", &userIDs).Error)
	return userIDs
}

func getEventTypes(issue api.Issue) []api.IssueEventType {
	var eventTypes []api.IssueEventType
	for _, event := range issue.Events {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}
