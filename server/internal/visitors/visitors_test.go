package visitors_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

var now = apitest.StartTime

func buildInput(centre model.Centre, name string, timeIn time.Time) api.VisitorInput {
	return api.VisitorInput{ClientID: uuid.New(), CentreID: centre.ID, Name: name, TimeIn: timeIn}
}

func createVisitor(client *apitest.Client, centre model.Centre, name string, timeIn time.Time) api.Visitor {
	return apitest.Decode[api.Visitor](client.Post("/visitors", buildInput(centre, name, timeIn)))
}

func checkOut(client *apitest.Client, visitor api.Visitor, timeOut time.Time) apitest.Response {
	return client.Post("/visitors/"+visitor.ID.String()+"/check-out", api.VisitorCheckOutInput{ClientID: uuid.New(), TimeOut: timeOut})
}

func listNames(client *apitest.Client, query string) ([]string, api.VisitorList) {
	list := apitest.Decode[api.VisitorList](client.Get("/visitors" + query))
	var names []string
	for _, visitor := range list.Items {
		names = append(names, visitor.Name)
	}
	return names, list
}

func TestCreateVisitorTrimsTextAndUsesCentreTime(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	body := buildInput(team.Centre, "  Priya Menon ", now.Add(-9*time.Hour))
	body.Company = new(" Acme ")

	visitor := apitest.Decode[api.Visitor](staff.Post("/visitors", body))

	assert.Equal(t, []string{"Priya Menon", "Acme", ""}, []string{visitor.Name, visitor.Company, visitor.Host})
	assert.Equal(t, "2027-01-11T01:00:00+05:30", visitor.TimeIn.Format(time.RFC3339))
	assert.EqualValues(t, "2027-01-11", visitor.Date)
}

func TestCreateVisitorRejectsBadName(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)

	staff.Post("/visitors", buildInput(team.Centre, " ", now)).RequireFieldError("name", api.FieldErrorRequired)
	staff.Post("/visitors", buildInput(team.Centre, strings.Repeat("क", 81), now)).RequireFieldError("name", api.FieldErrorTooLong)
}

func TestCreateVisitorCapsFutureTime(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)

	assert.Equal(t, now, createVisitor(staff, team.Centre, "Priya", now.Add(48*time.Hour)).TimeIn.UTC())
}

func TestConcurrentReplaysCreateOneVisitor(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	body := buildInput(team.Centre, "Priya", now)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, staff.Post("/visitors", body).Status) })
	}
	group.Wait()

	assert.Equal(t, 1, server.CountRows("visitors"))
}

func TestCreateVisitorRejectsAnotherUsersClientID(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	body := buildInput(team.Centre, "Priya", now)
	staff.Post("/visitors", body).RequireStatus(http.StatusOK)

	server.As(team.Manager).Post("/visitors", body).RequireError(http.StatusConflict, api.ErrorCodeClientIDConflict)
}

func TestCheckOutTime(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	timeIn, earlier, later := now.Add(-time.Hour), now.Add(-20*time.Minute), now.Add(-10*time.Minute)
	testCases := map[string]struct {
		timesOut        []time.Time
		expectedTimeOut time.Time
	}{
		"earlier arrives first":  {[]time.Time{earlier, later}, earlier},
		"earlier arrives second": {[]time.Time{later, earlier}, earlier},
		"before time in":         {[]time.Time{timeIn.Add(-time.Hour)}, timeIn},
		"in the future":          {[]time.Time{now.Add(time.Hour)}, now},
	}
	for name, testCase := range testCases {
		visitor := createVisitor(staff, team.Centre, name, timeIn)
		for _, timeOut := range testCase.timesOut {
			visitor = apitest.Decode[api.Visitor](checkOut(staff, visitor, timeOut))
		}
		assert.Equal(t, testCase.expectedTimeOut, visitor.TimeOut.UTC(), name)
	}
}

func TestOutsidersGetNotFound(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	visitor := createVisitor(staff, team.Centre, "Priya", now)
	otherCentre := server.CreateCentre(team.Organisation, "Lake View", "Asia/Kolkata")

	for _, user := range []model.User{server.CreateUser(team.Organisation, api.RoleStaff, "Ravi", otherCentre), server.CreateTeam().Admin} {
		outsider := server.As(user)
		checkOut(outsider, visitor, now).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		outsider.Post("/visitors", buildInput(team.Centre, "Dev", now)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		outsider.Get("/visitors?centreId="+team.Centre.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		names, _ := listNames(outsider, "")
		assert.Empty(t, names)
	}
	assert.Equal(t, 1, server.CountRows("visitors WHERE time_out IS NULL"))
}

func createTwoDaysOfVisitors(client *apitest.Client, centre model.Centre) {
	yesterday := now.Add(-24 * time.Hour)
	checkOut(client, createVisitor(client, centre, "Left yesterday", yesterday), yesterday).RequireStatus(http.StatusOK)
	createVisitor(client, centre, "Stayed", yesterday)
	createVisitor(client, centre, "Arrived today", now.Add(-time.Hour))
	checkOut(client, createVisitor(client, centre, "Left today", now), now).RequireStatus(http.StatusOK)
}

func TestTodayListsEarlierVisitorsWhoAreNotCheckedOut(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	createTwoDaysOfVisitors(staff, team.Centre)

	for _, query := range []string{"", "?date=2027-01-11"} {
		names, list := listNames(staff, query)
		assert.Equal(t, []string{"Arrived today", "Stayed", "Left today"}, names)
		assert.Equal(t, []int{2, 2}, []int{list.OnSiteCount, list.DayCount})
	}
}

func TestEarlierDateListsOnlyItsVisitors(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	createTwoDaysOfVisitors(staff, team.Centre)

	names, _ := listNames(server.As(team.Manager), "?date=2027-01-10")

	assert.Equal(t, []string{"Stayed", "Left yesterday"}, names)
}

func TestAllCentresUsesEachCentresCurrentDate(t *testing.T) {
	server, team, _ := apitest.StartTeam(t)
	admin := server.As(team.Admin)
	newYork := server.CreateCentre(team.Organisation, "Hudson", "America/New_York")
	checkOut(admin, createVisitor(admin, newYork, "New York", now), now).RequireStatus(http.StatusOK)
	createVisitor(admin, team.Centre, "Kolkata", now)

	names, list := listNames(admin, "")

	assert.Equal(t, []string{"Kolkata", "New York"}, names)
	assert.Equal(t, 2, list.DayCount)
}

func TestListVisitorsPagesAcrossBothGroups(t *testing.T) {
	_, team, staff := apitest.StartTeam(t)
	createTwoDaysOfVisitors(staff, team.Centre)

	_, firstPage := listNames(staff, "?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	names, lastPage := listNames(staff, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Left today"}, names)
	assert.Nil(t, lastPage.NextCursor)
}

func TestWritesNotifyColleagues(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	stream := server.OpenStream(team.Manager)

	visitor := createVisitor(staff, team.Centre, "Priya", now)
	stream.WaitForEvent(api.EventTypeVisitors)
	checkOut(staff, visitor, now).RequireStatus(http.StatusOK)
	stream.WaitForEvent(api.EventTypeVisitors)
}

func TestCreateVisitorSucceedsWithoutRedis(t *testing.T) {
	server, team, staff := apitest.StartTeam(t)
	server.Redis.Close()

	assert.Equal(t, "Priya", createVisitor(staff, team.Centre, "Priya", now).Name)
}
