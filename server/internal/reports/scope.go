package reports

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

const maxRangeDays = 366

// scope is the centres and the inclusive range of dates that a report covers.
type scope struct {
	centres   []model.Centre
	startDate localdate.Date
	endDate   localdate.Date
	now       time.Time
}

// resolveScope checks the actor and the range, and generates today's tasks if nobody has yet.
func (s *Service) resolveScope(db *gorm.DB, actor access.Actor, centreID *uuid.UUID, startDate, endDate localdate.Date) (scope, error) {
	if err := actor.RequireManager(); err != nil {
		return scope{}, err
	}
	if endDate < startDate {
		return scope{}, apperror.InvalidField("endDate", api.FieldErrorOutOfRange)
	}
	if endDate >= startDate.AddDays(maxRangeDays) {
		return scope{}, apperror.InvalidField("endDate", api.FieldErrorTooLong)
	}
	centres, err := access.ListCentres(db, actor, centreID)
	if err != nil {
		return scope{}, err
	}
	now := s.Now()
	if _, err := tasks.EnsureCurrentDays(db, centres, now); err != nil {
		return scope{}, err
	}
	return scope{centres: centres, startDate: startDate, endDate: endDate, now: now}, nil
}

// matchStartedDays returns the condition that the centre_days row named day is in the scope and has started.
func (s scope) matchStartedDays() clause.Expr {
	return gorm.Expr("day.centre_id = ANY(CAST(? AS uuid[])) AND day.date BETWEEN ? AND ? AND day.starts_at <= ?",
		access.GetCentreIDs(s.centres), s.startDate, s.endDate, s.now)
}

// buildPeriodTable returns the table period(centre_id, starts_at, ends_at): the range in each centre's time zone.
func (s scope) buildPeriodTable() clause.Expr {
	startTimes, endTimes := make(database.TimestampArray, len(s.centres)), make(database.TimestampArray, len(s.centres))
	for index, centre := range s.centres {
		startTimes[index] = calendar.BuildDay(centre, s.startDate).StartsAt
		endTimes[index] = calendar.BuildDay(centre, s.endDate).EndsAt
	}
	return gorm.Expr(`unnest(CAST(? AS uuid[]), CAST(? AS timestamptz[]), CAST(? AS timestamptz[]))
		AS period (centre_id, starts_at, ends_at)`,
		access.GetCentreIDs(s.centres), startTimes, endTimes)
}
