import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowMenuButton } from '@/components/follow/FollowMenuButton';
import { EntryCaptions } from '@/components/media/EntryCaptions';
import { EntryRow } from '@/components/media/EntryRow';
import { RowCaption, RowCaptionGroup } from '@/components/media/RowCaption';
import { TypeBadge } from '@/components/media/TypeBadge';
import { useToday } from '@/hooks/useToday';
import { describeNextRelease, describeRelease, formatRegionalDate } from '@/lib/releaseLabels';
import type { FollowedEntry } from '@/store/selectors/collection';

import { SwipeActions } from './SwipeActions';

interface FollowedEntryRowProps extends FollowedEntry {
  onBeforeAction: () => void;
}

export const FollowedEntryRow = memo(function FollowedEntryRow({
  follow,
  entry,
  nextRelease,
  onBeforeAction,
}: FollowedEntryRowProps) {
  const { t } = useTranslation();
  const today = useToday();

  function getReleaseText() {
    if (entry.type !== 'person') {
      return nextRelease && formatRegionalDate(nextRelease, today, 'medium');
    }
    return nextRelease ? describeNextRelease(nextRelease, today) : t('collection.nothingUpcoming');
  }
  const releaseText = getReleaseText();

  return (
    <SwipeActions entry={entry} follow={follow} onBeforeAction={onBeforeAction}>
      <EntryRow
        entry={entry}
        control={<FollowMenuButton entry={entry} onBeforeAction={onBeforeAction} />}
      >
        {nextRelease && entry.type !== 'person' ? (
          <TypeBadge type={entry.type} note={describeRelease(nextRelease)} />
        ) : (
          <EntryCaptions entry={entry} />
        )}
        <RowCaptionGroup>
          {releaseText && <RowCaption text={releaseText} />}
          {!follow.notify && (
            <RowCaption icon="notifications-off-outline" text={t('follow.muted')} />
          )}
        </RowCaptionGroup>
      </EntryRow>
    </SwipeActions>
  );
});
