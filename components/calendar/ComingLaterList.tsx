import { useTranslation } from 'react-i18next';

import { ReleaseSection } from '@/components/media/ReleaseSection';
import type { CalendarDate } from '@/lib/api.gen';
import { useStoreSelector } from '@/store/hooks';
import { selectImpreciseReleases } from '@/store/selectors/releases';

interface ComingLaterListProps {
  monthStart: CalendarDate;
}

/** The releases without an exact day that can fall in the shown month or after it. */
export function ComingLaterList({ monthStart }: ComingLaterListProps) {
  const { t } = useTranslation();
  const releases = useStoreSelector(selectImpreciseReleases).filter(
    ({ release }) => release.periodEnd >= monthStart,
  );
  return <ReleaseSection title={t('feed.period.later')} releases={releases} />;
}
