package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

type commandResult struct {
	stdout, stderr string
	err            error
}

// runCommand runs the command line on the package's database.
func runCommand(t *testing.T, stdin io.Reader, arguments ...string) commandResult {
	t.Helper()
	t.Setenv("DATABASE_URL", testdb.GetURL())
	var stdout, stderr strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetIn(stdin)
	command.SetOut(&stdout)
	command.SetErr(&stderr)
	err := command.ExecuteContext(t.Context())
	return commandResult{stdout: stdout.String(), stderr: stderr.String(), err: err}
}

func TestMigrateAppliesNothingToCurrentSchema(t *testing.T) {
	result := runCommand(t, nil, "migrate")

	require.NoError(t, result.err)
	require.Contains(t, result.stdout, "Migrations applied: 0.")
}
