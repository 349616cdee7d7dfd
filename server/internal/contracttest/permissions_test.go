package contracttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkround/server/internal/apitest"
)

func TestEveryOperationAnswersEachCallerAsItsRowSays(t *testing.T) {
	server := apitest.NewServer(t)
	f := newFixture(server)

	for _, operation := range listOperations(t) {
		for sender, expectedStatus := range operation.expectedStatuses {
			response := f.send(caller(sender), operation.buildRequest(f))

			assert.Equal(t, expectedStatus, response.Status, "%s as %s: %.200s", operation.OperationID, callerNames[sender], response.Body)
			if response.Status < 300 && operation.method != http.MethodGet {
				f = newFixture(server)
			}
		}
	}
}

func TestRefusedCallersWriteNothing(t *testing.T) {
	f := newFixture(apitest.NewServer(t))

	for _, operation := range listOperations(t) {
		f.assertWritesNothing(operation.OperationID, func() {
			for sender, expectedStatus := range operation.expectedStatuses {
				if expectedStatus >= 400 {
					f.send(caller(sender), operation.buildRequest(f))
				}
			}
		})
	}
}

func TestReadsShowOutsidersNothingOfTheCentre(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	privateValues := []string{
		f.team.Centre.ID.String(), f.team.Staff.ID.String(), *f.team.Staff.Email, visitorName,
		f.issueID.String(), f.serviceRequestID.String(), f.absenceID.String(), f.deletionRequestID.String(),
	}

	for _, operation := range listOperations(t) {
		if operation.method != http.MethodGet {
			continue
		}
		for _, outsider := range []caller{otherCentreManager, otherOrganisationAdmin} {
			body := string(f.send(outsider, operation.buildRequest(f)).Body)
			for _, value := range privateValues {
				assert.NotContains(t, body, value, "%s as %s", operation.OperationID, callerNames[outsider])
			}
		}
	}
}

func TestFiltersCannotReachOutsideCallersScope(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	filters := map[string]string{"centreId": f.team.Centre.ID.String(), "userId": f.team.Staff.ID.String()}

	for _, operation := range listOperations(t) {
		for name, value := range filters {
			if operation.Parameters.GetByInAndName("query", name) == nil {
				continue
			}
			call := operation.buildRequest(f)
			call.query.Set(name, value)
			for _, outsider := range []caller{otherCentreManager, otherOrganisationAdmin} {
				assert.Equal(t, http.StatusNotFound, f.send(outsider, call).Status, "%s?%s as %s", operation.OperationID, name, callerNames[outsider])
			}
		}
	}
}

// assertWritesNothing leaves out the table that counts failed attempts.
func (f *fixture) assertWritesNothing(description string, action func()) {
	expectedTables, expectedObjectCount := f.DumpTables(), f.CountObjects()
	action()
	for name, content := range f.DumpTables() {
		assert.True(f.T, name == "throttled_attempts" || content == expectedTables[name], "%s changed table %s", description, name)
	}
	assert.Equal(f.T, expectedObjectCount, f.CountObjects(), description)
}
