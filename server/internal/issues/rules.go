package issues

import (
	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/model"
)

// transitions holds the statuses that may follow each status, next step first.
var transitions = map[api.IssueStatus][]api.IssueStatus{
	api.IssueStatusRaised:       {api.IssueStatusAcknowledged, api.IssueStatusResolved},
	api.IssueStatusAcknowledged: {api.IssueStatusInProgress, api.IssueStatusResolved},
	api.IssueStatusInProgress:   {api.IssueStatusResolved},
	api.IssueStatusResolved:     {api.IssueStatusInProgress},
}

func getAllowedTransitions(actor access.Actor, status api.IssueStatus) []api.IssueStatus {
	if !actor.CanManage() {
		return []api.IssueStatus{}
	}
	return transitions[status]
}

func canAddUpdate(actor access.Actor, issue model.Issue) bool {
	return actor.CanManage() || isSameUser(issue.AssigneeID, &actor.UserID) || issue.RaisedBy == actor.UserID
}

func isSameUser(firstID, secondID *uuid.UUID) bool {
	if firstID == nil || secondID == nil {
		return firstID == secondID
	}
	return *firstID == *secondID
}
