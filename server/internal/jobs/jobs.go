// Package jobs runs the periodic and queued background jobs on asynq.
package jobs

import (
	"context"
	"log/slog"

	"github.com/redis/go-redis/v9"

	"walkround/server/internal/auth"
	"walkround/server/internal/mail"
	"walkround/server/internal/media"
	"walkround/server/internal/progress"
	"walkround/server/internal/tasks"
)

// Runner schedules and executes jobs. Every instance runs one.
type Runner struct {
	Redis  *redis.Client
	Logger *slog.Logger
	// Mailer is nil when mail is not configured.
	Mailer   mail.Sender
	Auth     *auth.Service
	Media    *media.Service
	Progress *progress.Service
	Tasks    *tasks.Service
}

// Run blocks until ctx ends.
func (r *Runner) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}
