// Package eventstream tells connected clients that data they may see has changed.
package eventstream

import (
	"github.com/google/uuid"

	"walkround/server/api"
)

// Event describes a committed change.
//
// It reaches the user UserID, and everyone who may see CentreID. With neither set, it reaches the
// whole organisation. Staff receive no progress events, and only their own tasks events.
type Event struct {
	Type           api.EventType `json:"type"`
	OrganisationID uuid.UUID     `json:"organisationId"`
	CentreID       uuid.UUID     `json:"centreId,omitzero"`
	UserID         uuid.UUID     `json:"userId,omitzero"`
}
