package accounts

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/auth"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
	"walkround/server/internal/tasksets"
)

// membershipEventTypes name the data that lists or counts people.
var membershipEventTypes = []api.EventType{
	api.EventTypeUsers, api.EventTypeCentres, api.EventTypeProgress, api.EventTypeTaskSets,
}

// account is a user with their centre ids in ascending order.
type account struct {
	user      model.User
	centreIDs []uuid.UUID
}

func (a account) hasSameAccess(other account) bool {
	return a.user.Active == other.user.Active && a.user.Role == other.user.Role && slices.Equal(a.centreIDs, other.centreIDs)
}

// UpdateUser edits the given fields of a user. A change of role, centres or active applies to their
// next request, closes their event streams, and updates their checklist.
func (s *Service) UpdateUser(ctx context.Context, actor access.Actor, userID uuid.UUID, changes api.UserUpdateInput) (api.User, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.User{}, err
	}
	var previous, updated account
	var events []eventstream.Event
	err := s.runWrite(ctx, actor, changes.ClientID, func(tx *gorm.DB, isReplay bool) (err error) {
		previous, err = lockAccount(tx, actor, userID)
		updated = previous
		if err != nil || isReplay {
			return err
		}
		if updated, err = applyChanges(previous, changes); err != nil {
			return err
		}
		if err := storeProfile(tx, previous.user, updated.user); err != nil {
			return err
		}
		if !updated.hasSameAccess(previous) {
			events, err = s.changeAccess(tx, actor, previous, updated)
		}
		return err
	})
	if err != nil {
		return api.User{}, err
	}
	s.Events.Publish(append(events, buildOrganisationEvents(actor, membershipEventTypes...)...)...)
	if !updated.hasSameAccess(previous) {
		s.Events.Disconnect(userID)
	}
	return auth.BuildProfile(s.DB.WithContext(ctx), updated.user, s.Now())
}

func lockAccount(tx *gorm.DB, actor access.Actor, userID uuid.UUID) (account, error) {
	user, err := getUser(tx.Clauses(forUpdate), actor, userID)
	if err != nil {
		return account{}, err
	}
	var centreIDs []uuid.UUID
	err = tx.Model(&model.CentreMember{}).Where("user_id = ?", userID).Order("centre_id").Pluck("centre_id", &centreIDs).Error
	if err != nil {
		return account{}, fmt.Errorf("load centres of user %s: %w", userID, err)
	}
	return account{user: user, centreIDs: centreIDs}, nil
}

func applyChanges(target account, changes api.UserUpdateInput) (account, error) {
	var validator input.Validator
	if changes.DisplayName != nil {
		target.user.DisplayName = validator.RequireText("displayName", *changes.DisplayName, input.MaxShortText)
	}
	if changes.Email != nil {
		target.user.Email = new(requireEmail(&validator, "email", *changes.Email))
	}
	if changes.Role != nil {
		target.user.Role = *changes.Role
	}
	if changes.Active != nil {
		target.user.Active = *changes.Active
	}
	if changes.CentreIDs != nil {
		target.centreIDs = input.NormaliseIDs(changes.CentreIDs)
	}
	validateCentreCount(&validator, target.user.Role, target.centreIDs)
	return target, validator.Err()
}

func storeProfile(tx *gorm.DB, previous, updated model.User) error {
	if *updated.Email != *previous.Email {
		// A reset code that was sent to the previous address must not work for the new one.
		if err := auth.ClearLoginState(tx, previous); err != nil {
			return err
		}
	}
	err := tx.Model(&updated).Updates(map[string]any{
		"display_name": updated.DisplayName, "email": updated.Email, "role": updated.Role, "active": updated.Active,
	}).Error
	if err != nil {
		return fmt.Errorf("update user %s: %w", updated.ID, err)
	}
	return nil
}

func (s *Service) changeAccess(tx *gorm.DB, actor access.Actor, previous, updated account) ([]eventstream.Event, error) {
	user := updated.user
	if !isActiveAdmin(user) {
		if err := requireOtherAdmin(tx, previous.user); err != nil {
			return nil, err
		}
	}
	if _, err := requireCentres(tx, actor, user, updated.centreIDs); err != nil {
		return nil, err
	}
	if err := s.setCentres(tx, user.ID, updated.centreIDs); err != nil {
		return nil, err
	}
	// A disabled user keeps their sessions, so that a refresh answers access_removed. Enabling
	// ends them, so that it does not sign a lost phone back in.
	if user.Active && !previous.user.Active {
		if err := auth.EndSessions(tx, user.ID, uuid.Nil); err != nil {
			return nil, err
		}
	}
	if user.Role == api.RoleStaff {
		if err := tasksets.MoveAssignments(tx, user.ID, updated.centreIDs[0]); err != nil {
			return nil, err
		}
	}
	return tasks.ResyncUsers(tx, actor.OrganisationID, []uuid.UUID{user.ID}, s.Now())
}

// setCentres makes centreIDs the centres of userID, and records when they left the others.
func (s *Service) setCentres(tx *gorm.DB, userID uuid.UUID, centreIDs database.UUIDArray) error {
	err := tx.Exec(`
		WITH removed AS (
			DELETE FROM centre_members WHERE user_id = @userID AND centre_id <> ALL(CAST(@centreIDs AS uuid[]))
			RETURNING user_id, centre_id
		), former AS (
			INSERT INTO former_centre_members (user_id, centre_id, left_at) SELECT user_id, centre_id, @now FROM removed
			ON CONFLICT (user_id, centre_id) DO UPDATE SET left_at = excluded.left_at
		)
		INSERT INTO centre_members (user_id, centre_id) SELECT CAST(@userID AS uuid), unnest(CAST(@centreIDs AS uuid[]))
		ON CONFLICT DO NOTHING`,
		map[string]any{"userID": userID, "centreIDs": centreIDs, "now": s.Now()}).Error
	if err != nil {
		return fmt.Errorf("store centres of user %s: %w", userID, err)
	}
	return nil
}
