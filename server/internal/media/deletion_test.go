package media_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
	"walkround/server/internal/media"
)

func runJobAfterDays(server *apitest.Server, dayCount time.Duration) {
	server.T.Helper()
	server.Clock.Advance(dayCount * 24 * time.Hour)
	require.NoError(server.T, server.App.Services.Media.DeleteOrphanedMedia(server.T.Context()))
}

func TestOrphanIsDeletedAfter30Days(t *testing.T) {
	server := apitest.NewServer(t)
	server.As(server.CreateTeam().Staff).UploadPhoto()

	runJobAfterDays(server, 29)
	assert.Equal(t, 2, server.CountObjects())

	runJobAfterDays(server, 1)
	assert.Zero(t, server.CountObjects())
	assert.Zero(t, server.CountRows("photos"))
}

func TestDeletedOrphanCanBeUploadedAgain(t *testing.T) {
	server := apitest.NewServer(t)
	staff := server.CreateTeam().Staff
	photoKey := server.As(staff).UploadPhoto()
	runJobAfterDays(server, 30)

	server.As(staff).SendPhoto(photoKey, apitest.BuildJPEG(t, 8, 8)).RequireStatus(http.StatusOK)

	runJobAfterDays(server, 1)
	server.As(staff).Get(getPhotoPath(photoKey)).RequireStatus(http.StatusOK)
}

func TestAttachedPhotoIsKept(t *testing.T) {
	for recordType, attachPhoto := range attachFunctions {
		t.Run(recordType, func(t *testing.T) {
			server := apitest.NewServer(t)
			team := server.CreateTeam()
			attachPhoto(server, team, server.As(team.Staff).UploadPhoto())

			runJobAfterDays(server, 31)

			assert.Equal(t, 2, server.CountObjects())
		})
	}
}

func TestPhotoBeingAttachedIsKept(t *testing.T) {
	server := apitest.NewServer(t)
	staff := server.CreateTeam().Staff
	photoKey := server.As(staff).UploadPhoto()

	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		err := media.RequireOwnPhoto(tx, access.Actor{UserID: staff.ID}, photoKey)
		runJobAfterDays(server, 31)
		return err
	}))

	assert.Equal(t, 2, server.CountObjects())
}

func TestObjectsOfUnfinishedUploadAreDeleted(t *testing.T) {
	server := apitest.NewServer(t)
	staff := server.CreateTeam().Staff
	server.Exec("UPDATE users SET active = false WHERE id = ?", staff.ID)
	file := apitest.BuildJPEG(t, 8, 8)
	err := server.App.Services.Media.StorePhoto(t.Context(), access.Actor{UserID: staff.ID, OrganisationID: staff.OrganisationID}, media.Upload{
		PhotoKey: uuid.New(), Source: api.PhotoSourceCamera, File: io.NewSectionReader(bytes.NewReader(file), 0, int64(len(file))),
	})
	require.ErrorContains(t, err, "disabled during the upload")

	runJobAfterDays(server, 1)

	assert.Zero(t, server.CountObjects())
}

func TestRemovedPhotoIsGoneOnlyToThoseWhoSeeItsRecord(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	photoKey := server.As(team.Staff).UploadPhoto()
	attachToTask(server, team, photoKey)
	colleague := server.CreateUser(team.Organisation, api.RoleStaff, "Ravi Menon", team.Centre)

	require.NoError(t, media.MarkUserPhotosDeleted(server.DB, team.Staff.ID, server.Clock.Now()))

	server.As(team.Manager).Get(getPhotoPath(photoKey)).RequireError(http.StatusGone, api.ErrorCodePhotoRemoved)
	server.As(colleague).Get(getPhotoPath(photoKey)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestObjectDeletionIsRetriedUntilConfirmed(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.As(team.Staff).UploadPhoto()
	keptPhotoKey := server.As(team.Manager).UploadPhoto()
	require.NoError(t, media.MarkUserPhotosDeleted(server.DB, team.Staff.ID, server.Clock.Now()))

	server.IsStoreDown.Store(true)
	require.Error(t, server.App.Services.Media.DeleteOrphanedMedia(t.Context()))
	server.IsStoreDown.Store(false)
	runJobAfterDays(server, 0)

	assert.Equal(t, 2, server.CountObjects())
	assert.Zero(t, server.CountRows("object_deletions"))
	server.As(team.Manager).Get(getPhotoPath(keptPhotoKey)).RequireStatus(http.StatusOK)
}
