package issues

import (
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
	isAssignee := issue.AssigneeID != nil && *issue.AssigneeID == actor.UserID
	return actor.CanManage() || isAssignee || issue.RaisedBy == actor.UserID
}
