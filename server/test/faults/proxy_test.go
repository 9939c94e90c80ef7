package faults_test

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/serverprocess"
	"dueout.app/server/internal/testdb"
)

// databaseProxy forwards TCP connections from a loopback address to the test database.
type databaseProxy struct {
	t             *testing.T
	databaseURL   *url.URL
	targetAddress string
	cancel        context.CancelFunc
	listener      net.Listener
	goroutines    sync.WaitGroup
}

func startDatabaseProxy(t *testing.T) *databaseProxy {
	t.Helper()
	databaseURL, err := url.Parse(testdb.GetURL())
	require.NoError(t, err)
	targetAddress := net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "3306"))
	databaseURL.Host, err = serverprocess.FindUnusedAddress(t.Context())
	require.NoError(t, err)

	proxy := &databaseProxy{t: t, databaseURL: databaseURL, targetAddress: targetAddress}
	proxy.startForwarding()
	t.Cleanup(proxy.stopForwarding)
	return proxy
}

func (p *databaseProxy) startForwarding() {
	p.t.Helper()
	listener, err := new(net.ListenConfig).Listen(p.t.Context(), "tcp", p.databaseURL.Host)
	require.NoError(p.t, err)
	ctx, cancel := context.WithCancel(p.t.Context())
	p.listener, p.cancel = listener, cancel
	p.goroutines.Go(func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			p.goroutines.Go(func() { p.forwardConnection(ctx, client) })
		}
	})
}

// stopForwarding closes the listener and every connection.
func (p *databaseProxy) stopForwarding() {
	p.listener.Close()
	p.cancel()
	p.goroutines.Wait()
}

func (p *databaseProxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	target, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()

	ctx, cancel := context.WithCancel(ctx)
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyStream(target, client)
	go copyStream(client, target)
	<-ctx.Done()
}
