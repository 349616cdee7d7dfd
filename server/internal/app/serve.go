package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 20 * time.Second

// Serve runs the API on listener, the event broker and the jobs until ctx ends. It then closes
// the event streams and waits for requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// There is no ReadTimeout or WriteTimeout, because either would cut event streams.
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: 10 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    64 << 10,
		ErrorLog:          slog.NewLogLogger(a.Services.Logger.Handler(), slog.LevelWarn),
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
		}
		return nil
	})
	group.Go(func() error {
		a.Services.Events.Run(groupContext)
		return nil
	})
	group.Go(func() error { return a.Jobs.Run(groupContext) })
	group.Go(func() error {
		<-groupContext.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		err := server.Shutdown(shutdownContext)
		// The last requests queued events after the broker stopped. Other instances still need them.
		if flushErr := a.Services.Events.Flush(shutdownContext); flushErr != nil {
			a.Services.Logger.Warn("send events at shutdown", "error", flushErr)
		}
		return err
	})
	return group.Wait()
}
