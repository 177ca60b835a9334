import type { ReactElement } from 'react';

import { useRefusedEntries } from '../../offline/queueHooks';
import { RefusedWriteCard } from './RefusedWriteCard';

/** The refused writes of one item, each with its reason, Retry and Discard. */
export function NotSavedNotice({ itemId }: { itemId: string }): ReactElement {
  const entries = useRefusedEntries(itemId);
  return (
    <>
      {entries.map((entry) => (
        <RefusedWriteCard key={entry.id} entry={entry} isBesideItem />
      ))}
    </>
  );
}
