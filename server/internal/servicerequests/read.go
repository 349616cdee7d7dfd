package servicerequests

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/model"
	"walkround/server/internal/paging"
)

// sortKey orders descending, which puts "open" before "done".
type sortKey struct {
	Status    api.RequestStatus
	CreatedAt time.Time
	ID        uuid.UUID
}

type requestRow struct {
	model.ServiceRequest
	CentreName string
	Timezone   string
}

const rowColumns = "r.*, c.name AS centre_name, c.timezone"

// GetServiceRequest returns a request in the actor's scope.
func (s *Service) GetServiceRequest(ctx context.Context, actor access.Actor, requestID uuid.UUID) (api.ServiceRequest, error) {
	var row requestRow
	err := s.DB.WithContext(ctx).Table("service_requests r").Select(rowColumns).Joins("JOIN centres c ON c.id = r.centre_id").
		Where(actor.CentreScope("r.centre_id")).Where("r.id = ?", requestID).Take(&row).Error
	if err != nil {
		return api.ServiceRequest{}, apperror.FromLookup(err, "service request")
	}
	return row.toAPI(), nil
}

// ListServiceRequests returns a page of requests, open first and then newest first.
func (s *Service) ListServiceRequests(
	ctx context.Context, actor access.Actor, params api.ListServiceRequestsParams,
) (api.ServiceRequestList, error) {
	page, err := paging.Parse[sortKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ServiceRequestList{}, err
	}
	db := s.DB.WithContext(ctx)
	centres, err := access.ListCentres(db, actor, params.CentreID)
	if err != nil {
		return api.ServiceRequestList{}, err
	}
	rows, err := listRows(db, centres, params.Status, page)
	if err != nil {
		return api.ServiceRequestList{}, err
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row requestRow) sortKey { return sortKey{row.Status, row.CreatedAt, row.ID} })
	if err != nil {
		return api.ServiceRequestList{}, err
	}

	list := api.ServiceRequestList{Items: make([]api.ServiceRequest, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.toAPI()
	}
	err = db.Table("service_requests").
		Select("count(*) FILTER (WHERE status = 'open') AS open, count(*) FILTER (WHERE status = 'done') AS done").
		Where("centre_id = ANY(CAST(? AS uuid[]))", access.GetCentreIDs(centres)).Take(&list.StatusCounts).Error
	if err != nil {
		return api.ServiceRequestList{}, fmt.Errorf("count service requests: %w", err)
	}
	return list, nil
}

// listRows reads at most one page from the index of each centre, and merges them.
func listRows(db *gorm.DB, centres []model.Centre, status *api.RequestStatus, page paging.Page[sortKey]) ([]requestRow, error) {
	const order = "r.status DESC, r.created_at DESC, r.id DESC"
	centrePage := db.Table("service_requests r").Where("r.centre_id = c.id").Order(order).Limit(page.QueryLimit())
	if status != nil {
		centrePage = centrePage.Where("r.status = ?", *status)
	}
	if after := page.After; after != nil {
		centrePage = centrePage.Where("(r.status, r.created_at, r.id) < (?, ?, ?)", after.Status, after.CreatedAt, after.ID)
	}
	var rows []requestRow
	err := db.Table("centres c").Select(rowColumns).Joins("CROSS JOIN LATERAL (?) r", centrePage).
		Where("c.id = ANY(CAST(? AS uuid[]))", access.GetCentreIDs(centres)).Order(order).Limit(page.QueryLimit()).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list service requests: %w", err)
	}
	return rows, nil
}

func (r requestRow) toAPI() api.ServiceRequest {
	request := api.ServiceRequest{
		ID: r.ID, CentreID: r.CentreID, CentreName: r.CentreName,
		Requester: r.Requester, Category: r.Category, Description: r.Description, Status: r.Status, CreatedBy: r.CreatedBy,
		CreatedAt: calendar.Localize(r.CreatedAt, r.Timezone), ChangedAt: calendar.Localize(r.ChangedAt, r.Timezone),
		Version: r.Version,
	}
	if r.Status == api.RequestStatusDone {
		request.DoneAt = new(request.ChangedAt)
	}
	return request
}
