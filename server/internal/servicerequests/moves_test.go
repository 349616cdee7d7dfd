package servicerequests_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func TestRequestQueuedBeforeMoveIsKeptAtPreviousCentre(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	server.Clock.Advance(time.Hour)
	server.MoveUser(team, team.Staff, server.CreateCentre(team.Organisation, "Mill Yard", "Europe/Berlin"))

	request := createRequest(staff, team.Centre, "Tea for six", now)
	setStatus(staff, request, buildChange(api.RequestStatusDone, now.Add(time.Minute)))

	descriptions, _ := listDescriptions(server.As(team.Manager), "?status=done")
	assert.Equal(t, []string{"Tea for six"}, descriptions)
	staff.Get(getPath(request)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
