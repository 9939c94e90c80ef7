package auth

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

const (
	signInSubjectFormat = "%s is your Dueout sign-in code"
	signInBodyFormat    = `Your Dueout sign-in code is %s

Enter it in the app within %.0f minutes. It works once.
Don't share it: anyone who has it can sign in as you.

If you didn't ask for a code, you can ignore this email.
`
)

var defaultPortByScheme = map[string]int{"smtp": mail.DefaultPortTLS, "smtps": mail.DefaultPortSSL}

// SMTPSender is the production MailSender. It opens one connection for each message.
type SMTPSender struct {
	host           string
	port           int
	credentials    *url.Userinfo
	from           string
	hasImplicitTLS bool
	startTLSPolicy mail.TLSPolicy
	tlsConfig      *tls.Config
}

// NewSMTPSender returns a sender for smtpURL. smtps:// connects with TLS, and smtp:// requires
// STARTTLS unless the host is a loopback address.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	// The URL holds a password, so no error repeats it.
	parsed, err := url.Parse(smtpURL)
	if err != nil || defaultPortByScheme[parsed.Scheme] == 0 || parsed.Hostname() == "" {
		return nil, errors.New("invalid SMTP_URL: expected smtp[s]://user:password@host:port, with user and password percent-encoded")
	}
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("invalid MAIL_FROM %q: expected name@example.com or Name <name@example.com>", from)
	}
	sender := &SMTPSender{
		host:           parsed.Hostname(),
		port:           defaultPortByScheme[parsed.Scheme],
		credentials:    parsed.User,
		from:           from,
		hasImplicitTLS: parsed.Scheme == "smtps",
		startTLSPolicy: mail.TLSMandatory,
		tlsConfig:      &tls.Config{ServerName: parsed.Hostname()},
	}
	if parsed.Port() != "" {
		port, err := strconv.ParseUint(parsed.Port(), 10, 16)
		if err != nil || port == 0 {
			return nil, errors.New("invalid port in SMTP_URL: expected 1 to 65535")
		}
		sender.port = int(port)
	}
	if sender.host == "localhost" || net.ParseIP(sender.host).IsLoopback() {
		sender.startTLSPolicy = mail.NoTLS
	}
	return sender, nil
}

// SendSignInCode mails code to email.
func (s *SMTPSender) SendSignInCode(ctx context.Context, email, code string) error {
	message, err := s.buildMessage(email, code)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	client, err := s.createClient(ctx)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}

	err = client.DialAndSendWithContext(ctx, message)
	switch sendError, isSendError := errors.AsType[*mail.SendError](err); {
	case message.IsDelivered():
		// A failure to close the connection does not undo the delivery.
		return nil
	case ctx.Err() != nil:
		return fmt.Errorf("send mail: %w", ctx.Err())
	case isSendError:
		// The text of a SendError holds the recipient's address.
		return fmt.Errorf("send mail: %s: reply code %d %s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	default:
		return fmt.Errorf("send mail: %w", err)
	}
}

func (s *SMTPSender) buildMessage(email, code string) (*mail.Msg, error) {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if message.From(s.from) != nil || message.To(email) != nil {
		return nil, errors.New("build mail: invalid sender or recipient address")
	}
	message.Subject(fmt.Sprintf(signInSubjectFormat, code))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(signInBodyFormat, code, emailCodeLifetime.Minutes()))
	return message, nil
}

func (s *SMTPSender) createClient(ctx context.Context) (*mail.Client, error) {
	options := []mail.Option{
		mail.WithTLSPolicy(s.startTLSPolicy),
		mail.WithTLSConfig(s.tlsConfig),
		mail.WithDialContextFunc(func(context.Context, string, string) (net.Conn, error) { return s.openConnection(ctx) }),
	}
	if s.hasImplicitTLS {
		options = append(options, mail.WithSSL())
	}
	if s.credentials != nil {
		password, _ := s.credentials.Password()
		options = append(options,
			mail.WithOpportunisticSMTPAuth(mail.SMTPAuthPlain, mail.SMTPAuthLogin),
			mail.WithUsername(s.credentials.Username()),
			mail.WithPassword(password))
	}
	return mail.NewClient(s.host, options...)
}

// openConnection returns a connection that closes when ctx ends. go-mail applies a context to the dial only.
func (s *SMTPSender) openConnection(ctx context.Context) (net.Conn, error) {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(s.host, strconv.Itoa(s.port)))
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	if s.hasImplicitTLS {
		return tls.Client(connection, s.tlsConfig), nil
	}
	return connection, nil
}
