// Package deezer reads public endpoints.
package deezer

// Client calls the public endpoints.
type Client struct{}

// NewClient returns the production client.
func NewClient() *Client { return &Client{} }
