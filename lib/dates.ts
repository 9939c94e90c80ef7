import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { memoize } from 'es-toolkit';

import type { CalendarDate, DatePrecision } from './api.gen';

// A CalendarDate is YYYY-MM-DD with no time zone, so string comparison orders dates.

/** Sorts after every real date. */
export const MAX_DATE: CalendarDate = '9999-12-31';

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | number | string): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the instant at which `hour` starts on `date` in the device's time zone. */
export function getLocalTimeMs(date: CalendarDate, hour: number): number {
  return setHours(parseISO(date), hour).getTime();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

/** Returns the last day on which a release with `date` and `precision` can fall. */
export function getPeriodEnd(
  date: CalendarDate | undefined,
  precision: DatePrecision,
): CalendarDate {
  if (!date) return MAX_DATE;
  if (precision === 'year') return `${getYear(date)}-12-31`;
  if (precision === 'month') return getMonthEnd(date);
  return date;
}

const getMonthEnd = memoize((date: CalendarDate) => getLocalDate(lastDayOfMonth(parseISO(date))));
