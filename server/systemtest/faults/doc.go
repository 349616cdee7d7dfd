// Package faults sends field writes to two instances of the production binary while replies are
// lost and each process is restarted. Run it with npm run test:faults.
package faults
