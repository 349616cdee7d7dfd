package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/alerts"
	"walkround/server/internal/apitest"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

type fixture struct {
	*apitest.Server
	apitest.Team
	staffClient *apitest.Client
}

func newFixture(t *testing.T) fixture {
	server, team, staff := apitest.StartTeam(t)
	return fixture{server, team, staff}
}

func (f fixture) createAlerts(newAlerts ...model.Alert) []eventstream.Event {
	events, err := alerts.Create(f.DB, f.Organisation.ID, newAlerts)
	require.NoError(f.T, err)
	return events
}

func buildOverdueAlert(user model.User, date localdate.Date) model.Alert {
	return model.Alert{
		UserID: user.ID, Type: api.AlertTypeChecklistOverdue, TargetType: api.AlertTargetTypeChecklist, TargetID: user.ID,
		Date: &date, DoneCount: new(4), TotalCount: new(10), CreatedAt: apitest.StartTime,
	}
}

func (f fixture) createIssueAlert() {
	issue := model.Issue{
		ID: uuid.New(), OrganisationID: f.Organisation.ID, CentreID: f.Centre.ID, Area: api.AreaPantry, Title: "Leaking tap",
		Status: api.IssueStatusInProgress, RaisedBy: f.Staff.ID, RaisedAt: apitest.StartTime, Version: 1,
	}
	event := model.IssueEvent{
		ID: uuid.New(), IssueID: issue.ID, Type: api.IssueEventTypeUpdate, ToStatus: issue.Status,
		ByUserID: f.Manager.ID, At: apitest.StartTime, Note: "Washer ordered",
	}
	f.Insert(&issue)
	f.Insert(&event)
	f.createAlerts(model.Alert{
		UserID: f.Staff.ID, Type: api.AlertTypeIssueUpdated, TargetType: api.AlertTargetTypeIssue, TargetID: issue.ID,
		CentreID: &f.Centre.ID, IssueEventID: &event.ID, CreatedAt: apitest.StartTime,
	})
}

func listAlerts(client *apitest.Client, query string) api.AlertList {
	return apitest.Decode[api.AlertList](client.Get("/alerts" + query))
}

func markRead(client *apitest.Client, body any) int {
	return apitest.Decode[api.UnreadCount](client.Post("/alerts/read", body)).UnreadCount
}

func TestCreateSkipsSecondOverdueAlertForDate(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11"))

	events := f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11"), buildOverdueAlert(f.Manager, "2027-01-11"))

	assert.Equal(t, []eventstream.Event{{Type: api.EventTypeAlerts, OrganisationID: f.Organisation.ID, UserID: f.Manager.ID}}, events)
}

func TestCreateSkipsDeletedUser(t *testing.T) {
	f := newFixture(t)
	f.Exec("UPDATE users SET deleted_at = created_at, active = false, email = NULL WHERE id = ?", f.Staff.ID)

	assert.Empty(t, f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11")))
}

func TestListPagesOwnAlertsNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-10"), buildOverdueAlert(f.Staff, "2027-01-11"), buildOverdueAlert(f.Manager, "2027-01-11"))

	firstPage := listAlerts(f.staffClient, "?limit=1")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listAlerts(f.staffClient, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.EqualValues(t, "2027-01-11", *firstPage.Items[0].Date)
	assert.EqualValues(t, "2027-01-10", *lastPage.Items[0].Date)
	assert.Nil(t, lastPage.NextCursor)
	assert.Equal(t, 2, lastPage.UnreadCount)
}

func TestAlertWithoutCentreUsesUsersCentreTime(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser(f.Organisation, api.RoleStaff, "Jonas", f.CreateCentre(f.Organisation, "Mitte", "Europe/Berlin"))
	f.createAlerts(buildOverdueAlert(user, "2027-01-11"))

	assert.Equal(t, "2027-01-11T05:30:00+01:00", listAlerts(f.As(user), "").Items[0].CreatedAt.Format(time.RFC3339))
}

func TestIssueAlertCarriesTitleNoteAndStatus(t *testing.T) {
	f := newFixture(t)
	f.createIssueAlert()

	alert := listAlerts(f.staffClient, "").Items[0]

	assert.Equal(t, []string{"Leaking tap", "Washer ordered", "in_progress"}, []string{*alert.Subject, *alert.Note, string(*alert.IssueStatus)})
}

func TestIssueAlertHidesTextAfterUserMoves(t *testing.T) {
	f := newFixture(t)
	f.createIssueAlert()
	otherCentre := f.CreateCentre(f.Organisation, "Lake View", "Asia/Kolkata")
	f.Exec("UPDATE centre_members SET centre_id = ? WHERE user_id = ?", otherCentre.ID, f.Staff.ID)

	alert := listAlerts(f.staffClient, "").Items[0]

	assert.Nil(t, alert.Subject)
	assert.Nil(t, alert.Note)
	assert.Nil(t, alert.IssueStatus)
}

func TestDeletionAlertNamesRequesterOnlyToAdmin(t *testing.T) {
	f := newFixture(t)
	request := model.DeletionRequest{ID: uuid.New(), UserID: f.Staff.ID, CreatedAt: apitest.StartTime}
	f.Insert(&request)
	for _, user := range []model.User{f.Admin, f.Manager} {
		f.createAlerts(model.Alert{
			UserID: user.ID, Type: api.AlertTypeDeletionRequested, TargetType: api.AlertTargetTypeDeletionRequest,
			TargetID: request.ID, CreatedAt: apitest.StartTime,
		})
	}

	assert.Equal(t, new("Asha Nair"), listAlerts(f.As(f.Admin), "").Items[0].Subject)
	assert.Nil(t, listAlerts(f.As(f.Manager), "").Items[0].Subject)
}

func TestMarkReadChangesOnlyListedOwnAlerts(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-10"), buildOverdueAlert(f.Staff, "2027-01-11"), buildOverdueAlert(f.Manager, "2027-01-11"))
	alertIDs := []uuid.UUID{listAlerts(f.staffClient, "").Items[0].ID, listAlerts(f.As(f.Manager), "").Items[0].ID}

	assert.Equal(t, 1, markRead(f.staffClient, api.AlertsReadInput{ClientID: uuid.New(), AlertIDs: alertIDs}))
	assert.Equal(t, 1, f.CountRows("alerts WHERE read"))
}

func TestMarkReadWithEmptyListChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11"))

	assert.Equal(t, 1, markRead(f.staffClient, map[string]any{"clientId": uuid.New(), "alertIds": []string{}}))
}

func TestReplayOfMarkAllKeepsNewerAlertUnread(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-10"))
	body := api.AlertsReadInput{ClientID: uuid.New()}
	require.Zero(t, markRead(f.staffClient, body))
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11"))

	assert.Equal(t, 1, markRead(f.staffClient, body))
}

func TestMarkReadNotifiesUsersOtherDevices(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11"))
	stream := f.OpenStream(f.Staff)

	f.staffClient.Post("/alerts/read", api.AlertsReadInput{ClientID: uuid.New()}).RequireStatus(http.StatusOK)

	stream.WaitForEvent(api.EventTypeAlerts)
}

func TestDeleteForUserKeepsOtherUsersAlerts(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(buildOverdueAlert(f.Staff, "2027-01-11"), buildOverdueAlert(f.Manager, "2027-01-11"))

	require.NoError(t, alerts.DeleteForUser(f.DB, f.Staff.ID))

	assert.Empty(t, listAlerts(f.staffClient, "").Items)
	assert.Equal(t, 1, f.CountRows("alerts"))
}
