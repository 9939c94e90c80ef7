import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/api.gen';
import { formatDate } from '@/lib/dateLabels';
import { getMonthStart } from '@/lib/dates';
import type { FollowedRelease } from '@/lib/followedReleases';
import { buildMonthGrid } from '@/lib/monthGrid';
import { getFirstWeekday } from '@/services/deviceLocale';

import { DayCell } from './DayCell';
import { useMonthSwipe } from './useMonthSwipe';

interface MonthGridProps {
  selectedDate: CalendarDate;
  releasesByDate: Record<CalendarDate, FollowedRelease[]>;
  onSelect: (date: CalendarDate) => void;
  onMonthChange: (monthCount: number) => void;
}

export function MonthGrid({
  selectedDate,
  releasesByDate,
  onSelect,
  onMonthChange,
}: MonthGridProps) {
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const monthStart = getMonthStart(selectedDate);
  const weeks = useMemo(() => buildMonthGrid(monthStart, getFirstWeekday()), [monthStart]);
  const { swipeGesture, swipeStyle } = useMonthSwipe(onMonthChange);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="badge"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        <Animated.View style={[isWideLayout && styles.spacedWeeks, swipeStyle]}>
          {weeks.map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map((date) => (
                <DayCell
                  key={date}
                  date={date}
                  releases={releasesByDate[date]}
                  isInMonth={getMonthStart(date) === monthStart}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onSelect={onSelect}
                />
              ))}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 8, overflow: 'hidden' },
  spacedWeeks: { gap: 18, paddingVertical: 8 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 6 },
});
