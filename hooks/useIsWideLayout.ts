import { useWindowDimensions } from 'react-native';

import { metrics } from '@/constants/metrics';

/** Tells whether the window has room for two columns. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= metrics.twoColumnMinWidth;
}
