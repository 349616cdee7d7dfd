package contracttest

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

// uniformOperationIDs answer 204 for a token or login that does not exist, whatever its length.
var uniformOperationIDs = []string{"logout", "requestPasswordReset"}

func listBadRequests(validCall request) []request {
	var calls []request
	for _, parameter := range validCall.operation.Parameters {
		for _, value := range listBadParameterValues(parameter.Value) {
			call := validCall
			if parameter.Value.In == openapi3.ParameterInPath {
				call.id = value
			} else {
				call.query = maps.Clone(call.query)
				call.query.Set(parameter.Value.Name, value)
			}
			calls = append(calls, call)
		}
	}
	if schema := validCall.operation.getBodySchema(); schema != nil {
		for _, body := range listBadObjects(schema, validCall.body) {
			call := validCall
			call.body = body
			calls = append(calls, call)
		}
		for _, rawBody := range badBodies {
			call := validCall
			call.rawBody = []byte(rawBody)
			calls = append(calls, call)
		}
	}
	return calls
}

func assertClientError(t *testing.T, response apitest.Response, description string) {
	t.Helper()
	assert.Equal(t, 4, response.Status/100, "%s: status %d: %.200s", description, response.Status, response.Body)
}

func TestBadInputGetsClientErrorAndWritesNothing(t *testing.T) {
	f := newFixture(apitest.NewServer(t))

	for _, operation := range listOperations(t) {
		calls := listBadRequests(operation.buildRequest(f))
		f.assertWritesNothing(operation.OperationID, func() {
			for _, call := range calls {
				body := fmt.Sprint(call.body)
				if slices.Contains(uniformOperationIDs, operation.OperationID) && strings.Contains(body, longText) {
					continue
				}
				description := fmt.Sprintf("%s %.100s %.300q %.30q", operation.OperationID, call.getPath(), body, call.rawBody)
				assertClientError(t, f.send(operation.getPermittedCaller(), call), description)
			}
		})
	}
}

func TestUnknownIDGetsNotFound(t *testing.T) {
	f := newFixture(apitest.NewServer(t))

	for _, operation := range listOperations(t) {
		if call := operation.buildRequest(f); call.id != nil {
			call.id = uuid.New()
			assert.Equal(t, http.StatusNotFound, f.send(operation.getPermittedCaller(), call).Status, operation.OperationID)
		}
	}
}

func TestBadUploadGetsClientErrorAndWritesNothing(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	photo, clientID := apitest.BuildJPEG(t, 16, 16), uuid.NewString()
	sendUpload := func(description, contentType string, body []byte) {
		assertClientError(t, f.clients[staff].SendRaw(http.MethodPost, "/media", contentType, bytes.NewReader(body)), description)
	}

	f.assertWritesNothing("uploadPhoto", func() {
		sendUpload("JSON", "application/json", []byte("{}"))
		sendUpload("no boundary", "multipart/form-data", photo)
		for description, file := range map[string][]byte{"no file": nil, "empty": {}, "text": []byte("text"), "6 MB": make([]byte, 6<<20)} {
			contentType, form := apitest.BuildUploadForm(t, map[string]string{"clientId": clientID, "photoSource": "camera"}, file)
			sendUpload(description, contentType, form)
		}
		for _, value := range []string{"", "a\x00b", "a\xffb", longText, uuid.Nil.String()} {
			for _, fields := range []map[string]string{{"clientId": value, "photoSource": "camera"}, {"clientId": clientID, "photoSource": value}} {
				contentType, form := apitest.BuildUploadForm(t, fields, photo)
				sendUpload(fmt.Sprintf("%.40q", fields), contentType, form)
			}
		}
	})
}

func TestPropertyInAnotherLetterCaseCannotBypassValidation(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	body := fmt.Sprintf(`{"clientId":%q,"name":"Bayside","timezone":"UTC","ontrackthreshold":101}`, uuid.New())

	response := f.clients[admin].SendRaw(http.MethodPost, "/admin/centres", "application/json", strings.NewReader(body))

	assert.Equal(t, 80, apitest.Decode[api.Centre](response).OnTrackThreshold)
}

// TestEditedCursorCausesNoServerError sets each member of a real cursor to values that PostgreSQL could reject.
func TestEditedCursorCausesNoServerError(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	f.createSecondRecords()
	values := []any{
		nil, "", "text", "2027-02-30", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", -1, 1 << 62, 1e300, true, []any{}, object{},
	}

	for _, operation := range listOperations(t) {
		if operation.Parameters.GetByInAndName("query", "cursor") == nil {
			continue
		}
		call := operation.buildRequest(f)
		call.query.Set("limit", "1")
		cursor := apitest.Decode[struct{ NextCursor string }](f.send(admin, call)).NextCursor
		encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
		require.NoError(t, err)
		var key object
		require.NoError(t, json.Unmarshal(encodedKey, &key), "%s has no second page", operation.OperationID)

		for name := range key {
			for _, value := range values {
				editedKey := maps.Clone(key)
				editedKey[name] = value
				encodedKey, err := json.Marshal(editedKey)
				require.NoError(t, err)
				call.query.Set("cursor", encodeCursor(string(encodedKey)))
				assert.Less(t, f.send(admin, call).Status, 500, "%s with cursor %s", operation.OperationID, encodedKey)
			}
		}
	}
}

// createSecondRecords gives each of the admin's lists a second page.
func (f *fixture) createSecondRecords() {
	secondStaff := f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)
	f.createRecord(staff, "/issues", f.buildIssue())
	f.createRecord(staff, "/visitors", f.buildVisitor())
	f.createRecord(staff, "/service-requests", f.buildServiceRequest())
	f.createRecord(manager, "/absences", object{"userId": secondStaff.ID, "startDate": "2027-03-01", "endDate": "2027-03-01"})
	f.createRecord(manager, "/me/deletion-requests", object{})
	f.createRecord(manager, "/task-sets/"+f.taskSetID.String()+"/assignments",
		object{"centreId": f.team.Centre.ID, "userIds": []any{secondStaff.ID}})
}
