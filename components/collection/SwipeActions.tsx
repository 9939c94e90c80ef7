import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { followActionIcons, useFollowActions } from '@/components/follow/useFollowActions';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TapTarget } from '@/components/ui/TapTarget';
import { swipeActionColors } from '@/constants/colors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { type FollowAction, listSwipeActions } from '@/lib/followActions';
import type { FollowedEntry } from '@/store/selectors/collection';

const actionColors: Partial<Record<FollowAction, string>> = {
  complete: swipeActionColors.complete,
  restore: swipeActionColors.complete,
  unfollow: swipeActionColors.destructive,
};

interface SwipeActionsProps extends Pick<FollowedEntry, 'entry' | 'follow'> {
  onBeforeAction: () => void;
  children: ReactNode;
}

export function SwipeActions({ entry, follow, onBeforeAction, children }: SwipeActionsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const applyAction = useFollowActions(entry);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this row for other entries, which must start closed.
  const [isOpen, setIsOpen] = useRecyclingState(false, [entry.id]);
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [entry.id]);

  function chooseAction(action: FollowAction) {
    swipeableRef.current?.close();
    onBeforeAction();
    applyAction(action);
  }

  function renderActions() {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {listSwipeActions(entry, follow).map((action) => (
          <TapTarget
            key={action}
            onPress={() => chooseAction(action)}
            style={[
              styles.action,
              { backgroundColor: actionColors[action] ?? swipeActionColors.neutral },
            ]}
          >
            <Icon name={followActionIcons[action]} size={22} color="onArtwork" />
            <AppText
              variant="badge"
              color="onArtwork"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`follow.action.${action}`)}
            </AppText>
          </TapTarget>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: palette.background }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { alignItems: 'center', justifyContent: 'center', gap: 4, width: 74 },
});
