package eventstream

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const channelName = "walkround:events"

// Broker fans events out to every server instance through Redis.
type Broker struct {
	redis  *redis.Client
	logger *slog.Logger
}

// NewBroker returns a broker on redisClient.
func NewBroker(redisClient *redis.Client, logger *slog.Logger) *Broker {
	return &Broker{redis: redisClient, logger: logger}
}

// Publish sends events. Call it after the transaction commits. It never fails the caller.
func (b *Broker) Publish(events ...Event) {
	b.send(map[string]any{"events": events})
}

// Disconnect closes the streams of userIDs on every instance. Call it after a change to their access commits.
func (b *Broker) Disconnect(userIDs ...uuid.UUID) {
	b.send(map[string]any{"disconnectedUserIds": userIDs})
}

// Run blocks until ctx ends.
func (b *Broker) Run(ctx context.Context) {
	<-ctx.Done()
}

func (b *Broker) send(message any) {
	payload, err := json.Marshal(message)
	if err == nil {
		err = b.redis.Publish(context.Background(), channelName, payload).Err()
	}
	if err != nil {
		b.logger.Warn("publish events", "error", err)
	}
}
