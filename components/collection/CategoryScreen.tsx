import { countBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/navigation/BackHeader';
import { UnknownLinkScreen } from '@/components/navigation/UnknownLinkScreen';
import { useSearchAction } from '@/components/navigation/useSearchAction';
import { DataBanners } from '@/components/notices/DataBanners';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { NoMatchesMessage } from '@/components/ui/NoMatchesMessage';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { CATEGORIES } from '@/constants/media';
import type { Category, FollowState } from '@/lib/api.gen';
import { matchesFilterText } from '@/lib/text';
import { useStoreSelector } from '@/store/hooks';
import { selectEntriesByCategory } from '@/store/selectors/collection';

import { FollowedEntryList } from './FollowedEntryList';

const FOLLOW_STATES: readonly FollowState[] = ['active', 'completed', 'hidden'];

const emptyListIcons = {
  active: 'bookmark-outline',
  completed: 'checkmark-done',
  hidden: 'eye-off-outline',
} as const;

export function CategoryScreen() {
  const params = useLocalSearchParams<{ category: string }>();
  const category = CATEGORIES.find((name) => name === params.category);
  return category ? <CategoryContent category={category} /> : <UnknownLinkScreen />;
}

function CategoryContent({ category }: { category: Category }) {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  const [filterText, setFilterText] = useState('');
  const [followState, setFollowState] = useState<FollowState>('active');
  const entries = useStoreSelector(selectEntriesByCategory)[category] ?? [];

  const countsByState: Partial<Record<FollowState, number>> = countBy(
    entries,
    ({ follow }) => follow.state,
  );
  const stateOptions = FOLLOW_STATES.map((value) => ({
    value,
    label: t(`collection.${value}.chip`, { count: countsByState[value] ?? 0 }),
  }));
  const entriesInState = entries.filter(({ follow }) => follow.state === followState);
  const visibleEntries = filterText
    ? entriesInState.filter(({ entry }) => matchesFilterText(entry.title, filterText))
    : entriesInState;

  function renderContent() {
    if (visibleEntries.length > 0) {
      return <FollowedEntryList key={followState} entries={visibleEntries} />;
    }
    if (entriesInState.length > 0) {
      return <NoMatchesMessage filterText={filterText} onClear={() => setFilterText('')} />;
    }
    return (
      <EmptyListMessage
        icon={emptyListIcons[followState]}
        title={t(`collection.${followState}.emptyTitle`)}
        body={t(`collection.${followState}.emptyBody`)}
        action={followState === 'active' ? searchAction : undefined}
      />
    );
  }

  return (
    <Screen>
      <BackHeader title={t(`category.${category}`)} />
      <DataBanners />
      {entries.length > 0 && (
        <SearchField
          icon="filter"
          value={filterText}
          onChangeText={setFilterText}
          placeholder={t(`collection.filter.${category}`)}
        />
      )}
      <ChipGroup options={stateOptions} selectedValue={followState} onSelect={setFollowState} />
      {renderContent()}
    </Screen>
  );
}
