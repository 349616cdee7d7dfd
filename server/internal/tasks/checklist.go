package tasks

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

// schedule is what a user's assignments and absences say about today and the days ahead.
type schedule struct {
	// AbsenceKind is nil unless today is covered by an absence.
	AbsenceKind     *api.AbsenceKind
	NextWorkingDate *localdate.Date
	HasAssignments  bool
}

// GetChecklist generates and returns the caller's tasks for today and for the next working day.
func (s *Service) GetChecklist(ctx context.Context, actor access.Actor) (api.Checklist, error) {
	if actor.Role != api.RoleStaff {
		return api.Checklist{}, apperror.New(api.ErrorCodeForbidden, "role %s has no checklist; staff is required", actor.Role)
	}
	db, now := s.DB.WithContext(ctx), s.Now()
	var centre model.Centre
	if err := db.Where(actor.CentreScope("id")).Take(&centre).Error; err != nil {
		return api.Checklist{}, apperror.FromLookup(err, "centre")
	}
	upcomingDays, err := calendar.EnsureUpcomingDays(db, centre, now)
	if err != nil {
		return api.Checklist{}, err
	}
	today := upcomingDays[0]
	userSchedule, err := loadSchedule(db, actor.UserID, today)
	if err != nil {
		return api.Checklist{}, err
	}

	var changedDays []ChangedDay
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		userIDs := database.UUIDArray{actor.UserID}
		if err := lockUsers(tx, userIDs); err != nil {
			return err
		}
		changedDays, err = SyncDailyTasks(tx, userIDs, userSchedule.NextWorkingDate, now)
		return err
	})
	if err != nil {
		return api.Checklist{}, err
	}
	if slices.Contains(changedDays, ChangedDay{CentreID: centre.ID, Date: today.Date}) {
		s.Events.Publish(buildProgressEvent(actor.OrganisationID, centre.ID))
	}

	checklist := api.Checklist{HasAssignments: userSchedule.HasAssignments}
	for _, day := range upcomingDays {
		isNextWorkingDay := userSchedule.NextWorkingDate != nil && day.Date == *userSchedule.NextWorkingDate
		if day.Date != today.Date && !isNextWorkingDay {
			continue
		}
		taskDay, err := loadTaskDay(db, actor, centre, day)
		if err != nil {
			return api.Checklist{}, err
		}
		checklist.Days = append(checklist.Days, taskDay)
	}
	checklist.Days[0].AbsenceKind = userSchedule.AbsenceKind
	return checklist, nil
}

func loadSchedule(db *gorm.DB, userID uuid.UUID, today model.CentreDay) (schedule, error) {
	var userSchedule schedule
	err := db.Raw(`
		WITH slot AS (
			SELECT CAST(@userID AS uuid) AS user_id, centre_id, date FROM centre_days
			WHERE centre_id = @centreID AND date BETWEEN @today AND @lastDate AND ends_at > starts_at
		)
		SELECT (
			SELECT CASE WHEN absence.centre_id IS NULL THEN 'away' ELSE 'closed' END
			FROM slot JOIN absences absence ON `+absenceCoversSlot+`
			WHERE slot.date = @today ORDER BY absence.centre_id NULLS LAST LIMIT 1
		) AS absence_kind, (
			SELECT min(slot.date) FROM slot JOIN assignments assignment ON `+assignmentCoversSlot+`
			WHERE slot.date > @today AND NOT `+isSlotExcused+`
		) AS next_working_date, EXISTS (
			SELECT FROM assignments
			WHERE centre_id = @centreID AND ended_at IS NULL AND (user_id IS NULL OR user_id = @userID)
				AND (end_date IS NULL OR end_date >= @today)
		) AS has_assignments`,
		map[string]any{
			"userID": userID, "centreID": today.CentreID,
			"today": today.Date, "lastDate": today.Date.AddDays(calendar.UpcomingDayCount),
		}).Scan(&userSchedule).Error
	if err != nil {
		return schedule{}, fmt.Errorf("load schedule of user %s: %w", userID, err)
	}
	return userSchedule, nil
}

func loadTaskDay(db *gorm.DB, actor access.Actor, centre model.Centre, day model.CentreDay) (api.TaskDay, error) {
	// After a move across time zones, the same date may have ended at the previous centre.
	dailyTasks, err := listCountedTasks(queryTasks(db, actor).
		Where("task.date = ? AND (task.centre_id = ? OR task.completed_at IS NOT NULL)", day.Date, centre.ID))
	return api.TaskDay{
		Date:       day.Date,
		StartsAt:   calendar.Localize(day.StartsAt, day.Timezone),
		EndsAt:     calendar.Localize(day.EndsAt, day.Timezone),
		CentreID:   centre.ID,
		CentreName: centre.Name,
		Tasks:      dailyTasks,
	}, err
}
