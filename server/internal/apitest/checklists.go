package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
)

// LoadChecklist returns the caller's checklist.
func (c *Client) LoadChecklist() api.Checklist {
	return Decode[api.Checklist](c.Get("/tasks/today"))
}

// LoadTodayTasks returns the caller's tasks for today.
func (c *Client) LoadTodayTasks() []api.DailyTask {
	return c.LoadChecklist().Days[0].Tasks
}

// SendCompletion completes task at completedAt, with a new clientId and no photo.
func (c *Client) SendCompletion(task api.DailyTask, completedAt time.Time) Response {
	return c.Post("/tasks/"+task.ID.String()+"/complete", api.TaskCompletionInput{ClientID: uuid.New(), CompletedAt: completedAt})
}

// SendUndo undoes task at undoneAt, with a new clientId.
func (c *Client) SendUndo(task api.DailyTask, undoneAt time.Time) Response {
	return c.Post("/tasks/"+task.ID.String()+"/undo", api.TaskUndoInput{ClientID: uuid.New(), UndoneAt: undoneAt})
}

// AssertProgressMatchesTasks asserts that daily_progress equals a count of the daily_tasks rows.
func (s *Server) AssertProgressMatchesTasks() {
	s.T.Helper()
	assert.Zero(s.T, s.CountRows(`(
		SELECT centre_id, date, user_id, count(completed_at) AS done_count, count(*) AS total_count
		FROM daily_tasks WHERE completed_at IS NOT NULL OR (removed_at IS NULL AND NOT excused)
		GROUP BY centre_id, date, user_id
	) counted FULL JOIN daily_progress USING (centre_id, date, user_id, done_count, total_count)
	WHERE counted.user_id IS NULL OR daily_progress.user_id IS NULL`), "daily_progress rows that differ from daily_tasks")
}
