package deezer

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"testing"
)

// TestMain restricts connections to loopback. The short link tests redirect to www.deezer.com,
// which a defect in the allowlist would otherwise contact.
func TestMain(m *testing.M) {
	http.DefaultTransport = &http.Transport{DialContext: dialLoopback}
	m.Run()
}

func dialLoopback(ctx context.Context, network, address string) (net.Conn, error) {
	if parsed, err := netip.ParseAddrPort(address); err != nil || !parsed.Addr().IsLoopback() {
		return nil, fmt.Errorf("address %s is not on loopback", address)
	}
	return new(net.Dialer).DialContext(ctx, network, address)
}
