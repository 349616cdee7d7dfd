package auth

import (
	"context"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/model"
)

var errIncorrectCurrentPassword = apperror.InvalidField("currentPassword", api.FieldErrorIncorrect)

// ChangePassword sets the actor's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, change api.PasswordChangeInput) (api.User, error) {
	if err := validateNewPassword(change.NewPassword); err != nil {
		return api.User{}, err
	}
	db := s.DB.WithContext(ctx)
	verifiedUser, err := getUser(db, actor.UserID)
	if err != nil {
		return api.User{}, err
	}
	if err := s.verifyCurrentPassword(db, verifiedUser, change.CurrentPassword); err != nil {
		return api.User{}, err
	}
	if s.comparePassword(verifiedUser.PasswordHash, change.NewPassword) {
		return api.User{}, apperror.InvalidField("newPassword", api.FieldErrorUnchanged)
	}
	passwordHash, err := hashPassword(change.NewPassword, s.PasswordCost)
	if err != nil {
		return api.User{}, err
	}

	var user model.User
	err = db.Transaction(func(tx *gorm.DB) error {
		if user, err = getUser(tx.Clauses(forNoKeyUpdate), actor.UserID); err != nil {
			return err
		}
		// A reset, or a change from another session, that committed meanwhile has ended this session.
		if err := lockActorSession(tx, actor); err != nil {
			return err
		}
		return s.setChosenPassword(tx, &user, passwordHash, actor.SessionID)
	})
	if err != nil {
		return api.User{}, err
	}
	s.announcePasswordChange(user)
	return s.buildOwnProfile(db, user)
}

// verifyCurrentPassword accepts an absent currentPassword from a user who signed in with a temporary one.
func (s *Service) verifyCurrentPassword(db *gorm.DB, user model.User, currentPassword *string) error {
	if !user.Active {
		return errAccessRemoved
	}
	if currentPassword == nil || *currentPassword == "" {
		if user.TemporaryPasswordExpiresAt != nil {
			return nil
		}
		return apperror.InvalidField("currentPassword", api.FieldErrorRequired)
	}
	login, err := getLoginName(db, user)
	if err != nil {
		return err
	}
	isCorrect, err := s.verifyPassword(db, login, user, *currentPassword)
	if err == nil && !isCorrect {
		return errIncorrectCurrentPassword
	}
	return err
}

// announcePasswordChange closes the streams of ended sessions, and updates the admins' user lists.
func (s *Service) announcePasswordChange(user model.User) {
	s.Events.Disconnect(user.ID)
	s.Events.Publish(eventstream.Event{Type: api.EventTypeUsers, OrganisationID: user.OrganisationID})
}
