package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
)

const actorKey = "actor"

// getRequestContext returns the context to pass to a service. Gin recycles the *gin.Context that
// a strict handler receives, while database/sql may still read it after the handler returns.
func getRequestContext(ctx context.Context) context.Context {
	return ctx.(*gin.Context).Request.Context()
}

// getCaller returns the request context and the actor of an authenticated operation.
func getCaller(ctx context.Context) (context.Context, access.Actor) {
	return getRequestContext(ctx), ctx.Value(actorKey).(access.Actor)
}

// logRequest sets the headers of every reply and writes one log line. The line holds the route
// pattern instead of the URL, whose query can contain a person's name.
func (h *Handlers) logRequest(c *gin.Context) {
	startTime := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Header("X-Server-Time", strconv.FormatInt(h.Now().UnixMilli(), 10))
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")

	defer func() {
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(time.Since(startTime).Microseconds())/1000),
		}
		if actor, isAuthenticated := c.Get(actorKey); isAuthenticated {
			attributes = append(attributes, slog.String("userId", actor.(access.Actor).UserID.String()))
		}
		level := slog.LevelInfo
		if lastError := c.Errors.Last(); lastError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}()
	c.Next()
}

func (h *Handlers) recoverPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if err, isError := recovered.(error); isError && errors.Is(err, http.ErrAbortHandler) {
			panic(recovered)
		}
		if recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func (h *Handlers) authenticate(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.get(c)
		if operation.isPublic {
			return
		}
		accessToken, _ := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		actor, err := h.Auth.Authenticate(c.Request.Context(), accessToken)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(actorKey, actor)
		if actor.MustChangePassword && operation.id != "getMe" && operation.id != "changePassword" {
			writeError(c, apperror.New(api.ErrorCodePasswordChangeRequired, "the temporary password must be replaced first"))
		}
	}
}
