import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { categoryByMediaType, MEDIA_TYPES } from '@/constants/media';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { EntryType } from '@/lib/api.gen';
import { countCharacters } from '@/lib/text';
import { useSearchCatalogQuery } from '@/store/api/catalogEndpoints';
import { useStoreSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/deviceSlice';

import { OfflineSearch } from './OfflineSearch';
import { SearchResults } from './SearchResults';
import { UpcomingBrowser } from './UpcomingBrowser';

type SearchFilter = EntryType | 'all';

export function SearchScreen() {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const hasQuery = countCharacters(query) >= MIN_QUERY_LENGTH;
  const type = filter === 'all' ? undefined : filter;
  // Each query has its own cache entry, so a slow response cannot replace a later one.
  const { data, error, isFetching, refetch } = useSearchCatalogQuery(
    { q: query, type },
    { skip: !hasQuery || isOffline },
  );

  const filterOptions: { value: SearchFilter; label: string }[] = [
    { value: 'all', label: t('search.all') },
    ...MEDIA_TYPES.map((value) => ({ value, label: t(`category.${categoryByMediaType[value]}`) })),
    { value: 'person', label: t('search.people') },
  ];

  function renderContent() {
    if (isOffline) return <OfflineSearch query={hasQuery ? query : undefined} type={type} />;
    if (!hasQuery) return <UpcomingBrowser type={type} onSeeAll={setFilter} />;
    return (
      <SearchResults
        query={query}
        type={type}
        entries={data?.results}
        error={error}
        isFetching={isFetching}
        onRetry={refetch}
        onClearFilter={() => setFilter('all')}
      />
    );
  }

  return (
    <Screen maxWidth="100%">
      <ScreenHeader title={t('search.title')} />
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('search.placeholder')}
        isBusy={isFetching}
      />
      <ChipGroup options={filterOptions} selectedValue={filter} onSelect={setFilter} />
      {renderContent()}
    </Screen>
  );
}
