package reports

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

const mostMissedLimit = 5

// GetSummary returns completion by day, the most often missed tasks and the time to resolve issues.
func (s *Service) GetSummary(ctx context.Context, actor access.Actor, params api.GetReportSummaryParams) (api.ReportSummary, error) {
	db := s.DB.WithContext(ctx)
	scope, err := s.resolveScope(db, actor, params.CentreID, params.StartDate, params.EndDate)
	if err != nil {
		return api.ReportSummary{}, err
	}

	summary := api.ReportSummary{
		StartDate:        scope.startDate,
		EndDate:          scope.endDate,
		OnTrackThreshold: getSharedThreshold(scope.centres),
	}
	if summary.Days, err = listDays(db, scope); err != nil {
		return api.ReportSummary{}, err
	}
	for _, day := range summary.Days {
		summary.DoneCount += day.DoneCount
		summary.TotalCount += day.TotalCount
	}
	summary.CompletionPercent = tasks.GetCompletionPercent(summary.DoneCount, summary.TotalCount)

	if summary.MostMissedTasks, err = listMostMissedTasks(db, scope); err != nil {
		return api.ReportSummary{}, err
	}
	resolutions, err := measureResolutions(db, scope)
	summary.ResolvedIssueCount, summary.MedianResolutionMinutes = resolutions.IssueCount, resolutions.MedianMinutes
	return summary, err
}

// getSharedThreshold returns the threshold that all centres have, or nil. Inactive centres count only when alone.
func getSharedThreshold(centres []model.Centre) *int {
	var threshold *int
	for _, centre := range centres {
		if !centre.Active && len(centres) > 1 {
			continue
		}
		if threshold != nil && *threshold != centre.OnTrackThreshold {
			return nil
		}
		threshold = &centre.OnTrackThreshold
	}
	return threshold
}

func listDays(db *gorm.DB, scope scope) ([]api.DayProgress, error) {
	var workedDays []api.DayProgress
	err := db.Raw(`
		SELECT day.date, sum(progress.done_count) AS done_count, sum(progress.total_count) AS total_count
		FROM centre_days day
		JOIN daily_progress progress USING (centre_id, date)
		WHERE ? AND progress.date BETWEEN ? AND ?
		GROUP BY day.date`, scope.matchStartedDays(), scope.startDate, scope.endDate).Scan(&workedDays).Error
	if err != nil {
		return nil, fmt.Errorf("sum progress by day: %w", err)
	}

	days := make([]api.DayProgress, scope.startDate.CountDaysUntil(scope.endDate)+1)
	for index := range days {
		days[index].Date = scope.startDate.AddDays(index)
	}
	for _, day := range workedDays {
		day.CompletionPercent = tasks.GetCompletionPercent(day.DoneCount, day.TotalCount)
		days[scope.startDate.CountDaysUntil(day.Date)] = day
	}
	return days, nil
}

// listMostMissedTasks counts only days that have ended, because today's tasks can still be done.
func listMostMissedTasks(db *gorm.DB, scope scope) ([]api.MissedTask, error) {
	missedTasks := []api.MissedTask{}
	err := db.Raw(`
		WITH day AS (SELECT centre_id, date, summarised FROM centre_days day WHERE ? AND day.ends_at <= ?)
		SELECT counts.*, template.title, template.area
		FROM (
			SELECT template_id, sum(missed_count) AS missed_count, sum(total_count) AS total_count
			FROM (
				SELECT template_id, missed_count, total_count
				FROM day JOIN daily_template_counts USING (centre_id, date) WHERE day.summarised AND date BETWEEN ? AND ?
				UNION ALL
				SELECT counted.* FROM day, LATERAL (`+tasks.TemplateCountsQuery+`) counted WHERE NOT day.summarised
			) day_counts
			GROUP BY template_id
		) counts
		JOIN task_templates template ON template.id = counts.template_id
		WHERE missed_count > 0
		ORDER BY missed_count DESC, total_count, template.title, template.id
		LIMIT ?`, scope.matchStartedDays(), scope.now, scope.startDate, scope.endDate, mostMissedLimit).Scan(&missedTasks).Error
	if err != nil {
		return nil, fmt.Errorf("count missed tasks: %w", err)
	}
	return missedTasks, nil
}

type resolutionStatistics struct {
	IssueCount    int
	MedianMinutes *int
}

// measureResolutions covers the issues that were resolved in the range, whenever they were raised.
func measureResolutions(db *gorm.DB, scope scope) (resolutionStatistics, error) {
	var statistics resolutionStatistics
	err := db.Raw(`
		SELECT count(*) AS issue_count,
			CAST(extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY resolved_at - raised_at)) / 60 AS integer)
				AS median_minutes
		FROM ?
		JOIN issues USING (centre_id)
		WHERE status = 'resolved' AND resolved_at >= period.starts_at AND resolved_at < period.ends_at`,
		scope.buildPeriodTable()).Scan(&statistics).Error
	if err != nil {
		return statistics, fmt.Errorf("measure issue resolution times: %w", err)
	}
	return statistics, nil
}
