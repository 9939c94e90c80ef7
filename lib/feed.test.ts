import { range } from 'es-toolkit';

import { buildCatalog, buildEpisode, buildItem, buildItemFollow } from '@/test/builders';

import { addCalendarDays } from './dates';
import { buildRecentSections, buildUpcomingSections } from './feed';
import { listFollowedReleases } from './followedReleases';

const today = '2027-01-08';

function listReleases(items) {
  const follows = items.map((item) => buildItemFollow(item));
  return listFollowedReleases(follows, buildCatalog(items));
}

function listMovieReleases(dates) {
  return listReleases(dates.map((releaseDate) => buildItem({ releaseDate })));
}

function buildWeeklyShow(firstDate, episodeCount) {
  const releases = range(episodeCount).map((index) =>
    buildEpisode(1, index + 1, addCalendarDays(firstDate, index * 7)),
  );
  return buildItem({ type: 'tv', releases });
}

function listSectionDates(sections) {
  return sections.map(({ period, releases }) => [
    period,
    ...releases.map((row) => row.release.date),
  ]);
}

describe('Upcoming', () => {
  it('groups releases by today, tomorrow, the next 7 days and month', () => {
    const dates = ['01-07', '01-08', '01-09', '01-10', '01-15', '01-16', '02-01'];
    const releases = listMovieReleases(dates.map((date) => `2027-${date}`).reverse());

    expect(listSectionDates(buildUpcomingSections(releases, today))).toEqual([
      ['today', '2027-01-08'],
      ['tomorrow', '2027-01-09'],
      ['nextWeek', '2027-01-10', '2027-01-15'],
      ['month', '2027-01-16'],
      ['month', '2027-02-01'],
    ]);
  });

  it.each([
    ['2027-06-30', ['later', '2027-06-01', '2027-01-01', undefined]],
    ['2027-07-01', ['later', '2027-01-01', undefined]],
    ['2028-01-01', ['later', undefined]],
  ])('on %s, keeps unfinished periods under Coming later, undated last', (date, expected) => {
    const releases = listReleases([
      buildItem(),
      buildItem({ releaseDate: '2027-01-01', releaseDatePrecision: 'year' }),
      buildItem({ releaseDate: '2027-06-01', releaseDatePrecision: 'month' }),
    ]);

    expect(listSectionDates(buildUpcomingSections(releases, date))).toEqual([expected]);
  });

  it("shows a show's next date and counts its later dates", () => {
    const releases = listReleases([buildWeeklyShow('2027-01-10', 6)]);

    const rows = buildUpcomingSections(releases, today).flatMap((section) => section.releases);

    expect(rows).toMatchObject([{ release: { date: '2027-01-10' }, laterDateCount: 5 }]);
  });

  it('also shows the next date of a show that has an episode today', () => {
    const releases = listReleases([buildWeeklyShow(today, 3)]);

    expect(listSectionDates(buildUpcomingSections(releases, today))).toEqual([
      ['today', today],
      ['nextWeek', '2027-01-15'],
    ]);
  });
});

describe('Recent', () => {
  it('covers the 30 days before today, latest first', () => {
    const dates = [-31, -30, -8, -7, -2, -1, 0].map((dayCount) => addCalendarDays(today, dayCount));

    expect(listSectionDates(buildRecentSections(listMovieReleases(dates), today))).toEqual([
      ['yesterday', '2027-01-07'],
      ['lastWeek', '2027-01-06', '2027-01-01'],
      ['earlier', '2026-12-31', '2026-12-09'],
    ]);
  });

  it('omits a month that has ended', () => {
    const item = buildItem({ releaseDate: '2026-12-01', releaseDatePrecision: 'month' });

    expect(buildRecentSections(listReleases([item]), today)).toEqual([]);
  });
});
