import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { LoadFailureMessage } from '@/components/ui/LoadFailureMessage';
import { RowListPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { useUpcomingEntries } from '@/hooks/useUpcomingEntries';
import type { EntryType, MediaType } from '@/lib/api.gen';

import { FollowableList } from './FollowableList';
import { PosterCarousels, PosterCarouselsPlaceholder } from './PosterCarousels';
import { PosterGrid } from './PosterGrid';

interface UpcomingBrowserProps {
  type?: EntryType;
  onSeeAll: (type: MediaType) => void;
}

/** What Search shows without a query. */
export function UpcomingBrowser({ type, onSeeAll }: UpcomingBrowserProps) {
  const { t } = useTranslation();
  const { entries, error, refetch } = useUpcomingEntries(type);

  if (!entries) {
    if (error) return <LoadFailureMessage error={error} onRetry={refetch} />;
    return type === 'person' ? <RowListPlaceholder /> : <PosterCarouselsPlaceholder />;
  }
  if (entries.length === 0) {
    return (
      <EmptyListMessage
        icon="telescope-outline"
        title={t('search.nothingUpcomingTitle')}
        body={t('search.nothingUpcomingBody')}
      />
    );
  }
  if (!type) return <PosterCarousels entries={entries} onSeeAll={onSeeAll} />;
  const title = t(`search.comingSoon.${type}`);
  return type === 'person' ? (
    <FollowableList entries={entries} title={title} />
  ) : (
    <PosterGrid key={type} entries={entries} title={title} />
  );
}
