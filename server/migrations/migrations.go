// Package migrations embeds the numbered SQL files that define the schema.
package migrations

import "embed"

// Files holds the migrations. They run once each, in file name order.
//
//go:embed *.sql
var Files embed.FS
