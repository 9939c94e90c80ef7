// Package steam reads public endpoints.
package steam

// Client calls the public endpoints.
type Client struct{}

// NewClient returns the production client.
func NewClient() *Client { return &Client{} }
