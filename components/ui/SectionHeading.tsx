import { StyleSheet, View } from 'react-native';

import { metrics } from '@/constants/metrics';

import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface SectionHeadingProps {
  title: string;
  note?: string;
  /** Makes the note a button. */
  onNotePress?: () => void;
}

export function SectionHeading({ title, note, onNotePress }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {onNotePress ? (
        <TapTarget hitSlop={13} onPress={onNotePress}>
          <AppText variant="secondary" weight="semiBold" color="accent">
            {note}
          </AppText>
        </TapTarget>
      ) : (
        <AppText variant="secondary" color="secondaryText">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: metrics.screenMargin,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: { flexShrink: 1 },
});
