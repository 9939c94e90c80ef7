package model

import "time"

// MaxImportEntryCount limits the names, tracks or games of one import.
const MaxImportEntryCount = 10_000

// ImportKind is the source of an import.
type ImportKind string

// The import kinds.
const (
	ImportKindLibrary  ImportKind = "library"
	ImportKindPlaylist ImportKind = "playlist"
	ImportKindWishlist ImportKind = "wishlist"
)

// ImportStatus is the stage of an import job.
type ImportStatus string

// The import statuses.
const (
	ImportStatusPending ImportStatus = "pending"
	ImportStatusRunning ImportStatus = "running"
	ImportStatusDone    ImportStatus = "done"
	ImportStatusFailed  ImportStatus = "failed"
)

// CandidateStatus tells how an imported entry relates to the catalog and the user's follows.
type CandidateStatus string

// The candidate statuses, as described in the CandidateStatus schema of openapi.yaml.
const (
	CandidateStatusNew        CandidateStatus = "new"
	CandidateStatusFollowed   CandidateStatus = "followed"
	CandidateStatusUnfollowed CandidateStatus = "unfollowed"
	CandidateStatusDeclined   CandidateStatus = "declined"
	CandidateStatusAmbiguous  CandidateStatus = "ambiguous"
	CandidateStatusUnmatched  CandidateStatus = "unmatched"
)

// ImportInput is what the user submitted. The job's kind determines which field applies.
type ImportInput struct {
	ArtistNames []string `json:"artistNames,omitempty"`
	PlaylistURL string   `json:"playlistUrl,omitempty"`
	ProfileID   string   `json:"profileId,omitempty"`
}

// ImportCandidate is an artist name or a wishlist game with its matches in the catalog.
type ImportCandidate struct {
	Name       string          `json:"name"`
	SteamAppID string          `json:"steamAppId,omitempty"`
	Status     CandidateStatus `json:"status"`
	Matches    []ImportMatch   `json:"matches,omitempty"`
}

// ImportMatch is a musician or a game of the catalog.
type ImportMatch struct {
	ID       string `json:"id"`
	Title    string `json:"title"`
	ImageURL string `json:"imageUrl,omitempty"`
	// WorkTitle is a musician's next work, or the best-known one when ReleaseDate is empty.
	WorkTitle            string    `json:"workTitle,omitempty"`
	ReleaseDate          Date      `json:"releaseDate,omitempty"`
	ReleaseDatePrecision Precision `json:"releaseDatePrecision,omitempty"`
}

// ImportJob is one run of an import.
type ImportJob struct {
	ID     string
	UserID string
	Kind   ImportKind
	// IsDailySync marks a wishlist job that follows the never-offered games without a selection.
	IsDailySync bool
	Status      ImportStatus
	// Input is cleared when the job ends.
	Input      ImportInput       `gorm:"serializer:json"`
	Candidates []ImportCandidate `gorm:"serializer:json"`
	// SelectedIDs are the target ids of every selection so far, so that a replay writes no follow.
	SelectedIDs []string `gorm:"column:selected_ids;serializer:json"`
	Found       int
	Added       int
	Skipped     int
	// Error is the apperror.Code of a failed job.
	Error     string
	CreatedAt time.Time
	// LeaseExpiresAt is when a running job counts as interrupted, unless its worker renews the lease.
	LeaseExpiresAt *time.Time
}

// Wishlist is a user's saved store profile with its sync state.
type Wishlist struct {
	UserID string `gorm:"primaryKey"`
	// SteamID is empty, and SyncedAt and NextSyncAt are nil, until a profile has been read.
	SteamID            string
	IsDailySyncEnabled bool
	GameCount          int
	SyncedAt           *time.Time
	NextSyncAt         *time.Time
}

// OfferedGame is a catalog game that a wishlist job has listed. The daily sync skips it.
type OfferedGame struct {
	UserID     string `gorm:"primaryKey"`
	SteamAppID string `gorm:"primaryKey"`
	// IsDeclined is set when the user submits a selection without the game.
	IsDeclined bool
}
