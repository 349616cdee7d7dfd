package alerts

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/model"
)

// The column names of the record set are the field names of model.Alert. The lock waits for a
// deletion of the user that is in progress, and then checks deleted_at again.
const insertAlertsSQL = `
	INSERT INTO alerts (id, user_id, type, target_type, target_id, centre_id, issue_event_id,
	                    date, done_count, total_count, created_at, read)
	SELECT a.*, false
	FROM jsonb_to_recordset(CAST(? AS jsonb)) AS a (
	    "ID" uuid, "UserID" uuid, "Type" text, "TargetType" text, "TargetID" uuid, "CentreID" uuid,
	    "IssueEventID" uuid, "Date" date, "DoneCount" integer, "TotalCount" integer, "CreatedAt" timestamptz)
	JOIN users u ON u.id = a."UserID" AND u.deleted_at IS NULL
	ORDER BY u.id
	FOR KEY SHARE OF u
	ON CONFLICT DO NOTHING
	RETURNING user_id`

// Create inserts unread alerts with new ids, in one statement. The caller sets CreatedAt. Create skips
// deleted users and a second overdue alert for a date, and returns the events to publish after tx commits.
func Create(tx *gorm.DB, organisationID uuid.UUID, alerts []model.Alert) ([]eventstream.Event, error) {
	if len(alerts) == 0 {
		return nil, nil
	}
	rows := slices.Clone(alerts)
	for index := range rows {
		// Version 7 ids keep alerts with equal CreatedAt in creation order.
		rows[index].ID = uuid.Must(uuid.NewV7())
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return nil, fmt.Errorf("encode %d alerts: %w", len(rows), err)
	}
	var inserted []struct{ UserID uuid.UUID }
	if err := tx.Raw(insertAlertsSQL, string(encodedRows)).Scan(&inserted).Error; err != nil {
		return nil, fmt.Errorf("insert %d alerts: %w", len(rows), err)
	}
	events := make([]eventstream.Event, len(inserted))
	for index, row := range inserted {
		events[index] = eventstream.Event{Type: api.EventTypeAlerts, OrganisationID: organisationID, UserID: row.UserID}
	}
	return events, nil
}

// DeleteForUser deletes every alert of userID.
func DeleteForUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM alerts WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete alerts of user %s: %w", userID, err)
	}
	return nil
}
