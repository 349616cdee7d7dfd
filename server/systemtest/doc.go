// Package systemtest tests the production binary against real services. The tests need the
// programs that package stack names, rclone and docker-compose:
//
//	go test -tags systemtest ./systemtest
package systemtest
