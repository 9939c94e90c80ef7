import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { overlayColors, shadows } from '@/constants/colors';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { type Banner, hideBanner, useOverlayState } from './overlayState';

/** Stands in for system dialogs and notification banners. */
export function DevOverlay() {
  const { banner, prompt } = useOverlayState();
  return (
    <>
      {prompt && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Card role="dialog" aria-label={prompt.title} style={styles.prompt}>
            <AppText variant="rowTitle" isCentered>
              {prompt.title}
            </AppText>
            {prompt.choices.map((choice) => (
              <ActionButton key={choice.label} variant="filled" {...choice} />
            ))}
          </Card>
        </View>
      )}
      {banner && (
        <Card style={styles.banner}>
          <ListRow
            icon="notifications"
            label={banner.text}
            description={banner.source}
            trailing={null}
            onPress={() => openBanner(banner)}
          />
        </Card>
      )}
    </>
  );
}

function openBanner(banner: Banner) {
  hideBanner();
  banner.onPress?.();
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColors.darkControl,
  },
  prompt: { gap: 10, width: 280, padding: 16 },
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 420,
    boxShadow: shadows.artwork,
  },
});
