package demo

import (
	"bytes"
	"embed"
	"io"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/media"
)

//go:embed photos/*.jpg
var photoFiles embed.FS

type userPhoto struct {
	userID    uuid.UUID
	photoName string
}

// getPhotoKey uploads a drawn photo once for each user, which keeps seeding quick. It returns nil for "".
func (s *seeder) getPhotoKey(actor access.Actor, photoName string) (*uuid.UUID, error) {
	if photoName == "" {
		return nil, nil
	}
	cacheKey := userPhoto{actor.UserID, photoName}
	if photoKey, isUploaded := s.photoKeys[cacheKey]; isUploaded {
		return &photoKey, nil
	}
	data, err := photoFiles.ReadFile("photos/" + photoName + ".jpg")
	if err != nil {
		return nil, err
	}
	photoKey := uuid.New()
	s.photoKeys[cacheKey] = photoKey
	return &photoKey, s.services.Media.StorePhoto(s.ctx, actor, media.Upload{
		PhotoKey: photoKey, Source: api.PhotoSourceCamera, File: io.NewSectionReader(bytes.NewReader(data), 0, int64(len(data))),
	})
}
