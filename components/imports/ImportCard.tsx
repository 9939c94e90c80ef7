import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { ColorName } from '@/constants/colors';

interface ImportCardProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  description: string;
  children?: ReactNode;
}

export function ImportCard({ icon, iconColor, title, description, children }: ImportCardProps) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={iconColor} />
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
