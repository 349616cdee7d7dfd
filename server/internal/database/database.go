// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const connectTimeout = 5 * time.Second

// SessionSettings are the PostgreSQL settings of every connection.
var SessionSettings = map[string]string{
	// JIT compilation takes longer than any statement of this server.
	"jit": "off",
}

// Open connects to databaseURL with a pool of at most maxConnections.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	return OpenConfig(ctx, connectionConfig, maxConnections)
}

// OpenConfig is Open for a parsed URL.
func OpenConfig(ctx context.Context, connectionConfig *pgx.ConnConfig, maxConnections int) (*gorm.DB, error) {
	connectionConfig.ConnectTimeout = connectTimeout
	maps.Copy(connectionConfig.RuntimeParams, SessionSettings)

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(sendUUIDsAsText))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints statement parameters, which hold personal data.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		CreateBatchSize:        1000,
	})
}

// sendUUIDsAsText suits uuid.UUID and UUIDArray, whose Value is text. For the binary format, pgx would
// build an error for each such parameter and then parse it again.
func sendUUIDsAsText(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	for _, oid := range []uint32{pgtype.UUIDOID, pgtype.UUIDArrayOID} {
		if builtIn, isKnown := types.TypeForOID(oid); isKnown {
			types.RegisterType(&pgtype.Type{Name: builtIn.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: builtIn.Codec}})
		}
	}
	return nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	var postgresError *pgconn.PgError
	return errors.As(err, &postgresError) && postgresError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable or shutting down.
func IsUnavailable(err error) bool {
	var postgresError *pgconn.PgError
	if errors.As(err, &postgresError) {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		class := postgresError.Code[:2]
		return class == "08" || class == "53" || class == "57"
	}
	var networkError net.Error
	return errors.As(err, &networkError) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, driver.ErrBadConn)
}

// BuildContainsPattern returns a LIKE pattern that matches text literally, anywhere in a value.
func BuildContainsPattern(text string) string {
	return "%" + strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`).Replace(text) + "%"
}
