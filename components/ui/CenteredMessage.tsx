import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface CenteredMessageProps {
  icon?: IconName;
  /** Shown where the icon would be. */
  illustration?: ReactNode;
  title: string;
  titleVariant?: 'headline' | 'screenTitle';
  body: string;
}

export function CenteredMessage({
  icon,
  illustration,
  title,
  titleVariant = 'headline',
  body,
}: CenteredMessageProps) {
  return (
    <View style={styles.message}>
      {icon ? <IconTile icon={icon} size={72} /> : illustration}
      <AppText
        role="heading"
        variant={titleVariant}
        isCentered
        style={[styles.title, titleVariant === 'headline' && styles.narrowTitle]}
      >
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.body}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'stretch', alignItems: 'center', gap: 6, paddingVertical: 10 },
  title: { width: '100%', maxWidth: 400, marginTop: 16 },
  narrowTitle: { maxWidth: 290 },
  body: { width: '100%', maxWidth: 320 },
});
