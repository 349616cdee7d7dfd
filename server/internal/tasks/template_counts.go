package tasks

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

// TemplateCountsQuery counts by template the tasks of the centre_days row named day. For a day
// that is summarised, daily_template_counts holds the same rows.
const TemplateCountsQuery = `
	SELECT task.template_id, CAST(count(*) - count(task.completed_at) AS integer) AS missed_count,
		CAST(count(*) AS integer) AS total_count
	FROM daily_tasks task
	WHERE task.centre_id = day.centre_id AND task.date = day.date AND NOT task.excused AND task.removed_at IS NULL
	GROUP BY task.template_id`

const (
	// summaryDelay outlasts every transaction that began while the day was open, and so did not call invalidateSummary.
	summaryDelay     = time.Hour
	summaryBatchSize = 50
)

// SummariseEndedDays stores the template counts of each ended day that lacks current ones.
// Reports are correct without them, and read far fewer rows with them.
func (s *Service) SummariseEndedDays(ctx context.Context) error {
	for {
		var days []model.CentreDay
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			// Tasks are counted in a later statement, whose snapshot holds every write that preceded the lock.
			err := tx.Raw("SELECT * FROM centre_days WHERE NOT summarised AND ends_at <= ? LIMIT ? FOR NO KEY UPDATE SKIP LOCKED",
				s.Now().Add(-summaryDelay), summaryBatchSize).Scan(&days).Error
			if err != nil || len(days) == 0 {
				return err
			}
			return storeTemplateCounts(tx, days)
		})
		if err != nil {
			return fmt.Errorf("summarise ended days: %w", err)
		}
		if len(days) < summaryBatchSize {
			return nil
		}
	}
}

func storeTemplateCounts(tx *gorm.DB, days []model.CentreDay) error {
	centreIDs, dates := make(database.UUIDArray, len(days)), make(database.LocalDateArray, len(days))
	for index, day := range days {
		centreIDs[index], dates[index] = day.CentreID, day.Date
	}
	isInBatch := gorm.Expr("(centre_id, date) IN (SELECT * FROM unnest(CAST(? AS uuid[]), CAST(? AS date[])))", centreIDs, dates)
	if err := tx.Exec("DELETE FROM daily_template_counts WHERE ?", isInBatch).Error; err != nil {
		return err
	}
	return tx.Exec(`
		WITH day AS (UPDATE centre_days SET summarised = true WHERE ? RETURNING centre_id, date)
		INSERT INTO daily_template_counts (centre_id, date, template_id, missed_count, total_count)
		SELECT day.*, counts.* FROM day, LATERAL (`+TemplateCountsQuery+`) counts`, isInBatch).Error
}

// invalidateSummary follows a write to a task whose day has ended. It updates a day that is not
// summarised too, because the row lock orders tx before or after a concurrent SummariseEndedDays.
func invalidateSummary(tx *gorm.DB, task model.DailyTask) error {
	err := tx.Exec("UPDATE centre_days SET summarised = false WHERE centre_id = ? AND date = ?", task.CentreID, task.Date).Error
	if err != nil {
		return fmt.Errorf("invalidate summary of %s at centre %s: %w", task.Date, task.CentreID, err)
	}
	return nil
}
