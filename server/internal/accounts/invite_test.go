package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func TestInviteCreatesLoginThatMustChangePassword(t *testing.T) {
	f := newFixture(t)
	invite := f.buildInvite()
	invite.DisplayName, invite.Email = " Ravi Kumar ", " Ravi@Example.com "

	issued := f.inviteUser(invite)

	assert.Regexp(t, `^[a-z]{4}-[a-z]{4}-[2-9]{4}$`, *issued.TemporaryPassword)
	assert.Equal(t, api.User{
		ID: invite.ClientID, OrgID: f.team.Organisation.ID, Role: api.RoleStaff, DisplayName: "Ravi Kumar",
		Email: "ravi@example.com", Active: true, Invited: true, MustChangePassword: true, CentreIDs: invite.CentreIDs,
		Centres: []api.CentreSummary{{ID: f.team.Centre.ID, Name: "Harbour Point", UTCOffsetMinutes: 330}},
	}, apitest.Decode[api.Session](f.loginWith(issued)).User)
}

func TestInviteMailHoldsEverythingNeededToSignIn(t *testing.T) {
	f := newFixture(t)
	f.StartJobs()

	issued := f.inviteUser(f.buildInvite())

	message := f.ReceiveMail()
	assert.True(t, issued.EmailQueued)
	assert.Equal(t, "ravi@example.com", message.To)
	assert.Contains(t, message.Body,
		"Organisation code: "+f.team.Organisation.Code+"\nEmail: ravi@example.com\nTemporary password: "+*issued.TemporaryPassword)
}

func TestInviteSucceedsWithoutRedis(t *testing.T) {
	f := newFixture(t)
	f.Redis.Close()

	issued := f.inviteUser(f.buildInvite())

	assert.False(t, issued.EmailQueued)
	f.loginWith(issued).RequireStatus(http.StatusOK)
}

func TestTemporaryPasswordExpiresAfter7Days(t *testing.T) {
	f := newFixture(t)
	issued := f.inviteUser(f.buildInvite())
	f.Clock.Advance(7*24*time.Hour - time.Second)
	f.loginWith(issued).RequireStatus(http.StatusOK)

	f.Clock.Advance(time.Second)

	f.loginWith(issued).RequireError(http.StatusUnauthorized, api.ErrorCodeTemporaryPasswordExpired)
}

func TestReplayedInviteReplacesTemporaryPassword(t *testing.T) {
	f := newFixture(t)
	invite := f.buildInvite()

	first, replay := f.inviteUser(invite), f.inviteUser(invite)

	assert.Equal(t, first.User, replay.User)
	f.loginWith(first).RequireStatus(http.StatusUnauthorized)
	f.loginWith(replay).RequireStatus(http.StatusOK)
}

func TestReplayedInviteKeepsChosenPassword(t *testing.T) {
	f := newFixture(t)
	invite := f.buildInvite()
	f.choosePassword(f.inviteUser(invite))

	replay := f.inviteUser(invite)

	assert.Nil(t, replay.TemporaryPassword)
	f.Login(replay.OrganisationCode, invite.Email, chosenPassword).RequireStatus(http.StatusOK)
}

func TestInviteWithIDOfExistingUserIsConflict(t *testing.T) {
	f := newFixture(t)
	invite := f.buildInvite()
	invite.ClientID = f.CreateTeam().Staff.ID

	f.admin.Post("/admin/users", invite).RequireError(http.StatusConflict, api.ErrorCodeClientIDConflict)
}

func TestInviteAssignsTaskSetsOnGivenWeekdays(t *testing.T) {
	f := newFixture(t)
	taskSet, _ := f.CreateTaskSet(f.team, 3)
	invite := f.buildInvite()
	invite.TaskSetIDs, invite.Weekdays = []uuid.UUID{taskSet.ID}, &api.Weekdays{1, 4}

	client := f.choosePassword(f.inviteUser(invite))

	days := client.LoadChecklist().Days
	assert.Len(t, days[0].Tasks, 3)
	assert.EqualValues(t, "2027-01-14", days[1].Date)
}

func TestInvitedStaffCountInTodayBeforeFirstSignIn(t *testing.T) {
	f := newFixture(t)
	taskSet, _ := f.CreateTaskSet(f.team, 3)
	f.AssignTaskSet(taskSet, f.team.Centre, nil)

	issued := f.inviteUser(f.buildInvite())

	assert.Equal(t, 1, f.CountRows("daily_progress WHERE user_id = ? AND date = '2027-01-11' AND total_count = 3", issued.User.ID))
}

