package visitors

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

// CreateVisitor logs a visitor, whose id is the clientId. A replay returns the existing visitor.
func (s *Service) CreateVisitor(ctx context.Context, actor access.Actor, body api.VisitorInput) (api.Visitor, error) {
	var validator input.Validator
	visitor := model.Visitor{
		ID:       body.ClientID,
		CentreID: body.CentreID,
		Name:     validator.RequireText("name", body.Name, input.MaxShortText),
		Company:  validator.AllowText("company", body.Company, input.MaxShortText),
		Host:     validator.AllowText("host", body.Host, input.MaxShortText),
		Purpose:  validator.AllowText("purpose", body.Purpose, input.MaxShortText),
		TimeIn:   input.CapActionTime(body.TimeIn, s.Now()),
		LoggedBy: actor.UserID,
		Version:  1,
	}
	if err := validator.Err(); err != nil {
		return api.Visitor{}, err
	}

	db := s.DB.WithContext(ctx)
	actor, err := access.IncludeFormerCentres(db, actor, visitor.TimeIn, s.Now())
	if err != nil {
		return api.Visitor{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if isReplay, err := idempotency.Claim(tx, actor.UserID, body.ClientID); err != nil || isReplay {
			return err
		}
		centre, err := access.GetCentre(tx, actor, body.CentreID)
		if err != nil {
			return err
		}
		day, err := calendar.GetDayAt(tx, centre, visitor.TimeIn)
		if err != nil {
			return err
		}
		visitor.Date = day.Date
		return idempotency.Insert(tx, &visitor)
	})
	if err != nil {
		return api.Visitor{}, err
	}
	return s.loadAndPublish(db, actor, visitor.ID)
}

// CheckOutVisitor sets the time out, no earlier than the time in. The earliest check-out wins, so a
// replay changes nothing.
func (s *Service) CheckOutVisitor(
	ctx context.Context, actor access.Actor, visitorID uuid.UUID, body api.VisitorCheckOutInput,
) (api.Visitor, error) {
	db := s.DB.WithContext(ctx)
	actionTime := input.CapActionTime(body.TimeOut, s.Now())
	actor, err := access.IncludeFormerCentres(db, actor, actionTime, s.Now())
	if err != nil {
		return api.Visitor{}, err
	}
	timeOut := gorm.Expr("greatest(time_in, ?)", actionTime)
	err = db.Exec(`
		UPDATE visitors SET time_out = ?, version = version + 1
		WHERE id = ? AND ? AND (time_out IS NULL OR time_out > ?)`,
		timeOut, visitorID, actor.CentreScope("centre_id"), timeOut,
	).Error
	if err != nil {
		return api.Visitor{}, fmt.Errorf("check out visitor %s: %w", visitorID, err)
	}
	return s.loadAndPublish(db, actor, visitorID)
}

// loadAndPublish also publishes on a replay, because the first attempt may have ended right after its commit.
func (s *Service) loadAndPublish(db *gorm.DB, actor access.Actor, visitorID uuid.UUID) (api.Visitor, error) {
	visitor, err := getVisitor(db, actor, visitorID)
	if err == nil {
		s.Events.Publish(eventstream.Event{Type: api.EventTypeVisitors, OrganisationID: actor.OrganisationID, CentreID: visitor.CentreID})
	}
	return visitor, err
}
