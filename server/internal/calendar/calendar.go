// Package calendar maps instants to centre dates. It owns centre_days, which fixes each date's bounds.
package calendar

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

// UpcomingDayCount is the number of days that are stored ahead of a centre's current day.
const UpcomingDayCount = 7

// BuildDay computes the bounds of date from the centre's current time zone.
func BuildDay(centre model.Centre, date localdate.Date) model.CentreDay {
	location := MustLoadLocation(centre.Timezone)
	return model.CentreDay{
		CentreID: centre.ID,
		Date:     date,
		Timezone: centre.Timezone,
		StartsAt: date.StartIn(location),
		EndsAt:   date.AddDays(1).StartIn(location),
	}
}

// GetDaysAt returns the day that contains instant at each centre, by centre id. It stores nothing.
func GetDaysAt(db *gorm.DB, centres []model.Centre, instant time.Time) (map[uuid.UUID]model.CentreDay, error) {
	days := make(map[uuid.UUID]model.CentreDay, len(centres))
	centreIDs := make(database.UUIDArray, len(centres))
	for index, centre := range centres {
		centreIDs[index] = centre.ID
		days[centre.ID] = BuildDay(centre, localdate.FromTime(Localize(instant, centre.Timezone)))
	}

	// A stored day differs from the computed one around a time zone edit. No day is 3 days long.
	var storedDays []model.CentreDay
	err := db.Where("centre_id = ANY(CAST(? AS uuid[]))", centreIDs).
		Where("starts_at <= ? AND ends_at > ? AND ends_at < ?", instant, instant, instant.Add(72*time.Hour)).
		Find(&storedDays).Error
	if err != nil {
		return nil, fmt.Errorf("load centre days at %s: %w", instant, err)
	}
	for _, day := range storedDays {
		days[day.CentreID] = day
	}
	return days, nil
}

// GetDayAt is GetDaysAt for one centre.
func GetDayAt(db *gorm.DB, centre model.Centre, instant time.Time) (model.CentreDay, error) {
	days, err := GetDaysAt(db, []model.Centre{centre}, instant)
	return days[centre.ID], err
}

// EnsureUpcomingDays stores the centre's current day and the following UpcomingDayCount days, and
// returns them in date order.
func EnsureUpcomingDays(db *gorm.DB, centre model.Centre, now time.Time) ([]model.CentreDay, error) {
	var days []model.CentreDay
	err := db.Where("centre_id = ? AND ends_at > ?", centre.ID, now).
		Order("date").Limit(UpcomingDayCount + 1).Find(&days).Error
	if err != nil {
		return nil, fmt.Errorf("load upcoming days of centre %s: %w", centre.ID, err)
	}
	storedCount := len(days)
	if storedCount > UpcomingDayCount {
		return days, nil
	}

	if storedCount == 0 {
		days = append(days, BuildDay(centre, localdate.FromTime(Localize(now, centre.Timezone))))
	}
	days = appendUpcomingDays(days, centre)
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(days[storedCount:]).Error; err != nil {
		return nil, fmt.Errorf("store upcoming days of centre %s: %w", centre.ID, err)
	}
	return days, nil
}

// appendUpcomingDays extends days so that each one starts where the previous one ends.
func appendUpcomingDays(days []model.CentreDay, centre model.Centre) []model.CentreDay {
	for len(days) <= UpcomingDayCount {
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
