package contracttest

import (
	"bytes"
	"net/http"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

type caller int

const (
	anonymous caller = iota
	staff
	manager
	admin
	otherCentreManager
	otherOrganisationAdmin
	callerCount
)

var callerNames = [callerCount]string{"anonymous", "staff", "manager", "admin", "other centre's manager", "other organisation's admin"}

const visitorName = "Zubin Contractor"

// object is a JSON object.
type object = map[string]any

// fixture is a centre with one record of each kind, and a client for each caller.
type fixture struct {
	*apitest.Server
	team    apitest.Team
	clients [callerCount]*apitest.Client

	taskID, photoKey, issueID, visitorID, serviceRequestID uuid.UUID
	taskSetID, assignmentID, absenceID, deletionRequestID  uuid.UUID
}

func newFixture(server *apitest.Server) *fixture {
	team := server.CreateTeam()
	otherCentre := server.CreateCentre(team.Organisation, "Lakeside", "Asia/Kolkata")
	f := &fixture{Server: server, team: team, clients: [callerCount]*apitest.Client{
		anonymous:              server.Anonymous(),
		staff:                  server.As(team.Staff),
		manager:                server.As(team.Manager),
		admin:                  server.As(team.Admin),
		otherCentreManager:     server.As(server.CreateUser(team.Organisation, api.RoleManager, "Omar Khan", otherCentre)),
		otherOrganisationAdmin: server.As(server.CreateTeam().Admin),
	}}
	taskSet, _ := server.CreateTaskSet(team, 2)
	f.taskSetID, f.assignmentID = taskSet.ID, server.AssignTaskSet(taskSet, team.Centre, nil).ID
	f.taskID = f.clients[staff].LoadChecklist().Days[0].Tasks[0].ID
	f.photoKey = f.clients[staff].UploadPhoto()

	issue := f.buildIssue()
	issue["photoKey"] = f.photoKey
	f.issueID = f.createRecord(staff, "/issues", issue)
	f.visitorID = f.createRecord(staff, "/visitors", f.buildVisitor())
	f.serviceRequestID = f.createRecord(staff, "/service-requests", f.buildServiceRequest())
	f.absenceID = f.createRecord(manager, "/absences", f.buildAbsence())
	f.deletionRequestID = f.createRecord(staff, "/me/deletion-requests", object{})
	return f
}

func (f *fixture) createRecord(creator caller, path string, body object) uuid.UUID {
	clientID := uuid.New()
	body["clientId"] = clientID
	f.clients[creator].Post(path, body).RequireStatus(http.StatusOK)
	return clientID
}

func (f *fixture) buildIssue() object {
	return object{"centreId": f.team.Centre.ID, "area": "pantry", "title": "Tap leaks", "raisedAt": f.Clock.Now()}
}

func (f *fixture) buildVisitor() object {
	return object{"centreId": f.team.Centre.ID, "name": visitorName, "timeIn": f.Clock.Now()}
}

func (f *fixture) buildServiceRequest() object {
	return object{
		"centreId": f.team.Centre.ID, "requester": "Acme", "category": "catering", "description": "Tea", "createdAt": f.Clock.Now(),
	}
}

func (f *fixture) buildAbsence() object {
	return object{"userId": f.team.Staff.ID, "startDate": "2027-02-01", "endDate": "2027-02-02"}
}

func (f *fixture) buildTaskSet() object {
	return object{"name": "Night shift", "templates": []any{object{"area": "pantry", "title": "Sweep", "photoRequired": false}}}
}

// send sends call as sender. A stream is closed after its headers.
func (f *fixture) send(sender caller, call request) apitest.Response {
	client := f.clients[sender]
	switch call.operation.OperationID {
	case "uploadPhoto":
		return client.SendPhoto(uuid.New(), apitest.BuildJPEG(f.T, 16, 16))
	case "streamEvents":
		reply, err := http.DefaultClient.Do(client.NewRequest(call.operation.method, call.getPath(), nil))
		if err != nil {
			f.T.Fatal(err)
		}
		_ = reply.Body.Close()
		return apitest.Response{Status: reply.StatusCode}
	}
	if call.rawBody != nil {
		return client.SendRaw(call.operation.method, call.getPath(), "application/json", bytes.NewReader(call.rawBody))
	}
	if call.body == nil {
		return client.Send(call.operation.method, call.getPath(), nil)
	}
	return client.Send(call.operation.method, call.getPath(), call.body)
}
