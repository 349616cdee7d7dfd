// Package input normalises and validates what clients send, beyond the types in the contract.
package input

import (
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apperror"
)

// Text limits, in Unicode code points.
const (
	MaxShortText = 80
	MaxLongText  = 500
)

// Validator collects field errors, so that one reply names all of them. The zero value is ready.
type Validator struct {
	fields map[string]api.FieldError
}

// Reject records reason for field.
func (v *Validator) Reject(field string, reason api.FieldError) {
	if v.fields == nil {
		v.fields = map[string]api.FieldError{}
	}
	v.fields[field] = reason
}

// RequireText returns value trimmed, and rejects it if it is blank or longer than maxLength.
func (v *Validator) RequireText(field, value string, maxLength int) string {
	text := v.AllowText(field, &value, maxLength)
	if text == "" {
		v.Reject(field, api.FieldErrorRequired)
	}
	return text
}

// AllowText returns value trimmed, or "" for nil, and rejects it if it is longer than maxLength.
func (v *Validator) AllowText(field string, value *string, maxLength int) string {
	if value == nil {
		return ""
	}
	text := strings.TrimSpace(*value)
	if utf8.RuneCountInString(text) > maxLength {
		v.Reject(field, api.FieldErrorTooLong)
	}
	return text
}

// Err returns an invalid_input error that names every rejected field, or nil.
func (v *Validator) Err() error {
	if len(v.fields) == 0 {
		return nil
	}
	return apperror.InvalidFields(v.fields)
}

// CapActionTime returns a device timestamp at millisecond precision, no later than now.
func CapActionTime(actionTime, now time.Time) time.Time {
	if actionTime.After(now) {
		actionTime = now
	}
	return actionTime.Truncate(time.Millisecond)
}

// NormaliseIDs returns the distinct ids in PostgreSQL's order.
func NormaliseIDs(ids []uuid.UUID) []uuid.UUID {
	return slices.Compact(slices.SortedFunc(slices.Values(ids), func(left, right uuid.UUID) int {
		return slices.Compare(left[:], right[:])
	}))
}
