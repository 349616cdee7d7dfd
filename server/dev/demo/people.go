package demo

import (
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

const (
	harbourPoint = "Harbour Point"
	millYard     = "Mill Yard"
	lakeside     = "Lakeside"
	oldExchange  = "Old Exchange"

	asha  = "Asha Nair"
	ravi  = "Ravi Menon"
	meera = "Meera Shah"
	anita = "Anita Rao"
)

var timezoneByCentre = map[string]string{
	harbourPoint: "Asia/Kolkata",
	millYard:     "Asia/Kolkata",
	lakeside:     "Asia/Dubai",
	oldExchange:  "Europe/London",
}

type person struct {
	name    string
	role    api.Role
	centres []string
	// todayPercent is the share of today's tasks that a staff member has done.
	todayPercent int
}

var people = []person{
	{asha, api.RoleStaff, []string{harbourPoint}, 0},
	{ravi, api.RoleStaff, []string{harbourPoint}, 90},
	{"Deepa Kumar", api.RoleStaff, []string{harbourPoint}, 100},
	{"Joseph Mathew", api.RoleStaff, []string{harbourPoint}, 80},
	{"Imran Khan", api.RoleStaff, []string{millYard}, 20},
	{"Grace Thomas", api.RoleStaff, []string{millYard}, 40},
	{"Kavya Reddy", api.RoleStaff, []string{millYard}, 60},
	{"Omar Ali", api.RoleStaff, []string{millYard}, 50},
	{"Sunil Das", api.RoleStaff, []string{lakeside}, 60},
	{"Lata Joshi", api.RoleStaff, []string{lakeside}, 70},
	{"Farah Haddad", api.RoleStaff, []string{lakeside}, 100},
	{"Miguel Santos", api.RoleStaff, []string{lakeside}, 100},
	{"Nisha Rao", api.RoleStaff, []string{oldExchange}, 100},
	{"Ewa Nowak", api.RoleStaff, []string{oldExchange}, 90},
	{"Kwame Mensah", api.RoleStaff, []string{oldExchange}, 100},
	{"Holly Clarke", api.RoleStaff, []string{oldExchange}, 90},
	{meera, api.RoleManager, []string{harbourPoint, millYard, lakeside, oldExchange}, 0},
	{"David Owen", api.RoleManager, []string{oldExchange}, 0},
	{anita, api.RoleAdmin, nil, 0},
}

func (s *seeder) createOrganisation(logins Logins, passwordCost int) error {
	organisation := model.Organisation{ID: uuid.New(), Name: "Northwind Workspaces", Code: logins.OrganisationCode, CreatedAt: s.clock}
	rows := []any{&organisation}

	for name, timezone := range timezoneByCentre {
		centre := model.Centre{
			ID: uuid.New(), OrganisationID: organisation.ID, Name: name, Timezone: timezone,
			OnTrackThreshold: 80, Active: true, CreatedAt: s.clock,
		}
		s.centres[name] = centre
		rows = append(rows, &centre)
	}

	for _, person := range people {
		email := strings.ToLower(strings.Fields(person.name)[0]) + "@northwind.example"
		passwordHash, err := bcrypt.GenerateFromPassword([]byte(logins.getPassword(email)), passwordCost)
		if err != nil {
			return err
		}
		actor := access.Actor{UserID: uuid.New(), OrganisationID: organisation.ID, Role: person.role}
		rows = append(rows, &model.User{
			ID: actor.UserID, OrganisationID: organisation.ID, Role: person.role, DisplayName: person.name, Email: &email,
			PasswordHash: new(string(passwordHash)), PasswordChangedAt: new(s.clock), Active: true, CreatedAt: s.clock,
		})
		for _, centreName := range person.centres {
			actor.CentreIDs = append(actor.CentreIDs, s.centres[centreName].ID)
			rows = append(rows, &model.CentreMember{UserID: actor.UserID, CentreID: s.centres[centreName].ID})
		}
		s.actors[person.name] = actor
	}

	for _, row := range rows {
		if err := s.db.Create(row).Error; err != nil {
			return err
		}
	}
	return nil
}

// getPassword returns the test password of email, or a random one if it has no test login.
func (l Logins) getPassword(email string) string {
	for _, account := range l.Accounts {
		if account.Email == email {
			return account.Password
		}
	}
	return rand.Text()
}

func (s *seeder) scheduleAdministration() {
	today := localdate.FromTime(s.endTime)
	s.scheduleAgo(3*24*time.Hour, func() error {
		_, err := s.services.TaskSets.CreateAbsence(s.ctx, s.actors[meera], api.AbsenceInput{
			ClientID: uuid.New(), UserID: new(s.actors["Omar Ali"].UserID), StartDate: today.AddDays(-1), EndDate: today.AddDays(2),
		})
		return err
	})
	s.scheduleAgo(26*time.Hour, func() error {
		_, err := s.services.Accounts.CreateDeletionRequest(s.ctx, s.actors["Holly Clarke"], uuid.New())
		return err
	})
}
