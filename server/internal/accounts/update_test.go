package accounts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

func (f fixture) updateStaff(changes api.UserUpdateInput) {
	f.T.Helper()
	patchUser(f.admin, f.team.Staff, changes).RequireStatus(http.StatusOK)
}

// completeOneOfThreeTasks gives the staff member three personal tasks today, and completes one.
func (f fixture) completeOneOfThreeTasks() {
	taskSet, _ := f.CreateTaskSet(f.team, 3)
	f.AssignTaskSet(taskSet, f.team.Centre, &f.team.Staff.ID)
	f.CompleteFirstTasks(f.team.Staff, 1)
}

func (f fixture) countTodayTasks(centre model.Centre) int {
	return f.CountRows("daily_tasks WHERE centre_id = ? AND date = '2027-01-11' AND removed_at IS NULL", centre.ID)
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)
	expected := apitest.Decode[api.User](f.admin.Get("/admin/users/" + f.team.Staff.ID.String()))
	expected.DisplayName, expected.Email = "Asha Menon", "asha@example.com"

	f.updateStaff(api.UserUpdateInput{DisplayName: new(" Asha Menon"), Email: new("Asha@example.com ")})

	assert.Equal(t, expected, apitest.Decode[api.User](f.admin.Get("/admin/users/"+f.team.Staff.ID.String())))
}

func TestUpdateNamesRejectedField(t *testing.T) {
	f := newFixture(t)

	patchUser(f.admin, f.team.Staff, api.UserUpdateInput{Email: f.team.Manager.Email}).RequireFieldError("email", api.FieldErrorTaken)
	patchUser(f.admin, f.team.Staff, api.UserUpdateInput{DisplayName: new("")}).RequireFieldError("displayName", api.FieldErrorRequired)
	patchUser(f.admin, f.team.Admin, api.UserUpdateInput{Role: new(api.RoleStaff)}).RequireFieldError("centreIds", api.FieldErrorRequired)
	f.admin.Patch("/admin/users/"+f.team.Manager.ID.String(), map[string]any{"clientId": uuid.New(), "centreIds": []string{}}).
		RequireFieldError("centreIds", api.FieldErrorRequired)
}

