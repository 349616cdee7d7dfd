// Package eventstream tells connected clients that data they may see has changed.
package eventstream

import (
	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
)

// Event describes a committed change.
//
// It reaches the user UserID, and everyone who may see CentreID. With neither set, it reaches the
// whole organisation. Staff receive no progress events, and no tasks event that names another user.
type Event struct {
	Type           api.EventType `json:"type"`
	OrganisationID uuid.UUID     `json:"organisationId"`
	CentreID       uuid.UUID     `json:"centreId,omitzero"`
	UserID         uuid.UUID     `json:"userId,omitzero"`
}

// audience is the key that subscriptions are indexed by: one user, one role at a centre, or one
// role in a whole organisation.
type audience struct {
	organisationID uuid.UUID
	role           api.Role
	centreID       uuid.UUID
	userID         uuid.UUID
}

// listActorAudiences returns the audiences that actor belongs to.
func listActorAudiences(actor access.Actor) []audience {
	audiences := []audience{
		{organisationID: actor.OrganisationID, userID: actor.UserID},
		{organisationID: actor.OrganisationID, role: actor.Role},
	}
	for _, centreID := range actor.CentreIDs {
		audiences = append(audiences, audience{organisationID: actor.OrganisationID, role: actor.Role, centreID: centreID})
	}
	return audiences
}

// listAudiences returns the audiences that receive the event.
func (e Event) listAudiences() []audience {
	var audiences []audience
	hasUser := e.UserID != uuid.Nil
	if hasUser && e.Type != api.EventTypeProgress {
		audiences = append(audiences, audience{organisationID: e.OrganisationID, userID: e.UserID})
	}
	if hasUser && e.CentreID == uuid.Nil {
		return audiences
	}
	audiences = append(audiences,
		audience{organisationID: e.OrganisationID, role: api.RoleAdmin},
		audience{organisationID: e.OrganisationID, role: api.RoleManager, centreID: e.CentreID},
	)
	isHiddenFromStaff := e.Type == api.EventTypeProgress || (e.Type == api.EventTypeTasks && hasUser)
	if !isHiddenFromStaff {
		audiences = append(audiences, audience{organisationID: e.OrganisationID, role: api.RoleStaff, centreID: e.CentreID})
	}
	return audiences
}
