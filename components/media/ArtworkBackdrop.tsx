import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients } from '@/constants/colors';
import { useImageUri } from '@/hooks/useImageUri';

import { type ArtworkSubject, CoverGradient } from './GeneratedCover';

interface ArtworkBackdropProps {
  subject: ArtworkSubject;
  scrim?: 'artworkScrim' | 'headerScrim';
}

/** Fills its parent with blurred artwork, dark enough for white text. */
export function ArtworkBackdrop({ subject, scrim = 'artworkScrim' }: ArtworkBackdropProps) {
  const uri = useImageUri(subject.posterUrl);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <CoverGradient id={subject.id} />
      {uri && (
        <Image
          source={uri}
          blurRadius={32}
          cachePolicy="memory-disk"
          recyclingKey={subject.id}
          style={styles.image}
        />
      )}
      <LinearGradient colors={gradients[scrim]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  // Larger than the backdrop, which crops the lettering at the edges of a poster.
  image: { flex: 1, margin: -64 },
});
