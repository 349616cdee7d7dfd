package tasksets

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/model"
)

// GetTaskSet returns a set of the caller's organisation with its templates.
func (s *Service) GetTaskSet(ctx context.Context, actor access.Actor, taskSetID uuid.UUID) (api.TaskSet, error) {
	if err := actor.RequireManager(); err != nil {
		return api.TaskSet{}, err
	}
	// The version is read first: if a save commits in between, the caller's next save is a conflict.
	db := s.DB.WithContext(ctx)
	taskSet, err := loadTaskSetRow(db, actor, taskSetID, s.Now())
	if err != nil {
		return api.TaskSet{}, err
	}
	var templates []model.TaskTemplate
	if err := db.Where("task_set_id = ? AND archived_at IS NULL", taskSetID).Order("sort_order").Find(&templates).Error; err != nil {
		return api.TaskSet{}, fmt.Errorf("load templates of task set %s: %w", taskSetID, err)
	}

	result := api.TaskSet{
		ID: taskSet.ID, OrgID: taskSet.OrganisationID, Name: taskSet.Name, Version: taskSet.Version,
		UpdatedAt: taskSet.UpdatedAt.UTC(), CanEdit: taskSet.CanEdit,
		Templates: make([]api.TaskTemplate, len(templates)),
	}
	for index, template := range templates {
		result.Templates[index] = api.TaskTemplate{
			ID: template.ID, TaskSetID: taskSet.ID, Area: template.Area, Title: template.Title,
			Instructions: template.Instructions, PhotoRequired: template.PhotoRequiredSince != nil, SortOrder: template.SortOrder,
		}
	}
	return result, nil
}

// CreateTaskSet creates a set whose id is the clientId.
func (s *Service) CreateTaskSet(ctx context.Context, actor access.Actor, body api.TaskSetInput) (api.TaskSet, error) {
	err := s.runEditOnce(ctx, actor, body.ClientID, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		parsed, err := parseContent(body.Name, body.Templates)
		if err != nil {
			return nil, err
		}
		taskSet := model.TaskSet{
			ID: body.ClientID, OrganisationID: actor.OrganisationID, Name: parsed.name, Version: 1,
			CreatedBy: actor.UserID, UpdatedAt: now,
		}
		if err := idempotency.Insert(tx, &taskSet); err != nil {
			return nil, err
		}
		if _, err := saveTemplates(tx, taskSet.ID, parsed.templates, now); err != nil {
			return nil, err
		}
		return []eventstream.Event{buildTaskSetsEvent(actor.OrganisationID)}, nil
	})
	if err != nil {
		return api.TaskSet{}, err
	}
	return s.GetTaskSet(ctx, actor, body.ClientID)
}

// UpdateTaskSet saves the next version of a set, and applies it to checklists from today.
func (s *Service) UpdateTaskSet(ctx context.Context, actor access.Actor, taskSetID uuid.UUID, body api.TaskSetUpdateInput) (api.TaskSet, error) {
	err := s.runEditOnce(ctx, actor, body.ClientID, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		taskSet, assignments, err := loadEditableTaskSet(tx, actor, taskSetID, now)
		if err != nil {
			return nil, err
		}
		parsed, err := parseContent(body.Name, body.Templates)
		if err != nil {
			return nil, err
		}
		if body.Version != taskSet.Version {
			return nil, apperror.New(api.ErrorCodeVersionConflict,
				"version %d is stale; the current version is %d", body.Version, taskSet.Version)
		}

		err = tx.Exec("UPDATE task_sets SET name = ?, version = version + 1, updated_at = ? WHERE id = ?", parsed.name, now, taskSetID).Error
		if err != nil {
			return nil, fmt.Errorf("update task set %s: %w", taskSetID, err)
		}
		hasChanged, err := saveTemplates(tx, taskSetID, parsed.templates, now)
		if err != nil {
			return nil, err
		}
		if !hasChanged {
			return []eventstream.Event{buildTaskSetsEvent(actor.OrganisationID)}, nil
		}
		return propagateChange(tx, taskSet, assignments, now)
	})
	if err != nil {
		return api.TaskSet{}, err
	}
	return s.GetTaskSet(ctx, actor, taskSetID)
}

