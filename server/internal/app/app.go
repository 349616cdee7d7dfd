// Package app wires the services together and runs them, for both entry points and for tests.
package app

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"walkround/server/internal/accounts"
	"walkround/server/internal/alerts"
	"walkround/server/internal/auth"
	"walkround/server/internal/centres"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/httpapi"
	"walkround/server/internal/issues"
	"walkround/server/internal/jobqueue"
	"walkround/server/internal/jobs"
	"walkround/server/internal/mail"
	"walkround/server/internal/media"
	"walkround/server/internal/objectstore"
	"walkround/server/internal/progress"
	"walkround/server/internal/reports"
	"walkround/server/internal/servicerequests"
	"walkround/server/internal/tasks"
	"walkround/server/internal/tasksets"
	"walkround/server/internal/visitors"
)

// Dependencies is everything that an entry point hands in.
type Dependencies struct {
	DB          *gorm.DB
	Redis       *redis.Client
	ObjectStore *objectstore.Store
	// Mailer is nil when mail is not configured.
	Mailer       mail.Sender
	TokenKey     []byte
	PasswordCost int
	Now          func() time.Time
	Logger       *slog.Logger
	// JobPollInterval is the value of jobs.Runner.PollInterval.
	JobPollInterval time.Duration
	// Middleware runs before authentication.
	Middleware []gin.HandlerFunc
}

// App is one server instance.
type App struct {
	Handler  http.Handler
	Services *httpapi.Handlers
	Jobs     *jobs.Runner
}

func init() { gin.SetMode(gin.ReleaseMode) }

// New builds an instance. It starts nothing.
func New(dependencies Dependencies) (*App, error) {
	db, logger, passwordCost := dependencies.DB, dependencies.Logger, dependencies.PasswordCost
	// Clients compare timestamps at millisecond precision.
	now := func() time.Time { return dependencies.Now().Truncate(time.Millisecond) }
	events := eventstream.NewBroker(dependencies.Redis, logger)
	queue := jobqueue.New(dependencies.Redis, logger, dependencies.Mailer != nil)

	services := &httpapi.Handlers{
		DB:       db,
		Now:      now,
		Logger:   logger,
		Events:   events,
		Accounts: &accounts.Service{DB: db, Now: now, Events: events, Queue: queue, PasswordCost: passwordCost},
		Alerts:   &alerts.Service{DB: db, Events: events},
		Auth: &auth.Service{
			DB: db, Now: now, Events: events, Queue: queue, TokenKey: dependencies.TokenKey, PasswordCost: passwordCost,
		},
		Centres:         &centres.Service{DB: db, Now: now, Events: events},
		Issues:          &issues.Service{DB: db, Now: now, Events: events},
		Media:           &media.Service{DB: db, Now: now, Store: dependencies.ObjectStore},
		Progress:        &progress.Service{DB: db, Now: now, Events: events},
		Reports:         &reports.Service{DB: db, Now: now},
		ServiceRequests: &servicerequests.Service{DB: db, Now: now, Events: events},
		Tasks:           &tasks.Service{DB: db, Now: now, Events: events},
		TaskSets:        &tasksets.Service{DB: db, Now: now, Events: events},
		Visitors:        &visitors.Service{DB: db, Now: now, Events: events},
	}
	handler, err := httpapi.NewRouter(services, dependencies.Middleware...)
	if err != nil {
		return nil, err
	}
	jobRunner := &jobs.Runner{
		Redis:        dependencies.Redis,
		Logger:       logger,
		PollInterval: dependencies.JobPollInterval,
		Mailer:       dependencies.Mailer,
		Auth:         services.Auth,
		Media:        services.Media,
		Progress:     services.Progress,
		Tasks:        services.Tasks,
	}
	return &App{Handler: handler, Services: services, Jobs: jobRunner}, nil
}
