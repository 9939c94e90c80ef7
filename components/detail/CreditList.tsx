import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { FollowToggle } from '@/components/follow/FollowToggle';
import { EntryRow } from '@/components/media/EntryRow';
import { RowCaption } from '@/components/media/RowCaption';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { MediaItem } from '@/lib/api.gen';
import { summarizeCredit } from '@/lib/catalog';
import { joinLabels } from '@/lib/releaseLabels';

interface CreditListProps {
  item: MediaItem;
}

/** One row for each credited person, with all their roles on the title. */
export function CreditList({ item: { credits, type } }: CreditListProps) {
  const { t } = useTranslation();
  if (credits.length === 0) return null;
  const people = uniqBy(credits, (credit) => credit.personId).map(summarizeCredit);

  return (
    <>
      <SectionHeading title={t('detail.people')} />
      {people.map((person) => {
        const roleNames = credits
          .filter(({ personId }) => personId === person.id)
          .map(({ role }) => t(`role.${role}`));
        return (
          <EntryRow
            key={person.id}
            entry={person}
            contextType={type}
            control={<FollowToggle entry={person} contextType={type} />}
          >
            <RowCaption text={joinLabels(...roleNames)} />
          </EntryRow>
        );
      })}
    </>
  );
}
