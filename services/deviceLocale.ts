import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import { DEFAULT_REGION, isRegionCode } from '@/lib/regions';

export function getDeviceRegion(): string {
  const { regionCode } = getLocales()[0];
  // A locale can name an area that is not a country, such as 419 for Latin America.
  return regionCode && isRegionCode(regionCode) ? regionCode : DEFAULT_REGION;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns 0 for Sunday, as date-fns counts. expo-localization counts from 1. */
export function getFirstWeekday(): Day {
  return ((getCalendars()[0].firstWeekday ?? 1) - 1) as Day;
}

export function has24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}
