package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

const newPassword = "a new passphrase"

func changePassword(client *apitest.Client, currentPassword, password string) apitest.Response {
	return client.Put("/me/password", api.PasswordChangeInput{CurrentPassword: &currentPassword, NewPassword: password})
}

func makePasswordTemporary(server *apitest.Server, team apitest.Team) {
	server.Exec("UPDATE users SET temporary_password_expires_at = ? WHERE id = ?", apitest.StartTime.Add(day), team.Staff.ID)
}

func TestPasswordChangeReplacesPassword(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	changePassword(server.As(team.Staff), apitest.Password, newPassword).RequireStatus(http.StatusOK)

	server.Login(team.Organisation.Code, *team.Staff.Email, newPassword).RequireStatus(http.StatusOK)
	server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestPasswordChangeEndsOtherSessionsAndTheirStreams(t *testing.T) {
	server, team, session := startStaffSession(t)
	otherSession := server.StartSession(team, team.Staff)
	otherStream := server.OpenStream(team.Staff)

	changePassword(server.WithToken(session.AccessToken), apitest.Password, newPassword).RequireStatus(http.StatusOK)

	requireSessionEnded(server, otherSession)
	otherStream.WaitUntilClosed()
	server.Refresh(session.RefreshToken).RequireStatus(http.StatusOK)
}

func TestPasswordChangeNamesRejectedField(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	changePassword(client, "", newPassword).RequireFieldError("currentPassword", api.FieldErrorRequired)
	changePassword(client, wrongPassword, newPassword).RequireFieldError("currentPassword", api.FieldErrorIncorrect)
	changePassword(client, apitest.Password, apitest.Password).RequireFieldError("newPassword", api.FieldErrorUnchanged)
	changePassword(client, apitest.Password, strings.Repeat("क", 9)).RequireFieldError("newPassword", api.FieldErrorTooShort)
	changePassword(client, apitest.Password, strings.Repeat("क", 25)).RequireFieldError("newPassword", api.FieldErrorTooLong)
}

func TestLoginRejectsSuffixAfter72Bytes(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	longestPassword := strings.Repeat("x", 72)
	changePassword(server.As(team.Staff), apitest.Password, longestPassword).RequireStatus(http.StatusOK)

	server.Login(team.Organisation.Code, *team.Staff.Email, longestPassword+"y").RequireStatus(http.StatusUnauthorized)
	server.Login(team.Organisation.Code, *team.Staff.Email, longestPassword).RequireStatus(http.StatusOK)
}

func TestWrongCurrentPasswordCountsTowardsLoginThrottle(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	client := server.As(team.Staff)
	failLogins(server, team, 9)

	changePassword(client, wrongPassword, newPassword).RequireStatus(http.StatusUnprocessableEntity)

	changePassword(client, apitest.Password, newPassword).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestOnlyOneOfConcurrentChangesFromDifferentSessionsSucceeds(t *testing.T) {
	server := apitest.NewServer(t)
	staff := server.CreateTeam().Staff
	clients := []*apitest.Client{server.As(staff), server.As(staff), server.As(staff), server.As(staff)}

	statusCounts := apitest.CountConcurrentStatuses(len(clients), func(index int) apitest.Response {
		return changePassword(clients[index], apitest.Password, newPassword)
	})

	assert.Equal(t, 1, statusCounts[http.StatusOK])
}

func TestTemporaryPasswordMustBeReplacedBeforeOtherRequests(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	makePasswordTemporary(server, team)
	client := server.WithToken(server.StartSession(team, team.Staff).AccessToken)
	assert.True(t, apitest.Decode[api.User](client.Get("/me")).MustChangePassword)
	client.Get("/centres").RequireError(http.StatusForbidden, api.ErrorCodePasswordChangeRequired)

	user := apitest.Decode[api.User](client.Put("/me/password", api.PasswordChangeInput{NewPassword: newPassword}))

	assert.False(t, user.MustChangePassword)
	client.Get("/centres").RequireStatus(http.StatusOK)
}

func TestNewPasswordMustDifferFromTemporaryPassword(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	makePasswordTemporary(server, team)

	response := server.As(team.Staff).Put("/me/password", api.PasswordChangeInput{NewPassword: apitest.Password})

	response.RequireFieldError("newPassword", api.FieldErrorUnchanged)
}
