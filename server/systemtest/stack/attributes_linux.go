package stack

import "syscall"

// newProcessAttributes makes a process end with its parent, which a test timeout ends without cleanup.
func newProcessAttributes(credential *syscall.Credential) *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Credential: credential, Pdeathsig: syscall.SIGKILL}
}
