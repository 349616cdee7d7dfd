// Package apiclient sends API requests for load generators, which need errors instead of test failures.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"walkround/server/api"
)

// Request can be sent any number of times.
type Request struct {
	Method      string
	Path        string
	ContentType string
	Body        []byte
}

// NewGet returns a GET request for the formatted path.
func NewGet(pathFormat string, arguments ...any) Request {
	return Request{Method: http.MethodGet, Path: fmt.Sprintf(pathFormat, arguments...)}
}

// NewJSON returns a request whose body is one of the API's input types. It panics if body cannot be encoded.
func NewJSON(method, path string, body any) Request {
	data, err := json.Marshal(body)
	if err != nil {
		panic(err)
	}
	return Request{Method: method, Path: path, ContentType: "application/json", Body: data}
}

// NewUpload returns the upload of a camera photo.
func NewUpload(photoKey uuid.UUID, file []byte) Request {
	var body bytes.Buffer
	// Writes to a bytes.Buffer do not fail.
	form := multipart.NewWriter(&body)
	_ = form.WriteField("clientId", photoKey.String())
	_ = form.WriteField("photoSource", string(api.PhotoSourceCamera))
	part, _ := form.CreateFormFile("file", "photo.jpg")
	_, _ = part.Write(file)
	_ = form.Close()
	return Request{Method: http.MethodPost, Path: "/media", ContentType: form.FormDataContentType(), Body: body.Bytes()}
}

// StatusError is a reply whose status is not 2xx.
type StatusError struct {
	api.APIError
	Status int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d, %s: %s %v", e.Status, e.Code, e.Message, e.Fields)
}

// Client is one user of one server.
type Client struct {
	HTTP        *http.Client
	BaseURL     string
	AccessToken string
}

// Open returns the body of a 2xx reply, which the caller closes.
func (c Client) Open(ctx context.Context, request Request) (io.ReadCloser, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.BaseURL+request.Path, bytes.NewReader(request.Body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+c.AccessToken)
	if request.ContentType != "" {
		httpRequest.Header.Set("Content-Type", request.ContentType)
	}
	reply, err := c.HTTP.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	if reply.StatusCode < http.StatusMultipleChoices {
		return reply.Body, nil
	}
	defer func() { _ = reply.Body.Close() }()
	statusError := &StatusError{Status: reply.StatusCode}
	if err := json.NewDecoder(reply.Body).Decode(&statusError.APIError); err != nil {
		return nil, fmt.Errorf("%s %s: decode reply with status %d: %w", request.Method, request.Path, reply.StatusCode, err)
	}
	return nil, fmt.Errorf("%s %s: %w", request.Method, request.Path, statusError)
}

// Send copies the body of a 2xx reply to output.
func (c Client) Send(ctx context.Context, request Request, output io.Writer) error {
	body, err := c.Open(ctx, request)
	if err != nil {
		return err
	}
	defer func() { _ = body.Close() }()
	_, err = io.Copy(output, body)
	return err
}

// Fetch returns the decoded body of a 2xx reply.
func Fetch[Reply any](ctx context.Context, client Client, request Request) (Reply, error) {
	var body bytes.Buffer
	var reply Reply
	if err := client.Send(ctx, request, &body); err != nil {
		return reply, err
	}
	err := json.Unmarshal(body.Bytes(), &reply)
	return reply, err
}
