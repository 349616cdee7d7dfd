package servicerequests_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

var now = apitest.StartTime

func buildInput(centre model.Centre, description string, createdAt time.Time) api.ServiceRequestInput {
	return api.ServiceRequestInput{
		ClientID: uuid.New(), CentreID: centre.ID, Requester: "Acme", Category: api.ServiceCategoryCatering,
		Description: description, CreatedAt: createdAt,
	}
}

func createRequest(client *apitest.Client, centre model.Centre, description string, createdAt time.Time) api.ServiceRequest {
	return apitest.Decode[api.ServiceRequest](client.Post("/service-requests", buildInput(centre, description, createdAt)))
}

func buildChange(status api.RequestStatus, changedAt time.Time) api.ServiceRequestStatusInput {
	return api.ServiceRequestStatusInput{ClientID: uuid.New(), Status: status, ChangedAt: changedAt}
}

func getPath(request api.ServiceRequest) string { return "/service-requests/" + request.ID.String() }

func setStatus(client *apitest.Client, request api.ServiceRequest, change api.ServiceRequestStatusInput) api.ServiceRequest {
	return apitest.Decode[api.ServiceRequest](client.Put(getPath(request)+"/status", change))
}

func listDescriptions(client *apitest.Client, query string) ([]string, api.ServiceRequestList) {
	list := apitest.Decode[api.ServiceRequestList](client.Get("/service-requests" + query))
	var descriptions []string
	for _, request := range list.Items {
		descriptions = append(descriptions, request.Description)
	}
	return descriptions, list
}

func TestCreateNamesEveryBadField(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	body := buildInput(team.Centre, strings.Repeat("a", 501), now)
	body.Requester = " "

	apiError := staff.Post("/service-requests", body).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInput)

	assert.Equal(t, map[string]api.FieldError{"requester": api.FieldErrorRequired, "description": api.FieldErrorTooLong}, apiError.Fields)
}

func TestCreateAlertsOtherActiveStaffOnce(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	colleague := server.CreateUser(team.Organisation, api.RoleStaff, "Ravi", team.Centre)
	disabledUser := server.CreateUser(team.Organisation, api.RoleStaff, "Dev", team.Centre)
	server.Exec("UPDATE users SET active = false WHERE id = ?", disabledUser.ID)
	body := buildInput(team.Centre, "Tea for 8", now)

	staff.Post("/service-requests", body).RequireStatus(http.StatusOK)
	staff.Post("/service-requests", body).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, server.CountRows("service_requests"))
	assert.Equal(t, 1, server.CountRows("alerts"))
	assert.Equal(t, 1, server.CountRows("alerts WHERE user_id = ? AND target_id = ?", colleague.ID, body.ClientID))
}

func TestWritesNotifyColleagues(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	stream := server.OpenStream(server.CreateUser(team.Organisation, api.RoleStaff, "Ravi", team.Centre))

	request := createRequest(staff, team.Centre, "Tea", now)
	assert.ElementsMatch(t, []api.EventType{api.EventTypeAlerts, api.EventTypeServiceRequests}, stream.DrainEvents())
	setStatus(staff, request, buildChange(api.RequestStatusDone, now))
	stream.WaitForEvent(api.EventTypeServiceRequests)
}

func TestReopenClearsDoneAt(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	request := createRequest(staff, team.Centre, "Tea", now.Add(-time.Hour))

	done := setStatus(staff, request, buildChange(api.RequestStatusDone, now.Add(-time.Minute)))
	reopened := setStatus(staff, request, buildChange(api.RequestStatusOpen, now))

	assert.Equal(t, "2027-01-11T09:59:00+05:30", done.DoneAt.Format(time.RFC3339))
	assert.Nil(t, reopened.DoneAt)
}

func TestOlderChangeLoses(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	request := createRequest(staff, team.Centre, "Tea", now.Add(-time.Hour))
	done := setStatus(staff, request, buildChange(api.RequestStatusDone, now))

	assert.Equal(t, done, setStatus(server.As(team.Manager), request, buildChange(api.RequestStatusOpen, now.Add(-time.Minute))))
}

func TestChangeBeforeCreationAppliesAtCreation(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	request := createRequest(staff, team.Centre, "Tea", now)

	done := setStatus(staff, request, buildChange(api.RequestStatusDone, now.Add(-time.Minute)))

	assert.Equal(t, &request.CreatedAt, done.DoneAt)
}

func TestReplayOfFutureChangeDoesNotWinAgain(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	request := createRequest(staff, team.Centre, "Tea", now)
	futureChange := buildChange(api.RequestStatusDone, now.Add(time.Hour))
	setStatus(staff, request, futureChange)
	server.Clock.Advance(2 * time.Minute)
	setStatus(staff, request, buildChange(api.RequestStatusOpen, now.Add(time.Minute)))

	assert.Equal(t, api.RequestStatusOpen, setStatus(staff, request, futureChange).Status)
}

func TestOutsidersGetNotFound(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	request := createRequest(staff, team.Centre, "Tea", now)
	otherCentre := server.CreateCentre(team.Organisation, "Lake View", "Asia/Kolkata")

	for _, user := range []model.User{server.CreateUser(team.Organisation, api.RoleStaff, "Ravi", otherCentre), server.CreateTeam().Admin} {
		outsider := server.As(user)
		for _, response := range []apitest.Response{
			outsider.Get(getPath(request)),
			outsider.Put(getPath(request)+"/status", buildChange(api.RequestStatusDone, now)),
			outsider.Post("/service-requests", buildInput(team.Centre, "Coffee", now)),
			outsider.Get("/service-requests?centreId=" + team.Centre.ID.String()),
		} {
			response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
		descriptions, _ := listDescriptions(outsider, "")
		assert.Empty(t, descriptions)
	}
	assert.Equal(t, 1, server.CountRows("service_requests WHERE status = 'open'"))
}

func createRequestsAtTwoCentres(server *apitest.Server, team apitest.Team) *apitest.Client {
	admin := server.As(team.Admin)
	createRequest(admin, team.Centre, "Old", now.Add(-72*time.Hour))
	createRequest(admin, server.CreateCentre(team.Organisation, "Lake View", "Asia/Kolkata"), "New", now.Add(-time.Hour))
	setStatus(admin, createRequest(admin, team.Centre, "Finished", now), buildChange(api.RequestStatusDone, now))
	return admin
}

func TestListPagesOpenFirstThenNewestFirst(t *testing.T) {
	server, team, _ := apitest.StartTeam(t)
	admin := createRequestsAtTwoCentres(server, team)

	firstDescriptions, firstPage := listDescriptions(admin, "?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastDescriptions, lastPage := listDescriptions(admin, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"New", "Old", "Finished"}, append(firstDescriptions, lastDescriptions...))
	assert.Nil(t, lastPage.NextCursor)
}

func TestCountsFollowCentreFilterAndIgnoreStatusFilter(t *testing.T) {
	server, team, _ := apitest.StartTeam(t)
	admin := createRequestsAtTwoCentres(server, team)

	descriptions, list := listDescriptions(admin, "?status=done&centreId="+team.Centre.ID.String())

	assert.Equal(t, []string{"Finished"}, descriptions)
	assert.Equal(t, api.RequestStatusCounts{Open: 1, Done: 1}, list.StatusCounts)
}
