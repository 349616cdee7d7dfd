package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionBinaryImportsNoStandIn(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	assert.Contains(t, string(output), "walkround/server/internal/app\n")
	for _, importPath := range []string{
		"miniredis", "gofakes3", "gin-contrib/cors", "stretchr/testify",
		"walkround/server/dev", "walkround/server/internal/apitest", "walkround/server/systemtest",
	} {
		assert.NotContains(t, string(output), importPath)
	}
}
