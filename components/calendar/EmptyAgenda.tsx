import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openTab } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowListPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { mediaTypeIcons } from '@/constants/media';
import { metrics } from '@/constants/metrics';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/api.gen';
import { formatDay } from '@/lib/dateLabels';
import { useStoreSelector } from '@/store/hooks';
import { selectIsAwaitingData } from '@/store/selectors/follows';
import { selectFirstReleaseAfter, selectIsFilteredToNothing } from '@/store/selectors/releases';
import { selectIsOffline } from '@/store/slices/deviceSlice';

interface EmptyAgendaProps {
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function EmptyAgenda(props: EmptyAgendaProps) {
  const { t } = useTranslation();
  const isLoading = useStoreSelector(
    (state) => selectIsAwaitingData(state) && !selectIsOffline(state),
  );
  if (isLoading) return <RowListPlaceholder />;

  return (
    <View style={styles.container}>
      <AppText color="secondaryText">{t('calendar.emptyDay')}</AppText>
      <Card>
        <NextStepRow {...props} />
      </Card>
    </View>
  );
}

function NextStepRow({ date, onSelectDate }: EmptyAgendaProps) {
  const { t } = useTranslation();
  const today = useToday();
  const nextRelease = useStoreSelector((state) => selectFirstReleaseAfter(state, date));
  const isFilteredToNothing = useStoreSelector(selectIsFilteredToNothing);

  if (nextRelease) {
    const { item, periodEnd } = nextRelease;
    return (
      <ListRow
        icon={mediaTypeIcons[item.type]}
        iconColor={item.type}
        label={t('calendar.nextRelease', { title: item.title })}
        description={formatDay(periodEnd, today, 'long')}
        onPress={() => onSelectDate(periodEnd)}
      />
    );
  }
  if (isFilteredToNothing) {
    return (
      <ListRow
        icon="options-outline"
        label={t('feed.chooseTypes')}
        description={t('feed.filteredBody')}
        onPress={() => openTab('/settings')}
      />
    );
  }
  return (
    <ListRow
      icon="search"
      label={t('calendar.findTitle')}
      description={t('calendar.findBody')}
      onPress={() => openTab('/search')}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: 12, paddingHorizontal: metrics.screenMargin },
});
