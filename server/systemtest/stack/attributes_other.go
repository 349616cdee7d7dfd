//go:build !linux

package stack

import "syscall"

func newProcessAttributes(credential *syscall.Credential) *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Credential: credential}
}
