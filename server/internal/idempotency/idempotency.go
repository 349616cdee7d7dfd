// Package idempotency recognises replays of a write by its clientId.
package idempotency

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/apperror"
)

// Claim records clientID for userID in tx, and reports whether the write is a replay.
// A concurrent call with the same values waits until tx ends.
func Claim(tx *gorm.DB, userID, clientID uuid.UUID) (isReplay bool, err error) {
	result := tx.Exec(
		"INSERT INTO write_receipts (user_id, client_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
		userID, clientID,
	)
	if result.Error != nil {
		return false, fmt.Errorf("claim clientId %s: %w", clientID, result.Error)
	}
	return result.RowsAffected == 0, nil
}

// Insert inserts row, whose id is a clientId. Call it after Claim found no replay: an existing id
// then belongs to another caller's write, and is reported as client_id_conflict.
func Insert(tx *gorm.DB, row any) error {
	onIDConflict := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}
	result := tx.Clauses(onIDConflict).Create(row)
	if result.Error != nil {
		return fmt.Errorf("insert %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeClientIDConflict, "clientId is already used by another write")
	}
	return nil
}
