// Package jobqueue enqueues background jobs on asynq.
package jobqueue

import (
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Queue enqueues jobs.
type Queue struct {
	client        *asynq.Client
	isMailEnabled bool
}

// New returns a queue on redisClient. Without isMailEnabled it enqueues no mail.
func New(redisClient *redis.Client, isMailEnabled bool) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), isMailEnabled: isMailEnabled}
}
