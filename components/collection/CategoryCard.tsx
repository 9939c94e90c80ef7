import { uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/media/Artwork';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { TapTarget } from '@/components/ui/TapTarget';
import { dotColors } from '@/constants/colors';
import { FREE_FOLLOW_LIMIT } from '@/constants/limits';
import { mediaTypeByCategory, mediaTypeIcons } from '@/constants/media';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import type { Category } from '@/lib/api.gen';
import { describeNextRelease } from '@/lib/releaseLabels';
import { useStoreSelector } from '@/store/hooks';
import type { FollowedEntry } from '@/store/selectors/collection';
import { selectIsPremium } from '@/store/slices/sessionSlice';

const POSTER_WIDTH = 54;
const POSTER_OVERLAP = 28;

interface CategoryCardProps {
  category: Category;
  /** Ordered by next release. */
  entries: FollowedEntry[];
}

export function CategoryCard({ category, entries }: CategoryCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useStoreSelector(selectIsPremium);

  const mediaType = mediaTypeByCategory[category];
  const count = entries.length;
  // An actor listed under TV can have a movie coming next.
  const activeEntries = entries.filter(
    ({ follow, nextRelease }) =>
      follow.state === 'active' && (nextRelease?.item.type ?? mediaType) === mediaType,
  );
  const nextRelease = activeEntries[0]?.nextRelease;
  const noReleaseText = t(
    count > 0 ? 'collection.nothingUpcoming' : `collection.prompt.${category}`,
  );

  return (
    <TapTarget onPress={() => router.push(`/category/${category}`)}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.heading}>
            <IconTile icon={mediaTypeIcons[mediaType]} color={mediaType} />
            <View style={styles.labels}>
              <AppText variant="section">{t(`category.${category}`)}</AppText>
              <AppText variant="secondary" color="secondaryText">
                {isPremium
                  ? t('collection.followCount', { count })
                  : t('collection.followCountOfLimit', { count, limit: FREE_FOLLOW_LIMIT })}
              </AppText>
            </View>
          </View>
          {!isPremium && (
            <ProgressMeter fraction={count / FREE_FOLLOW_LIMIT} color={dotColors[mediaType]} />
          )}
          <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
            {nextRelease?.date ? describeNextRelease(nextRelease, today) : noReleaseText}
          </AppText>
        </View>
        {activeEntries.length > 0 && <OverlappingPosters entries={activeEntries} />}
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Card>
    </TapTarget>
  );
}

function OverlappingPosters({ entries }: Pick<CategoryCardProps, 'entries'>) {
  const palette = usePalette();
  const posterCount = useIsNarrowLayout() ? 1 : 3;
  const subjects = entries.map(({ nextRelease, entry }) => nextRelease?.item ?? entry);
  const posters = uniqBy(subjects, (subject) => subject.id).slice(0, posterCount);

  return (
    <View style={styles.posters}>
      {posters.map((subject, index) => (
        <Artwork
          key={subject.id}
          subject={subject}
          width={POSTER_WIDTH}
          style={[styles.poster, { zIndex: posterCount - index, borderColor: palette.card }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 104,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 11,
  },
  summary: { flex: 1, gap: 7 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  posters: { flexDirection: 'row-reverse', alignItems: 'center', paddingLeft: POSTER_OVERLAP },
  poster: { marginLeft: -POSTER_OVERLAP, borderWidth: 2 },
});
