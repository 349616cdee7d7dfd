package contracttest

import (
	"net/url"

	"github.com/google/uuid"

	"walkround/server/internal/apitest"
)

// statuses holds the expected status for anonymous, staff, manager, admin, another centre's
// manager and another organisation's admin.
type statuses [callerCount]int

var (
	public            = statuses{200, 200, 200, 200, 200, 200}
	publicNoContent   = statuses{204, 204, 204, 204, 204, 204}
	anyUser           = statuses{401, 200, 200, 200, 200, 200}
	anyManager        = statuses{401, 403, 200, 200, 200, 200}
	anyAdmin          = statuses{401, 403, 403, 200, 403, 200}
	centrePeople      = statuses{401, 200, 200, 200, 404, 404}
	centreManagers    = statuses{401, 403, 200, 200, 404, 404}
	centreDeleters    = statuses{401, 403, 204, 204, 404, 404}
	organisationAdmin = statuses{401, 403, 403, 200, 403, 404}
	taskOwner         = statuses{401, 200, 403, 403, 404, 404}
)

type row struct {
	expectedStatuses statuses
	build            func(f *fixture) request
}

func buildEmptyRequest(*fixture) request { return request{} }

func buildReportRequest(*fixture) request {
	return request{query: url.Values{"recordType": {"visitors"}, "startDate": {"2027-01-01"}, "endDate": {"2027-01-11"}}}
}

func buildRefreshRequest(f *fixture) request {
	return request{body: object{"refreshToken": f.StartSession(f.team, f.team.Staff).RefreshToken}}
}

