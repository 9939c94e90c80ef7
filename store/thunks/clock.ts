import { getLocalDate } from '@/lib/dates';
import { getDeviceTimeZone } from '@/services/deviceLocale';

import { clockRead } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

export function readClock(): AppThunk<void> {
  return (dispatch) => {
    dispatch(clockRead({ today: getLocalDate(Date.now()), timeZone: getDeviceTimeZone() }));
  };
}
