package model

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date as YYYY-MM-DD, never an instant. The empty Date is NULL.
// String comparison orders dates.
type Date string

// MaxDate is the latest date that a DATE column holds.
const MaxDate Date = "9999-12-31"

// NewDate returns the date of instant in the location of instant.
func NewDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// Time returns midnight UTC of the date, or the zero time for an empty date.
func (d Date) Time() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.Time().AddDate(0, 0, dayCount))
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	switch value := value.(type) {
	case nil:
		*d = ""
	case time.Time:
		*d = NewDate(value)
	default:
		return fmt.Errorf("cannot scan %T into model.Date", value)
	}
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	if d == "" {
		return nil, nil
	}
	return string(d), nil
}

// Precision tells which parts of a Date are known.
// A month or year date is stored as the first day of its period.
type Precision string

// The precisions.
const (
	PrecisionDay     Precision = "day"
	PrecisionMonth   Precision = "month"
	PrecisionYear    Precision = "year"
	PrecisionUnknown Precision = "unknown"
)
