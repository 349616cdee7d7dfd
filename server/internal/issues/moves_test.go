package issues_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func (f fixture) moveStaffAfterAnHour() {
	f.Clock.Advance(time.Hour)
	f.MoveUser(f.Team, f.Staff, f.createOtherCentre())
}

func TestIssueAndUpdateQueuedBeforeAMoveAreKept(t *testing.T) {
	f := newFixture(t)
	request, update := f.buildIssueInput(f.Centre), f.buildUpdate()
	f.moveStaffAfterAnHour()

	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))
	f.postUpdate(f.Staff, issue, update).RequireStatus(http.StatusOK)

	expectedTypes := []api.IssueEventType{api.IssueEventTypeRaised, api.IssueEventTypeUpdate}
	assert.Equal(t, expectedTypes, getEventTypes(f.getIssue(f.Manager, issue)))
}

func TestReplayAfterAMoveSucceedsWithoutLaterNotes(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))
	f.moveStaffAfterAnHour()
	f.setStatus(issue, resolved)

	replayed := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))

	assert.Empty(t, replayed.Events)
	assert.Nil(t, replayed.ResolutionNote)
}

func TestUpdateWrittenAfterAMoveIsNotFound(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	f.moveStaffAfterAnHour()

	f.postUpdate(f.Staff, issue, f.buildUpdate()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
