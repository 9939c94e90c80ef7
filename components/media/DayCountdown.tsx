import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

interface DayCountdownProps {
  /** Negative for a past date. */
  dayCount: number;
}

export function DayCountdown({ dayCount }: DayCountdownProps) {
  const { t } = useTranslation();
  const count = Math.abs(dayCount);
  return (
    <View style={styles.countdown}>
      {dayCount === 0 ? (
        <AppText weight="bold" color="today" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('release.today')}
        </AppText>
      ) : (
        <>
          <AppText variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {count}
          </AppText>
          <AppText
            variant="badge"
            weight="regular"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.unit}
          >
            {t(dayCount > 0 ? 'release.dayUnit' : 'release.dayAgoUnit', { count })}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', minWidth: 48 },
  unit: { marginTop: -3 },
});
