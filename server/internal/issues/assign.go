package issues

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/model"
)

// AssignIssue sets or clears an issue's assignee. Naming the current assignee changes nothing.
func (s *Service) AssignIssue(ctx context.Context, actor access.Actor, issueID uuid.UUID, request api.IssueAssigneeInput) (api.Issue, error) {
	if err := actor.RequireManager(); err != nil {
		return api.Issue{}, err
	}

	return s.runWrite(ctx, actor, issueID, request.ClientID, func(tx *gorm.DB) ([]eventstream.Event, error) {
		issue, err := lockIssue(tx, actor, issueID)
		if err != nil || isSameUser(issue.AssigneeID, request.AssigneeID) {
			return nil, err
		}
		if request.AssigneeID != nil {
			if err := requireActiveMember(tx, issue.CentreID, *request.AssigneeID); err != nil {
				return nil, err
			}
		}
		assignedAt, err := s.getNextEventTime(tx, issueID)
		if err != nil {
			return nil, err
		}

		issue.AssigneeID = request.AssigneeID
		return s.saveChange(tx, issue, model.IssueEvent{
			ID: request.ClientID, Type: api.IssueEventTypeAssigned, FromStatus: &issue.Status,
			ByUserID: actor.UserID, At: assignedAt, AssigneeID: issue.AssigneeID,
		})
	})
}

func requireActiveMember(tx *gorm.DB, centreID, assigneeID uuid.UUID) error {
	var isMember bool
	err := tx.Raw(`
		SELECT EXISTS (
			SELECT FROM centre_members JOIN users ON users.id = centre_members.user_id
			WHERE centre_members.centre_id = ? AND users.id = ? AND users.active
		)`, centreID, assigneeID).Scan(&isMember).Error
	if err != nil {
		return fmt.Errorf("check membership of user %s: %w", assigneeID, err)
	}
	if !isMember {
		return apperror.InvalidField("assigneeId", api.FieldErrorInvalid)
	}
	return nil
}
