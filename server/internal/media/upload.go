package media

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"mime/multipart"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/model"
)

const (
	// MaxActiveUploads bounds the disk space that an instance's spooled uploads take, to about 1 GB.
	MaxActiveUploads = 200
	// abandonedUploadDelay exceeds the longest time that storing a photo can take.
	abandonedUploadDelay = time.Hour
)

// Upload is a received photo.
type Upload struct {
	PhotoKey uuid.UUID
	Source   api.PhotoSource
	File     *io.SectionReader
}

// UploadPhoto spools the photo in form to disk and stores it.
func (s *Service) UploadPhoto(ctx context.Context, actor access.Actor, form *multipart.Reader) (api.UploadedPhoto, error) {
	defer s.activeUploadCount.Add(-1)
	if s.activeUploadCount.Add(1) > MaxActiveUploads {
		return api.UploadedPhoto{}, apperror.New(api.ErrorCodeUnavailable, "%d uploads are in progress", MaxActiveUploads)
	}
	spool, err := createSpoolFile()
	if err != nil {
		return api.UploadedPhoto{}, err
	}
	defer spool.remove()

	upload, err := readUploadForm(ctx, form, spool)
	if err != nil {
		return api.UploadedPhoto{}, err
	}
	return api.UploadedPhoto{PhotoKey: upload.PhotoKey}, s.StorePhoto(ctx, actor, upload)
}

// StorePhoto validates upload and stores it with a thumbnail. A replay changes nothing.
func (s *Service) StorePhoto(ctx context.Context, actor access.Actor, upload Upload) error {
	db := s.DB.WithContext(ctx)
	if isReplay, err := checkReplay(db, actor, upload.PhotoKey); isReplay || err != nil {
		return err
	}
	full, err := createSpoolFile()
	if err != nil {
		return err
	}
	defer full.remove()
	var thumbnail bytes.Buffer
	if err := transcode(ctx, upload.File, full, &thumbnail); err != nil {
		return err
	}

	photo := model.Photo{
		ID: upload.PhotoKey, OrganisationID: actor.OrganisationID, UploadedBy: actor.UserID,
		Source: upload.Source, CreatedAt: s.Now(),
		// Each attempt has its own prefix, so a concurrent attempt cannot overwrite a stored photo.
		ObjectPrefix: fmt.Sprintf("%s/%s/%s", actor.OrganisationID, upload.PhotoKey, uuid.New()),
	}
	// The deletion is scheduled first and cancelled with the insert, so no failure leaks an object.
	deletion := model.ObjectDeletion{ObjectPrefix: photo.ObjectPrefix, DueAt: photo.CreatedAt.Add(abandonedUploadDelay)}
	if err := db.Create(&deletion).Error; err != nil {
		return fmt.Errorf("schedule deletion of %q: %w", photo.ObjectPrefix, err)
	}
	for size, body := range map[api.PhotoSize]io.ReadSeeker{
		api.PhotoSizeFull:      full.newReader(),
		api.PhotoSizeThumbnail: bytes.NewReader(thumbnail.Bytes()),
	} {
		if err := s.Store.Put(ctx, getObjectKey(photo.ObjectPrefix, size), "image/jpeg", body); err != nil {
			return apperror.Unavailable("object store", err)
		}
	}
	return db.Transaction(func(tx *gorm.DB) error { return insertPhoto(tx, actor, photo) })
}

func insertPhoto(tx *gorm.DB, actor access.Actor, photo model.Photo) error {
	// The lock orders the insert before or after an erasure of the user, which must cover every photo.
	activeUser := tx.Exec("SELECT 1 FROM users WHERE id = ? AND active FOR SHARE", actor.UserID)
	if activeUser.Error != nil {
		return fmt.Errorf("lock user %s: %w", actor.UserID, activeUser.Error)
	}
	if activeUser.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeAccessRemoved, "the user was disabled during the upload")
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&photo)
	if result.Error != nil {
		return fmt.Errorf("insert photo %s: %w", photo.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		_, err := checkReplay(tx, actor, photo.ID)
		return err
	}
	return unscheduleDeletion(tx, photo.ObjectPrefix)
}

// checkReplay reports whether the actor has stored photoKey, and returns client_id_conflict if another user has.
func checkReplay(db *gorm.DB, actor access.Actor, photoKey uuid.UUID) (isReplay bool, err error) {
	var photo model.Photo
	result := db.Where("id = ?", photoKey).Find(&photo)
	switch {
	case result.Error != nil:
		return false, fmt.Errorf("load photo %s: %w", photoKey, result.Error)
	case result.RowsAffected == 0:
		return false, nil
	case photo.UploadedBy != actor.UserID:
		return false, apperror.New(api.ErrorCodeClientIDConflict, "clientId is already used by another upload")
	default:
		return true, nil
	}
}
