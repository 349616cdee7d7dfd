package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/localdate"
)

// Alert is a row of alerts.
type Alert struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Type         api.AlertType
	TargetType   api.AlertTargetType
	TargetID     uuid.UUID
	CentreID     *uuid.UUID
	IssueEventID *uuid.UUID
	Date         *localdate.Date
	DoneCount    *int
	TotalCount   *int
	CreatedAt    time.Time
	Read         bool
}
