package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

const (
	orphanRetention   = 30 * 24 * time.Hour
	deletionBatchSize = 500
)

// MarkUserPhotosDeleted makes every photo of userID answer photo_removed, and schedules the deletion
// of their objects. The caller has locked the user's row in tx, which excludes a concurrent upload.
func MarkUserPhotosDeleted(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	err := tx.Exec(`
		WITH removed AS (
			UPDATE photos SET deleted_at = ? WHERE uploaded_by = ? AND deleted_at IS NULL RETURNING object_prefix, deleted_at
		)
		INSERT INTO object_deletions (object_prefix, due_at) SELECT * FROM removed ON CONFLICT DO NOTHING`,
		now, userID).Error
	if err != nil {
		return fmt.Errorf("mark photos of user %s deleted: %w", userID, err)
	}
	return nil
}

// DeleteOrphanedMedia deletes the uploads that no record refers to after 30 days, and then every
// object whose deletion is due. What the store does not confirm stays due for the next run.
func (s *Service) DeleteOrphanedMedia(ctx context.Context) error {
	if err := runBatches(ctx, s.deleteOrphanedRows); err != nil {
		return err
	}
	return runBatches(ctx, s.deleteDueObjects)
}

func runBatches(ctx context.Context, runBatch func(context.Context) (rowCount int, err error)) error {
	for {
		if rowCount, err := runBatch(ctx); err != nil || rowCount < deletionBatchSize {
			return err
		}
	}
}

func (s *Service) deleteOrphanedRows(ctx context.Context) (int, error) {
	now := s.Now()
	var photoKeys []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// References are read in a later statement, whose snapshot holds every attachment that preceded the lock.
		err := tx.Raw(
			"SELECT id FROM photos WHERE NOT is_retained AND created_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED",
			now.Add(-orphanRetention), deletionBatchSize,
		).Scan(&photoKeys).Error
		if err != nil {
			return err
		}
		err = tx.Exec(`
			WITH orphans AS (
				DELETE FROM photos WHERE id = ANY(CAST(? AS uuid[]))
					AND NOT EXISTS (SELECT FROM daily_tasks WHERE photo_key = photos.id)
					AND NOT EXISTS (SELECT FROM task_events WHERE photo_key = photos.id)
					AND NOT EXISTS (SELECT FROM issues WHERE photo_key = photos.id)
					AND NOT EXISTS (SELECT FROM issue_events WHERE photo_key = photos.id)
				RETURNING object_prefix
			)
			INSERT INTO object_deletions (object_prefix, due_at) SELECT object_prefix, ? FROM orphans ON CONFLICT DO NOTHING`,
			database.UUIDArray(photoKeys), now).Error
		if err != nil {
			return err
		}
		return tx.Exec("UPDATE photos SET is_retained = true WHERE id = ANY(CAST(? AS uuid[]))", database.UUIDArray(photoKeys)).Error
	})
	if err != nil {
		return 0, fmt.Errorf("delete orphaned photo rows: %w", err)
	}
	return len(photoKeys), nil
}

func (s *Service) deleteDueObjects(ctx context.Context) (int, error) {
	db := s.DB.WithContext(ctx)
	var deletions []model.ObjectDeletion
	if err := db.Where("due_at <= ?", s.Now()).Limit(deletionBatchSize).Find(&deletions).Error; err != nil {
		return 0, fmt.Errorf("list due object deletions: %w", err)
	}
	for _, deletion := range deletions {
		for _, size := range []api.PhotoSize{api.PhotoSizeFull, api.PhotoSizeThumbnail} {
			if err := s.Store.Delete(ctx, getObjectKey(deletion.ObjectPrefix, size)); err != nil {
				return 0, err
			}
		}
		if err := unscheduleDeletion(db, deletion.ObjectPrefix); err != nil {
			return 0, err
		}
	}
	return len(deletions), nil
}

func unscheduleDeletion(db *gorm.DB, objectPrefix string) error {
	if err := db.Exec("DELETE FROM object_deletions WHERE object_prefix = ?", objectPrefix).Error; err != nil {
		return fmt.Errorf("unschedule deletion of %q: %w", objectPrefix, err)
	}
	return nil
}
