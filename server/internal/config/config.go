// Package config reads and checks the production settings. An error names each bad variable, and
// never contains a value that may hold a secret.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	netmail "net/mail"
	"net/url"
	"slices"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"walkround/server/internal/mail"
)

const (
	minTokenKeyBytes = 32
	// minTokenKeyDistinctBytes refuses keys such as one repeated character or word.
	minTokenKeyDistinctBytes = 9
)

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// ObjectStore holds the settings of the S3-compatible store.
type ObjectStore struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// SMTP holds the mail settings. An empty Host turns mail off.
type SMTP struct {
	Host     string        `env:"SMTP_HOST"`
	Port     int           `env:"SMTP_PORT" envDefault:"587"`
	Security mail.Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	From     string        `env:"SMTP_FROM"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database    Database
	ObjectStore ObjectStore
	SMTP        SMTP
	RedisURL    string     `env:"REDIS_URL,notEmpty"`
	TokenKey    string     `env:"JWT_SECRET,notEmpty"`
	HTTPAddress string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the database settings from environment, a list of NAME=value entries.
func LoadDatabase(environment []string) (Database, error) { return load[Database](environment) }

// LoadServer reads the settings of the serve command from environment, a list of NAME=value entries.
func LoadServer(environment []string) (Server, error) { return load[Server](environment) }

func load[Settings interface{ validate() error }](environment []string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: env.ToMap(environment)})
	if aggregate, isAggregate := errors.AsType[env.AggregateError](err); isAggregate {
		problems := make([]error, len(aggregate.Errors))
		for index, problem := range aggregate.Errors {
			problems[index] = nameVariable(problem)
		}
		return settings, errors.Join(problems...)
	}
	if err != nil {
		return settings, err
	}
	return settings, settings.validate()
}

// variablesByField holds the settings that are not text. env names the Go field when one does not parse.
var variablesByField = map[string]string{
	"MaxConnections": "DATABASE_MAX_CONNECTIONS", "Port": "SMTP_PORT", "LogLevel": "LOG_LEVEL",
}

func nameVariable(problem error) error {
	if parseError, isParseError := errors.AsType[env.ParseError](problem); isParseError {
		return fmt.Errorf("%s is invalid: %w", variablesByField[parseError.Name], parseError.Err)
	}
	if emptyError, isEmptyError := errors.AsType[env.EmptyVarError](problem); isEmptyError {
		return fmt.Errorf("%s is required", emptyError.Key)
	}
	return problem
}

func (d Database) validate() error {
	_, urlError := pgx.ParseConfig(d.URL)
	return errors.Join(
		checkRule(urlError == nil, "DATABASE_URL must be a PostgreSQL connection URL"),
		checkRule(d.MaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2"),
	)
}

func (o ObjectStore) validate() error {
	endpoint, err := url.Parse(o.Endpoint)
	isHTTP := err == nil && (endpoint.Scheme == "http" || endpoint.Scheme == "https") && endpoint.Host != ""
	return checkRule(isHTTP, "S3_ENDPOINT must be an http:// or https:// URL")
}

func (s SMTP) validate() error {
	if s.Host == "" {
		return checkRule(s.From == "" && s.Username == "" && s.Password == "",
			"SMTP_HOST is required when SMTP_FROM, SMTP_USERNAME or SMTP_PASSWORD is set")
	}
	_, fromError := netmail.ParseAddress(s.From)
	return errors.Join(
		checkRule(fromError == nil, "SMTP_FROM must be an email address when SMTP_HOST is set"),
		checkRule(s.Port >= 1 && s.Port <= 65535, "SMTP_PORT must be from 1 to 65535"),
		checkRule(slices.Contains([]mail.Security{mail.SecuritySTARTTLS, mail.SecurityTLS, mail.SecurityNone}, s.Security),
			"SMTP_SECURITY must be starttls, tls or none"),
		checkRule((s.Username == "") == (s.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
	)
}

func (s Server) validate() error {
	_, redisError := redis.ParseURL(s.RedisURL)
	_, _, addressError := net.SplitHostPort(s.HTTPAddress)
	distinctByteCount := len(slices.Compact(slices.Sorted(slices.Values([]byte(s.TokenKey)))))
	return errors.Join(
		s.Database.validate(),
		s.ObjectStore.validate(),
		s.SMTP.validate(),
		checkRule(redisError == nil, "REDIS_URL must be a redis:// or rediss:// URL"),
		checkRule(len(s.TokenKey) >= minTokenKeyBytes && distinctByteCount >= minTokenKeyDistinctBytes,
			"JWT_SECRET must be at least 32 random bytes, such as the output of `openssl rand -hex 32`"),
		checkRule(addressError == nil, "HTTP_ADDRESS must be host:port or :port"),
	)
}

func checkRule(isSatisfied bool, message string) error {
	if isSatisfied {
		return nil
	}
	return errors.New(message)
}
