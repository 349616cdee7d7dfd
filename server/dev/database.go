package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"walkround/server/internal/database"
)

const (
	maxDevConnections = 10
	// markerTable exists only in a database that this entry point initialised.
	markerTable = "dev_database_marker"
	// invalidCatalogName is the SQLSTATE for a database that does not exist.
	invalidCatalogName = "3D000"
)

// openDevDatabase connects to databaseURL, creates the database if it is missing, and migrates it.
func openDevDatabase(ctx context.Context, databaseURL string, shouldReset bool) (*gorm.DB, error) {
	db, err := database.Open(ctx, databaseURL, maxDevConnections)
	if postgresError, isFromServer := errors.AsType[*pgconn.PgError](err); isFromServer && postgresError.Code == invalidCatalogName {
		if err = createDatabase(ctx, databaseURL); err == nil {
			db, err = database.Open(ctx, databaseURL, maxDevConnections)
		}
	}
	if err != nil {
		return nil, fmt.Errorf("cannot use PostgreSQL: start it, or set DATABASE_URL to its address and login\n%w", err)
	}

	if !db.Migrator().HasTable(markerTable) {
		if err := requireNoOrganisation(db); err != nil {
			return nil, errors.Join(err, database.Close(db))
		}
	}
	if shouldReset && db.Migrator().HasTable(markerTable) {
		if err := db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error; err != nil {
			return nil, fmt.Errorf("reset database: %w", err)
		}
	}
	if err := db.Exec("CREATE TABLE IF NOT EXISTS " + markerTable + " ()").Error; err != nil {
		return nil, fmt.Errorf("create %s: %w", markerTable, err)
	}
	return db, database.Migrate(ctx, db)
}

func createDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := pgx.Identifier{connectionConfig.Database}
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+databaseName.Sanitize())
	return errors.Join(err, connection.Close(ctx))
}

// requireNoOrganisation keeps test logins and -reset away from a database that holds real data.
func requireNoOrganisation(db *gorm.DB) error {
	if !db.Migrator().HasTable("organisations") {
		return nil
	}
	var organisationCount int64
	if err := db.Table("organisations").Count(&organisationCount).Error; err != nil {
		return fmt.Errorf("count organisations: %w", err)
	}
	if organisationCount > 0 {
		return fmt.Errorf("database %q holds an organisation that the dev server did not seed: set DATABASE_URL to a new database",
			db.Migrator().CurrentDatabase())
	}
	return nil
}
