package visitors_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

// moveStaffAfterAnHour moves team.Staff to a new centre, an hour after now.
func moveStaffAfterAnHour(server *apitest.Server, team apitest.Team) {
	server.Clock.Advance(time.Hour)
	server.MoveUser(team, team.Staff, server.CreateCentre(team.Organisation, "Mill Yard", "Europe/Berlin"))
}

func TestVisitQueuedBeforeMoveIsKeptAtPreviousCentre(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	moveStaffAfterAnHour(server, team)

	visitor := createVisitor(staff, team.Centre, "Priya", now)
	checkOut(staff, visitor, now.Add(time.Minute)).RequireStatus(http.StatusOK)

	names, list := listNames(server.As(team.Manager), "")
	assert.Equal(t, []string{"Priya"}, names)
	assert.Zero(t, list.OnSiteCount)
}

func TestWritesAfterMoveCannotReachPreviousCentre(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	visitor := createVisitor(staff, team.Centre, "Priya", now)
	moveStaffAfterAnHour(server, team)

	staff.Post("/visitors", buildInput(team.Centre, "Ravi", server.Clock.Now())).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	checkOut(staff, visitor, server.Clock.Now()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPreviousCentreAcceptsQueuedWritesFor30Days(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	moveStaffAfterAnHour(server, team)

	server.Clock.Advance(30*24*time.Hour - time.Second)
	staff.Post("/visitors", buildInput(team.Centre, "Priya", now)).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	staff.Post("/visitors", buildInput(team.Centre, "Ravi", now)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
