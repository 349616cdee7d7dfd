package tasks

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/model"
)

// ResyncUsers applies an edit in tx to the checklists of userIDs, for today and later, and returns the
// events to publish after the commit. tx started with LockOrganisation.
func ResyncUsers(tx *gorm.DB, organisationID uuid.UUID, userIDs database.UUIDArray, now time.Time) ([]eventstream.Event, error) {
	if len(userIDs) == 0 {
		return nil, nil
	}
	var centres []model.Centre
	err := tx.Where("id IN (SELECT centre_id FROM centre_members WHERE user_id = ANY(CAST(? AS uuid[])))", userIDs).
		Find(&centres).Error
	if err != nil {
		return nil, fmt.Errorf("load centres of %d users: %w", len(userIDs), err)
	}
	if _, err := calendar.EnsureUpcomingDaysOfCentres(tx, centres, now); err != nil {
		return nil, err
	}
	if err := lockUsers(tx, userIDs); err != nil {
		return nil, err
	}
	changedDays, err := SyncDailyTasks(tx, userIDs, nil, now)
	if err != nil {
		return nil, err
	}
	// An edit can change a next working day without writing a task.
	for _, centre := range centres {
		changedDays = append(changedDays, ChangedDay{CentreID: centre.ID})
	}
	return buildEditEvents(organisationID, changedDays), nil
}

// ResyncCentre is ResyncUsers for all of a centre's staff.
func ResyncCentre(tx *gorm.DB, centre model.Centre, now time.Time) ([]eventstream.Event, error) {
	staffIDs, err := access.ListStaffIDs(tx, database.UUIDArray{centre.ID})
	if err != nil {
		return nil, err
	}
	return ResyncUsers(tx, centre.OrganisationID, staffIDs, now)
}

// ApplyAbsence updates the tasks on the dates of an absence that tx created or cancelled, past dates
// included, and returns the events to publish after the commit. tx started with LockOrganisation.
func ApplyAbsence(tx *gorm.DB, organisationID uuid.UUID, absence model.Absence) ([]eventstream.Event, error) {
	// People who have left a closed centre still have tasks there.
	var userIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM users WHERE id = @UserID
		UNION SELECT user_id FROM centre_members WHERE centre_id = @CentreID
		UNION SELECT user_id FROM daily_tasks WHERE centre_id = @CentreID AND date BETWEEN @StartDate AND @EndDate`,
		absence).Scan(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list users of absence %s: %w", absence.ID, err)
	}
	if err := lockUsers(tx, userIDs); err != nil {
		return nil, err
	}

	// The last query reports the centres of people with no tasks, who now show as away.
	var changedDays []ChangedDay
	err = tx.Raw(`
		WITH updated AS (
			UPDATE daily_tasks slot SET excused = NOT excused, version = version + 1
			WHERE user_id = ANY(CAST(@userIDs AS uuid[])) AND date BETWEEN @startDate AND @endDate
				AND excused <> `+isSlotExcused+`
			RETURNING centre_id, date
		), invalidated AS (
			UPDATE centre_days SET summarised = false WHERE (centre_id, date) IN (SELECT centre_id, date FROM updated)
		)
		SELECT centre_id FROM updated
		UNION SELECT centre_id FROM centre_members WHERE user_id = ANY(CAST(@userIDs AS uuid[]))`,
		map[string]any{"userIDs": database.UUIDArray(userIDs), "startDate": absence.StartDate, "endDate": absence.EndDate},
	).Scan(&changedDays).Error
	if err != nil {
		return nil, fmt.Errorf("excuse tasks of absence %s: %w", absence.ID, err)
	}
	if err := recountProgress(tx, userIDs, absence.StartDate, absence.EndDate); err != nil {
		return nil, err
	}
	return buildEditEvents(organisationID, changedDays), nil
}

// buildEditEvents notifies the staff and managers of each centre in changedDays once.
func buildEditEvents(organisationID uuid.UUID, changedDays []ChangedDay) []eventstream.Event {
	var events []eventstream.Event
	isNotified := map[uuid.UUID]bool{}
	for _, day := range changedDays {
		if !isNotified[day.CentreID] {
			isNotified[day.CentreID] = true
			events = append(events,
				eventstream.Event{Type: api.EventTypeTasks, OrganisationID: organisationID, CentreID: day.CentreID},
				buildProgressEvent(organisationID, day.CentreID),
			)
		}
	}
	return events
}

func buildProgressEvent(organisationID, centreID uuid.UUID) eventstream.Event {
	return eventstream.Event{Type: api.EventTypeProgress, OrganisationID: organisationID, CentreID: centreID}
}
