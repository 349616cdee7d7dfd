// Package api holds the HTTP contract and the types and server interface generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml

// Document is the OpenAPI document.
//
//go:embed openapi.yaml
var Document []byte
