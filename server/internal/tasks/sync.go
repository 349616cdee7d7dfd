package tasks

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
)

// SQL conditions on a relation named slot, with the columns user_id, centre_id and date.
const (
	// absenceCoversSlot also refers to absences, named absence.
	absenceCoversSlot = `absence.cancelled_at IS NULL
		AND (absence.user_id = slot.user_id OR absence.centre_id = slot.centre_id)
		AND slot.date BETWEEN absence.start_date AND absence.end_date`

	isSlotExcused = `EXISTS (SELECT FROM absences absence WHERE ` + absenceCoversSlot + `)`

	// assignmentCoversSlot also refers to assignments, named assignment.
	assignmentCoversSlot = `assignment.ended_at IS NULL AND assignment.centre_id = slot.centre_id
		AND (assignment.user_id IS NULL OR assignment.user_id = slot.user_id)
		AND slot.date BETWEEN assignment.start_date AND coalesce(assignment.end_date, slot.date)
		AND CAST(extract(isodow FROM slot.date) AS integer) = ANY(assignment.weekdays)`
)

// syncStatement compares the expected tasks with the stored ones, and writes only the difference.
// The LIMIT in stored keeps PostgreSQL from scanning all of centre_days, which grows with history.
const syncStatement = `
	WITH slot AS (
		SELECT member.user_id, day.centre_id, day.date
		FROM centre_members member
		JOIN users ON users.id = member.user_id AND users.active AND users.role = 'staff'
		JOIN centre_days day ON day.centre_id = member.centre_id AND day.ends_at > @now AND day.ends_at > day.starts_at
		WHERE member.user_id = ANY(CAST(@userIDs AS uuid[]))
			AND (day.starts_at <= @now OR day.date = @aheadDate
				OR EXISTS (SELECT FROM daily_tasks task WHERE task.user_id = member.user_id AND task.date = day.date))
	), assigned_set AS MATERIALIZED (
		SELECT DISTINCT slot.*, assignment.task_set_id, ` + isSlotExcused + ` AS excused
		FROM slot JOIN assignments assignment ON ` + assignmentCoversSlot + `
	), expected AS (
		SELECT assigned_set.user_id, assigned_set.centre_id, assigned_set.date, assigned_set.excused,
			template.id AS template_id, template.area, template.title, template.instructions,
			template.photo_required_since, template.sort_order
		FROM assigned_set
		JOIN task_templates template ON template.task_set_id = assigned_set.task_set_id AND template.archived_at IS NULL
	), stored AS (
		SELECT task.*, task.completed_at IS NULL AND day.ends_at > @now AS is_editable
		FROM daily_tasks task,
			LATERAL (SELECT ends_at FROM centre_days WHERE centre_id = task.centre_id AND date = task.date LIMIT 1) day
		WHERE task.user_id = ANY(CAST(@userIDs AS uuid[])) AND task.date >= @earliestDate
	), difference AS MATERIALIZED (
		SELECT expected.*, stored.id AS task_id, stored.centre_id AS stored_centre_id, stored.date AS stored_date
		FROM expected FULL JOIN stored USING (user_id, date, template_id)
		WHERE stored.id IS NULL OR stored.is_editable AND CASE
			WHEN expected.template_id IS NULL THEN stored.removed_at IS NULL
			ELSE stored.removed_at IS NOT NULL OR (
				stored.centre_id, stored.excused, stored.area, stored.title, stored.instructions,
				stored.photo_required_since, stored.sort_order
			) IS DISTINCT FROM (
				expected.centre_id, expected.excused, expected.area, expected.title, expected.instructions,
				expected.photo_required_since, expected.sort_order
			)
		END
	), inserted AS (
		INSERT INTO daily_tasks (user_id, centre_id, date, excused, template_id, area, title, instructions,
			photo_required_since, sort_order)
		SELECT user_id, centre_id, date, excused, template_id, area, title, instructions, photo_required_since, sort_order
		FROM difference WHERE task_id IS NULL
	), updated AS (
		UPDATE daily_tasks task
		SET centre_id = difference.centre_id, excused = difference.excused, area = difference.area,
			title = difference.title, instructions = difference.instructions,
			photo_required_since = difference.photo_required_since, sort_order = difference.sort_order,
			previous_centre_id = coalesce(nullif(task.centre_id, difference.centre_id), task.previous_centre_id),
			removed_at = NULL, version = task.version + 1
		FROM difference WHERE task.id = difference.task_id AND difference.template_id IS NOT NULL
	), removed AS (
		UPDATE daily_tasks task SET removed_at = @now, version = task.version + 1
		FROM difference WHERE task.id = difference.task_id AND difference.template_id IS NULL
	)
	SELECT centre_id, date FROM difference WHERE template_id IS NOT NULL
	UNION SELECT stored_centre_id, stored_date FROM difference WHERE task_id IS NOT NULL
	ORDER BY date`

// ChangedDay is a centre date whose tasks were written.
type ChangedDay struct {
	CentreID uuid.UUID
	Date     localdate.Date
}

// SyncDailyTasks brings the pending tasks of userIDs in line with their assignments: on the current
// date of their centre, on each later date that already has tasks, and on aheadDate if it is not nil.
// It never changes a done task or a date that has ended.
//
// The caller has stored the centres' upcoming days, and has locked the users in tx.
func SyncDailyTasks(tx *gorm.DB, userIDs database.UUIDArray, aheadDate *localdate.Date, now time.Time) ([]ChangedDay, error) {
	var changedDays []ChangedDay
	err := tx.Raw(syncStatement, map[string]any{
		"userIDs": userIDs, "aheadDate": aheadDate, "now": now, "earliestDate": calendar.GetEarliestOpenDate(now),
	}).Scan(&changedDays).Error
	if err != nil {
		return nil, fmt.Errorf("sync daily tasks of %d users: %w", len(userIDs), err)
	}
	if len(changedDays) == 0 {
		return nil, nil
	}
	return changedDays, recountProgress(tx, userIDs, changedDays[0].Date, changedDays[len(changedDays)-1].Date)
}
