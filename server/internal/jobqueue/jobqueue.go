// Package jobqueue enqueues background jobs on asynq. A failure is logged and never fails the caller.
package jobqueue

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"walkround/server/internal/mail"
)

// Job types.
const (
	TypeSendMail              = "SendMail"
	TypeGenerateDailyTasks    = "GenerateDailyTasks"
	TypeSummariseEndedDays    = "SummariseEndedDays"
	TypeSendOverdueAlerts     = "SendOverdueAlerts"
	TypeDeleteOrphanedMedia   = "DeleteOrphanedMedia"
	TypeDeleteExpiredAuthRows = "DeleteExpiredAuthRows"
)

// Queue names.
const (
	MailQueueName     = "mail"
	PeriodicQueueName = "periodic"
)

const (
	// redisTimeout is the longest that a request waits for the queue.
	redisTimeout = 500 * time.Millisecond
	// maxMailRetries spans about 5 hours with asynq's default backoff.
	maxMailRetries = 10
	mailTimeout    = time.Minute
)

// Queue enqueues jobs.
type Queue struct {
	client        *asynq.Client
	inspector     *asynq.Inspector
	logger        *slog.Logger
	isMailEnabled bool
}

// New returns a queue on redisClient. Without isMailEnabled it enqueues no mail.
func New(redisClient *redis.Client, logger *slog.Logger, isMailEnabled bool) *Queue {
	return &Queue{
		client:        asynq.NewClientFromRedisClient(redisClient),
		inspector:     asynq.NewInspectorFromRedisClient(redisClient),
		logger:        logger,
		isMailEnabled: isMailEnabled,
	}
}

// EnqueueMail reports whether message was queued. Call it after the transaction commits.
func (q *Queue) EnqueueMail(message mail.Message) bool {
	return q.isMailEnabled && q.runWithTimeout("enqueue mail", func(ctx context.Context) error {
		payload, err := json.Marshal(message)
		if err != nil {
			return err
		}
		_, err = q.client.EnqueueContext(ctx, asynq.NewTask(TypeSendMail, payload),
			asynq.Queue(MailQueueName), asynq.MaxRetry(maxMailRetries), asynq.Timeout(mailTimeout))
		return err
	})
}

// EnqueuePeriodicJob runs a periodic job ahead of its schedule.
func (q *Queue) EnqueuePeriodicJob(jobType string) {
	q.runWithTimeout("enqueue "+jobType, func(ctx context.Context) error {
		_, err := q.client.EnqueueContext(ctx, NewPeriodicTask(jobType))
		return err
	})
}

// NewPeriodicTask returns a task that is not retried, because its next run does the same work.
func NewPeriodicTask(jobType string) *asynq.Task {
	return asynq.NewTask(jobType, nil, asynq.Queue(PeriodicQueueName), asynq.MaxRetry(0))
}

// runWithTimeout reports whether action succeeded within redisTimeout. It runs action in a
// goroutine, because the Redis client applies its own longer timeout to a read in progress.
func (q *Queue) runWithTimeout(description string, action func(context.Context) error) bool {
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- action(ctx) }()

	var err error
	select {
	case err = <-result:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if err != nil {
		q.logger.Warn(description, "error", err)
	}
	return err == nil
}
