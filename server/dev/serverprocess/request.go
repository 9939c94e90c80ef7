package serverprocess

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	vegeta "github.com/tsenart/vegeta/v12/lib"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

// httpClient accepts gzip and keeps parallel connections alive, as a phone's client does.
var httpClient = &http.Client{Timeout: 30 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 16}}

// Request is a call of the API. Token and Body are optional.
type Request struct {
	Method string
	Path   string
	Token  string
	Body   any
}

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	StatusCode int
	Body       string
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %s", e.StatusCode, e.Body)
}

// BuildFollowRequest returns the request that follows target now.
func BuildFollowRequest(token string, target follow.Target) Request {
	return Request{Method: http.MethodPost, Path: "/follows", Token: token, Body: openapi.FollowInput{
		TargetKind: target.Kind,
		TargetID:   target.ID,
		Category:   target.Category,
		State:      model.FollowStateActive,
		Notify:     true,
		UpdatedAt:  model.ReadSystemClock(),
	}}
}

// EncodeRequest returns request with the server's URL, its headers and its JSON body.
func (s *Server) EncodeRequest(request Request) (target vegeta.Target, err error) {
	target = vegeta.Target{Method: request.Method, URL: s.URL + request.Path, Header: http.Header{}}
	if request.Token != "" {
		target.Header.Set("Authorization", "Bearer "+request.Token)
	}
	if request.Body != nil {
		target.Header.Set("Content-Type", "application/json")
		target.Body, err = json.Marshal(request.Body)
	}
	return target, err
}

// SendRequest returns the response's body. The error wraps a StatusError when the status is not 2xx.
func (s *Server) SendRequest(ctx context.Context, request Request) ([]byte, error) {
	target, err := s.EncodeRequest(request)
	if err != nil {
		return nil, err
	}
	httpRequest, err := target.Request()
	if err != nil {
		return nil, err
	}
	response, err := httpClient.Do(httpRequest.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%s %s: %w", request.Method, request.Path, &StatusError{StatusCode: response.StatusCode, Body: string(body)})
	}
	return body, err
}

// FetchJSON is SendRequest with a decoded body.
func FetchJSON[Result any](ctx context.Context, server *Server, request Request) (Result, error) {
	var result Result
	body, err := server.SendRequest(ctx, request)
	if err == nil {
		err = json.Unmarshal(body, &result)
	}
	return result, err
}

// FetchFullSync returns the response to the first GET /sync of a device.
func (s *Server) FetchFullSync(ctx context.Context, token string) (openapi.SyncResult, error) {
	return FetchJSON[openapi.SyncResult](ctx, s, Request{Method: http.MethodGet, Path: "/sync", Token: token})
}
