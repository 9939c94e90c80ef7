package model

// ImportKind is the source of an import.
type ImportKind string

// ImportStatus is the stage of an import job.
type ImportStatus string

// CandidateStatus tells how an imported entry relates to the catalog and the user's follows.
type CandidateStatus string
