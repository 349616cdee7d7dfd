// Package accounts lets admins manage organisations, logins and data deletion.
package accounts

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
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
}
