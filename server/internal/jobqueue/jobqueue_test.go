package jobqueue_test

import (
	"log/slog"
	"net"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/jobqueue"
	"walkround/server/internal/mail"
)

func newQueue(t *testing.T, address string, isMailEnabled bool) *jobqueue.Queue {
	// A negative timeout makes the client wait for ever.
	redisClient := redis.NewClient(&redis.Options{Addr: address, ReadTimeout: -1})
	t.Cleanup(func() { _ = redisClient.Close() })
	return jobqueue.New(redisClient, slog.New(slog.DiscardHandler), isMailEnabled)
}

func TestEnqueueMailStoresNothingWhenMailIsOff(t *testing.T) {
	redisServer := miniredis.RunT(t)

	isQueued := newQueue(t, redisServer.Addr(), false).EnqueueMail(mail.Message{To: "asha@example.com"})

	assert.False(t, isQueued)
	assert.Empty(t, redisServer.Keys())
}

func TestEnqueueMailReturnsWhenRedisNeverReplies(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	assert.False(t, newQueue(t, listener.Addr().String(), true).EnqueueMail(mail.Message{To: "asha@example.com"}))
}
