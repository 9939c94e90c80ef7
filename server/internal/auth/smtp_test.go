package auth

import (
	"bytes"
	"context"
	"crypto/tls"
	"io"
	netmail "net/mail"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"
)

const (
	testRecipient = "sam@example.com"
	testCode      = "012345"
)

func newTestSender(t *testing.T, smtpURL string) *SMTPSender {
	t.Helper()
	sender, err := NewSMTPSender(smtpURL, testMailFrom)
	require.NoError(t, err)
	return sender
}

func TestSMTPSenderDeliversCodeAsPlainText(t *testing.T) {
	server := startSMTPServer(t, noTLS)
	sender := newTestSender(t, "smtp://"+server.address)

	require.NoError(t, sender.SendSignInCode(t.Context(), testRecipient, testCode))

	received := <-server.messages
	require.Equal(t, "sign-in@example.com", received.from)
	require.Equal(t, []string{testRecipient}, received.recipients)
	message, err := netmail.ReadMessage(bytes.NewReader(received.content))
	require.NoError(t, err)
	require.Equal(t, "012345 is your Dueout sign-in code", message.Header.Get("Subject"))
	require.Equal(t, "text/plain; charset=UTF-8", message.Header.Get("Content-Type"))
	require.NotEmpty(t, message.Header.Get("Date"))
	require.NotEmpty(t, message.Header.Get("Message-ID"))
	body, err := io.ReadAll(message.Body)
	require.NoError(t, err)
	require.Contains(t, string(body), "Your Dueout sign-in code is 012345\r\n\r\nEnter it in the app within 10 minutes.")
}

func TestSMTPSenderAuthenticatesWithDecodedCredentials(t *testing.T) {
	server := startSMTPServer(t, noTLS)
	sender := newTestSender(t, "smtp://mailer%40example.com:p%2Fss@"+server.address)

	require.NoError(t, sender.SendSignInCode(t.Context(), testRecipient, testCode))

	received := <-server.messages
	require.Equal(t, "mailer@example.com", received.username)
	require.Equal(t, "p/ss", received.password)
}

func TestSMTPSenderEncryptsConnection(t *testing.T) {
	for scheme, mode := range map[string]tlsMode{"smtp": startTLS, "smtps": implicitTLS} {
		t.Run(scheme, func(t *testing.T) {
			server := startSMTPServer(t, mode)
			sender := newTestSender(t, scheme+"://user:password@"+server.address)
			sender.startTLSPolicy, sender.tlsConfig.RootCAs = mail.TLSMandatory, server.rootCAs

			require.NoError(t, sender.SendSignInCode(t.Context(), testRecipient, testCode))

			require.True(t, (<-server.messages).isEncrypted)
		})
	}
}

func TestSMTPSenderRejectsUntrustedCertificate(t *testing.T) {
	server := startSMTPServer(t, implicitTLS)
	sender := newTestSender(t, "smtps://"+server.address)

	err := sender.SendSignInCode(t.Context(), testRecipient, testCode)

	require.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestSMTPSenderSendsNothingWithoutMandatoryStartTLS(t *testing.T) {
	server := startSMTPServer(t, noTLS)
	sender := newTestSender(t, "smtp://"+server.address)
	sender.startTLSPolicy = mail.TLSMandatory

	err := sender.SendSignInCode(t.Context(), testRecipient, testCode)

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, server.messages)
}

func TestStartTLSIsMandatoryExceptOnLoopback(t *testing.T) {
	for host, expected := range map[string]mail.TLSPolicy{
		"mail.example.com":      mail.TLSMandatory,
		"localhost.example.com": mail.TLSMandatory,
		"192.0.2.1":             mail.TLSMandatory,
		"localhost":             mail.NoTLS,
		"127.0.0.1":             mail.NoTLS,
		"[::1]":                 mail.NoTLS,
	} {
		require.Equal(t, expected, newTestSender(t, "smtp://"+host).startTLSPolicy, host)
	}
}

func TestSMTPPortDefaultsByScheme(t *testing.T) {
	require.Equal(t, 587, newTestSender(t, "smtp://mail.example.com").port)
	require.Equal(t, 465, newTestSender(t, "smtps://mail.example.com").port)
}

func TestSMTPSenderStopsAtDeadlineWhenServerNeverAnswers(t *testing.T) {
	sender := newTestSender(t, "smtp://"+listenOnLoopback(t).Addr().String())
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	err := sender.SendSignInCode(ctx, testRecipient, testCode)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestSMTPSenderErrorHasReplyCodeAndNoAddress(t *testing.T) {
	sender := newTestSender(t, "smtp://"+startSMTPServer(t, noTLS).address)

	err := sender.SendSignInCode(t.Context(), unknownRecipient, testCode)

	require.ErrorContains(t, err, "550 5.1.1")
	require.NotContains(t, err.Error(), unknownRecipient)
}

func TestInvalidSMTPURLIsReportedWithoutPassword(t *testing.T) {
	for _, smtpURL := range []string{
		"mail.example.com:587",
		"https://user:secret@mail.example.com",
		"smtp://user:secret@",
		"smtp://user:secret@mail.example.com:70000",
		"smtp://user:secret%@mail.example.com",
	} {
		_, err := NewSMTPSender(smtpURL, testMailFrom)

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		require.NotContains(t, err.Error(), "secret")
	}
}

func TestInvalidMailFromIsReported(t *testing.T) {
	_, err := NewSMTPSender("smtp://mail.example.com", "Dueout")

	require.ErrorContains(t, err, `invalid MAIL_FROM "Dueout"`)
}
