package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/dev/demo"
	"walkround/server/internal/apitest"
)

func TestSeedGivesFirstLoginTenPendingTasksInFourAreas(t *testing.T) {
	server := apitest.NewServer(t)
	logins, err := demo.ReadLogins("../../../dev/accounts.json")
	require.NoError(t, err)

	require.NoError(t, demo.Seed(t.Context(), server.Dependencies, logins))

	session := apitest.Decode[api.Session](server.Anonymous().Post("/auth/login", api.LoginInput{
		OrganisationCode: logins.OrganisationCode, Email: logins.Accounts[0].Email, Password: logins.Accounts[0].Password,
	}))
	checklist := apitest.Decode[api.Checklist](server.WithToken(session.AccessToken).Get("/tasks/today"))
	pendingCountByArea := map[api.Area]int{}
	for _, task := range checklist.Days[0].Tasks {
		require.Equal(t, api.TaskStatusPending, task.Status)
		pendingCountByArea[task.Area]++
	}
	assert.Equal(t, map[api.Area]int{
		api.AreaWashrooms: 3, api.AreaPantry: 2, api.AreaCommonAreas: 3, api.AreaSoftServices: 2,
	}, pendingCountByArea)
}
