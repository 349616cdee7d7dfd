package media_test

import (
	"bufio"
	"bytes"
	"io"
	"mime/multipart"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
	"walkround/server/internal/media"
)

// sendPartOfUpload declares the whole form, sends its first sentByteCount bytes and returns the reply's status.
func sendPartOfUpload(t *testing.T, client *apitest.Client, file []byte, sentByteCount int, closesWrite bool) int {
	t.Helper()
	contentType, body := apitest.BuildUploadForm(t, map[string]string{"clientId": uuid.NewString(), "photoSource": "camera"}, file)
	request := client.NewRequest(http.MethodPost, "/media", bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	var message bytes.Buffer
	require.NoError(t, request.Write(&message))

	connection, err := net.Dial("tcp", request.URL.Host)
	require.NoError(t, err)
	defer func() { _ = connection.Close() }()
	_, err = connection.Write(message.Bytes()[:message.Len()-len(body)+sentByteCount])
	require.NoError(t, err)
	if closesWrite {
		require.NoError(t, connection.(*net.TCPConn).CloseWrite())
	}
	response, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestUploadCutOffAtAnyOffsetIsRetryable(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	file := apitest.BuildJPEG(t, 64, 48)

	for sentByteCount := 1; sentByteCount < len(file); sentByteCount += 13 {
		status := sendPartOfUpload(t, client, file, sentByteCount, true)
		assert.Equal(t, http.StatusServiceUnavailable, status, "after %d bytes", sentByteCount)
	}
	assert.Zero(t, server.CountRows("photos"))
}

func TestOversizedUploadIsRejectedBeforeRestArrives(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)

	status := sendPartOfUpload(t, client, make([]byte, 3*media.MaxPhotoBytes), media.MaxPhotoBytes+100_000, false)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}

func TestUploadsBeyondLimitAreShed(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.As(server.CreateTeam().Staff)
	var stalledUploads sync.WaitGroup
	var bodyWriters []*io.PipeWriter
	for range media.MaxActiveUploads {
		bodyReader, bodyWriter := io.Pipe()
		bodyWriters = append(bodyWriters, bodyWriter)
		stalledUploads.Go(func() {
			_, _ = server.App.Services.Media.UploadPhoto(t.Context(), access.Actor{}, multipart.NewReader(bodyReader, "x"))
		})
		// The write returns once the upload is reading its body.
		_, err := bodyWriter.Write([]byte("-"))
		require.NoError(t, err)
	}
	file := apitest.BuildJPEG(t, 8, 8)

	client.SendPhoto(uuid.New(), file).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	for _, bodyWriter := range bodyWriters {
		require.NoError(t, bodyWriter.Close())
	}
	stalledUploads.Wait()
	client.SendPhoto(uuid.New(), file).RequireStatus(http.StatusOK)
}
