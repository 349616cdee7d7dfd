// Package objectstore stores objects in a bucket of an S3-compatible server.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

const (
	responseHeaderTimeout = 10 * time.Second
	writeTimeout          = 30 * time.Second
	// maxRetryBackoff is short because a client is waiting, and retries with its own backoff.
	maxRetryBackoff = 100 * time.Millisecond
)

// ErrNotFound reports a key that has no object.
var ErrNotFound = errors.New("object not found")

// Object is an open object. The caller closes Body.
type Object struct {
	Body      io.ReadCloser
	ByteCount int64
}

// Config locates a bucket.
type Config struct {
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// Store reads and writes the objects of one bucket.
type Store struct {
	client *s3.Client
	bucket string
}

// New returns a store that uses only the endpoint and credentials in config.
func New(config Config) *Store {
	client := s3.New(s3.Options{
		BaseEndpoint:               aws.String(config.Endpoint),
		Region:                     config.Region,
		Credentials:                credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
		Retryer:                    retry.AddWithMaxBackoffDelay(retry.NewStandard(), maxRetryBackoff),
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
	})
	return &Store{client: client, bucket: config.Bucket}
}

// Put stores body from its current offset under objectKey.
func (s *Store) Put(ctx context.Context, objectKey, contentType string, body io.ReadSeeker) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: &s.bucket, Key: &objectKey, ContentType: &contentType, Body: body,
	})
	if err != nil {
		return fmt.Errorf("put object %q: %w", objectKey, err)
	}
	return nil
}

// Get opens the object under objectKey, or returns ErrNotFound.
func (s *Store) Get(ctx context.Context, objectKey string) (Object, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &objectKey})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = ErrNotFound
	}
	if err != nil {
		return Object{}, fmt.Errorf("get object %q: %w", objectKey, err)
	}
	return Object{Body: output.Body, ByteCount: aws.ToInt64(output.ContentLength)}, nil
}

// Delete deletes the object under objectKey. A key that has no object is not an error.
func (s *Store) Delete(ctx context.Context, objectKey string) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &objectKey}); err != nil {
		return fmt.Errorf("delete object %q: %w", objectKey, err)
	}
	return nil
}
