package database

import (
	"database/sql/driver"
	"time"

	"walkround/server/internal/localdate"
)

// LocalDateArray is one date[] parameter.
type LocalDateArray []localdate.Date

// Value implements driver.Valuer.
func (a LocalDateArray) Value() (driver.Value, error) {
	return formatArray(a, func(date localdate.Date) string { return string(date) }), nil
}

// TimestampArray is one timestamptz[] parameter.
type TimestampArray []time.Time

// Value implements driver.Valuer.
func (a TimestampArray) Value() (driver.Value, error) {
	return formatArray(a, func(instant time.Time) string { return instant.UTC().Format(time.RFC3339Nano) }), nil
}
