// Package reports summarises and exports records over a range of dates.
package reports

import (
	"sync/atomic"
	"time"

	"gorm.io/gorm"
)

// Service implements the package's operations.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time

	activeExportCount atomic.Int64
}
