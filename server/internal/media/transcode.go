package media

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"io"
	"time"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"walkround/server/api"
	"walkround/server/internal/apperror"
)

const (
	maxEdgePixels       = 2048
	thumbnailEdgePixels = 320
	jpegQuality         = 70

	// maxConcurrentDecodes bounds memory: the largest progressive JPEG takes about 80 MB to decode and rotate.
	maxConcurrentDecodes = 2
	decodeQueueTimeout   = 30 * time.Second
)

var (
	jpegSignature = []byte{0xFF, 0xD8, 0xFF}
	// decodeSlots is shared by the process, like the memory that it protects.
	decodeSlots = semaphore.NewWeighted(maxConcurrentDecodes)
)

// transcode writes file upright to full, and scaled down to thumbnail. Encoding the pixels again
// drops all metadata, GPS included, wherever in the file it was.
func transcode(ctx context.Context, file *io.SectionReader, full, thumbnail io.Writer) error {
	if err := checkHeader(file); err != nil {
		return err
	}
	queueContext, cancel := context.WithTimeout(ctx, decodeQueueTimeout)
	defer cancel()
	if err := decodeSlots.Acquire(queueContext, 1); err != nil {
		return apperror.Unavailable("photo decoder", err)
	}
	defer decodeSlots.Release(1)

	photo, err := imaging.Decode(io.NewSectionReader(file, 0, file.Size()), imaging.AutoOrientation(true))
	if err != nil {
		return newUnreadableError(err)
	}
	if err := imaging.Encode(full, photo, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return fmt.Errorf("encode photo: %w", err)
	}
	scaledPhoto := imaging.Fit(photo, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Linear)
	if err := imaging.Encode(thumbnail, scaledPhoto, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return fmt.Errorf("encode thumbnail: %w", err)
	}
	return nil
}

// checkHeader rejects a file by its format and dimensions, before any pixel is allocated.
func checkHeader(file *io.SectionReader) error {
	signature := make([]byte, len(jpegSignature))
	if _, err := file.ReadAt(signature, 0); err != nil || !bytes.Equal(signature, jpegSignature) {
		return apperror.New(api.ErrorCodePhotoNotJpeg, "file is not a JPEG")
	}
	config, err := jpeg.DecodeConfig(io.NewSectionReader(file, 0, file.Size()))
	switch {
	case err != nil:
		return newUnreadableError(err)
	case min(config.Width, config.Height) == 0:
		return apperror.New(api.ErrorCodePhotoUnreadable, "file has no pixels")
	case max(config.Width, config.Height) > maxEdgePixels:
		return apperror.New(api.ErrorCodePhotoTooManyPixels,
			"file is %d x %d px; the limit is %d px a side", config.Width, config.Height, maxEdgePixels)
	default:
		return nil
	}
}

func newUnreadableError(cause error) error {
	return apperror.New(api.ErrorCodePhotoUnreadable, "file is a truncated or corrupt JPEG: %v", cause)
}
