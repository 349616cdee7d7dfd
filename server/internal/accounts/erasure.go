package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/alerts"
	"walkround/server/internal/auth"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/jobqueue"
	"walkround/server/internal/media"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
	"walkround/server/internal/tasksets"
)

const deletedUserName = "Deleted user"

// CompleteDeletionRequest erases the requester's personal data. Their work records stay, under
// deletedUserName. A completed request is returned unchanged.
func (s *Service) CompleteDeletionRequest(ctx context.Context, actor access.Actor, requestID, clientID uuid.UUID) (api.DeletionRequest, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.DeletionRequest{}, err
	}
	var previous api.DeletionRequest
	var events []eventstream.Event
	err := s.runWrite(ctx, actor, clientID, func(tx *gorm.DB, _ bool) (err error) {
		previous, err = getDeletionRequest(tx, actor, requestID)
		if err != nil || previous.Status == api.RequestStatusDone {
			return err
		}
		if events, err = s.eraseUser(tx, actor, previous.UserID); err != nil {
			return err
		}
		return tx.Model(&model.DeletionRequest{ID: requestID}).
			Updates(map[string]any{"completed_at": s.Now(), "completed_by": actor.UserID}).Error
	})
	if err != nil || previous.Status == api.RequestStatusDone {
		return previous, err
	}

	events = append(events, buildOrganisationEvents(actor, membershipEventTypes...)...)
	s.Events.Publish(append(events, buildOrganisationEvents(actor, api.EventTypeIssues, api.EventTypeAlerts)...)...)
	s.Events.Disconnect(previous.UserID)
	s.Queue.CancelMail(previous.UserEmail)
	s.Queue.EnqueuePeriodicJob(jobqueue.TypeDeleteOrphanedMedia)
	return getDeletionRequest(s.DB.WithContext(ctx), actor, requestID)
}

func (s *Service) eraseUser(tx *gorm.DB, actor access.Actor, userID uuid.UUID) ([]eventstream.Event, error) {
	user, err := getUser(tx.Clauses(forUpdate), actor, userID)
	if err != nil {
		return nil, err
	}
	if err := requireOtherAdmin(tx, user); err != nil {
		return nil, err
	}
	if err := auth.EndSessions(tx, userID, uuid.Nil); err != nil {
		return nil, err
	}
	if err := auth.ClearLoginState(tx, user); err != nil {
		return nil, err
	}
	err = tx.Model(&user).Updates(map[string]any{
		"display_name": deletedUserName, "email": nil, "password_hash": nil, "temporary_password_expires_at": nil,
		"active": false, "deleted_at": s.Now(),
	}).Error
	if err != nil {
		return nil, fmt.Errorf("erase user %s: %w", userID, err)
	}
	if err := alerts.DeleteForUser(tx, userID); err != nil {
		return nil, err
	}
	if err := media.MarkUserPhotosDeleted(tx, userID, s.Now()); err != nil {
		return nil, err
	}
	if err := tasksets.EndUserAssignments(tx, userID, s.Now()); err != nil {
		return nil, err
	}
	return tasks.ResyncUsers(tx, actor.OrganisationID, []uuid.UUID{userID}, s.Now())
}
