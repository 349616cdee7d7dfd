package accounts

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/auth"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/model"
	"walkround/server/internal/paging"
	"walkround/server/internal/tasks"
)

// forUpdate is the lock that a change of email needs. Upgrading to it from a weaker one can deadlock.
var forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

type userSortKey struct {
	DisplayName string    `json:"displayName"`
	ID          uuid.UUID `json:"id"`
}

// ListUsers returns a page of the organisation's users by name. The search covers name and email.
func (s *Service) ListUsers(ctx context.Context, actor access.Actor, params api.ListUsersParams) (api.UserList, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.UserList{}, err
	}
	page, err := paging.Parse[userSortKey](params.Cursor, params.Limit)
	if err != nil {
		return api.UserList{}, err
	}
	db := s.DB.WithContext(ctx)
	query := selectUsers(db, actor).Order("lower(display_name), id").Limit(page.QueryLimit())
	if params.Search != nil {
		pattern := database.BuildContainsPattern(strings.TrimSpace(*params.Search))
		query = query.Where("display_name ILIKE ? OR email ILIKE ?", pattern, pattern)
	}
	if page.After != nil {
		query = query.Where("(lower(display_name), id) > (lower(?), ?)", page.After.DisplayName, page.After.ID)
	}
	var users []model.User
	if err := query.Find(&users).Error; err != nil {
		return api.UserList{}, fmt.Errorf("list users: %w", err)
	}
	users, nextCursor, err := paging.Trim(page, users, func(user model.User) userSortKey {
		return userSortKey{DisplayName: user.DisplayName, ID: user.ID}
	})
	if err != nil {
		return api.UserList{}, err
	}
	profiles, err := auth.BuildProfiles(db, users, s.Now())
	return api.UserList{Items: profiles, NextCursor: nextCursor}, err
}

// GetUser returns one of the organisation's users.
func (s *Service) GetUser(ctx context.Context, actor access.Actor, userID uuid.UUID) (api.User, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.User{}, err
	}
	db := s.DB.WithContext(ctx)
	user, err := getUser(db, actor, userID)
	if err != nil {
		return api.User{}, err
	}
	return auth.BuildProfile(db, user, s.Now())
}

func selectUsers(db *gorm.DB, actor access.Actor) *gorm.DB {
	return db.Where("organisation_id = ? AND deleted_at IS NULL", actor.OrganisationID)
}

func getUser(db *gorm.DB, actor access.Actor, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := selectUsers(db, actor).Where("id = ?", userID).Take(&user).Error
	return user, apperror.FromLookup(err, "user")
}

// runWrite runs write in a transaction that holds the organisation's lock, and tells it whether
// clientID is a replay. The lock keeps the last-admin and active-centre rules true under concurrency.
func (s *Service) runWrite(ctx context.Context, actor access.Actor, clientID uuid.UUID, write func(tx *gorm.DB, isReplay bool) error) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tasks.LockOrganisation(tx, actor.OrganisationID); err != nil {
			return err
		}
		isReplay, err := idempotency.Claim(tx, actor.UserID, clientID)
		if err != nil {
			return err
		}
		return write(tx, isReplay)
	})
	if database.IsConstraintViolation(err, "users_email_key") {
		return apperror.InvalidField("email", api.FieldErrorTaken)
	}
	return err
}

// buildOrganisationEvents returns one event of each type for everyone in the actor's organisation.
func buildOrganisationEvents(actor access.Actor, eventTypes ...api.EventType) []eventstream.Event {
	events := make([]eventstream.Event, len(eventTypes))
	for index, eventType := range eventTypes {
		events[index] = eventstream.Event{Type: eventType, OrganisationID: actor.OrganisationID}
	}
	return events
}
