package issues

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/alerts"
	"walkround/server/internal/apperror"
	"walkround/server/internal/eventstream"
	"walkround/server/internal/idempotency"
	"walkround/server/internal/media"
	"walkround/server/internal/model"
)

// writeFunc changes one issue in tx, and returns the events to publish after the commit.
type writeFunc func(tx *gorm.DB) ([]eventstream.Event, error)

// runWrite runs write in a transaction unless clientID is a replay, and returns the resulting issue.
func (s *Service) runWrite(ctx context.Context, actor access.Actor, issueID, clientID uuid.UUID, write writeFunc) (api.Issue, error) {
	var issue api.Issue
	var streamEvents []eventstream.Event
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isReplay, err := idempotency.Claim(tx, actor.UserID, clientID)
		if err != nil {
			return err
		}
		if !isReplay {
			if streamEvents, err = write(tx); err != nil {
				return err
			}
		}
		issue, err = loadIssue(tx, actor, issueID)
		return err
	})
	if err != nil {
		return api.Issue{}, err
	}
	s.Events.Publish(streamEvents...)
	return issue, nil
}

// runQueuedWrite is runWrite for an action that a phone can queue. It passes write the actor's scope
// at actionTime. Someone who has since left the issue's centre gets a reply without its later notes.
func (s *Service) runQueuedWrite(
	ctx context.Context, actor access.Actor, issueID, clientID uuid.UUID, actionTime time.Time,
	write func(tx *gorm.DB, author access.Actor) ([]eventstream.Event, error),
) (api.Issue, error) {
	author, err := access.IncludeFormerCentres(s.DB.WithContext(ctx), actor, actionTime, s.Now())
	if err != nil {
		return api.Issue{}, err
	}
	issue, err := s.runWrite(ctx, author, issueID, clientID, func(tx *gorm.DB) ([]eventstream.Event, error) {
		return write(tx, author)
	})
	if !actor.CanSeeCentre(issue.OrgID, issue.CentreID) {
		issue.Events, issue.ResolutionNote = nil, nil
	}
	return issue, err
}

// lockIssue returns an issue in the actor's scope, and holds other writers until tx ends.
func lockIssue(tx *gorm.DB, actor access.Actor, issueID uuid.UUID) (model.Issue, error) {
	var issue model.Issue
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where(actor.CentreScope("centre_id")).Where("id = ?", issueID).Take(&issue).Error
	return issue, apperror.FromLookup(err, "issue")
}

// saveChange stores a locked issue's new state with the event that describes the change.
func (s *Service) saveChange(tx *gorm.DB, issue model.Issue, event model.IssueEvent) ([]eventstream.Event, error) {
	err := tx.Model(&model.Issue{}).Where("id = ?", issue.ID).Updates(map[string]any{
		"status":          issue.Status,
		"assignee_id":     issue.AssigneeID,
		"resolution_note": issue.ResolutionNote,
		"resolved_at":     issue.ResolvedAt,
		"version":         issue.Version + 1,
	}).Error
	if err != nil {
		return nil, fmt.Errorf("update issue %s: %w", issue.ID, err)
	}
	return s.recordEvent(tx, issue, event)
}

// recordEvent inserts event and its alerts. issue is the state after the event.
func (s *Service) recordEvent(tx *gorm.DB, issue model.Issue, event model.IssueEvent) ([]eventstream.Event, error) {
	event.IssueID = issue.ID
	event.ToStatus = issue.Status
	if err := idempotency.Insert(tx, &event); err != nil {
		return nil, err
	}
	newAlerts, err := buildAlerts(tx, issue, event, s.Now())
	if err != nil {
		return nil, err
	}
	streamEvents, err := alerts.Create(tx, issue.OrganisationID, newAlerts)
	if err != nil {
		return nil, err
	}

	streamEvents = append(streamEvents, buildStreamEvent(api.EventTypeIssues, issue))
	if event.Type == api.IssueEventTypeRaised || event.Type == api.IssueEventTypeStatusChanged {
		// The dashboard shows the number of open issues.
		streamEvents = append(streamEvents, buildStreamEvent(api.EventTypeProgress, issue))
	}
	return streamEvents, nil
}

func buildStreamEvent(eventType api.EventType, issue model.Issue) eventstream.Event {
	return eventstream.Event{Type: eventType, OrganisationID: issue.OrganisationID, CentreID: issue.CentreID}
}

// getNextEventTime returns the current time, or the time of a locked issue's last event if that is
// later. The clocks of server instances differ, and the timeline must keep the order of changes.
func (s *Service) getNextEventTime(tx *gorm.DB, issueID uuid.UUID) (time.Time, error) {
	var eventTime time.Time
	err := tx.Raw("SELECT greatest(max(at), ?) FROM issue_events WHERE issue_id = ?", s.Now().Truncate(time.Millisecond), issueID).
		Scan(&eventTime).Error
	if err != nil {
		return eventTime, fmt.Errorf("get last event time of issue %s: %w", issueID, err)
	}
	return eventTime, nil
}

func requireOptionalPhoto(tx *gorm.DB, actor access.Actor, photoKey *uuid.UUID) error {
	if photoKey == nil {
		return nil
	}
	return media.RequireOwnPhoto(tx, actor, *photoKey)
}
