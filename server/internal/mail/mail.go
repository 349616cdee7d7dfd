// Package mail sends plain-text email.
package mail

import "context"

// Message is one email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
