//go:build systemtest

package faults

import (
	"bufio"
	"context"
	"io"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/systemtest/apiclient"
	"walkround/server/systemtest/stack"
)

func TestRedisOutage(t *testing.T) {
	c := startCluster(t, 1)
	manager := signIn(t, c.servers[0], "manager", 0)
	stream := waitForStream(t, manager)
	c.Redis.Kill()

	t.Run("open streams end, so that the app polls", func(t *testing.T) {
		_, err := io.Copy(io.Discard, stream)
		assert.NoError(t, err)
	})
	t.Run("sign-in and ticking work on each instance", func(t *testing.T) {
		for staffNumber, server := range c.servers {
			assert.Equal(t, api.TaskStatusDone, signInAndComplete(t, server, staffNumber).Status)
		}
		assert.Equal(t, len(c.servers), mustFetch[api.Dashboard](t, manager, apiclient.NewGet("/dashboard")).DoneCount)
	})
	t.Run("an instance starts and accepts ticks", func(t *testing.T) {
		c.servers[1].Kill()
		require.NoError(t, c.servers[1].Start(t.Context()))
		assert.Equal(t, api.TaskStatusDone, signInAndComplete(t, c.servers[1], 2).Status)
	})
	t.Run("events cross instances again after a restart of Redis", func(t *testing.T) {
		require.NoError(t, c.Redis.Start(t.Context()))
		lines := bufio.NewScanner(waitForStream(t, manager))
		signInAndComplete(t, c.servers[1], 3)
		hasEvent := false
		for !hasEvent && lines.Scan() {
			hasEvent = strings.Contains(lines.Text(), string(api.EventTypeTasks))
		}
		assert.True(t, hasEvent, "the stream ended first: %v", lines.Err())
	})
}

// waitForStream opens the event stream once the instance has subscribed to Redis.
func waitForStream(t *testing.T, client apiclient.Client) io.Reader {
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	var stream io.ReadCloser
	var err error
	waitUntil(ctx, func() bool {
		stream, err = client.Open(t.Context(), apiclient.NewGet("/events"))
		return err == nil
	})
	require.NoError(t, err)
	t.Cleanup(func() { _ = stream.Close() })
	return stream
}

// signInAndComplete sends each request once.
func signInAndComplete(t *testing.T, server *stack.Server, staffNumber int) api.DailyTask {
	staff := signIn(t, server, "staff", staffNumber)
	dailyTasks := mustFetch[api.Checklist](t, staff, apiclient.NewGet("/tasks/today")).Days[0].Tasks
	return mustFetch[api.DailyTask](t, staff, newCompletion(dailyTasks[len(dailyTasks)-1].ID, uuid.New(), nil))
}
