import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';

import { FollowToggle } from '@/components/follow/FollowToggle';
import { EntryCaptions } from '@/components/media/EntryCaptions';
import { EntryRow } from '@/components/media/EntryRow';
import { RowList } from '@/components/ui/RowList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { EntrySummary, EntryType } from '@/lib/api.gen';

interface FollowableListProps {
  entries: EntrySummary[];
  contextType?: EntryType;
  title?: string;
}

export const FollowableList = memo(function FollowableList({
  entries,
  contextType,
  title,
}: FollowableListProps) {
  const listRef = useRef<FlashListRef<EntrySummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [entries]);

  return (
    <RowList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={title ? <SectionHeading title={title} /> : null}
      renderItem={({ item: entry }) => (
        <EntryRow
          entry={entry}
          hasFullTitle
          contextType={contextType}
          control={<FollowToggle entry={entry} contextType={contextType} />}
        >
          <EntryCaptions entry={entry} />
        </EntryRow>
      )}
    />
  );
});
