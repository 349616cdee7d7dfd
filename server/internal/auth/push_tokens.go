package auth

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

const maxPushTokenCount = 10

// SetPushTokens replaces the push tokens of the actor's session. A token that another session
// holds moves to this one, so that a shared phone receives only its current user's alerts.
func (s *Service) SetPushTokens(ctx context.Context, actor access.Actor, rawTokens []string) error {
	if len(rawTokens) > maxPushTokenCount {
		return apperror.InvalidField("pushTokens", api.FieldErrorTooLong)
	}
	var validator input.Validator
	tokens := make([]string, len(rawTokens))
	for index, rawToken := range rawTokens {
		tokens[index] = validator.RequireText(fmt.Sprintf("pushTokens.%d", index), rawToken, input.MaxLongText)
	}
	if err := validator.Err(); err != nil {
		return err
	}
	slices.Sort(tokens)

	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockActorSession(tx, actor); err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM push_tokens WHERE session_id = ?", actor.SessionID).Error; err != nil {
			return fmt.Errorf("delete push tokens of session %s: %w", actor.SessionID, err)
		}
		for _, token := range tokens {
			err := tx.Exec(`
				INSERT INTO push_tokens (token, session_id) VALUES (?, ?)
				ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`, token, actor.SessionID).Error
			if err != nil {
				return fmt.Errorf("store push token of session %s: %w", actor.SessionID, err)
			}
		}
		return nil
	})
}

// lockActorSession returns unauthenticated if the session ended after the request was authenticated.
func lockActorSession(tx *gorm.DB, actor access.Actor) error {
	result := tx.Clauses(forNoKeyUpdate).Where("id = ?", actor.SessionID).Find(&model.Session{})
	if result.Error != nil {
		return fmt.Errorf("lock session %s: %w", actor.SessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errSessionEnded
	}
	return nil
}

func listPushTokens(db *gorm.DB, userID uuid.UUID) ([]string, error) {
	var tokens []string
	err := db.Raw(`
		SELECT p.token FROM push_tokens p JOIN sessions s ON s.id = p.session_id
		WHERE s.user_id = ? ORDER BY p.token`, userID).Scan(&tokens).Error
	if err != nil {
		return nil, fmt.Errorf("list push tokens of user %s: %w", userID, err)
	}
	return tokens, nil
}
