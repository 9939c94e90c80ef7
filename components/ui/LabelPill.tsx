import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, overlayColors } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface LabelPillProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

export function LabelPill({ icon, label, color }: LabelPillProps) {
  const palette = usePalette();
  const backgroundColor =
    color === 'onArtwork' ? overlayColors.darkControl : getTint(palette, color);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={12} color={color} />
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: metrics.pillRadius,
  },
});
