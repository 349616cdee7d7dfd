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
	"walkround/server/internal/calendar"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

const taskColumns = `task.*, day.timezone, day.starts_at, day.ends_at, users.display_name AS user_name,
	photo.source AS photo_source, photo.deleted_at IS NOT NULL AS photo_removed`

// AreaOrder is the SQL sort key that puts a column named area in checklist order.
const AreaOrder = "array_position(ARRAY['washrooms', 'pantry', 'common_areas', 'soft_services'], CAST(area AS text))"

const checklistOrder = AreaOrder + ", task.sort_order, task.title, task.id"

// taskRow is a task with the joined columns that a reply and an action need.
type taskRow struct {
	model.DailyTask
	Timezone     string
	StartsAt     time.Time
	EndsAt       time.Time
	UserName     string
	PhotoSource  *api.PhotoSource
	PhotoRemoved bool
}

// GetTask returns a task to its owner or to a manager of its centre.
func (s *Service) GetTask(ctx context.Context, actor access.Actor, taskID uuid.UUID) (api.DailyTask, error) {
	var row taskRow
	err := queryTasks(s.DB.WithContext(ctx), actor).Where("task.id = ? AND task.removed_at IS NULL", taskID).Take(&row).Error
	if err != nil {
		return api.DailyTask{}, apperror.FromLookup(err, "task")
	}
	return row.toAPI(), nil
}

// ListUserTasks returns the counted tasks of userID on date that actor may see, in checklist order.
func ListUserTasks(db *gorm.DB, actor access.Actor, userID uuid.UUID, date localdate.Date) ([]api.DailyTask, error) {
	return listCountedTasks(queryTasks(db, actor).Where("task.user_id = ? AND task.date = ?", userID, date))
}

func listCountedTasks(query *gorm.DB) ([]api.DailyTask, error) {
	var rows []taskRow
	if err := query.Where(CountedCondition).Order(checklistOrder).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list tasks: %w", err)
	}
	dailyTasks := make([]api.DailyTask, len(rows))
	for index, row := range rows {
		dailyTasks[index] = row.toAPI()
	}
	return dailyTasks, nil
}

// queryTasks selects the taskRows that actor may see.
func queryTasks(db *gorm.DB, actor access.Actor) *gorm.DB {
	return db.Table("daily_tasks task").Select(taskColumns).
		Joins(`JOIN centre_days day ON day.centre_id = task.centre_id AND day.date = task.date
			JOIN users ON users.id = task.user_id
			LEFT JOIN photos photo ON photo.id = task.photo_key`).
		Where(actor.TaskScope("task"))
}

func (r taskRow) toAPI() api.DailyTask {
	status := api.TaskStatusPending
	if r.CompletedAt != nil {
		status = api.TaskStatusDone
	}
	lastActionAt := r.StatusChangedAt
	if r.PhotoAttachedAt != nil && (lastActionAt == nil || r.PhotoAttachedAt.After(*lastActionAt)) {
		lastActionAt = r.PhotoAttachedAt
	}
	return api.DailyTask{
		ID:              r.ID,
		UserID:          r.UserID,
		UserName:        r.UserName,
		CentreID:        r.CentreID,
		TemplateID:      r.TemplateID,
		Date:            r.Date,
		Area:            r.Area,
		Title:           r.Title,
		Instructions:    r.Instructions,
		PhotoRequired:   r.PhotoRequiredSince != nil,
		SortOrder:       r.SortOrder,
		Status:          status,
		CompletedAt:     calendar.LocalizeOptional(r.CompletedAt, r.Timezone),
		ReceivedAt:      calendar.LocalizeOptional(r.ReceivedAt, r.Timezone),
		LastActionAt:    calendar.LocalizeOptional(lastActionAt, r.Timezone),
		PhotoKey:        r.PhotoKey,
		PhotoSource:     r.PhotoSource,
		PhotoAttachedAt: calendar.LocalizeOptional(r.PhotoAttachedAt, r.Timezone),
		PhotoRemoved:    r.PhotoRemoved,
		ClientID:        r.StatusClientID,
		Version:         r.Version,
	}
}
