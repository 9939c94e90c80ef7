import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryCaptions } from '@/components/media/EntryCaptions';
import { EntryRow } from '@/components/media/EntryRow';
import { BackHeader } from '@/components/navigation/BackHeader';
import { navigateBack } from '@/components/navigation/routing';
import { useOpenPaywall } from '@/components/paywall/useOpenPaywall';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { FREE_FOLLOW_LIMIT } from '@/constants/limits';
import { metrics } from '@/constants/metrics';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectRejectedEntries } from '@/store/selectors/collection';
import { rejectedFollowDismissed } from '@/store/slices/queueSlice';

export function RejectedFollowsScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const openPaywall = useOpenPaywall();
  const entries = useStoreSelector(selectRejectedEntries);

  return (
    <Screen maxWidth={metrics.maxFormWidth}>
      <BackHeader title={t('follow.rejected.title')} />
      {entries.length === 0 ? (
        <EmptyListMessage
          icon="checkmark-done"
          title={t('follow.rejected.emptyTitle')}
          body={t('follow.rejected.emptyBody')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
      ) : (
        <RowList
          data={entries}
          keyExtractor={({ entry }) => entry.id}
          ListHeaderComponent={
            <View style={styles.introduction}>
              <AppText color="secondaryText">
                {t('follow.rejected.body', { limit: FREE_FOLLOW_LIMIT })}
              </AppText>
              <ActionButton
                icon="sparkles"
                label={t('paywall.seePremium')}
                onPress={() => openPaywall({ reason: 'upgrade' })}
              />
            </View>
          }
          renderItem={({ item: { entry } }) => (
            <EntryRow
              entry={entry}
              control={
                <ActionButton
                  variant="outline"
                  isCompact
                  label={t('common.dismiss')}
                  aria-label={t('follow.rejected.dismissTitle', { title: entry.title })}
                  onPress={() => dispatch(rejectedFollowDismissed(entry.id))}
                />
              }
            >
              <EntryCaptions entry={entry} />
            </EntryRow>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 14, paddingHorizontal: metrics.screenMargin, paddingBottom: 14 },
});
