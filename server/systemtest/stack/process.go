package stack

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"syscall"
	"time"
)

const (
	host         = "127.0.0.1"
	startTimeout = 2 * time.Minute
	stopTimeout  = 30 * time.Second
	pollInterval = 50 * time.Millisecond
)

// Process is a program that keeps its ports and data across restarts. Its methods are not safe for concurrent use.
type Process struct {
	// LogPath is the file that holds the output of every run.
	LogPath string

	arguments   []string
	environment []string
	credential  *syscall.Credential
	stopSignal  syscall.Signal
	checkReady  func(context.Context) error

	command *exec.Cmd
	// exited is closed when the current run ends, after exitError is set.
	exited    chan struct{}
	exitError error
}

// Start runs the program and waits until it serves requests.
func (p *Process) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer func() { _ = logFile.Close() }()

	command := exec.Command(p.arguments[0], p.arguments[1:]...)
	command.Dir = filepath.Dir(p.LogPath)
	// The caller's environment is left out, so that no setting points a program at another service.
	command.Env = append([]string{"HOME=" + command.Dir}, p.environment...)
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = newProcessAttributes(p.credential)
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", p.arguments[0], err)
	}
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		p.exitError = command.Wait()
		close(exited)
	}()

	if err := p.waitUntilReady(ctx); err != nil {
		p.Kill()
		log := p.ReadLog()
		return fmt.Errorf("start %s: %w; its log ends with:\n%s", p.arguments[0], err, log[max(0, len(log)-2000):])
	}
	return nil
}

// Stop shuts the program down, and returns an error unless it exits with status 0 within stopTimeout.
func (p *Process) Stop() error {
	if !p.isRunning() {
		return nil
	}
	_ = p.command.Process.Signal(p.stopSignal)
	select {
	case <-p.exited:
		return p.exitError
	case <-time.After(stopTimeout):
		p.Kill()
		return fmt.Errorf("%s did not stop within %s", p.arguments[0], stopTimeout)
	}
}

// Kill ends the program with SIGKILL.
func (p *Process) Kill() { p.Signal(syscall.SIGKILL) }

// Signal sends a signal that ends the program, and waits for its exit. SIGQUIT crashes PostgreSQL
// together with its backends, which outlive a SIGKILL.
func (p *Process) Signal(signal syscall.Signal) {
	if p.isRunning() {
		_ = p.command.Process.Signal(signal)
		<-p.exited
	}
}

// GetPID returns the process id of the latest run.
func (p *Process) GetPID() int { return p.command.Process.Pid }

// ReadLog returns the program's output so far.
func (p *Process) ReadLog() string {
	output, _ := os.ReadFile(p.LogPath)
	return string(output)
}

func (p *Process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return p.command != nil
	}
}

func (p *Process) waitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		err := p.checkReady(ctx)
		if err == nil {
			return nil
		}
		select {
		case <-p.exited:
			return errors.Join(errors.New("exited early"), p.exitError)
		case <-ctx.Done():
			return fmt.Errorf("not ready within %s: %w", startTimeout, err)
		case <-time.After(pollInterval):
		}
	}
}

// findFreePorts returns portCount distinct loopback ports that are unused now.
func findFreePorts(portCount int) ([]string, error) {
	ports := make([]string, portCount)
	for index := range ports {
		listener, err := net.Listen("tcp", host+":0")
		if err != nil {
			return nil, fmt.Errorf("find a free port: %w", err)
		}
		defer func() { _ = listener.Close() }()
		ports[index] = strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	}
	return ports, nil
}

func newHTTPCheck(url string) func(context.Context) error {
	return func(ctx context.Context) error {
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
		if err != nil {
			return err
		}
		reply, err := http.DefaultClient.Do(request)
		if err != nil {
			return err
		}
		_ = reply.Body.Close()
		if reply.StatusCode != http.StatusOK {
			return fmt.Errorf("GET %s: status %d", url, reply.StatusCode)
		}
		return nil
	}
}

// runCommand runs command to its end and returns its output, which an error also holds.
func runCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return string(output), fmt.Errorf("run %s: %w\n%s", command, err, output)
	}
	return string(output), nil
}
