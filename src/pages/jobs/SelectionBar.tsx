import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { formatNumber } from '../../domain/number';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { BulkActionSheet } from '../bulk/BulkActionSheet';
import type { JobSelection } from './useJobSelection';

export function SelectionBar({
  selection,
  totalCount,
}: {
  selection: JobSelection;
  totalCount: number;
}): ReactElement {
  const offlineReason = useOfflineReason('change many jobs at once');
  return (
    <>
      <ButtonRow>
        {selection.isAllSelected ? (
          <Button label="Select none" variant="secondary" onPress={selection.start} />
        ) : (
          <Button
            label={`Select all ${formatNumber(totalCount)}`}
            variant="secondary"
            disabled={totalCount === 0}
            onPress={selection.selectAll}
          />
        )}
        <Button
          label="Actions"
          disabled={selection.count === 0}
          disabledReason={offlineReason}
          onPress={selection.openActions}
        />
      </ButtonRow>
      {selection.actionTarget && (
        <BulkActionSheet
          visible
          {...selection.actionTarget}
          onClose={selection.closeActions}
          onApplied={selection.stop}
        />
      )}
    </>
  );
}
