// Package stack runs the production binary with a private PostgreSQL, Redis, SeaweedFS and Mailpit
// on loopback. It needs the programs of PostgreSQL and Redis, and weed and mailpit on PATH.
package stack

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"sync"
	"syscall"

	"golang.org/x/sync/errgroup"

	"walkround/server/internal/objectstore"
)

// Options adjusts a stack. The zero value is valid.
type Options struct {
	// PostgresSettings are name=value pairs, such as "shared_buffers=1GB".
	PostgresSettings []string
	// PostgresDirectory, if set, holds PostgreSQL's data. It outlives the stack, and is used again if it exists.
	PostgresDirectory string
}

// Stack is a set of empty services in a temporary directory.
type Stack struct {
	Directory  string
	BinaryPath string

	Postgres *Process
	Redis    *Process
	Store    *Process
	Mail     *Process

	DatabaseURL string
	RedisURL    string
	StoreConfig objectstore.Config
	// MailURL is the address of Mailpit's HTTP API.
	MailURL  string
	TokenKey string

	smtpPort  string
	mutex     sync.Mutex
	processes []*Process
}

// Server is one instance of the production binary.
type Server struct {
	*Process
	URL string
}

// Start builds the binary and starts the services. The database is not migrated yet.
func Start(ctx context.Context, options Options) (*Stack, error) {
	ports, err := findFreePorts(4 + len(storePortFlags))
	if err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "walkround-stack-")
	if err != nil {
		return nil, err
	}
	s := &Stack{Directory: directory, BinaryPath: filepath.Join(directory, "walkround"), TokenKey: rand.Text() + rand.Text()}

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return s.buildBinary(groupContext) })
	group.Go(func() error { return s.startPostgres(groupContext, ports[0], options) })
	group.Go(func() error { return s.startRedis(groupContext, ports[1]) })
	group.Go(func() error { return s.startMail(groupContext, ports[2], ports[3]) })
	group.Go(func() error { return s.startStore(groupContext, ports[4:]) })
	if err := group.Wait(); err != nil {
		return nil, errors.Join(err, s.Close())
	}
	return s, nil
}

// Close ends every process of the stack and deletes its directory.
func (s *Stack) Close() error {
	for _, process := range slices.Backward(s.processes) {
		if process == s.Postgres {
			process.Signal(syscall.SIGQUIT)
		}
		process.Kill()
	}
	return os.RemoveAll(s.Directory)
}

// StartServer starts an instance on a free port. extraEnvironment holds NAME=value entries that
// add to the stack's settings or replace them.
func (s *Stack) StartServer(ctx context.Context, extraEnvironment ...string) (*Server, error) {
	ports, err := findFreePorts(1)
	if err != nil {
		return nil, err
	}
	address := host + ":" + ports[0]
	server := &Server{URL: "http://" + address}
	server.Process = s.newProcess("server-"+ports[0], []string{s.BinaryPath, "serve"}, newHTTPCheck(server.URL+"/readyz"))
	server.environment = append([]string{
		"HTTP_ADDRESS=" + address,
		"DATABASE_URL=" + s.DatabaseURL,
		"REDIS_URL=" + s.RedisURL,
		"JWT_SECRET=" + s.TokenKey,
		"S3_ENDPOINT=" + s.StoreConfig.Endpoint,
		"S3_BUCKET=" + s.StoreConfig.Bucket,
		"S3_ACCESS_KEY_ID=" + s.StoreConfig.AccessKeyID,
		"S3_SECRET_ACCESS_KEY=" + s.StoreConfig.SecretAccessKey,
		"SMTP_HOST=" + host,
		"SMTP_PORT=" + s.smtpPort,
		"SMTP_SECURITY=none",
		"SMTP_FROM=Walkround <noreply@example.com>",
	}, extraEnvironment...)
	return server, server.Start(ctx)
}

// RunCommand runs an operator command of the binary, such as migrate, and returns its output.
func (s *Stack) RunCommand(ctx context.Context, arguments ...string) (string, error) {
	command := exec.CommandContext(ctx, s.BinaryPath, arguments...)
	command.Env = []string{"DATABASE_URL=" + s.DatabaseURL}
	return runCommand(command)
}

// CreateOrganisation runs create-organisation, and returns the admin's temporary password.
func (s *Stack) CreateOrganisation(ctx context.Context, code, adminEmail string) (string, error) {
	output, err := s.RunCommand(ctx,
		"create-organisation", "--name", "Northwind", "--code", code, "--admin-name", "Anita Rao", "--admin-email", adminEmail)
	if err != nil {
		return "", err
	}
	return FindTemporaryPassword(output)
}

// FindTemporaryPassword returns the password in a command's output or a mail's text.
func FindTemporaryPassword(text string) (string, error) {
	match := regexp.MustCompile(`Temporary password: (\S+)`).FindStringSubmatch(text)
	if match == nil {
		return "", fmt.Errorf("no temporary password in %q", text)
	}
	return match[1], nil
}

// buildBinary uses the flags of the Dockerfile.
func (s *Stack) buildBinary(ctx context.Context) error {
	command := exec.CommandContext(ctx, "go", "build", "-trimpath", "-o", s.BinaryPath, "walkround/server/cmd/walkround")
	command.Env = append(os.Environ(), "CGO_ENABLED=0")
	_, err := runCommand(command)
	return err
}

func (s *Stack) newProcess(name string, arguments []string, checkReady func(context.Context) error) *Process {
	process := &Process{
		LogPath: filepath.Join(s.Directory, name+".log"), arguments: arguments, stopSignal: syscall.SIGTERM, checkReady: checkReady,
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.processes = append(s.processes, process)
	return process
}
