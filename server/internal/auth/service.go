// Package auth signs users in and manages their sessions and passwords.
package auth

import (
	"time"

	"gorm.io/gorm"

	"walkround/server/internal/eventstream"
	"walkround/server/internal/jobqueue"
)

// Service implements the package's operations.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Events *eventstream.Broker
	Queue  *jobqueue.Queue
	// TokenKey signs access tokens.
	TokenKey []byte
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
}
