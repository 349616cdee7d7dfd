package auth

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/model"
)

const (
	// ProductionPasswordCost is the bcrypt cost that the production entry point uses.
	ProductionPasswordCost = 12
	// TemporaryPasswordDays is the number of days for which a temporary password is valid.
	TemporaryPasswordDays = 7

	minPasswordLength = 10
	// maxPasswordBytes is the length after which bcrypt ignores its input.
	maxPasswordBytes = 72

	// The alphabets leave out look-alike characters, and vowels so that no word appears.
	temporaryPasswordLetters = "bcdfghjkmnpqrstvwxz"
	temporaryPasswordDigits  = "23456789"
)

// TemporaryPassword is a generated password that its user must replace at the first sign-in.
type TemporaryPassword struct {
	Text      string
	Hash      string
	ExpiresAt time.Time
}

// NewTemporaryPassword generates a password of 46 random bits, such as "hmtk-wprz-4827".
func NewTemporaryPassword(cost int, now time.Time) (TemporaryPassword, error) {
	text := strings.Join([]string{
		generateText(temporaryPasswordLetters, 4),
		generateText(temporaryPasswordLetters, 4),
		generateText(temporaryPasswordDigits, 4),
	}, "-")
	hash, err := hashPassword(text, cost)
	return TemporaryPassword{Text: text, Hash: hash, ExpiresAt: now.Add(TemporaryPasswordDays * 24 * time.Hour)}, err
}

// SetTemporaryPassword replaces the password of user, whose row tx has locked, and ends their sessions.
func SetTemporaryPassword(tx *gorm.DB, user *model.User, password TemporaryPassword) error {
	user.PasswordHash, user.TemporaryPasswordExpiresAt = &password.Hash, &password.ExpiresAt
	return storePassword(tx, *user, uuid.Nil)
}

// setChosenPassword is SetTemporaryPassword for a password that the user chose. It keeps keptSessionID.
func (s *Service) setChosenPassword(tx *gorm.DB, user *model.User, passwordHash string, keptSessionID uuid.UUID) error {
	user.PasswordHash, user.TemporaryPasswordExpiresAt, user.PasswordChangedAt = &passwordHash, nil, new(s.Now())
	return storePassword(tx, *user, keptSessionID)
}

func storePassword(tx *gorm.DB, user model.User, keptSessionID uuid.UUID) error {
	err := tx.Model(&user).Updates(map[string]any{
		"password_hash":                 user.PasswordHash,
		"temporary_password_expires_at": user.TemporaryPasswordExpiresAt,
		"password_changed_at":           user.PasswordChangedAt,
	}).Error
	if err != nil {
		return fmt.Errorf("store password of user %s: %w", user.ID, err)
	}
	if err := EndSessions(tx, user.ID, keptSessionID); err != nil {
		return err
	}
	return ClearLoginState(tx, user)
}

// ClearLoginState deletes the reset code of user, and the attempts counted against their current email.
func ClearLoginState(tx *gorm.DB, user model.User) error {
	login, err := getLoginName(tx, user)
	if err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", user.ID).Delete(&model.PasswordResetCode{}).Error; err != nil {
		return fmt.Errorf("delete reset code of user %s: %w", user.ID, err)
	}
	if err := tx.Exec("DELETE FROM throttled_attempts WHERE login_hash = ?", login.getHash()).Error; err != nil {
		return fmt.Errorf("delete throttled attempts of user %s: %w", user.ID, err)
	}
	return nil
}

// validateNewPassword checks password exactly as it was typed.
func validateNewPassword(password string) error {
	switch {
	case utf8.RuneCountInString(password) < minPasswordLength:
		return apperror.InvalidField("newPassword", api.FieldErrorTooShort)
	case len(password) > maxPasswordBytes:
		return apperror.InvalidField("newPassword", api.FieldErrorTooLong)
	default:
		return nil
	}
}

func hashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// comparePassword takes as long for a nil passwordHash as for a mismatch, so that the duration of
// a reply does not reveal whether a login exists.
func (s *Service) comparePassword(passwordHash *string, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == nil {
		_, _ = hashPassword(password, s.PasswordCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) == nil
}

// generateText returns length characters drawn uniformly from an ASCII alphabet.
func generateText(alphabet string, length int) string {
	text := make([]byte, length)
	for index := range text {
		// rand.Reader never returns an error.
		alphabetIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		text[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(text)
}
