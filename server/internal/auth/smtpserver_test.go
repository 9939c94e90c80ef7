package auth

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	testMailFrom     = "Dueout <sign-in@example.com>"
	unknownRecipient = "unknown@example.com"
)

type receivedMail struct {
	username, password string
	from               string
	recipients         []string
	content            []byte
	isEncrypted        bool
}

// testSMTPServer is an in-process mail server with a self-signed certificate.
type testSMTPServer struct {
	address  string
	rootCAs  *x509.CertPool
	messages chan receivedMail
}

type tlsMode int

const (
	noTLS tlsMode = iota
	startTLS
	implicitTLS
)

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func startSMTPServer(t *testing.T, mode tlsMode) *testSMTPServer {
	t.Helper()
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener := listenOnLoopback(t)
	backend := &testSMTPServer{address: listener.Addr().String(), rootCAs: x509.NewCertPool(), messages: make(chan receivedMail, 1)}
	backend.rootCAs.AddCert(certificateSource.Certificate())
	server := smtp.NewServer(backend)
	server.AllowInsecureAuth = true
	server.ErrorLog = log.New(io.Discard, "", 0)
	switch mode {
	case startTLS:
		server.TLSConfig = tlsConfig
	case implicitTLS:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return backend
}

func (s *testSMTPServer) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	return &smtpSession{connection: connection, messages: s.messages}, nil
}

type smtpSession struct {
	connection *smtp.Conn
	messages   chan<- receivedMail
	message    receivedMail
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.message.username, s.message.password = username, password
		return nil
	}), nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	s.message.from = from
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: recipient + " does not exist"}
	}
	s.message.recipients = append(s.message.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(content io.Reader) (err error) {
	s.message.content, err = io.ReadAll(content)
	_, s.message.isEncrypted = s.connection.TLSConnectionState()
	s.messages <- s.message
	return err
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
