package issues_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func TestAssignIssueRecordsTheAssignee(t *testing.T) {
	f := newFixture(t)

	issue := f.assignIssue(f.raiseIssue(), f.createColleague(api.RoleStaff))

	assert.Equal(t, new("Ravi Menon"), issue.AssigneeName)
	assert.Equal(t, new("Ravi Menon"), issue.Events[1].AssigneeName)
	assert.Equal(t, 2, issue.Version)
}

func TestAssignIssueClearsTheAssignee(t *testing.T) {
	f := newFixture(t)
	issue := f.assignIssue(f.raiseIssue(), f.Staff)

	issue = apitest.Decode[api.Issue](f.putAssignee(f.Manager, issue, nil))

	assert.Nil(t, issue.AssigneeID)
	assert.Equal(t, api.IssueEventTypeAssigned, issue.Events[2].Type)
}

func TestAssignIssueIgnoresTheCurrentAssignee(t *testing.T) {
	f := newFixture(t)
	issue := f.assignIssue(f.raiseIssue(), f.Staff)

	assert.Equal(t, issue, f.assignIssue(issue, f.Staff))
}

func TestAssignIssueRequiresAnActiveMemberOfTheCentre(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	disabledUser := f.createColleague(api.RoleStaff)
	f.Exec("UPDATE users SET active = false WHERE id = ?", disabledUser.ID)
	otherCentreUser := f.CreateUser(f.Organisation, api.RoleStaff, "Jonas Weber", f.createOtherCentre())

	for _, assigneeID := range []uuid.UUID{disabledUser.ID, otherCentreUser.ID, f.CreateTeam().Staff.ID, uuid.New()} {
		f.putAssignee(f.Manager, issue, &assigneeID).RequireFieldError("assigneeId", api.FieldErrorInvalid)
	}
}

func TestAssignIssueRefusesStaff(t *testing.T) {
	f := newFixture(t)

	f.putAssignee(f.Staff, f.raiseIssue(), &f.Staff.ID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
