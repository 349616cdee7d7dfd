package accounts_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/jobqueue"
	"walkround/server/internal/model"
)

func requestDeletion(client *apitest.Client) api.DeletionRequest {
	return apitest.Decode[api.DeletionRequest](client.Post("/me/deletion-requests", api.ClientWrite{ClientID: uuid.New()}))
}

func (f fixture) completeDeletion(request api.DeletionRequest) apitest.Response {
	return f.admin.Post("/admin/deletion-requests/"+request.ID.String()+"/complete", api.ClientWrite{ClientID: uuid.New()})
}

func (f fixture) deleteStaff() {
	f.T.Helper()
	f.completeDeletion(requestDeletion(f.As(f.team.Staff))).RequireStatus(http.StatusOK)
}

func listRequests(client *apitest.Client, path string) []api.DeletionRequest {
	return apitest.Decode[api.DeletionRequestList](client.Get(path)).Items
}

func TestDeletionRequestIsListedForRequesterAndOwnAdmins(t *testing.T) {
	f := newFixture(t)
	staff := f.As(f.team.Staff)

	request := requestDeletion(staff)

	assert.Equal(t, *f.team.Staff.Email, request.UserEmail)
	assert.Equal(t, "2027-01-11T10:00:00+05:30", request.CreatedAt.Format(time.RFC3339))
	assert.Equal(t, []api.DeletionRequest{request}, listRequests(staff, "/me/deletion-requests"))
	assert.Equal(t, []api.DeletionRequest{request}, listRequests(f.admin, "/admin/deletion-requests"))
	assert.Empty(t, listRequests(f.admin, "/me/deletion-requests"))
	assert.Empty(t, listRequests(f.As(f.CreateTeam().Admin), "/admin/deletion-requests"))
}

func TestConcurrentDeletionRequestsOpenOneAndAlertAdminOnce(t *testing.T) {
	f := newFixture(t)
	staff := f.As(f.team.Staff)

	statusCounts := apitest.CountConcurrentStatuses(5, func(int) apitest.Response {
		return staff.Post("/me/deletion-requests", api.ClientWrite{ClientID: uuid.New()})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 5}, statusCounts)
	assert.Equal(t, 1, f.CountRows("deletion_requests"))
	assert.Equal(t, 1, f.CountRows("alerts WHERE type = 'deletion_requested' AND user_id = ?", f.team.Admin.ID))
}

func TestCompletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	f := newFixture(t)
	user := f.team.Staff
	f.completeOneOfThreeTasks()
	staff := f.WithToken(f.StartSession(f.team, user).AccessToken)
	staff.Put("/me/push-tokens", api.PushTokensInput{PushTokens: []string{"device-token"}}).RequireStatus(http.StatusNoContent)
	f.Login(f.team.Organisation.Code, *user.Email, "wrong")
	f.Anonymous().Post("/auth/password-reset", api.PasswordResetInput{OrganisationCode: f.team.Organisation.Code, Email: *user.Email})
	f.Insert(&model.Alert{
		ID: uuid.New(), UserID: user.ID, Type: api.AlertTypeIssueAssigned, TargetType: api.AlertTargetTypeIssue, TargetID: uuid.New(),
	})

	f.deleteStaff()

	dump := fmt.Sprint(f.DumpTables())
	for _, personalData := range []string{user.DisplayName, *user.Email, *user.PasswordHash, "device-token"} {
		assert.NotContains(t, dump+f.Logs.String(), personalData)
	}
	for _, table := range []string{"sessions", "alerts", "password_reset_codes"} {
		assert.Zero(t, f.CountRows(table+" WHERE user_id = ?", user.ID), table)
	}
	assert.Zero(t, f.CountRows("throttled_attempts"))
	assert.Zero(t, f.CountRows("refresh_tokens"))
}

func TestCompletionKeepsDoneWorkUnderDeletedUser(t *testing.T) {
	f := newFixture(t)
	f.completeOneOfThreeTasks()
	doneTask := f.As(f.team.Staff).LoadTodayTasks()[0]

	f.deleteStaff()

	assert.Equal(t, "Deleted user", apitest.Decode[api.DailyTask](f.admin.Get("/tasks/"+doneTask.ID.String())).UserName)
	assert.Equal(t, 1, f.countTodayTasks(f.team.Centre))
}

func TestCompletionRemovesOnlyRequestersPhotosFromStore(t *testing.T) {
	f := newFixture(t)
	f.StartJobs()
	f.As(f.team.Staff).UploadPhoto()
	keptPhotoKey := f.admin.UploadPhoto()

	f.deleteStaff()

	apitest.WaitUntil(t, func() bool { return f.CountObjects() == 2 })
	f.admin.Get("/media/" + keptPhotoKey.String()).RequireStatus(http.StatusOK)
}

func TestCompletionDeletesOnlyRequestersUndeliveredMail(t *testing.T) {
	f := newFixture(t)
	f.choosePassword(f.resetStaffPassword(uuid.New()))
	f.inviteUser(f.buildInvite())
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: f.Redis.Addr()})
	t.Cleanup(func() { _ = inspector.Close() })

	f.deleteStaff()

	pendingTasks, err := inspector.ListPendingTasks(jobqueue.MailQueueName)
	require.NoError(t, err)
	require.Len(t, pendingTasks, 1)
	assert.Contains(t, string(pendingTasks[0].Payload), "ravi@example.com")
}

func TestDeletedUserLosesAccess(t *testing.T) {
	f := newFixture(t)
	session, stream := f.StartSession(f.team, f.team.Staff), f.OpenStream(f.team.Staff)

	f.deleteStaff()

	stream.WaitUntilClosed()
	f.WithToken(session.AccessToken).Get("/me").RequireError(http.StatusForbidden, api.ErrorCodeAccessRemoved)
	f.Login(f.team.Organisation.Code, *f.team.Staff.Email, apitest.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestDeletedUserIsNeitherListedNorEditable(t *testing.T) {
	f := newFixture(t)

	f.deleteStaff()

	names, _ := f.listUserNames(nil)
	assert.Equal(t, []string{"Anita Rao", "Meera Shah"}, names)
	assert.Empty(t, listRequests(f.admin, "/admin/deletion-requests"))
	patchUser(f.admin, f.team.Staff, api.UserUpdateInput{Active: new(true)}).RequireStatus(http.StatusNotFound)
}

func TestEmailOfDeletedUserCanBeInvitedAgain(t *testing.T) {
	f := newFixture(t)
	f.deleteStaff()
	invite := f.buildInvite()
	invite.Email = *f.team.Staff.Email

	f.loginWith(f.inviteUser(invite)).RequireStatus(http.StatusOK)
}

func TestRepeatedCompletionReturnsSameRequest(t *testing.T) {
	f := newFixture(t)
	request := requestDeletion(f.As(f.team.Staff))
	expected := apitest.Decode[api.DeletionRequest](f.completeDeletion(request))
	f.Clock.Advance(time.Hour)

	assert.Equal(t, api.RequestStatusDone, expected.Status)
	assert.Equal(t, expected, apitest.Decode[api.DeletionRequest](f.completeDeletion(request)))
}

func TestLastAdminCannotBeDeleted(t *testing.T) {
	f := newFixture(t)

	f.completeDeletion(requestDeletion(f.admin)).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}
