package httpapi_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func TestReadinessReportsReachableDatabase(t *testing.T) {
	server := apitest.NewServer(t)

	health := apitest.Decode[api.Health](server.Anonymous().Get("/readyz"))

	assert.Equal(t, "ok", health.Status)
}

func TestErrorReplyCarriesServerTime(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Anonymous().Get("/unknown")

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, strconv.FormatInt(apitest.StartTime.UnixMilli(), 10), response.Header.Get("X-Server-Time"))
}

func TestRequestIDOfReplyIsLogged(t *testing.T) {
	server := apitest.NewServer(t)

	requestID := server.Anonymous().Get("/healthz").Header.Get("X-Request-Id")

	assert.NoError(t, uuid.Validate(requestID))
	assert.Contains(t, server.Logs.String(), requestID)
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.WithToken(server.As(server.CreateTeam().Staff).GetToken())

	server.Clock.Advance(15*time.Minute + time.Second)

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestValidationNamesEveryRejectedField(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Manager)

	response := client.Post("/task-sets", map[string]any{
		"name":      "Night\x00shift",
		"templates": []any{map[string]any{"area": "roof", "title": "Sweep", "photoRequired": false}},
	})

	apiError := response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInput)
	assert.Equal(t, map[string]api.FieldError{
		"clientId":         api.FieldErrorRequired,
		"name":             api.FieldErrorInvalid,
		"templates.0.area": api.FieldErrorInvalid,
	}, apiError.Fields)
}

func TestValidationRejectsDateThatDoesNotExist(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Manager)

	client.Get("/dashboard?date=2027-02-30").RequireFieldError("date", api.FieldErrorInvalid)
}
