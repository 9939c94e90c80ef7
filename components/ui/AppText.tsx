import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  fontFamilies,
  type FontWeightName,
  MAX_FONT_SCALE,
  type TextVariant,
  typeScale,
} from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typeScale[variant],
        { color: palette[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
