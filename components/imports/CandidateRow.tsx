import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/media/Artwork';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { metrics } from '@/constants/metrics';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate, CandidateStatus, ImportMatch } from '@/lib/api.gen';
import { formatEntryDate } from '@/lib/releaseLabels';

interface CandidateRowProps {
  match: ImportMatch;
  status: CandidateStatus;
  entryType: 'person' | 'game';
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export const CandidateRow = memo(function CandidateRow(props: CandidateRowProps) {
  const { match, status, entryType, isSelected, onToggle } = props;
  const today = useToday();
  const rowProps = {
    leading: (
      <Artwork subject={{ ...match, type: entryType, posterUrl: match.imageUrl }} width={48} />
    ),
    label: match.title,
    description: describeCandidate(props, today),
    style: styles.row,
  };

  if (status === 'followed') {
    return (
      <ListRow {...rowProps} trailing={<Icon name="checkmark" size={26} color="secondaryText" />} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        isSelected ? (
          <Icon name="checkbox" size={26} color="accent" />
        ) : (
          <Icon name="square-outline" size={26} color="secondaryText" />
        )
      }
      onPress={() => onToggle(match.id)}
    />
  );
});

function describeCandidate(
  { match, status, entryType }: CandidateRowProps,
  today: CalendarDate,
): string {
  if (status === 'followed' || status === 'unfollowed' || status === 'declined') {
    return t(`imports.status.${status}`);
  }

  const date = formatEntryDate({ ...match, type: entryType }, today);
  if (entryType === 'game') return date;
  if (!match.workTitle) return t('role.musician');
  const hasNextWork = status === 'new' && match.releaseDate !== undefined;
  return t(hasNextWork ? 'imports.nextWork' : 'imports.knownFor', { title: match.workTitle, date });
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: metrics.screenMargin, paddingVertical: 7 },
});
