package eventstream

import (
	"os"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/access"
)

// These tests run on the virtual clock of synctest, so a Sleep takes no real time.

var organisationID, centreID, otherCentreID = uuid.New(), uuid.New(), uuid.New()

func buildActor(role api.Role, centreIDs ...uuid.UUID) access.Actor {
	return access.Actor{UserID: uuid.New(), OrganisationID: organisationID, Role: role, CentreIDs: centreIDs}
}

func createOpenHub() *hub {
	openHub := &hub{}
	openHub.open()
	return openHub
}

func deliverAndWait(target *hub, eventType api.EventType) {
	target.deliver(message{Events: []Event{{Type: eventType, OrganisationID: organisationID, CentreID: centreID}}})
	synctest.Wait()
}

type recordingWriter struct {
	startTime        time.Time
	eventOffsets     []time.Duration
	heartbeatOffsets []time.Duration
	writeError       error
	isEnded          bool
}

func (w *recordingWriter) WriteEvent(api.EventType) error {
	w.eventOffsets = append(w.eventOffsets, time.Since(w.startTime))
	return w.writeError
}

func (w *recordingWriter) WriteHeartbeat() error {
	w.heartbeatOffsets = append(w.heartbeatOffsets, time.Since(w.startTime))
	return nil
}

func startForwarding(t *testing.T, source *hub, writeError error) *recordingWriter {
	subscription, err := source.subscribe(buildActor(api.RoleManager, centreID))
	require.NoError(t, err)
	writer := &recordingWriter{startTime: time.Now(), writeError: writeError}
	go func() {
		subscription.Forward(t.Context(), writer)
		writer.isEnded = true
	}()
	return writer
}

func TestEventScope(t *testing.T) {
	foreignAdmin := buildActor(api.RoleAdmin)
	foreignAdmin.OrganisationID = uuid.New()
	actors := map[string]access.Actor{
		"staff":        buildActor(api.RoleStaff, centreID),
		"colleague":    buildActor(api.RoleStaff, centreID),
		"otherStaff":   buildActor(api.RoleStaff, otherCentreID),
		"manager":      buildActor(api.RoleManager, otherCentreID, centreID),
		"otherManager": buildActor(api.RoleManager, otherCentreID),
		"admin":        buildActor(api.RoleAdmin),
		"foreignAdmin": foreignAdmin,
	}
	staffID := actors["staff"].UserID
	testCases := map[string]struct {
		event              Event
		expectedRecipients []string
	}{
		"user":   {Event{Type: api.EventTypeAlerts, UserID: staffID}, []string{"staff"}},
		"centre": {Event{Type: api.EventTypeIssues, CentreID: centreID}, []string{"staff", "colleague", "manager", "admin"}},
		"organisation": {
			Event{Type: api.EventTypeCentres},
			[]string{"staff", "colleague", "otherStaff", "manager", "otherManager", "admin"},
		},
		"tasks of a user":   {Event{Type: api.EventTypeTasks, CentreID: centreID, UserID: staffID}, []string{"staff", "manager", "admin"}},
		"tasks of a centre": {Event{Type: api.EventTypeTasks, CentreID: centreID}, []string{"staff", "colleague", "manager", "admin"}},
		"progress":          {Event{Type: api.EventTypeProgress, CentreID: centreID, UserID: staffID}, []string{"manager", "admin"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			source := createOpenHub()
			subscriptions := map[string]*Subscription{}
			for actorName, actor := range actors {
				subscription, err := source.subscribe(actor)
				require.NoError(t, err)
				subscriptions[actorName] = subscription
			}
			testCase.event.OrganisationID = organisationID

			source.deliver(message{Events: []Event{testCase.event}})

			for actorName, subscription := range subscriptions {
				assert.Equal(t, slices.Contains(testCase.expectedRecipients, actorName), len(subscription.pendingTypes) == 1, actorName)
			}
		})
	}
}

func TestBurstIsCoalescedWithFirstAndLastEvent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := createOpenHub()
		writer := startForwarding(t, source, nil)

		for range 1000 {
			deliverAndWait(source, api.EventTypeProgress)
			time.Sleep(2500 * time.Microsecond)
		}
		time.Sleep(10 * time.Second)
		synctest.Wait()

		assert.Equal(t, []time.Duration{0, time.Second, 2 * time.Second, 3 * time.Second}, writer.eventOffsets)
	})
}

func TestTypesAreCoalescedSeparately(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := createOpenHub()
		writer := startForwarding(t, source, nil)

		deliverAndWait(source, api.EventTypeProgress)
		deliverAndWait(source, api.EventTypeIssues)

		assert.Equal(t, []time.Duration{0, 0}, writer.eventOffsets)
	})
}

func TestHeartbeatIsSentOnOpeningAndPeriodically(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		writer := startForwarding(t, createOpenHub(), nil)

		time.Sleep(31 * time.Second)
		synctest.Wait()

		assert.Equal(t, []time.Duration{0, 15 * time.Second, 30 * time.Second}, writer.heartbeatOffsets)
	})
}

func TestWriteTimeoutEndsOnlyThatStream(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := createOpenHub()
		slowWriter, writer := startForwarding(t, source, os.ErrDeadlineExceeded), startForwarding(t, source, nil)

		deliverAndWait(source, api.EventTypeIssues)

		assert.True(t, slowWriter.isEnded)
		assert.False(t, writer.isEnded)
	})
}

func TestCloseRemovesSubscriptionFromIndexes(t *testing.T) {
	source := createOpenHub()
	subscription, err := source.subscribe(buildActor(api.RoleManager, centreID, otherCentreID))
	require.NoError(t, err)

	subscription.Close()
	subscription.Close()

	assert.Empty(t, source.byAudience)
	assert.Empty(t, source.byUserID)
}
