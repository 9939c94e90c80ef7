import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateChangeCaption } from '@/components/media/DateChangeCaption';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useToday } from '@/hooks/useToday';
import type { MediaItem, ReleaseKind } from '@/lib/api.gen';
import { countDaysBetween } from '@/lib/dates';
import {
  hasExactDate,
  isUpcoming,
  listReleaseGroups,
  type ReleaseGroup,
} from '@/lib/releaseGroups';
import { describeRelease, formatRegionalDate, joinLabels } from '@/lib/releaseLabels';

const COLLAPSED_ROW_COUNT = 3;

const releaseKindIcons: Record<ReleaseKind, IconName> = {
  theatrical: 'ticket-outline',
  digital: 'play-circle-outline',
  episode: 'tv-outline',
  album: 'disc-outline',
  game: 'game-controller-outline',
  book: 'book-outline',
};

interface ReleaseDateListProps {
  item: MediaItem;
}

export function ReleaseDateList({ item }: ReleaseDateListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const releases = listReleaseGroups(item);
  if (releases.length === 0) return null;

  // Collapsed, the list starts at the next release, or shows the last ones when few remain.
  const pastCount = releases.filter((release) => !isUpcoming(release, today)).length;
  const firstIndex = Math.max(0, Math.min(pastCount, releases.length - COLLAPSED_ROW_COUNT));
  const visibleReleases = isExpanded
    ? releases
    : releases.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);

  return (
    <View style={styles.container}>
      <ListSection>
        {visibleReleases.map((release) => (
          <ReleaseDateRow key={release.id} release={release} />
        ))}
      </ListSection>
      {releases.length > COLLAPSED_ROW_COUNT && (
        <ActionButton
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded
              ? t('detail.showFewerDates')
              : t('detail.showAllDates', { count: releases.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function ReleaseDateRow({ release }: { release: ReleaseGroup }) {
  const { t } = useTranslation();
  const today = useToday();
  const dayCount = countDaysBetween(today, release.periodEnd);
  const hasCountdown = hasExactDate(release) && dayCount >= 0;
  const episodeTitle = release.releases.length === 1 ? release.title : undefined;

  return (
    <ListRow
      icon={releaseKindIcons[release.kind]}
      label={joinLabels(
        describeRelease(release) ?? t(`release.kind.${release.kind}`),
        episodeTitle,
      )}
      description={formatRegionalDate(release, today, 'long')}
      trailing={
        hasCountdown && (
          <AppText
            weight="bold"
            color={dayCount === 0 ? 'today' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {dayCount === 0 ? t('release.today') : t('release.dayCount', { count: dayCount })}
          </AppText>
        )
      }
    >
      <DateChangeCaption release={release} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingHorizontal: metrics.screenMargin, paddingTop: 14 },
});
