import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useImageUri } from '@/hooks/useImageUri';
import { usePalette } from '@/hooks/usePalette';
import { useStoreSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/deviceSlice';

import { type ArtworkSubject, GeneratedCover } from './GeneratedCover';

const POSTER_ASPECT_RATIO = 2 / 3;
const FADE_DURATION_MS = 150;

interface ArtworkProps {
  subject: ArtworkSubject;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A poster, a square album cover or a round portrait. */
export function Artwork({ subject, width, style }: ArtworkProps) {
  const palette = usePalette();
  const uri = useImageUri(subject.posterUrl);
  const isOffline = useStoreSelector(selectIsOffline);
  const [failure, setFailure] = useState<{ uri: string; wasOffline: boolean }>();
  // An image that failed offline gets another attempt once the app is online.
  const hasFailed =
    failure !== undefined && failure.uri === uri && (isOffline || !failure.wasOffline);
  const hasImage = uri !== undefined && !hasFailed;

  const isPerson = subject.type === 'person';
  const shape = {
    width,
    height: isPerson || subject.type === 'album' ? width : width / POSTER_ASPECT_RATIO,
    borderRadius: isPerson ? width / 2 : Math.min(12, width * 0.18),
  };

  return (
    <View
      aria-hidden
      style={[styles.frame, shape, hasImage && { backgroundColor: palette.fill }, style]}
    >
      {hasImage ? (
        <Image
          source={uri}
          recyclingKey={subject.id}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          onError={() => setFailure({ uri, wasOffline: isOffline })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GeneratedCover subject={subject} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
