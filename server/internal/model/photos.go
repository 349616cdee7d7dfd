package model

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
)

// Photo is a row of photos.
type Photo struct {
	ID             uuid.UUID
	OrganisationID uuid.UUID
	UploadedBy     uuid.UUID
	Source         api.PhotoSource
	ObjectPrefix   string
	CreatedAt      time.Time
	DeletedAt      *time.Time
	IsRetained     bool
}

// ObjectDeletion is a row of object_deletions.
type ObjectDeletion struct {
	ObjectPrefix string
	DueAt        time.Time
}
