package media

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/input"
)

const (
	// MaxPhotoBytes is the size limit of an uploaded file.
	MaxPhotoBytes = 5 << 20
	maxFieldBytes = 64
)

// readUploadForm returns the form's fields and writes its file to spool. The parts may come in any order.
func readUploadForm(ctx context.Context, form *multipart.Reader, spool *spoolFile) (Upload, error) {
	fields := map[string]string{}
	for {
		part, err := form.NextPart()
		// A wrapped io.EOF is a form with no closing boundary.
		if err == io.EOF && ctx.Err() == nil { //nolint:errorlint // See above.
			return parseUploadFields(fields, spool)
		}
		if err == nil {
			err = readPart(part, fields, spool)
		}
		if err != nil {
			return Upload{}, convertFormError(ctx, err)
		}
	}
}

func readPart(part *multipart.Part, fields map[string]string, spool *spoolFile) error {
	name := part.FormName()
	if _, isRepeated := fields[name]; isRepeated {
		return apperror.InvalidField(name, api.FieldErrorInvalid)
	}
	switch name {
	case "clientId", "photoSource":
		value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
		fields[name] = string(value)
		return err
	case "file":
		fields[name] = part.FileName()
		byteCount, err := io.Copy(spool, io.LimitReader(part, MaxPhotoBytes+1))
		if byteCount > MaxPhotoBytes {
			return newTooLargeError()
		}
		return err
	default:
		return nil
	}
}

func parseUploadFields(fields map[string]string, spool *spoolFile) (Upload, error) {
	var validator input.Validator
	clientID, err := uuid.Parse(fields["clientId"])
	if err != nil || clientID == uuid.Nil {
		validator.Reject("clientId", api.FieldErrorInvalid)
	}
	source := api.PhotoSource(fields["photoSource"])
	if !source.Valid() {
		validator.Reject("photoSource", api.FieldErrorInvalid)
	}
	for _, name := range []string{"clientId", "photoSource", "file"} {
		if _, isPresent := fields[name]; !isPresent {
			validator.Reject(name, api.FieldErrorRequired)
		}
	}
	return Upload{PhotoKey: clientID, Source: source, File: spool.newReader()}, validator.Err()
}

func convertFormError(ctx context.Context, err error) error {
	if _, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newTooLargeError()
	}
	// net/http cancels ctx when a read from the connection fails or times out. A 4xx for such an
	// incomplete body would make the client mark its queued photo as failed.
	if ctx.Err() != nil || errors.Is(err, io.ErrUnexpectedEOF) {
		return apperror.Unavailable("request body", err)
	}
	return apperror.New(api.ErrorCodeInvalidInput, "body is not a valid multipart form")
}

func newTooLargeError() error {
	return apperror.New(api.ErrorCodePhotoTooLarge, "file exceeds %d bytes", MaxPhotoBytes)
}
