import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ListCell } from './ListCell';

// FlashList would otherwise scroll past the rows that a shorter search adds at the top.
const SCROLL_ANCHORING = { disabled: true };

/** The list under a search field in a `Sheet` that is not `scrollable`. */
export function SheetList<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}
