import { MEDIA_TYPES } from '@/constants/media';
import type { MediaType, Preferences } from '@/lib/api.gen';
import { createChangeTimestamp } from '@/lib/follows';

import { preferencesChanged, selectPreferences } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';

export type MediaTypeListName = 'feedTypes' | 'notifyTypes';

export function changePreferences(values: Partial<Omit<Preferences, 'updatedAt'>>): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const current = selectPreferences(state);
    const updatedAt = createChangeTimestamp(
      Date.now() + state.session.clockOffsetMs,
      current.updatedAt,
    );
    dispatch(preferencesChanged({ ...current, ...values, updatedAt }));
  };
}

export function setMediaTypeEnabled(
  listName: MediaTypeListName,
  mediaType: MediaType,
  isEnabled: boolean,
): AppThunk<void> {
  return (dispatch, getState) => {
    const enabledTypes = selectPreferences(getState())[listName];
    const nextTypes = MEDIA_TYPES.filter((type) =>
      type === mediaType ? isEnabled : enabledTypes.includes(type),
    );
    dispatch(changePreferences({ [listName]: nextTypes }));
  };
}
