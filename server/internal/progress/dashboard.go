package progress

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/tasks"
)

// GetDashboard returns completion totals. Its number of statements does not depend on the number of centres.
func (s *Service) GetDashboard(ctx context.Context, actor access.Actor, params api.GetDashboardParams) (api.Dashboard, error) {
	db := s.DB.WithContext(ctx)
	view, err := resolveView(db, actor, params.CentreID, params.Date, s.Now())
	if err != nil {
		return api.Dashboard{}, err
	}
	rows, err := listCentreRows(db, view)
	if err != nil {
		return api.Dashboard{}, err
	}

	dashboard := api.Dashboard{Centres: []api.CentreProgress{}, Areas: []api.AreaProgress{}}
	for index, centre := range view.centres {
		row := rows[index]
		dashboard.OpenIssueCount += row.OpenIssueCount
		dashboard.Setup.HasCentre = dashboard.Setup.HasCentre || centre.Active
		if !centre.Active && row.TotalCount == 0 && params.CentreID == nil {
			continue
		}
		percent := tasks.GetCompletionPercent(row.DoneCount, row.TotalCount)
		addCentre(&dashboard, api.CentreProgress{
			ID: centre.ID, Name: centre.Name, Date: view.getDate(centre.ID), Closed: row.Closed,
			DoneCount: row.DoneCount, TotalCount: row.TotalCount, CompletionPercent: percent,
			OnTrackThreshold: centre.OnTrackThreshold, OnTrack: percent != nil && *percent >= centre.OnTrackThreshold,
		})
	}
	dashboard.CompletionPercent = tasks.GetCompletionPercent(dashboard.DoneCount, dashboard.TotalCount)
	// The stable sort keeps equal centres in name order.
	slices.SortStableFunc(dashboard.Centres, func(a, b api.CentreProgress) int {
		return cmp.Compare(getSortRank(a), getSortRank(b))
	})

	if len(dashboard.Centres) == 1 && dashboard.TotalCount > 0 {
		if dashboard.Areas, err = listAreas(db, dashboard.Centres[0]); err != nil {
			return api.Dashboard{}, err
		}
	}
	err = loadSetupSteps(db, view, &dashboard.Setup)
	return dashboard, err
}

func addCentre(dashboard *api.Dashboard, centre api.CentreProgress) {
	dashboard.Centres = append(dashboard.Centres, centre)
	dashboard.DoneCount += centre.DoneCount
	dashboard.TotalCount += centre.TotalCount
	if centre.TotalCount > 0 {
		dashboard.CentreCount++
	}
	if centre.OnTrack {
		dashboard.OnTrackCount++
	}
}

func getSortRank(centre api.CentreProgress) int {
	if centre.CompletionPercent == nil {
		return math.MaxInt
	}
	return *centre.CompletionPercent
}

type centreRow struct {
	DoneCount      int
	TotalCount     int
	OpenIssueCount int
	Closed         bool
}

// listCentreRows returns one row for each of view.centres, in the same order. Each subquery is an
// index range of one centre, so the cost does not grow with history.
func listCentreRows(db *gorm.DB, view view) ([]centreRow, error) {
	var rows []centreRow
	err := db.Raw(`
		SELECT totals.done_count, totals.total_count,
			(SELECT count(*) FROM issues
				WHERE centre_id = day.centre_id AND status IN ('raised', 'acknowledged', 'in_progress')) AS open_issue_count,
			EXISTS (SELECT FROM absences
				WHERE centre_id = day.centre_id AND day.date BETWEEN start_date AND end_date AND cancelled_at IS NULL) AS closed
		FROM ?, LATERAL (
			SELECT coalesce(sum(done_count), 0) AS done_count, coalesce(sum(total_count), 0) AS total_count
			FROM daily_progress
			WHERE centre_id = day.centre_id AND date = day.date AND day.date <= day.today
		) totals
		ORDER BY day.position`, view.buildDayTable()).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum progress by centre: %w", err)
	}
	return rows, nil
}

func listAreas(db *gorm.DB, centre api.CentreProgress) ([]api.AreaProgress, error) {
	areas := []api.AreaProgress{}
	err := db.Raw(`
		SELECT area, count(completed_at) AS done_count, count(*) AS total_count
		FROM daily_tasks task
		WHERE centre_id = ? AND date = ? AND `+tasks.CountedCondition+`
		GROUP BY area
		ORDER BY `+tasks.AreaOrder,
		centre.ID, centre.Date).Scan(&areas).Error
	if err != nil {
		return nil, fmt.Errorf("count tasks by area at centre %s: %w", centre.ID, err)
	}
	for index, area := range areas {
		areas[index].CompletionPercent = tasks.GetCompletionPercent(area.DoneCount, area.TotalCount)
	}
	return areas, nil
}

// loadSetupSteps sets HasStaff and HasAssignment.
func loadSetupSteps(db *gorm.DB, view view, setup *api.SetupProgress) error {
	centreIDs := access.GetCentreIDs(view.centres)
	err := db.Raw(`
		SELECT
			EXISTS (SELECT FROM centre_members member JOIN users ON users.id = member.user_id
				WHERE member.centre_id = ANY(CAST(? AS uuid[])) AND users.role = 'staff' AND users.active),
			EXISTS (SELECT FROM assignments WHERE centre_id = ANY(CAST(? AS uuid[])) AND ended_at IS NULL)`,
		centreIDs, centreIDs).Row().Scan(&setup.HasStaff, &setup.HasAssignment)
	if err != nil {
		return fmt.Errorf("load setup progress: %w", err)
	}
	return nil
}
