package visitors

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
	"walkround/server/internal/paging"
)

type sortKey struct {
	IsOnSite bool
	TimeIn   time.Time
	ID       uuid.UUID
}

// ListVisitors returns a page of the visitors of a date, on site first and then newest first. A
// centre's current date also lists its earlier visitors who are not checked out.
func (s *Service) ListVisitors(ctx context.Context, actor access.Actor, params api.ListVisitorsParams) (api.VisitorList, error) {
	page, err := paging.Parse[sortKey](params.Cursor, params.Limit)
	if err != nil {
		return api.VisitorList{}, err
	}
	db := s.DB.WithContext(ctx)
	listedVisitors, err := s.buildListQuery(db, actor, params)
	if err != nil {
		return api.VisitorList{}, err
	}

	query := selectRows(db.Table("(?) AS v", listedVisitors))
	if after := page.After; after != nil {
		query = query.Where("(v.time_out IS NULL, v.time_in, v.id) < (?, ?, ?)", after.IsOnSite, after.TimeIn, after.ID)
	}
	var rows []visitorRow
	if err := query.Order("v.time_out IS NULL DESC, v.time_in DESC, v.id DESC").Limit(page.QueryLimit()).Find(&rows).Error; err != nil {
		return api.VisitorList{}, fmt.Errorf("list visitors: %w", err)
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row visitorRow) sortKey {
		return sortKey{row.TimeOut == nil, row.TimeIn, row.ID}
	})
	if err != nil {
		return api.VisitorList{}, err
	}

	var counts struct{ OnSiteCount, DayCount int }
	err = db.Table("(?) AS v", listedVisitors).
		Select("count(*) FILTER (WHERE time_out IS NULL) AS on_site_count, count(*) FILTER (WHERE is_on_date) AS day_count").
		Take(&counts).Error
	if err != nil {
		return api.VisitorList{}, fmt.Errorf("count visitors: %w", err)
	}
	list := api.VisitorList{
		Items: make([]api.Visitor, len(rows)), NextCursor: nextCursor, OnSiteCount: counts.OnSiteCount, DayCount: counts.DayCount,
	}
	for index, row := range rows {
		list.Items[index] = row.toAPI()
	}
	return list, nil
}

// buildListQuery returns a subquery of the listed visitors. LATERAL makes it two index lookups for each
// centre; with a plain join, PostgreSQL scans the whole history when there are many centres.
func (s *Service) buildListQuery(db *gorm.DB, actor access.Actor, params api.ListVisitorsParams) (*gorm.DB, error) {
	centres, err := access.ListCentres(db, actor, params.CentreID)
	if err != nil {
		return nil, err
	}
	currentDays, err := calendar.GetDaysAt(db, centres, s.Now())
	if err != nil {
		return nil, err
	}
	// Each centre's current date is sent as an offset in days from one base date.
	baseDate := localdate.FromTime(s.Now())
	dayOffsets := make(database.IntArray, len(centres))
	for index, centre := range centres {
		dayOffsets[index] = baseDate.CountDaysUntil(currentDays[centre.ID].Date)
	}
	return db.Raw(`
		WITH scope AS (
		    SELECT centre_id, today, coalesce(CAST(? AS date), today) AS date
		    FROM unnest(CAST(? AS uuid[]), CAST(? AS integer[])) AS s (centre_id, day_offset),
		         LATERAL (SELECT CAST(? AS date) + day_offset AS today) t
		)
		SELECT v.* FROM scope s, LATERAL (
		    SELECT *, true AS is_on_date FROM visitors WHERE centre_id = s.centre_id AND date = s.date
		    UNION ALL
		    SELECT *, false FROM visitors
		    WHERE s.date = s.today AND centre_id = s.centre_id AND time_out IS NULL AND date <> s.today
		) v`,
		params.Date, access.GetCentreIDs(centres), dayOffsets, baseDate,
	), nil
}
