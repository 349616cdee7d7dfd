package contracttest

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"walkround/server/internal/apitest"
)

const (
	newPassword = "a new passphrase"
	pushToken   = "a-device-token"
)

var issuedSecretPattern = regexp.MustCompile(`"(?:accessToken|refreshToken|temporaryPassword)":"([^"]+)"`)

func TestLogsHoldNoPasswordTokenOrName(t *testing.T) {
	server := apitest.NewServer(t)
	f := newFixture(server)
	secrets := []string{apitest.Password, newPassword, pushToken, visitorName, "Asha", "@example.com"}

	for _, operation := range listOperations(t) {
		call, sender := operation.buildRequest(f), operation.getPermittedCaller()
		call.query.Set("search", "Asha")
		response := f.send(sender, call)
		if sender != anonymous {
			secrets = append(secrets, f.clients[sender].GetToken())
		}
		for _, match := range issuedSecretPattern.FindAllSubmatch(response.Body, -1) {
			secrets = append(secrets, string(match[1]))
		}
		if operation.method != http.MethodGet {
			f = newFixture(server)
		}
	}

	logs := server.Logs.String()
	assert.Contains(t, logs, `"route":"/visitors"`)
	for _, secret := range secrets {
		assert.NotContains(t, logs, secret)
	}
}

func TestLogOfDatabaseErrorHoldsNoVisitorName(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	// PostgreSQL puts the failing row in the error's detail. Class 53 is reported as unavailable.
	f.Exec(`
		CREATE FUNCTION refuse_row() RETURNS trigger LANGUAGE plpgsql AS
		'BEGIN RAISE disk_full USING DETAIL = CAST(NEW AS text); END';
		CREATE TRIGGER refuse_row BEFORE INSERT ON visitors FOR EACH ROW EXECUTE FUNCTION refuse_row()`)
	visitor := f.buildVisitor()
	visitor["clientId"] = uuid.New()

	f.clients[staff].Post("/visitors", visitor).RequireStatus(http.StatusServiceUnavailable)

	assert.Contains(t, f.Logs.String(), "disk_full")
	assert.NotContains(t, f.Logs.String(), visitorName)
}
