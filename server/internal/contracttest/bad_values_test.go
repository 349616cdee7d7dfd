package contracttest

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

var (
	// longText exceeds every text limit, and fits in a request header.
	longText = strings.Repeat("x", 10_000)

	badTextsByFormat = map[string][]string{
		"uuid":      {"1", "not-a-uuid", uuid.Nil.String(), "' OR true --"},
		"date":      {"2027-02-30", "0000-01-01", "99999-01-01", "11/01/2027", "2027-01-11T00:00:00Z"},
		"date-time": {"2027-01-11", "2027-01-11T10:00:00", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2027-01-11T25:00:00Z"},
	}
	badNumbers = []string{"-1", "1.5", "2147483648", "9223372036854775808", "1e100", "1e999"}
	badCursors = []string{"!", encodeCursor("not JSON"), encodeCursor("[true]"), encodeCursor(`"text"`), encodeCursor(`{"id":"\u0000"}`)}

	badBodies = []string{
		"", "null", "[]", `"text"`, "{", "{}{}", "{}", strings.Repeat(`{"a":`, 20_000),
		`{"note":"` + "\xff" + `"}`, `{"note":"` + strings.Repeat("x", 1<<20) + `"}`,
	}
)

func encodeCursor(text string) string { return base64.RawURLEncoding.EncodeToString([]byte(text)) }

// resolveSchema unwraps the allOf that lets a reference have a description.
func resolveSchema(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 1 {
		return schema.AllOf[0].Value
	}
	return schema
}

func listBadParameterValues(parameter *openapi3.Parameter) []string {
	schema := parameter.Schema.Value
	values := slices.Concat([]string{"a\x00b", "a\xffb", longText}, badTextsByFormat[schema.Format])
	if schema.Type.Is(openapi3.TypeInteger) {
		values = slices.Concat(values, badNumbers, []string{"", "0"})
	}
	if parameter.Name == "cursor" {
		values = append(values, badCursors...)
	}
	return values
}

// listBadValues returns values that differ from validValue in one position, and that schema or a text limit rejects.
func listBadValues(schema *openapi3.Schema, validValue any) []any {
	var values []any
	if !schema.Nullable {
		values = append(values, nil)
	}
	schema = resolveSchema(schema)
	switch {
	case schema.Type.Is(openapi3.TypeString):
		values = append(values, 1, true, []any{"a"}, object{}, "a\x00b", json.RawMessage("\"a\xffb\""), longText)
		for _, text := range badTextsByFormat[schema.Format] {
			values = append(values, text)
		}
	case schema.Type.Is(openapi3.TypeInteger):
		values = append(values, "1", true)
		for _, number := range badNumbers {
			values = append(values, json.Number(number))
		}
	case schema.Type.Is(openapi3.TypeBoolean):
		values = append(values, "true", 1)
	case schema.Type.Is(openapi3.TypeArray):
		var validElement any
		if elements, isArray := validValue.([]any); isArray {
			validElement = elements[0]
		}
		values = append(values, "a", object{})
		for _, element := range listBadValues(schema.Items.Value, validElement) {
			values = append(values, []any{element})
		}
	default:
		values = append(values, "a", []any{})
		for _, badObject := range listBadObjects(schema, validValue.(object)) {
			values = append(values, badObject)
		}
	}
	return values
}

// listBadObjects returns copies of validObject that each lack a required property or have a bad one.
func listBadObjects(schema *openapi3.Schema, validObject object) []object {
	var objects []object
	for _, name := range schema.Required {
		incomplete := maps.Clone(validObject)
		delete(incomplete, name)
		objects = append(objects, incomplete)
	}
	for name, property := range schema.Properties {
		for _, value := range listBadValues(property.Value, validObject[name]) {
			modified := maps.Clone(validObject)
			modified[name] = value
			objects = append(objects, modified)
		}
	}
	return objects
}
