package accounts

import (
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/auth"
	"walkround/server/internal/database"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

var organisationCodePattern = regexp.MustCompile(`^[A-Z0-9][A-Z0-9_-]{1,31}$`)

// OrganisationInput describes a new organisation and its first admin.
type OrganisationInput struct {
	Name string
	// Code is what users type at sign-in: 2 to 32 letters, digits, hyphens or underscores.
	Code       string
	AdminName  string
	AdminEmail string
}

// CreatedOrganisation is the result of CreateOrganisation.
type CreatedOrganisation struct {
	Organisation      model.Organisation
	Admin             model.User
	TemporaryPassword string
}

// CreateOrganisation creates an organisation and its first admin. It uses only DB, Now and PasswordCost.
func (s *Service) CreateOrganisation(ctx context.Context, fields OrganisationInput) (CreatedOrganisation, error) {
	var validator input.Validator
	organisation := model.Organisation{
		ID:        uuid.New(),
		Name:      validator.RequireText("name", fields.Name, input.MaxShortText),
		Code:      auth.NormaliseOrganisationCode(fields.Code),
		CreatedAt: s.Now(),
	}
	if !organisationCodePattern.MatchString(organisation.Code) {
		validator.Reject("code", api.FieldErrorInvalid)
	}
	adminName := validator.RequireText("admin-name", fields.AdminName, input.MaxShortText)
	adminEmail := requireEmail(&validator, "admin-email", fields.AdminEmail)
	if err := validator.Err(); err != nil {
		return CreatedOrganisation{}, err
	}
	password, err := auth.NewTemporaryPassword(s.PasswordCost, s.Now())
	if err != nil {
		return CreatedOrganisation{}, err
	}
	admin := model.User{
		ID: uuid.New(), OrganisationID: organisation.ID, Role: api.RoleAdmin, DisplayName: adminName, Email: &adminEmail,
		PasswordHash: &password.Hash, TemporaryPasswordExpiresAt: &password.ExpiresAt, Active: true, CreatedAt: s.Now(),
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&organisation).Error; err != nil {
			return err
		}
		return tx.Create(&admin).Error
	})
	if database.IsConstraintViolation(err, "organisations_code_key") {
		return CreatedOrganisation{}, apperror.InvalidField("code", api.FieldErrorTaken)
	}
	if err != nil {
		return CreatedOrganisation{}, fmt.Errorf("create organisation %q: %w", organisation.Code, err)
	}
	return CreatedOrganisation{Organisation: organisation, Admin: admin, TemporaryPassword: password.Text}, nil
}

// RecoverLogin issues a temporary password on the operator's behalf, for an organisation whose only
// admin is locked out. It uses only DB, Now and PasswordCost.
func (s *Service) RecoverLogin(ctx context.Context, organisationCode, email string) (string, error) {
	password, err := auth.NewTemporaryPassword(s.PasswordCost, s.Now())
	if err != nil {
		return "", err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.FindUser(tx.Clauses(forUpdate), organisationCode, email)
		if err != nil {
			return err
		}
		if !user.Active {
			return apperror.NotFound("active user with this code and email")
		}
		return auth.SetTemporaryPassword(tx, &user, password)
	})
	return password.Text, err
}
