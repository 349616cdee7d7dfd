package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"walkround/server/internal/app"
	"walkround/server/internal/auth"
	"walkround/server/internal/config"
	"walkround/server/internal/mail"
	"walkround/server/internal/objectstore"
)

func runServe(ctx context.Context, call invocation) error {
	if err := parseFlags(newFlagSet(), call.arguments); err != nil {
		return err
	}
	settings, err := config.LoadServer(call.environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(call.output, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisClient := redis.NewClient(redisOptions)
	defer func() { _ = redisClient.Close() }()

	return withDatabase(ctx, settings.Database, func(db *gorm.DB) error {
		instance, err := app.New(app.Dependencies{
			DB:           db,
			Redis:        redisClient,
			ObjectStore:  objectstore.New(objectstore.Config(settings.ObjectStore)),
			Mailer:       newMailer(settings.SMTP),
			TokenKey:     []byte(settings.TokenKey),
			PasswordCost: auth.ProductionPasswordCost,
			Now:          time.Now,
			Logger:       logger,
		})
		if err != nil {
			return err
		}
		listener, err := net.Listen("tcp", settings.HTTPAddress)
		if err != nil {
			return fmt.Errorf("listen on HTTP_ADDRESS %q: %w", settings.HTTPAddress, err)
		}
		logger.Info("listening", "address", listener.Addr().String(), "isMailEnabled", settings.SMTP.Host != "")
		defer logger.Info("stopped")
		return instance.Serve(ctx, listener)
	})
}

// newMailer returns nil when mail is not configured.
func newMailer(settings config.SMTP) mail.Sender {
	if settings.Host == "" {
		return nil
	}
	return mail.SMTPSender{Config: mail.SMTPConfig(settings)}
}

// redisLogger logs at debug level: the client reports every dial attempt, and its callers log the outcome.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...), "component", "redis")
}
