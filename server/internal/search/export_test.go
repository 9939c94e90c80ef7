package search

import "testing"

// UseSmallBuckets lets a catalog of a few dozen entries fill every bucket.
func UseSmallBuckets(t *testing.T) {
	original := bucketStartRanks
	bucketStartRanks = []int{0, 5, 30}
	t.Cleanup(func() { bucketStartRanks = original })
}

// SetMaxScannedTermCount lets a small catalog reach the scan limit.
func SetMaxScannedTermCount(t *testing.T, termCount int) {
	original := maxScannedTermCount
	maxScannedTermCount = termCount
	t.Cleanup(func() { maxScannedTermCount = original })
}
