package serverprocess

import (
	"context"
	"fmt"
	"net"
	"os"
	"sync/atomic"
)

// These ports are below the ephemeral range, so no outgoing connection takes one while it is unbound.
const (
	firstPort = 18100
	portCount = 100
)

var attemptCount atomic.Int64

// FindUnusedAddress returns a loopback address without a listener. Consecutive calls return different ports.
func FindUnusedAddress(ctx context.Context) (string, error) {
	for range portCount {
		// The process id separates concurrent runs.
		port := firstPort + (os.Getpid()+int(attemptCount.Add(1)))%portCount
		if listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf("127.0.0.1:%d", port)); err == nil {
			return listener.Addr().String(), listener.Close()
		}
	}
	return "", fmt.Errorf("no unused port from %d to %d", firstPort, firstPort+portCount-1)
}
