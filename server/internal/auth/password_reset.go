package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/mail"
	"walkround/server/internal/model"
)

const (
	resetCodeLength      = 6
	resetCodeLifetime    = 15 * time.Minute
	maxResetCodeFailures = 5
)

var errInvalidResetCode = apperror.New(api.ErrorCodeInvalidResetCode, "code is wrong, used or expired")

// RequestPasswordReset emails a one-time code, which replaces any earlier one. The reply and the
// throttle are the same for an unknown or disabled login.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.PasswordResetInput) error {
	login := newLoginName(request.OrganisationCode, request.Email)
	code := generateText("0123456789", resetCodeLength)

	var user model.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := resetRequestThrottle.lockAndCheck(tx, login, s.Now()); err != nil {
			return err
		}
		if user, err = login.findUser(tx.Clauses(forNoKeyUpdate)); err != nil {
			return err
		}
		if user.Active {
			if err := s.storeResetCode(tx, user.ID, code); err != nil {
				return err
			}
		}
		return resetRequestThrottle.record(tx, login, s.Now())
	})
	if err == nil && user.Active {
		// Waiting for Redis would make the reply slower for a login that exists.
		go s.Queue.EnqueueMail(buildResetCodeMessage(user, code))
	}
	return err
}

// ConfirmPasswordReset sets a new password with a one-time code, and ends all of the user's sessions.
func (s *Service) ConfirmPasswordReset(ctx context.Context, confirmation api.PasswordResetConfirmationInput) error {
	if err := validateNewPassword(confirmation.NewPassword); err != nil {
		return err
	}
	passwordHash, err := hashPassword(confirmation.NewPassword, s.PasswordCost)
	if err != nil {
		return err
	}
	login := newLoginName(confirmation.OrganisationCode, confirmation.Email)
	code := strings.Join(strings.Fields(confirmation.Code), "")

	var user model.User
	var isCorrect bool
	// A wrong code commits too, so that it is counted.
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := resetCodeThrottle.lockAndCheck(tx, login, s.Now()); err != nil {
			return err
		}
		if user, err = login.findUser(tx.Clauses(forNoKeyUpdate)); err != nil {
			return err
		}
		if isCorrect, err = s.verifyResetCode(tx, user, code); err != nil {
			return err
		}
		if !isCorrect {
			return resetCodeThrottle.record(tx, login, s.Now())
		}
		return s.setChosenPassword(tx, &user, passwordHash, uuid.Nil)
	})
	if err != nil {
		return err
	}
	if !isCorrect {
		return errInvalidResetCode
	}
	s.announcePasswordChange(user)
	return nil
}

func (s *Service) storeResetCode(tx *gorm.DB, userID uuid.UUID, code string) error {
	row := model.PasswordResetCode{
		UserID: userID, CodeHash: s.hashResetCode(userID, code), ExpiresAt: s.Now().Add(resetCodeLifetime),
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"code_hash", "failure_count", "expires_at"}),
	}).Create(&row).Error
	if err != nil {
		return fmt.Errorf("store reset code of user %s: %w", userID, err)
	}
	return nil
}

// verifyResetCode counts the attempt against the stored code. Setting the password deletes that code.
func (s *Service) verifyResetCode(tx *gorm.DB, user model.User, code string) (bool, error) {
	var storedCode model.PasswordResetCode
	err := tx.Raw(`
		UPDATE password_reset_codes SET failure_count = failure_count + 1
		WHERE user_id = ? AND expires_at > ? AND failure_count < ?
		RETURNING code_hash`, user.ID, s.Now(), maxResetCodeFailures).Scan(&storedCode).Error
	if err != nil {
		return false, fmt.Errorf("load reset code of user %s: %w", user.ID, err)
	}
	return user.Active && hmac.Equal(storedCode.CodeHash, s.hashResetCode(user.ID, code)), nil
}

// hashResetCode is keyed, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashResetCode(userID uuid.UUID, code string) []byte {
	hash := hmac.New(sha256.New, s.TokenKey)
	hash.Write([]byte("password-reset:" + userID.String() + ":" + code))
	return hash.Sum(nil)
}

func buildResetCodeMessage(user model.User, code string) mail.Message {
	return mail.Message{
		To:      *user.Email,
		Subject: "Your Walkround password reset code",
		Body: fmt.Sprintf(`Hello %s,

Enter this code in the Walkround app to choose a new password.

Code: %s

It works once, for %.0f minutes. If you did not ask for it, ignore this email. Your password stays the same.
`, user.DisplayName, code, resetCodeLifetime.Minutes()),
	}
}
