import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { coverGradients } from '@/constants/colors';
import { mediaTypeIcons } from '@/constants/media';
import type { EntrySummary } from '@/lib/api.gen';
import { getMonogram, pickByHash } from '@/lib/text';

const MIN_WIDTH_FOR_TITLE = 90;

export type ArtworkSubject = Pick<EntrySummary, 'id' | 'type' | 'title' | 'posterUrl'>;

export function CoverGradient({ id }: Pick<ArtworkSubject, 'id'>) {
  return (
    <LinearGradient
      colors={pickByHash(coverGradients, id)}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface GeneratedCoverProps {
  subject: ArtworkSubject;
  width: number;
}

/** Fills its parent with a cover for a title or person that has no artwork. */
export function GeneratedCover({ subject, width }: GeneratedCoverProps) {
  return (
    <>
      <CoverGradient id={subject.id} />
      <View style={styles.content}>
        <CoverContent subject={subject} width={width} />
      </View>
    </>
  );
}

function CoverContent({ subject: { type, title }, width }: GeneratedCoverProps) {
  if (type === 'person') {
    return (
      <AppText
        allowFontScaling={false}
        weight="extraBold"
        color="onArtwork"
        style={{ fontSize: width * 0.38, lineHeight: width * 0.54 }}
      >
        {getMonogram(title)}
      </AppText>
    );
  }
  if (width < MIN_WIDTH_FOR_TITLE) {
    return <Icon name={mediaTypeIcons[type]} size={width * 0.4} color="onArtwork" />;
  }

  const isLong = title.length > 30 || title.split(' ').some((word) => word.length > 11);
  const fontSize = width * (isLong ? 0.105 : 0.125);
  return (
    <View style={[styles.titledCover, { padding: width * 0.09 }]}>
      <View style={[styles.watermark, { top: width * 0.08, right: -width * 0.18 }]}>
        <Icon name={mediaTypeIcons[type]} size={width * 0.8} color="onArtwork" />
      </View>
      <Icon name={mediaTypeIcons[type]} size={width * 0.16} color="onArtwork" />
      <AppText
        allowFontScaling={false}
        weight="extraBold"
        color="onArtwork"
        numberOfLines={type === 'album' ? 3 : 5}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  titledCover: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  watermark: { position: 'absolute', opacity: 0.1, transform: [{ rotate: '12deg' }] },
});
