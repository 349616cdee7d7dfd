package accounts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/auth"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
	"walkround/server/internal/tasksets"
)

// InviteUser creates a login with a temporary password. Only the password's hash is stored, so a
// replay issues a new one, until the user has chosen their own.
func (s *Service) InviteUser(ctx context.Context, actor access.Actor, invite api.UserInput) (api.IssuedPassword, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.IssuedPassword{}, err
	}
	invite, err := normaliseInvite(invite)
	if err != nil {
		return api.IssuedPassword{}, err
	}
	password, err := auth.NewTemporaryPassword(s.PasswordCost, s.Now())
	if err != nil {
		return api.IssuedPassword{}, err
	}

	var issue passwordIssue
	var events []eventstream.Event
	err = s.runWrite(ctx, actor, invite.ClientID, func(tx *gorm.DB, isReplay bool) error {
		if !isReplay {
			if events, err = s.createUser(tx, actor, invite); err != nil {
				return err
			}
		}
		user, err := getUser(tx.Clauses(forUpdate), actor, invite.ClientID)
		if err != nil {
			return err
		}
		issue, err = s.issuePassword(tx, user, password, user.PasswordChangedAt == nil)
		return err
	})
	if err != nil {
		return api.IssuedPassword{}, err
	}
	s.Events.Publish(append(events, buildOrganisationEvents(actor, membershipEventTypes...)...)...)
	return s.deliverPassword(issue), nil
}

func normaliseInvite(invite api.UserInput) (api.UserInput, error) {
	var validator input.Validator
	invite.DisplayName = validator.RequireText("displayName", invite.DisplayName, input.MaxShortText)
	invite.Email = requireEmail(&validator, "email", invite.Email)
	invite.CentreIDs = input.NormaliseIDs(invite.CentreIDs)
	invite.TaskSetIDs = input.NormaliseIDs(invite.TaskSetIDs)
	validateCentreCount(&validator, invite.Role, invite.CentreIDs)
	if invite.Role != api.RoleStaff && len(invite.TaskSetIDs) > 0 {
		validator.Reject("taskSetIds", api.FieldErrorInvalid)
	}
	return invite, validator.Err()
}

func (s *Service) createUser(tx *gorm.DB, actor access.Actor, invite api.UserInput) ([]eventstream.Event, error) {
	user := model.User{
		ID: invite.ClientID, OrganisationID: actor.OrganisationID, Role: invite.Role,
		DisplayName: invite.DisplayName, Email: &invite.Email, Active: true, CreatedAt: s.Now(),
	}
	centres, err := requireCentres(tx, actor, user, invite.CentreIDs)
	if err != nil {
		return nil, err
	}
	if err := idempotency.Insert(tx, &user); err != nil {
		return nil, err
	}
	if err := s.setCentres(tx, user.ID, invite.CentreIDs); err != nil {
		return nil, err
	}
	if len(invite.TaskSetIDs) > 0 {
		if err := tasksets.AssignToNewUser(tx, actor, user.ID, centres[0], invite.TaskSetIDs, invite.Weekdays, s.Now()); err != nil {
			return nil, err
		}
	}
	return tasks.ResyncUsers(tx, actor.OrganisationID, []uuid.UUID{user.ID}, s.Now())
}
