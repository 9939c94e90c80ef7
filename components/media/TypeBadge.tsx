import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelPill } from '@/components/ui/LabelPill';
import { mediaTypeIcons } from '@/constants/media';
import type { MediaType } from '@/lib/api.gen';

interface TypeBadgeProps {
  type: MediaType;
  /** Shown beside the badge. */
  note?: string;
  isOnArtwork?: boolean;
}

export function TypeBadge({ type, note = '', isOnArtwork }: TypeBadgeProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <LabelPill
        icon={mediaTypeIcons[type]}
        label={t(`mediaType.${type}`)}
        color={isOnArtwork ? 'onArtwork' : type}
      />
      {note !== '' && (
        <AppText
          variant={isOnArtwork ? 'control' : 'secondary'}
          color={isOnArtwork ? 'onArtwork' : 'secondaryText'}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  note: { flexShrink: 1 },
});
