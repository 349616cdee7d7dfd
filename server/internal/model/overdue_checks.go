package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/internal/localdate"
)

// OverdueCheck is a row of overdue_checks.
type OverdueCheck struct {
	Date      localdate.Date
	CentreID  uuid.UUID
	CheckedAt time.Time
}
