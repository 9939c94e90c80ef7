import { selectLastRejection } from '../slices/deviceSlice';
import { rejectedFollowDismissed } from '../slices/queueSlice';
import type { AppThunk } from '../types';
import { syncAccount } from './syncAccount';

/**
 * Waits for the first attempt to send a change of `targetId`, and tells whether the server answered
 * 402. The caller then offers Premium, so the follow is not also kept among the rejected follows.
 */
export function confirmFollowChange(
  targetId: string,
): AppThunk<Promise<{ needsPremium: boolean }>> {
  return async (dispatch, getState) => {
    const earlierRejection = selectLastRejection(getState());
    await dispatch(syncAccount());

    const rejection = selectLastRejection(getState());
    const needsPremium =
      rejection !== earlierRejection &&
      rejection?.targetId === targetId &&
      rejection.cause !== 'invalid';
    if (needsPremium) dispatch(rejectedFollowDismissed(targetId));
    return { needsPremium };
  };
}
