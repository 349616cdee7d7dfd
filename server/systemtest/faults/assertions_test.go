//go:build systemtest

package faults

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/systemtest/apiclient"
)

func listClientIDs(items []outboxItem, kind itemKind) []uuid.UUID {
	var clientIDs []uuid.UUID
	for _, item := range items {
		if item.kind == kind {
			clientIDs = append(clientIDs, item.clientID)
		}
	}
	return clientIDs
}

func listPhotos(items []outboxItem) []*photo {
	var photos []*photo
	for _, item := range items {
		if item.photo != nil {
			photos = append(photos, item.photo)
		}
	}
	return photos
}

func assertStoredOnce(t *testing.T, c cluster, items []outboxItem) {
	var photoKeys []uuid.UUID
	for _, photo := range listPhotos(items) {
		photoKeys = append(photoKeys, photo.key)
	}
	completionIDs, issueIDs := listClientIDs(items, kindCompletion), listClientIDs(items, kindIssue)
	db := c.openDatabase(t)
	for query, expectedIDs := range map[string][]uuid.UUID{
		// A task that was changed once has version 2.
		"SELECT status_client_id FROM daily_tasks WHERE completed_at IS NOT NULL AND version = 2": completionIDs,

		"SELECT client_id FROM task_events":                        completionIDs,
		"SELECT id FROM issues":                                    issueIDs,
		"SELECT issue_id FROM issue_events":                        issueIDs,
		"SELECT target_id FROM alerts WHERE type = 'issue_raised'": issueIDs,
		"SELECT id FROM visitors":                                  listClientIDs(items, kindVisitor),
		"SELECT id FROM photos":                                    photoKeys,
		"SELECT photo_key FROM daily_tasks WHERE photo_key IS NOT NULL UNION ALL " +
			"SELECT photo_key FROM issues WHERE photo_key IS NOT NULL": photoKeys,
	} {
		var storedIDs []uuid.UUID
		require.NoError(t, db.Raw(query).Scan(&storedIDs).Error)
		lostCount, surplusCount := countDifferences(expectedIDs, storedIDs)
		assert.Zero(t, lostCount, "rows missing from %s", query)
		assert.Zero(t, surplusCount, "duplicate or unexpected rows in %s", query)
	}
}

func countDifferences(expectedIDs, storedIDs []uuid.UUID) (lostCount, surplusCount int) {
	isUnmatched := map[uuid.UUID]bool{}
	for _, id := range expectedIDs {
		isUnmatched[id] = true
	}
	for _, id := range storedIDs {
		if !isUnmatched[id] {
			surplusCount++
		}
		delete(isUnmatched, id)
	}
	return len(isUnmatched), surplusCount
}

func assertTotals(t *testing.T, c cluster, items []outboxItem) {
	var mismatchCount int
	require.NoError(t, c.openDatabase(t).Raw(`
		SELECT count(*)
		FROM daily_progress progress FULL JOIN (
			SELECT centre_id, date, user_id, count(completed_at) AS done_count, count(*) AS total_count
			FROM daily_tasks GROUP BY centre_id, date, user_id
		) counted USING (centre_id, date, user_id)
		WHERE (progress.done_count, progress.total_count) IS DISTINCT FROM (counted.done_count, counted.total_count)`,
	).Scan(&mismatchCount).Error)
	assert.Zero(t, mismatchCount, "daily_progress rows that differ from a count of daily_tasks")

	completionCount := len(listClientIDs(items, kindCompletion))
	for _, server := range c.servers {
		admin := signIn(t, server, "admin", 0)
		dashboard := mustFetch[api.Dashboard](t, admin, apiclient.NewGet("/dashboard"))
		assert.Equal(t, completionCount, dashboard.DoneCount)
		assert.Equal(t, completionCount, dashboard.TotalCount)
		assert.Equal(t, len(listClientIDs(items, kindIssue)), dashboard.OpenIssueCount)
		assert.Equal(t, len(listClientIDs(items, kindVisitor)), mustFetch[api.VisitorList](t, admin, apiclient.NewGet("/visitors")).DayCount)
	}
}

func assertPhotosReadable(t *testing.T, c cluster, photos []*photo) {
	admin := signIn(t, c.servers[0], "admin", 0)
	for _, photo := range photos {
		for _, size := range []api.PhotoSize{api.PhotoSizeFull, api.PhotoSizeThumbnail} {
			var file bytes.Buffer
			require.NoError(t, admin.Send(t.Context(), apiclient.NewGet("/media/%s?size=%s", photo.key, size), &file))
			picture, err := jpeg.Decode(&file)
			require.NoError(t, err, "%s of photo %s", size, photo.key)
			require.Equal(t, photo.width, picture.Bounds().Dx(), "width of %s of photo %s", size, photo.key)
		}
	}
}
