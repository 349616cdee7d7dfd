//go:build systemtest

package faults

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"walkround/server/api"
	"walkround/server/systemtest/apiclient"
	"walkround/server/systemtest/dataset"
)

// The limits are the app's. See docs/offline-sync.md.
const (
	maxWritesInFlight = 4
	writeTimeout      = 15 * time.Second
	uploadTimeout     = 2 * time.Minute
	// retryDelayDivisor shortens the app's retry delays.
	retryDelayDivisor = 200
	// expiryProbability stands in for the lifetime of an access token, which outlasts the test.
	expiryProbability = 0.02
)

var retryDelays = []time.Duration{5 * time.Second, 30 * time.Second, 2 * time.Minute, 10 * time.Minute}

// fleet is what all phones share.
type fleet struct {
	httpClient        *http.Client
	serverURLs        []string
	acknowledgedCount atomic.Int64
	retryCount        atomic.Int64
	refreshCount      atomic.Int64
}

// phone sends one staff member's writes with the retry rules of the app's outbox.
type phone struct {
	*fleet
	staffNumber int

	sessionMutex sync.Mutex
	session      api.Session
}

func newLogin(role string, number int) apiclient.Request {
	return apiclient.NewJSON(http.MethodPost, "/auth/login", api.LoginInput{
		OrganisationCode: dataset.OrganisationCode, Email: dataset.GetEmail(role, number), Password: dataset.Password,
	})
}

// pickServer returns a client of a random instance, like a load balancer with no health check.
func (f *fleet) pickServer(accessToken string) apiclient.Client {
	return apiclient.Client{HTTP: f.httpClient, BaseURL: f.serverURLs[rand.N(len(f.serverURLs))], AccessToken: accessToken}
}

// retry repeats attempt until it succeeds, the server answers with a 4xx other than 408, or ctx ends.
func (f *fleet) retry(ctx context.Context, timeout time.Duration, attempt func(context.Context) error) error {
	for attemptIndex := 0; ; attemptIndex++ {
		attemptContext, cancel := context.WithTimeout(ctx, timeout)
		err := attempt(attemptContext)
		cancel()
		status := getStatus(err)
		if err == nil || (status/100 == 4 && status != http.StatusRequestTimeout) {
			return err
		}
		f.retryCount.Add(1)
		select {
		case <-ctx.Done():
			return fmt.Errorf("%w after %d attempts; last error: %w", ctx.Err(), attemptIndex+1, err)
		case <-time.After(retryDelays[min(attemptIndex, len(retryDelays)-1)] / retryDelayDivisor):
		}
	}
}

// getStatus returns the status of an error reply, or 0 for any other value of err.
func getStatus(err error) int {
	if statusError, isReply := errors.AsType[*apiclient.StatusError](err); isReply {
		return statusError.Status
	}
	return 0
}

// loadChecklist signs in and returns today's tasks.
func (p *phone) loadChecklist(ctx context.Context) (api.TaskDay, error) {
	err := p.retry(ctx, writeTimeout, func(ctx context.Context) (err error) {
		p.session, err = apiclient.Fetch[api.Session](ctx, p.pickServer(""), newLogin("staff", p.staffNumber))
		return err
	})
	if err != nil {
		return api.TaskDay{}, err
	}
	checklist, err := fetchWithRetry[api.Checklist](ctx, p, apiclient.NewGet("/tasks/today"), writeTimeout)
	if err != nil {
		return api.TaskDay{}, err
	}
	return checklist.Days[0], nil
}

// sendItems returns an error if any item ends as failed.
func (p *phone) sendItems(ctx context.Context, items []outboxItem) error {
	var group errgroup.Group
	group.SetLimit(maxWritesInFlight)
	for _, item := range items {
		group.Go(func() error { return p.sendItem(ctx, item) })
	}
	return group.Wait()
}

// sendItem does not upload again after photo_missing, as the app would: that reply means a lost upload.
func (p *phone) sendItem(ctx context.Context, item outboxItem) error {
	if item.photo != nil {
		upload := apiclient.NewUpload(item.photo.key, item.photo.file)
		if _, err := fetchWithRetry[api.UploadedPhoto](ctx, p, upload, uploadTimeout); err != nil {
			return err
		}
	}
	if _, err := fetchWithRetry[struct{}](ctx, p, item.request, writeTimeout); err != nil {
		return err
	}
	p.acknowledgedCount.Add(1)
	return nil
}

func fetchWithRetry[Reply any](ctx context.Context, p *phone, request apiclient.Request, timeout time.Duration) (Reply, error) {
	var reply Reply
	err := p.retry(ctx, timeout, func(ctx context.Context) (err error) {
		accessToken := p.getAccessToken()
		sentToken := accessToken
		if rand.Float64() < expiryProbability {
			sentToken = "expired"
		}
		reply, err = apiclient.Fetch[Reply](ctx, p.pickServer(sentToken), request)
		if getStatus(err) != http.StatusUnauthorized {
			return err
		}
		if err := p.refreshSession(ctx, accessToken); err != nil {
			return err
		}
		reply, err = apiclient.Fetch[Reply](ctx, p.pickServer(p.getAccessToken()), request)
		return err
	})
	return reply, err
}

func (p *phone) getAccessToken() string {
	p.sessionMutex.Lock()
	defer p.sessionMutex.Unlock()
	return p.session.AccessToken
}

// refreshSession does nothing if another request has already replaced refusedToken.
func (p *phone) refreshSession(ctx context.Context, refusedToken string) error {
	p.sessionMutex.Lock()
	defer p.sessionMutex.Unlock()
	if p.session.AccessToken != refusedToken {
		return nil
	}
	session, err := apiclient.Fetch[api.Session](ctx, p.pickServer(""),
		apiclient.NewJSON(http.MethodPost, "/auth/refresh", api.RefreshTokenInput{RefreshToken: p.session.RefreshToken}))
	if err == nil {
		p.session = session
		p.refreshCount.Add(1)
	}
	return err
}
