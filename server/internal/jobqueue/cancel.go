package jobqueue

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/hibiken/asynq"

	"walkround/server/internal/mail"
)

// maxInspectedMailCount is far above the number of invites and resets that an outage can accumulate.
const maxInspectedMailCount = 10_000

// CancelMail deletes the undelivered messages to recipient.
func (q *Queue) CancelMail(recipient string) {
	q.runWithTimeout("cancel mail", func(context.Context) error {
		pendingTasks, pendingError := q.inspector.ListPendingTasks(MailQueueName, asynq.PageSize(maxInspectedMailCount))
		retryTasks, retryError := q.inspector.ListRetryTasks(MailQueueName, asynq.PageSize(maxInspectedMailCount))
		err := errors.Join(pendingError, retryError)
		if errors.Is(err, asynq.ErrQueueNotFound) {
			return nil
		}
		for _, task := range append(pendingTasks, retryTasks...) {
			var message mail.Message
			if json.Unmarshal(task.Payload, &message) == nil && message.To == recipient {
				err = errors.Join(err, q.inspector.DeleteTask(MailQueueName, task.ID))
			}
		}
		return err
	})
}
