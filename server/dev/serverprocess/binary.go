// Package serverprocess builds and runs the production binary, for the fault tests and the benchmark.
package serverprocess

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
)

// Binary is the path of a production binary.
type Binary string

// BuildBinary compiles cmd/dueout into outputDirectory. The working directory must be inside the module.
func BuildBinary(ctx context.Context, outputDirectory string) (Binary, error) {
	path := filepath.Join(outputDirectory, "dueout")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", path, "dueout.app/server/cmd/dueout").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/dueout: %w\n%s", err, output)
	}
	return Binary(path), nil
}

// NewCommand returns a command on the database at databaseURL. It does not inherit the
// environment, where a variable such as PUSH_WEBHOOK_URL could name a real service.
func (b Binary) NewCommand(ctx context.Context, databaseURL string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, string(b), arguments...)
	command.Env = []string{"DATABASE_URL=" + databaseURL, "TMPDIR=" + os.TempDir()}
	return command
}
