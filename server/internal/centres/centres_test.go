package centres_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

func startServer(t *testing.T) (server *apitest.Server, team apitest.Team, admin *apitest.Client) {
	server = apitest.NewServer(t)
	team = server.CreateTeam()
	return server, team, server.As(team.Admin)
}

func postCentre(admin *apitest.Client, name, timezone string) apitest.Response {
	return admin.Post("/admin/centres", api.CentreInput{ClientID: uuid.New(), Name: name, Timezone: timezone})
}

func patchCentre(admin *apitest.Client, centre model.Centre, changes api.CentreUpdateInput) apitest.Response {
	changes.ClientID = uuid.New()
	return admin.Patch("/admin/centres/"+centre.ID.String(), changes)
}

func TestCreateCentreAppliesDefaultsAndIsReplaySafe(t *testing.T) {
	_, team, admin := startServer(t)
	fields := api.CentreInput{ClientID: uuid.New(), Name: " Bayside ", Timezone: "america/los_angeles"}
	expected := api.Centre{
		ID: fields.ClientID, OrgID: team.Organisation.ID, Name: "Bayside", Timezone: "America/Los_Angeles",
		UTCOffsetMinutes: -480, Today: "2027-01-10", OnTrackThreshold: 80, Active: true,
	}

	for range 2 {
		assert.Equal(t, expected, apitest.Decode[api.Centre](admin.Post("/admin/centres", fields)))
	}
}

func TestDuplicateCentreNameIsTaken(t *testing.T) {
	server, team, admin := startServer(t)
	otherCentre := server.CreateCentre(team.Organisation, "Lakeside", "UTC")

	postCentre(admin, "harbour point ", "UTC").RequireFieldError("name", api.FieldErrorTaken)
	patchCentre(admin, otherCentre, api.CentreUpdateInput{Name: new("HARBOUR POINT")}).RequireFieldError("name", api.FieldErrorTaken)
}

func TestUnlistedTimezoneIsRejected(t *testing.T) {
	_, _, admin := startServer(t)

	for _, timezone := range []string{"", "Local", "Mars/Olympus", "+05:30", "posixrules"} {
		postCentre(admin, "Bayside", timezone).RequireFieldError("timezone", api.FieldErrorInvalid)
	}
}

func TestEveryListedTimezoneLoads(t *testing.T) {
	_, _, admin := startServer(t)

	timezones := apitest.Decode[api.TimezoneList](admin.Get("/timezones")).Items

	assert.Greater(t, len(timezones), 400)
	assert.Subset(t, timezones, []api.Timezone{
		{Name: "UTC"},
		{Name: "Asia/Kolkata", Country: "India", UTCOffsetMinutes: 330},
		{Name: "Europe/Amsterdam", Country: "Netherlands", UTCOffsetMinutes: 60},
	})
}

func TestUpdateCentreStoresZeroThresholdAndKeepsOtherFields(t *testing.T) {
	_, team, admin := startServer(t)
	expected := apitest.Decode[api.CentreList](admin.Get("/centres")).Items[0]
	expected.OnTrackThreshold = 0

	response := patchCentre(admin, team.Centre, api.CentreUpdateInput{OnTrackThreshold: new(0)})

	assert.Equal(t, expected, apitest.Decode[api.Centre](response))
}

func TestUpdateCentreNotifiesItsStaff(t *testing.T) {
	server, team, admin := startServer(t)
	stream := server.OpenStream(team.Staff)

	patchCentre(admin, team.Centre, api.CentreUpdateInput{Name: new("Harbour East")}).RequireStatus(http.StatusOK)

	stream.WaitForEvent(api.EventTypeCentres)
}

func TestCentreCanBeDeactivatedOnlyWithoutActiveStaff(t *testing.T) {
	server, team, admin := startServer(t)
	deactivation := api.CentreUpdateInput{Active: new(false)}
	patchCentre(admin, team.Centre, deactivation).RequireError(http.StatusConflict, api.ErrorCodeCentreHasStaff)

	server.Exec("UPDATE users SET active = false WHERE id = ?", team.Staff.ID)

	assert.False(t, apitest.Decode[api.Centre](patchCentre(admin, team.Centre, deactivation)).Active)
}

func TestConcurrentMoveAndDeactivationDoNotBothSucceed(t *testing.T) {
	server, team, admin := startServer(t)

	for range 10 {
		centre := server.CreateCentre(team.Organisation, uuid.NewString(), "UTC")
		statusCounts := apitest.CountConcurrentStatuses(2, func(index int) apitest.Response {
			if index == 0 {
				return patchCentre(admin, centre, api.CentreUpdateInput{Active: new(false)})
			}
			move := api.UserUpdateInput{ClientID: uuid.New(), CentreIDs: []uuid.UUID{centre.ID}}
			return admin.Patch("/admin/users/"+team.Staff.ID.String(), move)
		})
		require.Equal(t, 1, statusCounts[http.StatusOK])
	}
}

func TestTimezoneEditAppliesAtOnceWithoutTasks(t *testing.T) {
	_, team, admin := startServer(t)

	response := patchCentre(admin, team.Centre, api.CentreUpdateInput{Timezone: new("America/New_York")})

	assert.EqualValues(t, "2027-01-10", apitest.Decode[api.Centre](response).Today)
}

func TestTimezoneEditAppliesFromNextDateOnceCentreHasTasks(t *testing.T) {
	server, team, admin := startServer(t)
	taskSet, _ := server.CreateTaskSet(team, 1)
	server.AssignTaskSet(taskSet, team.Centre, nil)
	staff := server.As(team.Staff)
	expectedToday := staff.LoadChecklist().Days[0]

	patchCentre(admin, team.Centre, api.CentreUpdateInput{Timezone: new("America/New_York")}).RequireStatus(http.StatusOK)

	days := staff.LoadChecklist().Days
	assert.Equal(t, expectedToday, days[0])
	assert.Equal(t, "2027-01-13 00:00:00 -0500", days[1].EndsAt.Format("2006-01-02 15:04:05 -0700"))
}

func TestListCentresFollowsCallersScope(t *testing.T) {
	server, team, admin := startServer(t)
	server.CreateTeam()
	server.CreateCentre(team.Organisation, "airport", "UTC")

	adminCentres := apitest.Decode[api.CentreList](admin.Get("/centres")).Items
	managerCentres := apitest.Decode[api.CentreList](server.As(team.Manager).Get("/centres")).Items

	require.Len(t, adminCentres, 2)
	assert.Equal(t, "airport", adminCentres[0].Name)
	assert.Equal(t, adminCentres[1:], managerCentres)
	assert.Equal(t, 1, managerCentres[0].StaffCount)
}

func TestListMembersReturnsActivePeopleByName(t *testing.T) {
	server, team, admin := startServer(t)
	disabledUser := server.CreateUser(team.Organisation, api.RoleStaff, "Bela Das", team.Centre)
	server.Exec("UPDATE users SET active = false WHERE id = ?", disabledUser.ID)

	members := apitest.Decode[api.MemberList](admin.Get("/centres/" + team.Centre.ID.String() + "/members")).Items

	assert.Equal(t, []api.Member{
		{ID: team.Staff.ID, DisplayName: "Asha Nair", Role: api.RoleStaff},
		{ID: team.Manager.ID, DisplayName: "Meera Shah", Role: api.RoleManager},
	}, members)
}
