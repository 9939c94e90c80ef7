import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type datePatterns from '@/locales/en/datePatterns.json';

import type { CalendarDate, DatePrecision } from './api.gen';
import { countDaysBetween, getYear } from './dates';

type DayPattern = 'short' | 'medium' | 'long';

/** `date` is a CalendarDate, or a timestamp to show in the device's time zone. */
export function formatDate(date: string, pattern: keyof typeof datePatterns): string {
  return format(parseISO(date), t(`datePatterns.${pattern}`));
}

/** Adds the year when it differs from that of `today`. */
export function formatDay(date: CalendarDate, today: CalendarDate, pattern: DayPattern): string {
  return formatDate(date, getYear(date) === getYear(today) ? pattern : `${pattern}WithYear`);
}

/** Shows only as much of `date` as `precision` supports. */
export function formatReleaseDate(
  { date, precision }: { date?: CalendarDate; precision?: DatePrecision },
  today: CalendarDate,
  pattern: DayPattern,
): string {
  if (!date) return t('release.dateNotAnnounced');
  if (precision === 'year') return getYear(date);
  if (precision === 'month') return formatDate(date, 'monthWithYear');
  return formatDay(date, today, pattern);
}

/** Returns "Today", "Tomorrow", "In 14 days", "Yesterday" or "3 days ago". */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('release.today');
  return dayCount > 0
    ? t('release.inDays', { count: dayCount })
    : t('release.daysAgo', { count: -dayCount });
}

/** Returns "Today" or "Tomorrow" where they apply, otherwise the short date. */
export function formatNearDate(
  release: { date?: CalendarDate; precision?: DatePrecision },
  today: CalendarDate,
): string {
  const { date, precision } = release;
  const isNear = date && precision === 'day' && [0, 1].includes(countDaysBetween(today, date));
  return isNear ? formatRelativeDay(date, today) : formatReleaseDate(release, today, 'short');
}

export function formatHour(hour: number, uses24HourClock: boolean): string {
  return format(
    new Date(2000, 0, 1, hour),
    t(uses24HourClock ? 'datePatterns.hour24' : 'datePatterns.hour12'),
  );
}
