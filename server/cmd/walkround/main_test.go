package main

import (
	"bytes"
	"context"
	"io/fs"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"walkround/server/internal/apitest"
	"walkround/server/internal/auth"
	"walkround/server/internal/database"
	"walkround/server/migrations"
)

var createOrganisationArguments = []string{
	"create-organisation", "--name", "Northwind", "--code", "north", "--admin-name", "Anita Rao", "--admin-email", "Anita@example.com",
}

func runWithDatabase(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	var output bytes.Buffer
	err := runCommand(t.Context(), invocation{arguments: arguments, environment: []string{"DATABASE_URL=" + databaseURL}, output: &output})
	return output.String(), err
}

func openDatabase(t *testing.T, databaseURL string) *gorm.DB {
	db, err := database.Open(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func assertPrintedPasswordIsAdmins(t *testing.T, databaseURL, output string) {
	t.Helper()
	match := regexp.MustCompile(`(?m)^Temporary password: (\S+)$`).FindStringSubmatch(output)
	require.NotNil(t, match, output)
	admin, err := auth.FindUser(openDatabase(t, databaseURL), "NORTH", "anita@example.com")
	require.NoError(t, err)
	require.NotNil(t, admin.TemporaryPasswordExpiresAt)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(*admin.PasswordHash), []byte(match[1])))
}

func TestCreateOrganisationMigratesAndPrintsTemporaryPassword(t *testing.T) {
	databaseURL := apitest.CreateSchema(t)

	output, err := runWithDatabase(t, databaseURL, createOrganisationArguments...)

	require.NoError(t, err)
	assertPrintedPasswordIsAdmins(t, databaseURL, output)
}

func TestCreateOrganisationRejectsTakenCode(t *testing.T) {
	databaseURL := apitest.CreateSchema(t)
	_, err := runWithDatabase(t, databaseURL, createOrganisationArguments...)
	require.NoError(t, err)

	_, err = runWithDatabase(t, databaseURL, append(createOrganisationArguments, "--code", "NORTH")...)

	assert.ErrorContains(t, err, "code: taken")
}

func TestCreateOrganisationNamesBadArgument(t *testing.T) {
	databaseURL := apitest.CreateSchema(t)

	for expectedMessage, extraArguments := range map[string][]string{
		"--name is required":               {"--name", ""},
		"code: invalid":                    {"--code", "north wind"},
		"admin-email: invalid":             {"--admin-email", "anita"},
		`unexpected argument "Workspaces"`: {"--name", "Northwind", "Workspaces"},
	} {
		_, err := runWithDatabase(t, databaseURL, append(createOrganisationArguments, extraArguments...)...)
		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestResetPasswordPrintsNewTemporaryPassword(t *testing.T) {
	databaseURL := apitest.CreateSchema(t)
	_, err := runWithDatabase(t, databaseURL, createOrganisationArguments...)
	require.NoError(t, err)

	output, err := runWithDatabase(t, databaseURL, "reset-password", "--code", "north", "--email", "anita@example.com")

	require.NoError(t, err)
	assertPrintedPasswordIsAdmins(t, databaseURL, output)
}

func TestResetPasswordRejectsUnknownLogin(t *testing.T) {
	_, err := runWithDatabase(t, apitest.CreateSchema(t), "reset-password", "--code", "north", "--email", "anita@example.com")

	assert.ErrorContains(t, err, "not found")
}

func TestConcurrentStartsMigrateOnce(t *testing.T) {
	databaseURL := apitest.CreateSchema(t)

	var starts sync.WaitGroup
	for range 6 {
		starts.Go(func() {
			_, err := runWithDatabase(t, databaseURL, "migrate")
			assert.NoError(t, err)
		})
	}
	starts.Wait()

	expectedIDs, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedIDs []string
	require.NoError(t, openDatabase(t, databaseURL).Table("migrations").Pluck("id", &appliedIDs).Error)
	assert.ElementsMatch(t, expectedIDs, appliedIDs)
}

func TestUnknownCommandFailsWithUsage(t *testing.T) {
	_, err := runWithDatabase(t, "", "start")

	assert.ErrorContains(t, err, "Usage: walkround")
}

func TestServeRefusesMissingSettings(t *testing.T) {
	_, err := runWithDatabase(t, "postgres://127.0.0.1/walkround", "serve")

	assert.ErrorContains(t, err, "JWT_SECRET is required")
}

func TestServeAnswersUntilItsContextEnds(t *testing.T) {
	var logs apitest.LogBuffer
	call := invocation{arguments: []string{"serve"}, output: &logs, environment: []string{
		"DATABASE_URL=" + apitest.CreateSchema(t), "REDIS_URL=redis://" + miniredis.RunT(t).Addr(),
		"JWT_SECRET=5f2b8c1d9e7a4036b1c8d2e9f7a35064", "HTTP_ADDRESS=127.0.0.1:0",
		// No photo is stored, so the endpoint is never called.
		"S3_ENDPOINT=http://127.0.0.1:0", "S3_BUCKET=photos", "S3_ACCESS_KEY_ID=key", "S3_SECRET_ACCESS_KEY=secret",
	}}
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	result := make(chan error, 1)
	go func() { result <- runCommand(ctx, call) }()
	apitest.WaitUntil(t, func() bool { return strings.Contains(logs.String(), "listening") })

	reply, err := http.Get("http://" + regexp.MustCompile(`127\.0\.0\.1:\d+`).FindString(logs.String()) + "/readyz")
	require.NoError(t, err)
	require.NoError(t, reply.Body.Close())
	stop()

	assert.Equal(t, http.StatusOK, reply.StatusCode)
	assert.NoError(t, <-result)
}
