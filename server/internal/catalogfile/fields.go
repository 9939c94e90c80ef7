package catalogfile

import (
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"dueout.app/server/internal/model"
)

// MinDate is the earliest date that a DATE column supports.
const MinDate model.Date = "1000-01-01"

var (
	precisions = []model.Precision{model.PrecisionDay, model.PrecisionMonth, model.PrecisionYear, model.PrecisionUnknown}

	regionPattern     = regexp.MustCompile(`^[A-Z]{2}$`)
	externalIDPattern = regexp.MustCompile(`^[\w-]+$`)
	// URL parsers read a leading // or /\ as the start of a host name.
	rootRelativePattern = regexp.MustCompile(`^/[^/\\\s]`)
)

func newFieldError(field, value, expectation string) error {
	return fmt.Errorf("invalid %s %.80q: expected %s", field, value, expectation)
}

// trimText also removes the NUL padding of fixed-width exports.
func trimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) })
}

func normalizeText(field string, text *string, maxLength int) error {
	*text = trimText(*text)
	if utf8.RuneCountInString(*text) > maxLength {
		return newFieldError(field, *text, fmt.Sprintf("at most %d characters", maxLength))
	}
	return nil
}

func normalizeRequiredText(field string, text *string, maxLength int) error {
	if trimText(*text) == "" {
		return fmt.Errorf("missing %s", field)
	}
	return normalizeText(field, text, maxLength)
}

func normalizeID(field string, id *string) error {
	if err := normalizeRequiredText(field, id, MaxIDBytes); err != nil {
		return err
	}
	if len(*id) > MaxIDBytes || strings.ContainsFunc(*id, unicode.IsControl) {
		return newFieldError(field, *id, fmt.Sprintf("at most %d bytes and no control character", MaxIDBytes))
	}
	return nil
}

func normalizeExternalID(field string, id *string, maxLength int) error {
	if err := normalizeText(field, id, maxLength); err != nil {
		return err
	}
	if *id != "" && !externalIDPattern.MatchString(*id) {
		return newFieldError(field, *id, "letters, digits, _ or -")
	}
	return nil
}

func normalizeEnum[Enum ~string](field string, value *Enum, allowed []Enum) error {
	normalized := Enum(strings.ToLower(strings.TrimSpace(string(*value))))
	if normalized == "" {
		return fmt.Errorf("missing %s: expected one of %v", field, allowed)
	}
	if !slices.Contains(allowed, normalized) {
		return newFieldError(field, string(*value), fmt.Sprintf("one of %v", allowed))
	}
	*value = normalized
	return nil
}

func normalizeRegion(region *string) error {
	*region = strings.ToUpper(strings.TrimSpace(*region))
	if *region != "" && !regionPattern.MatchString(*region) {
		return newFieldError("region", *region, "an ISO 3166-1 alpha-2 code")
	}
	return nil
}

func validateRange[Number int | float32](field string, value *Number, maxValue Number) error {
	if value != nil && (*value < 0 || *value > maxValue) {
		return fmt.Errorf("invalid %s %v: expected 0 to %v", field, *value, maxValue)
	}
	return nil
}

func normalizeDate(field string, date *model.Date) error {
	*date = model.Date(strings.TrimSpace(string(*date)))
	if *date == "" {
		return nil
	}
	if _, err := time.Parse(time.DateOnly, string(*date)); err != nil {
		return newFieldError(field, string(*date), "YYYY-MM-DD")
	}
	if *date < MinDate {
		return newFieldError(field, string(*date), string(MinDate)+" or later")
	}
	return nil
}

func normalizePeriod(dateField string, date *model.Date, precisionField string, precision *model.Precision) error {
	if err := normalizeDate(dateField, date); err != nil {
		return err
	}
	if *precision == "" && *date == "" {
		*precision = model.PrecisionUnknown
	} else if *precision == "" {
		*precision = model.PrecisionDay
	}
	if err := normalizeEnum(precisionField, precision, precisions); err != nil {
		return err
	}
	switch {
	case *precision == model.PrecisionUnknown:
		*date = ""
	case *date == "":
		return fmt.Errorf("missing %s: required when %s is %q", dateField, precisionField, *precision)
	case *precision == model.PrecisionMonth:
		*date = (*date)[:len("YYYY-MM")] + "-01"
	case *precision == model.PrecisionYear:
		*date = (*date)[:len("YYYY")] + "-01-01"
	}
	return nil
}

func normalizeLinkURL(field string, address *string) error {
	if err := normalizeText(field, address, MaxURLLength); err != nil {
		return err
	}
	if *address != "" && !isHTTPSURL(*address) {
		return newFieldError(field, *address, "an https URL")
	}
	return nil
}

func normalizeImageURL(field string, address *string) error {
	if err := normalizeText(field, address, MaxURLLength); err != nil {
		return err
	}
	if *address != "" && !isHTTPSURL(*address) && !rootRelativePattern.MatchString(*address) {
		return newFieldError(field, *address, "an https URL or a root-relative path")
	}
	return nil
}

func isHTTPSURL(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && strings.HasPrefix(address, "https://") && parsed.Hostname() != ""
}

// normalizeList works on a copy, because the caller of NormalizeRecord shares the backing array.
func normalizeList[Element any](field string, list *[]Element, maxCount int, normalizeElement func(*Element) error) error {
	if len(*list) > maxCount {
		return fmt.Errorf("invalid %s: %d elements, expected at most %d", field, len(*list), maxCount)
	}
	*list = append([]Element(nil), *list...)
	for index := range *list {
		if err := normalizeElement(&(*list)[index]); err != nil {
			return fmt.Errorf("%s[%d]: %w", field, index, err)
		}
	}
	return nil
}
