import fc from 'fast-check';

import { calendarDateArbitrary, PROPERTY_SEED, timeZoneArbitrary } from '@/test/arbitraries';
import { setTimeZone } from '@/test/deviceClock';

import { addCalendarDays, getMonthStart, getPeriodEnd } from './dates';
import { buildMonthGrid, pickDateInMonth } from './monthGrid';

it('covers any month with the fewest whole weeks of consecutive dates', () => {
  const property = fc.property(
    timeZoneArbitrary,
    calendarDateArbitrary.map(getMonthStart),
    fc.constantFrom(0, 1, 5, 6),
    (timeZone, monthStart, firstWeekday) => {
      setTimeZone(timeZone);

      const weeks = buildMonthGrid(monthStart, firstWeekday);

      const dates = weeks.flat();
      expect(dates).toHaveLength(weeks.length * 7);
      expect(dates).toEqual(dates.map((_, index) => addCalendarDays(dates[0], index)));
      expect(new Date(dates[0]).getUTCDay()).toBe(firstWeekday);
      expect(weeks[0]).toContain(monthStart);
      expect(weeks.at(-1)).toContain(getPeriodEnd(monthStart, 'month'));
    },
  );

  fc.assert(property, {
    seed: PROPERTY_SEED,
    numRuns: 200,
    examples: [['America/Havana', '2027-03-01', 0]],
  });
});

it.each([
  ['today', '2027-01-01', '2027-01-08'],
  ['the first release', '2027-02-01', '2027-02-12'],
  ['the first day', '2027-03-01', '2027-03-01'],
])('selects %s on entering the month of %s', (_, monthStart, expected) => {
  const releaseDates = ['2027-01-02', '2027-02-12', '2027-02-20'];

  expect(pickDateInMonth(monthStart, '2027-01-08', releaseDates)).toBe(expected);
});