var rowsByOperationID = map[string]row{
	"getHealth":    {public, buildEmptyRequest},
	"getReadiness": {public, buildEmptyRequest},
	"login": {public, func(f *fixture) request {
		return request{body: object{"organisationCode": f.team.Organisation.Code, "email": f.team.Staff.Email, "password": apitest.Password}}
	}},
	"refreshSession": {public, buildRefreshRequest},
	"logout":         {publicNoContent, buildRefreshRequest},
	"requestPasswordReset": {publicNoContent, func(f *fixture) request {
		return request{body: object{"organisationCode": f.team.Organisation.Code, "email": f.team.Staff.Email}}
	}},
	// No role can stand in for the code.
	"confirmPasswordReset": {statuses{422, 422, 422, 422, 422, 422}, func(f *fixture) request {
		return request{body: object{
			"organisationCode": f.team.Organisation.Code, "email": f.team.Staff.Email, "code": "000000", "newPassword": newPassword,
		}}
	}},

	"getMe": {anyUser, buildEmptyRequest},
	"changePassword": {anyUser, func(*fixture) request {
		return request{body: object{"currentPassword": apitest.Password, "newPassword": newPassword}}
	}},
	"setPushTokens": {statuses{401, 204, 204, 204, 204, 204}, func(*fixture) request {
		return request{body: object{"pushTokens": []any{pushToken}}}
	}},
	"listMyDeletionRequests": {anyUser, buildEmptyRequest},
	"createDeletionRequest":  {anyUser, buildEmptyRequest},

	"getChecklist": {statuses{401, 200, 403, 403, 403, 403}, buildEmptyRequest},
	"getTask":      {centrePeople, func(f *fixture) request { return request{id: f.taskID} }},
	"completeTask": {taskOwner, func(f *fixture) request { return request{id: f.taskID, body: object{"completedAt": f.Clock.Now()}} }},
	"undoTask":     {taskOwner, func(f *fixture) request { return request{id: f.taskID, body: object{"undoneAt": f.Clock.Now()}} }},
	"attachTaskPhoto": {taskOwner, func(f *fixture) request {
		return request{id: f.taskID, body: object{"attachedAt": f.Clock.Now(), "photoKey": f.photoKey}}
	}},
	"uploadPhoto": {anyUser, buildEmptyRequest},
	"getPhoto":    {centrePeople, func(f *fixture) request { return request{id: f.photoKey} }},

	"listIssues":  {anyUser, buildEmptyRequest},
	"createIssue": {centrePeople, func(f *fixture) request { return request{body: f.buildIssue()} }},
	"getIssue":    {centrePeople, func(f *fixture) request { return request{id: f.issueID} }},
	"transitionIssue": {centreManagers, func(f *fixture) request {
		return request{id: f.issueID, body: object{"fromStatus": "raised", "toStatus": "acknowledged"}}
	}},
	"assignIssue": {centreManagers, func(f *fixture) request { return request{id: f.issueID, body: object{"assigneeId": f.team.Staff.ID}} }},
	"addIssueUpdate": {centrePeople, func(f *fixture) request {
		return request{id: f.issueID, body: object{"note": "Plumber called", "postedAt": f.Clock.Now()}}
	}},

	"listVisitors":         {anyUser, buildEmptyRequest},
	"createVisitor":        {centrePeople, func(f *fixture) request { return request{body: f.buildVisitor()} }},
	"checkOutVisitor":      {centrePeople, func(f *fixture) request { return request{id: f.visitorID, body: object{"timeOut": f.Clock.Now()}} }},
	"listServiceRequests":  {anyUser, buildEmptyRequest},
	"createServiceRequest": {centrePeople, func(f *fixture) request { return request{body: f.buildServiceRequest()} }},
	"getServiceRequest":    {centrePeople, func(f *fixture) request { return request{id: f.serviceRequestID} }},
	"setServiceRequestStatus": {centrePeople, func(f *fixture) request {
		return request{id: f.serviceRequestID, body: object{"status": "done", "changedAt": f.Clock.Now()}}
	}},

	"listAlerts":     {anyUser, buildEmptyRequest},
	"markAlertsRead": {anyUser, func(*fixture) request { return request{body: object{"alertIds": []any{uuid.New()}}} }},
	"streamEvents":   {anyUser, buildEmptyRequest},

	"getDashboard":     {anyManager, buildEmptyRequest},
	"listEmployees":    {anyManager, buildEmptyRequest},
	"getEmployeeTasks": {centreManagers, func(f *fixture) request { return request{id: f.team.Staff.ID} }},
	"getReportSummary": {anyManager, buildReportRequest},
	"exportRecords":    {anyManager, buildReportRequest},

	"listTaskSets":  {anyManager, buildEmptyRequest},
	"createTaskSet": {anyManager, func(f *fixture) request { return request{body: f.buildTaskSet()} }},
	// Task sets belong to the organisation, but this one is assigned outside the other manager's centre.
	"getTaskSet": {statuses{401, 403, 200, 200, 200, 404}, func(f *fixture) request { return request{id: f.taskSetID} }},
	"updateTaskSet": {statuses{401, 403, 200, 200, 403, 404}, func(f *fixture) request {
		body := f.buildTaskSet()
		body["version"] = 1
		return request{id: f.taskSetID, body: body}
	}},
	"deleteTaskSet":   {statuses{401, 403, 204, 204, 403, 404}, func(f *fixture) request { return request{id: f.taskSetID} }},
	"listAssignments": {statuses{401, 403, 200, 200, 200, 404}, func(f *fixture) request { return request{id: f.taskSetID} }},
	"createAssignments": {centreManagers, func(f *fixture) request {
		return request{id: f.taskSetID, body: object{"centreId": f.team.Centre.ID, "userIds": []any{f.team.Staff.ID}, "weekdays": []any{1}}}
	}},
	"endAssignment": {centreDeleters, func(f *fixture) request { return request{id: f.assignmentID} }},
	"listAbsences":  {anyManager, buildEmptyRequest},
	"createAbsence": {centreManagers, func(f *fixture) request { return request{body: f.buildAbsence()} }},
	"cancelAbsence": {centreDeleters, func(f *fixture) request { return request{id: f.absenceID} }},

	"listCentres":       {anyUser, buildEmptyRequest},
	"listCentreMembers": {centreManagers, func(f *fixture) request { return request{id: f.team.Centre.ID} }},
	"listTimezones":     {anyUser, buildEmptyRequest},
	"createCentre":      {anyAdmin, func(*fixture) request { return request{body: object{"name": "Bayside", "timezone": "UTC"}} }},
	"updateCentre":      {organisationAdmin, func(f *fixture) request { return request{id: f.team.Centre.ID, body: object{"name": "Bayside"}} }},

	"listUsers": {anyAdmin, buildEmptyRequest},
	"inviteUser": {organisationAdmin, func(f *fixture) request {
		return request{body: object{"displayName": "Ravi", "email": "ravi@example.com", "role": "staff", "centreIds": []any{f.team.Centre.ID}}}
	}},
	"getUser":                 {organisationAdmin, func(f *fixture) request { return request{id: f.team.Staff.ID} }},
	"updateUser":              {organisationAdmin, func(f *fixture) request { return request{id: f.team.Staff.ID, body: object{"active": false}} }},
	"resetUserPassword":       {organisationAdmin, func(f *fixture) request { return request{id: f.team.Staff.ID} }},
	"listDeletionRequests":    {anyAdmin, buildEmptyRequest},
	"completeDeletionRequest": {organisationAdmin, func(f *fixture) request { return request{id: f.deletionRequestID} }},
}
