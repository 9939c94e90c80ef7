import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { ReleaseRow, type ReleaseRowProps } from './ReleaseRow';

const PAGE_SIZE = 20;

interface ReleaseSectionProps {
  title: string;
  releases: ReleaseRowProps[];
}

/** A titled group of rows inside a ScrollView. It is not virtualized, so it shows a page at a time. */
export function ReleaseSection({ title, releases }: ReleaseSectionProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (releases.length === 0) return null;

  return (
    <>
      <SectionHeading title={title} />
      {releases.slice(0, visibleCount).map((rowProps) => (
        <ReleaseRow key={rowProps.release.id} {...rowProps} />
      ))}
      {releases.length > visibleCount && (
        <ActionButton
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
