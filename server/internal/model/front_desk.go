package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/localdate"
)

// Visitor is a row of visitors.
type Visitor struct {
	ID       uuid.UUID
	CentreID uuid.UUID
	Name     string
	Company  string
	Host     string
	Purpose  string
	Date     localdate.Date
	TimeIn   time.Time
	TimeOut  *time.Time
	LoggedBy uuid.UUID
	Version  int
}

// ServiceRequest is a row of service_requests.
type ServiceRequest struct {
	ID             uuid.UUID
	CentreID       uuid.UUID
	Requester      string
	Category       api.ServiceCategory
	Description    string
	Status         api.RequestStatus
	CreatedBy      uuid.UUID
	CreatedAt      time.Time
	ChangedAt      time.Time
	StatusClientID uuid.UUID
	Version        int
}
