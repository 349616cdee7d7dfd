//go:build systemtest

package faults

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/systemtest/apiclient"
	"walkround/server/systemtest/dataset"
)

const (
	issuesPerPhone   = 10
	visitorsPerPhone = 10
	itemsPerPhone    = dataset.TasksPerPerson + issuesPerPhone + visitorsPerPhone
	// photoInterval gives a photo to one in this many issues, and tasks that do not require one.
	photoInterval = 5
	photoHeight   = 48
)

type itemKind string

const (
	kindCompletion itemKind = "completion"
	kindIssue      itemKind = "issue"
	kindVisitor    itemKind = "visitor"
)

type outboxItem struct {
	kind     itemKind
	clientID uuid.UUID
	request  apiclient.Request
	// photo is nil unless the item has one.
	photo *photo
}

// photo has a random width, by which the stored copy is recognised.
type photo struct {
	key   uuid.UUID
	width int
	file  []byte
}

// buildItems returns one phone's outbox in random order. It completes every task of day.
func buildItems(t *testing.T, day api.TaskDay) []outboxItem {
	var items []outboxItem
	for index, task := range day.Tasks {
		item, photoKey := newItem(t, kindCompletion, task.PhotoRequired || index%photoInterval == 0)
		item.request = newCompletion(task.ID, item.clientID, photoKey)
		items = append(items, item)
	}
	for index := range issuesPerPhone {
		item, photoKey := newItem(t, kindIssue, index%photoInterval == 0)
		item.request = apiclient.NewJSON(http.MethodPost, "/issues", api.IssueInput{
			ClientID: item.clientID, CentreID: day.CentreID, Area: api.AreaPantry, Title: "Tap is leaking",
			PhotoKey: photoKey, RaisedAt: time.Now(),
		})
		items = append(items, item)
	}
	for range visitorsPerPhone {
		item, _ := newItem(t, kindVisitor, false)
		item.request = apiclient.NewJSON(http.MethodPost, "/visitors",
			api.VisitorInput{ClientID: item.clientID, CentreID: day.CentreID, Name: "Meera Shah", TimeIn: time.Now()})
		items = append(items, item)
	}
	rand.Shuffle(len(items), func(i, j int) { items[i], items[j] = items[j], items[i] })
	return items
}

func newItem(t *testing.T, kind itemKind, hasPhoto bool) (item outboxItem, photoKey *uuid.UUID) {
	item = outboxItem{kind: kind, clientID: uuid.New()}
	if !hasPhoto {
		return item, nil
	}
	// Below 320 px, the thumbnail has the same width.
	width := 64 + rand.N(256)
	item.photo = &photo{key: uuid.New(), width: width, file: apitest.BuildJPEG(t, width, photoHeight)}
	return item, &item.photo.key
}

func newCompletion(taskID, clientID uuid.UUID, photoKey *uuid.UUID) apiclient.Request {
	return apiclient.NewJSON(http.MethodPost, "/tasks/"+taskID.String()+"/complete",
		api.TaskCompletionInput{ClientID: clientID, CompletedAt: time.Now(), PhotoKey: photoKey})
}
