//go:build systemtest

package systemtest

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/api"
)

// TestRestoredBackupServesSameRecordsAndPhotos runs the commands in docs/backup.md.
func TestRestoredBackupServesSameRecordsAndPhotos(t *testing.T) {
	original := startSite(t)
	task := original.completeTask(t)
	issue := sendJSON[api.Issue](t, original.staff, http.MethodPost, "/issues", api.IssueInput{
		ClientID: uuid.New(), CentreID: original.centre.ID, Area: api.AreaPantry, Title: "नल टपक रहा है",
		PhotoKey: new(original.staff.uploadPhoto(t)), RaisedAt: time.Now(),
	})
	sendJSON[api.Visitor](t, original.staff, http.MethodPost, "/visitors",
		api.VisitorInput{ClientID: uuid.New(), CentreID: original.centre.ID, Name: "Dev Patel", TimeIn: time.Now()})
	dumpPath, photoDirectory := filepath.Join(t.TempDir(), "database.dump"), t.TempDir()

	runPostgresProgram(t, "pg_dump", "--format=custom", "--file="+dumpPath, original.DatabaseURL)
	runRclone(t, original.Stack, "sync", "store:walkround", photoDirectory)

	restored := startStack(t)
	runPostgresProgram(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+restored.DatabaseURL, dumpPath)
	runRclone(t, restored, "copy", photoDirectory, "store:walkround")

	restoredAdmin := signIn(t, startServer(t, restored), adminEmail, chosenPassword)
	for _, path := range []string{
		"/admin/users", "/centres", "/task-sets", "/dashboard", "/visitors", "/tasks/" + task.ID.String(), "/issues/" + issue.ID.String(),
		"/media/" + task.PhotoKey.String(), "/media/" + task.PhotoKey.String() + "?size=thumbnail", "/media/" + issue.PhotoKey.String(),
	} {
		assert.Equal(t, original.admin.download(t, path), restoredAdmin.download(t, path), path)
	}
}
