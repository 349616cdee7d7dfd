package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/model"
)

var (
	errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "organisationCode, email or password is wrong")
	errAccessRemoved      = apperror.New(api.ErrorCodeAccessRemoved, "user is disabled")
	errSessionEnded       = apperror.New(api.ErrorCodeUnauthenticated, "session has ended")

	// forNoKeyUpdate leaves a row available to foreign key checks.
	forNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	forShare       = clause.Locking{Strength: clause.LockingStrengthShare}
)

// NormaliseOrganisationCode returns code as it is stored.
func NormaliseOrganisationCode(code string) string { return strings.ToUpper(strings.TrimSpace(code)) }

// NormaliseEmail returns email as it is stored.
func NormaliseEmail(email string) string { return strings.ToLower(strings.TrimSpace(email)) }

// loginName is a normalised organisation code and email, which need not belong to a user.
type loginName struct {
	organisationCode string
	email            string
}

func newLoginName(organisationCode, email string) loginName {
	return loginName{organisationCode: NormaliseOrganisationCode(organisationCode), email: NormaliseEmail(email)}
}

func getLoginName(db *gorm.DB, user model.User) (loginName, error) {
	organisation, err := GetOrganisation(db, user.OrganisationID)
	return newLoginName(organisation.Code, *user.Email), err
}

func (n loginName) getHash() []byte {
	hash := sha256.Sum256([]byte(n.organisationCode + "\x00" + n.email))
	return hash[:]
}

// findUser returns the zero User, which is inactive and has no password, for an unknown login.
func (n loginName) findUser(db *gorm.DB) (model.User, error) {
	var user model.User
	err := db.Where("organisation_id = (SELECT id FROM organisations WHERE code = ?) AND email = ?", n.organisationCode, n.email).
		Find(&user).Error
	if err != nil {
		return model.User{}, fmt.Errorf("find user by login: %w", err)
	}
	return user, nil
}

// FindUser returns the user who signs in with organisationCode and email, or the zero User.
func FindUser(db *gorm.DB, organisationCode, email string) (model.User, error) {
	return newLoginName(organisationCode, email).findUser(db)
}

// Login starts a session. A wrong organisation code, email and password all get the same reply.
func (s *Service) Login(ctx context.Context, credentials api.LoginInput) (api.Session, error) {
	db := s.DB.WithContext(ctx)
	login := newLoginName(credentials.OrganisationCode, credentials.Email)
	user, err := login.findUser(db)
	if err != nil {
		return api.Session{}, err
	}
	isCorrect, err := s.verifyPassword(db, login, user, credentials.Password)
	switch {
	case err != nil:
		return api.Session{}, err
	case !isCorrect:
		return api.Session{}, errInvalidCredentials
	case !user.Active:
		return api.Session{}, errAccessRemoved
	case user.TemporaryPasswordExpiresAt != nil && !s.Now().Before(*user.TemporaryPasswordExpiresAt):
		return api.Session{}, apperror.New(api.ErrorCodeTemporaryPasswordExpired, "temporary password has expired")
	}

	var reply api.Session
	err = db.Transaction(func(tx *gorm.DB) error {
		// A password change that committed during the comparison must not be outlived by this session.
		result := tx.Clauses(forShare).Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash).Find(&model.User{})
		if result.Error != nil {
			return fmt.Errorf("lock user %s: %w", user.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errInvalidCredentials
		}
		session := model.Session{ID: uuid.New(), UserID: user.ID, CreatedAt: s.Now(), LastUsedAt: s.Now()}
		if err := tx.Create(&session).Error; err != nil {
			return fmt.Errorf("create session of user %s: %w", user.ID, err)
		}
		reply, err = s.issueTokens(tx, user, session.ID, 0)
		return err
	})
	return reply, err
}

// verifyPassword compares password with user's, and counts a mismatch towards the login's limit.
// The limit is checked again, under a lock, before the result is revealed. Concurrent guesses
// therefore learn no more than sequential ones, and no connection is held during the comparison.
func (s *Service) verifyPassword(db *gorm.DB, login loginName, user model.User, password string) (bool, error) {
	if err := passwordThrottle.check(db, login, s.Now()); err != nil {
		return false, err
	}
	isCorrect := s.comparePassword(user.PasswordHash, password)
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := passwordThrottle.lockAndCheck(tx, login, s.Now()); err != nil {
			return err
		}
		if isCorrect {
			return passwordThrottle.clear(tx, login)
		}
		return passwordThrottle.record(tx, login, s.Now())
	})
	return isCorrect && err == nil, err
}
