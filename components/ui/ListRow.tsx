import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { TapTarget, type TapTargetProps } from './TapTarget';

export interface ListRowProps extends Pick<
  TapTargetProps,
  'role' | 'aria-checked' | 'disabled' | 'style'
> {
  label: string;
  description?: string;
  /** Shown under the description. */
  children?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown where the icon would be. */
  leading?: ReactNode;
  isDestructive?: boolean;
  value?: string;
  /** Replaces the chevron of a row with `onPress`. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  children,
  icon,
  iconColor,
  leading,
  isDestructive,
  value,
  trailing,
  onPress,
  style,
  ...tapProps
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={isDestructive ? 'error' : iconColor} /> : leading}
      <View style={styles.texts}>
        <View style={[styles.labels, value !== undefined && styles.labelsBesideValue]}>
          <AppText weight="bold" color={isDestructive ? 'error' : 'text'}>
            {label}
          </AppText>
          {description && (
            <AppText variant="secondary" color="secondaryText">
              {description}
            </AppText>
          )}
          {children}
        </View>
        {value && (
          <AppText color="secondaryText" style={styles.labels}>
            {value}
          </AppText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="secondaryText" /> : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <TapTarget onPress={() => onPress()} style={[styles.row, style]} {...tapProps}>
      {content}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 57,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // The value moves under the label when both do not fit.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  labels: { flexShrink: 1 },
  labelsBesideValue: { maxWidth: '80%' },
});
