package progress

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
)

// employeeKey is a row's position in the list. Every sort orders by all four fields, and leaves
// constant the one of SortNumber and SortText that it does not use.
type employeeKey struct {
	SortNumber float64   `json:"number"`
	SortText   string    `json:"text"`
	SortName   string    `json:"name"`
	SortID     uuid.UUID `json:"id"`
}

type employeeSort struct {
	numberExpression string
	textExpression   string
	isTextDescending bool
}

var (
	numberExpressionsBySort = map[api.EmployeeSort]string{
		api.EmployeeSortCompletion: "CAST(done_count AS float8) / total_count",
		api.EmployeeSortDone:       "done_count",
		api.EmployeeSortPending:    "total_count - done_count",
	}
	textExpressionsBySort = map[api.EmployeeSort]string{
		api.EmployeeSortName:   "lower(display_name)",
		api.EmployeeSortCentre: "lower(centre_name)",
	}
)

// newEmployeeSort defaults to the lowest completion first.
func newEmployeeSort(requestedSort *api.EmployeeSort, order *api.SortOrder) employeeSort {
	sort := api.EmployeeSortCompletion
	if requestedSort != nil {
		sort = *requestedSort
	}
	isDescending := order != nil && *order == api.SortOrderDesc
	if expression, isText := textExpressionsBySort[sort]; isText {
		return employeeSort{numberExpression: "0", textExpression: expression, isTextDescending: isDescending}
	}

	sign := 1
	if isDescending {
		sign = -1
	}
	// People with no tasks get a number above any count, so they come last in both orders.
	expression := fmt.Sprintf("CASE WHEN total_count = 0 THEN 1e9 ELSE %d * (%s) END", sign, numberExpressionsBySort[sort])
	return employeeSort{numberExpression: expression, textExpression: "''"}
}

func (s employeeSort) selectKey() clause.Expr {
	return gorm.Expr(fmt.Sprintf(
		"CAST(%s AS float8) AS sort_number, CAST(%s AS text) AS sort_text, lower(display_name) AS sort_name, id AS sort_id",
		s.numberExpression, s.textExpression))
}

func (s employeeSort) orderByKey() clause.Expr {
	if s.isTextDescending {
		return gorm.Expr("sort_text DESC, sort_name, sort_id")
	}
	return gorm.Expr("sort_number, sort_text, sort_name, sort_id")
}

// matchAfter returns the condition that a row follows key. A nil key matches every row.
func (s employeeSort) matchAfter(key *employeeKey) clause.Expr {
	switch {
	case key == nil:
		return gorm.Expr("true")
	case s.isTextDescending:
		return gorm.Expr("(sort_text < ? OR (sort_text = ? AND (sort_name, sort_id) > ( ?, ? )))",
			key.SortText, key.SortText, key.SortName, key.SortID)
	default:
		return gorm.Expr("(sort_number, sort_text, sort_name, sort_id) > ( ?, ?, ?, ? )",
			key.SortNumber, key.SortText, key.SortName, key.SortID)
	}
}
