package issues

import (
	"context"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

// CreateIssue raises an issue at a centre in the actor's scope.
func (s *Service) CreateIssue(ctx context.Context, actor access.Actor, request api.IssueInput) (api.Issue, error) {
	var validator input.Validator
	issue := model.Issue{
		ID:             request.ClientID,
		OrganisationID: actor.OrganisationID,
		CentreID:       request.CentreID,
		Area:           request.Area,
		Title:          validator.RequireText("title", request.Title, input.MaxShortText),
		Note:           validator.AllowText("note", request.Note, input.MaxLongText),
		PhotoKey:       request.PhotoKey,
		Status:         api.IssueStatusRaised,
		RaisedBy:       actor.UserID,
		RaisedAt:       input.CapActionTime(request.RaisedAt, s.Now()),
		Version:        1,
	}
	if err := validator.Err(); err != nil {
		return api.Issue{}, err
	}

	return s.runQueuedWrite(ctx, actor, issue.ID, request.ClientID, issue.RaisedAt, func(tx *gorm.DB, author access.Actor) ([]eventstream.Event, error) {
		if _, err := access.GetCentre(tx, author, issue.CentreID); err != nil {
			return nil, err
		}
		if err := requireOptionalPhoto(tx, actor, issue.PhotoKey); err != nil {
			return nil, err
		}
		if err := idempotency.Insert(tx, &issue); err != nil {
			return nil, err
		}
		return s.recordEvent(tx, issue, model.IssueEvent{
			ID: request.ClientID, Type: api.IssueEventTypeRaised, ByUserID: actor.UserID,
			At: issue.RaisedAt, Note: issue.Note, PhotoKey: issue.PhotoKey,
		})
	})
}
