import { StyleSheet, View } from 'react-native';

import { type ColorName, overlayColors } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

type IconButtonVariant = 'filled' | 'plain' | 'onArtwork';

const iconColors: Record<IconButtonVariant, ColorName> = {
  filled: 'text',
  plain: 'secondaryText',
  onArtwork: 'onArtwork',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
}

export function IconButton({ icon, label, onPress, variant = 'filled' }: IconButtonProps) {
  const palette = usePalette();
  const backgroundColor = {
    filled: palette.fill,
    plain: undefined,
    onArtwork: overlayColors.darkControl,
  }[variant];
  return (
    <TapTarget aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} color={iconColors[variant]} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  target: { width: metrics.touchTarget, height: metrics.touchTarget, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.pillRadius,
  },
});
