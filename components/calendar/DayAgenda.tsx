import { useTranslation } from 'react-i18next';

import { ReleaseRow } from '@/components/media/ReleaseRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/api.gen';
import { formatDate, formatRelativeDay } from '@/lib/dateLabels';
import type { FollowedRelease } from '@/lib/followedReleases';
import { joinLabels } from '@/lib/releaseLabels';

import { EmptyAgenda } from './EmptyAgenda';

interface DayAgendaProps {
  date: CalendarDate;
  releases?: FollowedRelease[];
  onSelectDate: (date: CalendarDate) => void;
}

export function DayAgenda({ date, releases, onSelectDate }: DayAgendaProps) {
  const { t } = useTranslation();
  const today = useToday();
  const note = joinLabels(
    formatRelativeDay(date, today),
    releases && t('calendar.releaseCount', { count: releases.length }),
  );

  return (
    <>
      <SectionHeading title={formatDate(date, 'long')} note={note} />
      {releases?.map((followed) => (
        <ReleaseRow key={followed.release.id} {...followed} isInAgenda />
      ))}
      {!releases && <EmptyAgenda date={date} onSelectDate={onSelectDate} />}
    </>
  );
}
