package tasksets_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

// fixture is a team with a set of three tasks, created by its manager.
type fixture struct {
	*apitest.Server
	team    apitest.Team
	taskSet api.TaskSet
	staff   *apitest.Client
	manager *apitest.Client
	admin   *apitest.Client
}

func newFixture(t *testing.T) *fixture {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	f := &fixture{Server: server, team: team, staff: server.As(team.Staff), manager: server.As(team.Manager), admin: server.As(team.Admin)}
	f.taskSet = apitest.Decode[api.TaskSet](f.manager.Post("/task-sets", buildTaskSetInput("Mop", "Restock", "Wipe")))
	return f
}

// newAssignedFixture also assigns the set to the whole centre.
func newAssignedFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.assign(api.AssignmentInput{CentreID: &f.team.Centre.ID})
	return f
}

func buildTaskSetInput(titles ...string) api.TaskSetInput {
	body := api.TaskSetInput{ClientID: uuid.New(), Name: "Housekeeping", Templates: []api.TaskTemplateInput{}}
	for _, title := range titles {
		body.Templates = append(body.Templates, api.TaskTemplateInput{Area: api.AreaWashrooms, Title: title})
	}
	return body
}

// buildUpdateInput returns a save of taskSet that changes nothing.
func buildUpdateInput(taskSet api.TaskSet) api.TaskSetUpdateInput {
	body := api.TaskSetUpdateInput{ClientID: uuid.New(), Version: taskSet.Version, Name: taskSet.Name}
	for _, template := range taskSet.Templates {
		body.Templates = append(body.Templates, api.TaskTemplateInput{
			ID: &template.ID, Area: template.Area, Title: template.Title,
			Instructions: &template.Instructions, PhotoRequired: template.PhotoRequired,
		})
	}
	return body
}

func (f *fixture) getSetPath() string { return "/task-sets/" + f.taskSet.ID.String() }

func (f *fixture) editSet(edit func(body *api.TaskSetUpdateInput)) {
	body := buildUpdateInput(f.taskSet)
	edit(&body)
	f.taskSet = apitest.Decode[api.TaskSet](f.manager.Put(f.getSetPath(), body))
}

func (f *fixture) sendAssignment(client *apitest.Client, body api.AssignmentInput) apitest.Response {
	body.ClientID = uuid.New()
	return client.Post(f.getSetPath()+"/assignments", body)
}

func (f *fixture) assign(body api.AssignmentInput) []api.Assignment {
	return apitest.Decode[api.AssignmentList](f.sendAssignment(f.admin, body)).Items
}

func (f *fixture) listAssignments() []api.Assignment {
	return apitest.Decode[api.AssignmentList](f.manager.Get(f.getSetPath() + "/assignments")).Items
}

func (f *fixture) listSummaries() []api.TaskSetSummary {
	return apitest.Decode[api.TaskSetList](f.manager.Get("/task-sets")).Items
}

func (f *fixture) createOtherCentre() model.Centre {
	return f.CreateCentre(f.team.Organisation, "Lakeside", "America/New_York")
}

func (f *fixture) countAlerts() int {
	return f.CountRows("alerts WHERE type = 'taskset_changed' AND user_id = ?", f.team.Staff.ID)
}

// listCountedTitles reads the stored rows, since loading the checklist would sync them.
func (f *fixture) listCountedTitles(date string) []string {
	var titles []string
	require.NoError(f.T, f.DB.Table("daily_tasks task").Where("date = ?", date).Where(tasks.CountedCondition).
		Order("sort_order, title").Pluck("title", &titles).Error)
	f.AssertProgressMatchesTasks()
	return titles
}

const (
	today    = "2027-01-11"
	tomorrow = "2027-01-12"
)
