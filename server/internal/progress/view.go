package progress

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/internal/access"
	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

// view is the centres that a request covers, each on the requested date or on its own current date.
type view struct {
	centres     []model.Centre
	currentDays map[uuid.UUID]model.CentreDay
	// requestedDate is nil for each centre's current date.
	requestedDate *localdate.Date
}

// resolveView checks the actor and the centre filter, and returns their view.
func resolveView(db *gorm.DB, actor access.Actor, centreID *uuid.UUID, date *localdate.Date, now time.Time) (view, error) {
	if err := actor.RequireManager(); err != nil {
		return view{}, err
	}
	centres, err := access.ListCentres(db, actor, centreID)
	if err != nil {
		return view{}, err
	}
	return loadView(db, centres, date, now)
}

// loadView generates today's tasks at centres if nobody has yet.
func loadView(db *gorm.DB, centres []model.Centre, date *localdate.Date, now time.Time) (view, error) {
	currentDays, err := tasks.EnsureCurrentDays(db, centres, now)
	return view{centres: centres, currentDays: currentDays, requestedDate: date}, err
}

func (v view) getDate(centreID uuid.UUID) localdate.Date {
	if v.requestedDate != nil {
		return *v.requestedDate
	}
	return v.currentDays[centreID].Date
}

// buildDayTable returns the table day(centre_id, date, today, position). Tasks with date > today exist for
// offline use and count in no total.
func (v view) buildDayTable() clause.Expr {
	dates, currentDates := make(database.LocalDateArray, len(v.centres)), make(database.LocalDateArray, len(v.centres))
	for index, centre := range v.centres {
		dates[index], currentDates[index] = v.getDate(centre.ID), v.currentDays[centre.ID].Date
	}
	return gorm.Expr(`unnest(CAST(? AS uuid[]), CAST(? AS date[]), CAST(? AS date[]))
		WITH ORDINALITY AS day (centre_id, date, today, position)`,
		access.GetCentreIDs(v.centres), dates, currentDates)
}
