package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/apperror"
	"walkround/server/internal/input"
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(validateUUID),
		"date":      newTimeValidator(time.DateOnly),
		"date-time": newTimeValidator(time.RFC3339),
	}),
}

var fieldErrorBySchemaKeyword = map[string]api.FieldError{
	"required":  api.FieldErrorRequired,
	"maxLength": api.FieldErrorTooLong,
	"maxItems":  api.FieldErrorTooLong,
	"minimum":   api.FieldErrorOutOfRange,
	"maximum":   api.FieldErrorOutOfRange,
}

// validateRequest checks the parameters and JSON body against the contract, and names each bad field.
func (index operationIndex) validateRequest(c *gin.Context) {
	operation := index.get(c)
	var validator input.Validator
	for _, parameter := range operation.parameters {
		validateParameter(c, &validator, parameter.Value)
	}
	if operation.bodySchema != nil {
		body, err := readJSONBody(c.Request)
		if err != nil {
			writeError(c, err)
			return
		}
		validateValue(&validator, "", body, operation.bodySchema)
	}
	if err := validator.Err(); err != nil {
		writeError(c, err)
	}
}

func validateParameter(c *gin.Context, validator *input.Validator, parameter *openapi3.Parameter) {
	text, isPresent := c.GetQuery(parameter.Name)
	if parameter.In == openapi3.ParameterInPath {
		text, isPresent = c.Params.Get(parameter.Name)
	}
	if !isPresent {
		if parameter.Required {
			validator.Reject(parameter.Name, api.FieldErrorRequired)
		}
		return
	}
	var value any = text
	if number, err := strconv.Atoi(text); err == nil && parameter.Schema.Value.Type.Is(openapi3.TypeInteger) {
		value = float64(number)
	}
	validateValue(validator, parameter.Name, value, parameter.Schema.Value)
}

// validatedBody hands the decoded value to the generated code, which binds it instead of decoding again.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }

func readJSONBody(request *http.Request) (map[string]any, error) {
	data, err := io.ReadAll(request.Body)
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.New(api.ErrorCodeBodyTooLarge, "body exceeds %d bytes", sizeError.Limit)
	}
	if err != nil {
		// A 4xx would make the client mark its queued item as failed.
		return nil, apperror.Unavailable("request body", err)
	}
	var body map[string]any
	if !utf8.Valid(data) || json.Unmarshal(data, &body) != nil || body == nil {
		return nil, apperror.New(api.ErrorCodeInvalidInput, "body is not a JSON object in valid UTF-8")
	}
	request.Body = validatedBody{ReadCloser: io.NopCloser(bytes.NewReader(data)), value: body}
	return body, nil
}

func validateValue(validator *input.Validator, path string, value any, schema *openapi3.Schema) {
	rejectSchemaErrors(validator, path, schema.VisitJSON(value, schemaOptions...))
	rejectUnstorableText(validator, path, value)
}

func rejectSchemaErrors(validator *input.Validator, path string, err error) {
	switch typedError := err.(type) { //nolint:errorlint // Unwrapping would lose the outer error's JSON pointer.
	case nil:
	case openapi3.MultiError:
		for _, nestedError := range typedError {
			rejectSchemaErrors(validator, path, nestedError)
		}
	case *openapi3.SchemaError:
		reason, isKnown := fieldErrorBySchemaKeyword[typedError.SchemaField]
		if !isKnown {
			reason = api.FieldErrorInvalid
		}
		validator.Reject(joinPath(path, strings.Join(typedError.JSONPointer(), ".")), reason)
	default:
		validator.Reject(path, api.FieldErrorInvalid)
	}
}

// rejectUnstorableText rejects NUL and invalid UTF-8, which PostgreSQL cannot store as text.
func rejectUnstorableText(validator *input.Validator, path string, value any) {
	switch typedValue := value.(type) {
	case string:
		if !utf8.ValidString(typedValue) || strings.ContainsRune(typedValue, 0) {
			validator.Reject(path, api.FieldErrorInvalid)
		}
	case []any:
		for elementIndex, element := range typedValue {
			rejectUnstorableText(validator, joinPath(path, strconv.Itoa(elementIndex)), element)
		}
	case map[string]any:
		for key, member := range typedValue {
			rejectUnstorableText(validator, joinPath(path, key), member)
		}
	}
}

func joinPath(parent, child string) string {
	return strings.Trim(parent+"."+child, ".")
}

// validateUUID rejects the nil UUID too, because the server uses it to mean "no id".
func validateUUID(text string) error {
	id, err := uuid.Parse(text)
	if err != nil || id == uuid.Nil {
		return fmt.Errorf("%q is not a non-nil UUID", text)
	}
	return nil
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		instant, err := time.Parse(layout, text)
		if err != nil || instant.Year() < 1970 || instant.Year() > 2999 {
			return fmt.Errorf("%q is not in layout %s with a year from 1970 to 2999", text, layout)
		}
		return nil
	})
}
