import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { metrics } from '@/constants/metrics';
import { formatHour } from '@/lib/dateLabels';
import { has24HourClock } from '@/services/deviceLocale';
import { useStoreDispatch } from '@/store/hooks';
import { changePreferences } from '@/store/thunks/preferences';

interface HourSheetProps {
  selectedHour: number;
  onClose: () => void;
}

/** The system's time pickers always offer minutes, which the preference does not have. */
export function HourSheet({ selectedHour, onClose }: HourSheetProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const uses24HourClock = has24HourClock();

  function chooseHour(hour: number) {
    dispatch(changePreferences({ notifyHourLocal: hour }));
    onClose();
  }

  return (
    <ModalSheet label={t('notifications.timeTitle')} onClose={onClose}>
      <View>
        <AppText role="heading" variant="headline">
          {t('notifications.timeTitle')}
        </AppText>
        <AppText color="secondaryText">{t('notifications.timeBody')}</AppText>
      </View>
      <View role="radiogroup" style={styles.grid}>
        {range(24).map((hour) => (
          <ActionButton
            key={hour}
            role="radio"
            aria-checked={hour === selectedHour}
            variant={hour === selectedHour ? 'primary' : 'filled'}
            isCompact
            label={formatHour(hour, uses24HourClock)}
            onPress={() => chooseHour(hour)}
            style={styles.hour}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  hour: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 0,
    borderRadius: 12,
  },
});
