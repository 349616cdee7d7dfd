// Package contracttest holds the tests that cover every operation in openapi.yaml: who may call it,
// and how it treats bad input. A new operation fails them until it has a row in operations_test.go.
package contracttest
