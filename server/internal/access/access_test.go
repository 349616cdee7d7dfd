package access_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

func TestListCentresFollowsRole(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	secondCentre := server.CreateCentre(team.Organisation, "Mill Yard", "Europe/London")
	server.CreateTeam()

	for _, testCase := range []struct {
		user        model.User
		expectedIDs database.UUIDArray
	}{
		{team.Staff, database.UUIDArray{team.Centre.ID}},
		{team.Manager, database.UUIDArray{team.Centre.ID}},
		{team.Admin, database.UUIDArray{team.Centre.ID, secondCentre.ID}},
	} {
		actor, err := server.App.Services.Auth.Authenticate(t.Context(), server.As(testCase.user).GetToken())
		require.NoError(t, err)

		centres, err := access.ListCentres(server.DB, actor, nil)

		require.NoError(t, err)
		assert.Equal(t, testCase.expectedIDs, access.GetCentreIDs(centres), testCase.user.Role)
	}
}
