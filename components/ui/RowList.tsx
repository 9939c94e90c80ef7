import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/constants/metrics';

/** A FlashList with the app's keyboard behavior and bottom padding. */
export function RowList<Row>({
  contentContainerStyle,
  ...listProps
}: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a row inserted at the top would appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        { paddingBottom: bottom + metrics.listEndPadding },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}
