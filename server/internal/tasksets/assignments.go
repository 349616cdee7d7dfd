package tasksets

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
	"walkround/server/internal/paging"
)

const assignmentSortKey = "lower(centres.name), coalesce(lower(users.display_name), ''), assignment.id"

type assignmentRow struct {
	model.Assignment
	CentreName string
	UserName   *string
}

// assignmentCursor holds the values that assignmentSortKey is computed from.
type assignmentCursor struct {
	CentreName string
	UserName   *string
	ID         uuid.UUID
}

// ListAssignments returns a set's current and future assignments in the caller's centres.
func (s *Service) ListAssignments(ctx context.Context, actor access.Actor, taskSetID uuid.UUID, params api.ListAssignmentsParams) (api.AssignmentList, error) {
	if err := actor.RequireManager(); err != nil {
		return api.AssignmentList{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := loadTaskSet(db, actor, taskSetID); err != nil {
		return api.AssignmentList{}, err
	}
	page, err := paging.Parse[assignmentCursor](params.Cursor, params.Limit)
	if err != nil {
		return api.AssignmentList{}, err
	}

	query := queryCurrentAssignments(db, s.Now()).Where("assignment.task_set_id = ?", taskSetID).Limit(page.QueryLimit())
	if after := page.After; after != nil {
		query = query.Where("("+assignmentSortKey+") > (lower(?), coalesce(lower(?), ''), ?)", after.CentreName, after.UserName, after.ID)
	}
	rows, err := findAssignmentRows(query, actor)
	if err != nil {
		return api.AssignmentList{}, err
	}
	rows, nextCursor, err := paging.Trim(page, rows, func(row assignmentRow) assignmentCursor {
		return assignmentCursor{CentreName: row.CentreName, UserName: row.UserName, ID: row.ID}
	})
	return api.AssignmentList{Items: toAPIAssignments(rows), NextCursor: nextCursor}, err
}

// EndAssignment ends an assignment at once. Ending it again changes nothing.
func (s *Service) EndAssignment(ctx context.Context, actor access.Actor, assignmentID uuid.UUID) error {
	return s.runEdit(ctx, actor, func(tx *gorm.DB, now time.Time) ([]eventstream.Event, error) {
		var assignment model.Assignment
		err := tx.Where(actor.CentreScope("centre_id")).Where("id = ?", assignmentID).Take(&assignment).Error
		if err != nil || assignment.EndedAt != nil {
			return nil, apperror.FromLookup(err, "assignment")
		}
		taskSet, err := loadTaskSet(tx, actor, assignment.TaskSetID)
		if err != nil {
			return nil, err
		}
		if err := endAssignments(tx, gorm.Expr("id = ?", assignmentID), now); err != nil {
			return nil, err
		}
		return propagateChange(tx, taskSet, []model.Assignment{assignment}, now)
	})
}

// MoveAssignments makes a staff member's personal assignments follow them to centreID.
// The caller holds tasks.LockOrganisation, and calls tasks.ResyncUsers afterwards.
func MoveAssignments(tx *gorm.DB, userID, centreID uuid.UUID) error {
	err := tx.Exec("UPDATE assignments SET centre_id = ? WHERE user_id = ? AND ended_at IS NULL", centreID, userID).Error
	if err != nil {
		return fmt.Errorf("move assignments of user %s to centre %s: %w", userID, centreID, err)
	}
	return nil
}

// EndUserAssignments ends a person's personal assignments, under the same conditions as MoveAssignments.
func EndUserAssignments(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	return endAssignments(tx, gorm.Expr("user_id = ?", userID), now)
}

func endAssignments(tx *gorm.DB, condition clause.Expr, now time.Time) error {
	if err := tx.Exec("UPDATE assignments SET ended_at = ? WHERE ended_at IS NULL AND ?", now, condition).Error; err != nil {
		return fmt.Errorf("end assignments: %w", err)
	}
	return nil
}

// queryCurrentAssignments selects the assignments, named assignment, that can still yield tasks.
// A personal one is dormant while its person is disabled or is not staff.
func queryCurrentAssignments(db *gorm.DB, now time.Time) *gorm.DB {
	// Days near now are stored. Any other end_date is far enough away to compare with the UTC date.
	return db.Table("assignments assignment").Where(`assignment.ended_at IS NULL
		AND (assignment.end_date IS NULL OR coalesce(
			(SELECT ends_at > ? FROM centre_days day WHERE day.centre_id = assignment.centre_id AND day.date = assignment.end_date),
			assignment.end_date >= ?
		))
		AND (assignment.user_id IS NULL OR EXISTS (
			SELECT FROM users person WHERE person.id = assignment.user_id AND person.active AND person.role = 'staff'
		))`, now, localdate.FromTime(now.UTC()))
}

// findAssignmentRows runs a query on assignments, named assignment, within the actor's scope.
func findAssignmentRows(query *gorm.DB, actor access.Actor) ([]assignmentRow, error) {
	var rows []assignmentRow
	err := query.Select("assignment.*, centres.name AS centre_name, users.display_name AS user_name").
		Joins("JOIN centres ON centres.id = assignment.centre_id LEFT JOIN users ON users.id = assignment.user_id").
		Where(actor.CentreScope("assignment.centre_id")).Order(assignmentSortKey).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list assignments: %w", err)
	}
	return rows, nil
}

func toAPIAssignments(rows []assignmentRow) []api.Assignment {
	assignments := make([]api.Assignment, len(rows))
	for index, row := range rows {
		assignments[index] = api.Assignment{
			ID: row.ID, TaskSetID: row.TaskSetID, UserID: row.UserID, UserName: row.UserName,
			CentreID: row.CentreID, CentreName: row.CentreName,
			Weekdays: row.Weekdays, StartDate: row.StartDate, EndDate: row.EndDate,
		}
	}
	return assignments
}
