// Package media stores and serves photos.
package media

import (
	"sync/atomic"
	"time"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/objectstore"
)

// Service implements the package's operations.
type Service struct {
	DB    *gorm.DB
	Now   func() time.Time
	Store *objectstore.Store

	activeUploadCount atomic.Int64
}

func getObjectKey(objectPrefix string, size api.PhotoSize) string {
	return objectPrefix + "-" + string(size) + ".jpg"
}
