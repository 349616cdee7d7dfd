package media_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/media"
)

func TestUploadPhotoStoresPhotoAndThumbnail(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	clientID := uuid.New()

	photo := apitest.Decode[api.UploadedPhoto](client.SendPhoto(clientID, apitest.BuildJPEG(t, 2048, 128)))

	assert.Equal(t, clientID, photo.PhotoKey)
	assert.Equal(t, image.Pt(2048, 128), decodeJPEG(t, client.Get(getPhotoPath(clientID))).Bounds().Size())
	assert.Equal(t, image.Pt(320, 20), decodeJPEG(t, client.Get(getThumbnailPath(clientID))).Bounds().Size())
}

func TestUploadPhotoDoesNotUpscaleThumbnail(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	photoKey := uploadFile(client, apitest.BuildJPEG(t, 100, 60))

	assert.Equal(t, image.Pt(100, 60), decodeJPEG(t, client.Get(getThumbnailPath(photoKey))).Bounds().Size())
}

func TestUploadPhotoAppliesOrientation(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	const rotateClockwise = 6

	photoKey := uploadFile(client, addEXIF(apitest.BuildJPEG(t, 640, 480), rotateClockwise))

	for _, path := range []string{getPhotoPath(photoKey), getThumbnailPath(photoKey)} {
		picture := decodeJPEG(t, client.Get(path))
		size := picture.Bounds().Size()
		assert.Less(t, size.X, size.Y, path)
		assert.True(t, isWhite(picture.At(size.X-10, 10)), "top right of %s", path)
		assert.False(t, isWhite(picture.At(10, 10)), "top left of %s", path)
	}
}

func TestUploadPhotoDropsMetadata(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	photoKey := uploadFile(client, append(addEXIF(apitest.BuildJPEG(t, 64, 48), 1), gpsMarker...))

	for _, path := range []string{getPhotoPath(photoKey), getThumbnailPath(photoKey)} {
		response := client.Get(path)
		response.RequireStatus(http.StatusOK)
		assert.NotContains(t, string(response.Body), gpsMarker)
	}
}

func TestUploadPhotoNamesWhatIsWrongWithFile(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	validFile := apitest.BuildJPEG(t, 640, 480)
	var pngFile bytes.Buffer
	require.NoError(t, png.Encode(&pngFile, image.NewGray(image.Rect(0, 0, 8, 8))))

	for name, testCase := range map[string]struct {
		file           []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"empty":            {[]byte{}, http.StatusUnprocessableEntity, api.ErrorCodePhotoNotJpeg},
		"PNG":              {pngFile.Bytes(), http.StatusUnprocessableEntity, api.ErrorCodePhotoNotJpeg},
		"truncated header": {validFile[:40], http.StatusUnprocessableEntity, api.ErrorCodePhotoUnreadable},
		"truncated pixels": {validFile[:len(validFile)/2], http.StatusUnprocessableEntity, api.ErrorCodePhotoUnreadable},
		"too wide":         {apitest.BuildJPEG(t, 2049, 8), http.StatusUnprocessableEntity, api.ErrorCodePhotoTooManyPixels},
		"too tall":         {apitest.BuildJPEG(t, 8, 2049), http.StatusUnprocessableEntity, api.ErrorCodePhotoTooManyPixels},
		"over 5 MB":        {make([]byte, media.MaxPhotoBytes+1), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
	} {
		t.Log(name)
		client.SendPhoto(uuid.New(), testCase.file).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
	assert.Zero(t, server.CountObjects())
}

func TestUploadPhotoAcceptsExactSizeLimit(t *testing.T) {
	server := apitest.NewServer(t)
	file := apitest.BuildJPEG(t, 64, 48)
	paddedFile := slices.Concat(file, make([]byte, media.MaxPhotoBytes-len(file)))

	server.As(server.CreateTeam().Staff).SendPhoto(uuid.New(), paddedFile).RequireStatus(http.StatusOK)
}

func TestUploadPhotoNamesInvalidField(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	file, clientID := apitest.BuildJPEG(t, 8, 8), uuid.NewString()

	for _, testCase := range []struct {
		fields         map[string]string
		file           []byte
		expectedField  string
		expectedReason api.FieldError
	}{
		{map[string]string{"photoSource": "camera"}, file, "clientId", api.FieldErrorRequired},
		{map[string]string{"photoSource": "camera", "clientId": "7"}, file, "clientId", api.FieldErrorInvalid},
		{map[string]string{"photoSource": "scanner", "clientId": clientID}, file, "photoSource", api.FieldErrorInvalid},
		{map[string]string{"photoSource": "library", "clientId": clientID}, nil, "file", api.FieldErrorRequired},
	} {
		contentType, body := apitest.BuildUploadForm(t, testCase.fields, testCase.file)
		response := client.SendRaw(http.MethodPost, "/media", contentType, bytes.NewReader(body))
		response.RequireFieldError(testCase.expectedField, testCase.expectedReason)
	}
}

func TestUploadPhotoRejectsBodyThatIsNotMultipart(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	for _, contentType := range []string{"application/json", "multipart/form-data; boundary=x"} {
		response := client.SendRaw(http.MethodPost, "/media", contentType, bytes.NewReader([]byte("{}")))
		response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInput)
	}
}

func TestUploadPhotoReplayKeepsFirstFile(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	photoKey := uploadFile(client, apitest.BuildJPEG(t, 64, 48))

	client.SendPhoto(photoKey, apitest.BuildJPEG(t, 16, 16)).RequireStatus(http.StatusOK)

	assert.Equal(t, 64, decodeJPEG(t, client.Get(getPhotoPath(photoKey))).Bounds().Dx())
	assert.Equal(t, 2, server.CountObjects())
}

func TestConcurrentReplaysLeaveOnePhoto(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	photoKey, file := uuid.New(), apitest.BuildJPEG(t, 320, 240)

	var uploads sync.WaitGroup
	for range 8 {
		uploads.Go(func() { assert.Equal(t, http.StatusOK, client.SendPhoto(photoKey, file).Status) })
	}
	uploads.Wait()
	runJobAfterDays(server, 1)

	assert.Equal(t, 2, server.CountObjects())
	client.Get(getPhotoPath(photoKey)).RequireStatus(http.StatusOK)
}

func TestUploadPhotoRejectsClientIDOfAnotherUser(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	photoKey := server.As(team.Staff).UploadPhoto()

	response := server.As(team.Manager).SendPhoto(photoKey, apitest.BuildJPEG(t, 8, 8))

	response.RequireError(http.StatusConflict, api.ErrorCodeClientIDConflict)
}

func TestUploadPhotoIsRetryableWhileStoreIsDown(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	photoKey, file := uuid.New(), apitest.BuildJPEG(t, 8, 8)

	server.IsStoreDown.Store(true)
	client.SendPhoto(photoKey, file).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	server.IsStoreDown.Store(false)
	client.SendPhoto(photoKey, file).RequireStatus(http.StatusOK)

	client.Get(getPhotoPath(photoKey)).RequireStatus(http.StatusOK)
}

func TestUploadPhotoRemovesSpoolFiles(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	spoolDirectory := t.TempDir()
	t.Setenv("TMPDIR", spoolDirectory)

	client.UploadPhoto()
	client.SendPhoto(uuid.New(), []byte("text")).RequireStatus(http.StatusUnprocessableEntity)

	entries, err := os.ReadDir(spoolDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestUploadPhotoIsRetryableWhenSpoolingFails(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	t.Setenv("TMPDIR", t.TempDir()+"/missing")

	response := client.SendPhoto(uuid.New(), apitest.BuildJPEG(t, 8, 8))

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}
