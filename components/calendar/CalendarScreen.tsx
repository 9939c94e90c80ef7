import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { DataBanners } from '@/components/notices/DataBanners';
import { Screen } from '@/components/ui/Screen';
import { metrics } from '@/constants/metrics';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { usePalette } from '@/hooks/usePalette';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/api.gen';
import { addCalendarMonths, getMonthStart } from '@/lib/dates';
import { pickDateInMonth } from '@/lib/monthGrid';
import { useStoreSelector } from '@/store/hooks';
import { selectReleasesByDate } from '@/store/selectors/releases';

import { ComingLaterList } from './ComingLaterList';
import { DayAgenda } from './DayAgenda';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

export function CalendarScreen() {
  const palette = usePalette();
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const refreshProps = usePullToRefresh();
  const releasesByDate = useStoreSelector(selectReleasesByDate);
  // Until the user picks a day, the selection moves with `today` at midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate>();
  const selectedDate = pickedDate ?? today;
  const monthStart = getMonthStart(selectedDate);

  function changeMonth(monthCount: number) {
    setPickedDate(
      pickDateInMonth(
        addCalendarMonths(monthStart, monthCount),
        today,
        Object.keys(releasesByDate),
      ),
    );
  }

  const header = (
    <MonthHeader
      monthStart={monthStart}
      onMonthChange={changeMonth}
      onTodayPress={() => setPickedDate(undefined)}
    />
  );
  const grid = (
    <MonthGrid
      selectedDate={selectedDate}
      releasesByDate={releasesByDate}
      onSelect={setPickedDate}
      onMonthChange={changeMonth}
    />
  );
  const agenda = (
    <DayAgenda
      date={selectedDate}
      releases={releasesByDate[selectedDate]}
      onSelectDate={setPickedDate}
    />
  );
  const panelColors = { backgroundColor: palette.surface, borderColor: palette.border };

  if (isWideLayout) {
    return (
      <Screen maxWidth="100%">
        <View style={styles.columns}>
          <View style={styles.monthColumn}>
            {header}
            <DataBanners />
            <ScrollView
              contentContainerStyle={styles.columnContent}
              refreshControl={<RefreshControl {...refreshProps} />}
            >
              {grid}
              <ComingLaterList monthStart={monthStart} />
            </ScrollView>
          </View>
          <View style={[styles.agendaColumn, panelColors]}>
            <ScrollView contentContainerStyle={styles.columnContent}>{agenda}</ScrollView>
          </View>
        </View>
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      <DataBanners />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {grid}
        <View style={[styles.agendaPanel, panelColors]}>
          {agenda}
          <ComingLaterList monthStart={monthStart} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  agendaPanel: {
    flexGrow: 1,
    // The side borders lie off screen, so that only the rounded top edge shows.
    marginHorizontal: -1,
    marginTop: 6,
    paddingBottom: metrics.listEndPadding,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: metrics.panelRadius,
    borderTopRightRadius: metrics.panelRadius,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: metrics.screenMargin,
    paddingTop: 12,
  },
  columnContent: { paddingBottom: metrics.listEndPadding },
  monthColumn: { flex: 1 },
  agendaColumn: {
    width: '44%',
    marginBottom: 32,
    padding: 4,
    borderWidth: 1,
    borderRadius: metrics.panelRadius,
    overflow: 'hidden',
  },
});
