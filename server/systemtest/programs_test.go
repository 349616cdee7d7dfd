//go:build systemtest

package systemtest

import (
	"bytes"
	"os/exec"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"walkround/server/systemtest/stack"
)

// runProgram returns the standard output of command, which must succeed.
func runProgram(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	var errorOutput bytes.Buffer
	command.Stderr = &errorOutput
	output, err := command.Output()
	require.NoError(t, err, "%s: %s", command, &errorOutput)
	return string(output)
}

func runPostgresProgram(t *testing.T, name string, arguments ...string) {
	t.Helper()
	path, err := stack.FindPostgresProgram(name)
	require.NoError(t, err)
	runProgram(t, exec.CommandContext(t.Context(), path, arguments...))
}

// runRclone runs rclone with the store of services as the remote "store", as docs/backup.md configures it.
func runRclone(t *testing.T, services *stack.Stack, arguments ...string) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "rclone", arguments...)
	command.Env = []string{
		"HOME=" + services.Directory,
		"RCLONE_CONFIG_STORE_TYPE=s3",
		"RCLONE_CONFIG_STORE_PROVIDER=Other",
		"RCLONE_CONFIG_STORE_ENDPOINT=" + services.StoreConfig.Endpoint,
		"RCLONE_CONFIG_STORE_ACCESS_KEY_ID=" + services.StoreConfig.AccessKeyID,
		"RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY=" + services.StoreConfig.SecretAccessKey,
	}
	return runProgram(t, command)
}

// queryValue returns the first integer that statement yields.
func (s site) queryValue(t *testing.T, statement string) int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), s.DatabaseURL)
	require.NoError(t, err)
	defer func() { _ = connection.Close(t.Context()) }()
	var value int
	require.NoError(t, connection.QueryRow(t.Context(), statement).Scan(&value))
	return value
}
