package auth

import (
	"encoding/binary"
	"fmt"
	"time"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/apperror"
)

// throttle limits attempts for one login in a sliding window. It counts in PostgreSQL, so the
// limit holds across instances and without Redis.
type throttle struct {
	kind   string
	limit  int
	window time.Duration
}

var (
	passwordThrottle     = throttle{kind: "password", limit: 10, window: 15 * time.Minute}
	resetRequestThrottle = throttle{kind: "reset_request", limit: 5, window: 15 * time.Minute}
	// resetCodeThrottle bounds guessing across many codes.
	resetCodeThrottle = throttle{kind: "reset_code", limit: 20, window: 24 * time.Hour}
)

// check returns too_many_attempts if login has reached the limit.
func (t throttle) check(db *gorm.DB, login loginName, now time.Time) error {
	var attemptCount int
	err := db.Raw(
		"SELECT count(*) FROM throttled_attempts WHERE login_hash = ? AND kind = ? AND expires_at > ?",
		login.getHash(), t.kind, now,
	).Scan(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("count %s attempts: %w", t.kind, err)
	}
	if attemptCount >= t.limit {
		return apperror.New(api.ErrorCodeTooManyAttempts, "limit of %d %s attempts in %s is reached", t.limit, t.kind, t.window)
	}
	return nil
}

// lockAndCheck is check, and makes other attempts for login wait until tx ends.
func (t throttle) lockAndCheck(tx *gorm.DB, login loginName, now time.Time) error {
	lockKey := int64(binary.BigEndian.Uint64(login.getHash()))
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockKey).Error; err != nil {
		return fmt.Errorf("lock %s attempts: %w", t.kind, err)
	}
	return t.check(tx, login, now)
}

func (t throttle) record(tx *gorm.DB, login loginName, now time.Time) error {
	attempt := map[string]any{"login_hash": login.getHash(), "kind": t.kind, "expires_at": now.Add(t.window)}
	if err := tx.Table("throttled_attempts").Create(attempt).Error; err != nil {
		return fmt.Errorf("record %s attempt: %w", t.kind, err)
	}
	return nil
}

func (t throttle) clear(tx *gorm.DB, login loginName) error {
	err := tx.Exec("DELETE FROM throttled_attempts WHERE login_hash = ? AND kind = ?", login.getHash(), t.kind).Error
	if err != nil {
		return fmt.Errorf("clear %s attempts: %w", t.kind, err)
	}
	return nil
}
