package tasksets

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/alerts"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

// editFunc makes a change in tx, and returns the events that describe it.
type editFunc func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error)

// runEdit runs a manager's edit under the organisation's lock, and publishes its events after the commit.
func (s *Service) runEdit(ctx context.Context, actor access.Actor, edit editFunc) error {
	if err := actor.RequireManager(); err != nil {
		return err
	}
	var events []eventstream.Event
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tasks.LockOrganisation(tx, actor.OrganisationID); err != nil {
			return err
		}
		events, err = edit(tx, s.Now())
		return err
	})
	if err == nil {
		s.Events.Publish(events...)
	}
	return err
}

// runEditOnce is runEdit for a write with a clientId. A replay changes nothing.
func (s *Service) runEditOnce(ctx context.Context, actor access.Actor, clientID uuid.UUID, edit editFunc) error {
	return s.runEdit(ctx, actor, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		if isReplay, err := idempotency.Claim(tx, actor.UserID, clientID); err != nil || isReplay {
			return nil, err
		}
		return edit(tx, now)
	})
}

// propagateChange updates the checklists of the staff whom assignments cover, and alerts them.
func propagateChange(tx *gorm.DB, taskSet model.TaskSet, assignments []model.Assignment, now time.Time) ([]eventstream.Event, error) {
	members, err := listCoveredStaff(tx, assignments)
	if err != nil {
		return nil, err
	}
	userIDs := make(database.UUIDArray, len(members))
	changeAlerts := make([]model.Alert, len(members))
	for index, member := range members {
		userIDs[index] = member.UserID
		changeAlerts[index] = model.Alert{
			UserID: member.UserID, Type: api.AlertTypeTasksetChanged, TargetType: api.AlertTargetTypeTaskSet,
			TargetID: taskSet.ID, CentreID: &member.CentreID, CreatedAt: now,
		}
	}
	events, err := tasks.ResyncUsers(tx, taskSet.OrganisationID, userIDs, now)
	if err != nil {
		return nil, err
	}
	alertEvents, err := alerts.Create(tx, taskSet.OrganisationID, changeAlerts)
	if err != nil {
		return nil, err
	}
	events = append(events, alertEvents...)
	return append(events, buildTaskSetsEvent(taskSet.OrganisationID)), nil
}

func listCoveredStaff(tx *gorm.DB, assignments []model.Assignment) ([]model.CentreMember, error) {
	var members []model.CentreMember
	err := tx.Raw(`
		SELECT DISTINCT member.user_id, member.centre_id
		FROM assignments assignment
		JOIN centre_members member ON member.centre_id = assignment.centre_id
			AND (assignment.user_id IS NULL OR assignment.user_id = member.user_id)
		JOIN users ON users.id = member.user_id AND users.active AND users.role = 'staff'
		WHERE assignment.id = ANY(CAST(? AS uuid[]))`, getAssignmentIDs(assignments)).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list staff of %d assignments: %w", len(assignments), err)
	}
	return members, nil
}

func getAssignmentIDs(assignments []model.Assignment) database.UUIDArray {
	assignmentIDs := make(database.UUIDArray, len(assignments))
	for index, assignment := range assignments {
		assignmentIDs[index] = assignment.ID
	}
	return assignmentIDs
}
