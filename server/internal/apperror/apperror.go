// Package apperror defines the errors that clients may see. Any other error is reported as internal.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"walkround/server/api"
)

// Error is a failure with a code from the API contract.
type Error struct {
	Code    api.ErrorCode
	Message string
	Fields  map[string]api.FieldError
	// Cause is logged and never sent to the client.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Message + ": " + e.Cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// New returns an error with code and a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NotFound reports a record that does not exist or is outside the caller's scope.
func NotFound(recordName string) error {
	return New(api.ErrorCodeNotFound, "%s not found", recordName)
}

// Unavailable reports that a backing service failed. Clients retry.
func Unavailable(serviceName string, cause error) error {
	return &Error{Code: api.ErrorCodeUnavailable, Message: serviceName + " is unavailable", Cause: cause}
}

// InvalidField reports one rejected field.
func InvalidField(field string, reason api.FieldError) error {
	return InvalidFields(map[string]api.FieldError{field: reason})
}

// InvalidFields reports rejected fields by path.
func InvalidFields(fields map[string]api.FieldError) error {
	descriptions := make([]string, 0, len(fields))
	for _, field := range slices.Sorted(maps.Keys(fields)) {
		descriptions = append(descriptions, fmt.Sprintf("%s: %s", field, fields[field]))
	}
	message := "invalid input (" + strings.Join(descriptions, ", ") + ")"
	return &Error{Code: api.ErrorCodeInvalidInput, Message: message, Fields: fields}
}

// FromLookup converts the error of a single-row query: no row becomes NotFound, and nil stays nil.
func FromLookup(err error, recordName string) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return NotFound(recordName)
	default:
		return fmt.Errorf("load %s: %w", recordName, err)
	}
}
