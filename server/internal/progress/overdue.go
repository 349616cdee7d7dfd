package progress

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/alerts"
	"walkround/server/internal/calendar"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

const (
	overdueCheckHour = 15
	// Completion below overduePercent is overdue.
	overduePercent = 50
)

// SendOverdueAlerts runs the overdue check for each centre where it is due: once per date, at the first
// call from 15:00 centre time. Concurrent calls are safe, and a failure at one centre does not stop the others.
func (s *Service) SendOverdueAlerts(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	centres, err := listDueCentres(db, now)
	if err != nil {
		return err
	}
	var failures []error
	for _, centre := range centres {
		events, err := checkCentre(db, centre, now)
		if err != nil {
			failures = append(failures, fmt.Errorf("check overdue staff at centre %s: %w", centre.ID, err))
			continue
		}
		s.Events.Publish(events...)
	}
	return errors.Join(failures...)
}

func listDueCentres(db *gorm.DB, now time.Time) ([]model.Centre, error) {
	var centres []model.Centre
	if err := db.Where("active").Find(&centres).Error; err != nil {
		return nil, fmt.Errorf("list active centres: %w", err)
	}
	days, err := calendar.GetDaysAt(db, centres, now)
	if err != nil {
		return nil, err
	}

	// No centre's date is more than one day behind the UTC date.
	var checks []model.OverdueCheck
	if err := db.Where("date >= ?", localdate.FromTime(now.UTC()).AddDays(-1)).Find(&checks).Error; err != nil {
		return nil, fmt.Errorf("list overdue checks: %w", err)
	}
	for _, check := range checks {
		if days[check.CentreID].Date == check.Date {
			delete(days, check.CentreID)
		}
	}

	var dueCentres []model.Centre
	for _, centre := range centres {
		day, isUnchecked := days[centre.ID]
		if isUnchecked && !now.Before(day.Date.AtHour(overdueCheckHour, calendar.MustLoadLocation(day.Timezone))) {
			dueCentres = append(dueCentres, centre)
		}
	}
	return dueCentres, nil
}

func checkCentre(db *gorm.DB, centre model.Centre, now time.Time) ([]eventstream.Event, error) {
	days, err := tasks.EnsureCurrentDays(db, []model.Centre{centre}, now)
	if err != nil {
		return nil, err
	}
	check := model.OverdueCheck{Date: days[centre.ID].Date, CentreID: centre.ID, CheckedAt: now}

	var events []eventstream.Event
	err = db.Transaction(func(tx *gorm.DB) error {
		// A concurrent check waits on this row, and inserts nothing once this transaction commits.
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&check)
		if insertion.Error != nil || insertion.RowsAffected == 0 {
			return insertion.Error
		}
		overdueAlerts, err := buildOverdueAlerts(tx, check)
		if err != nil {
			return err
		}
		events, err = alerts.Create(tx, centre.OrganisationID, overdueAlerts)
		return err
	})
	return events, err
}

// buildOverdueAlerts counts each member's whole checklist, including work done at another centre before a move.
func buildOverdueAlerts(tx *gorm.DB, check model.OverdueCheck) ([]model.Alert, error) {
	var checklists []struct {
		UserID     uuid.UUID
		DoneCount  int
		TotalCount int
	}
	err := tx.Raw(`
		SELECT member.user_id, sum(progress.done_count) AS done_count, sum(progress.total_count) AS total_count
		FROM centre_members member
		JOIN users ON users.id = member.user_id AND users.role = 'staff' AND users.active
		JOIN daily_progress progress ON progress.user_id = member.user_id AND progress.date = ?
		WHERE member.centre_id = ?
		GROUP BY member.user_id
		ORDER BY member.user_id`, check.Date, check.CentreID).Scan(&checklists).Error
	if err != nil {
		return nil, fmt.Errorf("load progress on %s: %w", check.Date, err)
	}

	var overdueAlerts []model.Alert
	for _, checklist := range checklists {
		percent := tasks.GetCompletionPercent(checklist.DoneCount, checklist.TotalCount)
		if percent == nil || *percent >= overduePercent {
			continue
		}
		overdueAlerts = append(overdueAlerts, model.Alert{
			UserID:     checklist.UserID,
			Type:       api.AlertTypeChecklistOverdue,
			TargetType: api.AlertTargetTypeChecklist,
			TargetID:   checklist.UserID,
			CentreID:   &check.CentreID,
			Date:       &check.Date,
			DoneCount:  &checklist.DoneCount,
			TotalCount: &checklist.TotalCount,
			CreatedAt:  check.CheckedAt,
		})
	}
	return overdueAlerts, nil
}
