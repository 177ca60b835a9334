import { type ReactElement, useState } from 'react';

import type { JobFilters } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { BulkActionSheet } from '../bulk/BulkActionSheet';
import type { JobSelection } from './useJobSelection';

interface SelectionBarProps {
  selection: JobSelection;
  filters: JobFilters;
  totalCount: number;
}

export function SelectionBar({ selection, filters, totalCount }: SelectionBarProps): ReactElement {
  const offlineReason = useOfflineReason('change several jobs');
  // A copy, because applying the action can remove the selected jobs from the list.
  const [target, setTarget] = useState<{
    jobCount: number;
    selection: { filters: JobFilters } | { jobIds: string[] };
  } | null>(null);

  function openActions(): void {
    setTarget({
      jobCount: selection.count,
      selection: selection.isAllSelected ? { filters } : { jobIds: [...selection.jobIds] },
    });
  }

  return (
    <>
      <ButtonRow>
        {selection.isAllSelected ? (
          <Button label="Select none" variant="secondary" onPress={selection.start} />
        ) : (
          <Button
            label={`Select all ${totalCount.toLocaleString('en-US')}`}
            variant="secondary"
            disabled={totalCount === 0}
            onPress={selection.selectAll}
          />
        )}
        <Button
          label="Actions"
          disabled={selection.count === 0}
          disabledReason={offlineReason}
          onPress={openActions}
        />
      </ButtonRow>
      {target && (
        <BulkActionSheet
          visible
          {...target}
          onClose={() => setTarget(null)}
          onApplied={selection.stop}
        />
      )}
    </>
  );
}
