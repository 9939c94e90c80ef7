import { useToday } from '@/hooks/useToday';
import type { Release } from '@/lib/api.gen';
import { describeDateChange } from '@/lib/releaseLabels';

import { RowCaption } from './RowCaption';

interface DateChangeCaptionProps {
  release: Release;
}

export function DateChangeCaption({ release }: DateChangeCaptionProps) {
  const text = describeDateChange(release, useToday());
  return text ? <RowCaption isWarning icon="swap-horizontal" text={text} /> : null;
}
