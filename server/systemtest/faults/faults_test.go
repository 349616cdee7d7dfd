//go:build systemtest

package faults

import (
	"context"
	"net/http"
	"os"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"walkround/server/systemtest/dataset"
	"walkround/server/systemtest/stack"
)

const (
	// Each fault interrupts the writes of one centre: 8 x 25 phones x 50 items = 10,000 writes.
	faultCount     = 8
	itemsPerCentre = dataset.StaffPerCentre * itemsPerPhone
	outageDuration = time.Second
)

type fault struct {
	name      string
	signal    syscall.Signal
	processes []*stack.Process
}

func listFaults(c cluster) [faultCount]fault {
	first, second := c.servers[0].Process, c.servers[1].Process
	return [faultCount]fault{
		{"kill -9 of one instance", syscall.SIGKILL, []*stack.Process{first}},
		{"crash of PostgreSQL", syscall.SIGQUIT, []*stack.Process{c.Postgres}},
		{"kill -9 of Redis", syscall.SIGKILL, []*stack.Process{c.Redis}},
		{"kill -9 of the object store", syscall.SIGKILL, []*stack.Process{c.Store}},
		{"kill -9 of both instances", syscall.SIGKILL, []*stack.Process{first, second}},
		{"shutdown of PostgreSQL", syscall.SIGINT, []*stack.Process{c.Postgres}},
		{"shutdown of one instance", syscall.SIGTERM, []*stack.Process{second}},
		{"crash of every process", syscall.SIGQUIT, []*stack.Process{c.Postgres, c.Redis, c.Store, first, second}},
	}
}

func TestWritesSurviveFaults(t *testing.T) {
	c := startCluster(t, faultCount)
	network := &lossyTransport{transport: &http.Transport{MaxIdleConnsPerHost: dataset.StaffPerCentre * maxWritesInFlight}}
	phones := &fleet{httpClient: &http.Client{Transport: network}, serverURLs: []string{c.servers[0].URL, c.servers[1].URL}}

	var items []outboxItem
	for centreNumber, fault := range listFaults(c) {
		items = append(items, sendDuringFault(t, phones, centreNumber, fault)...)
	}
	t.Logf("%d writes and %d photos: %d replies dropped, %d requests aborted, %d retries, %d token refreshes",
		len(items), len(listPhotos(items)), network.droppedCount.Load(), network.abortedCount.Load(),
		phones.retryCount.Load(), phones.refreshCount.Load())
	require.Len(t, items, 10_000)

	t.Run("each write is stored once", func(t *testing.T) { assertStoredOnce(t, c, items) })
	t.Run("totals equal the rows", func(t *testing.T) { assertTotals(t, c, items) })
	t.Run("every photo is readable", func(t *testing.T) { assertPhotosReadable(t, c, listPhotos(items)) })
	t.Run("no reply has status 500", func(t *testing.T) {
		assert.Empty(t, c.listLogLines(`"status":500`))
	})
	t.Run("no upload is left on disk", func(t *testing.T) {
		entries, err := os.ReadDir(c.spoolDirectory)
		require.NoError(t, err)
		for _, entry := range entries {
			// A kill between creating and unlinking a file leaves it empty.
			file, err := entry.Info()
			require.NoError(t, err)
			assert.Zero(t, file.Size(), entry.Name())
		}
	})
}

// sendDuringFault sends the outboxes of a centre's staff, injects fault after a quarter of the
// items, and returns the items once all are acknowledged.
func sendDuringFault(t *testing.T, phones *fleet, centreNumber int, fault fault) []outboxItem {
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	centrePhones, outboxes := make([]*phone, dataset.StaffPerCentre), make([][]outboxItem, dataset.StaffPerCentre)
	for index := range centrePhones {
		centrePhones[index] = &phone{fleet: phones, staffNumber: centreNumber*dataset.StaffPerCentre + index}
		day, err := centrePhones[index].loadChecklist(ctx)
		require.NoError(t, err, "before the %s", fault.name)
		outboxes[index] = buildItems(t, day)
	}

	phones.acknowledgedCount.Store(0)
	senders, sendContext := errgroup.WithContext(ctx)
	for index, phone := range centrePhones {
		senders.Go(func() error { return phone.sendItems(sendContext, outboxes[index]) })
	}
	waitUntil(sendContext, func() bool { return phones.acknowledgedCount.Load() >= itemsPerCentre/4 })
	unsentCount := itemsPerCentre - phones.acknowledgedCount.Load()
	for _, process := range fault.processes {
		process.Signal(fault.signal)
	}
	time.Sleep(outageDuration)
	for _, process := range fault.processes {
		require.NoError(t, process.Start(ctx), "after the %s", fault.name)
	}

	require.NoError(t, senders.Wait(), "during the %s", fault.name)
	require.Positive(t, unsentCount, "the %s interrupted no write", fault.name)
	t.Logf("%s, with %d of %d writes unsent", fault.name, unsentCount, itemsPerCentre)
	return slices.Concat(outboxes...)
}
