import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TapTarget } from '@/components/ui/TapTarget';
import { providerColors } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import type { Provider } from '@/lib/api.gen';
import { getFirstLetter, pickByHash } from '@/lib/text';

import { openExternalPage } from './openExternalPage';

interface ProviderCardProps {
  provider: Provider;
}

export function ProviderCard({ provider: { name, offer, url } }: ProviderCardProps) {
  const { t } = useTranslation();
  const card = (
    <Card style={styles.card}>
      <View
        aria-hidden
        style={[styles.monogram, { backgroundColor: pickByHash(providerColors, name) }]}
      >
        <AppText variant="rowTitle" color="onArtwork" allowFontScaling={false}>
          {getFirstLetter(name)}
        </AppText>
      </View>
      <View>
        <AppText variant="control" weight="bold">
          {name}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t(`detail.offer.${offer}`)}
        </AppText>
      </View>
    </Card>
  );

  if (!url) return card;
  return (
    <TapTarget role="link" onPress={() => openExternalPage(url)}>
      {card}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 9, padding: 8, paddingRight: 14 },
  monogram: {
    alignItems: 'center',
    justifyContent: 'center',
    width: metrics.iconTileSize,
    height: metrics.iconTileSize,
    borderRadius: 10,
  },
});