// DeleteTaskSet archives a set and ends its assignments. Deleting an archived set changes nothing.
func (s *Service) DeleteTaskSet(ctx context.Context, actor access.Actor, taskSetID uuid.UUID) error {
	return s.runEdit(ctx, actor, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		var taskSet model.TaskSet
		err := tx.Where("id = ? AND organisation_id = ?", taskSetID, actor.OrganisationID).Take(&taskSet).Error
		if err != nil || taskSet.ArchivedAt != nil {
			return nil, apperror.FromLookup(err, "task set")
		}
		_, assignments, err := loadEditableTaskSet(tx, actor, taskSetID, now)
		if err != nil {
			return nil, err
		}
		if err := tx.Exec("UPDATE task_sets SET archived_at = ? WHERE id = ?", now, taskSetID).Error; err != nil {
			return nil, fmt.Errorf("archive task set %s: %w", taskSetID, err)
		}
		if err := endAssignments(tx, gorm.Expr("task_set_id = ?", taskSetID), now); err != nil {
			return nil, err
		}
		return propagateChange(tx, taskSet, assignments, now)
	})
}

// queryTaskSets selects the sets of the actor's organisation that are not archived.
func queryTaskSets(db *gorm.DB, actor access.Actor) *gorm.DB {
	return db.Model(&model.TaskSet{}).Where("organisation_id = ? AND archived_at IS NULL", actor.OrganisationID)
}

func loadTaskSet(db *gorm.DB, actor access.Actor, taskSetID uuid.UUID) (model.TaskSet, error) {
	var taskSet model.TaskSet
	err := queryTaskSets(db, actor).Where("id = ?", taskSetID).Take(&taskSet).Error
	return taskSet, apperror.FromLookup(err, "task set")
}

// loadAssignedTaskSet returns a set with its current assignments, in any centre.
func loadAssignedTaskSet(db *gorm.DB, actor access.Actor, taskSetID uuid.UUID, now time.Time) (model.TaskSet, []model.Assignment, error) {
	taskSet, err := loadTaskSet(db, actor, taskSetID)
	if err != nil {
		return taskSet, nil, err
	}
	var assignments []model.Assignment
	if err := queryCurrentAssignments(db, now).Where("task_set_id = ?", taskSetID).Find(&assignments).Error; err != nil {
		return taskSet, nil, fmt.Errorf("load assignments of task set %s: %w", taskSetID, err)
	}
	return taskSet, assignments, nil
}

func loadEditableTaskSet(tx *gorm.DB, actor access.Actor, taskSetID uuid.UUID, now time.Time) (model.TaskSet, []model.Assignment, error) {
	row, err := loadTaskSetRow(tx, actor, taskSetID, now)
	if err == nil && !row.CanEdit {
		err = apperror.New(api.ErrorCodeTaskSetAssignedElsewhere, "task set %s is assigned outside the caller's centres", taskSetID)
	}
	if err != nil {
		return model.TaskSet{}, nil, err
	}
	return loadAssignedTaskSet(tx, actor, taskSetID, now)
}

type taskSetRow struct {
	model.TaskSet
	// CanEdit is true if all of the set's current assignments are in the actor's scope.
	CanEdit bool
}

// queryTaskSetRows is queryTaskSets for taskSetRows.
func queryTaskSetRows(db *gorm.DB, actor access.Actor, now time.Time) *gorm.DB {
	assignmentsElsewhere := queryCurrentAssignments(db, now).Select("1").
		Where("assignment.task_set_id = task_sets.id AND NOT ( ? )", actor.CentreScope("assignment.centre_id"))
	return queryTaskSets(db, actor).Select("task_sets.*, NOT EXISTS (?) AS can_edit", assignmentsElsewhere)
}

func loadTaskSetRow(db *gorm.DB, actor access.Actor, taskSetID uuid.UUID, now time.Time) (taskSetRow, error) {
	var row taskSetRow
	err := queryTaskSetRows(db, actor, now).Where("id = ?", taskSetID).Take(&row).Error
	return row, apperror.FromLookup(err, "task set")
}

func buildTaskSetsEvent(organisationID uuid.UUID) eventstream.Event {
	return eventstream.Event{Type: api.EventTypeTaskSets, OrganisationID: organisationID}
}
