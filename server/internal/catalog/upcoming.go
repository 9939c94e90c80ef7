package catalog

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

const (
	maxUpcomingCount        = 60
	maxUpcomingCountPerType = 12
	nearReleaseDayCount     = 90

	// A title has one candidate row for each date, so a page holds more rows than the titles needed.
	candidateRowsPerTitle = 4
	maxCandidateRowCount  = 20_000
)

// UpcomingRequest selects the titles of ListUpcoming. Every field is optional.
type UpcomingRequest struct {
	Type   model.EntryType
	Region string
	From   model.Date
}

// ListUpcoming returns popular titles with their next release, soonest first, or for
// model.EntryTypePerson the people credited on them.
func (s *Service) ListUpcoming(ctx context.Context, request UpcomingRequest) ([]Summary, error) {
	db := s.db.WithContext(ctx)
	today := model.NewDate(s.now())
	request.From = cmp.Or(request.From, today)
	// The request validator checks only the digits of a date, so February 31 reaches this point.
	if model.NewDate(request.From.Time()) != request.From {
		return nil, apperror.New(apperror.InvalidRequest, "invalid from %q: expected an existing date as YYYY-MM-DD", request.From)
	}
	// The bounds keep the date arithmetic inside the range of a DATE column.
	request.From = min(max(request.From, today.AddDays(-historyDayCount)), model.MaxDate.AddDays(-nearReleaseDayCount))
	releases, err := selectUpcomingReleases(db, request)
	if err != nil {
		return nil, fmt.Errorf("select upcoming releases: %w", err)
	}
	itemIDs := sliceutil.Map(releases, getReleaseItemID)
	if request.Type == model.EntryTypePerson {
		return listCreditedPeople(db, itemIDs)
	}

	summaries, err := s.ListSummaries(ctx, itemIDs)
	releaseByItemID := sliceutil.IndexBy(releases, getReleaseItemID)
	for index, summary := range summaries {
		next := releaseByItemID[summary.ID]
		summaries[index].ReleaseDate, summaries[index].ReleaseDatePrecision = next.Date, next.DatePrecision
	}
	return summaries, err
}

// selectUpcomingReleases returns the next release of each selected title, soonest first.
func selectUpcomingReleases(db *gorm.DB, request UpcomingRequest) ([]model.Release, error) {
	mediaTypes, limit := model.MediaTypes, maxUpcomingCountPerType
	if mediaType := model.MediaType(request.Type); slices.Contains(mediaTypes, mediaType) {
		mediaTypes, limit = []model.MediaType{mediaType}, maxUpcomingCount
	}
	releasesByType := make([][]model.Release, len(mediaTypes))
	var group errgroup.Group
	for index, mediaType := range mediaTypes {
		group.Go(func() (err error) {
			selection := upcomingSelection{db: db, request: request, mediaType: mediaType, limit: limit}
			releasesByType[index], err = selection.selectReleases()
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.SortedStableFunc(slices.Values(slices.Concat(releasesByType...)), comparePeriodEnds), nil
}

// upcomingSelection picks the titles of one media type.
type upcomingSelection struct {
	db        *gorm.DB
	request   UpcomingRequest
	mediaType model.MediaType
	limit     int

	// nextReleaseByItemID has a zero value for a title without a dated next release in the region.
	nextReleaseByItemID map[string]model.Release
	selected            []model.Release
}

// selectReleases takes near exact dates, then far exact dates, then imprecise dates.
func (s *upcomingSelection) selectReleases() ([]model.Release, error) {
	s.nextReleaseByItemID = map[string]model.Release{}
	from, lastNearDate := s.request.From, s.request.From.AddDays(nearReleaseDayCount)
	for _, condition := range []clause.Expr{
		gorm.Expr("is_exact = TRUE AND period_end BETWEEN ? AND ?", from, lastNearDate),
		gorm.Expr("is_exact = TRUE AND period_end > ?", lastNearDate),
		gorm.Expr("is_exact = FALSE AND period_end >= ?", from),
	} {
		if err := s.addTitles(condition); err != nil {
			return nil, err
		}
	}
	return s.selected, nil
}

// addTitles selects the titles whose next release meets condition, by popularity and then by date.
func (s *upcomingSelection) addTitles(condition clause.Expr) error {
	for offset := 0; offset < maxCandidateRowCount && len(s.selected) < s.limit; {
		pageSize := max(offset, s.limit*candidateRowsPerTitle)
		var candidates []upcomingRelease
		err := s.db.Where("type = ?", s.mediaType).Where(condition).
			Order("popularity DESC, period_end, media_item_id").Offset(offset).Limit(pageSize).Find(&candidates).Error
		if err != nil {
			return err
		}
		if err := s.loadNextReleases(candidates); err != nil {
			return err
		}
		for _, candidate := range candidates {
			next := s.nextReleaseByItemID[candidate.MediaItemID]
			if len(s.selected) < s.limit && candidate.describesRelease(next) {
				s.selected = append(s.selected, next)
			}
		}
		if len(candidates) < pageSize {
			break
		}
		offset += pageSize
	}
	return nil
}

func (s *upcomingSelection) loadNextReleases(candidates []upcomingRelease) error {
	var itemIDs []string
	for _, candidate := range candidates {
		if _, isLoaded := s.nextReleaseByItemID[candidate.MediaItemID]; !isLoaded {
			s.nextReleaseByItemID[candidate.MediaItemID] = model.Release{}
			itemIDs = append(itemIDs, candidate.MediaItemID)
		}
	}
	releasesByItemID, err := loadReleases(s.db, itemIDs, s.request.Region, s.request.From)
	for itemID, releases := range releasesByItemID {
		releases = slices.DeleteFunc(releases, func(release model.Release) bool { return release.GetPeriodEnd() < s.request.From })
		if len(releases) > 0 {
			s.nextReleaseByItemID[itemID] = slices.MinFunc(releases, comparePeriodEnds)
		}
	}
	return err
}

// listCreditedPeople takes the first credit of every title before any second credit,
// so that one large cast does not fill the list.
func listCreditedPeople(db *gorm.DB, itemIDs []string) ([]Summary, error) {
	creditsByItemID, err := loadCredits(db, itemIDs)
	if err != nil {
		return nil, fmt.Errorf("load the credits of upcoming titles: %w", err)
	}
	var people []Summary
	for position := range maxListedCreditCount {
		for _, itemID := range itemIDs {
			if position >= len(creditsByItemID[itemID]) {
				continue
			}
			credit := creditsByItemID[itemID][position]
			person := Summary{ID: credit.PersonID, Type: model.EntryTypePerson, Title: credit.Name, PosterURL: credit.ImageURL, Role: credit.PrimaryRole}
			if len(people) < maxUpcomingCount && !slices.Contains(people, person) {
				people = append(people, person)
			}
		}
	}
	return people, nil
}
