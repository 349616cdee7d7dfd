package centres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/model"
)

// ListCentres returns the centres in the actor's scope by name, inactive ones included.
func (s *Service) ListCentres(ctx context.Context, actor access.Actor) (api.CentreList, error) {
	db := s.DB.WithContext(ctx)
	centres, err := access.ListCentres(db, actor, nil)
	if err != nil {
		return api.CentreList{}, err
	}
	records, err := s.buildRecords(db, centres)
	return api.CentreList{Items: records}, err
}

// ListMembers returns a centre's active people by name.
func (s *Service) ListMembers(ctx context.Context, actor access.Actor, centreID uuid.UUID) (api.MemberList, error) {
	if err := actor.RequireManager(); err != nil {
		return api.MemberList{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := access.GetCentre(db, actor, centreID); err != nil {
		return api.MemberList{}, err
	}
	members := []api.Member{}
	err := db.Raw(`
		SELECT u.id, u.display_name, u.role FROM centre_members m JOIN users u ON u.id = m.user_id
		WHERE m.centre_id = ? AND u.active ORDER BY lower(u.display_name), u.id`, centreID).Scan(&members).Error
	if err != nil {
		return api.MemberList{}, fmt.Errorf("list members of centre %s: %w", centreID, err)
	}
	return api.MemberList{Items: members}, nil
}

func (s *Service) buildRecords(db *gorm.DB, centres []model.Centre) ([]api.Centre, error) {
	now := s.Now()
	days, err := calendar.GetDaysAt(db, centres, now)
	if err != nil {
		return nil, err
	}
	staffCounts, err := countActiveStaff(db, centres...)
	if err != nil {
		return nil, err
	}
	records := make([]api.Centre, len(centres))
	for index, centre := range centres {
		records[index] = api.Centre{
			ID:               centre.ID,
			OrgID:            centre.OrganisationID,
			Name:             centre.Name,
			Timezone:         centre.Timezone,
			UTCOffsetMinutes: calendar.GetUTCOffsetMinutes(now, centre.Timezone),
			Today:            days[centre.ID].Date,
			OnTrackThreshold: centre.OnTrackThreshold,
			Active:           centre.Active,
			StaffCount:       staffCounts[centre.ID],
		}
	}
	return records, nil
}

func countActiveStaff(db *gorm.DB, centres ...model.Centre) (map[uuid.UUID]int, error) {
	var rows []struct {
		CentreID   uuid.UUID
		StaffCount int
	}
	err := db.Raw(`
		SELECT m.centre_id, count(*) AS staff_count FROM centre_members m JOIN users u ON u.id = m.user_id
		WHERE m.centre_id = ANY(CAST(? AS uuid[])) AND u.active AND u.role = 'staff'
		GROUP BY m.centre_id`, access.GetCentreIDs(centres)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count staff of %d centres: %w", len(centres), err)
	}
	staffCounts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		staffCounts[row.CentreID] = row.StaffCount
	}
	return staffCounts, nil
}
