package tasks_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

// fixture is a team whose staff member has a personal assignment.
type fixture struct {
	*apitest.Server
	team       apitest.Team
	taskSet    model.TaskSet
	templates  []model.TaskTemplate
	assignment model.Assignment
	staff      *apitest.Client
}

func newFixture(t *testing.T, taskCount int) fixture {
	server := apitest.NewServer(t)
	return createFixture(server, server.CreateTeam(), taskCount)
}

func createFixture(server *apitest.Server, team apitest.Team, taskCount int) fixture {
	taskSet, templates := server.CreateTaskSet(team, taskCount)
	assignment := server.AssignTaskSet(taskSet, team.Centre, &team.Staff.ID)
	return fixture{Server: server, team: team, taskSet: taskSet, templates: templates, assignment: assignment, staff: server.As(team.Staff)}
}

// loadPhotoRequiredTask makes every template require a photo, and returns today's first task.
func (f fixture) loadPhotoRequiredTask() api.DailyTask {
	f.Exec("UPDATE task_templates SET photo_required_since = 'epoch'")
	return f.staff.LoadTodayTasks()[0]
}

func (f fixture) sendCompletionWithPhoto(task api.DailyTask, completedAt time.Time, photoKey uuid.UUID) apitest.Response {
	return f.staff.Post(getTaskPath(task)+"/complete", api.TaskCompletionInput{ClientID: uuid.New(), CompletedAt: completedAt, PhotoKey: &photoKey})
}

func (f fixture) sendPhoto(task api.DailyTask, attachedAt time.Time, photoKey uuid.UUID) apitest.Response {
	return f.staff.Put(getTaskPath(task)+"/photo", api.TaskPhotoInput{ClientID: uuid.New(), AttachedAt: attachedAt, PhotoKey: photoKey})
}

func getTaskPath(task api.DailyTask) string { return "/tasks/" + task.ID.String() }

// getTimeBeforeStart returns an action time on the first day, minuteCount minutes before the clock's first value.
func getTimeBeforeStart(minuteCount int) time.Time {
	return apitest.StartTime.Add(-time.Duration(minuteCount) * time.Minute)
}

var decodeTask = apitest.Decode[api.DailyTask]
