package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/database"
	"walkround/server/internal/model"
)

// GetMe returns the actor's own record.
func (s *Service) GetMe(ctx context.Context, actor access.Actor) (api.User, error) {
	db := s.DB.WithContext(ctx)
	user, err := getUser(db, actor.UserID)
	if err != nil {
		return api.User{}, err
	}
	return s.buildOwnProfile(db, user)
}

// GetOrganisation returns the organisation with the given id.
func GetOrganisation(db *gorm.DB, organisationID uuid.UUID) (model.Organisation, error) {
	var organisation model.Organisation
	err := db.Where("id = ?", organisationID).Take(&organisation).Error
	return organisation, apperror.FromLookup(err, "organisation")
}

// BuildProfiles converts users to API records, with their centres and without push tokens.
func BuildProfiles(db *gorm.DB, users []model.User, now time.Time) ([]api.User, error) {
	profiles := make([]api.User, len(users))
	userIDs := make(database.UUIDArray, len(users))
	profilesByID := make(map[uuid.UUID]*api.User, len(users))
	for index, user := range users {
		profiles[index] = newProfile(user)
		userIDs[index] = user.ID
		profilesByID[user.ID] = &profiles[index]
	}

	var memberships []struct {
		UserID   uuid.UUID
		CentreID uuid.UUID
		Name     string
		Timezone string
	}
	err := db.Raw(`
		SELECT m.user_id, m.centre_id, c.name, c.timezone
		FROM centre_members m JOIN centres c ON c.id = m.centre_id
		WHERE m.user_id = ANY(CAST(? AS uuid[])) ORDER BY lower(c.name)`, userIDs).Scan(&memberships).Error
	if err != nil {
		return nil, fmt.Errorf("load centres of users: %w", err)
	}
	for _, membership := range memberships {
		profile := profilesByID[membership.UserID]
		profile.CentreIDs = append(profile.CentreIDs, membership.CentreID)
		profile.Centres = append(profile.Centres, api.CentreSummary{
			ID:               membership.CentreID,
			Name:             membership.Name,
			UTCOffsetMinutes: calendar.GetUTCOffsetMinutes(now, membership.Timezone),
		})
	}
	return profiles, nil
}

// BuildProfile is BuildProfiles for one user.
func BuildProfile(db *gorm.DB, user model.User, now time.Time) (api.User, error) {
	profiles, err := BuildProfiles(db, []model.User{user}, now)
	if err != nil {
		return api.User{}, err
	}
	return profiles[0], nil
}

func newProfile(user model.User) api.User {
	profile := api.User{
		ID:                 user.ID,
		OrgID:              user.OrganisationID,
		Role:               user.Role,
		DisplayName:        user.DisplayName,
		CentreIDs:          []uuid.UUID{},
		Centres:            []api.CentreSummary{},
		Active:             user.Active,
		MustChangePassword: user.TemporaryPasswordExpiresAt != nil,
		Invited:            user.PasswordChangedAt == nil,
	}
	if user.Email != nil {
		profile.Email = *user.Email
	}
	return profile
}

func (s *Service) buildOwnProfile(db *gorm.DB, user model.User) (api.User, error) {
	profile, err := BuildProfile(db, user, s.Now())
	if err != nil {
		return api.User{}, err
	}
	profile.PushTokens, err = listPushTokens(db, user.ID)
	return profile, err
}

func getUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := db.Where("id = ?", userID).Take(&user).Error
	return user, apperror.FromLookup(err, "user")
}
