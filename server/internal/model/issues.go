package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
)

// Issue is a row of issues.
type Issue struct {
	ID             uuid.UUID
	OrganisationID uuid.UUID
	CentreID       uuid.UUID
	Area           api.Area
	Title          string
	Note           string
	PhotoKey       *uuid.UUID
	Status         api.IssueStatus
	RaisedBy       uuid.UUID
	RaisedAt       time.Time
	AssigneeID     *uuid.UUID
	ResolutionNote *string
	ResolvedAt     *time.Time
	Version        int
}

// IssueEvent is a row of issue_events.
type IssueEvent struct {
	ID         uuid.UUID
	IssueID    uuid.UUID
	Type       api.IssueEventType
	FromStatus *api.IssueStatus
	ToStatus   api.IssueStatus
	ByUserID   uuid.UUID
	At         time.Time
	Note       string
	PhotoKey   *uuid.UUID
	AssigneeID *uuid.UUID
}
