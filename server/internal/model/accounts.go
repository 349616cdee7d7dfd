// Package model defines the structs of table rows. Any package reads a table; only its owner writes it.
package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
)

// Organisation is a row of organisations.
type Organisation struct {
	ID        uuid.UUID
	Name      string
	Code      string
	CreatedAt time.Time
}

// Centre is a row of centres.
type Centre struct {
	ID               uuid.UUID
	OrganisationID   uuid.UUID
	Name             string
	Timezone         string
	OnTrackThreshold int
	Active           bool
	CreatedAt        time.Time
}

// User is a row of users.
type User struct {
	ID                         uuid.UUID
	OrganisationID             uuid.UUID
	Role                       api.Role
	DisplayName                string
	Email                      *string
	PasswordHash               *string
	TemporaryPasswordExpiresAt *time.Time
	PasswordChangedAt          *time.Time
	Active                     bool
	CreatedAt                  time.Time
	DeletedAt                  *time.Time
}

// CentreMember is a row of centre_members.
type CentreMember struct {
	UserID   uuid.UUID
	CentreID uuid.UUID
}

// Session is a row of sessions.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// RefreshToken is a row of refresh_tokens.
type RefreshToken struct {
	TokenHash  []byte
	SessionID  uuid.UUID
	Generation int
}

// PasswordResetCode is a row of password_reset_codes.
type PasswordResetCode struct {
	UserID       uuid.UUID
	CodeHash     []byte
	FailureCount int
	ExpiresAt    time.Time
}

// DeletionRequest is a row of deletion_requests.
type DeletionRequest struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	CreatedAt   time.Time
	CompletedAt *time.Time
	CompletedBy *uuid.UUID
}
