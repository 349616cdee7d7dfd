package auth_test

import (
	"encoding/hex"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

const day = 24 * time.Hour

func startStaffSession(t *testing.T) (*apitest.Server, apitest.Team, api.Session) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	return server, team, server.StartSession(team, team.Staff)
}

func refreshSession(server *apitest.Server, session api.Session) api.Session {
	server.T.Helper()
	return apitest.Decode[api.Session](server.Refresh(session.RefreshToken))
}

func requireSessionEnded(server *apitest.Server, session api.Session) {
	server.T.Helper()
	server.Refresh(session.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	server.WithToken(session.AccessToken).Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestRefreshRotatesBothTokens(t *testing.T) {
	server, _, first := startStaffSession(t)
	server.Clock.Advance(time.Hour)

	second := refreshSession(server, first)

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	server.WithToken(second.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionSurvivesLostRefreshReplies(t *testing.T) {
	server, _, first := startStaffSession(t)
	refreshSession(server, first)
	refreshSession(server, first)

	received := refreshSession(server, first)

	server.Refresh(received.RefreshToken).RequireStatus(http.StatusOK)
}

func TestUsingSuccessorRevokesPreviousTokenAndOtherSuccessors(t *testing.T) {
	server, _, first := startStaffSession(t)
	second, unused := refreshSession(server, first), refreshSession(server, first)

	third := refreshSession(server, second)

	server.Refresh(first.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	server.Refresh(unused.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	server.Refresh(third.RefreshToken).RequireStatus(http.StatusOK)
}

func TestConcurrentRefreshesAllSucceedAndOneSuccessorContinues(t *testing.T) {
	server, _, first := startStaffSession(t)
	successors := make([]api.Session, 12)
	apitest.CountConcurrentStatuses(len(successors), func(index int) apitest.Response {
		response := server.Refresh(first.RefreshToken)
		successors[index] = apitest.Decode[api.Session](response)
		return response
	})

	statusCounts := apitest.CountConcurrentStatuses(len(successors), func(index int) apitest.Response {
		return server.Refresh(successors[index].RefreshToken)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 11}, statusCounts)
}

func TestRefreshTokenLasts30DaysFromLastUse(t *testing.T) {
	server, _, session := startStaffSession(t)
	for range 2 {
		server.Clock.Advance(29 * day)
		session = refreshSession(server, session)
	}

	server.Clock.Advance(30 * day)

	requireSessionEnded(server, session)
}

func TestRefreshTokenIsStoredHashed(t *testing.T) {
	server, _, session := startStaffSession(t)

	dump := fmt.Sprint(server.DumpTables())

	assert.Contains(t, dump, session.User.Email)
	assert.NotContains(t, dump, session.RefreshToken)
	assert.NotContains(t, dump, hex.EncodeToString([]byte(session.RefreshToken)))
}

func TestTokensAreNotInterchangeable(t *testing.T) {
	server, _, session := startStaffSession(t)

	requireSessionEnded(server, api.Session{AccessToken: session.RefreshToken, RefreshToken: session.AccessToken})
}

func TestAccessTokenWithAnotherKeyOrMethodIsRejected(t *testing.T) {
	server, _, session := startStaffSession(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(session.AccessToken, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodHS512: server.App.Services.Auth.TokenKey,
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		server.WithToken(token).Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestLogoutEndsOnlyItsOwnSession(t *testing.T) {
	server, team, session := startStaffSession(t)
	otherSession := server.StartSession(team, team.Staff)

	server.Anonymous().Post("/auth/logout", api.RefreshTokenInput{RefreshToken: session.RefreshToken}).RequireStatus(http.StatusNoContent)

	requireSessionEnded(server, session)
	server.Refresh(otherSession.RefreshToken).RequireStatus(http.StatusOK)
}

func TestLogoutAcceptsUnknownToken(t *testing.T) {
	server := apitest.NewServer(t)

	server.Anonymous().Post("/auth/logout", api.RefreshTokenInput{RefreshToken: "unknown"}).RequireStatus(http.StatusNoContent)
}

func TestDeleteExpiredRowsKeepsOnlyCurrentRows(t *testing.T) {
	server, team, _ := startStaffSession(t)
	failLogins(server, team, 1)
	requestReset(server, team, *team.Staff.Email).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(30 * day)
	server.StartSession(team, team.Manager)
	requestReset(server, team, *team.Manager.Email).RequireStatus(http.StatusNoContent)

	require.NoError(t, server.App.Services.Auth.DeleteExpiredRows(t.Context()))

	for _, table := range []string{"sessions", "refresh_tokens", "password_reset_codes", "throttled_attempts"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
}
