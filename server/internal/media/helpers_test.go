package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
	"walkround/server/internal/model"
)

const gpsMarker = "GPS 12.9716N 77.5946E"

// addEXIF inserts an EXIF segment with orientation, followed by gpsMarker.
func addEXIF(file []byte, orientation byte) []byte {
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01"),
		[]byte{0x01, 0x12, 0x00, 0x03, 0x00, 0x00, 0x00, 0x01, 0x00, orientation, 0x00, 0x00},
		[]byte("\x00\x00\x00\x00"+gpsMarker),
	)
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(exif)+2))
	return slices.Concat(file[:2], header, exif, file[2:])
}

func getPhotoPath(photoKey uuid.UUID) string { return "/media/" + photoKey.String() }

func getThumbnailPath(photoKey uuid.UUID) string { return getPhotoPath(photoKey) + "?size=thumbnail" }

func uploadFile(client *apitest.Client, file []byte) uuid.UUID {
	return apitest.Decode[api.UploadedPhoto](client.SendPhoto(uuid.New(), file)).PhotoKey
}

func decodeJPEG(t *testing.T, response apitest.Response) image.Image {
	t.Helper()
	response.RequireStatus(http.StatusOK)
	picture, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return picture
}

func isWhite(pixel color.Color) bool { return color.GrayModel.Convert(pixel).(color.Gray).Y > 200 }

// attachFunction inserts a record of team.Staff's that refers to photoKey.
type attachFunction func(server *apitest.Server, team apitest.Team, photoKey uuid.UUID)

var attachFunctions = map[string]attachFunction{
	"task":          attachToTask,
	"replaced task": attachToTaskEvent,
	"issue":         attachToIssue,
	"issue event":   attachToIssueEvent,
}

func insertTask(server *apitest.Server, team apitest.Team, photoKey *uuid.UUID) uuid.UUID {
	_, templates := server.CreateTaskSet(team, 1)
	now := server.Clock.Now()
	server.Insert(&model.CentreDay{
		CentreID: team.Centre.ID, Date: "2027-01-11", Timezone: team.Centre.Timezone, StartsAt: now, EndsAt: now.Add(time.Hour),
	})
	task := model.DailyTask{
		ID: uuid.New(), UserID: team.Staff.ID, CentreID: team.Centre.ID, TemplateID: templates[0].ID,
		Date: "2027-01-11", Area: api.AreaPantry, Title: "Wipe the counters", PhotoKey: photoKey,
	}
	server.Insert(&task)
	return task.ID
}

func attachToTask(server *apitest.Server, team apitest.Team, photoKey uuid.UUID) {
	insertTask(server, team, &photoKey)
}

func attachToTaskEvent(server *apitest.Server, team apitest.Team, photoKey uuid.UUID) {
	server.Insert(&model.TaskEvent{
		UserID: team.Staff.ID, ClientID: uuid.New(), TaskID: insertTask(server, team, nil), Type: "photo",
		ActedAt: server.Clock.Now(), ReceivedAt: server.Clock.Now(), PhotoKey: &photoKey,
	})
}

func insertIssue(server *apitest.Server, team apitest.Team, photoKey *uuid.UUID) uuid.UUID {
	issue := model.Issue{
		ID: uuid.New(), OrganisationID: team.Organisation.ID, CentreID: team.Centre.ID, Area: api.AreaPantry,
		Title: "Leak", PhotoKey: photoKey, Status: api.IssueStatusRaised, RaisedBy: team.Staff.ID, RaisedAt: server.Clock.Now(),
	}
	server.Insert(&issue)
	return issue.ID
}

func attachToIssue(server *apitest.Server, team apitest.Team, photoKey uuid.UUID) {
	insertIssue(server, team, &photoKey)
}

func attachToIssueEvent(server *apitest.Server, team apitest.Team, photoKey uuid.UUID) {
	server.Insert(&model.IssueEvent{
		ID: uuid.New(), IssueID: insertIssue(server, team, nil), Type: api.IssueEventTypeUpdate,
		ToStatus: api.IssueStatusRaised, ByUserID: team.Staff.ID, At: server.Clock.Now(), PhotoKey: &photoKey,
	})
}
