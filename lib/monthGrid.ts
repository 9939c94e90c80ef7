import type { Day } from 'date-fns';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk } from 'es-toolkit';

import type { CalendarDate } from './api.gen';
import { getLocalDate, getMonthStart } from './dates';

/** Returns the whole weeks that cover the month starting on `monthStart`. */
export function buildMonthGrid(monthStart: CalendarDate, weekStartsOn: Day): CalendarDate[][] {
  const month = parseISO(monthStart);
  const days = eachDayOfInterval({
    start: startOfWeek(month, { weekStartsOn }),
    end: endOfWeek(endOfMonth(month), { weekStartsOn }),
  });
  return chunk(days.map(getLocalDate), 7);
}

/** Picks the day to select on entering a month: today, else its first release, else its first day. */
export function pickDateInMonth(
  monthStart: CalendarDate,
  today: CalendarDate,
  sortedReleaseDates: CalendarDate[],
): CalendarDate {
  return (
    [today, ...sortedReleaseDates].find((date) => getMonthStart(date) === monthStart) ?? monthStart
  );
}
