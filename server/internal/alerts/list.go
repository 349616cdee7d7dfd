package alerts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/model"
	"walkround/server/internal/paging"
)

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

type alertRow struct {
	model.Alert
	Timezone    string
	Subject     *string
	Note        *string
	IssueStatus *api.IssueStatus
}

// An alert with no centre is shown in the time zone of the user's first centre, or of the organisation's.
const alertColumns = `
	a.*, e.note, e.to_status AS issue_status,
	coalesce(i.title, r.description, s.name, u.display_name) AS subject,
	coalesce(c.timezone, (
	    SELECT timezone FROM centres WHERE organisation_id = ?
	    ORDER BY id = ANY(CAST(? AS uuid[])) DESC, created_at, id LIMIT 1
	), 'UTC') AS timezone`

// ListAlerts returns a page of the actor's alerts, newest first.
func (s *Service) ListAlerts(ctx context.Context, actor access.Actor, params api.ListAlertsParams) (api.AlertList, error) {
	page, err := paging.Parse[sortKey](params.Cursor, params.Limit)
	if err != nil {
		return api.AlertList{}, err
	}
	db := s.DB.WithContext(ctx)
	pageQuery := db.Table("alerts").Where("user_id = ?", actor.UserID).Order("created_at DESC, id DESC").Limit(page.QueryLimit())
	if page.After != nil {
		pageQuery = pageQuery.Where("(created_at, id) < (?, ?)", page.After.CreatedAt, page.After.ID)
	}
	var rows []alertRow
	if err := joinTargets(db.Table("(?) AS a", pageQuery), actor).Order("a.created_at DESC, a.id DESC").Find(&rows).Error; err != nil {
		return api.AlertList{}, fmt.Errorf("list alerts: %w", err)
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row alertRow) sortKey { return sortKey{row.CreatedAt, row.ID} })
	if err != nil {
		return api.AlertList{}, err
	}

	list := api.AlertList{Items: make([]api.Alert, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.toAPI()
	}
	list.UnreadCount, err = countUnread(db, actor.UserID)
	return list, err
}

// joinTargets adds each target's current text, while the actor may still see that target.
func joinTargets(query *gorm.DB, actor access.Actor) *gorm.DB {
	return query.Select(alertColumns, actor.OrganisationID, actor.CentreIDs).
		Joins("LEFT JOIN centres c ON c.id = a.centre_id").
		Joins("LEFT JOIN issues i ON a.target_type = 'issue' AND i.id = a.target_id AND ?", actor.CentreScope("i.centre_id")).
		Joins("LEFT JOIN issue_events e ON e.id = a.issue_event_id AND i.id IS NOT NULL").
		Joins("LEFT JOIN service_requests r ON a.target_type = 'service_request' AND r.id = a.target_id AND ?", actor.CentreScope("r.centre_id")).
		Joins("LEFT JOIN task_sets s ON a.target_type = 'task_set' AND s.id = a.target_id AND s.archived_at IS NULL").
		Joins("LEFT JOIN deletion_requests d ON a.target_type = 'deletion_request' AND d.id = a.target_id AND ?", actor.IsAdmin()).
		Joins("LEFT JOIN users u ON u.id = d.user_id AND u.deleted_at IS NULL")
}

func (r alertRow) toAPI() api.Alert {
	if r.Note != nil && *r.Note == "" {
		r.Note = nil
	}
	return api.Alert{
		ID: r.ID, UserID: r.UserID, Type: r.Type, TargetType: r.TargetType, TargetID: r.TargetID,
		CreatedAt: calendar.Localize(r.CreatedAt, r.Timezone), Read: r.Read,
		Subject: r.Subject, Note: r.Note, IssueStatus: r.IssueStatus,
		Date: r.Date, DoneCount: r.DoneCount, TotalCount: r.TotalCount,
	}
}

func countUnread(db *gorm.DB, userID uuid.UUID) (int, error) {
	var unreadCount int
	if err := db.Raw("SELECT count(*) FROM alerts WHERE user_id = ? AND NOT read", userID).Scan(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread alerts: %w", err)
	}
	return unreadCount, nil
}
