import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { LoadFailureMessage } from '@/components/ui/LoadFailureMessage';
import { RowListPlaceholder } from '@/components/ui/LoadingPlaceholder';
import type { EntrySummary, EntryType } from '@/lib/api.gen';

import { FollowableList } from './FollowableList';

interface SearchResultsProps {
  query: string;
  type?: EntryType;
  /** While fetching, these are the results of the previous query. */
  entries?: EntrySummary[];
  error: unknown;
  isFetching: boolean;
  onRetry: () => unknown;
  onClearFilter: () => void;
}

export function SearchResults({
  query,
  type,
  entries,
  error,
  isFetching,
  onRetry,
  onClearFilter,
}: SearchResultsProps) {
  const { t } = useTranslation();
  if (error && !isFetching) return <LoadFailureMessage error={error} onRetry={onRetry} />;
  if (entries?.length) return <FollowableList entries={entries} contextType={type} />;
  if (!entries || isFetching) return <RowListPlaceholder />;
  return (
    <EmptyListMessage
      icon="search-outline"
      title={t('search.noResultsTitle', { query })}
      body={t(type ? 'search.noResultsInFilter' : 'search.noResultsBody')}
      action={type && { label: t('search.searchAll'), onPress: onClearFilter }}
    />
  );
}
