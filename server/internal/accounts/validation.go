package accounts

import (
	"fmt"
	"net/mail"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/auth"
	"walkround/server/internal/database"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

const maxEmailLength = 254

// emailPattern adds to RFC 5322 what catches typing mistakes: a dot in the domain, and no space or
// invisible character, which nobody could retype at sign-in.
var emailPattern = regexp.MustCompile(`^[^\pZ\pC]+@[^\pZ\pC\[]+\.[^\pZ\pC]+$`)

// requireEmail returns value normalised, and rejects anything but one bare address.
func requireEmail(validator *input.Validator, field, value string) string {
	email := validator.RequireText(field, auth.NormaliseEmail(value), maxEmailLength)
	address, err := mail.ParseAddress(email)
	if email != "" && (err != nil || address.Address != email || !emailPattern.MatchString(email)) {
		validator.Reject(field, api.FieldErrorInvalid)
	}
	return email
}

// validateCentreCount enforces exactly one centre for staff, and at least one for managers.
func validateCentreCount(validator *input.Validator, role api.Role, centreIDs []uuid.UUID) {
	switch {
	case role != api.RoleAdmin && len(centreIDs) == 0:
		validator.Reject("centreIds", api.FieldErrorRequired)
	case role == api.RoleStaff && len(centreIDs) > 1:
		validator.Reject("centreIds", api.FieldErrorInvalid)
	}
}

// requireCentres loads centreIDs, which must be the organisation's. Active staff need an active centre.
func requireCentres(tx *gorm.DB, actor access.Actor, user model.User, centreIDs database.UUIDArray) ([]model.Centre, error) {
	centres, err := access.GetCentres(tx, actor, centreIDs)
	if err == nil && user.Active && user.Role == api.RoleStaff && !centres[0].Active {
		return nil, apperror.InvalidField("centreIds", api.FieldErrorInvalid)
	}
	return centres, err
}

// requireOtherAdmin returns last_admin if user is the organisation's only active admin.
func requireOtherAdmin(tx *gorm.DB, user model.User) error {
	if !isActiveAdmin(user) {
		return nil
	}
	otherAdminIDs, err := listOtherAdminIDs(tx, user.OrganisationID, user.ID)
	if err == nil && len(otherAdminIDs) == 0 {
		return apperror.New(api.ErrorCodeLastAdmin, "user %s is the last active admin", user.ID)
	}
	return err
}

func isActiveAdmin(user model.User) bool { return user.Active && user.Role == api.RoleAdmin }

func listOtherAdminIDs(tx *gorm.DB, organisationID, userID uuid.UUID) ([]uuid.UUID, error) {
	var adminIDs []uuid.UUID
	err := tx.Model(&model.User{}).
		Where("organisation_id = ? AND role = 'admin' AND active AND id <> ?", organisationID, userID).
		Pluck("id", &adminIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list admins of organisation %s: %w", organisationID, err)
	}
	return adminIDs, nil
}
