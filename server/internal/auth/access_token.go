package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
)

const (
	accessTokenLifetime = 15 * time.Minute
	accessTokenAudience = "walkround-access"
)

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// IssueAccessToken signs an access token for a session of userID.
func (s *Service) IssueAccessToken(userID, sessionID uuid.UUID) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   userID.String(),
			Audience:  jwt.ClaimStrings{accessTokenAudience},
			ExpiresAt: jwt.NewNumericDate(s.Now().Add(accessTokenLifetime)),
		},
		SessionID: sessionID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenKey)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return token, nil
}

// Authenticate verifies accessToken and loads its user's current role and centres.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Actor, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.TokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(accessTokenAudience),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return access.Actor{}, apperror.New(api.ErrorCodeUnauthenticated, "access token is missing, invalid or expired")
	}

	var row struct {
		access.Actor
		Active     bool
		HasSession bool
	}
	err = s.DB.WithContext(ctx).Raw(`
		SELECT u.id AS user_id, u.organisation_id, u.role, u.active,
		       u.temporary_password_expires_at IS NOT NULL AS must_change_password,
		       ARRAY(SELECT centre_id FROM centre_members WHERE user_id = u.id) AS centre_ids,
		       EXISTS (SELECT FROM sessions WHERE id = ? AND user_id = u.id) AS has_session
		FROM users u WHERE u.id = ?`, claims.SessionID, claims.Subject).Take(&row).Error
	switch {
	case err != nil && !errors.Is(err, gorm.ErrRecordNotFound):
		return access.Actor{}, fmt.Errorf("load user %s: %w", claims.Subject, err)
	case err == nil && !row.Active:
		return access.Actor{}, errAccessRemoved
	case !row.HasSession:
		return access.Actor{}, errSessionEnded
	}
	row.SessionID = claims.SessionID
	row.TokenExpiresAt = claims.ExpiresAt.Time
	return row.Actor, nil
}
