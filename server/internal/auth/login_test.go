package auth_test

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

const wrongPassword = "not the password"

func TestLoginReturnsUserAndWorkingAccessToken(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	session := server.StartSession(team, team.Staff)

	assert.Equal(t, api.User{
		ID: team.Staff.ID, OrgID: team.Organisation.ID, Role: api.RoleStaff, DisplayName: "Asha Nair",
		Email: *team.Staff.Email, Active: true, CentreIDs: []uuid.UUID{team.Centre.ID},
		Centres: []api.CentreSummary{{ID: team.Centre.ID, Name: "Harbour Point", UTCOffsetMinutes: 330}},
	}, session.User)
	assert.Equal(t, session.User, apitest.Decode[api.User](server.WithToken(session.AccessToken).Get("/me")))
}

func TestLoginIgnoresCaseAndSpacesOfCodeAndEmail(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	response := server.Login(" "+strings.ToLower(team.Organisation.Code)+" ", strings.ToUpper(*team.Staff.Email)+"\u00a0", apitest.Password)

	response.RequireStatus(http.StatusOK)
}

func TestLoginTakesPasswordExactlyAsTyped(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	response := server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password+" ")

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLoginGivesOneReplyForWrongCodeEmailAndPassword(t *testing.T) {
	server := apitest.NewServer(t)
	team, otherTeam := server.CreateTeam(), server.CreateTeam()

	expected := server.Login(team.Organisation.Code, *team.Staff.Email, wrongPassword)

	expected.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, expected.Body, server.Login("UNKNOWN", *team.Staff.Email, apitest.Password).Body)
	assert.Equal(t, expected.Body, server.Login(otherTeam.Organisation.Code, *team.Staff.Email, apitest.Password).Body)
	assert.Equal(t, expected.Body, server.Login(team.Organisation.Code, "unknown@example.com", apitest.Password).Body)
}

func TestLoginRunsSameStatementCountForUnknownLogin(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	knownCount := server.CountStatements(func() { server.Login(team.Organisation.Code, *team.Staff.Email, wrongPassword) })
	unknownCount := server.CountStatements(func() { server.Login("UNKNOWN", "unknown@example.com", wrongPassword) })

	assert.Equal(t, knownCount, unknownCount)
}

func TestLoginRevealsRemovedAccessOnlyAfterRightPassword(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Exec("UPDATE users SET active = false WHERE id = ?", team.Staff.ID)

	server.Login(team.Organisation.Code, *team.Staff.Email, wrongPassword).
		RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password).
		RequireError(http.StatusForbidden, api.ErrorCodeAccessRemoved)
}

func failLogins(server *apitest.Server, team apitest.Team, failureCount int) {
	for range failureCount {
		server.Login(team.Organisation.Code, *team.Staff.Email, wrongPassword).RequireStatus(http.StatusUnauthorized)
	}
}

func TestTenFailuresBlockRightPasswordOnEveryInstance(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	failLogins(server, team, 10)

	response := server.StartInstance(t).Login(team.Organisation.Code, strings.ToUpper(*team.Staff.Email), apitest.Password)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestThrottleEndsAfter15Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	failLogins(server, team, 10)

	server.Clock.Advance(15 * time.Minute)

	server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestThrottleLeavesOtherLoginsFromSameAddress(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	failLogins(server, team, 10)

	server.Login(team.Organisation.Code, *team.Manager.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulLoginClearsFailures(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	failLogins(server, team, 9)
	server.StartSession(team, team.Staff)

	failLogins(server, team, 9)

	server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestConcurrentGuessesGetTenAnswersWhetherOrNotLoginExists(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	for _, email := range []string{*team.Staff.Email, "unknown@example.com"} {
		statusCounts := apitest.CountConcurrentStatuses(40, func(int) apitest.Response {
			return server.Login(team.Organisation.Code, email, wrongPassword)
		})

		assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 30}, statusCounts)
	}
}

func TestConcurrentCorrectLoginsAreNotThrottled(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	statusCounts := apitest.CountConcurrentStatuses(30, func(int) apitest.Response {
		return server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 30}, statusCounts)
}

func TestLoginWorksWithoutRedis(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	server.Redis.Close()

	server.Login(team.Organisation.Code, *team.Staff.Email, apitest.Password).RequireStatus(http.StatusOK)
}
