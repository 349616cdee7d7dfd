// Command dev runs the server for development, with in-process stand-ins for Redis, the object
// store and mail. It needs only PostgreSQL.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"walkround/server/dev/demo"
	"walkround/server/internal/app"
)

type options struct {
	databaseURL   string
	httpAddress   string
	dataDirectory string
	accountsPath  string
	isEmpty       bool
	shouldReset   bool
}

func main() {
	settings := options{
		databaseURL: cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/walkround_dev"),
		httpAddress: cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"),
	}
	flag.StringVar(&settings.dataDirectory, "data-directory", ".dev-data", "directory for photos, mail and the token key")
	flag.StringVar(&settings.accountsPath, "accounts", "../dev/accounts.json", "file of test logins")
	flag.BoolVar(&settings.isEmpty, "empty", false, "seed no demo data")
	flag.BoolVar(&settings.shouldReset, "reset", false, "delete the development data first")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, settings)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, settings options) error {
	db, err := openDevDatabase(ctx, settings.databaseURL, settings.shouldReset)
	if err != nil {
		return err
	}
	dataDirectory := filepath.Join(settings.dataDirectory, db.Migrator().CurrentDatabase())
	if err := prepareDataDirectory(dataDirectory, settings.shouldReset); err != nil {
		return err
	}
	tokenKey, err := loadTokenKey(filepath.Join(dataDirectory, "token-key"))
	if err != nil {
		return err
	}
	redisServer, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	defer redisServer.Close()
	objectStore, stopObjectStore, err := startObjectStore(filepath.Join(dataDirectory, "objects"))
	if err != nil {
		return err
	}
	defer stopObjectStore()

	dependencies := app.Dependencies{
		DB:           db,
		Redis:        redis.NewClient(&redis.Options{Addr: redisServer.Addr()}),
		ObjectStore:  objectStore,
		Mailer:       fileMailer{directory: filepath.Join(dataDirectory, "mail")},
		TokenKey:     tokenKey,
		PasswordCost: bcrypt.MinCost,
		Now:          time.Now,
		Logger:       slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Middleware:   []gin.HandlerFunc{newPreviewCORS()},
		// miniredis starts a Lua interpreter for each poll, which costs CPU at idle.
		JobPollInterval: 3 * time.Second,
	}
	if !settings.isEmpty {
		logins, err := demo.ReadLogins(settings.accountsPath)
		if err != nil {
			return err
		}
		if err := demo.Seed(ctx, dependencies, logins); err != nil {
			return err
		}
	}
	instance, err := app.New(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.httpAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %q: %w", settings.httpAddress, err)
	}
	return instance.Serve(ctx, listener)
}
