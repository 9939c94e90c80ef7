import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { DataBanners } from '@/components/notices/DataBanners';
import { NotificationPermissionBanner } from '@/components/notices/NotificationPermissionBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentPicker } from '@/components/ui/SegmentPicker';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectHasFollows } from '@/store/selectors/follows';
import { selectRecentSections, selectUpcomingSections } from '@/store/selectors/releases';
import {
  feedBannerDismissed,
  selectHasRequestedPermission,
  selectIsFeedBannerDismissed,
} from '@/store/slices/notificationsSlice';

import { EmptyFeed, type FeedRange } from './EmptyFeed';
import { FeedList } from './FeedList';

const FEED_RANGES: readonly FeedRange[] = ['upcoming', 'recent'];

export function FeedScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [range, setRange] = useState<FeedRange>('upcoming');
  const hasFollows = useStoreSelector(selectHasFollows);
  const sections = useStoreSelector(
    range === 'upcoming' ? selectUpcomingSections : selectRecentSections,
  );
  const canShowPermissionBanner = useStoreSelector(
    (state) => selectHasRequestedPermission(state) && !selectIsFeedBannerDismissed(state),
  );

  return (
    <Screen>
      <ScreenHeader title={t('feed.title')}>
        {hasFollows && (
          <SegmentPicker
            options={FEED_RANGES.map((value) => ({ value, label: t(`feed.${value}.label`) }))}
            selectedValue={range}
            onSelect={setRange}
          />
        )}
      </ScreenHeader>
      <DataBanners />
      {canShowPermissionBanner && (
        <NotificationPermissionBanner onDismiss={() => dispatch(feedBannerDismissed())} />
      )}
      {sections.length > 0 ? (
        <FeedList key={range} sections={sections} />
      ) : (
        <EmptyFeed range={range} />
      )}
    </Screen>
  );
}
