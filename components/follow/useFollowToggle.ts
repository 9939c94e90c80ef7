import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { EntrySummary, EntryType } from '@/lib/api.gen';
import { useStoreSelector } from '@/store/hooks';
import { selectLiveFollow } from '@/store/selectors/follows';

import { useFollowActions } from './useFollowActions';

/** The state, label, spring and haptic that the follow buttons share. */
export function useFollowToggle(entry: EntrySummary, contextType?: EntryType) {
  const { t } = useTranslation();
  const applyAction = useFollowActions(entry, contextType);
  const isFollowed = useStoreSelector((state) => selectLiveFollow(state, entry.id) !== undefined);
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function onPress() {
    if (isFollowed) {
      applyAction('unfollow');
    } else if (applyAction('follow')) {
      scale.set(
        withSequence(
          withTiming(0.92, { duration: 70 }),
          withSpring(1, { duration: 350, dampingRatio: 0.4 }),
        ),
      );
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    }
  }

  const accessibilityLabel = t(isFollowed ? 'follow.followingTitle' : 'follow.followTitle', {
    title: entry.title,
  });
  return { isFollowed, accessibilityLabel, springStyle, onPress };
}
