import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TypeBadge } from '@/components/media/TypeBadge';
import { AppText } from '@/components/ui/AppText';
import { metrics } from '@/constants/metrics';
import { useToday } from '@/hooks/useToday';
import type { MediaItem } from '@/lib/api.gen';
import { summarizeItem } from '@/lib/catalog';
import { describeItemTiming } from '@/lib/releaseLabels';

import { CreditList } from './CreditList';
import { DetailLayout } from './DetailLayout';
import { LinkButtons } from './LinkButtons';
import { ProviderList } from './ProviderList';
import { ReleaseDateList } from './ReleaseDateList';

interface TitleDetailProps {
  item: MediaItem;
}

export function TitleDetail({ item }: TitleDetailProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DetailLayout
      entry={summarizeItem(item)}
      subtitle={<TypeBadge type={item.type} note={describeItemTiming(item, today)} isOnArtwork />}
    >
      <ReleaseDateList item={item} />
      {(item.type === 'movie' || item.type === 'tv') && <ProviderList itemId={item.id} />}
      {item.type === 'album' && (
        <LinkButtons
          title={t('detail.listenOn')}
          icon="play"
          links={item.externalLinks}
          siteNames={['spotify', 'appleMusic', 'deezer']}
        />
      )}
      {item.overview && <AppText style={styles.overview}>{item.overview}</AppText>}
      <CreditList item={item} />
      <LinkButtons
        title={t('detail.lookItUp')}
        icon="open-outline"
        links={item.externalLinks}
        siteNames={['steam', 'openLibrary', 'imdb', 'tmdb']}
      />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: metrics.screenMargin, paddingTop: 16 },
});
