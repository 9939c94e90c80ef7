import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowMenuButton } from '@/components/follow/FollowMenuButton';
import { useToday } from '@/hooks/useToday';
import { summarizeItem, summarizePerson } from '@/lib/catalog';
import { countDaysBetween } from '@/lib/dates';
import type { FeedRelease } from '@/lib/feed';
import { hasExactDate } from '@/lib/releaseGroups';
import {
  describeFallbackRegion,
  describeRelease,
  formatRegionalDate,
  joinLabels,
} from '@/lib/releaseLabels';

import { Artwork } from './Artwork';
import { DateChangeCaption } from './DateChangeCaption';
import { DayCountdown } from './DayCountdown';
import { EntryRow } from './EntryRow';
import { RowCaption, RowCaptionGroup } from './RowCaption';
import { TypeBadge } from './TypeBadge';

export interface ReleaseRowProps extends Omit<FeedRelease, 'isMuted'> {
  isMuted?: boolean;
  /** In the agenda the heading gives the date, and a menu replaces the countdown. */
  isInAgenda?: boolean;
}

export const ReleaseRow = memo(function ReleaseRow({
  release,
  viaPerson,
  isMuted,
  laterDateCount = 0,
  isInAgenda,
}: ReleaseRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const entry = summarizeItem(release.item);
  const dateText = isInAgenda
    ? describeFallbackRegion(release)
    : formatRegionalDate(release, today, 'medium');
  const hasCountdown = !isInAgenda && hasExactDate(release);

  return (
    <EntryRow
      entry={entry}
      note={hasCountdown && <DayCountdown dayCount={countDaysBetween(today, release.periodEnd)} />}
      control={isInAgenda && <FollowMenuButton entry={entry} />}
    >
      <TypeBadge
        type={release.item.type}
        note={joinLabels(
          describeRelease(release),
          laterDateCount > 0 && t('release.moreDates', { count: laterDateCount }),
        )}
      />
      <RowCaptionGroup>
        {dateText && <RowCaption text={dateText} />}
        {viaPerson && (
          <RowCaption
            text={viaPerson.name}
            leading={<Artwork subject={summarizePerson(viaPerson)} width={18} />}
          />
        )}
        <DateChangeCaption release={release} />
        {isMuted && <RowCaption icon="notifications-off-outline" text={t('follow.muted')} />}
      </RowCaptionGroup>
    </EntryRow>
  );
});
