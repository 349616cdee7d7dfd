package eventstream

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"walkround/server/internal/access"
)

const (
	channelName = "walkround:events"
	// redisTimeout bounds a publish, and the silence before and after a ping.
	redisTimeout = 5 * time.Second
	retryDelay   = time.Second
)

// message is the payload on the Redis channel.
type message struct {
	Events              []Event     `json:"events,omitempty"`
	DisconnectedUserIDs []uuid.UUID `json:"disconnectedUserIds,omitempty"`
}

// Broker fans events out to every server instance through Redis.
type Broker struct {
	redis  *redis.Client
	logger *slog.Logger
	hub    hub

	// The queues hold no duplicates, so the number of users and centres bounds them while Redis is down.
	events              uniqueQueue[Event]
	disconnectedUserIDs uniqueQueue[uuid.UUID]
	flushRequests       chan struct{}
	flushMutex          sync.Mutex
}

// NewBroker returns a broker on redisClient. It sends and receives only while Run runs.
func NewBroker(redisClient *redis.Client, logger *slog.Logger) *Broker {
	return &Broker{redis: redisClient, logger: logger, flushRequests: make(chan struct{}, 1)}
}

// Publish queues events and returns at once. Call it after the transaction commits.
func (b *Broker) Publish(events ...Event) {
	b.events.push(events...)
	sendSignal(b.flushRequests)
}

// Disconnect closes the streams of userIDs on every instance. Call it after a change to their access commits.
func (b *Broker) Disconnect(userIDs ...uuid.UUID) {
	b.disconnectedUserIDs.push(userIDs...)
	sendSignal(b.flushRequests)
}

// Subscribe starts collecting the events that actor may see. It returns unavailable while Redis is down.
func (b *Broker) Subscribe(actor access.Actor) (*Subscription, error) {
	return b.hub.subscribe(actor)
}

// Run sends and receives until ctx ends, and then closes every subscription. It retries after a Redis failure.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.retryUntilDone(ctx, b.sendMessages) })
	group.Go(func() { b.retryUntilDone(ctx, b.receiveMessages) })
	group.Wait()
}

// Flush sends what is queued. After an error it stays queued.
func (b *Broker) Flush(ctx context.Context) error {
	b.flushMutex.Lock()
	defer b.flushMutex.Unlock()
	batch := message{Events: b.events.takeAll(), DisconnectedUserIDs: b.disconnectedUserIDs.takeAll()}
	if len(batch.Events) == 0 && len(batch.DisconnectedUserIDs) == 0 {
		return nil
	}
	payload, err := json.Marshal(batch)
	if err != nil {
		return fmt.Errorf("encode events: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := b.redis.Publish(ctx, channelName, payload).Err(); err != nil {
		b.Publish(batch.Events...)
		b.Disconnect(batch.DisconnectedUserIDs...)
		return fmt.Errorf("publish %d events: %w", len(batch.Events), err)
	}
	return nil
}

func (b *Broker) retryUntilDone(ctx context.Context, run func(context.Context) error) {
	for ctx.Err() == nil {
		if err := run(ctx); ctx.Err() == nil {
			b.logger.Warn("live updates are interrupted", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(retryDelay):
		}
	}
}

func (b *Broker) sendMessages(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-b.flushRequests:
			if err := b.Flush(ctx); err != nil {
				return err
			}
		}
	}
}

// receiveMessages keeps the hub open only while one Redis connection stays subscribed. A stream
// therefore never spans a gap in which events were lost: its client reconnects and refetches.
func (b *Broker) receiveMessages(ctx context.Context) error {
	pubSub := b.redis.Subscribe(ctx, channelName)
	// Closing the connection is the only way to interrupt a receive.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })

	if _, err := pubSub.ReceiveTimeout(ctx, redisTimeout); err != nil {
		return fmt.Errorf("subscribe to %s: %w", channelName, err)
	}
	b.hub.open()
	defer b.hub.close()
	for {
		reply, err := receiveOrPing(ctx, pubSub)
		if err != nil {
			return fmt.Errorf("receive from %s: %w", channelName, err)
		}
		if published, isMessage := reply.(*redis.Message); isMessage {
			var batch message
			if err := json.Unmarshal([]byte(published.Payload), &batch); err != nil {
				return fmt.Errorf("decode message from %s: %w", channelName, err)
			}
			b.hub.deliver(batch)
		}
	}
}

// receiveOrPing returns the next reply. It pings an idle connection, to detect one that died silently.
func receiveOrPing(ctx context.Context, pubSub *redis.PubSub) (any, error) {
	reply, err := pubSub.ReceiveTimeout(ctx, redisTimeout)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := pubSub.Ping(ctx); err != nil {
		return nil, err
	}
	return pubSub.ReceiveTimeout(ctx, redisTimeout)
}
