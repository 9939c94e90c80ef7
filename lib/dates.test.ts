import fc from 'fast-check';

import { calendarDateArbitrary, PROPERTY_SEED, timeZoneArbitrary } from '@/test/arbitraries';
import { setTimeZone } from '@/test/deviceClock';

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getLocalDate,
  getLocalTimeMs,
  getPeriodEnd,
  MAX_DATE,
} from './dates';

const DAY_MS = 24 * 60 * 60_000;

it.each([
  ['America/Los_Angeles', '2026-12-31'],
  ['Pacific/Kiritimati', '2027-01-01'],
])('gives an instant the date of the device in %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getLocalDate('2026-12-31T12:00:00Z')).toBe(expected);
});

it('adds and counts days in every time zone as in UTC', () => {
  const property = fc.property(
    timeZoneArbitrary,
    calendarDateArbitrary,
    fc.integer({ min: -800, max: 800 }),
    (timeZone, date, dayCount) => {
      setTimeZone(timeZone);
      const expected = new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

      expect(addCalendarDays(date, dayCount)).toBe(expected);
      expect(countDaysBetween(date, expected)).toBe(dayCount);
    },
  );

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
});

it('keeps every hour of a date on that local date', () => {
  const property = fc.property(
    timeZoneArbitrary,
    calendarDateArbitrary,
    fc.nat(23),
    (timeZone, date, hour) => {
      setTimeZone(timeZone);

      expect(getLocalDate(getLocalTimeMs(date, hour))).toBe(date);
    },
  );

  fc.assert(property, {
    seed: PROPERTY_SEED,
    numRuns: 500,
    examples: [
      ['America/Havana', '2027-03-14', 0],
      ['America/Santiago', '2027-04-03', 23],
    ],
  });
});

it('adds months across the end of a year', () => {
  expect(addCalendarMonths('2027-12-01', 1)).toBe('2028-01-01');
});

it.each([
  ['2027-06-15', 'day', '2027-06-15'],
  ['2028-02-01', 'month', '2028-02-29'],
  ['2027-01-01', 'year', '2027-12-31'],
  [undefined, 'unknown', MAX_DATE],
] as const)('ends the period of %s with %s precision on %s', (date, precision, expected) => {
  expect(getPeriodEnd(date, precision)).toBe(expected);
});
