// Package apitest runs the real router on a real PostgreSQL for tests, with a fake clock.
package apitest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"walkround/server/internal/app"
	"walkround/server/internal/objectstore"
)

// BucketName is the bucket that the server under test stores photos in.
const BucketName = "photos"

// StartTime is the fake clock's first value: Monday 11 January 2027, 10:00 in Asia/Kolkata.
var StartTime = time.Date(2027, time.January, 11, 4, 30, 0, 0, time.UTC)

// Server is one instance under test. Background jobs do not run unless the test runs App.Jobs.
type Server struct {
	*Backend
	T   testing.TB
	App *app.App
	URL string
	// Dependencies are the values that App was built from.
	Dependencies app.Dependencies
}

// Backend is the state that instances share.
type Backend struct {
	DB      *gorm.DB
	Clock   *Clock
	Redis   *miniredis.Miniredis
	Objects *s3mem.Backend
	// IsStoreDown makes the object store answer 503.
	IsStoreDown atomic.Bool
	// Mailbox receives each message that the mail job sends.
	Mailbox Mailbox
	Logs    LogBuffer

	storeURL   string
	statements statementCounter
}

// NewServer starts an instance on empty stores.
func NewServer(t testing.TB) *Server {
	t.Helper()
	backend := &Backend{
		DB:         OpenDatabase(t),
		Clock:      &Clock{},
		Redis:      miniredis.RunT(t),
		Objects:    s3mem.New(),
		Mailbox:    make(Mailbox, 100),
		statements: statementCounter{Interface: logger.Discard},
	}
	backend.Clock.Set(StartTime)
	require.NoError(t, backend.Objects.CreateBucket(BucketName))

	storeHandler := gofakes3.New(backend.Objects).Server()
	storeServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if backend.IsStoreDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		storeHandler.ServeHTTP(writer, request)
	}))
	t.Cleanup(storeServer.Close)
	backend.storeURL = storeServer.URL
	return backend.StartInstance(t)
}

// StartTeam starts an instance with one team, and signs in its staff member.
func StartTeam(t testing.TB) (server *Server, team Team, staff *Client) {
	t.Helper()
	server = NewServer(t)
	team = server.CreateTeam()
	return server, team, server.As(team.Staff)
}

// StartInstance starts another instance on the same stores and clock.
func (b *Backend) StartInstance(t testing.TB) *Server {
	t.Helper()
	redisClient := redis.NewClient(&redis.Options{Addr: b.Redis.Addr()})
	dependencies := app.Dependencies{
		DB:    b.DB.Session(&gorm.Session{Logger: &b.statements}),
		Redis: redisClient,
		ObjectStore: objectstore.New(objectstore.Config{
			Endpoint: b.storeURL, Region: "us-east-1", Bucket: BucketName, AccessKeyID: "test", SecretAccessKey: "test",
		}),
		Mailer:          b.Mailbox,
		TokenKey:        []byte("a-token-key-of-32-bytes-for-test"),
		PasswordCost:    bcrypt.MinCost,
		Now:             b.Clock.Now,
		JobPollInterval: 250 * time.Millisecond,
		Logger:          slog.New(slog.NewJSONHandler(&b.Logs, nil)),
	}
	instance, err := app.New(dependencies)
	require.NoError(t, err)

	var broker sync.WaitGroup
	broker.Go(func() { instance.Services.Events.Run(t.Context()) })
	httpServer := httptest.NewServer(instance.Handler)
	t.Cleanup(func() {
		broker.Wait()
		httpServer.Close()
		require.NoError(t, redisClient.Close())
	})
	return &Server{Backend: b, T: t, App: instance, URL: httpServer.URL, Dependencies: dependencies}
}

// CountStatements returns the number of SQL statements that the instances run during action.
func (b *Backend) CountStatements(action func()) int {
	initialCount := b.statements.count.Load()
	action()
	return int(b.statements.count.Load() - initialCount)
}
