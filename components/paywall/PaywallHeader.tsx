import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PosterFan } from '@/components/media/PosterFan';
import { AppText } from '@/components/ui/AppText';
import { darkPalette, gradients } from '@/constants/colors';
import { FREE_FOLLOW_LIMIT } from '@/constants/limits';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { PaletteContext } from '@/hooks/usePalette';
import type { PaywallRequest } from '@/store/slices/paywallSlice';

/** In a shorter window the posters would push the benefits out of view. */
const MIN_HEIGHT_FOR_POSTERS = 720;

interface PaywallHeaderProps {
  request: PaywallRequest;
}

export function PaywallHeader({ request }: PaywallHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const reasonText =
    request.reason === 'limit'
      ? t(`paywall.limit.${request.change.category}`, { limit: FREE_FOLLOW_LIMIT })
      : t(`paywall.reason.${request.reason}`);

  return (
    <PaletteContext value={darkPalette}>
      <LinearGradient
        colors={gradients.premium}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={[styles.header, { paddingTop: top + 48 }]}
      >
        {height >= MIN_HEIGHT_FOR_POSTERS && (
          <PosterFan mediaTypes={['book', 'game', 'movie', 'tv', 'album']} />
        )}
        <AppText variant="overline" color="accent" isCentered>
          {t('paywall.productName')}
        </AppText>
        <AppText
          role="heading"
          variant="screenTitle"
          color="onArtwork"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('paywall.headline')}
        </AppText>
        <AppText color="onArtwork" isCentered>
          {reasonText}
        </AppText>
      </LinearGradient>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 3,
    paddingHorizontal: metrics.screenMargin,
    paddingBottom: 22,
    overflow: 'hidden',
  },
});
