package serverprocess

import (
	"context"
	"net"
)

// FindUnusedAddress returns a loopback address without a listener, on a port that the operating system assigns.
func FindUnusedAddress(ctx context.Context) (string, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}
