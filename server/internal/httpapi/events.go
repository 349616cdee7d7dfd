package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"reflect"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
)

// streamWriteTimeout is how long a client may leave a write unread before its stream is dropped.
const streamWriteTimeout = 10 * time.Second

func (h *Handlers) streamEvents(c *gin.Context) {
	ctx, actor := getCaller(c)
	subscription, err := h.Events.Subscribe(actor)
	if err != nil {
		writeError(c, err)
		return
	}
	defer subscription.Close()
	if err := h.requireUnchangedAccess(c, actor); err != nil {
		writeError(c, err)
		return
	}

	ctx, cancel := context.WithTimeout(ctx, actor.TokenExpiresAt.Sub(h.Now()))
	defer cancel()
	c.Header("Content-Type", "text/event-stream")
	// Tells nginx not to buffer this reply.
	c.Header("X-Accel-Buffering", "no")
	subscription.Forward(ctx, streamWriter{c.Writer})
}

// requireUnchangedAccess catches a Disconnect that was delivered between authentication and Subscribe.
func (h *Handlers) requireUnchangedAccess(c *gin.Context, actor access.Actor) error {
	accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	currentActor, err := h.Auth.Authenticate(c.Request.Context(), accessToken)
	if err == nil && !reflect.DeepEqual(currentActor, actor) {
		return apperror.Unavailable("event stream", errors.New("access changed while subscribing"))
	}
	return err
}

// streamWriter writes server-sent events.
type streamWriter struct {
	response http.ResponseWriter
}

func (w streamWriter) WriteEvent(eventType api.EventType) error {
	data, err := json.Marshal(api.LiveEvent{Type: eventType})
	if err != nil {
		return fmt.Errorf("encode event %s: %w", eventType, err)
	}
	return w.writeFrame("data: " + string(data))
}

func (w streamWriter) WriteHeartbeat() error { return w.writeFrame(": heartbeat") }

func (w streamWriter) writeFrame(line string) error {
	controller := http.NewResponseController(w.response)
	if err := controller.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	if _, err := io.WriteString(w.response, line+"\n\n"); err != nil {
		return err
	}
	if err := controller.Flush(); err != nil {
		return err
	}
	// A deadline that passes on an idle stream would fail the write that ends the reply.
	return controller.SetWriteDeadline(time.Time{})
}
