// Package demo seeds a sample organisation. It replays two weeks of work through the real
// services on a simulated clock, so the data obeys every product rule.
package demo

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/internal/access"
	"walkround/server/internal/app"
	"walkround/server/internal/httpapi"
	"walkround/server/internal/model"
)

const historyDayCount = 14

// Logins is the content of dev/accounts.json.
type Logins struct {
	OrganisationCode string `json:"organisationCode"`
	Accounts         []struct {
		Email    string `json:"email"`
		Password string `json:"password"`
	} `json:"accounts"`
}

// ReadLogins parses the file at path.
func ReadLogins(path string) (Logins, error) {
	var logins Logins
	data, err := os.ReadFile(path)
	if err == nil {
		err = json.Unmarshal(data, &logins)
	}
	if err != nil {
		return logins, fmt.Errorf("read test logins %q: %w", path, err)
	}
	return logins, nil
}

// step is one action of the simulation.
type step struct {
	at  time.Time
	run func() error
}

type seeder struct {
	ctx      context.Context
	db       *gorm.DB
	services *httpapi.Handlers
	random   *rand.Rand
	// endTime is the real time. clock is the simulated time, which the services read.
	endTime, clock time.Time

	steps     []step
	centres   map[string]model.Centre
	actors    map[string]access.Actor
	photoKeys map[userPhoto]uuid.UUID
}

// Seed creates the demo organisation in one transaction, unless the database has an organisation.
func Seed(ctx context.Context, dependencies app.Dependencies, logins Logins) error {
	return dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var organisationCount int64
		if err := tx.Model(&model.Organisation{}).Count(&organisationCount).Error; err != nil || organisationCount > 0 {
			return err
		}

		s := &seeder{
			ctx:       ctx,
			db:        tx,
			random:    rand.New(rand.NewPCG(1, 1)),
			endTime:   dependencies.Now(),
			clock:     dependencies.Now().AddDate(0, 0, -historyDayCount),
			centres:   map[string]model.Centre{},
			actors:    map[string]access.Actor{},
			photoKeys: map[userPhoto]uuid.UUID{},
		}
		dependencies.DB = tx.Session(&gorm.Session{DisableNestedTransaction: true})
		dependencies.Now = func() time.Time { return s.clock }
		instance, err := app.New(dependencies)
		if err != nil {
			return err
		}
		s.services = instance.Services

		if err := s.createOrganisation(logins, dependencies.PasswordCost); err != nil {
			return fmt.Errorf("create demo organisation: %w", err)
		}
		if err := s.createTaskSets(); err != nil {
			return fmt.Errorf("create demo task sets: %w", err)
		}
		s.scheduleChecklists()
		s.scheduleIssues()
		s.scheduleFrontDesk()
		s.scheduleAdministration()
		return s.runSteps()
	})
}

func (s *seeder) schedule(at time.Time, run func() error) {
	s.steps = append(s.steps, step{at: at, run: run})
}

// scheduleAgo schedules run for age before the real time.
func (s *seeder) scheduleAgo(age time.Duration, run func() error) {
	s.schedule(s.endTime.Add(-age), run)
}

func (s *seeder) runSteps() error {
	slices.SortStableFunc(s.steps, func(a, b step) int { return a.at.Compare(b.at) })
	for _, step := range s.steps {
		s.clock = step.at
		if err := step.run(); err != nil {
			return fmt.Errorf("run demo step at %s: %w", step.at, err)
		}
	}
	return nil
}
