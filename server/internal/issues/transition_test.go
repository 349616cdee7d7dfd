package issues_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

var (
	allStatuses         = []api.IssueStatus{raised, acknowledged, inProgress, resolved}
	expectedTransitions = map[api.IssueStatus][]api.IssueStatus{
		raised:       {acknowledged, resolved},
		acknowledged: {inProgress, resolved},
		inProgress:   {resolved},
		resolved:     {inProgress},
	}
)

func TestTransitionIssueForEveryStatusPairAndRole(t *testing.T) {
	f := newFixture(t)
	for _, user := range []model.User{f.Staff, f.Manager, f.Admin} {
		for _, fromStatus := range allStatuses {
			for _, toStatus := range allStatuses {
				expectedHTTPStatus, expectedStatus := http.StatusUnprocessableEntity, fromStatus
				if user.Role == api.RoleStaff {
					expectedHTTPStatus = http.StatusForbidden
				} else if slices.Contains(expectedTransitions[fromStatus], toStatus) {
					expectedHTTPStatus, expectedStatus = http.StatusOK, toStatus
				}
				issue := f.raiseIssueWithStatus(fromStatus)

				response := f.postTransition(user, issue, buildTransition(fromStatus, toStatus))

				description := fmt.Sprintf("%s: %s to %s", user.Role, fromStatus, toStatus)
				assert.Equal(t, expectedHTTPStatus, response.Status, description)
				assert.Equal(t, expectedStatus, f.getIssue(user, issue).Status, description)
			}
		}
	}
}

func TestGetIssueOffersTransitionsOnlyToManagers(t *testing.T) {
	f := newFixture(t)
	for _, status := range allStatuses {
		issue := f.raiseIssueWithStatus(status)

		assert.Equal(t, expectedTransitions[status], f.getIssue(f.Manager, issue).AllowedTransitions)
		assert.Empty(t, f.getIssue(f.Staff, issue).AllowedTransitions)
	}
}

func TestResolveIssueRequiresANote(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	for _, note := range []*string{nil, new(""), new(" \n\u00a0")} {
		request := buildTransition(raised, resolved)
		request.ResolutionNote = note

		f.postTransition(f.Manager, issue, request).RequireFieldError("resolutionNote", api.FieldErrorRequired)
	}
}

func TestResolveIssueStoresTheNoteTimeAndPhoto(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	f.Clock.Advance(time.Hour)
	request := buildTransition(raised, resolved)
	request.PhotoKey = new(f.CreatePhotoRow(f.Manager))

	issue = apitest.Decode[api.Issue](f.postTransition(f.Manager, issue, request))

	assert.Equal(t, request.ResolutionNote, issue.ResolutionNote)
	assert.Equal(t, "2027-01-11T11:00:00+05:30", issue.ResolvedAt.Format(time.RFC3339))
	assert.Equal(t, request.PhotoKey, issue.Events[1].PhotoKey)
}

func TestReopenIssueKeepsTheEarlierResolutionInTheTimeline(t *testing.T) {
	f := newFixture(t)

	issue := f.setStatus(f.setStatus(f.raiseIssue(), resolved), inProgress)

	assert.Nil(t, issue.ResolutionNote)
	assert.Nil(t, issue.ResolvedAt)
	assert.Equal(t, "Replaced the washer.", issue.Events[1].Note)
}

func TestTransitionIssueRejectsAStaleStatus(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssueWithStatus(acknowledged)

	f.postTransition(f.Admin, issue, buildTransition(raised, resolved)).RequireError(http.StatusConflict, api.ErrorCodeStaleStatus)
}

func TestConcurrentTransitionsHaveOneWinner(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		issue := f.raiseIssue()
		var httpStatuses [2]int

		var requests sync.WaitGroup
		requests.Go(func() {
			httpStatuses[0] = f.postTransition(f.Manager, issue, buildTransition(raised, acknowledged)).Status
		})
		requests.Go(func() { httpStatuses[1] = f.postTransition(f.Admin, issue, buildTransition(raised, resolved)).Status })
		requests.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, httpStatuses)
		assert.Len(t, f.getIssue(f.Staff, issue).Events, 2)
	}
}

func TestTransitionIssueReplayChangesNothing(t *testing.T) {
	f := newFixture(t)
	request := buildTransition(inProgress, resolved)
	issue := apitest.Decode[api.Issue](f.postTransition(f.Manager, f.raiseIssueWithStatus(inProgress), request))
	reopenedIssue := f.setStatus(issue, inProgress)

	assert.Equal(t, reopenedIssue, apitest.Decode[api.Issue](f.postTransition(f.Manager, issue, request)))
}

func TestTransitionIssueRollsBackWhenAnAlertFails(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	f.Exec("ALTER TABLE alerts ADD CHECK (type <> 'issue_resolved')")
	actor := access.Actor{UserID: f.Admin.ID, OrganisationID: f.Organisation.ID, Role: api.RoleAdmin}

	_, err := f.App.Services.Issues.TransitionIssue(t.Context(), actor, issue.ID, buildTransition(raised, resolved))

	require.ErrorContains(t, err, "violates check constraint")
	assert.Equal(t, issue, f.getIssue(f.Staff, issue))
}

func TestTimelineKeepsTheOrderOfChangesWhenTheClockGoesBack(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	expectedStatuses := []api.IssueStatus{raised, acknowledged, inProgress, resolved, inProgress, resolved}
	for _, status := range expectedStatuses[1:] {
		f.Clock.Advance(-time.Second)
		issue = f.setStatus(issue, status)
	}

	var statuses []api.IssueStatus
	for _, event := range issue.Events {
		statuses = append(statuses, event.ToStatus)
	}
	assert.Equal(t, expectedStatuses, statuses)
}
