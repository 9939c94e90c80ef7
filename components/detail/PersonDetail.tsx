import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFollowActions } from '@/components/follow/useFollowActions';
import { ReleaseSection } from '@/components/media/ReleaseSection';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentPicker } from '@/components/ui/SegmentPicker';
import { metrics } from '@/constants/metrics';
import { useToday } from '@/hooks/useToday';
import type { Category, EntrySummary, MediaType, Person } from '@/lib/api.gen';
import { hasCategoryChoice, listWorks, summarizePerson } from '@/lib/catalog';
import { getFollowTarget } from '@/lib/follows';
import { joinLabels } from '@/lib/releaseLabels';
import { groupWorksByTiming } from '@/lib/works';
import { useStoreSelector } from '@/store/hooks';
import { selectLiveFollow } from '@/store/selectors/follows';
import { selectCatalog } from '@/store/selectors/releases';

import { DetailLayout } from './DetailLayout';

interface PersonDetailProps {
  person: Person;
  contextType?: MediaType;
}

export function PersonDetail({ person, contextType }: PersonDetailProps) {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useStoreSelector(selectCatalog);
  const follow = useStoreSelector((state) => selectLiveFollow(state, person.id));

  const entry = summarizePerson(person);
  const { category } = follow ?? getFollowTarget(entry, contextType);
  const { upcoming, later, released } = groupWorksByTiming(listWorks(person, catalog), today);
  const subtitle = joinLabels(
    t(`role.${person.role}`),
    t('detail.countsToward', { category: t(`category.${category}`) }),
  );

  return (
    <DetailLayout
      entry={entry}
      contextType={contextType}
      subtitle={
        <AppText variant="control" color="onArtwork" isCentered>
          {subtitle}
        </AppText>
      }
    >
      {follow && hasCategoryChoice(entry) && <CategoryPicker entry={entry} category={category} />}
      {upcoming.length + later.length === 0 && (
        <Card style={styles.emptyCard}>
          <ListRow
            icon="hourglass-outline"
            label={t('detail.noWorksTitle')}
            description={t(follow ? 'detail.noWorksFollowing' : 'detail.noWorksBody')}
          />
        </Card>
      )}
      <ReleaseSection
        title={t('feed.upcoming.label')}
        releases={upcoming.map((release) => ({ release }))}
      />
      <ReleaseSection
        title={t('feed.period.later')}
        releases={later.map((release) => ({ release }))}
      />
      <ReleaseSection
        title={t('detail.outNow')}
        releases={released.map((release) => ({ release }))}
      />
    </DetailLayout>
  );
}

function CategoryPicker({ entry, category }: { entry: EntrySummary; category: Category }) {
  const { t } = useTranslation();
  const applyAction = useFollowActions(entry);

  function changeCategory(nextCategory: Category) {
    if (nextCategory !== category) applyAction(nextCategory === 'tv' ? 'moveToTv' : 'moveToMovies');
  }

  return (
    <View style={styles.categoryRow}>
      <AppText color="secondaryText">{t('detail.category')}</AppText>
      <SegmentPicker<Category>
        options={[
          { value: 'movie', label: t('category.movie') },
          { value: 'tv', label: t('category.tv') },
        ]}
        selectedValue={category}
        onSelect={changeCategory}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: { marginHorizontal: metrics.screenMargin, marginTop: 14 },
  categoryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: metrics.screenMargin,
    paddingTop: 12,
  },
});
