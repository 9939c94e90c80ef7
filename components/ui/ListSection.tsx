import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Card } from './Card';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function ListSection({ title, footnote, children }: ListSectionProps) {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="overline" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: palette.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="secondary" color="secondaryText" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  caption: { marginHorizontal: 4 },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: 62 },
});
