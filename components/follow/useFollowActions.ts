import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '@/components/paywall/useOpenPaywall';
import { showSuccessToast } from '@/components/ui/toasts';
import type { EntrySummary, EntryType } from '@/lib/api.gen';
import { type FollowAction, followActionValues } from '@/lib/followActions';
import type { FollowValues } from '@/lib/follows';
import { truncateText } from '@/lib/text';
import { useStoreDispatch } from '@/store/hooks';
import { confirmFollowChange } from '@/store/sync/confirmFollowChange';
import { changeEntryFollow } from '@/store/thunks/follows';

const MAX_TOAST_TITLE_LENGTH = 48;

export const followActionIcons = {
  follow: 'add-circle-outline',
  unfollow: 'remove-circle-outline',
  complete: 'checkmark-circle-outline',
  hide: 'eye-off-outline',
  restore: 'arrow-undo-outline',
  mute: 'notifications-off-outline',
  unmute: 'notifications-outline',
  moveToMovies: 'film-outline',
  moveToTv: 'tv-outline',
} as const satisfies Record<FollowAction, string>;

/**
 * Returns the function that applies an action to `entry`. It offers Undo in a toast, or opens the
 * Paywall when the free tier does not allow the action, and returns whether the action was applied.
 */
export function useFollowActions(entry: EntrySummary, contextType?: EntryType) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const openPaywall = useOpenPaywall();

  function applyValues(values: FollowValues) {
    const result = dispatch(changeEntryFollow(entry, values, contextType));
    if (result.restriction) {
      openPaywall({ reason: result.restriction, entry, change: result.change });
    }
    return result;
  }

  // The device can be behind on the tier or the follow count. After the sync, its own check agrees with the server's.
  async function confirmValues(values: FollowValues) {
    const { needsPremium } = await dispatch(confirmFollowChange(entry.id));
    if (needsPremium) applyValues(values);
  }

  return function applyAction(action: FollowAction): boolean {
    const { restriction, undoValues } = applyValues(followActionValues[action]);
    if (restriction) return false;

    void confirmValues(followActionValues[action]);
    // A follow shows on its own toggle, which also undoes it.
    if (action !== 'follow') {
      const title = truncateText(entry.title, MAX_TOAST_TITLE_LENGTH);
      showSuccessToast(t(`follow.result.${action}`, { title }), {
        onUndo: () => applyValues(undoValues),
      });
    }
    return true;
  };
}
