package database_test

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"walkround/server/internal/database"
)

func TestIsUnavailableAcceptsLostConnections(t *testing.T) {
	for _, cause := range []error{pgconn.ErrConnClosed, driver.ErrBadConn, &pgconn.PgError{Code: "57P01"}} {
		assert.True(t, database.IsUnavailable(fmt.Errorf("load user: %w", cause)), cause)
	}
}

func TestIsUnavailableRejectsStatementErrors(t *testing.T) {
	for _, cause := range []error{&pgconn.PgError{Code: "23505"}, errors.New("scan column")} {
		assert.False(t, database.IsUnavailable(cause), cause)
	}
}
