import { useTranslation } from 'react-i18next';

import { PosterFan } from '@/components/media/PosterFan';
import { openTab } from '@/components/navigation/routing';
import { useSearchAction } from '@/components/navigation/useSearchAction';
import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { LoadFailureMessage } from '@/components/ui/LoadFailureMessage';
import { RowListPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { RECENT_DAY_COUNT } from '@/constants/limits';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectHasFollows, selectIsAwaitingData } from '@/store/selectors/follows';
import { selectIsFilteredToNothing } from '@/store/selectors/releases';
import { selectIsOffline } from '@/store/slices/deviceSlice';
import { refreshAllData } from '@/store/sync/polling';

export type FeedRange = 'upcoming' | 'recent';

interface EmptyFeedProps {
  range: FeedRange;
}

/** Says why the feed has no rows. */
export function EmptyFeed({ range }: EmptyFeedProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const searchAction = useSearchAction();
  const hasFollows = useStoreSelector(selectHasFollows);
  const isAwaitingData = useStoreSelector(selectIsAwaitingData);
  const isFilteredToNothing = useStoreSelector(selectIsFilteredToNothing);
  const isOffline = useStoreSelector(selectIsOffline);

  if (isAwaitingData) {
    return isOffline ? (
      <LoadFailureMessage onRetry={() => dispatch(refreshAllData())} />
    ) : (
      <RowListPlaceholder />
    );
  }
  if (!hasFollows) {
    return (
      <EmptyListMessage
        illustration={<PosterFan mediaTypes={['game', 'movie', 'book']} />}
        title={t('feed.noFollowsTitle')}
        body={t('feed.noFollowsBody')}
        action={searchAction}
      />
    );
  }
  if (isFilteredToNothing) {
    return (
      <EmptyListMessage
        icon="options-outline"
        title={t('feed.filteredTitle')}
        body={t('feed.filteredBody')}
        action={{ label: t('feed.chooseTypes'), onPress: () => openTab('/settings') }}
      />
    );
  }
  return (
    <EmptyListMessage
      icon={range === 'upcoming' ? 'hourglass-outline' : 'time-outline'}
      title={t(`feed.${range}.emptyTitle`)}
      body={t(`feed.${range}.emptyBody`, { dayCount: RECENT_DAY_COUNT })}
      action={searchAction}
    />
  );
}
