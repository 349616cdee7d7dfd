package centres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

const defaultOnTrackThreshold = 80

// CreateCentre creates an active centre.
func (s *Service) CreateCentre(ctx context.Context, actor access.Actor, fields api.CentreInput) (api.Centre, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.Centre{}, err
	}
	centre, err := applyChanges(
		model.Centre{
			ID: fields.ClientID, OrganisationID: actor.OrganisationID,
			OnTrackThreshold: defaultOnTrackThreshold, Active: true, CreatedAt: s.Now(),
		},
		api.CentreUpdateInput{Name: &fields.Name, Timezone: &fields.Timezone, OnTrackThreshold: fields.OnTrackThreshold},
	)
	if err != nil {
		return api.Centre{}, err
	}
	return s.writeCentre(ctx, actor, centre.ID, fields.ClientID, func(tx *gorm.DB) ([]eventstream.Event, error) {
		return nil, idempotency.Insert(tx, &centre)
	})
}

// UpdateCentre edits the given fields of a centre.
func (s *Service) UpdateCentre(ctx context.Context, actor access.Actor, centreID uuid.UUID, changes api.CentreUpdateInput) (api.Centre, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.Centre{}, err
	}
	return s.writeCentre(ctx, actor, centreID, changes.ClientID, func(tx *gorm.DB) ([]eventstream.Event, error) {
		previous, err := access.GetCentre(tx, actor, centreID)
		if err != nil {
			return nil, err
		}
		centre, err := applyChanges(previous, changes)
		if err != nil {
			return nil, err
		}
		if previous.Active && !centre.Active {
			if err := requireNoStaff(tx, centre); err != nil {
				return nil, err
			}
		}
		err = tx.Model(&centre).Updates(map[string]any{
			"name": centre.Name, "timezone": centre.Timezone, "on_track_threshold": centre.OnTrackThreshold, "active": centre.Active,
		}).Error
		if err != nil {
			return nil, fmt.Errorf("update centre %s: %w", centreID, err)
		}
		if centre.Timezone != previous.Timezone {
			if err := calendar.ApplyTimezone(tx, centre, s.Now()); err != nil {
				return nil, err
			}
		}
		return tasks.ResyncCentre(tx, centre, s.Now())
	})
}

// writeCentre runs write unless clientID is a replay, publishes its events, and returns the centre.
func (s *Service) writeCentre(
	ctx context.Context, actor access.Actor, centreID, clientID uuid.UUID,
	write func(tx *gorm.DB) ([]eventstream.Event, error),
) (api.Centre, error) {
	db := s.DB.WithContext(ctx)
	var events []eventstream.Event
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := tasks.LockOrganisation(tx, actor.OrganisationID); err != nil {
			return err
		}
		isReplay, err := idempotency.Claim(tx, actor.UserID, clientID)
		if err != nil || isReplay {
			return err
		}
		events, err = write(tx)
		return err
	})
	if database.IsConstraintViolation(err, "centres_name_key") {
		return api.Centre{}, apperror.InvalidField("name", api.FieldErrorTaken)
	}
	if err != nil {
		return api.Centre{}, err
	}
	// User records hold the names and offsets of their centres.
	for _, eventType := range []api.EventType{api.EventTypeCentres, api.EventTypeUsers, api.EventTypeProgress} {
		events = append(events, eventstream.Event{Type: eventType, OrganisationID: actor.OrganisationID, CentreID: centreID})
	}
	s.Events.Publish(events...)

	centre, err := access.GetCentre(db, actor, centreID)
	if err != nil {
		return api.Centre{}, err
	}
	records, err := s.buildRecords(db, []model.Centre{centre})
	if err != nil {
		return api.Centre{}, err
	}
	return records[0], nil
}

func applyChanges(centre model.Centre, changes api.CentreUpdateInput) (model.Centre, error) {
	var validator input.Validator
	if changes.Name != nil {
		centre.Name = validator.RequireText("name", *changes.Name, input.MaxShortText)
	}
	if changes.Timezone != nil {
		centre.Timezone = requireTimezone(&validator, *changes.Timezone)
	}
	if changes.OnTrackThreshold != nil {
		centre.OnTrackThreshold = *changes.OnTrackThreshold
	}
	if changes.Active != nil {
		centre.Active = *changes.Active
	}
	return centre, validator.Err()
}

func requireNoStaff(tx *gorm.DB, centre model.Centre) error {
	staffCounts, err := countActiveStaff(tx, centre)
	if err == nil && staffCounts[centre.ID] > 0 {
		return apperror.New(api.ErrorCodeCentreHasStaff, "centre has %d active staff", staffCounts[centre.ID])
	}
	return err
}
