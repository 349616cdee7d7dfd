package apitest

import (
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/mail"
)

// waitTimeout only ends a test that would otherwise hang.
const waitTimeout = 2 * time.Minute

// StartJobs runs the instance's background jobs until the test ends.
func (s *Server) StartJobs() {
	var runner sync.WaitGroup
	runner.Go(func() { assert.NoError(s.T, s.App.Jobs.Run(s.T.Context())) })
	s.T.Cleanup(runner.Wait)
}

// ReceiveMail returns the next message that the mail job sends.
func (s *Server) ReceiveMail() mail.Message {
	s.T.Helper()
	select {
	case message := <-s.Mailbox:
		return message
	case <-time.After(waitTimeout):
		require.FailNow(s.T, "no mail was sent")
		return mail.Message{}
	}
}

// ReceiveResetCode returns the code in the next message.
func (s *Server) ReceiveResetCode() string {
	s.T.Helper()
	match := regexp.MustCompile(`Code: (\d{6})\n`).FindStringSubmatch(s.ReceiveMail().Body)
	require.NotNil(s.T, match)
	return match[1]
}

// WaitUntil polls condition until it is true.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}
