package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 20 * time.Second

// Security is how a connection to the SMTP server is encrypted.
type Security string

// Values of Security.
const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// SMTPConfig locates an SMTP server. An empty Username turns authentication off.
type SMTPConfig struct {
	Host     string
	Port     int
	Security Security
	Username string
	Password string
	From     string
}

// SMTPSender delivers each message on a connection of its own.
type SMTPSender struct {
	Config SMTPConfig
}

// Send implements Sender. Its error does not contain the recipient, so it can be logged.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.Config.From); err != nil {
		return fmt.Errorf("set sender %q: %w", s.Config.From, err)
	}
	if err := email.To(message.To); err != nil {
		return errors.New("recipient is not one valid address")
	}
	email.Subject(strings.Join(strings.Fields(message.Subject), " "))
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Config.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, email)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("send mail through %s: %s: SMTP status %d", s.Config.Host, sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail through %s: %w", s.Config.Host, err)
	}
	return nil
}

func (s SMTPSender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Config.Port), gomail.WithTimeout(smtpTimeout)}
	switch s.Config.Security {
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.Config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Config.Username),
			gomail.WithPassword(s.Config.Password),
		)
	}
	return options
}
