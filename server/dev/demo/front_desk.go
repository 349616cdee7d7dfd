package demo

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
)

var demoVisitors = []struct {
	loggedBy, name, company, host, purpose string
	age                                    time.Duration
	// stayDuration is 0 for a visitor who is still on site.
	stayDuration time.Duration
}{
	{ravi, "Daniel Okafor", "Brightline Audio", "Priya Iyer", "Equipment demo", 40 * time.Minute, 0},
	{ravi, "Sara Lindqvist", "Fjord Legal", "Arjun Bose", "Meeting", 85 * time.Minute, 0},
	{ravi, "Tom Baker", "Swift Couriers", "Front desk", "Delivery", 170 * time.Minute, 12 * time.Minute},
	{asha, "Mei Tanaka", "Kite Studio", "Leela Paul", "Interview", 25 * time.Hour, time.Hour},
	{"Ewa Nowak", "Peter Walsh", "Liftcare", "David Owen", "Lift inspection", 55 * time.Minute, 0},
}

var demoRequests = []struct {
	loggedBy, requester, description string
	category                         api.ServiceCategory
	age                              time.Duration
	isDone                           bool
}{
	{ravi, "Priya Iyer", "Tea and biscuits for 8 in the board room at 3 pm", api.ServiceCategoryCatering, 35 * time.Minute, false},
	{asha, "Arjun Bose", "20 chairs in rows for the evening talk", api.ServiceCategorySetup, 130 * time.Minute, false},
	{asha, "Leela Paul", "Coffee spill in cabin 4", api.ServiceCategoryCleaning, 165 * time.Minute, true},
	{"Sunil Das", "Yusuf Karim", "A parking pass for tomorrow's guest", api.ServiceCategoryOther, 95 * time.Minute, false},
}

func (s *seeder) scheduleFrontDesk() {
	for _, visitor := range demoVisitors {
		staff, visitorID := s.actors[visitor.loggedBy], uuid.New()
		s.scheduleAgo(visitor.age, func() error {
			_, err := s.services.Visitors.CreateVisitor(s.ctx, staff, api.VisitorInput{
				ClientID: visitorID, CentreID: staff.CentreIDs[0], TimeIn: s.clock,
				Name: visitor.name, Company: &visitor.company, Host: &visitor.host, Purpose: &visitor.purpose,
			})
			return err
		})
		if visitor.stayDuration > 0 {
			s.scheduleAgo(visitor.age-visitor.stayDuration, func() error {
				_, err := s.services.Visitors.CheckOutVisitor(s.ctx, staff, visitorID, api.VisitorCheckOutInput{ClientID: uuid.New(), TimeOut: s.clock})
				return err
			})
		}
	}

	for _, request := range demoRequests {
		staff, requestID := s.actors[request.loggedBy], uuid.New()
		s.scheduleAgo(request.age, func() error {
			_, err := s.services.ServiceRequests.CreateServiceRequest(s.ctx, staff, api.ServiceRequestInput{
				ClientID: requestID, CentreID: staff.CentreIDs[0], CreatedAt: s.clock,
				Requester: request.requester, Category: request.category, Description: request.description,
			})
			return err
		})
		if request.isDone {
			s.scheduleAgo(request.age-15*time.Minute, func() error {
				_, err := s.services.ServiceRequests.SetServiceRequestStatus(s.ctx, staff, requestID, api.ServiceRequestStatusInput{
					ClientID: uuid.New(), Status: api.RequestStatusDone, ChangedAt: s.clock,
				})
				return err
			})
		}
	}
}
