package tasks

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/internal/database"
)

// LockOrganisation serialises the edits that affect an organisation's checklists: changes to people,
// centres, task sets, assignments and absences. Without it, two edits can each miss the other's
// rows. It must be the first lock of tx; the lock order is organisation, centres, users.
func LockOrganisation(tx *gorm.DB, organisationID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM organisations WHERE id = ? FOR NO KEY UPDATE", organisationID).Error; err != nil {
		return fmt.Errorf("lock organisation %s: %w", organisationID, err)
	}
	return nil
}

// lockUsers precedes every write to the users' daily_tasks and daily_progress rows.
// The id order prevents deadlocks, and the lock mode lets foreign key checks through.
func lockUsers(tx *gorm.DB, userIDs database.UUIDArray) error {
	err := tx.Exec("SELECT FROM users WHERE id = ANY(CAST(? AS uuid[])) ORDER BY id FOR NO KEY UPDATE", userIDs).Error
	if err != nil {
		return fmt.Errorf("lock %d users: %w", len(userIDs), err)
	}
	return nil
}
