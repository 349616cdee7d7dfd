//go:build systemtest

package faults

import (
	"context"
	"errors"
	"io"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"
)

const (
	dropProbability  = 0.05
	abortProbability = 0.05
	maxAbortDelay    = 100 * time.Millisecond
)

var (
	errReplyDropped   = errors.New("reply dropped")
	errRequestAborted = errors.New("request aborted")
)

// lossyTransport drops some replies after the server has sent them, and closes some connections
// while the server is at work, so that a retry can overtake the first attempt.
type lossyTransport struct {
	transport    http.RoundTripper
	droppedCount atomic.Int64
	abortedCount atomic.Int64
}

func (l *lossyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	draw := rand.Float64()
	switch {
	case draw < dropProbability:
		if l.sendAndDiscard(request) {
			l.droppedCount.Add(1)
		}
		return nil, errReplyDropped
	case draw < dropProbability+abortProbability:
		ctx, cancel := context.WithTimeout(request.Context(), rand.N(maxAbortDelay))
		defer cancel()
		l.sendAndDiscard(request.WithContext(ctx))
		l.abortedCount.Add(1)
		return nil, errRequestAborted
	default:
		return l.transport.RoundTrip(request)
	}
}

func (l *lossyTransport) sendAndDiscard(request *http.Request) (isAccepted bool) {
	reply, err := l.transport.RoundTrip(request)
	if err != nil {
		return false
	}
	_, _ = io.Copy(io.Discard, reply.Body)
	_ = reply.Body.Close()
	return reply.StatusCode == http.StatusOK
}
