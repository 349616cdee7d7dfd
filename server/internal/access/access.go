// Package access decides what a caller may see and do, by organisation, centre and role.
package access

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

// Actor is an authenticated caller, as loaded for the current request.
type Actor struct {
	UserID         uuid.UUID
	OrganisationID uuid.UUID
	SessionID      uuid.UUID
	Role           api.Role
	// CentreIDs are the centres that the user is a member of. An admin's scope is the whole organisation.
	CentreIDs          database.UUIDArray `gorm:"type:uuid[]"`
	MustChangePassword bool
	TokenExpiresAt     time.Time
}

// IsAdmin reports whether the actor is an admin.
func (a Actor) IsAdmin() bool { return a.Role == api.RoleAdmin }

// CanManage reports whether the actor is a manager or an admin.
func (a Actor) CanManage() bool { return a.Role == api.RoleManager || a.IsAdmin() }

// RequireManager returns forbidden unless the actor is a manager or an admin.
func (a Actor) RequireManager() error {
	if !a.CanManage() {
		return apperror.New(api.ErrorCodeForbidden, "role %s cannot do this; manager or admin is required", a.Role)
	}
	return nil
}

// RequireAdmin returns forbidden unless the actor is an admin.
func (a Actor) RequireAdmin() error {
	if !a.IsAdmin() {
		return apperror.New(api.ErrorCodeForbidden, "role %s cannot do this; admin is required", a.Role)
	}
	return nil
}

// CanSeeCentre reports whether centreID, a centre of organisationID, is in the actor's scope.
func (a Actor) CanSeeCentre(organisationID, centreID uuid.UUID) bool {
	return organisationID == a.OrganisationID && (a.IsAdmin() || slices.Contains(a.CentreIDs, centreID))
}

// CentreScope returns the SQL condition that centreColumn is a centre in the actor's scope.
// Pass it to Where, or as a ? argument of Raw.
func (a Actor) CentreScope(centreColumn string) clause.Expr {
	if a.IsAdmin() {
		return gorm.Expr(centreColumn+" IN (SELECT id FROM centres WHERE organisation_id = ?)", a.OrganisationID)
	}
	return gorm.Expr(centreColumn+" = ANY(CAST(? AS uuid[]))", a.CentreIDs)
}

// UserScope returns the SQL condition that userColumn is a person whom the actor, a manager or admin, oversees.
func (a Actor) UserScope(userColumn string) clause.Expr {
	if a.IsAdmin() {
		return gorm.Expr(userColumn+" IN (SELECT id FROM users WHERE organisation_id = ?)", a.OrganisationID)
	}
	return gorm.Expr(userColumn+" IN (SELECT user_id FROM centre_members WHERE ?)", a.CentreScope("centre_id"))
}

// TaskScope returns the SQL condition that the daily_tasks row named taskAlias is visible to the actor.
func (a Actor) TaskScope(taskAlias string) clause.Expr {
	isOwner := gorm.Expr(taskAlias+".user_id = ?", a.UserID)
	if !a.CanManage() {
		return isOwner
	}
	return gorm.Expr("( ? OR ? )", isOwner, a.CentreScope(taskAlias+".centre_id"))
}

// GetCentre returns a centre in the actor's scope, or not_found.
func GetCentre(db *gorm.DB, actor Actor, centreID uuid.UUID) (model.Centre, error) {
	var centre model.Centre
	err := db.Where(actor.CentreScope("id")).Where("id = ?", centreID).Take(&centre).Error
	return centre, apperror.FromLookup(err, "centre")
}

// GetCentres is GetCentre for distinct centreIDs. It returns not_found if any is outside the scope.
func GetCentres(db *gorm.DB, actor Actor, centreIDs database.UUIDArray) ([]model.Centre, error) {
	var centres []model.Centre
	if err := db.Where(actor.CentreScope("id")).Where("id = ANY(CAST(? AS uuid[]))", centreIDs).Find(&centres).Error; err != nil {
		return nil, fmt.Errorf("load %d centres: %w", len(centreIDs), err)
	}
	if len(centres) < len(centreIDs) {
		return nil, apperror.NotFound("centre")
	}
	return centres, nil
}

// ListCentres resolves a centreId filter: that centre, or for nil every centre in the actor's scope, by name.
func ListCentres(db *gorm.DB, actor Actor, centreID *uuid.UUID) ([]model.Centre, error) {
	if centreID != nil {
		centre, err := GetCentre(db, actor, *centreID)
		return []model.Centre{centre}, err
	}
	var centres []model.Centre
	if err := db.Where(actor.CentreScope("id")).Order("lower(name)").Find(&centres).Error; err != nil {
		return nil, fmt.Errorf("list centres: %w", err)
	}
	return centres, nil
}

// GetCentreIDs returns the ids of centres as one SQL parameter.
func GetCentreIDs(centres []model.Centre) database.UUIDArray {
	centreIDs := make(database.UUIDArray, len(centres))
	for index, centre := range centres {
		centreIDs[index] = centre.ID
	}
	return centreIDs
}

// ListStaffIDs returns the active staff of centreIDs.
func ListStaffIDs(db *gorm.DB, centreIDs database.UUIDArray) ([]uuid.UUID, error) {
	var staffIDs []uuid.UUID
	err := db.Raw(`
		SELECT users.id FROM centre_members member JOIN users ON users.id = member.user_id
		WHERE member.centre_id = ANY(CAST(? AS uuid[])) AND users.active AND users.role = 'staff'`,
		centreIDs).Scan(&staffIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list staff of %d centres: %w", len(centreIDs), err)
	}
	return staffIDs, nil
}
