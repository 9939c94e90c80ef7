package model

import "time"

// TargetKind tells whether a follow points at a title or a person.
type TargetKind string

// The target kinds.
const (
	TargetKindItem   TargetKind = "item"
	TargetKindPerson TargetKind = "person"
)

// Category is the group that a follow counts toward.
type Category string

// The categories.
const (
	CategoryMovie Category = "movie"
	CategoryTV    Category = "tv"
	CategoryMusic Category = "music"
	CategoryGame  Category = "game"
	CategoryBook  Category = "book"
)

// FollowState tells whether a follow yields releases. Only an active one does.
type FollowState string

// The follow states.
const (
	FollowStateActive    FollowState = "active"
	FollowStateCompleted FollowState = "completed"
	FollowStateHidden    FollowState = "hidden"
)

// Origin tells how a follow was created.
type Origin string

// The origins.
const (
	OriginManual         Origin = "manual"
	OriginImportLibrary  Origin = "import_library"
	OriginImportPlaylist Origin = "import_playlist"
	OriginImportWishlist Origin = "import_wishlist"
)

// Follow is a user's subscription to a title or a person.
type Follow struct {
	UserID     string `gorm:"primaryKey"`
	ID         string `gorm:"primaryKey"`
	TargetKind TargetKind
	TargetID   string
	Category   Category
	State      FollowState
	Origin     Origin
	Notify     bool
	// Revision is the user's FollowRevision at the last change.
	Revision  int64
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	// DeletedAt is not a gorm.DeletedAt, which would hide deletions from sync.
	DeletedAt *time.Time
}

// IsLive reports whether the follow exists and is not deleted, whatever its state.
func (f Follow) IsLive() bool {
	return f.ID != "" && f.DeletedAt == nil
}
