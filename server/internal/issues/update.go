package issues

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

// AddIssueUpdate adds a note to an issue's timeline. It changes no status.
func (s *Service) AddIssueUpdate(ctx context.Context, actor access.Actor, issueID uuid.UUID, request api.IssueUpdateInput) (api.Issue, error) {
	var validator input.Validator
	note := validator.RequireText("note", request.Note, input.MaxLongText)
	if err := validator.Err(); err != nil {
		return api.Issue{}, err
	}

	postedAt := input.CapActionTime(request.PostedAt, s.Now())
	return s.runQueuedWrite(ctx, actor, issueID, request.ClientID, postedAt, func(tx *gorm.DB, author access.Actor) ([]eventstream.Event, error) {
		issue, err := lockIssue(tx, author, issueID)
		if err != nil {
			return nil, err
		}
		if postedAt.Before(issue.RaisedAt) {
			postedAt = issue.RaisedAt
		}
		if err := requireParticipant(tx, actor, issue, postedAt); err != nil {
			return nil, err
		}
		if err := requireOptionalPhoto(tx, actor, request.PhotoKey); err != nil {
			return nil, err
		}

		return s.saveChange(tx, issue, model.IssueEvent{
			ID: request.ClientID, Type: api.IssueEventTypeUpdate, FromStatus: &issue.Status,
			ByUserID: actor.UserID, At: postedAt, Note: note, PhotoKey: request.PhotoKey,
		})
	})
}

// requireParticipant returns forbidden unless the actor can add an update now, or was the assignee at postedAt.
func requireParticipant(tx *gorm.DB, actor access.Actor, issue model.Issue, postedAt time.Time) error {
	if canAddUpdate(actor, issue) {
		return nil
	}
	var assignment model.IssueEvent
	err := tx.Where("issue_id = ? AND type = ? AND at <= ?", issue.ID, api.IssueEventTypeAssigned, postedAt).
		Order("at DESC, sequence DESC").Limit(1).Find(&assignment).Error
	if err != nil {
		return fmt.Errorf("load assignee of issue %s at %s: %w", issue.ID, postedAt, err)
	}
	if !isSameUser(assignment.AssigneeID, &actor.UserID) {
		return apperror.New(api.ErrorCodeForbidden, "only the raiser, the assignee and managers can add an update")
	}
	return nil
}
