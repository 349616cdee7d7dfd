package auth_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func putPushTokens(client *apitest.Client, tokens ...string) apitest.Response {
	return client.Put("/me/push-tokens", api.PushTokensInput{PushTokens: tokens})
}

func getPushTokens(client *apitest.Client) []string {
	return apitest.Decode[api.User](client.Get("/me")).PushTokens
}

func TestPushTokensReplaceOnlyThoseOfCallingSession(t *testing.T) {
	server := apitest.NewServer(t)
	staff := server.CreateTeam().Staff
	phone, tablet := server.As(staff), server.As(staff)
	putPushTokens(phone, "phone-old").RequireStatus(http.StatusNoContent)
	putPushTokens(tablet, "tablet").RequireStatus(http.StatusNoContent)

	putPushTokens(phone, "phone-new", "phone-new").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"phone-new", "tablet"}, getPushTokens(phone))
}

func TestPushTokenOfSharedPhoneMovesToItsNextUser(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	staff, manager := server.As(team.Staff), server.As(team.Manager)
	putPushTokens(staff, "shared").RequireStatus(http.StatusNoContent)

	putPushTokens(manager, "shared").RequireStatus(http.StatusNoContent)

	assert.Empty(t, getPushTokens(staff))
	assert.Equal(t, []string{"shared"}, getPushTokens(manager))
}

func TestLogoutDeletesPushTokens(t *testing.T) {
	server, _, session := startStaffSession(t)
	putPushTokens(server.WithToken(session.AccessToken), "phone").RequireStatus(http.StatusNoContent)

	server.Anonymous().Post("/auth/logout", api.RefreshTokenInput{RefreshToken: session.RefreshToken})

	assert.Zero(t, server.CountRows("push_tokens"))
}

func TestPushTokensAreBounded(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	putPushTokens(client, slices.Repeat([]string{"token"}, 11)...).RequireFieldError("pushTokens", api.FieldErrorTooLong)
	putPushTokens(client, "token", strings.Repeat("x", 501)).RequireFieldError("pushTokens.1", api.FieldErrorTooLong)
}
