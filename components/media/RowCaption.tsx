import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

interface RowCaptionProps {
  text: string;
  icon?: IconName;
  /** A small portrait before the text. */
  leading?: ReactNode;
  isWarning?: boolean;
}

/** A secondary line of a row. */
export function RowCaption({ text, icon, leading, isWarning }: RowCaptionProps) {
  const color = isWarning ? 'warning' : 'secondaryText';
  return (
    <View style={styles.caption}>
      {leading}
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="secondary"
        color={color}
        weight={isWarning ? 'bold' : undefined}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Lays RowCaptions side by side, and wraps them where they do not fit. */
export function RowCaptionGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  text: { flexShrink: 1 },
});
