package tasks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/database"
)

func TestPhotoRequiredTaskRejectsCompletionWithoutPhoto(t *testing.T) {
	f := newFixture(t, 1)

	response := f.staff.SendCompletion(f.loadPhotoRequiredTask(), apitest.StartTime)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePhotoRequired)
	assert.Zero(t, f.CountRows("task_events"))
}

func TestConstraintRejectsCompletionWithoutPhoto(t *testing.T) {
	f := newFixture(t, 1)
	task := f.loadPhotoRequiredTask()

	err := f.DB.Exec("UPDATE daily_tasks SET completed_at = ? WHERE id = ?", apitest.StartTime, task.ID).Error

	assert.True(t, database.IsConstraintViolation(err, "daily_tasks_photo_required"), err)
}

func TestCompleteTaskReturnsPhotoAndSource(t *testing.T) {
	f := newFixture(t, 1)
	photoKey := f.CreatePhotoRow(f.team.Staff)

	task := decodeTask(f.sendCompletionWithPhoto(f.loadPhotoRequiredTask(), apitest.StartTime, photoKey))

	assert.Equal(t, api.TaskStatusDone, task.Status)
	assert.Equal(t, &photoKey, task.PhotoKey)
	assert.Equal(t, new(api.PhotoSourceCamera), task.PhotoSource)
}

func TestCompleteTaskRejectsPhotoOfAnotherUser(t *testing.T) {
	f := newFixture(t, 1)

	response := f.sendCompletionWithPhoto(f.loadPhotoRequiredTask(), apitest.StartTime, f.CreatePhotoRow(f.team.Manager))

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePhotoMissing)
}

func TestPhotoKeptByUndoSatisfiesNextCompletion(t *testing.T) {
	f := newFixture(t, 1)
	task, photoKey := f.loadPhotoRequiredTask(), f.CreatePhotoRow(f.team.Staff)
	f.sendCompletionWithPhoto(task, getTimeBeforeStart(3), photoKey).RequireStatus(http.StatusOK)
	f.staff.SendUndo(task, getTimeBeforeStart(2)).RequireStatus(http.StatusOK)

	completed := decodeTask(f.staff.SendCompletion(task, getTimeBeforeStart(1)))

	assert.Equal(t, &photoKey, completed.PhotoKey)
}

func TestAttachTaskPhotoKeepsStatus(t *testing.T) {
	f := newFixture(t, 1)

	task := decodeTask(f.sendPhoto(f.loadPhotoRequiredTask(), apitest.StartTime, f.CreatePhotoRow(f.team.Staff)))

	assert.NotNil(t, task.PhotoKey)
	assert.Equal(t, api.TaskStatusPending, task.Status)
}

func TestReplacedPhotoStaysOnRecord(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	firstKey, secondKey := f.CreatePhotoRow(f.team.Staff), f.CreatePhotoRow(f.team.Staff)
	f.sendPhoto(task, getTimeBeforeStart(2), firstKey).RequireStatus(http.StatusOK)

	replaced := decodeTask(f.sendPhoto(task, getTimeBeforeStart(1), secondKey))

	assert.Equal(t, &secondKey, replaced.PhotoKey)
	assert.Equal(t, 1, f.CountRows("task_events WHERE photo_key = ?", firstKey))
}

func TestLosingCompletionDeliversItsPhoto(t *testing.T) {
	f := newFixture(t, 1)
	task, photoKey := f.staff.LoadTodayTasks()[0], f.CreatePhotoRow(f.team.Staff)
	f.staff.SendUndo(task, getTimeBeforeStart(1)).RequireStatus(http.StatusOK)

	result := decodeTask(f.sendCompletionWithPhoto(task, getTimeBeforeStart(2), photoKey))

	assert.Equal(t, api.TaskStatusPending, result.Status)
	assert.Equal(t, &photoKey, result.PhotoKey)
}
