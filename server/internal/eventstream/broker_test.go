package eventstream_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
	"walkround/server/internal/eventstream"
)

func buildIssuesEvent(team apitest.Team) eventstream.Event {
	return eventstream.Event{Type: api.EventTypeIssues, OrganisationID: team.Organisation.ID, CentreID: team.Centre.ID}
}

func TestStreamRequiresToken(t *testing.T) {
	apitest.NewServer(t).Anonymous().Get("/events").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestEventReachesOnlyItsCentreOnAnotherInstance(t *testing.T) {
	first := apitest.NewServer(t)
	second := first.StartInstance(t)
	team, otherTeam := first.CreateTeam(), first.CreateTeam()
	otherCentre := first.CreateCentre(team.Organisation, "Lake View", "Asia/Kolkata")
	colleague := second.OpenStream(team.Manager)
	outsiders := []*apitest.Stream{
		second.OpenStream(first.CreateUser(team.Organisation, api.RoleStaff, "Ravi", otherCentre)),
		second.OpenStream(first.CreateUser(team.Organisation, api.RoleManager, "Kiran", otherCentre)),
		second.OpenStream(otherTeam.Admin),
	}

	first.App.Services.Events.Publish(buildIssuesEvent(team))

	colleague.WaitForEvent(api.EventTypeIssues)
	for _, outsider := range outsiders {
		assert.Empty(t, outsider.DrainEvents())
	}
}

func TestDisconnectClosesOnlyThatUserOnAnotherInstance(t *testing.T) {
	first := apitest.NewServer(t)
	second := first.StartInstance(t)
	team := first.CreateTeam()
	staff, manager := second.OpenStream(team.Staff), second.OpenStream(team.Manager)

	first.App.Services.Events.Disconnect(team.Staff.ID)

	staff.WaitUntilClosed()
	assert.Empty(t, manager.DrainEvents())
}

func TestStreamClosesWhenTokenExpires(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	client := server.WithToken(server.As(team.Staff).GetToken())
	server.Clock.Advance(15*time.Minute - 50*time.Millisecond)

	client.OpenStream(team.Staff).WaitUntilClosed()
}

func TestRedisOutageClosesStreamsAndRefusesNewOnes(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	stream := server.OpenStream(team.Staff)

	server.Redis.Close()

	stream.WaitUntilClosed()
	server.As(team.Staff).Get("/events").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestStreamsRecoverAfterRedisRestart(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	stream := server.OpenStream(team.Staff)
	server.Redis.Close()
	stream.WaitUntilClosed()

	require.NoError(t, server.Redis.Restart())

	stream = server.OpenStream(team.Staff)
	server.App.Services.Events.Publish(buildIssuesEvent(team))
	stream.WaitForEvent(api.EventTypeIssues)
}

func TestFailedFlushKeepsEventsQueued(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	stream := server.OpenStream(team.Staff)
	broker := createBroker(t, server.Redis)
	broker.Publish(buildIssuesEvent(team))
	cancelledContext, cancel := context.WithCancel(t.Context())
	cancel()

	require.Error(t, broker.Flush(cancelledContext))
	require.NoError(t, broker.Flush(t.Context()))

	stream.WaitForEvent(api.EventTypeIssues)
}

func TestPublishSendsNothingOnCallerGoroutine(t *testing.T) {
	redisServer := miniredis.RunT(t)

	createBroker(t, redisServer).Publish(eventstream.Event{Type: api.EventTypeIssues, OrganisationID: uuid.New()})

	assert.Zero(t, redisServer.TotalConnectionCount())
}

type discardWriter struct{}

func (discardWriter) WriteEvent(api.EventType) error { return nil }
func (discardWriter) WriteHeartbeat() error          { return nil }

func TestShutdownClosesSubscriptions(t *testing.T) {
	broker := createBroker(t, miniredis.RunT(t))
	runContext, shutDown := context.WithCancel(t.Context())
	go broker.Run(runContext)
	var subscription *eventstream.Subscription
	require.Eventually(t, func() bool {
		subscription, _ = broker.Subscribe(access.Actor{UserID: uuid.New()})
		return subscription != nil
	}, time.Minute, 10*time.Millisecond)

	shutDown()

	subscription.Forward(t.Context(), discardWriter{})
	_, err := broker.Subscribe(access.Actor{UserID: uuid.New()})
	assert.ErrorContains(t, err, "unavailable")
}

func createBroker(t *testing.T, redisServer *miniredis.Miniredis) *eventstream.Broker {
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	return eventstream.NewBroker(client, slog.New(slog.DiscardHandler))
}
