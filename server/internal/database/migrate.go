package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"walkround/server/migrations"
)

// Migrate applies the pending migrations in one transaction. Concurrent callers wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		steps[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(tx *gorm.DB) error { return runMigrationFile(tx, fileName) },
		}
	}

	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations:' || current_schema()))").Error
		if err != nil {
			return fmt.Errorf("acquire migration lock: %w", err)
		}
		return gormigrate.New(tx, gormigrate.DefaultOptions, steps).Migrate()
	})
}

func runMigrationFile(tx *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err != nil {
		return fmt.Errorf("read migration %q: %w", fileName, err)
	}
	if err := tx.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("run migration %q: %w", fileName, err)
	}
	return nil
}
