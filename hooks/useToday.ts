import type { CalendarDate } from '@/lib/api.gen';
import { useStoreSelector } from '@/store/hooks';
import { selectToday } from '@/store/slices/deviceSlice';

/** The device's date. It changes at midnight while the app is open. */
export function useToday(): CalendarDate {
  return useStoreSelector(selectToday);
}
