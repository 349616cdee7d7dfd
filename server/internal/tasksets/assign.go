package tasksets

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/input"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

// CreateAssignments assigns a set to people or to whole centres, and returns the new assignments.
// Each one replaces the set's assignment to the same person or centre for the same dates.
func (s *Service) CreateAssignments(ctx context.Context, actor access.Actor, taskSetID uuid.UUID, body api.AssignmentInput) (api.AssignmentList, error) {
	err := s.runEditOnce(ctx, actor, body.ClientID, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		taskSet, existingAssignments, err := loadAssignedTaskSet(tx, actor, taskSetID, now)
		if err != nil {
			return nil, err
		}
		targets, err := loadTargets(tx, actor, body, now)
		if err != nil {
			return nil, err
		}
		assignments, err := buildAssignments(actor, taskSetID, targets, body, now)
		if err != nil {
			return nil, err
		}

		replacedIDs, changedAssignments := compareAssignments(existingAssignments, assignments, targets.currentDays)
		if err := endAssignments(tx, gorm.Expr("id = ANY(CAST(? AS uuid[]))", replacedIDs), now); err != nil {
			return nil, err
		}
		if err := tx.Create(assignments).Error; err != nil {
			return nil, fmt.Errorf("insert assignments of task set %s: %w", taskSetID, err)
		}
		return propagateChange(tx, taskSet, changedAssignments, now)
	})
	if err != nil {
		return api.AssignmentList{}, err
	}
	rows, err := findAssignmentRows(s.DB.WithContext(ctx).Table("assignments assignment").
		Where("task_set_id = ? AND created_by = ? AND client_id = ?", taskSetID, actor.UserID, body.ClientID), actor)
	return api.AssignmentList{Items: toAPIAssignments(rows)}, err
}

// AssignToNewUser assigns sets from today to a staff member of centre whom tx created.
// The caller holds tasks.LockOrganisation, and calls tasks.ResyncUsers afterwards.
func AssignToNewUser(tx *gorm.DB, actor access.Actor, userID uuid.UUID, centre model.Centre, taskSetIDs []uuid.UUID, weekdays *api.Weekdays, now time.Time) error {
	uniqueIDs := database.UUIDArray(input.NormaliseIDs(taskSetIDs))
	if len(uniqueIDs) == 0 {
		return nil
	}
	var taskSetCount int64
	if err := queryTaskSets(tx, actor).Where("id = ANY(CAST(? AS uuid[]))", uniqueIDs).Count(&taskSetCount).Error; err != nil {
		return fmt.Errorf("count task sets: %w", err)
	}
	if int(taskSetCount) != len(uniqueIDs) {
		return apperror.InvalidField("taskSetIds", api.FieldErrorInvalid)
	}
	currentDays, err := calendar.GetDaysAt(tx, []model.Centre{centre}, now)
	if err != nil {
		return err
	}

	targets := assignmentTargets{currentDays: currentDays, userIDs: []*uuid.UUID{&userID}}
	var assignments []model.Assignment
	for _, taskSetID := range uniqueIDs {
		built, err := buildAssignments(actor, taskSetID, targets, api.AssignmentInput{ClientID: userID, Weekdays: weekdays}, now)
		if err != nil {
			return err
		}
		assignments = append(assignments, built...)
	}
	if err := tx.Create(assignments).Error; err != nil {
		return fmt.Errorf("insert assignments of user %s: %w", userID, err)
	}
	return nil
}

// buildAssignments validates the schedule in body, and returns one assignment for each target.
func buildAssignments(actor access.Actor, taskSetID uuid.UUID, targets assignmentTargets, body api.AssignmentInput, now time.Time) ([]model.Assignment, error) {
	weekdays := database.IntArray{1, 2, 3, 4, 5, 6, 7}
	if body.Weekdays != nil {
		weekdays = slices.Compact(slices.Sorted(slices.Values(*body.Weekdays)))
	}
	if len(weekdays) == 0 {
		return nil, apperror.InvalidField("weekdays", api.FieldErrorRequired)
	}

	var assignments []model.Assignment
	for centreID, today := range targets.currentDays {
		startDate := today.Date
		if body.StartDate != nil {
			startDate = *body.StartDate
		}
		if body.EndDate != nil && *body.EndDate < max(startDate, today.Date) {
			return nil, apperror.InvalidField("endDate", api.FieldErrorOutOfRange)
		}
		for _, userID := range targets.userIDs {
			assignments = append(assignments, model.Assignment{
				ID: uuid.New(), TaskSetID: taskSetID, CentreID: centreID, UserID: userID,
				Weekdays: weekdays, StartDate: startDate, EndDate: body.EndDate,
				ClientID: body.ClientID, CreatedBy: actor.UserID, CreatedAt: now,
			})
		}
	}
	return assignments, nil
}

// assignmentKey identifies whom an assignment covers and on which of the remaining dates.
type assignmentKey struct {
	centreID, userID   uuid.UUID
	startDate, endDate localdate.Date
}

func getAssignmentKey(assignment model.Assignment, today localdate.Date) assignmentKey {
	key := assignmentKey{centreID: assignment.CentreID, startDate: max(assignment.StartDate, today)}
	if assignment.UserID != nil {
		key.userID = *assignment.UserID
	}
	if assignment.EndDate != nil {
		key.endDate = *assignment.EndDate
	}
	return key
}

// compareAssignments returns the existing assignments that the added ones replace, and the added
// ones that change someone's schedule.
func compareAssignments(existing, added []model.Assignment, currentDays map[uuid.UUID]model.CentreDay) (replacedIDs database.UUIDArray, changed []model.Assignment) {
	existingByKey := map[assignmentKey][]model.Assignment{}
	for _, assignment := range existing {
		key := getAssignmentKey(assignment, currentDays[assignment.CentreID].Date)
		existingByKey[key] = append(existingByKey[key], assignment)
	}
	for _, assignment := range added {
		replaced := existingByKey[getAssignmentKey(assignment, currentDays[assignment.CentreID].Date)]
		replacedIDs = append(replacedIDs, getAssignmentIDs(replaced)...)
		if len(replaced) != 1 || !slices.Equal(replaced[0].Weekdays, assignment.Weekdays) {
			changed = append(changed, assignment)
		}
	}
	return replacedIDs, changed
}
