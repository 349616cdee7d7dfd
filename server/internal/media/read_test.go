package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
	"walkround/server/internal/apperror"
	"walkround/server/internal/media"
	"walkround/server/internal/model"
)

func TestGetPhotoFollowsVisibilityOfRecord(t *testing.T) {
	for recordType, expectedColleagueStatus := range map[string]int{
		"task":          http.StatusNotFound,
		"replaced task": http.StatusNotFound,
		"issue":         http.StatusOK,
		"issue event":   http.StatusOK,
	} {
		t.Run(recordType, func(t *testing.T) {
			server := apitest.NewServer(t)
			team := server.CreateTeam()
			otherCentre := server.CreateCentre(team.Organisation, "Mill Yard", "Europe/London")
			photoKey := server.As(team.Staff).UploadPhoto()
			attachFunctions[recordType](server, team, photoKey)

			for name, testCase := range map[string]struct {
				user           model.User
				expectedStatus int
			}{
				"uploader":           {team.Staff, http.StatusOK},
				"manager":            {team.Manager, http.StatusOK},
				"admin":              {team.Admin, http.StatusOK},
				"colleague":          {server.CreateUser(team.Organisation, api.RoleStaff, "Ravi", team.Centre), expectedColleagueStatus},
				"staff elsewhere":    {server.CreateUser(team.Organisation, api.RoleStaff, "Tom", otherCentre), http.StatusNotFound},
				"manager elsewhere":  {server.CreateUser(team.Organisation, api.RoleManager, "Sara", otherCentre), http.StatusNotFound},
				"other organisation": {server.CreateTeam().Admin, http.StatusNotFound},
			} {
				client := server.As(testCase.user)
				assert.Equal(t, testCase.expectedStatus, client.Get(getPhotoPath(photoKey)).Status, name)
				assert.Equal(t, testCase.expectedStatus, client.Get(getThumbnailPath(photoKey)).Status, name)
			}
		})
	}
}

func TestGetPhotoHidesUnattachedPhotoFromOthers(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	attachToIssue(server, team, server.As(team.Staff).UploadPhoto())
	photoKey := server.As(team.Staff).UploadPhoto()

	server.As(team.Admin).Get(getPhotoPath(photoKey)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestGetPhotoRequiresToken(t *testing.T) {
	server := apitest.NewServer(t)
	photoKey := server.As(server.CreateTeam().Staff).UploadPhoto()

	server.Anonymous().Get(getPhotoPath(photoKey)).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestGetPhotoIsCachedPrivately(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	response := client.Get(getPhotoPath(client.UploadPhoto()))

	assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestGetPhotoIsRetryableWhileStoreIsDown(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	photoKey := client.UploadPhoto()
	server.IsStoreDown.Store(true)

	response := client.Get(getPhotoPath(photoKey))

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestRequireOwnPhotoRejectsOtherPhotos(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	actor := access.Actor{UserID: team.Staff.ID}

	require.NoError(t, media.RequireOwnPhoto(server.DB, actor, server.CreatePhotoRow(team.Staff)))
	for _, photoKey := range []uuid.UUID{uuid.New(), server.CreatePhotoRow(team.Manager)} {
		var appError *apperror.Error
		require.ErrorAs(t, media.RequireOwnPhoto(server.DB, actor, photoKey), &appError)
		assert.Equal(t, api.ErrorCodePhotoMissing, appError.Code)
	}
}
