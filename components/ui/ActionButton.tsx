import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget, type TapTargetProps } from './TapTarget';

type ButtonVariant = 'primary' | 'destructive' | 'filled' | 'selected' | 'outline' | 'text';

const variantColors: Record<
  ButtonVariant,
  { content: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onAccent', background: 'accent' },
  destructive: { content: 'onAccent', background: 'error' },
  filled: { content: 'text', background: 'fill' },
  selected: { content: 'accent', border: 'accent' },
  outline: { content: 'text', border: 'border' },
  text: { content: 'accent' },
};

interface ActionButtonProps extends TapTargetProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill at chip height, for rows and headers. */
  isCompact?: boolean;
  /** Shows only the icon. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLabelHidden,
  isBusy,
  style,
  ...tapProps
}: ActionButtonProps) {
  const palette = usePalette();
  const { content, background, border } = variantColors[variant];
  return (
    <TapTarget
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={isCompact ? (metrics.touchTarget - metrics.chipHeight) / 2 : undefined}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: palette[background] },
        border && { borderColor: palette[border], borderWidth: 1 },
        style,
      ]}
      {...tapProps}
    >
      {isBusy && <ActivityIndicator color={palette[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 20} color={content} />}
      {!isLabelHidden && (
        <AppText
          variant={isCompact ? 'control' : 'rowTitle'}
          weight="bold"
          color={content}
          isCentered
          maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: metrics.buttonHeight,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: metrics.cardRadius,
  },
  compact: {
    gap: 4,
    minHeight: metrics.chipHeight,
    paddingHorizontal: 13,
    borderRadius: metrics.pillRadius,
  },
  label: { flexShrink: 1 },
});
