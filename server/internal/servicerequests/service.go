// Package servicerequests logs service requests and their status.
package servicerequests

import (
	"time"

	"gorm.io/gorm"

	"walkround/server/internal/eventstream"
)

// Service implements the package's operations.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Events *eventstream.Broker
}
