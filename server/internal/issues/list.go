package issues

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/database"
	"walkround/server/internal/paging"
)

const newestFirst = "issues.raised_at DESC, issues.id DESC"

type sortKey struct {
	RaisedAt time.Time `json:"raisedAt"`
	ID       uuid.UUID `json:"id"`
}

// ListIssues returns one page of issues, newest first, and the count of each status.
func (s *Service) ListIssues(ctx context.Context, actor access.Actor, params api.ListIssuesParams) (api.IssueList, error) {
	db := s.DB.WithContext(ctx)
	page, err := paging.Parse[sortKey](params.Cursor, params.Limit)
	if err != nil {
		return api.IssueList{}, err
	}
	centres, err := access.ListCentres(db, actor, params.CentreID)
	if err != nil {
		return api.IssueList{}, err
	}
	filter := listFilter{centreIDs: access.GetCentreIDs(centres), statuses: expandStatusFilter(params.Status)}
	if params.Scope != nil && *params.Scope == api.IssueScopeMine {
		filter.userID = &actor.UserID
	}

	var rows []issueRow
	err = selectIssueRows(db).Where("issues.id = ANY(ARRAY(?))", filter.selectPageIDs(db, page)).Order(newestFirst).Find(&rows).Error
	if err != nil {
		return api.IssueList{}, fmt.Errorf("list issues: %w", err)
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row issueRow) sortKey { return sortKey{row.RaisedAt, row.ID} })
	if err != nil {
		return api.IssueList{}, err
	}

	list := api.IssueList{Items: make([]api.Issue, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.toAPI(actor)
	}
	list.StatusCounts, err = filter.countStatuses(db)
	return list, err
}

func expandStatusFilter(status *api.IssueStatusFilter) []string {
	openStatuses := []string{string(api.IssueStatusRaised), string(api.IssueStatusAcknowledged), string(api.IssueStatusInProgress)}
	switch {
	case status == nil:
		return append(openStatuses, string(api.IssueStatusResolved))
	case *status == api.IssueStatusFilterOpen:
		return openStatuses
	default:
		return []string{string(*status)}
	}
}

type listFilter struct {
	centreIDs database.UUIDArray
	statuses  []string
	// userID, if set, keeps the issues that this user raised or is assigned to.
	userID *uuid.UUID
}

// selectPageIDs merges one short index range for each centre and status, so the cost of a page does
// not grow with the number of issues.
func (f listFilter) selectPageIDs(db *gorm.DB, page paging.Page[sortKey]) *gorm.DB {
	indexRange := f.selectIssues(db).Select("issues.id, issues.raised_at").
		Where("issues.centre_id = centre.id AND issues.status = listed_status.name").
		Order(newestFirst).Limit(page.QueryLimit())
	if page.After != nil {
		indexRange = indexRange.Where("(issues.raised_at, issues.id) < (?, ?)", page.After.RaisedAt, page.After.ID)
	}
	return db.Raw(`
		SELECT issues.id
		FROM unnest(CAST(? AS uuid[])) AS centre (id),
			unnest(string_to_array(?, ',')) AS listed_status (name),
			LATERAL (?) AS issues
		ORDER BY `+newestFirst+` LIMIT ?`, f.centreIDs, strings.Join(f.statuses, ","), indexRange, page.QueryLimit())
}

// countStatuses ignores f.statuses.
func (f listFilter) countStatuses(db *gorm.DB) (api.IssueStatusCounts, error) {
	var counts api.IssueStatusCounts
	err := f.selectIssues(db).Where("issues.centre_id = ANY(CAST(? AS uuid[]))", f.centreIDs).Select(`
		count(*) FILTER (WHERE status = 'raised') AS raised,
		count(*) FILTER (WHERE status = 'acknowledged') AS acknowledged,
		count(*) FILTER (WHERE status = 'in_progress') AS in_progress,
		count(*) FILTER (WHERE status = 'resolved') AS resolved`).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count issues by status: %w", err)
	}
	return counts, nil
}

func (f listFilter) selectIssues(db *gorm.DB) *gorm.DB {
	query := db.Table("issues")
	if f.userID != nil {
		query = query.Where("(issues.raised_by = ? OR issues.assignee_id = ?)", *f.userID, *f.userID)
	}
	return query
}
