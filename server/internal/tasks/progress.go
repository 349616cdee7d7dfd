package tasks

import (
	"fmt"

	"gorm.io/gorm"

	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

// CountedCondition is the SQL condition that the daily_tasks row named task is listed and counts in totals.
const CountedCondition = "(task.completed_at IS NOT NULL OR (task.removed_at IS NULL AND NOT task.excused))"

// isCounted is CountedCondition for a loaded row.
func isCounted(task model.DailyTask) bool {
	return task.CompletedAt != nil || (task.RemovedAt == nil && !task.Excused)
}

// GetCompletionPercent returns 100 × doneCount ÷ totalCount rounded half up, or nil if totalCount is 0.
func GetCompletionPercent(doneCount, totalCount int) *int {
	if totalCount == 0 {
		return nil
	}
	return new((200*doneCount + totalCount) / (2 * totalCount))
}

// recountProgress rebuilds the daily_progress rows of userIDs, who are locked, from startDate to endDate.
func recountProgress(tx *gorm.DB, userIDs database.UUIDArray, startDate, endDate localdate.Date) error {
	isInRange := gorm.Expr("user_id = ANY(CAST(? AS uuid[])) AND date BETWEEN ? AND ?", userIDs, startDate, endDate)
	if err := tx.Exec("DELETE FROM daily_progress WHERE ?", isInRange).Error; err != nil {
		return fmt.Errorf("delete progress from %s to %s: %w", startDate, endDate, err)
	}
	err := tx.Exec(`
		INSERT INTO daily_progress (centre_id, date, user_id, done_count, total_count)
		SELECT centre_id, date, user_id, count(completed_at), count(*)
		FROM daily_tasks task WHERE ? AND `+CountedCondition+`
		GROUP BY centre_id, date, user_id`, isInRange).Error
	if err != nil {
		return fmt.Errorf("count progress from %s to %s: %w", startDate, endDate, err)
	}
	return nil
}
