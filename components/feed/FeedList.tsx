import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { t } from 'i18next';
import { useMemo, useRef } from 'react';
import { RefreshControl } from 'react-native';

import { ReleaseRow } from '@/components/media/ReleaseRow';
import { RowList } from '@/components/ui/RowList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/api.gen';
import { formatDate } from '@/lib/dateLabels';
import { getMonthStart, getYear } from '@/lib/dates';
import type { FeedRelease, FeedSection } from '@/lib/feed';

import { OutTodayCarousel } from './OutTodayCarousel';

type FeedRow = { key: string } & (
  | { type: 'heading'; title: string; note?: string }
  | { type: 'carousel'; releases: FeedRelease[] }
  | { type: 'release'; followed: FeedRelease }
);

interface FeedListProps {
  sections: FeedSection[];
}

export function FeedList({ sections }: FeedListProps) {
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const rows = useMemo(
    () => sections.flatMap((section) => buildSectionRows(section, today)),
    [sections, today],
  );
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);

  return (
    <RowList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

function renderRow({ item: row }: ListRenderItemInfo<FeedRow>) {
  switch (row.type) {
    case 'heading':
      return <SectionHeading title={row.title} note={row.note} />;
    case 'carousel':
      return <OutTodayCarousel releases={row.releases} />;
    case 'release':
      return <ReleaseRow {...row.followed} />;
  }
}

function buildSectionRows(section: FeedSection, today: CalendarDate): FeedRow[] {
  const title = getSectionTitle(section, today);
  if (section.period === 'today') {
    return [
      { key: title, type: 'heading', title, note: formatDate(today, 'medium') },
      { key: 'carousel', type: 'carousel', releases: section.releases },
    ];
  }
  return [
    { key: title, type: 'heading', title },
    ...section.releases.map((followed): FeedRow => ({
      key: followed.release.id,
      type: 'release',
      followed,
    })),
  ];
}

function getSectionTitle(section: FeedSection, today: CalendarDate): string {
  if (section.period !== 'month') return t(`feed.period.${section.period}`);
  const { monthStart } = section;
  if (monthStart === getMonthStart(today)) {
    return t('feed.period.restOfMonth', { month: formatDate(monthStart, 'month') });
  }
  return formatDate(monthStart, getYear(monthStart) === getYear(today) ? 'month' : 'monthWithYear');
}
