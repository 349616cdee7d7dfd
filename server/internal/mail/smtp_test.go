package mail_test

import (
	"bytes"
	"mime"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkround/server/internal/mail"
)

const refusedRecipient = "refused@example.com"

// startSMTPServer accepts one unencrypted connection, and returns a sender for it and the received message.
func startSMTPServer(t *testing.T, security mail.Security) (mail.SMTPSender, chan []byte) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	messages := make(chan []byte, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), messages)
		}
	}()
	return mail.SMTPSender{Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "Walkround <noreply@example.com>",
	}}, messages
}

func serveSMTP(connection *textproto.Conn, messages chan<- []byte) {
	defer func() { _ = connection.Close() }()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		reply = "250 ok"
		switch {
		case err != nil:
			return
		case strings.Contains(command, refusedRecipient):
			reply = "550 no mailbox " + refusedRecipient
		case command == "QUIT":
			reply = "221 closing"
		case command == "DATA":
			_ = connection.PrintfLine("354 send the message")
			message, _ := connection.ReadDotBytes()
			messages <- message
		}
	}
}

func TestSendKeepsLineBreaksOutOfHeaders(t *testing.T) {
	sender, messages := startSMTPServer(t, mail.SecurityNone)

	err := sender.Send(t.Context(), mail.Message{To: "asha@example.com", Subject: "Café\r\nBcc: other@example.com", Body: "Hello"})

	require.NoError(t, err)
	message, err := netmail.ReadMessage(bytes.NewReader(<-messages))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, "Café Bcc: other@example.com", subject)
	assert.Empty(t, message.Header.Get("Bcc"))
}

func TestSendRejectsRecipientWithLineBreak(t *testing.T) {
	sender, _ := startSMTPServer(t, mail.SecurityNone)

	err := sender.Send(t.Context(), mail.Message{To: "asha@example.com\r\nBcc: other@example.com"})

	assert.EqualError(t, err, "recipient is not one valid address")
}

func TestSendRefusesServerWithoutSTARTTLS(t *testing.T) {
	sender, messages := startSMTPServer(t, mail.SecuritySTARTTLS)

	err := sender.Send(t.Context(), mail.Message{To: "asha@example.com", Body: "Hello"})

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, messages)
}

func TestSendErrorHoldsStatusWithoutRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t, mail.SecurityNone)

	err := sender.Send(t.Context(), mail.Message{To: refusedRecipient, Body: "Hello"})

	require.ErrorContains(t, err, "SMTP status 550")
	assert.NotContains(t, err.Error(), refusedRecipient)
}
