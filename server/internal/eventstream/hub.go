package eventstream

import (
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
)

var errNotSubscribed = errors.New("not subscribed to Redis")

// hub holds the subscriptions of one instance. The zero value is closed.
type hub struct {
	mutex sync.Mutex
	// Both indexes are nil while the hub is closed.
	byAudience subscriptionIndex[audience]
	byUserID   subscriptionIndex[uuid.UUID]
}

func (h *hub) open() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.byAudience, h.byUserID = subscriptionIndex[audience]{}, subscriptionIndex[uuid.UUID]{}
}

// close ends every subscription, and refuses new ones until open is called.
func (h *hub) close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.byUserID {
		for subscription := range subscriptions {
			close(subscription.closed)
		}
	}
	h.byAudience, h.byUserID = nil, nil
}

func (h *hub) subscribe(actor access.Actor) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.byUserID == nil {
		return nil, apperror.Unavailable("event stream", errNotSubscribed)
	}
	subscription := &Subscription{
		hub:        h,
		userID:     actor.UserID,
		audiences:  listActorAudiences(actor),
		wakeup:     make(chan struct{}, 1),
		closed:     make(chan struct{}),
		windowEnds: map[api.EventType]time.Time{},
	}
	h.byUserID.add(actor.UserID, subscription)
	for _, audience := range subscription.audiences {
		h.byAudience.add(audience, subscription)
	}
	return subscription, nil
}

func (h *hub) unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, isSubscribed := h.byUserID[subscription.userID][subscription]; isSubscribed {
		h.removeLocked(subscription)
	}
}

func (h *hub) deliver(message message) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range message.DisconnectedUserIDs {
		for subscription := range h.byUserID[userID] {
			h.removeLocked(subscription)
		}
	}
	for _, event := range message.Events {
		h.enqueueLocked(event)
	}
}

func (h *hub) enqueueLocked(event Event) {
	audiences := event.listAudiences()
	for index, current := range audiences {
		for subscription := range h.byAudience[current] {
			// A subscription can be in the user's audience, which comes first, and in a role's.
			isDuplicate := index > 0 && subscription.userID == audiences[0].userID
			if !isDuplicate {
				subscription.enqueue(event.Type)
			}
		}
	}
}

func (h *hub) removeLocked(subscription *Subscription) {
	h.byUserID.remove(subscription.userID, subscription)
	for _, audience := range subscription.audiences {
		h.byAudience.remove(audience, subscription)
	}
	close(subscription.closed)
}

type subscriptionIndex[Key comparable] map[Key]map[*Subscription]struct{}

func (index subscriptionIndex[Key]) add(key Key, subscription *Subscription) {
	if index[key] == nil {
		index[key] = map[*Subscription]struct{}{}
	}
	index[key][subscription] = struct{}{}
}

func (index subscriptionIndex[Key]) remove(key Key, subscription *Subscription) {
	delete(index[key], subscription)
	if len(index[key]) == 0 {
		delete(index, key)
	}
}
