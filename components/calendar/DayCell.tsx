import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TapTarget } from '@/components/ui/TapTarget';
import { dotColors } from '@/constants/colors';
import { MEDIA_TYPES } from '@/constants/media';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import type { CalendarDate } from '@/lib/api.gen';
import { formatDate } from '@/lib/dateLabels';
import type { FollowedRelease } from '@/lib/followedReleases';

interface DayCellProps {
  date: CalendarDate;
  releases?: FollowedRelease[];
  isInMonth: boolean;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, releases = [], isInMonth, isSelected, isToday, onSelect } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const mediaTypes = MEDIA_TYPES.filter((type) =>
    releases.some(({ release }) => release.item.type === type),
  );

  return (
    <TapTarget
      aria-label={t('calendar.dayLabel', {
        date: formatDate(date, 'long'),
        count: releases.length,
      })}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          isToday && { borderWidth: 2, borderColor: palette.today },
          isSelected && { backgroundColor: isToday ? palette.today : palette.accent },
        ]}
      >
        <AppText {...getNumberStyle(props)} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      </View>
      <View style={[styles.dots, !isInMonth && styles.outsideDots]}>
        {mediaTypes.map((type) => (
          <View
            key={type}
            testID={`dot-${type}`}
            style={[styles.dot, { backgroundColor: dotColors[type] }]}
          />
        ))}
      </View>
    </TapTarget>
  );
});

function getNumberStyle({ isSelected, isToday, isInMonth }: DayCellProps) {
  if (isSelected) return { color: 'onAccent', weight: 'extraBold' } as const;
  if (isToday) return { color: 'today', weight: 'extraBold' } as const;
  if (isInMonth) return { weight: 'semiBold' } as const;
  return { color: 'secondaryText', variant: 'secondary' } as const;
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 2, height: 47 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 17,
    overflow: 'hidden',
  },
  dots: { flexDirection: 'row', gap: 2 },
  outsideDots: { opacity: 0.4 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
