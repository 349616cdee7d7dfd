package issues_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
)

func TestRaisingRefreshesTheManagersBoardDashboardAndAlerts(t *testing.T) {
	f := newFixture(t)
	stream := f.OpenStream(f.Manager)

	f.raiseIssue()

	expectedTypes := []api.EventType{api.EventTypeIssues, api.EventTypeProgress, api.EventTypeAlerts}
	assert.ElementsMatch(t, expectedTypes, stream.DrainEvents())
}

func TestStatusChangeRefreshesTheRaisersIssuesAndAlerts(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	stream := f.OpenStream(f.Staff)

	f.setStatus(issue, resolved)

	assert.Subset(t, stream.DrainEvents(), []api.EventType{api.EventTypeIssues, api.EventTypeAlerts})
}

func TestIssueChangeReachesNoOtherCentreOrOrganisation(t *testing.T) {
	f := newFixture(t)
	otherCentreStream := f.OpenStream(f.CreateUser(f.Organisation, api.RoleManager, "Jonas Weber", f.createOtherCentre()))
	otherOrganisationStream := f.OpenStream(f.CreateTeam().Admin)

	f.setStatus(f.raiseIssue(), resolved)

	assert.Empty(t, otherCentreStream.DrainEvents())
	assert.Empty(t, otherOrganisationStream.DrainEvents())
}

func TestRefusedIssuePublishesNothing(t *testing.T) {
	f := newFixture(t)
	stream := f.OpenStream(f.Admin)

	f.As(f.Staff).Post("/issues", f.buildIssueInput(f.createOtherCentre())).RequireStatus(http.StatusNotFound)

	assert.Empty(t, stream.DrainEvents())
}
