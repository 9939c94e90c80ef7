import { accountEndpoints } from '../api/accountEndpoints';
import { UNTRACKED } from '../api/serverApi';
import { selectFollowedEntries } from '../selectors/collection';
import { selectPreferences } from '../slices/preferencesSlice';
import { selectIsSignedIn, selectUser } from '../slices/sessionSlice';
import { syncAccount } from '../sync/syncAccount';
import type { AppThunk, RootState } from '../types';

const EXPORT_FILE_NAME = 'dueout-export.json';

/** Opens the share sheet with a member's data from the server, or otherwise the device's. */
export function shareDataExport(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(syncAccount());
    const data = selectIsSignedIn(getState())
      ? await dispatch(accountEndpoints.exportAccount.initiate(undefined, UNTRACKED)).unwrap()
      : buildLocalExport(getState());
    const { corruptValues } = getState().recovery;
    const content = { ...data, ...(corruptValues.length > 0 && { corruptValues }) };
    await services.systemUi.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(content, null, 2));
  };
}

function buildLocalExport(state: RootState) {
  return {
    exportedAt: new Date().toISOString(),
    account: selectUser(state),
    preferences: selectPreferences(state),
    follows: selectFollowedEntries(state).map(({ follow, entry }) => ({
      ...follow,
      title: entry.title,
    })),
  };
}
