import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { EntrySummary, EntryType } from '@/lib/api.gen';

import { useFollowToggle } from './useFollowToggle';

interface FollowToggleProps {
  entry: EntrySummary;
  /** The Search filter or the type of the title that lists `entry`. */
  contextType?: EntryType;
  isFullWidth?: boolean;
}

export function FollowToggle({ entry, contextType, isFullWidth }: FollowToggleProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { isFollowed, accessibilityLabel, springStyle, onPress } = useFollowToggle(
    entry,
    contextType,
  );
  return (
    <Animated.View style={[isFullWidth && styles.fullWidth, springStyle]}>
      <ActionButton
        aria-label={accessibilityLabel}
        label={t(isFollowed ? 'follow.following' : 'follow.action.follow')}
        icon={isFollowed ? 'checkmark' : 'add'}
        variant={isFollowed ? 'selected' : 'primary'}
        isCompact={!isFullWidth}
        isLabelHidden={isNarrow && !isFullWidth}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { flex: 1 },
});
