// Package localdate provides a calendar date with no time or zone.
package localdate

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a valid date in YYYY-MM-DD form. Dates order correctly with < and >.
type Date string

// FromTime returns the date of instant in its own location.
func FromTime(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return FromTime(d.toUTC().AddDate(0, 0, dayCount))
}

// CountDaysUntil returns the number of days from d to other, negative if other is earlier.
func (d Date) CountDaysUntil(other Date) int {
	return int(other.toUTC().Sub(d.toUTC()) / (24 * time.Hour))
}

// AtHour returns the instant at which clocks in location show hour:00 on d.
func (d Date) AtHour(hour int, location *time.Location) time.Time {
	year, month, day := d.toUTC().Date()
	return time.Date(year, month, day, hour, 0, 0, 0, location)
}

// StartIn returns the first instant of d in location.
func (d Date) StartIn(location *time.Location) time.Time {
	start := d.AtHour(0, location)
	if FromTime(start) < d {
		// A daylight saving transition skipped midnight, so the date starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

// Scan implements sql.Scanner for a PostgreSQL date.
func (d *Date) Scan(source any) error {
	midnight, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("scan date: unsupported source type %T", source)
	}
	*d = FromTime(midnight)
	return nil
}

// Value implements driver.Valuer. Text is independent of the session's time zone.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}

func (d Date) toUTC() time.Time {
	// FromTime and request validation guarantee the format.
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}
