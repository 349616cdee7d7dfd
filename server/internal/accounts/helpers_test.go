package accounts_test

import (
	"testing"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

const chosenPassword = "a chosen passphrase"

type fixture struct {
	*apitest.Server
	team  apitest.Team
	admin *apitest.Client
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	return fixture{Server: server, team: team, admin: server.As(team.Admin)}
}

func (f fixture) buildInvite() api.UserInput {
	return api.UserInput{
		ClientID: uuid.New(), DisplayName: "Ravi Kumar", Email: "ravi@example.com",
		Role: api.RoleStaff, CentreIDs: []uuid.UUID{f.team.Centre.ID},
	}
}

func (f fixture) inviteUser(invite api.UserInput) api.IssuedPassword {
	f.T.Helper()
	return apitest.Decode[api.IssuedPassword](f.admin.Post("/admin/users", invite))
}

func (f fixture) loginWith(issued api.IssuedPassword) apitest.Response {
	return f.Login(issued.OrganisationCode, issued.User.Email, *issued.TemporaryPassword)
}

// choosePassword signs in with a temporary password and replaces it.
func (f fixture) choosePassword(issued api.IssuedPassword) *apitest.Client {
	f.T.Helper()
	client := f.WithToken(apitest.Decode[api.Session](f.loginWith(issued)).AccessToken)
	apitest.Decode[api.User](client.Put("/me/password", api.PasswordChangeInput{NewPassword: chosenPassword}))
	return client
}

func (f fixture) createInactiveCentre() model.Centre {
	centre := f.CreateCentre(f.team.Organisation, "Old Mill", "Asia/Kolkata")
	f.Exec("UPDATE centres SET active = false WHERE id = ?", centre.ID)
	return centre
}

func patchUser(client *apitest.Client, user model.User, changes api.UserUpdateInput) apitest.Response {
	changes.ClientID = uuid.New()
	return client.Patch("/admin/users/"+user.ID.String(), changes)
}
