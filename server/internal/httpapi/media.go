package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"walkround/server/api"
)

// photoCacheControl lets only the caller's device keep a photo, whose bytes never change.
const photoCacheControl = "private, max-age=31536000, immutable"

func (h *Handlers) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	requestContext, actor := getCaller(ctx)
	photo, err := h.Media.UploadPhoto(requestContext, actor, request.Body)
	if err != nil {
		// To reuse the connection, net/http would wait for more of the body before it replies.
		ctx.(*gin.Context).Header("Connection", "close")
	}
	return api.UploadPhoto200JSONResponse(photo), err
}

func (h *Handlers) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	size := api.PhotoSizeFull
	if request.Params.Size != nil {
		size = *request.Params.Size
	}
	object, err := h.Media.OpenPhoto(ctx, actor, request.PhotoKey, size)
	return api.GetPhoto200ImageJpegResponse{
		Body:          object.Body,
		ContentLength: object.ByteCount,
		Headers:       api.GetPhoto200ResponseHeaders{CacheControl: photoCacheControl},
	}, err
}
