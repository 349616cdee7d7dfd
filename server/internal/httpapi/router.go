// Package httpapi serves the API contract on Gin. A handler calls one service method.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/accounts"
	"walkround/server/internal/alerts"
	"walkround/server/internal/apperror"
	"walkround/server/internal/auth"
	"walkround/server/internal/centres"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/issues"
	"walkround/server/internal/media"
	"walkround/server/internal/progress"
	"walkround/server/internal/reports"
	"walkround/server/internal/servicerequests"
	"walkround/server/internal/tasks"
	"walkround/server/internal/tasksets"
	"walkround/server/internal/visitors"
)

// Handlers implements api.StrictServerInterface, with one file for each resource.
type Handlers struct {
	DB              *gorm.DB
	Now             func() time.Time
	Logger          *slog.Logger
	Events          *eventstream.Broker
	Accounts        *accounts.Service
	Alerts          *alerts.Service
	Auth            *auth.Service
	Centres         *centres.Service
	Issues          *issues.Service
	Media           *media.Service
	Progress        *progress.Service
	Reports         *reports.Service
	ServiceRequests *servicerequests.Service
	Tasks           *tasks.Service
	TaskSets        *tasksets.Service
	Visitors        *visitors.Service
}

// NewRouter returns the API's handler. extraMiddleware runs before authentication.
func NewRouter(handlers *Handlers, extraMiddleware ...gin.HandlerFunc) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(nil); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	engine.Use(handlers.logRequest, handlers.recoverPanic)
	engine.Use(extraMiddleware...)
	engine.NoRoute(func(c *gin.Context) { writeError(c, apperror.NotFound("route")) })

	routes := engine.Group("", operations.limitBody, handlers.authenticate(operations), operations.validateRequest)
	routes.GET("/events", handlers.streamEvents)
	strictHandler := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return engine, nil
}
