package issues

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/model"
)

// viewer is an active user who may see an issue.
type viewer struct {
	ID   uuid.UUID
	Role api.Role
}

// buildAlerts returns the alerts that event causes. issue is the state after the event.
func buildAlerts(tx *gorm.DB, issue model.Issue, event model.IssueEvent, now time.Time) ([]model.Alert, error) {
	viewers, err := listViewers(tx, issue)
	if err != nil {
		return nil, err
	}
	// Admins supervise a centre that has no manager.
	supervisorRole := api.RoleAdmin
	if slices.ContainsFunc(viewers, func(user viewer) bool { return user.Role == api.RoleManager }) {
		supervisorRole = api.RoleManager
	}

	var newAlerts []model.Alert
	for _, user := range viewers {
		if alertType, isRecipient := getAlertType(issue, event, user.ID, user.Role == supervisorRole); isRecipient {
			newAlerts = append(newAlerts, model.Alert{
				UserID: user.ID, Type: alertType, TargetType: api.AlertTargetTypeIssue, TargetID: issue.ID,
				CentreID: &issue.CentreID, IssueEventID: &event.ID, CreatedAt: now,
			})
		}
	}
	return newAlerts, nil
}

// getAlertType returns the type of event's alerts, and whether the user userID gets one.
func getAlertType(issue model.Issue, event model.IssueEvent, userID uuid.UUID, isSupervisor bool) (api.AlertType, bool) {
	isAuthor := userID == event.ByUserID
	isRaiser := userID == issue.RaisedBy
	isAssignee := isSameUser(&userID, issue.AssigneeID)

	switch {
	case event.Type == api.IssueEventTypeRaised:
		return api.AlertTypeIssueRaised, isSupervisor && !isAuthor
	case event.Type == api.IssueEventTypeAssigned:
		return api.AlertTypeIssueAssigned, isAssignee && !isAuthor
	case event.Type == api.IssueEventTypeUpdate:
		return api.AlertTypeIssueUpdated, (isSupervisor || isRaiser || isAssignee) && !isAuthor
	case event.ToStatus == api.IssueStatusResolved:
		return api.AlertTypeIssueResolved, isRaiser
	default:
		return api.AlertTypeIssueStatusChanged, isRaiser
	}
}

// listViewers returns the viewers that an alert can go to: managers, admins, the raiser and the assignee.
func listViewers(tx *gorm.DB, issue model.Issue) ([]viewer, error) {
	var viewers []viewer
	err := tx.Raw(`
		SELECT users.id, users.role
		FROM centre_members JOIN users ON users.id = centre_members.user_id
		WHERE centre_members.centre_id = ? AND users.active AND (users.role = 'manager' OR users.id IN (?, ?))
		UNION
		SELECT id, role FROM users WHERE organisation_id = ? AND role = 'admin' AND active`,
		issue.CentreID, issue.RaisedBy, issue.AssigneeID, issue.OrganisationID).Scan(&viewers).Error
	if err != nil {
		return nil, fmt.Errorf("list viewers of issue %s: %w", issue.ID, err)
	}
	return viewers, nil
}
