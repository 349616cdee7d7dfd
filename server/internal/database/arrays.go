package database

import (
	"database/sql/driver"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray is one uuid[] parameter or column. GORM expands a plain slice into a parameter for each element.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) { return formatArray(a, uuid.UUID.String), nil }

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) (err error) {
	*a, err = parseArray(source, uuid.Parse)
	return err
}

// IntArray is one integer[] parameter or column.
type IntArray []int

// Value implements driver.Valuer.
func (a IntArray) Value() (driver.Value, error) { return formatArray(a, strconv.Itoa), nil }

// Scan implements sql.Scanner.
func (a *IntArray) Scan(source any) (err error) {
	*a, err = parseArray(source, strconv.Atoi)
	return err
}

func formatArray[T any](elements []T, formatElement func(T) string) string {
	texts := make([]string, len(elements))
	for index, element := range elements {
		texts[index] = formatElement(element)
	}
	return "{" + strings.Join(texts, ",") + "}"
}

func parseArray[T any](source any, parseElement func(string) (T, error)) ([]T, error) {
	literal, isText := source.(string)
	if !isText && source != nil {
		return nil, fmt.Errorf("scan array: unsupported source type %T", source)
	}
	elements := []T{}
	for text := range strings.FieldsFuncSeq(literal, func(r rune) bool { return strings.ContainsRune("{,}", r) }) {
		element, err := parseElement(text)
		if err != nil {
			return nil, fmt.Errorf("scan array element %q: %w", text, err)
		}
		elements = append(elements, element)
	}
	return elements, nil
}
