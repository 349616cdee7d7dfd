package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/localdate"
)

// CentreDay is a row of centre_days.
type CentreDay struct {
	CentreID   uuid.UUID
	Date       localdate.Date
	Timezone   string
	StartsAt   time.Time
	EndsAt     time.Time
	Generated  bool
	Summarised bool
}

// DailyTask is a row of daily_tasks.
type DailyTask struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	CentreID           uuid.UUID
	TemplateID         uuid.UUID
	Date               localdate.Date
	Area               api.Area
	Title              string
	Instructions       string
	PhotoRequiredSince *time.Time
	SortOrder          int
	CompletedAt        *time.Time
	ReceivedAt         *time.Time
	StatusChangedAt    *time.Time
	StatusClientID     *uuid.UUID
	PhotoKey           *uuid.UUID
	PhotoAttachedAt    *time.Time
	PhotoClientID      *uuid.UUID
	Excused            bool
	RemovedAt          *time.Time
	PreviousCentreID   *uuid.UUID
	Version            int
}

// TaskEvent is a row of task_events.
type TaskEvent struct {
	UserID     uuid.UUID
	ClientID   uuid.UUID
	TaskID     uuid.UUID
	Type       string
	ActedAt    time.Time
	ReceivedAt time.Time
	PhotoKey   *uuid.UUID
}
