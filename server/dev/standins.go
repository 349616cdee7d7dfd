package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"net/http/httptest"
	"os"
	"path/filepath"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"walkround/server/internal/mail"
	"walkround/server/internal/objectstore"
)

func prepareDataDirectory(dataDirectory string, shouldReset bool) error {
	if shouldReset {
		if err := os.RemoveAll(dataDirectory); err != nil {
			return err
		}
	}
	return os.MkdirAll(filepath.Join(dataDirectory, "mail"), 0o700)
}

// loadTokenKey reads the key at path, and generates it on the first run.
func loadTokenKey(path string) ([]byte, error) {
	tokenKey, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		tokenKey = []byte(rand.Text() + rand.Text())
		err = os.WriteFile(path, tokenKey, 0o600)
	}
	return tokenKey, err
}

// startObjectStore serves directory over the S3 protocol on loopback.
func startObjectStore(directory string) (store *objectstore.Store, stop func(), err error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, nil, fmt.Errorf("open object directory %q: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, nil, fmt.Errorf("open object directory %q: %w", directory, err)
	}
	server := httptest.NewServer(gofakes3.New(backend, gofakes3.WithAutoBucket(true)).Server())
	store = objectstore.New(objectstore.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "photos", AccessKeyID: "dev", SecretAccessKey: "dev",
	})
	return store, server.Close, nil
}

// fileMailer writes each message to a text file in directory.
type fileMailer struct {
	directory string
}

func (m fileMailer) Send(_ context.Context, message mail.Message) error {
	fileName := time.Now().UTC().Format("20060102-150405.000000") + ".txt"
	text := fmt.Sprintf("To: %s\nSubject: %s\n\n%s\n", message.To, message.Subject, message.Body)
	return os.WriteFile(filepath.Join(m.directory, fileName), []byte(text), 0o600)
}

// newPreviewCORS lets the browser preview, which has another origin, call the API.
func newPreviewCORS() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowAllOrigins = true
	config.AddAllowHeaders("Authorization", "Cache-Control")
	config.AddExposeHeaders("X-Server-Time", "X-Request-Id", "X-Row-Count")
	return cors.New(config)
}
