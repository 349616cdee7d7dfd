//go:build systemtest

package systemtest

import (
	"crypto/rand"
	"encoding/json"
	"os/exec"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/config"
)

var secretNames = []string{"POSTGRES_PASSWORD", "REDIS_PASSWORD", "S3_SECRET_ACCESS_KEY", "JWT_SECRET"}

// newComposeCommand renders the compose file from .env.example, with the named secrets filled in.
func newComposeCommand(t *testing.T, filledNames []string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), "docker-compose",
		"--file", "../../deploy/compose.yaml", "--env-file", "../../deploy/.env.example", "config", "--format", "json")
	command.Env = []string{"HOME=" + t.TempDir()}
	for _, name := range filledNames {
		command.Env = append(command.Env, name+"="+rand.Text()+rand.Text())
	}
	return command
}

func TestComposeFileGivesServerValidSettings(t *testing.T) {
	var project struct {
		Services map[string]struct{ Environment map[string]string }
	}
	require.NoError(t, json.Unmarshal([]byte(runProgram(t, newComposeCommand(t, secretNames))), &project))
	var environment []string
	for name, value := range project.Services["server"].Environment {
		environment = append(environment, name+"="+value)
	}

	_, err := config.LoadServer(environment)

	assert.NoError(t, err)
}

func TestComposeFileHasNoDefaultSecret(t *testing.T) {
	for index, missingName := range secretNames {
		output, err := newComposeCommand(t, slices.Delete(slices.Clone(secretNames), index, index+1)).CombinedOutput()

		assert.Error(t, err)
		assert.Contains(t, string(output), missingName)
	}
}
