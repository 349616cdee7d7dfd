package tasksets

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
	"walkround/server/internal/paging"
	"walkround/server/internal/tasks"
)

const maxAbsenceDayCount = 366

type absenceRow struct {
	model.Absence
	CreatedByName string
	Timezone      string
}

type absenceCursor struct {
	StartDate time.Time
	ID        uuid.UUID
}

// ListAbsences returns the absences in the caller's scope, latest first: those of userId, the closures
// of centreId, or with neither filter all of them.
func (s *Service) ListAbsences(ctx context.Context, actor access.Actor, params api.ListAbsencesParams) (api.AbsenceList, error) {
	if err := actor.RequireManager(); err != nil {
		return api.AbsenceList{}, err
	}
	db := s.DB.WithContext(ctx)
	if err := requireAbsenceSubject(db, actor, params.UserID, params.CentreID); err != nil {
		return api.AbsenceList{}, err
	}
	page, err := paging.Parse[absenceCursor](params.Cursor, params.Limit)
	if err != nil {
		return api.AbsenceList{}, err
	}

	query := queryAbsences(db, actor).Where("absence.cancelled_at IS NULL")
	if params.UserID != nil || params.CentreID != nil {
		query = query.Where("absence.user_id = ? OR absence.centre_id = ?", params.UserID, params.CentreID)
	}
	if after := page.After; after != nil {
		// PostgreSQL has no year 0.
		if after.StartDate.Year() < 1 {
			return api.AbsenceList{}, apperror.InvalidField("cursor", api.FieldErrorInvalid)
		}
		query = query.Where("(absence.start_date, absence.id) < (?, ?)", localdate.FromTime(after.StartDate), after.ID)
	}
	var rows []absenceRow
	if err := query.Order("absence.start_date DESC, absence.id DESC").Limit(page.QueryLimit()).Find(&rows).Error; err != nil {
		return api.AbsenceList{}, fmt.Errorf("list absences: %w", err)
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row absenceRow) absenceCursor {
		return absenceCursor{StartDate: row.StartDate.StartIn(time.UTC), ID: row.ID}
	})

	list := api.AbsenceList{Items: make([]api.Absence, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.toAPI()
	}
	return list, err
}

// CreateAbsence marks a person away or a centre closed. Pending tasks on those dates leave all totals.
func (s *Service) CreateAbsence(ctx context.Context, actor access.Actor, body api.AbsenceInput) (api.Absence, error) {
	err := s.runEditOnce(ctx, actor, body.ClientID, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		if err := validateAbsence(body); err != nil {
			return nil, err
		}
		if err := requireAbsenceSubject(tx, actor, body.UserID, body.CentreID); err != nil {
			return nil, err
		}
		absence := model.Absence{
			ID: body.ClientID, UserID: body.UserID, CentreID: body.CentreID,
			StartDate: body.StartDate, EndDate: body.EndDate, CreatedBy: actor.UserID, CreatedAt: now,
		}
		if err := idempotency.Insert(tx, &absence); err != nil {
			return nil, err
		}
		return tasks.ApplyAbsence(tx, actor.OrganisationID, absence)
	})
	if err != nil {
		return api.Absence{}, err
	}
	row, err := loadAbsence(s.DB.WithContext(ctx), actor, body.ClientID)
	if err != nil {
		return api.Absence{}, err
	}
	return row.toAPI(), nil
}

// CancelAbsence undoes an absence. Cancelling it again changes nothing.
func (s *Service) CancelAbsence(ctx context.Context, actor access.Actor, absenceID uuid.UUID) error {
	return s.runEdit(ctx, actor, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		row, err := loadAbsence(tx, actor, absenceID)
		if err != nil || row.CancelledAt != nil {
			return nil, err
		}
		err = tx.Exec("UPDATE absences SET cancelled_by = ?, cancelled_at = ? WHERE id = ?", actor.UserID, now, absenceID).Error
		if err != nil {
			return nil, fmt.Errorf("cancel absence %s: %w", absenceID, err)
		}
		return tasks.ApplyAbsence(tx, actor.OrganisationID, row.Absence)
	})
}

func validateAbsence(body api.AbsenceInput) error {
	switch {
	case body.UserID == nil && body.CentreID == nil:
		return apperror.InvalidField("userId", api.FieldErrorRequired)
	case body.UserID != nil && body.CentreID != nil:
		return apperror.InvalidField("centreId", api.FieldErrorInvalid)
	case body.EndDate < body.StartDate || body.StartDate.CountDaysUntil(body.EndDate) >= maxAbsenceDayCount:
		return apperror.InvalidField("endDate", api.FieldErrorOutOfRange)
	}
	return nil
}

// requireAbsenceSubject returns not_found if userID or centreID is given and outside the actor's scope.
func requireAbsenceSubject(db *gorm.DB, actor access.Actor, userID, centreID *uuid.UUID) error {
	if centreID != nil {
		if _, err := access.GetCentre(db, actor, *centreID); err != nil {
			return err
		}
	}
	if userID == nil {
		return nil
	}
	err := db.Select("id").Where("id = ?", userID).Where(actor.UserScope("users.id")).Take(&model.User{}).Error
	return apperror.FromLookup(err, "user")
}

// queryAbsences selects the absenceRows in the actor's scope, cancelled ones included.
func queryAbsences(db *gorm.DB, actor access.Actor) *gorm.DB {
	return db.Table("absences absence").
		Select(`absence.*, creator.display_name AS created_by_name, coalesce((
			SELECT timezone FROM centres WHERE id = coalesce(
				absence.centre_id, (SELECT centre_id FROM centre_members WHERE user_id = absence.user_id LIMIT 1)
			)
		), 'UTC') AS timezone`).
		Joins("JOIN users creator ON creator.id = absence.created_by").
		Where("( ? OR ? )", actor.CentreScope("absence.centre_id"), actor.UserScope("absence.user_id"))
}

func loadAbsence(db *gorm.DB, actor access.Actor, absenceID uuid.UUID) (absenceRow, error) {
	var row absenceRow
	err := queryAbsences(db, actor).Where("absence.id = ?", absenceID).Take(&row).Error
	return row, apperror.FromLookup(err, "absence")
}

func (r absenceRow) toAPI() api.Absence {
	kind := api.AbsenceKindAway
	if r.CentreID != nil {
		kind = api.AbsenceKindClosed
	}
	return api.Absence{
		ID: r.ID, Kind: kind, UserID: r.UserID, CentreID: r.CentreID, StartDate: r.StartDate, EndDate: r.EndDate,
		CreatedBy: r.CreatedBy, CreatedByName: r.CreatedByName, CreatedAt: calendar.Localize(r.CreatedAt, r.Timezone),
	}
}
