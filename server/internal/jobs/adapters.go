package jobs

import (
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

const redisDialTimeout = 2 * time.Second

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }

func (l asynqLogger) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}

// redisConnector implements asynq.RedisConnOpt with the settings of an existing client.
type redisConnector struct {
	options *redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&redis.Options{
		Network:   c.options.Network,
		Addr:      c.options.Addr,
		Username:  c.options.Username,
		Password:  c.options.Password,
		DB:        c.options.DB,
		TLSConfig: c.options.TLSConfig,
		// asynq repeats its own calls. Dial retries on top of that only delay a shutdown without Redis.
		DialerRetries: 1,
		DialTimeout:   redisDialTimeout,
	})
}
