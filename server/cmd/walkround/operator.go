package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"walkround/server/internal/accounts"
	"walkround/server/internal/auth"
	"walkround/server/internal/config"
)

func runMigrate(ctx context.Context, call invocation) error {
	return runOperatorCommand(ctx, call, newFlagSet(), func(*accounts.Service) error {
		_, err := fmt.Fprintln(call.output, "The database is up to date.")
		return err
	})
}

func runCreateOrganisation(ctx context.Context, call invocation) error {
	var fields accounts.OrganisationInput
	flags := newFlagSet()
	flags.StringVar(&fields.Name, "name", "", "")
	flags.StringVar(&fields.Code, "code", "", "")
	flags.StringVar(&fields.AdminName, "admin-name", "", "")
	flags.StringVar(&fields.AdminEmail, "admin-email", "", "")
	return runOperatorCommand(ctx, call, flags, func(service *accounts.Service) error {
		created, err := service.CreateOrganisation(ctx, fields)
		if err != nil {
			return err
		}
		return printLogin(call.output, fields.Code, fields.AdminEmail, created.TemporaryPassword)
	})
}

func runResetPassword(ctx context.Context, call invocation) error {
	flags := newFlagSet()
	code, email := flags.String("code", "", ""), flags.String("email", "", "")
	return runOperatorCommand(ctx, call, flags, func(service *accounts.Service) error {
		temporaryPassword, err := service.RecoverLogin(ctx, *code, *email)
		if err != nil {
			return err
		}
		return printLogin(call.output, *code, *email, temporaryPassword)
	})
}

// runOperatorCommand runs a command that needs only the database.
func runOperatorCommand(ctx context.Context, call invocation, flags *flag.FlagSet, action func(*accounts.Service) error) error {
	if err := parseFlags(flags, call.arguments); err != nil {
		return err
	}
	settings, err := config.LoadDatabase(call.environment)
	if err != nil {
		return err
	}
	return withDatabase(ctx, settings, func(db *gorm.DB) error {
		return action(&accounts.Service{DB: db, Now: time.Now, PasswordCost: auth.ProductionPasswordCost})
	})
}

func printLogin(output io.Writer, organisationCode, email, temporaryPassword string) error {
	_, err := fmt.Fprintf(output,
		"Organisation code: %s\nEmail: %s\nTemporary password: %s\n\nSign in within %d days to choose a password.\n",
		auth.NormaliseOrganisationCode(organisationCode), auth.NormaliseEmail(email), temporaryPassword, auth.TemporaryPasswordDays)
	return err
}
