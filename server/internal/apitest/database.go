package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"walkround/server/internal/database"
)

const (
	testDatabaseName   = "walkround_test"
	maxTestConnections = 8
)

// getTestDatabaseURL creates the test database on the server that DATABASE_URL names.
var getTestDatabaseURL = sync.OnceValues(func() (url.URL, error) {
	ctx := context.Background()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		return url.URL{}, err
	}
	databaseURL.Path = "/postgres"
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return url.URL{}, err
	}
	defer func() { _ = connection.Close(ctx) }()

	// Test packages run concurrently. The lock is released with the connection.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", testDatabaseName); err != nil {
		return url.URL{}, err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", testDatabaseName).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+testDatabaseName)
	}
	databaseURL.Path = "/" + testDatabaseName
	return *databaseURL, err
})

// CreateSchema creates an empty schema for one test, and returns a database URL that selects it.
func CreateSchema(t testing.TB) string {
	t.Helper()
	databaseURL, err := getTestDatabaseURL()
	require.NoError(t, err, "PostgreSQL is unreachable; start it or set DATABASE_URL")

	schemaName := "test_" + strings.ToLower(rand.Text())
	query := databaseURL.Query()
	query.Set("search_path", schemaName)
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()

	connection, err := pgx.Connect(t.Context(), databaseURL.String())
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "CREATE SCHEMA "+schemaName)
	require.NoError(t, err)
	t.Cleanup(func() {
		_, err := connection.Exec(context.Background(), "DROP SCHEMA "+schemaName+" CASCADE")
		require.NoError(t, err)
		require.NoError(t, connection.Close(context.Background()))
	})
	return databaseURL.String()
}

// OpenDatabase returns a migrated database that only this test uses.
func OpenDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateSchema(t), maxTestConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// statementCounter is a GORM logger that counts statements.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}
