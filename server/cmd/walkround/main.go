// Command walkround is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"gorm.io/gorm"

	"walkround/server/internal/config"
	"walkround/server/internal/database"
)

const usage = `Usage: walkround COMMAND

  serve                 Migrate the database, then run the API and the background jobs.
  migrate               Migrate the database.
  create-organisation   Create an organisation and its first admin:
                        --name NAME --code CODE --admin-name NAME --admin-email EMAIL
  reset-password        Issue a temporary password for an admin who is locked out:
                        --code CODE --email EMAIL

Settings come from environment variables. Only serve needs more than DATABASE_URL.`

// invocation is what a command takes from its process.
type invocation struct {
	arguments   []string
	environment []string
	output      io.Writer
}

var commands = map[string]func(context.Context, invocation) error{
	"serve":               runServe,
	"migrate":             runMigrate,
	"create-organisation": runCreateOrganisation,
	"reset-password":      runResetPassword,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, invocation{arguments: os.Args[1:], environment: os.Environ(), output: os.Stdout}); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, call invocation) error {
	var err error
	if len(call.arguments) > 0 && commands[call.arguments[0]] != nil {
		command := commands[call.arguments[0]]
		call.arguments = call.arguments[1:]
		err = command(ctx, call)
	} else if err = parseFlags(newFlagSet(), call.arguments); err == nil {
		err = fmt.Errorf("a command is required\n\n%s", usage)
	}
	if errors.Is(err, flag.ErrHelp) {
		_, err = fmt.Fprintln(call.output, usage)
	}
	return err
}

func newFlagSet() *flag.FlagSet {
	flags := flag.NewFlagSet("walkround", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	return flags
}

// parseFlags requires every flag, and rejects other arguments such as the rest of an unquoted name.
func parseFlags(flags *flag.FlagSet, arguments []string) error {
	err := flags.Parse(arguments)
	if err == nil && flags.NArg() > 0 {
		err = fmt.Errorf("unexpected argument %q", flags.Arg(0))
	}
	flags.VisitAll(func(option *flag.Flag) {
		if err == nil && option.Value.String() == "" {
			err = fmt.Errorf("--%s is required", option.Name)
		}
	})
	if err != nil {
		return fmt.Errorf("%w\n\n%s", err, usage)
	}
	return nil
}

// withDatabase opens and migrates the database, runs action on it, and closes it.
func withDatabase(ctx context.Context, settings config.Database, action func(*gorm.DB) error) error {
	db, err := database.Open(ctx, settings.URL, settings.MaxConnections)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	if err = database.Migrate(ctx, db); err == nil {
		err = action(db)
	}
	return errors.Join(err, database.Close(db))
}
