package access

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// formerCentreGracePeriod limits how long after a move a client-supplied action time extends the scope.
const formerCentreGracePeriod = 30 * 24 * time.Hour

// IncludeFormerCentres returns actor with the centres that they left after actionTime added to their
// scope. Use it for a write that a phone can queue, so that a move loses no work.
func IncludeFormerCentres(db *gorm.DB, actor Actor, actionTime, now time.Time) (Actor, error) {
	var formerCentreIDs []uuid.UUID
	err := db.Raw(
		"SELECT centre_id FROM former_centre_members WHERE user_id = ? AND left_at > ? AND left_at > ?",
		actor.UserID, actionTime, now.Add(-formerCentreGracePeriod),
	).Scan(&formerCentreIDs).Error
	if err != nil {
		return Actor{}, fmt.Errorf("list former centres of user %s: %w", actor.UserID, err)
	}
	actor.CentreIDs = slices.Concat(actor.CentreIDs, formerCentreIDs)
	return actor, nil
}
