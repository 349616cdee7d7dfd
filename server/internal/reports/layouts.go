package reports

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/tasks"
)

// layout defines the CSV file of one record type.
type layout struct {
	// buildSource returns a FROM item with exactly one row for each record in the scope.
	buildSource func(scope) clause.Expr
	// joins adds the tables that columns need. It neither adds nor removes rows.
	joins   string
	columns []column
	// timezoneExpression gives the zone of the row's timestamps, which is also the last column.
	timezoneExpression string
	order              string
	// daysPerQuery bounds the rows that PostgreSQL sorts before the next bytes are sent.
	daysPerQuery int
}

type column struct {
	header string
	// expression is SQL of type text, boolean or timestamptz.
	expression string
}

// formatEnum returns SQL that turns a value such as common_areas into "Common areas".
func formatEnum(expression string) string {
	return fmt.Sprintf("upper(left(%[1]s, 1)) || replace(substr(%[1]s, 2), '_', ' ')", expression)
}

var layoutsByRecordType = map[api.RecordType]layout{
	api.RecordTypeTasks: {
		buildSource: func(s scope) clause.Expr {
			return gorm.Expr(`centre_days day JOIN daily_tasks task
				ON task.centre_id = day.centre_id AND task.date = day.date AND ? AND task.date BETWEEN ? AND ?`,
				s.matchStartedDays(), s.startDate, s.endDate)
		},
		joins: `JOIN centres centre ON centre.id = task.centre_id
			JOIN users employee ON employee.id = task.user_id
			LEFT JOIN photos photo ON photo.id = task.photo_key AND photo.deleted_at IS NULL`,
		columns: []column{
			{"Date", "to_char(task.date, 'YYYY-MM-DD')"},
			{"Centre", "centre.name"},
			{"Employee", "employee.display_name"},
			{"Area", formatEnum("task.area")},
			{"Task", "task.title"},
			{"Status", "CASE WHEN task.completed_at IS NULL THEN 'Pending' ELSE 'Done' END"},
			{"Completed at", "task.completed_at"},
			{"Synced at", "CASE WHEN task.completed_at IS NOT NULL THEN task.received_at END"},
			{"Photo", "photo.id IS NOT NULL"},
			{"Photo source", formatEnum("photo.source")},
			{"Removed", "task.removed_at IS NOT NULL"},
			{"Away", "task.excused"},
			{"Counted in totals", tasks.CountedCondition},
		},
		timezoneExpression: "day.timezone",
		order:              "centre.name, employee.display_name, task.user_id, task.sort_order, task.id",
		daysPerQuery:       1,
	},
	api.RecordTypeIssues: {
		buildSource: func(s scope) clause.Expr {
			return gorm.Expr(`? JOIN issues issue ON issue.centre_id = period.centre_id
				AND issue.raised_at >= period.starts_at AND issue.raised_at < period.ends_at`, s.buildPeriodTable())
		},
		joins: `JOIN centres centre ON centre.id = issue.centre_id
			JOIN users raiser ON raiser.id = issue.raised_by
			LEFT JOIN users assignee ON assignee.id = issue.assignee_id
			LEFT JOIN photos photo ON photo.id = issue.photo_key AND photo.deleted_at IS NULL`,
		columns: []column{
			{"Raised at", "issue.raised_at"},
			{"Centre", "centre.name"},
			{"Area", formatEnum("issue.area")},
			{"Title", "issue.title"},
			{"Note", "issue.note"},
			{"Photo", "photo.id IS NOT NULL"},
			{"Status", formatEnum("issue.status")},
			{"Raised by", "raiser.display_name"},
			{"Assigned to", "assignee.display_name"},
			{"Resolved at", "issue.resolved_at"},
			{"Resolution note", "issue.resolution_note"},
		},
		timezoneExpression: "centre.timezone",
		order:              "issue.raised_at, issue.id",
		daysPerQuery:       maxRangeDays,
	},
	api.RecordTypeVisitors: {
		buildSource: func(s scope) clause.Expr {
			return gorm.Expr(`? JOIN visitors visitor ON visitor.centre_id = period.centre_id
				AND visitor.date BETWEEN ? AND ?`, s.buildPeriodTable(), s.startDate, s.endDate)
		},
		joins: `JOIN centres centre ON centre.id = visitor.centre_id
			JOIN users author ON author.id = visitor.logged_by`,
		columns: []column{
			{"Date", "to_char(visitor.date, 'YYYY-MM-DD')"},
			{"Centre", "centre.name"},
			{"Name", "visitor.name"},
			{"Company", "visitor.company"},
			{"Host", "visitor.host"},
			{"Purpose", "visitor.purpose"},
			{"Time in", "visitor.time_in"},
			{"Time out", "visitor.time_out"},
			{"Logged by", "author.display_name"},
		},
		timezoneExpression: "centre.timezone",
		order:              "visitor.date, visitor.time_in, visitor.id",
		daysPerQuery:       31,
	},
	api.RecordTypeServiceRequests: {
		buildSource: func(s scope) clause.Expr {
			return gorm.Expr(`? JOIN service_requests request ON request.centre_id = period.centre_id
				AND request.created_at >= period.starts_at AND request.created_at < period.ends_at`, s.buildPeriodTable())
		},
		joins: `JOIN centres centre ON centre.id = request.centre_id
			JOIN users author ON author.id = request.created_by`,
		columns: []column{
			{"Created at", "request.created_at"},
			{"Centre", "centre.name"},
			{"Requester", "request.requester"},
			{"Category", formatEnum("request.category")},
			{"Description", "request.description"},
			{"Status", formatEnum("request.status")},
			{"Done at", "CASE WHEN request.status = 'done' THEN request.changed_at END"},
			{"Logged by", "author.display_name"},
		},
		timezoneExpression: "centre.timezone",
		order:              "request.created_at, request.id",
		daysPerQuery:       maxRangeDays,
	},
}
