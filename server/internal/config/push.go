package config

import "github.com/caarlos0/env/v11"

// Push is the configuration that `dueout send-notifications` needs besides Database.
type Push struct {
	WebhookURL string `env:"PUSH_WEBHOOK_URL,notEmpty"`
}

// LoadPush reads and validates PUSH_WEBHOOK_URL.
func LoadPush() (Push, error) {
	push, err := env.ParseAs[Push]()
	if err != nil {
		return Push{}, err
	}
	return push, validateHTTPURL("PUSH_WEBHOOK_URL", push.WebhookURL)
}
