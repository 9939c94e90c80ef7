import { setTimeZone } from '@/test/deviceClock';

import { formatHour, formatNearDate, formatRelativeDay, formatReleaseDate } from './dateLabels';

const today = '2027-01-08';

it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'shows 2027-01-01 as January 1 in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(formatReleaseDate({ date: '2027-01-01' }, today, 'long')).toBe('Friday, January 1');
  },
);

it.each([
  ['2027-06-01', 'day', 'Jun 1'],
  ['2028-06-01', 'day', 'Jun 1, 2028'],
  ['2027-06-01', 'month', 'June 2027'],
  ['2027-01-01', 'year', '2027'],
  [undefined, 'unknown', 'Date not announced'],
] as const)('shows %s with %s precision as "%s"', (date, precision, expected) => {
  expect(formatReleaseDate({ date, precision }, today, 'short')).toBe(expected);
});

it.each([
  ['2027-01-05', '3 days ago'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-22', 'In 14 days'],
])('shows %s relative to today as "%s"', (date, expected) => {
  expect(formatRelativeDay(date, today)).toBe(expected);
});

it('does not show a month as "Today" on its first day', () => {
  const actual = formatNearDate({ date: '2027-06-01', precision: 'month' }, '2027-06-01');

  expect(actual).toBe('June 2027');
});

it.each([
  [false, '12 AM'],
  [true, '00:00'],
])('shows hour 0 with uses24HourClock %s as "%s"', (uses24HourClock, expected) => {
  expect(formatHour(0, uses24HourClock)).toBe(expected);
});
