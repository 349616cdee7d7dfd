package httpapi

import (
	"context"
	"database/sql"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/database"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidCredentials:       http.StatusUnauthorized,
	api.ErrorCodeTemporaryPasswordExpired: http.StatusUnauthorized,
	api.ErrorCodeUnauthenticated:          http.StatusUnauthorized,
	api.ErrorCodeAccessRemoved:            http.StatusForbidden,
	api.ErrorCodePasswordChangeRequired:   http.StatusForbidden,
	api.ErrorCodeForbidden:                http.StatusForbidden,
	api.ErrorCodeTaskSetAssignedElsewhere: http.StatusForbidden,
	api.ErrorCodeNotFound:                 http.StatusNotFound,
	api.ErrorCodeClientIDConflict:         http.StatusConflict,
	api.ErrorCodeStaleStatus:              http.StatusConflict,
	api.ErrorCodeVersionConflict:          http.StatusConflict,
	api.ErrorCodeLastAdmin:                http.StatusConflict,
	api.ErrorCodeCentreHasStaff:           http.StatusConflict,
	api.ErrorCodePhotoRemoved:             http.StatusGone,
	api.ErrorCodeBodyTooLarge:             http.StatusRequestEntityTooLarge,
	api.ErrorCodePhotoTooLarge:            http.StatusRequestEntityTooLarge,
	api.ErrorCodeInvalidInput:             http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidResetCode:         http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidTransition:        http.StatusUnprocessableEntity,
	api.ErrorCodeOutsideTaskDate:          http.StatusUnprocessableEntity,
	api.ErrorCodePhotoRequired:            http.StatusUnprocessableEntity,
	api.ErrorCodePhotoMissing:             http.StatusUnprocessableEntity,
	api.ErrorCodePhotoNotJpeg:             http.StatusUnprocessableEntity,
	api.ErrorCodePhotoUnreadable:          http.StatusUnprocessableEntity,
	api.ErrorCodePhotoTooManyPixels:       http.StatusUnprocessableEntity,
	api.ErrorCodeTooManyAttempts:          http.StatusTooManyRequests,
	api.ErrorCodeInternalError:            http.StatusInternalServerError,
	api.ErrorCodeUnavailable:              http.StatusServiceUnavailable,
}

// writeError ends the request with err. The text of an unexpected error goes only to the log.
func writeError(c *gin.Context, err error) {
	appError := toAppError(err)
	status := statusByCode[appError.Code]
	// A request that the client abandoned fails with a cancelled context, which is not a server fault.
	if status >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		// Dropping the connection keeps a client from taking a partial body for a whole one.
		panic(http.ErrAbortHandler)
	}
	header := c.Writer.Header()
	header.Del("Content-Type")
	header.Del("Content-Length")
	header.Set("Cache-Control", "no-store")
	c.AbortWithStatusJSON(status, api.APIError{Code: appError.Code, Message: appError.Message, Fields: appError.Fields})
}

func toAppError(err error) *apperror.Error {
	var appError *apperror.Error
	switch {
	case errors.As(err, &appError):
		return appError
	// database/sql ends a transaction when its context is cancelled, and a later commit gets ErrTxDone.
	case database.IsUnavailable(err), errors.Is(err, context.Canceled), errors.Is(err, sql.ErrTxDone):
		return &apperror.Error{Code: api.ErrorCodeUnavailable, Message: "database is unavailable"}
	default:
		return &apperror.Error{Code: api.ErrorCodeInternalError, Message: "internal error"}
	}
}

// writeBindingError reports a request that the generated code cannot bind. The error text names the parameter.
func writeBindingError(c *gin.Context, err error) {
	writeError(c, apperror.New(api.ErrorCodeInvalidInput, "%v", err))
}
