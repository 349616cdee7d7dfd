package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/model"
	"walkround/server/internal/objectstore"
)

// OpenPhoto opens a photo for its uploader, or for an actor who may see a record that refers to it.
func (s *Service) OpenPhoto(ctx context.Context, actor access.Actor, photoKey uuid.UUID, size api.PhotoSize) (objectstore.Object, error) {
	var photo model.Photo
	taskScope, issueScope := actor.TaskScope("t"), actor.CentreScope("i.centre_id")
	err := s.DB.WithContext(ctx).
		Where("id = ? AND organisation_id = ?", photoKey, actor.OrganisationID).
		Where(`uploaded_by = ?
			OR EXISTS (SELECT FROM daily_tasks t WHERE t.photo_key = photos.id AND ?)
			OR EXISTS (SELECT FROM task_events e JOIN daily_tasks t ON t.id = e.task_id WHERE e.photo_key = photos.id AND ?)
			OR EXISTS (SELECT FROM issues i WHERE i.photo_key = photos.id AND ?)
			OR EXISTS (SELECT FROM issue_events e JOIN issues i ON i.id = e.issue_id WHERE e.photo_key = photos.id AND ?)`,
			actor.UserID, taskScope, taskScope, issueScope, issueScope).
		Take(&photo).Error
	if err != nil {
		return objectstore.Object{}, apperror.FromLookup(err, "photo")
	}
	if photo.DeletedAt != nil {
		return objectstore.Object{}, apperror.New(api.ErrorCodePhotoRemoved, "photo %s was removed", photoKey)
	}

	object, err := s.Store.Get(ctx, getObjectKey(photo.ObjectPrefix, size))
	if errors.Is(err, objectstore.ErrNotFound) {
		return object, apperror.NotFound("photo object")
	}
	if err != nil {
		return object, apperror.Unavailable("object store", err)
	}
	return object, nil
}

// RequireOwnPhoto returns photo_missing unless the actor uploaded photoKey. It locks the row
// until tx ends, so the orphan job cannot delete a photo that is being attached.
func RequireOwnPhoto(tx *gorm.DB, actor access.Actor, photoKey uuid.UUID) error {
	result := tx.Exec(
		"SELECT 1 FROM photos WHERE id = ? AND uploaded_by = ? AND deleted_at IS NULL FOR KEY SHARE",
		photoKey, actor.UserID,
	)
	if result.Error != nil {
		return fmt.Errorf("lock photo %s: %w", photoKey, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodePhotoMissing, "photoKey %s is not a stored photo of the caller's", photoKey)
	}
	return nil
}
