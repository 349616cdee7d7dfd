package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/model"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Client sends requests as one caller, and checks each reply against the contract.
type Client struct {
	server *Server
	// GetToken returns the Bearer token, or "" for none.
	GetToken func() string
}

// Response is a reply that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Anonymous returns a client with no token.
func (s *Server) Anonymous() *Client { return s.WithToken("") }

// WithToken returns a client that always sends accessToken.
func (s *Server) WithToken(accessToken string) *Client {
	return &Client{server: s, GetToken: func() string { return accessToken }}
}

// As starts a session for user. Its token is valid wherever the test moves the clock.
func (s *Server) As(user model.User) *Client {
	session := model.Session{ID: uuid.New(), UserID: user.ID, CreatedAt: s.Clock.Now(), LastUsedAt: s.Clock.Now()}
	s.Insert(&session)
	return &Client{server: s, GetToken: func() string {
		accessToken, err := s.App.Services.Auth.IssueAccessToken(user.ID, session.ID)
		require.NoError(s.T, err)
		return accessToken
	}}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or no body for nil.
func (c *Client) Send(method, path string, body any) Response {
	var data []byte
	if body != nil {
		var err error
		data, err = json.Marshal(body)
		require.NoError(c.server.T, err)
	}
	return c.SendRaw(method, path, "application/json", bytes.NewReader(data))
}

// NewRequest builds an authenticated request.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.server.T.Context(), method, c.server.URL+path, body)
	require.NoError(c.server.T, err)
	if accessToken := c.GetToken(); accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

// SendRaw sends body unchanged.
func (c *Client) SendRaw(method, path, contentType string, body io.Reader) Response {
	t := c.server.T
	request := c.NewRequest(method, path, body)
	request.Header.Set("Content-Type", contentType)
	reply, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = reply.Body.Close() }()
	data, err := io.ReadAll(reply.Body)
	require.NoError(t, err)

	response := Response{Status: reply.StatusCode, Header: reply.Header, Body: data, t: t}
	assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %s; logs:\n%s", method, path, &c.server.Logs)
	assertMatchesContract(t, request, response)
	return response
}

func assertMatchesContract(t testing.TB, request *http.Request, response Response) {
	router, err := getContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		assert.Equal(t, http.StatusNotFound, response.Status, "%s is not in the contract", request.URL.Path)
		return
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}))
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus requires expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireError requires an error reply with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var apiError api.APIError
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, expectedCode, apiError.Code, apiError.Message)
	return apiError
}

// RequireFieldError requires an invalid_input reply that rejects only field.
func (r Response) RequireFieldError(field string, expectedReason api.FieldError) {
	r.t.Helper()
	apiError := r.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInput)
	require.Equal(r.t, map[string]api.FieldError{field: expectedReason}, apiError.Fields)
}
