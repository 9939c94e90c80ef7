import { StyleSheet, View } from 'react-native';

import { PosterFollowToggle } from '@/components/follow/PosterFollowToggle';
import { Artwork } from '@/components/media/Artwork';
import { openDetail } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { TapTarget } from '@/components/ui/TapTarget';
import { useToday } from '@/hooks/useToday';
import type { EntrySummary } from '@/lib/api.gen';
import { formatEntryDate } from '@/lib/releaseLabels';

interface PosterCardProps {
  entry: EntrySummary;
  width: number;
}

export function PosterCard({ entry, width }: PosterCardProps) {
  const today = useToday();
  return (
    <View style={{ width }}>
      <TapTarget onPress={() => openDetail(entry)}>
        <Artwork subject={entry} width={width} />
        <AppText variant="control" weight="bold" numberOfLines={1} style={styles.title}>
          {entry.title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatEntryDate(entry, today)}
        </AppText>
      </TapTarget>
      <PosterFollowToggle entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 6 },
});
