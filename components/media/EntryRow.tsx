import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openDetail } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { TapTarget } from '@/components/ui/TapTarget';
import { metrics } from '@/constants/metrics';
import type { EntryType } from '@/lib/api.gen';

import { Artwork } from './Artwork';
import type { ArtworkSubject } from './GeneratedCover';

interface EntryContentProps {
  entry: ArtworkSubject;
  /** Never truncates the title. Volumes of a series can differ only in their last word. */
  hasFullTitle?: boolean;
  /** The lines under the title. */
  children: ReactNode;
}

export function EntryContent({ entry, hasFullTitle, children }: EntryContentProps) {
  return (
    <View style={styles.content}>
      <Artwork subject={entry} width={metrics.rowArtworkWidth} />
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={hasFullTitle ? undefined : 2}>
          {entry.title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

interface EntryRowProps extends EntryContentProps {
  /** Text at the end of the row, inside its tap target. */
  note?: ReactNode;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  contextType?: EntryType;
}

/** A title or person in a list. A tap opens Detail. */
export function EntryRow({ note, control, contextType, ...contentProps }: EntryRowProps) {
  return (
    <View style={styles.row}>
      <TapTarget onPress={() => openDetail(contentProps.entry, contextType)} style={styles.target}>
        <EntryContent {...contentProps} />
        {note}
      </TapTarget>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: metrics.screenMargin,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 7 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 3 },
});
