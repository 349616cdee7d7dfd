package tasksets

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

// assignmentTargets is whom a request assigns to: each of userIDs at each centre of currentDays.
type assignmentTargets struct {
	currentDays map[uuid.UUID]model.CentreDay
	// userIDs holds a single nil for whole centres.
	userIDs []*uuid.UUID
}

func loadTargets(tx *gorm.DB, actor access.Actor, body api.AssignmentInput, now time.Time) (assignmentTargets, error) {
	centres, err := loadTargetCentres(tx, actor, body)
	if err != nil {
		return assignmentTargets{}, err
	}
	targets := assignmentTargets{userIDs: []*uuid.UUID{nil}}
	if body.UserIDs != nil {
		if len(centres) > 1 {
			return targets, apperror.InvalidField("centreIds", api.FieldErrorInvalid)
		}
		if targets.userIDs, err = requireStaffIDs(tx, centres[0], body.UserIDs); err != nil {
			return targets, err
		}
	}
	// queryCurrentAssignments reads the stored days, which a new centre does not have yet.
	if _, err := calendar.EnsureUpcomingDaysOfCentres(tx, centres, now); err != nil {
		return targets, err
	}
	targets.currentDays, err = calendar.GetDaysAt(tx, centres, now)
	return targets, err
}

// loadTargetCentres returns the centres of centreId and centreIds, at least one.
func loadTargetCentres(tx *gorm.DB, actor access.Actor, body api.AssignmentInput) ([]model.Centre, error) {
	field := "centreId"
	var centreIDs database.UUIDArray
	if body.CentreID != nil {
		centreIDs = append(centreIDs, *body.CentreID)
	}
	if body.CentreIDs != nil {
		field, centreIDs = "centreIds", input.NormaliseIDs(append(centreIDs, body.CentreIDs...))
	}
	if len(centreIDs) == 0 {
		return nil, apperror.InvalidField(field, api.FieldErrorRequired)
	}

	centres, err := access.GetCentres(tx, actor, centreIDs)
	if err != nil {
		return nil, err
	}
	if slices.ContainsFunc(centres, func(centre model.Centre) bool { return !centre.Active }) {
		return nil, apperror.InvalidField(field, api.FieldErrorInvalid)
	}
	return centres, nil
}

// requireStaffIDs returns the distinct userIDs, which must all be active staff of centre.
func requireStaffIDs(tx *gorm.DB, centre model.Centre, userIDs []uuid.UUID) ([]*uuid.UUID, error) {
	if len(userIDs) == 0 {
		return nil, apperror.InvalidField("userIds", api.FieldErrorRequired)
	}
	staffIDs, err := access.ListStaffIDs(tx, database.UUIDArray{centre.ID})
	if err != nil {
		return nil, err
	}
	var targetIDs []*uuid.UUID
	for _, userID := range input.NormaliseIDs(userIDs) {
		if !slices.Contains(staffIDs, userID) {
			return nil, apperror.InvalidField("userIds", api.FieldErrorInvalid)
		}
		targetIDs = append(targetIDs, &userID)
	}
	return targetIDs, nil
}
