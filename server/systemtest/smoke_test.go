//go:build systemtest

package systemtest

import (
	"bytes"
	"debug/elf"
	"image/jpeg"
	"net/http"
	"runtime"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

// TestProductionBinary runs its subtests in order on one installation, which takes long to start.
func TestProductionBinary(t *testing.T) {
	s := startSite(t)

	t.Run("is statically linked", s.testStaticLinking)
	t.Run("runs the periodic jobs", s.testPeriodicJobs)
	t.Run("stores and serves a photo", s.testPhoto)
	t.Run("sends an event to another instance", s.testEvent)
	t.Run("signs in and invites while Redis is down", s.testRedisOutage)
	t.Run("sends mail after Redis returns", s.testRedisRecovery)
	t.Run("erases photos from the store", s.testErasure)
	t.Run("logs no secret or email", s.testLogs)
}

func (s site) testStaticLinking(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("only a Linux binary is static")
	}
	binary, err := elf.Open(s.BinaryPath)
	require.NoError(t, err)
	defer func() { _ = binary.Close() }()

	assert.Nil(t, binary.Section(".interp"))
	assert.Nil(t, binary.Section(".dynamic"))
}

func (s site) testPeriodicJobs(t *testing.T) {
	// The check runs once for a centre and date, and may have run before the staff member was invited.
	s.queryValue(t, "WITH checks AS (DELETE FROM overdue_checks) UPDATE centre_days SET generated = false RETURNING 0")

	// Nothing restarts, so only the schedule can run the jobs.
	apitest.WaitUntil(t, func() bool { return s.queryValue(t, "SELECT count(*) FROM centre_days WHERE generated") == 1 })
	apitest.WaitUntil(t, func() bool { return getJSON[api.AlertList](t, s.staff, "/alerts").UnreadCount > 0 })

	assert.Equal(t, api.AlertTypeChecklistOverdue, getJSON[api.AlertList](t, s.staff, "/alerts").Items[0].Type)
}

func (s site) testPhoto(t *testing.T) {
	photoPath := "/media/" + s.completeTask(t).PhotoKey.String()

	for path, expectedWidth := range map[string]int{photoPath: 1600, photoPath + "?size=thumbnail": 320} {
		photo, err := jpeg.Decode(bytes.NewReader(s.admin.download(t, path)))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, photo.Bounds().Dx())
	}
}

func (s site) testEvent(t *testing.T) {
	otherServer := startServer(t, s.Stack)
	waitForEvent := signIn(t, otherServer, adminEmail, chosenPassword).openStream(t)

	s.completeTask(t)

	waitForEvent(api.EventTypeTasks)
	assert.NoError(t, otherServer.Stop(), "an open stream must not hold up the shutdown")
}

func (s site) testRedisOutage(t *testing.T) {
	s.Redis.Kill()
	require.NoError(t, s.server.Stop())
	require.NoError(t, s.server.Start(t.Context()))

	issued := s.inviteStaff(t, "ravi@example.com")

	assert.False(t, issued.EmailQueued)
	signIn(t, s.server, "ravi@example.com", *issued.TemporaryPassword)
}

func (s site) testRedisRecovery(t *testing.T) {
	require.NoError(t, s.Redis.Start(t.Context()))

	var issued api.IssuedPassword
	apitest.WaitUntil(t, func() bool {
		issued = s.inviteStaff(t, uuid.NewString()+"@example.com")
		return issued.EmailQueued
	})

	assert.Equal(t, *issued.TemporaryPassword, s.receiveTemporaryPassword(t, issued.User.Email))
}

func (s site) testErasure(t *testing.T) {
	require.NotEmpty(t, runRclone(t, s.Stack, "lsf", "--recursive", "--files-only", "store:walkround"))
	request := sendJSON[api.DeletionRequest](t, s.staff, http.MethodPost, "/me/deletion-requests", api.ClientWrite{ClientID: uuid.New()})

	sendJSON[api.DeletionRequest](t, s.admin, http.MethodPost, "/admin/deletion-requests/"+request.ID.String()+"/complete",
		api.ClientWrite{ClientID: uuid.New()})

	apitest.WaitUntil(t, func() bool {
		return runRclone(t, s.Stack, "lsf", "--recursive", "--files-only", "store:walkround") == ""
	})
}

func (s site) testLogs(t *testing.T) {
	log := s.server.ReadLog()

	assert.Contains(t, log, `"route":"/auth/login"`)
	for _, secret := range []string{chosenPassword, s.admin.accessToken, s.TokenKey, s.StoreConfig.SecretAccessKey, "@example.com"} {
		assert.NotContains(t, log, secret)
	}
}
