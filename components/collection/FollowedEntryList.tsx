import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { LayoutAnimation, RefreshControl } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RowList } from '@/components/ui/RowList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { FollowedEntry } from '@/store/selectors/collection';

import { FollowedEntryRow } from './FollowedEntryRow';

interface FollowedEntryListProps {
  entries: FollowedEntry[];
}

export function FollowedEntryList({ entries }: FollowedEntryListProps) {
  const refreshProps = usePullToRefresh();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<FollowedEntry>>(null);

  const animateNextLayout = useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
  }, [isMotionReduced]);

  return (
    <RowList
      ref={listRef}
      data={entries}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item }) => <FollowedEntryRow {...item} onBeforeAction={animateNextLayout} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}
