package apitest

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"walkround/server/api"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

// Password is the password of every user that CreateUser creates.
const Password = "correct horse battery"

// Team is an organisation with one centre in Asia/Kolkata and one user of each role.
type Team struct {
	Organisation model.Organisation
	Centre       model.Centre
	Staff        model.User
	Manager      model.User
	Admin        model.User
}

// Insert inserts a row or a slice of rows.
func (s *Server) Insert(rows any) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Create(rows).Error)
}

// Exec runs one statement.
func (s *Server) Exec(statement string, arguments ...any) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Exec(statement, arguments...).Error)
}

// CountRows returns the number of rows in source, which is a table name with an optional WHERE clause.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.T.Helper()
	var rowCount int
	require.NoError(s.T, s.DB.Raw("SELECT count(*) FROM "+source, arguments...).Scan(&rowCount).Error)
	return rowCount
}

// CreateTeam creates a new organisation.
func (s *Server) CreateTeam() Team {
	organisation := model.Organisation{ID: uuid.New(), Name: "Northwind", Code: rand.Text()[:10], CreatedAt: s.Clock.Now()}
	s.Insert(&organisation)
	centre := s.CreateCentre(organisation, "Harbour Point", "Asia/Kolkata")
	return Team{
		Organisation: organisation,
		Centre:       centre,
		Staff:        s.CreateUser(organisation, api.RoleStaff, "Asha Nair", centre),
		Manager:      s.CreateUser(organisation, api.RoleManager, "Meera Shah", centre),
		Admin:        s.CreateUser(organisation, api.RoleAdmin, "Anita Rao"),
	}
}

// CreateCentre creates an active centre with a threshold of 80.
func (s *Server) CreateCentre(organisation model.Organisation, name, timezone string) model.Centre {
	centre := model.Centre{
		ID: uuid.New(), OrganisationID: organisation.ID, Name: name, Timezone: timezone,
		OnTrackThreshold: 80, Active: true, CreatedAt: s.Clock.Now(),
	}
	s.Insert(&centre)
	return centre
}

// CreateUser creates an active user who is a member of centres.
func (s *Server) CreateUser(organisation model.Organisation, role api.Role, displayName string, centres ...model.Centre) model.User {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(s.T, err)
	user := model.User{
		ID: uuid.New(), OrganisationID: organisation.ID, Role: role, DisplayName: displayName,
		Email: new(strings.ToLower(rand.Text()[:10]) + "@example.com"), PasswordHash: new(string(passwordHash)),
		PasswordChangedAt: new(s.Clock.Now()), Active: true, CreatedAt: s.Clock.Now(),
	}
	s.Insert(&user)
	for _, centre := range centres {
		s.Insert(&model.CentreMember{UserID: user.ID, CentreID: centre.ID})
	}
	return user
}

// CreateTaskSet creates a set of "Task 1" to "Task n" that cycle through the areas and need no photo.
func (s *Server) CreateTaskSet(team Team, taskCount int) (model.TaskSet, []model.TaskTemplate) {
	taskSet := model.TaskSet{
		ID: uuid.New(), OrganisationID: team.Organisation.ID, Name: "Housekeeping", Version: 1,
		CreatedBy: team.Admin.ID, UpdatedAt: s.Clock.Now(),
	}
	s.Insert(&taskSet)
	areas := []api.Area{api.AreaWashrooms, api.AreaPantry, api.AreaCommonAreas, api.AreaSoftServices}
	templates := make([]model.TaskTemplate, taskCount)
	for index := range templates {
		templates[index] = model.TaskTemplate{
			ID: uuid.New(), TaskSetID: taskSet.ID, Area: areas[index%len(areas)],
			Title: fmt.Sprintf("Task %d", index+1), SortOrder: index,
		}
	}
	s.Insert(&templates)
	return taskSet, templates
}

// AssignTaskSet assigns taskSet on every weekday to userID, or for nil to the whole centre. It generates no tasks.
func (s *Server) AssignTaskSet(taskSet model.TaskSet, centre model.Centre, userID *uuid.UUID) model.Assignment {
	assignment := model.Assignment{
		ID: uuid.New(), TaskSetID: taskSet.ID, CentreID: centre.ID, UserID: userID,
		Weekdays: database.IntArray{1, 2, 3, 4, 5, 6, 7}, StartDate: "2020-01-01",
		ClientID: uuid.New(), CreatedBy: taskSet.CreatedBy, CreatedAt: s.Clock.Now(),
	}
	s.Insert(&assignment)
	return assignment
}

// CreatePhotoRow records a photo of user's without storing an object, and returns its photoKey.
func (s *Server) CreatePhotoRow(user model.User) uuid.UUID {
	photo := model.Photo{
		ID: uuid.New(), OrganisationID: user.OrganisationID, UploadedBy: user.ID,
		Source: api.PhotoSourceCamera, CreatedAt: s.Clock.Now(),
	}
	s.Insert(&photo)
	return photo.ID
}

// MoveUser has team's admin make centre the only centre of user.
func (s *Server) MoveUser(team Team, user model.User, centre model.Centre) {
	s.T.Helper()
	changes := api.UserUpdateInput{ClientID: uuid.New(), CentreIDs: []uuid.UUID{centre.ID}}
	s.As(team.Admin).Patch("/admin/users/"+user.ID.String(), changes).RequireStatus(http.StatusOK)
}
