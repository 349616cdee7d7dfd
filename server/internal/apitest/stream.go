package apitest

import (
	"bufio"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/model"
)

// Stream is an open /events connection.
type Stream struct {
	server     *Server
	user       model.User
	eventTypes chan api.EventType
}

// OpenStream opens a stream for user in a new session. It receives every later event.
func (s *Server) OpenStream(user model.User) *Stream {
	s.T.Helper()
	return s.As(user).OpenStream(user)
}

// OpenStream opens a stream with the client's token, which belongs to user. It retries while the
// broker is connecting to Redis.
func (c *Client) OpenStream(user model.User) *Stream {
	t := c.server.T
	t.Helper()
	stream := &Stream{server: c.server, user: user, eventTypes: make(chan api.EventType, 100)}
	for deadline := time.Now().Add(waitTimeout); ; time.Sleep(10 * time.Millisecond) {
		reply, err := http.DefaultClient.Do(c.NewRequest(http.MethodGet, "/events", nil))
		require.NoError(t, err)
		t.Cleanup(func() { _ = reply.Body.Close() })
		if reply.StatusCode == http.StatusServiceUnavailable && time.Now().Before(deadline) {
			continue
		}
		require.Equal(t, http.StatusOK, reply.StatusCode)
		require.Equal(t, "text/event-stream", reply.Header.Get("Content-Type"))
		go stream.readEvents(reply.Body)
		return stream
	}
}

// WaitForEvent discards events until one of expectedType arrives, and returns the discarded types.
func (s *Stream) WaitForEvent(expectedType api.EventType) []api.EventType {
	s.server.T.Helper()
	var earlierTypes []api.EventType
	for {
		eventType, isOpen := s.receiveEvent()
		require.True(s.server.T, isOpen, "stream closed before a %s event; received %v", expectedType, earlierTypes)
		if eventType == expectedType {
			return earlierTypes
		}
		earlierTypes = append(earlierTypes, eventType)
	}
}

// DrainEvents returns the types of the events that this instance has published to the stream so far,
// except a repeated type that coalescing delays. Use it to assert that an event was not sent.
func (s *Stream) DrainEvents() []api.EventType {
	s.server.T.Helper()
	sentinelType := api.EventType(uuid.NewString())
	s.server.App.Services.Events.Publish(
		eventstream.Event{Type: sentinelType, OrganisationID: s.user.OrganisationID, UserID: s.user.ID},
	)
	return s.WaitForEvent(sentinelType)
}

// WaitUntilClosed discards events until the server ends the stream.
func (s *Stream) WaitUntilClosed() {
	s.server.T.Helper()
	for isOpen := true; isOpen; {
		_, isOpen = s.receiveEvent()
	}
}

func (s *Stream) receiveEvent() (eventType api.EventType, isOpen bool) {
	s.server.T.Helper()
	select {
	case eventType, isOpen = <-s.eventTypes:
	case <-time.After(waitTimeout):
		require.FailNow(s.server.T, "stream is open and silent", "timeout: %s", waitTimeout)
	}
	return eventType, isOpen
}

func (s *Stream) readEvents(body io.Reader) {
	defer close(s.eventTypes)
	for scanner := bufio.NewScanner(body); scanner.Scan(); {
		var event api.LiveEvent
		data, isData := strings.CutPrefix(scanner.Text(), "data: ")
		if isData && json.Unmarshal([]byte(data), &event) == nil {
			s.eventTypes <- event.Type
		}
	}
}
