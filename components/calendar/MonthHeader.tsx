import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { metrics } from '@/constants/metrics';
import { fontFamilies } from '@/constants/typography';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePalette } from '@/hooks/usePalette';
import type { CalendarDate } from '@/lib/api.gen';
import { formatDate } from '@/lib/dateLabels';
import { getYear } from '@/lib/dates';

interface MonthHeaderProps {
  monthStart: CalendarDate;
  onMonthChange: (monthCount: number) => void;
  onTodayPress: () => void;
}

export function MonthHeader({ monthStart, onMonthChange, onTodayPress }: MonthHeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.header}>
      <FittedText role="heading" numberOfLines={1} style={styles.title}>
        {formatDate(monthStart, 'month')}{' '}
        <Text style={[styles.year, { color: palette.secondaryText }]}>{getYear(monthStart)}</Text>
      </FittedText>
      {isNarrow ? (
        <IconButton icon="today-outline" label={t('release.today')} onPress={onTodayPress} />
      ) : (
        <ActionButton
          variant="outline"
          isCompact
          label={t('release.today')}
          onPress={onTodayPress}
          style={styles.todayButton}
        />
      )}
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        onPress={() => onMonthChange(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        onPress={() => onMonthChange(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: metrics.headerHeight,
    paddingLeft: metrics.screenMargin,
    paddingRight: metrics.screenMargin - 2,
  },
  title: { flex: 1, marginRight: 4 },
  year: { fontFamily: fontFamilies.regular },
  todayButton: { minHeight: 40, marginRight: 2 },
});
