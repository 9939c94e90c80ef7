import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryCaptions } from '@/components/media/EntryCaptions';
import { EntryContent } from '@/components/media/EntryRow';
import { PremiumPill } from '@/components/paywall/PremiumPill';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ModalSheet } from '@/components/ui/ModalSheet';
import type { EntrySummary, EntryType } from '@/lib/api.gen';
import { type FollowAction, listMenuActions } from '@/lib/followActions';
import { useStoreSelector } from '@/store/hooks';
import { selectLiveFollow } from '@/store/selectors/follows';
import { selectIsPremium } from '@/store/slices/sessionSlice';

import { followActionIcons, useFollowActions } from './useFollowActions';

const PREMIUM_ACTIONS: readonly FollowAction[] = ['complete', 'hide', 'mute'];

export interface FollowMenuSheetProps {
  entry: EntrySummary;
  contextType?: EntryType;
  /** Lets a list prepare the animation of a row that is about to leave. */
  onBeforeAction?: () => void;
  onClose: () => void;
}

export function FollowMenuSheet({
  entry,
  contextType,
  onBeforeAction,
  onClose,
}: FollowMenuSheetProps) {
  const { t } = useTranslation();
  const applyAction = useFollowActions(entry, contextType);
  const follow = useStoreSelector((state) => selectLiveFollow(state, entry.id));
  const isPremium = useStoreSelector(selectIsPremium);

  function chooseAction(action: FollowAction) {
    onClose();
    onBeforeAction?.();
    applyAction(action);
  }

  return (
    <ModalSheet label={entry.title} onClose={onClose}>
      <View style={styles.header}>
        <EntryContent entry={entry}>
          <EntryCaptions entry={entry} />
        </EntryContent>
      </View>
      <ListSection>
        {listMenuActions(entry, follow).map((action) => (
          <ListRow
            key={action}
            icon={followActionIcons[action]}
            label={t(`follow.action.${action}`)}
            isDestructive={action === 'unfollow'}
            trailing={!isPremium && PREMIUM_ACTIONS.includes(action) ? <PremiumPill /> : null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ListSection>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
});
