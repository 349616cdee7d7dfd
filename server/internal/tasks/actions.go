package tasks

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/input"
	"walkround/server/internal/media"
	"walkround/server/internal/model"
)

// saveActionStatement writes the event, the task and its progress row in one round trip.
const saveActionStatement = `
	WITH event AS (
		INSERT INTO task_events (user_id, client_id, task_id, type, acted_at, received_at, photo_key)
		VALUES (?, ?, ?, ?, ?, ?, ?)
	), progress AS (
		UPDATE daily_progress SET done_count = done_count + ? WHERE centre_id = ? AND date = ? AND user_id = ?
	)
	UPDATE daily_tasks
	SET completed_at = ?, received_at = ?, status_changed_at = ?, status_client_id = ?,
		photo_key = ?, photo_attached_at = ?, photo_client_id = ?, removed_at = ?, version = ?
	WHERE id = ?`

// CompleteTask marks the caller's task done, unless a later action has already arrived.
func (s *Service) CompleteTask(ctx context.Context, actor access.Actor, taskID uuid.UUID, body api.TaskCompletionInput) (api.DailyTask, error) {
	return s.recordAction(ctx, actor, model.TaskEvent{
		Type: actionComplete, TaskID: taskID, ClientID: body.ClientID, ActedAt: body.CompletedAt, PhotoKey: body.PhotoKey,
	})
}

// UndoTask marks the caller's task pending, unless a later action has already arrived. It keeps the photo.
func (s *Service) UndoTask(ctx context.Context, actor access.Actor, taskID uuid.UUID, body api.TaskUndoInput) (api.DailyTask, error) {
	return s.recordAction(ctx, actor, model.TaskEvent{
		Type: actionUndo, TaskID: taskID, ClientID: body.ClientID, ActedAt: body.UndoneAt,
	})
}

// AttachTaskPhoto sets the photo of the caller's task, unless a later one has already arrived.
func (s *Service) AttachTaskPhoto(ctx context.Context, actor access.Actor, taskID uuid.UUID, body api.TaskPhotoInput) (api.DailyTask, error) {
	return s.recordAction(ctx, actor, model.TaskEvent{
		Type: actionPhoto, TaskID: taskID, ClientID: body.ClientID, ActedAt: body.AttachedAt, PhotoKey: &body.PhotoKey,
	})
}

func (s *Service) recordAction(ctx context.Context, actor access.Actor, action model.TaskEvent) (api.DailyTask, error) {
	action.UserID, action.ReceivedAt = actor.UserID, s.Now().Truncate(time.Millisecond)
	action.ActedAt = input.CapActionTime(action.ActedAt, action.ReceivedAt)

	var stored, updated taskRow
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockUsers(tx, database.UUIDArray{actor.UserID}); err != nil {
			return err
		}
		var isReplay bool
		if stored, isReplay, err = loadOwnTask(tx, actor, action); err != nil || isReplay {
			updated = stored
			return err
		}
		updated, err = saveAction(tx, actor, stored, action)
		return err
	})
	if err != nil {
		return api.DailyTask{}, err
	}

	if updated.Version != stored.Version {
		events := []eventstream.Event{
			{Type: api.EventTypeTasks, OrganisationID: actor.OrganisationID, CentreID: stored.CentreID, UserID: actor.UserID},
			buildProgressEvent(actor.OrganisationID, stored.CentreID),
		}
		if updated.CentreID != stored.CentreID {
			events = append(events, buildProgressEvent(actor.OrganisationID, updated.CentreID))
		}
		s.Events.Publish(events...)
	}
	return updated.toAPI(), nil
}

// loadOwnTask loads the task of action, soft-deleted or not, and reports whether action is a replay.
func loadOwnTask(tx *gorm.DB, actor access.Actor, action model.TaskEvent) (task taskRow, isReplay bool, err error) {
	var row struct {
		Task           taskRow `gorm:"embedded"`
		ReplayedTaskID *uuid.UUID
	}
	err = queryTasks(tx, actor).
		Select(taskColumns+", (SELECT task_id FROM task_events WHERE user_id = ? AND client_id = ?) AS replayed_task_id",
			action.UserID, action.ClientID).
		Where("task.id = ?", action.TaskID).Take(&row).Error
	switch {
	case err != nil:
		return task, false, apperror.FromLookup(err, "task")
	case row.Task.UserID != actor.UserID:
		return task, false, apperror.New(api.ErrorCodeForbidden, "only the owner can change task %s", action.TaskID)
	case row.ReplayedTaskID != nil && *row.ReplayedTaskID != action.TaskID:
		return task, false, apperror.New(api.ErrorCodeClientIDConflict, "clientId is already used for another task")
	}
	return row.Task, row.ReplayedTaskID != nil, nil
}

