package model

import "time"

// EmailCode is a sign-in code. Its row outlives the code, to count toward the address's daily limit.
type EmailCode struct {
	Email string `gorm:"primaryKey"`
	// QuotaIndex is below the daily limit, so the primary key enforces that limit.
	QuotaIndex int `gorm:"primaryKey;autoIncrement:false"`
	CodeHash   []byte
	// IsActive is true from the delivery of the code until its use or the delivery of the next one.
	IsActive     bool
	AttemptCount int
	CreatedAt    time.Time
}
