// Package alerts stores and lists in-app alerts.
package alerts

import (
	"gorm.io/gorm"

	"walkround/server/internal/eventstream"
)

// Service implements the package's operations.
type Service struct {
	DB     *gorm.DB
	Events *eventstream.Broker
}
