package progress

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

// GetEmployeeTasks returns a person's tasks on a date, at the centres in view. The counts are those of the tasks.
func (s *Service) GetEmployeeTasks(
	ctx context.Context, actor access.Actor, userID uuid.UUID, params api.GetEmployeeTasksParams,
) (api.EmployeeTasks, error) {
	if err := actor.RequireManager(); err != nil {
		return api.EmployeeTasks{}, err
	}
	db := s.DB.WithContext(ctx)
	centres, err := listEmployeeCentres(db, actor, userID, params.CentreID)
	if err != nil {
		return api.EmployeeTasks{}, err
	}
	view, err := loadView(db, centres, params.Date, s.Now())
	if err != nil {
		return api.EmployeeTasks{}, err
	}

	date := view.getDate(centres[0].ID)
	dailyTasks, err := tasks.ListUserTasks(db, actor, userID, date)
	if err != nil {
		return api.EmployeeTasks{}, err
	}
	dailyTasks = slices.DeleteFunc(dailyTasks, func(task api.DailyTask) bool {
		currentDay, isInView := view.currentDays[task.CentreID]
		return !isInView || date > currentDay.Date
	})

	centreID := chooseCentreID(dailyTasks, centres[0].ID)
	var employee api.EmployeeProgress
	err = db.Raw(`
		SELECT employee.*, `+selectAbsenceKindSQL+`
		FROM (
			SELECT users.id, users.display_name, centres.id AS centre_id, centres.name AS centre_name, CAST(? AS date) AS date
			FROM users, centres WHERE users.id = ? AND centres.id = ?
		) employee`, date, userID, centreID).Scan(&employee).Error
	if err != nil {
		return api.EmployeeTasks{}, fmt.Errorf("load employee %s: %w", userID, err)
	}
	setCounts(&employee, countDoneTasks(dailyTasks), len(dailyTasks))
	return api.EmployeeTasks{Employee: employee, Today: view.currentDays[centreID].Date, Tasks: dailyTasks}, nil
}

// listEmployeeCentres returns the centres in view where the person works or has worked, current ones first.
// It returns not_found if there are none.
func listEmployeeCentres(db *gorm.DB, actor access.Actor, userID uuid.UUID, centreID *uuid.UUID) ([]model.Centre, error) {
	query := db.Joins(`JOIN (
			SELECT centre_id, true AS is_member FROM centre_members WHERE user_id = ?
			UNION
			SELECT centre_id, false FROM daily_progress WHERE user_id = ?
		) workplace ON workplace.centre_id = centres.id`, userID, userID).
		Where(actor.CentreScope("centres.id")).
		Group("centres.id").Order("bool_or(is_member) DESC, centres.id")
	if centreID != nil {
		query = query.Where("centres.id = ?", centreID)
	}
	var centres []model.Centre
	if err := query.Find(&centres).Error; err != nil {
		return nil, fmt.Errorf("list centres of employee %s: %w", userID, err)
	}
	if len(centres) == 0 {
		return nil, apperror.NotFound("employee")
	}
	return centres, nil
}

// chooseCentreID returns the centre of the pending tasks, else that of the done tasks, else defaultID.
func chooseCentreID(dailyTasks []api.DailyTask, defaultID uuid.UUID) uuid.UUID {
	centreID := defaultID
	for _, task := range dailyTasks {
		centreID = task.CentreID
		if task.Status == api.TaskStatusPending {
			break
		}
	}
	return centreID
}

func countDoneTasks(dailyTasks []api.DailyTask) int {
	doneCount := 0
	for _, task := range dailyTasks {
		if task.Status == api.TaskStatusDone {
			doneCount++
		}
	}
	return doneCount
}
