import { useTranslation } from 'react-i18next';

import { useFollowActions } from '@/components/follow/useFollowActions';
import { EntryCaptions } from '@/components/media/EntryCaptions';
import { EntryRow } from '@/components/media/EntryRow';
import { BackHeader } from '@/components/navigation/BackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { metrics } from '@/constants/metrics';
import type { EntrySummary } from '@/lib/api.gen';
import { useStoreSelector } from '@/store/hooks';
import { selectMutedEntries } from '@/store/selectors/collection';

export function MuteListScreen() {
  const { t } = useTranslation();
  const entries = useStoreSelector(selectMutedEntries);
  return (
    <Screen maxWidth={metrics.maxFormWidth}>
      <BackHeader title={t('notifications.muted.title')} />
      {entries.length === 0 ? (
        <EmptyListMessage
          icon="notifications-outline"
          title={t('notifications.muted.emptyTitle')}
          body={t('notifications.muted.emptyBody')}
        />
      ) : (
        <RowList
          data={entries}
          keyExtractor={({ entry }) => entry.id}
          renderItem={({ item }) => <MutedRow entry={item.entry} />}
        />
      )}
    </Screen>
  );
}

function MutedRow({ entry }: { entry: EntrySummary }) {
  const { t } = useTranslation();
  const applyAction = useFollowActions(entry);
  return (
    <EntryRow
      entry={entry}
      control={
        <ActionButton
          variant="selected"
          isCompact
          icon="notifications-outline"
          label={t('follow.action.unmute')}
          aria-label={t('notifications.muted.unmuteTitle', { title: entry.title })}
          onPress={() => applyAction('unmute')}
        />
      }
    >
      <EntryCaptions entry={entry} />
    </EntryRow>
  );
}
