// Package calendar maps instants to centre dates. It owns centre_days, which fixes each date's bounds.
package calendar

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/internal/access"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

// maxDayLength bounds the length of a day, which a time zone edit can stretch to 50 hours.
const maxDayLength = 72 * time.Hour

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
	for _, centre := range centres {
		days[centre.ID] = buildDayAt(centre, instant)
	}

	// A stored day differs from the computed one around a time zone edit.
	var storedDays []model.CentreDay
	err := db.Where("centre_id = ANY(CAST(? AS uuid[]))", access.GetCentreIDs(centres)).
		Where("starts_at <= ? AND ends_at > ? AND ends_at < ?", instant, instant, instant.Add(maxDayLength)).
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

func buildDayAt(centre model.Centre, instant time.Time) model.CentreDay {
	return BuildDay(centre, localdate.FromTime(Localize(instant, centre.Timezone)))
}

// GetEarliestOpenDate returns the earliest date that has not ended in some time zone at now.
func GetEarliestOpenDate(now time.Time) localdate.Date {
	return localdate.FromTime(now.UTC().Add(-12 * time.Hour))
}
