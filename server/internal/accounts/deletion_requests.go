package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/alerts"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/model"
)

// ListOwnDeletionRequests returns the actor's open request, if any. A completed one has ended their access.
func (s *Service) ListOwnDeletionRequests(ctx context.Context, actor access.Actor) (api.DeletionRequestList, error) {
	requests, err := listDeletionRequests(s.DB.WithContext(ctx).Where("r.user_id = ?", actor.UserID), actor)
	return api.DeletionRequestList{Items: requests}, err
}

// ListOpenDeletionRequests returns the organisation's open requests, oldest first.
func (s *Service) ListOpenDeletionRequests(ctx context.Context, actor access.Actor) (api.DeletionRequestList, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.DeletionRequestList{}, err
	}
	requests, err := listDeletionRequests(s.DB.WithContext(ctx).Where("r.completed_at IS NULL"), actor)
	return api.DeletionRequestList{Items: requests}, err
}

// CreateDeletionRequest opens a request and alerts the admins, or returns the actor's existing request.
func (s *Service) CreateDeletionRequest(ctx context.Context, actor access.Actor, clientID uuid.UUID) (api.DeletionRequest, error) {
	var request api.DeletionRequest
	var events []eventstream.Event
	err := s.runWrite(ctx, actor, clientID, func(tx *gorm.DB, _ bool) error {
		existingRequests, err := listDeletionRequests(tx.Where("r.user_id = ?", actor.UserID), actor)
		if err != nil {
			return err
		}
		if len(existingRequests) > 0 {
			request = existingRequests[0]
			return nil
		}
		if err := idempotency.Insert(tx, &model.DeletionRequest{ID: clientID, UserID: actor.UserID, CreatedAt: s.Now()}); err != nil {
			return err
		}
		if events, err = s.alertAdmins(tx, actor, clientID); err != nil {
			return err
		}
		request, err = getDeletionRequest(tx, actor, clientID)
		return err
	})
	if err != nil {
		return api.DeletionRequest{}, err
	}
	s.Events.Publish(append(events, buildOrganisationEvents(actor, api.EventTypeUsers)...)...)
	return request, nil
}

func (s *Service) alertAdmins(tx *gorm.DB, actor access.Actor, requestID uuid.UUID) ([]eventstream.Event, error) {
	adminIDs, err := listOtherAdminIDs(tx, actor.OrganisationID, actor.UserID)
	if err != nil {
		return nil, err
	}
	var centreID *uuid.UUID
	if len(actor.CentreIDs) > 0 {
		centreID = &actor.CentreIDs[0]
	}
	adminAlerts := make([]model.Alert, len(adminIDs))
	for index, adminID := range adminIDs {
		adminAlerts[index] = model.Alert{
			UserID: adminID, Type: api.AlertTypeDeletionRequested, TargetType: api.AlertTargetTypeDeletionRequest,
			TargetID: requestID, CentreID: centreID, CreatedAt: s.Now(),
		}
	}
	return alerts.Create(tx, actor.OrganisationID, adminAlerts)
}

func getDeletionRequest(db *gorm.DB, actor access.Actor, requestID uuid.UUID) (api.DeletionRequest, error) {
	requests, err := listDeletionRequests(db.Where("r.id = ?", requestID), actor)
	if err != nil {
		return api.DeletionRequest{}, err
	}
	if len(requests) == 0 {
		return api.DeletionRequest{}, apperror.NotFound("deletion request")
	}
	return requests[0], nil
}

// listDeletionRequests completes query, whose conditions name deletion_requests as r.
func listDeletionRequests(query *gorm.DB, actor access.Actor) ([]api.DeletionRequest, error) {
	var rows []struct {
		api.DeletionRequest
		Timezone string
	}
	err := query.Table("deletion_requests r").Joins("JOIN users u ON u.id = r.user_id").
		Select(`r.id, r.user_id, r.created_at, r.completed_at, u.display_name AS user_name,
			coalesce(u.email, '') AS user_email,
			CASE WHEN r.completed_at IS NULL THEN 'open' ELSE 'done' END AS status,
			coalesce((
				SELECT min(c.timezone) FROM centre_members m JOIN centres c ON c.id = m.centre_id WHERE m.user_id = u.id
			), 'UTC') AS timezone`).
		Where("u.organisation_id = ?", actor.OrganisationID).Order("r.created_at, r.id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list deletion requests: %w", err)
	}
	requests := make([]api.DeletionRequest, len(rows))
	for index, row := range rows {
		requests[index] = row.DeletionRequest
		requests[index].CreatedAt = calendar.Localize(row.CreatedAt, row.Timezone)
		requests[index].CompletedAt = calendar.LocalizeOptional(row.CompletedAt, row.Timezone)
	}
	return requests, nil
}
