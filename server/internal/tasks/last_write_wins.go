package tasks

import (
	"bytes"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/model"
)

// Values of task_events.type.
const (
	actionComplete = "complete"
	actionUndo     = "undo"
	actionPhoto    = "photo"
)

// applyAction returns task after action. The status and the photo each keep the latest action
// that sets them, so the result is independent of the order in which actions arrive.
func applyAction(task model.DailyTask, action model.TaskEvent) (model.DailyTask, error) {
	updated := task
	if action.PhotoKey != nil && isLaterAction(action, task.PhotoAttachedAt, task.PhotoClientID) {
		updated.PhotoKey, updated.PhotoAttachedAt, updated.PhotoClientID = action.PhotoKey, &action.ActedAt, &action.ClientID
	}
	if action.Type == actionComplete {
		isPhotoRequired := task.PhotoRequiredSince != nil && !action.ActedAt.Before(*task.PhotoRequiredSince)
		if isPhotoRequired && updated.PhotoKey == nil {
			return task, apperror.New(api.ErrorCodePhotoRequired, "task %s requires a photoKey", task.ID)
		}
		updated.RemovedAt = nil
	}
	if action.Type != actionPhoto && isLaterAction(action, task.StatusChangedAt, task.StatusClientID) {
		updated.StatusChangedAt, updated.StatusClientID = &action.ActedAt, &action.ClientID
		updated.CompletedAt, updated.ReceivedAt = nil, nil
		if action.Type == actionComplete {
			updated.CompletedAt, updated.ReceivedAt = &action.ActedAt, &action.ReceivedAt
		}
	}
	if updated != task {
		updated.Version++
	}
	return updated, nil
}

// isLaterAction orders by action time and then by clientId. storedAt is nil if there is no earlier action.
func isLaterAction(action model.TaskEvent, storedAt *time.Time, storedClientID *uuid.UUID) bool {
	if storedAt == nil {
		return true
	}
	if !action.ActedAt.Equal(*storedAt) {
		return action.ActedAt.After(*storedAt)
	}
	return bytes.Compare(action.ClientID[:], storedClientID[:]) > 0
}
