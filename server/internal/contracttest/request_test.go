package contracttest

import (
	"cmp"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// operation is an operation of the contract with its row in the table.
type operation struct {
	*openapi3.Operation
	row
	method       string
	pathTemplate string
}

// request is one call of an operation.
type request struct {
	operation operation
	// id fills the path's parameter.
	id    any
	query url.Values
	body  object
	// rawBody is sent instead of body.
	rawBody []byte
}

// listOperations returns the contract's operations, and fails unless each has exactly one row.
func listOperations(t *testing.T) []operation {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	var operations []operation
	for pathTemplate, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			tableRow, hasRow := rowsByOperationID[definition.OperationID]
			require.True(t, hasRow, "operation %s has no row in operations_test.go", definition.OperationID)
			operations = append(operations, operation{Operation: definition, row: tableRow, method: method, pathTemplate: pathTemplate})
		}
	}
	require.Equal(t, len(operations), len(rowsByOperationID), "a row names an operation that does not exist")
	slices.SortFunc(operations, func(left, right operation) int { return cmp.Compare(left.OperationID, right.OperationID) })
	return operations
}

// getBodySchema returns nil unless the operation takes JSON.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// getPermittedCaller returns the first caller who passes the operation's permission checks.
func (o operation) getPermittedCaller() caller {
	return caller(max(0, slices.IndexFunc(o.expectedStatuses[:], func(status int) bool { return status < 300 })))
}

// buildRequest returns a valid request on f's records, with a new clientId where the operation takes one.
func (o operation) buildRequest(f *fixture) request {
	call := o.build(f)
	call.operation = o
	if call.query == nil {
		call.query = url.Values{}
	}
	if schema := o.getBodySchema(); schema != nil && schema.Properties["clientId"] != nil {
		if call.body == nil {
			call.body = object{}
		}
		call.body["clientId"] = uuid.New()
	}
	return call
}

func (r request) getPath() string {
	path := pathParameterPattern.ReplaceAllLiteralString(r.operation.pathTemplate, url.PathEscape(fmt.Sprint(r.id)))
	return path + "?" + r.query.Encode()
}
