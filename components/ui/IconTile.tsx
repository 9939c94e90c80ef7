import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'accent', size = metrics.iconTileSize }: IconTileProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getTint(palette, color),
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
