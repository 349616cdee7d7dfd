//go:build systemtest

package systemtest

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/systemtest/stack"
)

const (
	organisationCode = "NORTHWIND"
	adminEmail       = "anita@example.com"
	staffEmail       = "asha@example.com"
	chosenPassword   = "a chosen passphrase"
)

// site is a running installation with one centre, whose one staff member has a task.
type site struct {
	*stack.Stack
	server *stack.Server
	centre api.Centre
	admin  client
	staff  client
}

func startStack(t *testing.T) *stack.Stack {
	services, err := stack.Start(t.Context(), stack.Options{})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, services.Close()) })
	return services
}

func startServer(t *testing.T, services *stack.Stack) *stack.Server {
	server, err := services.StartServer(t.Context())
	require.NoError(t, err)
	return server
}

// startSite goes from an empty database to a staff member who signed in with the mailed password.
func startSite(t *testing.T) site {
	s := site{Stack: startStack(t)}
	temporaryPassword, err := s.CreateOrganisation(t.Context(), organisationCode, adminEmail)
	require.NoError(t, err)
	s.server = startServer(t, s.Stack)
	s.admin = s.choosePassword(t, adminEmail, temporaryPassword)
	s.centre = sendJSON[api.Centre](t, s.admin, http.MethodPost, "/admin/centres",
		api.CentreInput{ClientID: uuid.New(), Name: "Harbour Point", Timezone: s.findAfternoonTimezone(t)})
	taskSet := sendJSON[api.TaskSet](t, s.admin, http.MethodPost, "/task-sets", api.TaskSetInput{
		ClientID: uuid.New(), Name: "Housekeeping",
		Templates: []api.TaskTemplateInput{{Area: api.AreaPantry, Title: "Wipe counters", PhotoRequired: true}},
	})
	s.inviteStaff(t, staffEmail, taskSet.ID)
	s.staff = s.choosePassword(t, staffEmail, s.receiveTemporaryPassword(t, staffEmail))
	return s
}

func (s site) inviteStaff(t *testing.T, email string, taskSetIDs ...uuid.UUID) api.IssuedPassword {
	return sendJSON[api.IssuedPassword](t, s.admin, http.MethodPost, "/admin/users", api.UserInput{
		ClientID: uuid.New(), DisplayName: "Asha Nair", Email: email, Role: api.RoleStaff,
		CentreIDs: []uuid.UUID{s.centre.ID}, TaskSetIDs: taskSetIDs,
	})
}

func (s site) receiveTemporaryPassword(t *testing.T, email string) string {
	type searchResult struct{ Messages []struct{ ID string } }
	mailpit, searchPath := client{baseURL: s.MailURL}, "/api/v1/search?query="+url.QueryEscape("to:"+email)
	apitest.WaitUntil(t, func() bool { return len(getJSON[searchResult](t, mailpit, searchPath).Messages) > 0 })
	messageID := getJSON[searchResult](t, mailpit, searchPath).Messages[0].ID
	password, err := stack.FindTemporaryPassword(getJSON[struct{ Text string }](t, mailpit, "/api/v1/message/"+messageID).Text)
	require.NoError(t, err)
	return password
}

func (s site) choosePassword(t *testing.T, email, temporaryPassword string) client {
	user := signIn(t, s.server, email, temporaryPassword)
	sendJSON[api.User](t, user, http.MethodPut, "/me/password", api.PasswordChangeInput{NewPassword: chosenPassword})
	return user
}

func signIn(t *testing.T, server *stack.Server, email, password string) client {
	session := sendJSON[api.Session](t, client{baseURL: server.URL}, http.MethodPost, "/auth/login",
		api.LoginInput{OrganisationCode: organisationCode, Email: email, Password: password})
	return client{baseURL: server.URL, accessToken: session.AccessToken}
}

// findAfternoonTimezone returns a zone in which the overdue check is due and midnight is hours away.
func (s site) findAfternoonTimezone(t *testing.T) string {
	for _, timezone := range getJSON[api.TimezoneList](t, s.admin, "/timezones").Items {
		if hour := time.Now().In(time.FixedZone("", timezone.UTCOffsetMinutes*60)).Hour(); hour >= 16 && hour < 21 {
			return timezone.Name
		}
	}
	require.FailNow(t, "no time zone is between 16:00 and 21:00")
	return ""
}

// completeTask completes the staff member's task with a new photo.
func (s site) completeTask(t *testing.T) api.DailyTask {
	task := getJSON[api.Checklist](t, s.staff, "/tasks/today").Days[0].Tasks[0]
	return sendJSON[api.DailyTask](t, s.staff, http.MethodPost, "/tasks/"+task.ID.String()+"/complete",
		api.TaskCompletionInput{ClientID: uuid.New(), CompletedAt: time.Now(), PhotoKey: new(s.staff.uploadPhoto(t))})
}
