package servicerequests

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/alerts"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

// CreateServiceRequest logs an open request, whose id is the clientId, and alerts the centre's other
// staff. A replay returns the existing request.
func (s *Service) CreateServiceRequest(ctx context.Context, actor access.Actor, body api.ServiceRequestInput) (api.ServiceRequest, error) {
	var validator input.Validator
	createdAt := input.CapActionTime(body.CreatedAt, s.Now())
	// StatusClientID stays zero, so any status change at createdAt wins the tie.
	request := model.ServiceRequest{
		ID:          body.ClientID,
		CentreID:    body.CentreID,
		Requester:   validator.RequireText("requester", body.Requester, input.MaxShortText),
		Category:    body.Category,
		Description: validator.RequireText("description", body.Description, input.MaxLongText),
		Status:      api.RequestStatusOpen,
		CreatedBy:   actor.UserID,
		CreatedAt:   createdAt,
		ChangedAt:   createdAt,
		Version:     1,
	}
	if err := validator.Err(); err != nil {
		return api.ServiceRequest{}, err
	}

	db := s.DB.WithContext(ctx)
	actor, err := access.IncludeFormerCentres(db, actor, createdAt, s.Now())
	if err != nil {
		return api.ServiceRequest{}, err
	}
	var alertEvents []eventstream.Event
	err = db.Transaction(func(tx *gorm.DB) error {
		isReplay, err := idempotency.Claim(tx, actor.UserID, body.ClientID)
		if err != nil || isReplay {
			return err
		}
		if _, err := access.GetCentre(tx, actor, body.CentreID); err != nil {
			return err
		}
		if err := idempotency.Insert(tx, &request); err != nil {
			return err
		}
		alertEvents, err = s.alertOtherStaff(tx, actor, request)
		return err
	})
	if err != nil {
		return api.ServiceRequest{}, err
	}
	s.Events.Publish(alertEvents...)
	return s.loadAndPublish(ctx, actor, request.ID)
}

// SetServiceRequestStatus applies a status change unless a later one, by changedAt and then by
// clientId, is already stored. It returns the current request either way.
func (s *Service) SetServiceRequestStatus(
	ctx context.Context, actor access.Actor, requestID uuid.UUID, body api.ServiceRequestStatusInput,
) (api.ServiceRequest, error) {
	db := s.DB.WithContext(ctx)
	changedAt := input.CapActionTime(body.ChangedAt, s.Now())
	actor, err := access.IncludeFormerCentres(db, actor, changedAt, s.Now())
	if err != nil {
		return api.ServiceRequest{}, err
	}
	// The scope is checked before Claim, so that a rejected write can be retried with its clientId.
	request, err := s.GetServiceRequest(ctx, actor, requestID)
	if err != nil {
		return api.ServiceRequest{}, err
	}
	if changedAt.Before(request.CreatedAt) {
		changedAt = request.CreatedAt
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if isReplay, err := idempotency.Claim(tx, actor.UserID, body.ClientID); err != nil || isReplay {
			return err
		}
		return tx.Exec(`
			UPDATE service_requests SET status = ?, changed_at = ?, status_client_id = ?, version = version + 1
			WHERE id = ? AND (changed_at, status_client_id) < (?, ?)`,
			body.Status, changedAt, body.ClientID, requestID, changedAt, body.ClientID,
		).Error
	})
	if err != nil {
		return api.ServiceRequest{}, fmt.Errorf("set status of service request %s: %w", requestID, err)
	}
	return s.loadAndPublish(ctx, actor, requestID)
}

func (s *Service) alertOtherStaff(tx *gorm.DB, actor access.Actor, request model.ServiceRequest) ([]eventstream.Event, error) {
	staffIDs, err := access.ListStaffIDs(tx, database.UUIDArray{request.CentreID})
	if err != nil {
		return nil, err
	}
	recipientIDs := slices.DeleteFunc(staffIDs, func(staffID uuid.UUID) bool { return staffID == actor.UserID })
	newAlerts := make([]model.Alert, len(recipientIDs))
	for index, userID := range recipientIDs {
		newAlerts[index] = model.Alert{
			UserID: userID, Type: api.AlertTypeServiceRequestCreated, TargetType: api.AlertTargetTypeServiceRequest,
			TargetID: request.ID, CentreID: &request.CentreID, CreatedAt: s.Now(),
		}
	}
	return alerts.Create(tx, actor.OrganisationID, newAlerts)
}

// loadAndPublish also publishes on a replay, because the first attempt may have ended right after its commit.
func (s *Service) loadAndPublish(ctx context.Context, actor access.Actor, requestID uuid.UUID) (api.ServiceRequest, error) {
	request, err := s.GetServiceRequest(ctx, actor, requestID)
	if err == nil {
		s.Events.Publish(eventstream.Event{
			Type: api.EventTypeServiceRequests, OrganisationID: actor.OrganisationID, CentreID: request.CentreID,
		})
	}
	return request, err
}
