package calendar

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/internal/access"
	"walkround/server/internal/model"
)

// UpcomingDayCount is the number of days that are stored ahead of a centre's current day.
const UpcomingDayCount = 7

// EnsureUpcomingDays stores the centre's current day and the following UpcomingDayCount days, and
// returns them in date order.
func EnsureUpcomingDays(db *gorm.DB, centre model.Centre, now time.Time) ([]model.CentreDay, error) {
	daysByCentre, err := EnsureUpcomingDaysOfCentres(db, []model.Centre{centre}, now)
	return daysByCentre[centre.ID], err
}

// EnsureUpcomingDaysOfCentres is EnsureUpcomingDays for many centres, by centre id.
func EnsureUpcomingDaysOfCentres(db *gorm.DB, centres []model.Centre, now time.Time) (map[uuid.UUID][]model.CentreDay, error) {
	daysByCentre, err := loadOpenDays(db, centres, now)
	if err != nil {
		return nil, err
	}
	var incompleteCentres []model.Centre
	for _, centre := range centres {
		if len(daysByCentre[centre.ID]) <= UpcomingDayCount {
			incompleteCentres = append(incompleteCentres, centre)
		}
	}
	if len(incompleteCentres) == 0 {
		return daysByCentre, nil
	}
	if err := db.Transaction(func(tx *gorm.DB) error { return storeMissingDays(tx, incompleteCentres, now) }); err != nil {
		return nil, fmt.Errorf("store upcoming days of %d centres: %w", len(incompleteCentres), err)
	}
	return loadOpenDays(db, centres, now)
}

// ApplyTimezone rewrites the centre's stored days after its row in tx was updated to centre.Timezone.
// The zone applies from the next date, or at once if the centre has no tasks yet.
func ApplyTimezone(tx *gorm.DB, centre model.Centre, now time.Time) error {
	var hasTasks bool
	if err := tx.Raw("SELECT EXISTS (SELECT FROM daily_tasks WHERE centre_id = ?)", centre.ID).Scan(&hasTasks).Error; err != nil {
		return fmt.Errorf("check for tasks of centre %s: %w", centre.ID, err)
	}
	daysByCentre, err := loadOpenDays(tx, []model.Centre{centre}, now)
	if err != nil {
		return err
	}

	openDays := daysByCentre[centre.ID]
	// Two zones differ by up to 2 dates, so this range covers every stored day that is open in either.
	const marginDayCount = 2
	var days []model.CentreDay
	if hasTasks && len(openDays) > 0 {
		days = extendDays(openDays[:1], centre, 1+UpcomingDayCount+marginDayCount)
	} else {
		firstDay := BuildDay(centre, buildDayAt(centre, now).Date.AddDays(-marginDayCount))
		days = extendDays([]model.CentreDay{firstDay}, centre, 1+UpcomingDayCount+2*marginDayCount)
	}

	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "centre_id"}, {Name: "date"}},
		DoUpdates: clause.AssignmentColumns([]string{"timezone", "starts_at", "ends_at", "generated", "summarised"}),
	}).Create(days).Error
	if err != nil {
		return fmt.Errorf("apply time zone %q to centre %s: %w", centre.Timezone, centre.ID, err)
	}
	return nil
}

// loadOpenDays returns the stored days that have not ended, in date order, by centre id.
func loadOpenDays(db *gorm.DB, centres []model.Centre, now time.Time) (map[uuid.UUID][]model.CentreDay, error) {
	var days []model.CentreDay
	err := db.Where("centre_id = ANY(CAST(? AS uuid[])) AND ends_at > ?", access.GetCentreIDs(centres), now).
		Order("date").Find(&days).Error
	if err != nil {
		return nil, fmt.Errorf("load open days at %s: %w", now, err)
	}
	daysByCentre := make(map[uuid.UUID][]model.CentreDay, len(centres))
	for _, day := range days {
		daysByCentre[day.CentreID] = append(daysByCentre[day.CentreID], day)
	}
	return daysByCentre, nil
}

func storeMissingDays(tx *gorm.DB, centres []model.Centre, now time.Time) error {
	// The lock waits for a concurrent time zone edit, and the rows then hold the new zone.
	var lockedCentres []model.Centre
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id = ANY(CAST(? AS uuid[]))", access.GetCentreIDs(centres)).Order("id").Find(&lockedCentres).Error
	if err != nil {
		return fmt.Errorf("lock centres: %w", err)
	}
	daysByCentre, err := loadOpenDays(tx, lockedCentres, now)
	if err != nil {
		return err
	}

	var days []model.CentreDay
	for _, centre := range lockedCentres {
		openDays := daysByCentre[centre.ID]
		if len(openDays) == 0 {
			openDays = []model.CentreDay{buildDayAt(centre, now)}
		}
		days = append(days, extendDays(openDays, centre, 1+UpcomingDayCount)...)
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(days).Error
}

// extendDays appends to days until it has dayCount, so that each one starts where the previous one ends.
func extendDays(days []model.CentreDay, centre model.Centre, dayCount int) []model.CentreDay {
	for len(days) < dayCount {
		previous := days[len(days)-1]
		day := BuildDay(centre, previous.Date.AddDays(1))
		day.StartsAt = previous.EndsAt
		if day.EndsAt.Before(day.StartsAt) {
			// A time zone edit across the date line leaves this date empty.
			day.EndsAt = day.StartsAt
		}
		days = append(days, day)
	}
	return days
}
