// Package dataset fills a migrated database with one generated organisation, using set-based SQL.
// Ids are derived from row numbers, so that Go, SQL and pgbench can each compute them.
package dataset

import (
	"context"
	"crypto/md5"
	"embed"
	"fmt"
	"runtime"
	"strconv"
	"strings"
	"text/template"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"walkround/server/internal/localdate"
	"walkround/server/internal/tasks"
)

const (
	OrganisationCode = "NORTHWIND"
	Password         = "a generated passphrase"

	StaffPerCentre = 25
	TasksPerPerson = 30
	// FirstPendingTemplate is the first of the templates that are pending today for everyone and need no photo.
	FirstPendingTemplate = 10

	// loadHour is the centres' local hour when the data is loaded, far from both midnight and the overdue check.
	loadHour = 9
)

// Scripts holds the SQL templates.
//
//go:embed *.sql
var Scripts embed.FS

var templates = template.Must(template.ParseFS(Scripts, "*.sql"))

// Size is the extent of a data set. Staff member n works at centre n / StaffPerCentre, and manager n manages centre n.
type Size struct {
	CentreCount int
	// DayCount is the number of days with records, today included. With 0 there are only people and assignments.
	DayCount int
}

// GetStaffCount returns the number of staff.
func (s Size) GetStaffCount() int { return s.CentreCount * StaffPerCentre }

// GetID returns the id of the row with that kind and number. It equals make_id in organisation.sql.
func GetID(kind string, number int) uuid.UUID { return md5.Sum([]byte(kind + strconv.Itoa(number))) }

// GetTaskID returns the id of a staff member's task for today.
func GetTaskID(staffNumber, templateNumber int) uuid.UUID {
	return GetID("task", staffNumber*TasksPerPerson+templateNumber)
}

// GetEmail returns the login of a user. role is staff, manager or admin.
func GetEmail(role string, number int) string { return fmt.Sprintf("%s%d@example.com", role, number) }

// parameters are the values that the SQL templates refer to.
type parameters struct {
	Size
	StaffPerCentre       int
	TasksPerPerson       int
	FirstPendingTemplate int
	OrganisationCode     string
	PasswordHash         string
	Timezone             string
	Today                localdate.Date
	// DayAge is the number of days from the date that day.sql loads to today.
	DayAge int
}

// Load inserts the data set. db connects as a superuser.
func Load(ctx context.Context, db *gorm.DB, size Size) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	now := time.Now().UTC()
	offsetHours := (loadHour-now.Hour()+36)%24 - 12
	values := parameters{
		Size: size, StaffPerCentre: StaffPerCentre, TasksPerPerson: TasksPerPerson, FirstPendingTemplate: FirstPendingTemplate,
		OrganisationCode: OrganisationCode, PasswordHash: string(passwordHash),
		// The sign of an Etc zone is the opposite of its offset.
		Timezone: fmt.Sprintf("Etc/GMT%+d", -offsetHours),
		Today:    localdate.FromTime(now.Add(time.Duration(offsetHours) * time.Hour)),
	}
	if err := runScript(ctx, db, "organisation.sql", values); err != nil || size.DayCount == 0 {
		return err
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(runtime.NumCPU())
	group.Go(func() error { return runScript(groupContext, db, "records.sql", values) })
	// Tomorrow, at age -1, has tasks too, because each phone's Today load generates them.
	for dayAge := size.DayCount - 1; dayAge >= -1; dayAge-- {
		dayValues := values
		dayValues.DayAge = dayAge
		group.Go(func() error { return runScript(groupContext, db, "day.sql", dayValues) })
	}
	if err := group.Wait(); err != nil {
		return err
	}
	if err := db.WithContext(ctx).Exec("ANALYZE").Error; err != nil {
		return err
	}
	if err := (&tasks.Service{DB: db, Now: time.Now}).SummariseEndedDays(ctx); err != nil {
		return err
	}
	return db.WithContext(ctx).Exec("VACUUM (ANALYZE)").Error
}

func runScript(ctx context.Context, db *gorm.DB, name string, values parameters) error {
	var script strings.Builder
	if err := templates.ExecuteTemplate(&script, name, values); err != nil {
		return err
	}
	// The replica role skips foreign key checks, which would take most of the time.
	_, err := db.ConnPool.ExecContext(ctx, "SET LOCAL session_replication_role = replica;\n"+script.String())
	if err != nil {
		return fmt.Errorf("run %s: %w", name, err)
	}
	return nil
}
