package eventstream

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
)

const (
	// CoalescingWindow is the minimum interval between two events of one type on one stream.
	CoalescingWindow  = time.Second
	heartbeatInterval = 15 * time.Second
)

// Writer writes to one client. An error ends the stream.
type Writer interface {
	WriteEvent(eventType api.EventType) error
	WriteHeartbeat() error
}

// Subscription collects the events of one stream. It holds at most one pending event of each type,
// so a slow client neither blocks the fan-out nor grows a queue.
type Subscription struct {
	hub       *hub
	userID    uuid.UUID
	audiences []audience
	wakeup    chan struct{}
	closed    chan struct{}

	mutex        sync.Mutex
	pendingTypes []api.EventType
	windowEnds   map[api.EventType]time.Time
}

// Close removes the subscription and ends Forward. It may be called more than once.
func (s *Subscription) Close() { s.hub.unsubscribe(s) }

// Forward writes a heartbeat, and then events and periodic heartbeats, until ctx ends, the
// subscription closes or a write fails.
func (s *Subscription) Forward(ctx context.Context, writer Writer) {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	var windowEnd <-chan time.Time
	for err := writer.WriteHeartbeat(); err == nil; {
		select {
		case <-ctx.Done():
			return
		case <-s.closed:
			return
		case <-heartbeat.C:
			err = writer.WriteHeartbeat()
		case <-s.wakeup:
			windowEnd, err = s.writeDueEvents(writer)
		case <-windowEnd:
			windowEnd, err = s.writeDueEvents(writer)
		}
	}
}

// writeDueEvents returns a channel that fires when the next pending event is due, or nil if there is none.
func (s *Subscription) writeDueEvents(writer Writer) (<-chan time.Time, error) {
	dueTypes, nextDueTime := s.takeDueTypes(time.Now())
	for _, eventType := range dueTypes {
		if err := writer.WriteEvent(eventType); err != nil {
			return nil, err
		}
	}
	if nextDueTime.IsZero() {
		return nil, nil
	}
	return time.After(time.Until(nextDueTime)), nil
}

func (s *Subscription) takeDueTypes(now time.Time) (dueTypes []api.EventType, nextDueTime time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var delayedTypes []api.EventType
	for _, eventType := range s.pendingTypes {
		dueTime := s.windowEnds[eventType]
		if !dueTime.After(now) {
			dueTypes = append(dueTypes, eventType)
			s.windowEnds[eventType] = now.Add(CoalescingWindow)
			continue
		}
		delayedTypes = append(delayedTypes, eventType)
		if nextDueTime.IsZero() || dueTime.Before(nextDueTime) {
			nextDueTime = dueTime
		}
	}
	s.pendingTypes = delayedTypes
	return dueTypes, nextDueTime
}

func (s *Subscription) enqueue(eventType api.EventType) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !slices.Contains(s.pendingTypes, eventType) {
		s.pendingTypes = append(s.pendingTypes, eventType)
		sendSignal(s.wakeup)
	}
}

// sendSignal fills signals, a channel of capacity 1, without blocking.
func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
