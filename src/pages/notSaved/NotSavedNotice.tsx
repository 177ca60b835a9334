import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useRefusedEntries } from '../../offline/queueHooks';
import { RefusedWriteCard } from './RefusedWriteCard';

/** The refused writes of one item. Only the first shows at first, so that the item stays in view. */
export function NotSavedNotice({ itemId }: { itemId: string }): ReactElement {
  const entries = useRefusedEntries(itemId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEntries = isExpanded ? entries : entries.slice(0, 1);
  const hiddenCount = entries.length - shownEntries.length;
  return (
    <>
      {shownEntries.map((entry) => (
        <RefusedWriteCard key={entry.id} entry={entry} isBesideItem />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
