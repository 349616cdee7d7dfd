package reports_test

import (
	"bytes"
	"io"
	"net/http"
	"runtime"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apitest"
)

type writerFunc func([]byte) (int, error)

func (write writerFunc) Write(data []byte) (int, error) { return write(data) }

func exportVisitors(server *apitest.Server, team apitest.Team, openOutput func(rowCount int) io.Writer) error {
	actor := access.Actor{UserID: team.Admin.ID, OrganisationID: team.Organisation.ID, Role: api.RoleAdmin}
	params := api.ExportRecordsParams{RecordType: api.RecordTypeVisitors, StartDate: "2027-01-11", EndDate: "2027-01-17"}
	return server.App.Services.Reports.ExportRecords(server.T.Context(), actor, params, openOutput)
}

// insertLongVisitors inserts visitors whose records are about 400 bytes each.
func insertLongVisitors(server *apitest.Server, team apitest.Team, rowCount int) {
	server.Exec(`INSERT INTO visitors (id, centre_id, name, company, host, purpose, date, time_in, logged_by, version)
		SELECT gen_random_uuid(), ?, filler, filler, filler, filler, '2027-01-11', ?, ?, 1
		FROM generate_series(1, CAST(? AS integer)), repeat('x', 80) filler`, team.Centre.ID, server.Clock.Now(), team.Staff.ID, rowCount)
}

func measureLiveHeapBytes() int {
	var statistics runtime.MemStats
	runtime.GC()
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc)
}

func TestExportMemoryIsIndependentOfRowCount(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	insertLongVisitors(server, team, 30_000)
	initialHeapBytes := measureLiveHeapBytes()

	var writeCount, outputBytes, peakHeapBytes int
	require.NoError(t, exportVisitors(server, team, func(int) io.Writer {
		return writerFunc(func(data []byte) (int, error) {
			if writeCount%20 == 0 {
				peakHeapBytes = max(peakHeapBytes, measureLiveHeapBytes())
			}
			writeCount, outputBytes = writeCount+1, outputBytes+len(data)
			return len(data), nil
		})
	}))

	require.Greater(t, outputBytes, 10<<20)
	assert.Less(t, peakHeapBytes-initialHeapBytes, 1<<20)
}

func TestExportRowsComeFromTheCountedSnapshot(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	insertVisitor(server, team, "Early guest")

	var output bytes.Buffer
	require.NoError(t, exportVisitors(server, team, func(int) io.Writer {
		insertVisitor(server, team, "Late guest")
		return &output
	}))

	assert.Contains(t, output.String(), "Early guest")
	assert.NotContains(t, output.String(), "Late guest")
}

func TestExportFailureMidwayAbortsConnection(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	insertLongVisitors(server, team, 1000)
	// The export reads a month at a time. In this view, February's one row fails when its name is read.
	server.Exec(`
		UPDATE visitors SET date = '2027-02-20', version = 0 WHERE id = (SELECT id FROM visitors LIMIT 1);
		ALTER TABLE visitors RENAME TO stored_visitors;
		CREATE VIEW visitors AS SELECT id, centre_id, left(name, 80 / version) AS name, company, host, purpose,
			date, time_in, time_out, logged_by FROM stored_visitors`)
	path := "/reports/export?recordType=visitors&startDate=2027-01-11&endDate=2027-02-28"

	response, err := http.DefaultClient.Do(server.As(team.Manager).NewRequest(http.MethodGet, path, nil))
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	_, err = io.ReadAll(response.Body)

	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestSlowExportsCannotTakeTheWholePool(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	client := server.As(team.Manager)
	started, resume := make(chan struct{}), make(chan struct{})
	var exports sync.WaitGroup
	// Two is a quarter of the test pool.
	for range 2 {
		exports.Go(func() {
			assert.NoError(t, exportVisitors(server, team, func(int) io.Writer {
				started <- struct{}{}
				<-resume
				return io.Discard
			}))
		})
		<-started
	}

	assert.Equal(t, http.StatusServiceUnavailable, client.Get("/reports/export?recordType=visitors&"+weekQuery).Status)
	assert.Equal(t, http.StatusOK, client.Get("/dashboard").Status)

	close(resume)
	exports.Wait()
	getExport(client, "visitors")
}
