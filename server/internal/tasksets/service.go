// Package tasksets manages task sets, their assignments and absences.
package tasksets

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
