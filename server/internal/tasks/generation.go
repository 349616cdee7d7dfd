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
	for _, centre := range dueCentres {
		if err := ctx.Err(); err != nil {
			return errors.Join(append(failures, err)...)
		}
		if err := generateCurrentDays(db, centre.OrganisationID, []model.Centre{centre}, s.Now()); err != nil {
			failures = append(failures, fmt.Errorf("generate tasks of centre %s: %w", centre.ID, err))
			continue
		}
		s.Events.Publish(buildProgressEvent(centre.OrganisationID, centre.ID))
	}
	return errors.Join(failures...)
}

// EnsureCurrentDays returns each centre's current day by centre id, and first generates the tasks of
// those that lack them. It runs one statement if none does. db must hold no lock.
func EnsureCurrentDays(db *gorm.DB, centres []model.Centre, now time.Time) (map[uuid.UUID]model.CentreDay, error) {
	days, err := calendar.GetDaysAt(db, centres, now)
	if err != nil {
		return nil, err
	}
	dueCentresByOrganisation := map[uuid.UUID][]model.Centre{}
	for _, centre := range centres {
		if !days[centre.ID].Generated {
			dueCentresByOrganisation[centre.OrganisationID] = append(dueCentresByOrganisation[centre.OrganisationID], centre)
		}
	}
	if len(dueCentresByOrganisation) == 0 {
		return days, nil
	}
	for organisationID, dueCentres := range dueCentresByOrganisation {
		if err := generateCurrentDays(db, organisationID, dueCentres, now); err != nil {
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

		staffIDs, err := ListStaffIDs(tx, dueCentreIDs)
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
