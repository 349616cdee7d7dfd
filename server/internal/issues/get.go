package issues

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/model"
)

// issueRow is an issue with the values that it shows from other tables.
type issueRow struct {
	model.Issue
	CentreName   string
	Timezone     string
	RaisedByName string
	AssigneeName *string
	PhotoSource  *api.PhotoSource
	PhotoRemoved bool
}

// GetIssue returns an issue in the actor's scope, with its events.
func (s *Service) GetIssue(ctx context.Context, actor access.Actor, issueID uuid.UUID) (api.Issue, error) {
	return loadIssue(s.DB.WithContext(ctx), actor, issueID)
}

func loadIssue(db *gorm.DB, actor access.Actor, issueID uuid.UUID) (api.Issue, error) {
	var row issueRow
	err := selectIssueRows(db).Where(actor.CentreScope("issues.centre_id")).Where("issues.id = ?", issueID).Take(&row).Error
	if err != nil {
		return api.Issue{}, apperror.FromLookup(err, "issue")
	}
	issue := row.toAPI(actor)
	issue.Events, err = loadEvents(db, issueID, row.Timezone)
	return issue, err
}

func selectIssueRows(db *gorm.DB) *gorm.DB {
	return db.Table("issues").
		Select(`issues.*, centres.name AS centre_name, centres.timezone,
			raiser.display_name AS raised_by_name, assignee.display_name AS assignee_name,
			photos.source AS photo_source, photos.deleted_at IS NOT NULL AS photo_removed`).
		Joins(`JOIN centres ON centres.id = issues.centre_id
			JOIN users raiser ON raiser.id = issues.raised_by
			LEFT JOIN users assignee ON assignee.id = issues.assignee_id
			LEFT JOIN photos ON photos.id = issues.photo_key`)
}

// loadEvents orders by action time, so an update that was queued offline appears where it was written.
func loadEvents(db *gorm.DB, issueID uuid.UUID, timezone string) ([]api.IssueEvent, error) {
	var events []api.IssueEvent
	err := db.Raw(`
		SELECT events.id, events.issue_id, events.type, events.from_status, events.to_status,
			events.by_user_id, events.at, events.note, events.photo_key,
			author.display_name AS by_user_name, assignee.display_name AS assignee_name,
			photos.source AS photo_source, photos.deleted_at IS NOT NULL AS photo_removed
		FROM issue_events events
		JOIN users author ON author.id = events.by_user_id
		LEFT JOIN users assignee ON assignee.id = events.assignee_id
		LEFT JOIN photos ON photos.id = events.photo_key
		WHERE events.issue_id = ?
		ORDER BY events.at, events.sequence`, issueID).Scan(&events).Error
	if err != nil {
		return nil, fmt.Errorf("load events of issue %s: %w", issueID, err)
	}
	for index := range events {
		events[index].At = calendar.Localize(events[index].At, timezone)
	}
	return events, nil
}

func (row issueRow) toAPI(actor access.Actor) api.Issue {
	return api.Issue{
		ID:                 row.ID,
		OrgID:              row.OrganisationID,
		CentreID:           row.CentreID,
		CentreName:         row.CentreName,
		Area:               row.Area,
		Title:              row.Title,
		Note:               row.Note,
		PhotoKey:           row.PhotoKey,
		PhotoSource:        row.PhotoSource,
		PhotoRemoved:       row.PhotoRemoved,
		Status:             row.Status,
		RaisedBy:           row.RaisedBy,
		RaisedByName:       row.RaisedByName,
		RaisedAt:           calendar.Localize(row.RaisedAt, row.Timezone),
		AssigneeID:         row.AssigneeID,
		AssigneeName:       row.AssigneeName,
		ResolutionNote:     row.ResolutionNote,
		ResolvedAt:         calendar.LocalizeOptional(row.ResolvedAt, row.Timezone),
		Version:            row.Version,
		AllowedTransitions: getAllowedTransitions(actor, row.Status),
		CanAddUpdate:       canAddUpdate(actor, row.Issue),
	}
}
