package main

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/apitest"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

func TestOpenDevDatabaseRefusesOrganisationItDidNotSeed(t *testing.T) {
	databaseURL := apitest.CreateSchema(t)
	db, err := database.Open(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	defer func() { require.NoError(t, database.Close(db)) }()
	require.NoError(t, database.Migrate(t.Context(), db))
	require.NoError(t, db.Create(&model.Organisation{ID: uuid.New(), Name: "Real", Code: "REAL", CreatedAt: time.Now()}).Error)

	_, err = openDevDatabase(t.Context(), databaseURL, true)

	assert.ErrorContains(t, err, "did not seed")
}

func TestOpenDevDatabaseNamesVariableWhenPostgresIsUnreachable(t *testing.T) {
	emptySocketDirectory := t.TempDir()

	_, err := openDevDatabase(t.Context(), "postgres:///walkround_dev?host="+emptySocketDirectory, false)

	assert.ErrorContains(t, err, "DATABASE_URL")
}
