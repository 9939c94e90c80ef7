import Fuse from 'fuse.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import type { EntryType } from '@/lib/api.gen';
import { matchesTypeFilter } from '@/lib/catalog';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectCachedEntries } from '@/store/selectors/collection';
import { refreshAllData } from '@/store/sync/polling';

import { FollowableList } from './FollowableList';

const MAX_MATCH_COUNT = 20;
const FUSE_OPTIONS = {
  keys: ['title'],
  threshold: 0.2,
  ignoreDiacritics: true,
  ignoreLocation: true,
};

interface OfflineSearchProps {
  query?: string;
  type?: EntryType;
}

/** Searches the titles and people saved on the device. */
export function OfflineSearch({ query, type }: OfflineSearchProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const entries = useStoreSelector(selectCachedEntries);
  const index = useMemo(
    () =>
      new Fuse(
        entries.filter((entry) => matchesTypeFilter(entry, type)),
        FUSE_OPTIONS,
      ),
    [entries, type],
  );
  const matches = useMemo(
    () => (query ? index.search(query, { limit: MAX_MATCH_COUNT }).map(({ item }) => item) : []),
    [index, query],
  );
  const retryAction = { label: t('common.retry'), onPress: () => void dispatch(refreshAllData()) };

  if (matches.length === 0) {
    return (
      <EmptyListMessage
        icon="cloud-offline-outline"
        title={t('search.offline')}
        body={query ? t('search.noSavedMatches', { query }) : t('search.offlineBody')}
        action={{ ...retryAction, icon: 'refresh' }}
      />
    );
  }
  return (
    <View style={styles.container}>
      <NoticeBanner
        icon="cloud-offline-outline"
        message={t('search.offline')}
        action={retryAction}
      />
      <FollowableList entries={matches} contextType={type} title={t('search.savedMatches')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: 6 },
});
