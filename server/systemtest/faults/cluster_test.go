//go:build systemtest

package faults

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/database"
	"walkround/server/systemtest/apiclient"
	"walkround/server/systemtest/dataset"
	"walkround/server/systemtest/stack"
)

const (
	// waitTimeout only ends a test that would otherwise hang.
	waitTimeout  = 3 * time.Minute
	pollInterval = 5 * time.Millisecond
)

// cluster is two instances and their services, with an organisation whose staff have assignments.
type cluster struct {
	*stack.Stack
	servers        [2]*stack.Server
	spoolDirectory string
}

func startCluster(t *testing.T, centreCount int) cluster {
	services, err := stack.Start(t.Context(), stack.Options{})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, services.Close()) })
	c := cluster{Stack: services, spoolDirectory: t.TempDir()}
	_, err = c.RunCommand(t.Context(), "migrate")
	require.NoError(t, err)
	require.NoError(t, dataset.Load(t.Context(), c.openDatabase(t), dataset.Size{CentreCount: centreCount}))
	for index := range c.servers {
		c.servers[index], err = c.StartServer(t.Context(), "TMPDIR="+c.spoolDirectory)
		require.NoError(t, err)
	}
	return c
}

func (c cluster) openDatabase(t *testing.T) *gorm.DB {
	db, err := database.Open(t.Context(), c.DatabaseURL, 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// listLogLines returns the lines of both instances' logs that contain text.
func (c cluster) listLogLines(text string) []string {
	var lines []string
	for _, server := range c.servers {
		for line := range strings.Lines(server.ReadLog()) {
			if strings.Contains(line, text) {
				lines = append(lines, line)
			}
		}
	}
	return lines
}

// signIn returns a client that loses no reply and does not retry.
func signIn(t *testing.T, server *stack.Server, role string, number int) apiclient.Client {
	client := apiclient.Client{HTTP: &http.Client{Timeout: waitTimeout}, BaseURL: server.URL}
	client.AccessToken = mustFetch[api.Session](t, client, newLogin(role, number)).AccessToken
	return client
}

func mustFetch[Reply any](t *testing.T, client apiclient.Client, request apiclient.Request) Reply {
	t.Helper()
	reply, err := apiclient.Fetch[Reply](t.Context(), client, request)
	require.NoError(t, err)
	return reply
}

// waitUntil returns once isSatisfied is true or ctx ends.
func waitUntil(ctx context.Context, isSatisfied func() bool) {
	for ctx.Err() == nil && !isSatisfied() {
		time.Sleep(pollInterval)
	}
}
