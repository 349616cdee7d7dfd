package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/model"
)

// sessionIdleLifetime is how long a refresh token lasts after its session's last use.
const sessionIdleLifetime = 30 * 24 * time.Hour

// Refresh exchanges refreshToken for a successor. The token stays valid, and can be exchanged
// again, until one of its successors is used, so a lost reply ends no session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (api.Session, error) {
	var reply api.Session
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		session, token, err := lockSession(tx, hashRefreshToken(refreshToken))
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errSessionEnded
		}
		if err != nil {
			return fmt.Errorf("lock session of refresh token: %w", err)
		}
		user, err := getUser(tx, session.UserID)
		switch {
		case err != nil:
			return err
		case !user.Active:
			return errAccessRemoved
		case !s.Now().Before(session.LastUsedAt.Add(sessionIdleLifetime)):
			return errSessionEnded
		}

		err = tx.Where("session_id = ? AND generation <= ? AND token_hash <> ?", session.ID, token.Generation, token.TokenHash).
			Delete(&model.RefreshToken{}).Error
		if err != nil {
			return fmt.Errorf("revoke earlier refresh tokens of session %s: %w", session.ID, err)
		}
		if err := tx.Model(&session).Update("last_used_at", s.Now()).Error; err != nil {
			return fmt.Errorf("extend session %s: %w", session.ID, err)
		}
		reply, err = s.issueTokens(tx, user, session.ID, token.Generation+1)
		return err
	})
	return reply, err
}

// lockSession reads the token after it has the lock, because a concurrent refresh may revoke it.
func lockSession(tx *gorm.DB, tokenHash []byte) (session model.Session, token model.RefreshToken, err error) {
	err = tx.Clauses(forNoKeyUpdate).
		Where("id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?)", tokenHash).Take(&session).Error
	if err == nil {
		err = tx.Where("token_hash = ?", tokenHash).Take(&token).Error
	}
	return session, token, err
}

// Logout ends the session of refreshToken. An unknown token is not an error.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	var userIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(
		"DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?) RETURNING user_id",
		hashRefreshToken(refreshToken),
	).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	if len(userIDs) > 0 {
		s.Events.Disconnect(userIDs...)
	}
	return nil
}

// EndSessions deletes the sessions of userID except keptSessionID, with their refresh and push
// tokens. uuid.Nil keeps none.
func EndSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Where("user_id = ? AND id <> ?", userID, keptSessionID).Delete(&model.Session{}).Error; err != nil {
		return fmt.Errorf("end sessions of user %s: %w", userID, err)
	}
	return nil
}

// DeleteExpiredRows deletes idle sessions, expired reset codes and attempts that no longer count.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	err := errors.Join(
		db.Exec("DELETE FROM sessions WHERE last_used_at <= ?", s.Now().Add(-sessionIdleLifetime)).Error,
		db.Exec("DELETE FROM password_reset_codes WHERE expires_at <= ?", s.Now()).Error,
		db.Exec("DELETE FROM throttled_attempts WHERE expires_at <= ?", s.Now()).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}

func (s *Service) issueTokens(tx *gorm.DB, user model.User, sessionID uuid.UUID, generation int) (api.Session, error) {
	refreshToken := rand.Text()
	row := model.RefreshToken{TokenHash: hashRefreshToken(refreshToken), SessionID: sessionID, Generation: generation}
	if err := tx.Create(&row).Error; err != nil {
		return api.Session{}, fmt.Errorf("store refresh token of session %s: %w", sessionID, err)
	}
	accessToken, err := s.IssueAccessToken(user.ID, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	profile, err := s.buildOwnProfile(tx, user)
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: profile}, err
}

// hashRefreshToken needs no salt or key stretching, because a token holds 128 random bits.
func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
