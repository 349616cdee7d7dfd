package issues

import (
	"context"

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

	return s.runWrite(ctx, actor, issueID, request.ClientID, func(tx *gorm.DB) ([]eventstream.Event, error) {
		issue, err := lockIssue(tx, actor, issueID)
		if err != nil {
			return nil, err
		}
		if !canAddUpdate(actor, issue) {
			return nil, apperror.New(api.ErrorCodeForbidden, "only the raiser, the assignee and managers can add an update")
		}
		if err := requireOptionalPhoto(tx, actor, request.PhotoKey); err != nil {
			return nil, err
		}

		postedAt := input.CapActionTime(request.PostedAt, s.Now())
		if postedAt.Before(issue.RaisedAt) {
			postedAt = issue.RaisedAt
		}
		return s.saveChange(tx, issue, model.IssueEvent{
			ID: request.ClientID, Type: api.IssueEventTypeUpdate, FromStatus: &issue.Status,
			ByUserID: actor.UserID, At: postedAt, Note: note, PhotoKey: request.PhotoKey,
		})
	})
}
