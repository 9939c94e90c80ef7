import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';
import type { EntrySummary } from '@/lib/api.gen';
import { formatEntryDate } from '@/lib/releaseLabels';

import { RowCaption } from './RowCaption';
import { TypeBadge } from './TypeBadge';

interface EntryCaptionsProps {
  entry: EntrySummary;
}

/** A title's type, date and creator, or a person's role. */
export function EntryCaptions({ entry }: EntryCaptionsProps) {
  const { t } = useTranslation();
  const today = useToday();
  if (entry.type === 'person') return entry.role && <RowCaption text={t(`role.${entry.role}`)} />;
  return (
    <>
      <TypeBadge
        type={entry.type}
        note={entry.releaseDatePrecision && formatEntryDate(entry, today)}
      />
      {entry.creatorName && <RowCaption text={entry.creatorName} />}
    </>
  );
}
