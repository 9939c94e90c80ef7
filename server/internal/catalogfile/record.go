// Package catalogfile defines and reads the catalog's JSON Lines format.
package catalogfile

import "dueout.app/server/internal/model"

// Record is one line of a catalog file: a title, or a person when Type is model.EntryTypePerson.
type Record struct {
	ID         string          `json:"id"`
	Type       model.EntryType `json:"type"`
	Popularity float32         `json:"popularity,omitempty"`

	Name     string     `json:"name,omitempty"`
	Role     model.Role `json:"role,omitempty"`
	ImageURL string     `json:"imageUrl,omitempty"`

	Title                string            `json:"title,omitempty"`
	ReleaseDate          model.Date        `json:"releaseDate,omitempty"`
	ReleaseDatePrecision model.Precision   `json:"releaseDatePrecision,omitempty"`
	PosterURL            string            `json:"posterUrl,omitempty"`
	Overview             string            `json:"overview,omitempty"`
	ExternalIDs          model.ExternalIDs `json:"externalIds,omitzero"`
	Credits              []Credit          `json:"credits,omitempty"`
	Releases             []Release         `json:"releases,omitempty"`
	Providers            []Provider        `json:"providers,omitempty"`
}

// Credit names a person who worked on a title.
type Credit struct {
	PersonID string     `json:"personId"`
	Role     model.Role `json:"role"`
}

// Release is one date of a title. With a Region, it overrides the default date there.
type Release struct {
	Kind         model.ReleaseKind `json:"kind"`
	Date         model.Date        `json:"date,omitempty"`
	Precision    model.Precision   `json:"precision,omitempty"`
	Region       string            `json:"region,omitempty"`
	Season       *int              `json:"season,omitempty"`
	Episode      *int              `json:"episode,omitempty"`
	Title        string            `json:"title,omitempty"`
	PreviousDate model.Date        `json:"previousDate,omitempty"`
}

// Provider is a streaming service that carries a title in a region.
type Provider struct {
	Region string      `json:"region"`
	Name   string      `json:"name"`
	Offer  model.Offer `json:"offer"`
	URL    string      `json:"url,omitempty"`
}
