package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

// wrongCode is longer than any real code.
const wrongCode = "0000000"

func requestReset(server *apitest.Server, team apitest.Team, email string) apitest.Response {
	return server.Anonymous().Post("/auth/password-reset", api.PasswordResetInput{OrganisationCode: team.Organisation.Code, Email: email})
}

func confirmReset(server *apitest.Server, team apitest.Team, code, password string) apitest.Response {
	return server.Anonymous().Post("/auth/password-reset/confirm", api.PasswordResetConfirmationInput{
		OrganisationCode: team.Organisation.Code, Email: *team.Staff.Email, Code: code, NewPassword: password,
	})
}

func requireCodeRejected(server *apitest.Server, team apitest.Team, code string) {
	server.T.Helper()
	confirmReset(server, team, code, newPassword).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidResetCode)
}

func startReset(t *testing.T) (server *apitest.Server, team apitest.Team, code string) {
	server = apitest.NewServer(t)
	server.StartJobs()
	team = server.CreateTeam()
	requestReset(server, team, *team.Staff.Email).RequireStatus(http.StatusNoContent)
	return server, team, server.ReceiveResetCode()
}

func TestResetCodeWithSpacesSetsPasswordAndEndsSessions(t *testing.T) {
	server, team, code := startReset(t)
	session := server.StartSession(team, team.Staff)

	confirmReset(server, team, " "+code[:3]+" "+code[3:]+"\n", newPassword).RequireStatus(http.StatusNoContent)

	requireSessionEnded(server, session)
	server.Login(team.Organisation.Code, *team.Staff.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetLiftsLoginThrottle(t *testing.T) {
	server, team, code := startReset(t)
	failLogins(server, team, 10)

	confirmReset(server, team, code, newPassword).RequireStatus(http.StatusNoContent)

	server.Login(team.Organisation.Code, *team.Staff.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnceUnderConcurrency(t *testing.T) {
	server, team, code := startReset(t)

	statusCounts := apitest.CountConcurrentStatuses(4, func(int) apitest.Response { return confirmReset(server, team, code, newPassword) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnprocessableEntity: 3}, statusCounts)
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	server, team, code := startReset(t)

	server.Clock.Advance(15 * time.Minute)

	requireCodeRejected(server, team, code)
}

func TestResetCodeAllowsFourWrongGuesses(t *testing.T) {
	server, team, code := startReset(t)
	for range 4 {
		requireCodeRejected(server, team, wrongCode)
	}

	confirmReset(server, team, code, newPassword).RequireStatus(http.StatusNoContent)
}

func TestFiveConcurrentWrongGuessesInvalidateResetCode(t *testing.T) {
	server, team, code := startReset(t)

	apitest.CountConcurrentStatuses(5, func(int) apitest.Response { return confirmReset(server, team, wrongCode, newPassword) })

	requireCodeRejected(server, team, code)
}

func TestNewCodeAllowsNewGuesses(t *testing.T) {
	server, team, _ := startReset(t)
	for range 5 {
		requireCodeRejected(server, team, wrongCode)
	}

	requestReset(server, team, *team.Staff.Email).RequireStatus(http.StatusNoContent)

	confirmReset(server, team, server.ReceiveResetCode(), newPassword).RequireStatus(http.StatusNoContent)
}

func TestTwentyWrongGuessesBlockNewCodes(t *testing.T) {
	server, team, _ := startReset(t)
	for range 20 {
		requireCodeRejected(server, team, wrongCode)
	}
	server.Clock.Advance(23 * time.Hour)

	requestReset(server, team, *team.Staff.Email).RequireStatus(http.StatusNoContent)

	confirmReset(server, team, server.ReceiveResetCode(), newPassword).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestShortPasswordDoesNotUseUpResetCode(t *testing.T) {
	server, team, code := startReset(t)

	confirmReset(server, team, code, "short").RequireFieldError("newPassword", api.FieldErrorTooShort)

	confirmReset(server, team, code, newPassword).RequireStatus(http.StatusNoContent)
}

func TestResetCodeOfDisabledUserIsRejected(t *testing.T) {
	server, team, code := startReset(t)

	server.Exec("UPDATE users SET active = false WHERE id = ?", team.Staff.ID)

	requireCodeRejected(server, team, code)
}

func TestEmptyCodeIsRejectedWhenNoneWasRequested(t *testing.T) {
	server := apitest.NewServer(t)

	requireCodeRejected(server, server.CreateTeam(), "")
}

func TestResetRequestsGetSameRepliesForKnownDisabledAndUnknownLogin(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Exec("UPDATE users SET active = false WHERE id = ?", team.Manager.ID)

	for _, email := range []string{*team.Staff.Email, *team.Manager.Email, "unknown@example.com"} {
		statusCounts := apitest.CountConcurrentStatuses(7, func(int) apitest.Response { return requestReset(server, team, email) })

		assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 2}, statusCounts)
	}
	assert.Equal(t, 1, server.CountRows("password_reset_codes"))
}