func TestInviteNamesRejectedFieldAndCreatesNothing(t *testing.T) {
	f := newFixture(t)
	inactiveCentre := f.createInactiveCentre()
	otherTaskSet, _ := f.CreateTaskSet(f.CreateTeam(), 1)
	userCount := f.CountRows("users")

	for _, testCase := range []struct {
		field          string
		expectedReason api.FieldError
		edit           func(*api.UserInput)
	}{
		{"displayName", api.FieldErrorRequired, func(invite *api.UserInput) { invite.DisplayName = " " }},
		{"displayName", api.FieldErrorTooLong, func(invite *api.UserInput) { invite.DisplayName = strings.Repeat("क", 81) }},
		{"email", api.FieldErrorRequired, func(invite *api.UserInput) { invite.Email = "" }},
		{"email", api.FieldErrorTaken, func(invite *api.UserInput) { invite.Email = strings.ToUpper(*f.team.Staff.Email) }},
		{"centreIds", api.FieldErrorRequired, func(invite *api.UserInput) { invite.Role, invite.CentreIDs = api.RoleManager, []uuid.UUID{} }},
		{"centreIds", api.FieldErrorInvalid, func(invite *api.UserInput) { invite.CentreIDs = append(invite.CentreIDs, uuid.New()) }},
		{"centreIds", api.FieldErrorInvalid, func(invite *api.UserInput) { invite.CentreIDs[0] = inactiveCentre.ID }},
		{"taskSetIds", api.FieldErrorInvalid, func(invite *api.UserInput) { invite.TaskSetIDs = []uuid.UUID{otherTaskSet.ID} }},
	} {
		invite := f.buildInvite()
		testCase.edit(&invite)
		f.admin.Post("/admin/users", invite).RequireFieldError(testCase.field, testCase.expectedReason)
	}
	assert.Equal(t, userCount, f.CountRows("users"))
}

func TestInviteRejectsAnythingButOneBareAddress(t *testing.T) {
	f := newFixture(t)

	for _, email := range []string{
		"ravi", "ravi@gmail", "ravi kumar@example.com", "ravi@example..com", "Ravi <ravi@example.com>",
		"a@example.com,b@example.com", "ravi@example.com\r\nBcc: b@example.com", "\u200bravi@example.com",
	} {
		invite := f.buildInvite()
		invite.Email = email
		f.admin.Post("/admin/users", invite).RequireFieldError("email", api.FieldErrorInvalid)
	}
}

func TestEmailOfAnotherOrganisationCanBeInvited(t *testing.T) {
	f := newFixture(t)
	invite := f.buildInvite()
	invite.Email = *f.CreateTeam().Staff.Email

	f.loginWith(f.inviteUser(invite)).RequireStatus(http.StatusOK)
}

func (f fixture) resetStaffPassword(clientID uuid.UUID) api.IssuedPassword {
	path := "/admin/users/" + f.team.Staff.ID.String() + "/password-reset"
	return apitest.Decode[api.IssuedPassword](f.admin.Post(path, api.ClientWrite{ClientID: clientID}))
}

func TestAdminResetReplacesPasswordAndEndsSessions(t *testing.T) {
	f := newFixture(t)
	session, stream := f.StartSession(f.team, f.team.Staff), f.OpenStream(f.team.Staff)

	issued := f.resetStaffPassword(uuid.New())

	stream.WaitUntilClosed()
	f.Refresh(session.RefreshToken).RequireStatus(http.StatusUnauthorized)
	f.Login(issued.OrganisationCode, issued.User.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	assert.True(t, apitest.Decode[api.Session](f.loginWith(issued)).User.MustChangePassword)
}

func TestAdminResetLiftsLoginThrottle(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.Login(f.team.Organisation.Code, *f.team.Staff.Email, "wrong")
	}

	f.loginWith(f.resetStaffPassword(uuid.New())).RequireStatus(http.StatusOK)
}

func TestReplayedAdminResetKeepsChosenPassword(t *testing.T) {
	f := newFixture(t)
	clientID := uuid.New()
	client := f.choosePassword(f.resetStaffPassword(clientID))

	replay := f.resetStaffPassword(clientID)

	assert.Nil(t, replay.TemporaryPassword)
	client.Get("/centres").RequireStatus(http.StatusOK)
}
