package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"

	"walkround/server/internal/mail"
)

// sendMail deletes a message after its last attempt. asynq would otherwise archive it for 90 days,
// with the address and password in it.
func (r *Runner) sendMail(ctx context.Context, task *asynq.Task) error {
	err := r.deliverMessage(ctx, task.Payload())
	if err == nil {
		return nil
	}
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	willRetry := retryCount < maxRetryCount
	r.Logger.Error("job failed", "job", task.Type(), "willRetry", willRetry, "error", err)
	if !willRetry {
		return asynq.RevokeTask
	}
	return err
}

func (r *Runner) deliverMessage(ctx context.Context, payload []byte) error {
	if r.Mailer == nil {
		return errors.New("mail is not configured on this instance")
	}
	var message mail.Message
	if err := json.Unmarshal(payload, &message); err != nil {
		return fmt.Errorf("decode message: %w", err)
	}
	return r.Mailer.Send(ctx, message)
}
