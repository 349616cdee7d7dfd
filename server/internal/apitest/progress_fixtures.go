package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

// CreateTeamWithTasks creates a team whose centre has taskCount tasks for each person on every day.
func (s *Server) CreateTeamWithTasks(taskCount int) (Team, model.TaskSet) {
	team := s.CreateTeam()
	taskSet, _ := s.CreateTaskSet(team, taskCount)
	s.AssignTaskSet(taskSet, team.Centre, nil)
	return team, taskSet
}

// CreateStaffedCentre creates a centre with one staff member, who has taskSet on every day.
func (s *Server) CreateStaffedCentre(team Team, taskSet model.TaskSet, name, timezone string) (model.Centre, model.User) {
	centre := s.CreateCentre(team.Organisation, name, timezone)
	s.AssignTaskSet(taskSet, centre, nil)
	return centre, s.CreateUser(team.Organisation, api.RoleStaff, name+" staff", centre)
}

// CompleteFirstTasks loads user's checklist, ticks the first doneCount of today's tasks, and returns today's tasks.
func (s *Server) CompleteFirstTasks(user model.User, doneCount int) []api.DailyTask {
	s.T.Helper()
	client := s.As(user)
	dailyTasks := client.LoadTodayTasks()
	for _, task := range dailyTasks[:doneCount] {
		client.SendCompletion(task, s.Clock.Now()).RequireStatus(http.StatusOK)
	}
	return dailyTasks
}

// MarkAbsent records an absence for one date. targetField is "userId" or "centreId".
func (s *Server) MarkAbsent(manager model.User, targetField string, targetID uuid.UUID, date localdate.Date) {
	s.T.Helper()
	body := map[string]any{"clientId": uuid.New(), targetField: targetID, "startDate": date, "endDate": date}
	s.As(manager).Post("/absences", body).RequireStatus(http.StatusOK)
}

// InsertIssueRow stores an issue of team.Staff's with no events. It is resolved unless resolvedAt is nil.
func (s *Server) InsertIssueRow(team Team, title string, raisedAt time.Time, resolvedAt *time.Time) {
	s.T.Helper()
	issue := model.Issue{
		ID: uuid.New(), OrganisationID: team.Organisation.ID, CentreID: team.Centre.ID, Area: api.AreaCommonAreas,
		Title: title, Status: api.IssueStatusRaised, RaisedBy: team.Staff.ID, RaisedAt: raisedAt, Version: 1,
	}
	if resolvedAt != nil {
		issue.Status, issue.ResolvedAt, issue.ResolutionNote = api.IssueStatusResolved, resolvedAt, new("Fixed")
	}
	s.Insert(&issue)
}
