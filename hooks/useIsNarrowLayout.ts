import { useWindowDimensions } from 'react-native';

import { metrics } from '@/constants/metrics';

/** Tells whether text is short of room, on a small phone or at a large font size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < metrics.narrowMaxWidth;
}
