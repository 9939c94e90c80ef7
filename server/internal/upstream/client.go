// Package upstream sends GET requests to an allowlist of origins, bounded in time, attempts and size.
package upstream

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/sethvargo/go-retry"
)

const (
	maxRetryCount    = 3
	maxRedirectCount = 5
	maxResponseBytes = 4 << 20
	jitterPercent    = 20
)

// ErrResponseTooLarge reports a body above the size limit.
var ErrResponseTooLarge = fmt.Errorf("the response body exceeds %d bytes", maxResponseBytes)

// Timing holds the durations of a Client.
type Timing struct {
	// AttemptTimeout covers one attempt with its redirects and body.
	AttemptTimeout time.Duration
	// RetryDelay precedes the first retry and doubles for each further one.
	RetryDelay time.Duration
}

// DefaultTiming spreads the retries over 7 s, which outlasts Deezer's quota window of 5 s.
var DefaultTiming = Timing{AttemptTimeout: 8 * time.Second, RetryDelay: time.Second}

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// Client is safe for concurrent use.
type Client struct {
	httpClient     *http.Client
	allowedOrigins []string
	retryDelay     time.Duration
}

// NewClient returns a Client that contacts only allowedOrigins, each given as scheme://host.
func NewClient(timing Timing, allowedOrigins ...string) *Client {
	client := &Client{allowedOrigins: allowedOrigins, retryDelay: timing.RetryDelay}
	client.httpClient = &http.Client{Timeout: timing.AttemptTimeout, CheckRedirect: client.checkRedirect}
	return client
}

// Get requests requestURL and returns the result of parseResponse. It retries after a network
// error, status 429 or 5xx, or a retry.RetryableError from parseResponse. A redirect that leaves
// the allowlist or exceeds the redirect limit is not followed: parseResponse receives it.
func Get[Result any](ctx context.Context, client *Client, requestURL string, parseResponse func(Response) (Result, error)) (Result, error) {
	backoff := retry.WithMaxRetries(maxRetryCount, retry.WithJitterPercent(jitterPercent, retry.NewExponential(client.retryDelay)))
	return retry.DoValue(ctx, backoff, func(ctx context.Context) (Result, error) {
		response, err := client.sendRequest(ctx, requestURL)
		if err != nil {
			var zero Result
			return zero, err
		}
		return parseResponse(response)
	})
}

func (c *Client) sendRequest(ctx context.Context, requestURL string) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, http.NoBody)
	if err != nil {
		return Response{}, redactURL(err)
	}
	if !c.isAllowed(request.URL) {
		return Response{}, fmt.Errorf("host %q is not on the allowlist", request.URL.Host)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, retry.RetryableError(redactURL(err))
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusTooManyRequests || response.StatusCode >= http.StatusInternalServerError {
		return Response{}, retry.RetryableError(fmt.Errorf("%s returned status %d", request.URL.Host, response.StatusCode))
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return Response{}, retry.RetryableError(fmt.Errorf("read the response body: %w", err))
	}
	if len(body) > maxResponseBytes {
		return Response{}, ErrResponseTooLarge
	}
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, nil
}

func (c *Client) checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > maxRedirectCount || !c.isAllowed(request.URL) {
		return http.ErrUseLastResponse
	}
	return nil
}

func (c *Client) isAllowed(target *url.URL) bool {
	return slices.Contains(c.allowedOrigins, target.Scheme+"://"+target.Host)
}

// redactURL keeps the request URL, which identifies a user's profile or playlist, out of logs.
func redactURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
