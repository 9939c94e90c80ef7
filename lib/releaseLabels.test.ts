import { range } from 'es-toolkit';

import { buildEpisode, buildItem } from '@/test/builders';

import { summarizeItem } from './catalog';
import { listReleaseGroups } from './releaseGroups';
import {
  describeDateChange,
  describeItemTiming,
  describeRelease,
  formatEntryDate,
  formatRegionalDate,
} from './releaseLabels';

const today = '2027-01-08';
const movieRelease = { kind: 'theatrical', precision: 'day', date: '2027-03-19' } as const;

it.each([
  ['Season 1 · 8 episodes', range(1, 9).map((episode) => buildEpisode(1, episode, today))],
  ['2 episodes', [buildEpisode(0, 1, today), buildEpisode(1, 1, today)]],
  ['Special', [buildEpisode(0, 1, today)]],
  ['S2 E1 · Premiere', [buildEpisode(2, 1, today)]],
  ['S1 E3', [buildEpisode(1, 3, today)]],
])('describes the episodes of one day as one row, "%s"', (expected, releases) => {
  const groups = listReleaseGroups(buildItem({ type: 'tv', releases }));

  expect(groups.map(describeRelease)).toEqual([expected]);
});

it("names the region of a date that is not the user's", () => {
  const actual = formatRegionalDate({ ...movieRelease, fallbackRegion: 'US' }, today, 'medium');

  expect(actual).toBe('Fri, Mar 19 · US date');
});

it.each([
  ['2027-01-08', 'Moved from Jan 15'],
  ['2027-02-06', 'Moved from Jan 15'],
  ['2027-02-07', undefined],
])('on %s, describes a date that moved on 2027-01-08 as %p', (currentDate, expected) => {
  const release = { ...movieRelease, previousDate: '2027-01-15', dateChangedOn: '2027-01-08' };

  expect(describeDateChange(release, currentDate)).toBe(expected);
});

it.each([
  ['2027-01-08', 'day', 'Out today'],
  ['2027-02-12', 'day', 'Feb 12 · in 35 days'],
  ['2021-10-22', 'day', '2021'],
  ['2027-06-01', 'month', 'June 2027'],
  [undefined, 'unknown', 'Date not announced'],
] as const)(
  'describes the timing of %s with %s precision as "%s"',
  (releaseDate, releaseDatePrecision, expected) => {
    const item = buildItem({ releaseDate, releaseDatePrecision });

    expect(describeItemTiming(item, today)).toBe(expected);
  },
);

it.each([
  ['2021-10-22', 'day', '2021'],
  ['2027-01-09', 'day', 'Tomorrow'],
  ['2027-01-01', 'month', 'January 2027'],
] as const)(
  'dates a list entry of %s with %s precision as "%s"',
  (releaseDate, releaseDatePrecision, expected) => {
    const entry = summarizeItem(buildItem({ releaseDate, releaseDatePrecision }));

    expect(formatEntryDate(entry, today)).toBe(expected);
  },
);
