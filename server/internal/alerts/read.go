package alerts

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/database"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
)

// MarkAlertsRead marks the actor's alerts in AlertIDs as read, or all of them if AlertIDs is absent.
// A replay leaves alerts that arrived since unread.
func (s *Service) MarkAlertsRead(ctx context.Context, actor access.Actor, body api.AlertsReadInput) (api.UnreadCount, error) {
	db := s.DB.WithContext(ctx)
	var changedCount int64
	err := db.Transaction(func(tx *gorm.DB) error {
		if isReplay, err := idempotency.Claim(tx, actor.UserID, body.ClientID); err != nil || isReplay {
			return err
		}
		query := tx.Table("alerts").Where("user_id = ? AND NOT read", actor.UserID)
		if body.AlertIDs != nil {
			query = query.Where("id = ANY(CAST(? AS uuid[]))", database.UUIDArray(body.AlertIDs))
		}
		result := query.Update("read", true)
		changedCount = result.RowsAffected
		return result.Error
	})
	if err != nil {
		return api.UnreadCount{}, fmt.Errorf("mark alerts read: %w", err)
	}
	if changedCount > 0 {
		s.Events.Publish(eventstream.Event{Type: api.EventTypeAlerts, OrganisationID: actor.OrganisationID, UserID: actor.UserID})
	}
	unreadCount, err := countUnread(db, actor.UserID)
	return api.UnreadCount{UnreadCount: unreadCount}, err
}
