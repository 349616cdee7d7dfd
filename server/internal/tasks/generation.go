package tasks

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/model"
)

// generationBatchSize is the number of centres in one transaction. It bounds how long their staff are locked.
const generationBatchSize = 20

// GenerateDailyTasks generates the current day of each active centre that lacks it. With nothing
// due it runs one statement. A centre that fails does not stop the others.
func (s *Service) GenerateDailyTasks(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	var dueCentres []model.Centre
	err := db.Where(`active AND NOT EXISTS (
		SELECT FROM centre_days day
		WHERE day.centre_id = centres.id AND day.generated AND day.starts_at <= ? AND day.ends_at > ?
	)`, now, now).Find(&dueCentres).Error
	if err != nil {
		return fmt.Errorf("list centres that are due: %w", err)
	}

	var failures []error
	for organisationID, centres := range groupByOrganisation(dueCentres) {
		for batch := range slices.Chunk(centres, generationBatchSize) {
			failures = append(failures, s.generateBatch(ctx, organisationID, batch))
		}
	}
	return errors.Join(failures...)
}

// generateBatch generates centres in one transaction. If that fails, it tries each centre alone.
func (s *Service) generateBatch(ctx context.Context, organisationID uuid.UUID, centres []model.Centre) error {
	err := generateCurrentDays(s.DB.WithContext(ctx), organisationID, centres, s.Now())
	if err == nil {
		for _, centre := range centres {
			s.Events.Publish(buildProgressEvent(organisationID, centre.ID))
		}
		return nil
	}
	if len(centres) == 1 || ctx.Err() != nil {
		return fmt.Errorf("generate tasks of centre %s: %w", centres[0].ID, err)
	}
	var failures []error
	for batch := range slices.Chunk(centres, 1) {
		failures = append(failures, s.generateBatch(ctx, organisationID, batch))
	}
	return errors.Join(failures...)
}

func groupByOrganisation(centres []model.Centre) map[uuid.UUID][]model.Centre {
	groups := map[uuid.UUID][]model.Centre{}
	for _, centre := range centres {
		groups[centre.OrganisationID] = append(groups[centre.OrganisationID], centre)
	}
	return groups
}

// EnsureCurrentDays returns each centre's current day by centre id, and first generates the tasks of
// those that lack them. It runs one statement if none does. db must hold no lock.
func EnsureCurrentDays(db *gorm.DB, centres []model.Centre, now time.Time) (map[uuid.UUID]model.CentreDay, error) {
	days, err := calendar.GetDaysAt(db, centres, now)
	if err != nil {
		return nil, err
	}
	dueCentres := slices.DeleteFunc(slices.Clone(centres), func(centre model.Centre) bool { return days[centre.ID].Generated })
	if len(dueCentres) == 0 {
		return days, nil
	}
	for organisationID, group := range groupByOrganisation(dueCentres) {
		if err := generateCurrentDays(db, organisationID, group, now); err != nil {
			return nil, err
		}
	}
	return calendar.GetDaysAt(db, centres, now)
}

func generateCurrentDays(db *gorm.DB, organisationID uuid.UUID, centres []model.Centre, now time.Time) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := LockOrganisation(tx, organisationID); err != nil {
			return err
		}
		daysByCentre, err := calendar.EnsureUpcomingDaysOfCentres(tx, centres, now)
		if err != nil {
			return err
		}
		// Another instance may have generated a day while this one waited for the lock.
		dueCentreIDs := slices.DeleteFunc(access.GetCentreIDs(centres), func(centreID uuid.UUID) bool {
			return daysByCentre[centreID][0].Generated
		})
		if len(dueCentreIDs) == 0 {
			return nil
		}

		staffIDs, err := access.ListStaffIDs(tx, dueCentreIDs)
		if err != nil {
			return err
		}
		if err := lockUsers(tx, staffIDs); err != nil {
			return err
		}
		if _, err := SyncDailyTasks(tx, staffIDs, nil, now); err != nil {
			return err
		}
		return tx.Model(&model.CentreDay{}).
			Where("centre_id = ANY(CAST(? AS uuid[])) AND starts_at <= ? AND ends_at > ?", dueCentreIDs, now, now).
			Update("generated", true).Error
	})
}
