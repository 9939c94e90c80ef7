package main

import (
	"cmp"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"

	"dueout.app/server/internal/config"
)

const (
	issuerPath = "/dev/issuer"
	// rateLimit is unreachable, because all end-to-end tests share one client address.
	rateLimit = 1_000_000_000
)

type environment struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"mysql://root@127.0.0.1:3306/dueout_dev"`
	HTTPAddress string `env:"HTTP_ADDR" envDefault:":8080"`
	PublicURL   string `env:"PUBLIC_URL"`
	// AppPort is the port of Expo's dev server, on the host of PublicURL.
	AppPort int `env:"APP_PORT" envDefault:"8081"`
}

func loadSettings() (config.Server, error) {
	variables, err := env.ParseAs[environment]()
	if err != nil {
		return config.Server{}, err
	}
	_, port, err := net.SplitHostPort(variables.HTTPAddress)
	if err != nil {
		return config.Server{}, fmt.Errorf("invalid HTTP_ADDR %q: expected host:port", variables.HTTPAddress)
	}
	publicURL := strings.TrimRight(cmp.Or(variables.PublicURL, "http://localhost:"+port), "/")
	parsedURL, err := url.Parse(publicURL)
	if err != nil || parsedURL.Hostname() == "" {
		return config.Server{}, fmt.Errorf("invalid PUBLIC_URL %q: expected an http or https URL", publicURL)
	}
	appAddress := net.JoinHostPort(parsedURL.Hostname(), strconv.Itoa(variables.AppPort))

	return config.Server{
		Database:               config.Database{DatabaseURL: variables.DatabaseURL},
		HTTPAddress:            variables.HTTPAddress,
		PublicURL:              publicURL,
		RateLimitPerMinute:     rateLimit,
		SignInRateLimitPerHour: rateLimit,
		OIDCProviders: []config.OIDCProvider{
			{ID: "test", Name: "Test Provider", IssuerURL: publicURL + issuerPath, ClientID: "dueout-dev"},
		},
		OIDCRedirectURIs: []string{"dueout://sign-in", "http://" + appAddress + "/sign-in", "exp://" + appAddress + "/--/sign-in"},
	}, nil
}
