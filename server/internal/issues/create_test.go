package issues_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

func TestCreateIssueWritesTheFirstEvent(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.Note = new("Dripping from the joint.")
	request.PhotoKey = new(f.CreatePhotoRow(f.Staff))

	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))

	assert.Equal(t, request.ClientID, issue.ID)
	assert.Equal(t, raised, issue.Status)
	assert.Equal(t, []api.IssueEvent{{
		ID: request.ClientID, IssueID: issue.ID, Type: api.IssueEventTypeRaised, ToStatus: raised,
		ByUserID: f.Staff.ID, ByUserName: "Asha Nair", At: issue.RaisedAt, Note: "Dripping from the joint.",
		PhotoKey: request.PhotoKey, PhotoSource: new(api.PhotoSourceCamera),
	}}, issue.Events)
}

func TestCreateIssueTrimsTextAndCountsCodePoints(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.Title = "  " + strings.Repeat("🚰", 80) + "\n"
	request.Note = new(" <b>नल</b> ? '; -- ")

	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))

	assert.Equal(t, strings.Repeat("🚰", 80), issue.Title)
	assert.Equal(t, "<b>नल</b> ? '; --", issue.Note)
}

func TestCreateIssueNamesTheInvalidField(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		field, title, note string
		expectedReason     api.FieldError
	}{
		{"title", " \t", "", api.FieldErrorRequired},
		{"title", strings.Repeat("a", 81), "", api.FieldErrorTooLong},
		{"note", "Leak", strings.Repeat("a", 501), api.FieldErrorTooLong},
	} {
		request := f.buildIssueInput(f.Centre)
		request.Title, request.Note = testCase.title, &testCase.note
		f.As(f.Staff).Post("/issues", request).RequireFieldError(testCase.field, testCase.expectedReason)
	}
}

func TestCreateIssueKeepsAnOfflineTimeInCentreTime(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	f.Clock.Advance(48 * time.Hour)

	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))

	assert.Equal(t, "2027-01-11T10:00:00+05:30", issue.RaisedAt.Format(time.RFC3339))
}

func TestCreateIssueCapsAFutureTime(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.RaisedAt = f.Clock.Now().Add(time.Hour)

	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))

	assert.WithinDuration(t, f.Clock.Now(), issue.RaisedAt, 0)
}

func TestCreateIssueStoresConcurrentReplaysOnce(t *testing.T) {
	f := newFixture(t)
	client, request := f.As(f.Staff), f.buildIssueInput(f.Centre)

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, client.Post("/issues", request).Status) })
	}
	requests.Wait()

	for _, table := range []string{"issues", "issue_events", "alerts"} {
		assert.Equal(t, 1, f.CountRows(table), table)
	}
}

func TestCreateIssueAcceptsACorrectionWithTheSameClientID(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.PhotoKey = new(uuid.New())
	f.As(f.Staff).Post("/issues", request).RequireError(http.StatusUnprocessableEntity, api.ErrorCodePhotoMissing)
	request.PhotoKey = nil

	f.As(f.Staff).Post("/issues", request).RequireStatus(http.StatusOK)
}

func TestCreateIssueRejectsAnotherUsersClientID(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.ClientID = f.raiseIssue().ID

	f.As(f.Manager).Post("/issues", request).RequireError(http.StatusConflict, api.ErrorCodeClientIDConflict)
}

func TestCreateIssueRejectsAnotherUsersPhoto(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.PhotoKey = new(f.CreatePhotoRow(f.Manager))

	f.As(f.Staff).Post("/issues", request).RequireError(http.StatusUnprocessableEntity, api.ErrorCodePhotoMissing)
}

func TestGetIssueMarksARemovedPhoto(t *testing.T) {
	f := newFixture(t)
	request := f.buildIssueInput(f.Centre)
	request.PhotoKey = new(f.CreatePhotoRow(f.Staff))
	issue := apitest.Decode[api.Issue](f.As(f.Staff).Post("/issues", request))
	f.Exec("UPDATE photos SET deleted_at = ?", f.Clock.Now())

	issue = f.getIssue(f.Manager, issue)

	assert.True(t, issue.PhotoRemoved)
	assert.True(t, issue.Events[0].PhotoRemoved)
}

func TestEveryOperationHidesACentreOutsideTheScope(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	otherCentreManager := f.CreateUser(f.Organisation, api.RoleManager, "Jonas Weber", f.createOtherCentre())

	for _, user := range []model.User{otherCentreManager, f.CreateTeam().Admin} {
		for _, response := range []apitest.Response{
			f.As(user).Post("/issues", f.buildIssueInput(f.Centre)),
			f.As(user).Get("/issues?centreId=" + f.Centre.ID.String()),
			f.As(user).Get(getIssuePath(issue)),
			f.postTransition(user, issue, buildTransition(raised, acknowledged)),
			f.putAssignee(user, issue, nil),
			f.postUpdate(user, issue, f.buildUpdate()),
		} {
			response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
}
