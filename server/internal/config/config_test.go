package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/config"
	"walkround/server/internal/mail"
)

// buildEnvironment returns a valid environment, in which later entries replace earlier ones.
func buildEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://127.0.0.1/walkround",
		"REDIS_URL=redis://127.0.0.1",
		"JWT_SECRET=5f2b8c1d9e7a4036b1c8d2e9f7a35064",
		"S3_ENDPOINT=http://127.0.0.1:8333",
		"S3_BUCKET=photos",
		"S3_ACCESS_KEY_ID=key",
		"S3_SECRET_ACCESS_KEY=secret",
	}, overrides...)
}

func TestLoadServerAppliesSafeDefaultsToEmptyVariables(t *testing.T) {
	settings, err := config.LoadServer(buildEnvironment("SMTP_PORT=", "SMTP_SECURITY=", "HTTP_ADDRESS="))

	require.NoError(t, err)
	assert.Equal(t, config.SMTP{Port: 587, Security: mail.SecuritySTARTTLS}, settings.SMTP)
	assert.Equal(t, ":8080", settings.HTTPAddress)
}

func TestLoadServerNamesEveryMissingVariable(t *testing.T) {
	_, err := config.LoadServer(nil)

	for _, entry := range buildEnvironment() {
		variable, _, _ := strings.Cut(entry, "=")
		assert.ErrorContains(t, err, variable+" is required")
	}
}

func TestLoadServerNamesInvalidVariableWithoutItsSecret(t *testing.T) {
	for _, entry := range []string{
		"DATABASE_URL=postgres://user:hunter2@127.0.0.1:port/walkround",
		"DATABASE_MAX_CONNECTIONS=many",
		"DATABASE_MAX_CONNECTIONS=0",
		"REDIS_URL=redis://:hunter2%zz@127.0.0.1",
		"JWT_SECRET=hunter2-is-shorter-than-32",
		"JWT_SECRET=" + strings.Repeat("hunter2", 8),
		"S3_ENDPOINT=127.0.0.1:8333",
		"HTTP_ADDRESS=8080",
		"LOG_LEVEL=loud",
		"SMTP_FROM=",
		"SMTP_HOST=",
		"SMTP_PORT=smtp",
		"SMTP_PORT=70000",
		"SMTP_SECURITY=ssl",
		"SMTP_PASSWORD=hunter2",
	} {
		variable, _, _ := strings.Cut(entry, "=")

		_, err := config.LoadServer(buildEnvironment("SMTP_HOST=127.0.0.1", "SMTP_FROM=Walkround <noreply@example.com>", entry))

		require.ErrorContains(t, err, variable, entry)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestLoadDatabaseNeedsOnlyDatabaseURL(t *testing.T) {
	settings, err := config.LoadDatabase([]string{"DATABASE_URL=postgres://127.0.0.1/walkround"})

	require.NoError(t, err)
	assert.Equal(t, config.Database{URL: "postgres://127.0.0.1/walkround", MaxConnections: 20}, settings)
}
