// Package media stores and serves photos.
package media

import (
	"time"

	"gorm.io/gorm"

	"walkround/server/internal/eventstream"
	"walkround/server/internal/objectstore"
)

// Service implements the package's operations.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Events *eventstream.Broker
	Store  *objectstore.Store
}
