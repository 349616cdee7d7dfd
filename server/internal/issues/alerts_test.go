package issues_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
)

func TestRaisingAlertsTheCentresManagers(t *testing.T) {
	f := newFixture(t)
	secondManager := f.createColleague(api.RoleManager)
	f.CreateUser(f.Organisation, api.RoleManager, "Jonas Weber", f.createOtherCentre())

	f.raiseIssue()

	assert.ElementsMatch(t, []uuid.UUID{f.Manager.ID, secondManager.ID}, f.listRecipients(api.AlertTypeIssueRaised))
}

func TestRaisingAlertsTheAdminsWhenNoManagerIsActive(t *testing.T) {
	f := newFixture(t)
	f.CreateTeam()
	f.Exec("UPDATE users SET active = false WHERE id = ?", f.Manager.ID)

	f.raiseIssue()

	assert.Equal(t, []uuid.UUID{f.Admin.ID}, f.listRecipients(api.AlertTypeIssueRaised))
}

func TestOwnActionsOtherThanAStatusChangeAlertNobody(t *testing.T) {
	f := newFixture(t)

	issue := f.assignIssue(f.raiseIssueAt(f.Centre, f.Manager), f.Manager)
	f.postUpdate(f.Manager, issue, f.buildUpdate()).RequireStatus(http.StatusOK)

	assert.Zero(t, f.CountRows("alerts"))
}

func TestEveryStatusChangeAlertsTheRaiser(t *testing.T) {
	f := newFixture(t)

	f.setStatus(f.raiseIssueWithStatus(resolved), inProgress)

	assert.Equal(t, []uuid.UUID{f.Staff.ID}, f.listRecipients(api.AlertTypeIssueResolved))
	assert.Equal(t, []uuid.UUID{f.Staff.ID, f.Staff.ID, f.Staff.ID}, f.listRecipients(api.AlertTypeIssueStatusChanged))
}

func TestStatusChangeAlertsARaiserWhoMadeIt(t *testing.T) {
	f := newFixture(t)

	f.setStatus(f.raiseIssueAt(f.Centre, f.Manager), resolved)

	assert.Equal(t, []uuid.UUID{f.Manager.ID}, f.listRecipients(api.AlertTypeIssueResolved))
}

func TestStatusChangeSkipsARaiserWhoLeftTheCentre(t *testing.T) {
	f := newFixture(t)
	issue := f.raiseIssue()
	f.Exec("UPDATE centre_members SET centre_id = ? WHERE user_id = ?", f.createOtherCentre().ID, f.Staff.ID)

	f.setStatus(issue, resolved)

	assert.Empty(t, f.listRecipients(api.AlertTypeIssueResolved))
}

func TestAssigningAlertsTheAssignee(t *testing.T) {
	f := newFixture(t)
	assignee := f.createColleague(api.RoleStaff)

	f.assignIssue(f.raiseIssue(), assignee)

	assert.Equal(t, []uuid.UUID{assignee.ID}, f.listRecipients(api.AlertTypeIssueAssigned))
}

func TestUpdateAlertsTheOtherParticipants(t *testing.T) {
	f := newFixture(t)
	assignee := f.createColleague(api.RoleStaff)
	f.createColleague(api.RoleStaff)
	issue := f.assignIssue(f.raiseIssue(), assignee)

	f.postUpdate(assignee, issue, f.buildUpdate()).RequireStatus(http.StatusOK)

	assert.ElementsMatch(t, []uuid.UUID{f.Staff.ID, f.Manager.ID}, f.listRecipients(api.AlertTypeIssueUpdated))
}

func TestUpdateAlertsAManagerWhoIsAlsoTheAssigneeOnce(t *testing.T) {
	f := newFixture(t)
	issue := f.assignIssue(f.raiseIssue(), f.Manager)

	f.postUpdate(f.Staff, issue, f.buildUpdate()).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{f.Manager.ID}, f.listRecipients(api.AlertTypeIssueUpdated))
}
