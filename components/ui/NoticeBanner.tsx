import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

interface NoticeBannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function NoticeBanner({ icon, message, action, onDismiss }: NoticeBannerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(palette, 'warning') }]}
    >
      <Icon name={icon} size={18} color="warning" />
      <View style={styles.texts}>
        <AppText variant="secondary" weight="bold" color="warning" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TapTarget hitSlop={13} onPress={action.onPress}>
            <AppText variant="secondary" weight="bold" color="warning" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </TapTarget>
        )}
      </View>
      {onDismiss && (
        <TapTarget aria-label={t('common.dismiss')} hitSlop={13} onPress={onDismiss}>
          <Icon name="close" size={18} color="warning" />
        </TapTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: metrics.touchTarget,
    marginHorizontal: metrics.screenMargin,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  message: { flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
