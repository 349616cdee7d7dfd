//go:build systemtest

package systemtest

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

// httpClient's timeout only ends a test that would otherwise hang.
var httpClient = &http.Client{Timeout: time.Minute}

// client sends requests that must succeed.
type client struct {
	baseURL     string
	accessToken string
}

func (c client) open(t *testing.T, method, path, contentType string, body []byte) io.Reader {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	reply, err := httpClient.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { _ = reply.Body.Close() })
	if reply.StatusCode != http.StatusOK {
		text, _ := io.ReadAll(reply.Body)
		require.FailNow(t, "request failed", "%s %s: %d %s", method, path, reply.StatusCode, text)
	}
	return reply.Body
}

func (c client) download(t *testing.T, path string) []byte {
	t.Helper()
	data, err := io.ReadAll(c.open(t, http.MethodGet, path, "", nil))
	require.NoError(t, err)
	return data
}

func (c client) uploadPhoto(t *testing.T) uuid.UUID {
	t.Helper()
	photoKey := uuid.New()
	contentType, form := apitest.BuildUploadForm(t,
		map[string]string{"clientId": photoKey.String(), "photoSource": "camera"}, apitest.BuildJPEG(t, 1600, 1200))
	c.open(t, http.MethodPost, "/media", contentType, form)
	return photoKey
}

// openStream returns a function that blocks until an event of expectedType arrives.
func (c client) openStream(t *testing.T) (waitForEvent func(expectedType api.EventType)) {
	lines := bufio.NewScanner(c.open(t, http.MethodGet, "/events", "", nil))
	return func(expectedType api.EventType) {
		for lines.Scan() {
			if strings.Contains(lines.Text(), `"`+string(expectedType)+`"`) {
				return
			}
		}
		require.FailNow(t, "stream ended", "no %s event: %v", expectedType, lines.Err())
	}
}

func sendJSON[Reply any](t *testing.T, c client, method, path string, body any) Reply {
	t.Helper()
	data, err := json.Marshal(body)
	require.NoError(t, err)
	var reply Reply
	require.NoError(t, json.NewDecoder(c.open(t, method, path, "application/json", data)).Decode(&reply))
	return reply
}

func getJSON[Reply any](t *testing.T, c client, path string) Reply {
	t.Helper()
	var reply Reply
	require.NoError(t, json.Unmarshal(c.download(t, path), &reply))
	return reply
}
