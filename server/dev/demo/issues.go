package demo

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
)

type demoIssue struct {
	age              time.Duration
	raiser, assignee string
	area             api.Area
	title, note      string
	photoName        string
	status           api.IssueStatus
	resolutionNote   string
}

var issueStatuses = []api.IssueStatus{
	api.IssueStatusRaised, api.IssueStatusAcknowledged, api.IssueStatusInProgress, api.IssueStatusResolved,
}

var demoIssues = []demoIssue{
	{
		age: 12 * time.Minute, raiser: "Grace Thomas", area: api.AreaPantry, photoName: "pantry", status: api.IssueStatusRaised,
		title: "Coffee machine will not heat", note: "The light is on but the water stays cold.",
	},
	{
		age: 70 * time.Minute, raiser: "Lata Joshi", area: api.AreaSoftServices, status: api.IssueStatusRaised,
		title: "Air freshener is empty",
	},
	{
		age: 140 * time.Minute, raiser: asha, assignee: ravi, area: api.AreaWashrooms, photoName: "leak", status: api.IssueStatusInProgress,
		title: "Leak under the left basin", note: "Dripping from the pipe joint. I put the wet floor sign out.",
	},
	{
		age: 27 * time.Hour, raiser: "Nisha Rao", area: api.AreaCommonAreas, photoName: "lounge", status: api.IssueStatusAcknowledged,
		title: "Lounge blind is stuck", note: "The middle blind does not come down.",
	},
	{
		age: 50 * time.Hour, raiser: asha, area: api.AreaWashrooms, photoName: "washroom", status: api.IssueStatusResolved,
		title: "Hand dryer stops after a second", resolutionNote: "Cleaned the sensor and tested it.",
	},
	{
		age: 125 * time.Hour, raiser: "Sunil Das", assignee: "Miguel Santos", area: api.AreaCommonAreas, status: api.IssueStatusResolved,
		title: "Corridor light flickers", note: "Outside meeting room 2.", resolutionNote: "Replaced the tube.",
	},
}

func (s *seeder) scheduleIssues() {
	for _, issue := range demoIssues {
		issueID := uuid.New()
		stepInterval := min(issue.age/4, 70*time.Minute)
		s.scheduleAgo(issue.age, func() error { return s.raiseIssue(issueID, issue) })
		if issue.assignee != "" {
			s.scheduleAgo(issue.age-stepInterval*3/2, func() error {
				_, err := s.services.Issues.AssignIssue(s.ctx, s.actors[meera], issueID, api.IssueAssigneeInput{
					ClientID: uuid.New(), AssigneeID: new(s.actors[issue.assignee].UserID),
				})
				return err
			})
		}
		for index := 1; index <= slices.Index(issueStatuses, issue.status); index++ {
			transition := api.IssueTransitionInput{ClientID: uuid.New(), FromStatus: issueStatuses[index-1], ToStatus: issueStatuses[index]}
			if transition.ToStatus == api.IssueStatusResolved {
				transition.ResolutionNote = &issue.resolutionNote
			}
			s.scheduleAgo(issue.age-stepInterval*time.Duration(index), func() error {
				_, err := s.services.Issues.TransitionIssue(s.ctx, s.actors[meera], issueID, transition)
				return err
			})
		}
	}
}

func (s *seeder) raiseIssue(issueID uuid.UUID, issue demoIssue) error {
	raiser := s.actors[issue.raiser]
	photoKey, err := s.getPhotoKey(raiser, issue.photoName)
	if err != nil {
		return err
	}
	_, err = s.services.Issues.CreateIssue(s.ctx, raiser, api.IssueInput{
		ClientID: issueID, CentreID: raiser.CentreIDs[0], Area: issue.area,
		Title: issue.title, Note: &issue.note, PhotoKey: photoKey, RaisedAt: s.clock,
	})
	return err
}
