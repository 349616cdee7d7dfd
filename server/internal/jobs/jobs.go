// Package jobs runs the periodic and queued background jobs on asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"walkround/server/internal/auth"
	"walkround/server/internal/jobqueue"
	"walkround/server/internal/mail"
	"walkround/server/internal/media"
	"walkround/server/internal/progress"
	"walkround/server/internal/tasks"
)

const (
	workerCount = 4
	// shutdownTimeout is how long running jobs get to finish. The rest go back to their queue.
	shutdownTimeout = 3 * time.Second
	// uniquenessWindow drops the duplicates that other instances schedule while a job is queued or
	// running. It is shorter than every schedule, so a crashed instance delays no later run.
	uniquenessWindow = 50 * time.Second
)

// Runner schedules and executes jobs. Every instance runs one.
type Runner struct {
	Redis  *redis.Client
	Logger *slog.Logger
	// PollInterval is how often idle workers check the queues. Zero is asynq's default of one second.
	PollInterval time.Duration
	// Mailer is nil when mail is not configured.
	Mailer   mail.Sender
	Auth     *auth.Service
	Media    *media.Service
	Progress *progress.Service
	Tasks    *tasks.Service
}

// periodicJob is idempotent, and does all the work that is due, so a missed or repeated run is harmless.
type periodicJob struct {
	jobType  string
	schedule string
	run      func(context.Context) error
}

func (r *Runner) listPeriodicJobs() []periodicJob {
	return []periodicJob{
		{jobqueue.TypeGenerateDailyTasks, "* * * * *", r.Tasks.GenerateDailyTasks},
		{jobqueue.TypeSendOverdueAlerts, "* * * * *", r.Progress.SendOverdueAlerts},
		{jobqueue.TypeSummariseEndedDays, "*/5 * * * *", r.Tasks.SummariseEndedDays},
		{jobqueue.TypeDeleteOrphanedMedia, "*/5 * * * *", r.Media.DeleteOrphanedMedia},
		{jobqueue.TypeDeleteExpiredAuthRows, "*/15 * * * *", r.Auth.DeleteExpiredRows},
	}
}

// Run runs each periodic job once, then runs jobs as they are due until ctx ends. While Redis is
// unreachable it logs and keeps trying.
func (r *Runner) Run(ctx context.Context) error {
	logger := asynqLogger{r.Logger.With("component", "asynq")}
	handlers := asynq.NewServeMux()
	handlers.HandleFunc(jobqueue.TypeSendMail, r.sendMail)

	// The scheduler closes its connection on shutdown, so it cannot share r.Redis.
	scheduler := asynq.NewScheduler(redisConnector{r.Redis.Options()}, &asynq.SchedulerOpts{
		Logger:          logger,
		LogLevel:        asynq.WarnLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) { r.logEnqueueError(err) },
	})
	for _, job := range r.listPeriodicJobs() {
		handlers.Handle(job.jobType, r.newPeriodicHandler(job))
		if _, err := scheduler.Register(job.schedule, jobqueue.NewPeriodicTask(job.jobType), asynq.Unique(uniquenessWindow)); err != nil {
			return fmt.Errorf("schedule %s: %w", job.jobType, err)
		}
	}
	server := asynq.NewServer(redisConnector{r.Redis.Options()}, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{jobqueue.MailQueueName: 1, jobqueue.PeriodicQueueName: 1},
		TaskCheckInterval: r.PollInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
	})

	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	client := asynq.NewClientFromRedisClient(r.Redis)
	for _, job := range r.listPeriodicJobs() {
		_, err := client.EnqueueContext(ctx, jobqueue.NewPeriodicTask(job.jobType))
		r.logEnqueueError(err)
	}
	<-ctx.Done()
	return nil
}

// newPeriodicHandler reports no failure to asynq, which would archive a task for every failed run.
func (r *Runner) newPeriodicHandler(job periodicJob) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.run(ctx); err != nil {
			r.Logger.Error("job failed", "job", job.jobType, "error", err)
		}
		return nil
	}
}

func (r *Runner) logEnqueueError(err error) {
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) && !errors.Is(err, context.Canceled) {
		r.Logger.Warn("enqueue periodic job", "error", err)
	}
}
