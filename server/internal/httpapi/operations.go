package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"walkround/server/api"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxUploadBodyBytes is the 5 MB photo limit plus room for the other multipart fields.
	maxUploadBodyBytes = 5<<20 + 64<<10

	jsonReadTimeout   = 30 * time.Second
	uploadReadTimeout = 5 * time.Minute
)

// operation is what the middleware needs from one operation of the contract.
type operation struct {
	id         string
	isPublic   bool
	isUpload   bool
	parameters openapi3.Parameters
	// bodySchema is nil unless the operation takes a JSON body.
	bodySchema *openapi3.Schema
}

// operationIndex holds the operations by method and Gin route pattern, such as "GET /tasks/:id".
type operationIndex map[string]*operation

var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+toGinPattern.Replace(path)] = newOperation(definition)
		}
	}
	return operations, nil
})

func newOperation(definition *openapi3.Operation) *operation {
	result := &operation{
		id:         definition.OperationID,
		isPublic:   definition.Security != nil && len(*definition.Security) == 0,
		parameters: definition.Parameters,
	}
	if definition.RequestBody != nil {
		if content := definition.RequestBody.Value.Content[gin.MIMEJSON]; content != nil {
			result.bodySchema = content.Schema.Value
		} else {
			result.isUpload = true
		}
	}
	return result
}

func (index operationIndex) get(c *gin.Context) *operation {
	return index[c.Request.Method+" "+c.FullPath()]
}

// limitBody bounds the size of the request body and the time to read it.
func (index operationIndex) limitBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	maxBytes, readTimeout := int64(maxJSONBodyBytes), jsonReadTimeout
	if index.get(c).isUpload {
		maxBytes, readTimeout = maxUploadBodyBytes, uploadReadTimeout
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	// The call fails only on a closed connection, which the next read reports.
	_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(readTimeout))
}
