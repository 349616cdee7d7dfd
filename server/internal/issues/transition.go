package issues

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

// TransitionIssue changes an issue's status, provided that it still is request.FromStatus.
func (s *Service) TransitionIssue(ctx context.Context, actor access.Actor, issueID uuid.UUID, request api.IssueTransitionInput) (api.Issue, error) {
	if err := actor.RequireManager(); err != nil {
		return api.Issue{}, err
	}
	note, err := validateTransition(request)
	if err != nil {
		return api.Issue{}, err
	}

	return s.runWrite(ctx, actor, issueID, request.ClientID, func(tx *gorm.DB) ([]eventstream.Event, error) {
		issue, err := lockIssue(tx, actor, issueID)
		if err != nil {
			return nil, err
		}
		if issue.Status != request.FromStatus {
			return nil, apperror.New(api.ErrorCodeStaleStatus, "fromStatus is %s, but the issue is %s", request.FromStatus, issue.Status)
		}
		if err := requireOptionalPhoto(tx, actor, request.PhotoKey); err != nil {
			return nil, err
		}
		changedAt, err := s.getNextEventTime(tx, issueID)
		if err != nil {
			return nil, err
		}

		issue.Status, issue.ResolutionNote, issue.ResolvedAt = request.ToStatus, nil, nil
		if issue.Status == api.IssueStatusResolved {
			issue.ResolutionNote, issue.ResolvedAt = &note, &changedAt
		}
		return s.saveChange(tx, issue, model.IssueEvent{
			ID: request.ClientID, Type: api.IssueEventTypeStatusChanged, FromStatus: &request.FromStatus,
			ByUserID: actor.UserID, At: changedAt, Note: note, PhotoKey: request.PhotoKey,
		})
	})
}

func validateTransition(request api.IssueTransitionInput) (note string, err error) {
	if !slices.Contains(transitions[request.FromStatus], request.ToStatus) {
		return "", apperror.New(api.ErrorCodeInvalidTransition, "toStatus %s cannot follow fromStatus %s", request.ToStatus, request.FromStatus)
	}
	var validator input.Validator
	note = validator.AllowText("resolutionNote", request.ResolutionNote, input.MaxLongText)
	if note == "" && request.ToStatus == api.IssueStatusResolved {
		validator.Reject("resolutionNote", api.FieldErrorRequired)
	}
	return note, validator.Err()
}
