package progress

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/database"
	"walkround/server/internal/paging"
	"walkround/server/internal/tasks"
)

// selectAbsenceKindSQL gives the absence of the row named employee. A personal absence takes precedence.
const selectAbsenceKindSQL = `(
	SELECT CASE WHEN absence.user_id IS NULL THEN 'closed' ELSE 'away' END
	FROM absences absence
	WHERE (absence.user_id = employee.id OR absence.centre_id = employee.centre_id)
		AND employee.date BETWEEN absence.start_date AND absence.end_date AND absence.cancelled_at IS NULL
	ORDER BY absence.user_id NULLS LAST
	LIMIT 1) AS absence_kind`

type employeeRow struct {
	api.EmployeeProgress
	Key employeeKey `gorm:"embedded"`
}

// ListEmployees returns a page of the active staff in view, and of anyone else who had tasks there on the date.
func (s *Service) ListEmployees(ctx context.Context, actor access.Actor, params api.ListEmployeesParams) (api.EmployeeList, error) {
	page, err := paging.Parse[employeeKey](params.Cursor, params.Limit)
	if err != nil {
		return api.EmployeeList{}, err
	}
	db := s.DB.WithContext(ctx)
	view, err := resolveView(db, actor, params.CentreID, params.Date, s.Now())
	if err != nil {
		return api.EmployeeList{}, err
	}

	sort := newEmployeeSort(params.Sort, params.Order)
	var rows []employeeRow
	err = db.Raw(`
		SELECT employee.*, `+selectAbsenceKindSQL+`
		FROM (SELECT * FROM (SELECT *, ? FROM ( ? ) totals WHERE ?) keyed WHERE ? ORDER BY ? LIMIT ?) employee
		ORDER BY ?`,
		sort.selectKey(), selectEmployeeTotals(view), matchName(params.Search),
		sort.matchAfter(page.After), sort.orderByKey(), page.QueryLimit(), sort.orderByKey()).Scan(&rows).Error
	if err != nil {
		return api.EmployeeList{}, fmt.Errorf("list employee progress: %w", err)
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row employeeRow) employeeKey { return row.Key })
	if err != nil {
		return api.EmployeeList{}, err
	}

	list := api.EmployeeList{Items: make([]api.EmployeeProgress, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.EmployeeProgress
		setCounts(&list.Items[index], row.DoneCount, row.TotalCount)
	}
	err = db.Raw("SELECT count(DISTINCT user_id) FROM ( ? ) worked", selectWorkedRows(view)).Scan(&list.WorkingCount).Error
	if err != nil {
		return api.EmployeeList{}, fmt.Errorf("count working employees: %w", err)
	}
	return list, nil
}

func setCounts(employee *api.EmployeeProgress, doneCount, totalCount int) {
	employee.DoneCount, employee.TotalCount, employee.PendingCount = doneCount, totalCount, totalCount-doneCount
	employee.CompletionPercent = tasks.GetCompletionPercent(doneCount, totalCount)
}

// matchName returns the condition that display_name contains every word of search, in any order.
func matchName(search *string) clause.Expr {
	condition := gorm.Expr("true")
	if search != nil {
		for word := range strings.FieldsSeq(*search) {
			condition.SQL += " AND display_name ILIKE ?"
			condition.Vars = append(condition.Vars, database.BuildContainsPattern(word))
		}
	}
	return condition
}

// selectWorkedRows returns a query for the daily_progress rows in view. Each holds at least one task.
func selectWorkedRows(view view) clause.Expr {
	return gorm.Expr(`
		SELECT user_id, centre_id, date, done_count, total_count
		FROM ? JOIN daily_progress USING (centre_id, date)
		WHERE date <= day.today`, view.buildDayTable())
}

// selectEmployeeTotals returns a query with one row for each person in view. Someone who moved during the
// day is summed over the centres in view, and is listed at the centre that holds their pending tasks.
func selectEmployeeTotals(view view) clause.Expr {
	return gorm.Expr(`
		SELECT users.id, users.display_name, person.centre_id, centres.name AS centre_name,
			person.date, person.done_count, person.total_count
		FROM (
			SELECT DISTINCT ON (user_id) user_id, centre_id, date,
				sum(done_count) OVER (PARTITION BY user_id) AS done_count,
				sum(total_count) OVER (PARTITION BY user_id) AS total_count
			FROM (
				?
				UNION ALL
				SELECT user_id, centre_id, date, 0, 0 FROM ? JOIN centre_members USING (centre_id)
			) entry
			ORDER BY user_id, entry.total_count - entry.done_count DESC, entry.total_count DESC, centre_id
		) person
		JOIN users ON users.id = person.user_id
		JOIN centres ON centres.id = person.centre_id
		WHERE person.total_count > 0 OR (users.role = 'staff' AND users.active)`,
		selectWorkedRows(view), view.buildDayTable())
}
