package jobs_test

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/apitest"
	"walkround/server/internal/jobqueue"
	"walkround/server/internal/mail"
)

var testMessage = mail.Message{To: "asha@example.com", Subject: "Subject", Body: "Temporary password: secret"}

// failingMailer fails failureCount times, then delivers to the mailbox.
type failingMailer struct {
	failureCount atomic.Int64
	mailbox      apitest.Mailbox
}

func (m *failingMailer) Send(ctx context.Context, message mail.Message) error {
	if m.failureCount.Add(-1) >= 0 {
		return errors.New("SMTP server is down")
	}
	return m.mailbox.Send(ctx, message)
}

// sendWithFailures queues testMessage, and skips the backoff of each retry until isFinished.
func sendWithFailures(server *apitest.Server, failureCount int64, isFinished func() bool) {
	mailer := &failingMailer{mailbox: server.Mailbox}
	mailer.failureCount.Store(failureCount)
	server.App.Jobs.Mailer = mailer
	server.StartJobs()
	require.True(server.T, server.App.Services.Auth.Queue.EnqueueMail(testMessage))

	inspector := asynq.NewInspectorFromRedisClient(server.App.Jobs.Redis)
	apitest.WaitUntil(server.T, func() bool {
		_, err := inspector.RunAllRetryTasks(jobqueue.MailQueueName)
		return err == nil && isFinished()
	})
}

func TestStartUpRunsEveryPeriodicJob(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	taskSet, _ := server.CreateTaskSet(team, 3)
	server.AssignTaskSet(taskSet, team.Centre, nil)
	server.As(team.Staff).UploadPhoto()
	// 16:00 at the centre, after the session and the unattached photo have expired.
	server.Clock.Advance(31*24*time.Hour + 6*time.Hour)

	server.StartJobs()

	apitest.WaitUntil(t, func() bool { return server.CountRows("daily_tasks WHERE date = '2027-02-11'") == 3 })
	apitest.WaitUntil(t, func() bool { return server.CountRows("alerts WHERE type = 'checklist_overdue'") == 1 })
	apitest.WaitUntil(t, func() bool { return server.CountObjects() == 0 })
	apitest.WaitUntil(t, func() bool { return server.CountRows("sessions") == 0 })
}

func TestFailedPeriodicJobIsLogged(t *testing.T) {
	server := apitest.NewServer(t)
	server.Exec("DROP TABLE throttled_attempts")

	server.StartJobs()

	apitest.WaitUntil(t, func() bool {
		return strings.Contains(server.Logs.String(), `"msg":"job failed","job":"DeleteExpiredAuthRows"`)
	})
}

func TestMailIsRetriedAfterFailures(t *testing.T) {
	server := apitest.NewServer(t)

	sendWithFailures(server, 2, func() bool { return len(server.Mailbox) > 0 })

	assert.Equal(t, testMessage, server.ReceiveMail())
}

func TestUndeliverableMailLeavesNoTraceInRedisOrLogs(t *testing.T) {
	server := apitest.NewServer(t)

	sendWithFailures(server, 100, func() bool { return strings.Contains(server.Logs.String(), `"willRetry":false`) })

	apitest.WaitUntil(t, func() bool { return !strings.Contains(server.Redis.Dump(), testMessage.To) })
	assert.NotContains(t, server.Logs.String(), testMessage.To)
	assert.NotContains(t, server.Logs.String(), testMessage.Body)
}

func TestJobsStartWithoutRedisAndRunOnceItReturns(t *testing.T) {
	server := apitest.NewServer(t)
	server.Redis.Close()
	server.StartJobs()
	apitest.WaitUntil(t, func() bool { return strings.Contains(server.Logs.String(), `"component":"asynq"`) })

	require.NoError(t, server.Redis.Restart())

	apitest.WaitUntil(t, func() bool { return server.App.Services.Auth.Queue.EnqueueMail(testMessage) })
	assert.Equal(t, testMessage, server.ReceiveMail())
}
