// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"walkround/server/api"
	"walkround/server/internal/apperror"
)

const defaultLimit = 50

// Page is a request for the rows after a sort key of type Key.
type Page[Key any] struct {
	// After is nil for the first page.
	After *Key
	limit int
}

// Parse decodes the cursor and limit query parameters.
func Parse[Key any](cursor *string, limit *int) (Page[Key], error) {
	page := Page[Key]{limit: defaultLimit}
	if limit != nil {
		page.limit = *limit
	}
	if cursor == nil {
		return page, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL rejects NUL in text.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &page.After) != nil {
		return page, apperror.InvalidField("cursor", api.FieldErrorInvalid)
	}
	return page, nil
}

// QueryLimit returns the number of rows to select: one more than the page holds.
func (p Page[Key]) QueryLimit() int { return p.limit + 1 }

// Trim cuts rows to the page size, and returns the next cursor or nil on the last page.
func Trim[Key, Row any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= page.limit {
		return rows, nil, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[page.limit-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:page.limit], new(base64.RawURLEncoding.EncodeToString(encodedKey)), nil
}