// saveAction validates and stores action, and returns the resulting task.
func saveAction(tx *gorm.DB, actor access.Actor, stored taskRow, action model.TaskEvent) (taskRow, error) {
	if err := requireTaskDate(tx, stored, action.ActedAt); err != nil {
		return stored, err
	}
	if action.PhotoKey != nil {
		if err := media.RequireOwnPhoto(tx, actor, *action.PhotoKey); err != nil {
			return stored, err
		}
	}
	task, err := applyAction(stored.DailyTask, action)
	if err != nil {
		return stored, err
	}

	err = tx.Exec(saveActionStatement,
		action.UserID, action.ClientID, action.TaskID, action.Type, action.ActedAt, action.ReceivedAt, action.PhotoKey,
		getDoneCountChange(stored.DailyTask, task), task.CentreID, task.Date, task.UserID,
		task.CompletedAt, task.ReceivedAt, task.StatusChangedAt, task.StatusClientID,
		task.PhotoKey, task.PhotoAttachedAt, task.PhotoClientID, task.RemovedAt, task.Version, task.ID,
	).Error
	if err != nil {
		return stored, fmt.Errorf("save %s action on task %s: %w", action.Type, task.ID, err)
	}
	hasDayEnded := !action.ReceivedAt.Before(stored.EndsAt)
	if hasDayEnded {
		if err := invalidateSummary(tx, task); err != nil {
			return stored, err
		}
	}

	userIDs := database.UUIDArray{task.UserID}
	if isCounted(task) != isCounted(stored.DailyTask) {
		if err := recountProgress(tx, userIDs, task.Date, task.Date); err != nil {
			return stored, err
		}
	}
	// A task that is pending again takes the edits that it skipped while it was done or soft-deleted.
	needsSync := task.CompletedAt == nil && (stored.CompletedAt != nil || task.RemovedAt != stored.RemovedAt)
	if needsSync && !hasDayEnded {
		if _, err := SyncDailyTasks(tx, userIDs, nil, action.ReceivedAt); err != nil {
			return stored, err
		}
	}

	if !needsSync && action.PhotoKey == nil {
		stored.DailyTask = task
		return stored, nil
	}
	var reloaded taskRow
	err = queryTasks(tx, actor).Where("task.id = ?", task.ID).Take(&reloaded).Error
	return reloaded, apperror.FromLookup(err, "task")
}

// requireTaskDate returns outside_task_date unless actedAt falls on the task's date. If the task has
// moved with its owner, the bounds at the previous centre apply too: the action may predate the move.
func requireTaskDate(tx *gorm.DB, task taskRow, actedAt time.Time) error {
	isOnDate := !actedAt.Before(task.StartsAt) && actedAt.Before(task.EndsAt)
	if !isOnDate && task.PreviousCentreID != nil {
		err := tx.Raw("SELECT starts_at <= ? AND ends_at > ? FROM centre_days WHERE centre_id = ? AND date = ?",
			actedAt, actedAt, task.PreviousCentreID, task.Date).Scan(&isOnDate).Error
		if err != nil {
			return fmt.Errorf("load %s at centre %s: %w", task.Date, task.PreviousCentreID, err)
		}
	}
	if !isOnDate {
		return apperror.New(api.ErrorCodeOutsideTaskDate,
			"action time %s is not on the task's date %s", actedAt.Format(time.RFC3339), task.Date)
	}
	return nil
}

// getDoneCountChange returns the change to done_count of a task that is counted before and after.
// Any other change alters total_count, and is left to recountProgress.
func getDoneCountChange(before, after model.DailyTask) int {
	switch {
	case !isCounted(before) || !isCounted(after):
		return 0
	case before.CompletedAt == nil && after.CompletedAt != nil:
		return 1
	case before.CompletedAt != nil && after.CompletedAt == nil:
		return -1
	default:
		return 0
	}
}
