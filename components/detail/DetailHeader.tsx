import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/media/Artwork';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { TapTarget } from '@/components/ui/TapTarget';
import { shadows } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { typeScale } from '@/constants/typography';
import type { EntrySummary, EntryType } from '@/lib/api.gen';
import { truncateText } from '@/lib/text';

const MIN_TITLE_FONT_SIZE = 11;
/** About what two lines hold at that size. React Native 0.86 ignores minimumFontScale and would shrink further. */
const MAX_FITTED_TITLE_LENGTH = 125;

const artworkWidths: Record<EntryType, number> = {
  movie: 140,
  tv: 140,
  game: 140,
  book: 140,
  album: 188,
  person: 112,
};

interface DetailHeaderProps {
  entry: EntrySummary;
  subtitle: ReactNode;
  artworkScale?: number;
}

export function DetailHeader({ entry, subtitle, artworkScale = 1 }: DetailHeaderProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetLabel = t(entry.type === 'person' ? 'detail.fullName' : 'detail.fullTitle');

  return (
    <View style={styles.header}>
      <Artwork
        subject={entry}
        width={artworkWidths[entry.type] * artworkScale}
        style={styles.artwork}
      />
      <TapTarget
        aria-label={entry.title}
        accessibilityHint={t('detail.fullTitleHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.titleTarget}
      >
        <FittedText
          color="onArtwork"
          isCentered
          numberOfLines={2}
          minimumFontScale={MIN_TITLE_FONT_SIZE / typeScale.fittedTitle.fontSize}
        >
          {truncateText(entry.title, MAX_FITTED_TITLE_LENGTH)}
        </FittedText>
      </TapTarget>
      {subtitle}

      {isSheetOpen && (
        <ModalSheet label={sheetLabel} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="overline" color="secondaryText">
            {sheetLabel}
          </AppText>
          <AppText variant="headline" selectable>
            {entry.title}
          </AppText>
          <ActionButton
            variant="filled"
            label={t('common.close')}
            onPress={() => setIsSheetOpen(false)}
          />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingHorizontal: metrics.screenMargin, paddingBottom: 18 },
  artwork: { marginBottom: 8, boxShadow: shadows.artwork },
  titleTarget: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingVertical: 4,
  },
});
