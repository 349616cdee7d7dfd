package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
)

// TaskSet is a row of task_sets.
type TaskSet struct {
	ID             uuid.UUID
	OrganisationID uuid.UUID
	Name           string
	Version        int
	CreatedBy      uuid.UUID
	UpdatedAt      time.Time
	ArchivedAt     *time.Time
}

// TaskTemplate is a row of task_templates.
type TaskTemplate struct {
	ID                 uuid.UUID
	TaskSetID          uuid.UUID
	Area               api.Area
	Title              string
	Instructions       string
	PhotoRequiredSince *time.Time
	SortOrder          int
	ArchivedAt         *time.Time
}

// Assignment is a row of assignments.
type Assignment struct {
	ID        uuid.UUID
	TaskSetID uuid.UUID
	CentreID  uuid.UUID
	UserID    *uuid.UUID
	Weekdays  database.IntArray `gorm:"type:integer[]"`
	StartDate localdate.Date
	EndDate   *localdate.Date
	ClientID  uuid.UUID
	CreatedBy uuid.UUID
	CreatedAt time.Time
	EndedAt   *time.Time
}

// Absence is a row of absences.
type Absence struct {
	ID          uuid.UUID
	UserID      *uuid.UUID
	CentreID    *uuid.UUID
	StartDate   localdate.Date
	EndDate     localdate.Date
	CreatedBy   uuid.UUID
	CreatedAt   time.Time
	CancelledBy *uuid.UUID
	CancelledAt *time.Time
}
