package httpapi

import (
	"context"
	"errors"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter/memorystore"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/config"
)

const (
	// requestTimeout is just under the app's own 10 s timeout.
	requestTimeout = 9 * time.Second

	maxBodyBytes       = 256 << 10
	maxImportBodyBytes = 2 << 20

	ipv6SubscriberPrefixBits = 64
)

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func limitBodySize(c *gin.Context) {
	var limit int64 = maxBodyBytes
	if strings.HasPrefix(c.FullPath(), "/imports") {
		limit = maxImportBodyBytes
	}
	if c.Request.ContentLength > limit {
		writeError(c, convertRequestError(&http.MaxBytesError{Limit: limit}))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)
}

// newRateLimiter limits requests per client address. Each route through which a guest
// can send mail or write rows has its own, lower, hourly limit.
func newRateLimiter(settings config.Server) (gin.HandlerFunc, error) {
	minuteStore, minuteErr := memorystore.New(&memorystore.Config{
		Tokens: settings.RateLimitPerMinute, Interval: time.Minute, SweepInterval: time.Minute, SweepMinTTL: 2 * time.Minute,
	})
	hourStore, hourErr := memorystore.New(&memorystore.Config{
		Tokens: settings.SignInRateLimitPerHour, Interval: time.Hour, SweepInterval: time.Hour, SweepMinTTL: 2 * time.Hour,
	})
	if err := errors.Join(minuteErr, hourErr); err != nil {
		return nil, err
	}

	return func(c *gin.Context) {
		store, key := minuteStore, getClientNetwork(c)
		if route := c.FullPath(); strings.HasPrefix(route, "/auth/") || route == "/feedback" {
			store, key = hourStore, key+route
		}
		_, _, resetUnixNano, isAllowed, err := store.Take(c.Request.Context(), key)
		if err != nil {
			writeError(c, err)
			return
		}
		if !isAllowed {
			retrySeconds := int(time.Until(time.Unix(0, int64(resetUnixNano))).Seconds()) + 1
			c.Header("Retry-After", strconv.Itoa(retrySeconds))
			writeError(c, apperror.New(apperror.RateLimited, "too many requests from this address: retry in %d s", retrySeconds))
		}
	}, nil
}

// getClientNetwork returns the IPv4 address, or the IPv6 prefix that one subscriber controls.
func getClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