func TestUserCannotBeMovedToAnotherOrganisationsCentre(t *testing.T) {
	f := newFixture(t)

	response := patchUser(f.admin, f.team.Manager, api.UserUpdateInput{CentreIDs: []uuid.UUID{f.CreateTeam().Centre.ID}})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReplayedUpdateDoesNotUndoLaterOne(t *testing.T) {
	f := newFixture(t)
	path, disabling := "/admin/users/"+f.team.Staff.ID.String(), api.UserUpdateInput{ClientID: uuid.New(), Active: new(false)}
	f.admin.Patch(path, disabling).RequireStatus(http.StatusOK)
	f.updateStaff(api.UserUpdateInput{Active: new(true)})

	assert.True(t, apitest.Decode[api.User](f.admin.Patch(path, disabling)).Active)
}

func TestDisabledUserGetsAccessRemovedOnRequestAndRefresh(t *testing.T) {
	f := newFixture(t)
	session := f.StartSession(f.team, f.team.Staff)

	f.updateStaff(api.UserUpdateInput{Active: new(false)})

	f.WithToken(session.AccessToken).Get("/me").RequireError(http.StatusForbidden, api.ErrorCodeAccessRemoved)
	f.Refresh(session.RefreshToken).RequireError(http.StatusForbidden, api.ErrorCodeAccessRemoved)
}

func TestEnablingDoesNotReviveEarlierSessions(t *testing.T) {
	f := newFixture(t)
	session := f.StartSession(f.team, f.team.Staff)
	f.updateStaff(api.UserUpdateInput{Active: new(false)})

	f.updateStaff(api.UserUpdateInput{Active: new(true)})

	f.Refresh(session.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestRoleChangeAppliesToNextRequest(t *testing.T) {
	f := newFixture(t)
	manager := f.As(f.team.Manager)
	manager.Get("/task-sets").RequireStatus(http.StatusOK)

	patchUser(f.admin, f.team.Manager, api.UserUpdateInput{Role: new(api.RoleStaff)}).RequireStatus(http.StatusOK)

	manager.Get("/task-sets").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAccessChangesCloseEventStreams(t *testing.T) {
	f := newFixture(t)
	otherCentre := f.CreateCentre(f.team.Organisation, "Lakeside", "Asia/Kolkata")

	for _, changes := range []api.UserUpdateInput{
		{CentreIDs: []uuid.UUID{otherCentre.ID}}, {Role: new(api.RoleManager)}, {Active: new(false)},
	} {
		stream := f.OpenStream(f.team.Staff)
		f.updateStaff(changes)
		stream.WaitUntilClosed()
	}
}

func TestUpdatePublishesUsersEvent(t *testing.T) {
	f := newFixture(t)
	stream := f.OpenStream(f.team.Staff)

	f.updateStaff(api.UserUpdateInput{DisplayName: new("Asha Menon")})

	stream.WaitForEvent(api.EventTypeUsers)
}

func TestMoveTakesPendingTasksAndLeavesDoneOnes(t *testing.T) {
	f := newFixture(t)
	f.completeOneOfThreeTasks()
	otherCentre := f.CreateCentre(f.team.Organisation, "Lakeside", "Asia/Kolkata")

	f.updateStaff(api.UserUpdateInput{CentreIDs: []uuid.UUID{otherCentre.ID}})

	assert.Equal(t, 1, f.countTodayTasks(f.team.Centre))
	assert.Equal(t, 2, f.countTodayTasks(otherCentre))
}

func TestDisablingRemovesPendingTasksAndEnablingRestoresThem(t *testing.T) {
	f := newFixture(t)
	f.completeOneOfThreeTasks()

	f.updateStaff(api.UserUpdateInput{Active: new(false)})
	assert.Equal(t, 1, f.countTodayTasks(f.team.Centre))

	f.updateStaff(api.UserUpdateInput{Active: new(true)})
	assert.Equal(t, 3, f.countTodayTasks(f.team.Centre))
}

func TestPromotionRemovesPendingTasks(t *testing.T) {
	f := newFixture(t)
	f.completeOneOfThreeTasks()

	f.updateStaff(api.UserUpdateInput{Role: new(api.RoleManager)})

	assert.Equal(t, 1, f.countTodayTasks(f.team.Centre))
}

func TestStaffOfInactiveCentreCannotBeEnabled(t *testing.T) {
	f := newFixture(t)
	f.updateStaff(api.UserUpdateInput{Active: new(false), CentreIDs: []uuid.UUID{f.createInactiveCentre().ID}})

	patchUser(f.admin, f.team.Staff, api.UserUpdateInput{Active: new(true)}).RequireFieldError("centreIds", api.FieldErrorInvalid)
}

func TestEmailChangeInvalidatesResetCode(t *testing.T) {
	f := newFixture(t)
	f.Anonymous().Post("/auth/password-reset", api.PasswordResetInput{OrganisationCode: f.team.Organisation.Code, Email: *f.team.Staff.Email})
	assert.Equal(t, 1, f.CountRows("password_reset_codes"))

	f.updateStaff(api.UserUpdateInput{Email: new("asha@example.com")})

	assert.Zero(t, f.CountRows("password_reset_codes"))
}

func TestLastAdminCannotBeDisabledOrDemoted(t *testing.T) {
	f := newFixture(t)
	f.CreateTeam()

	for _, changes := range []api.UserUpdateInput{
		{Active: new(false)}, {Role: new(api.RoleManager), CentreIDs: []uuid.UUID{f.team.Centre.ID}},
	} {
		patchUser(f.admin, f.team.Admin, changes).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
	}
}

func TestOneAdminRemainsWhenAllDisableThemselvesAtOnce(t *testing.T) {
	f := newFixture(t)
	admins, clients := []model.User{f.team.Admin}, []*apitest.Client{f.admin}
	for range 7 {
		admin := f.CreateUser(f.team.Organisation, api.RoleAdmin, "Other Admin")
		admins, clients = append(admins, admin), append(clients, f.As(admin))
	}

	statusCounts := apitest.CountConcurrentStatuses(len(admins), func(index int) apitest.Response {
		return patchUser(clients[index], admins[index], api.UserUpdateInput{Active: new(false)})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 7, http.StatusConflict: 1}, statusCounts)
	assert.Equal(t, 1, f.CountRows("users WHERE role = 'admin' AND active"))
}
