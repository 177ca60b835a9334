import { type ReactElement, useState } from 'react';

import { isApiError } from '../../api/apiError';
import { describeError } from '../../api/errorWording';
import { Button } from '../../components/Button';
import { playSuccessHaptic } from '../../components/haptics';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { createId } from '../../domain/ids';
import { formatCount } from '../../domain/plural';
import { useOfflineReason } from '../../redux/connectivitySlice';
import {
  type BulkRequest,
  usePreviewBulkActionQuery,
  useRunBulkActionMutation,
} from '../../services/bulk';
import { BulkSummary } from './BulkSummary';

interface BulkWording {
  title: string;
  subtitle: string;
  /** Starts the label of the button, such as "Create". */
  verb: string;
  /** What happens to the jobs, such as "created". */
  outcome: string;
}

interface BulkConfirmSheetProps extends BulkWording {
  request: BulkRequest;
  /** Called when the sheet is closed before the action ran. */
  onCancel(): void;
  /** Called when the result is dismissed. */
  onDone(): void;
}

function isCountChangedError(error: unknown): boolean {
  return isApiError(error) && error.code === 'count_changed';
}

/** Shows the count of a dry run, runs the action, then shows its result. Mount it per request. */
export function BulkConfirmSheet({
  request,
  title,
  subtitle,
  verb,
  outcome,
  onCancel,
  onDone,
}: BulkConfirmSheetProps): ReactElement {
  // One key for every attempt, so that a retry after a lost response reports the first result.
  const [idempotencyKey] = useState(createId);
  const [runAction, { data: result, error, isLoading }] = useRunBulkActionMutation();
  const preview = usePreviewBulkActionQuery(request, { refetchOnMountOrArgChange: true });
  const offlineReason = useOfflineReason('change many jobs at once');
  const jobCount = preview.currentData?.jobCount;

  async function applyAction(): Promise<void> {
    const response = await runAction({ request, expectedCount: jobCount, idempotencyKey });
    if (response.data) playSuccessHaptic();
    else if (isCountChangedError(response.error)) await preview.refetch();
  }

  function closeSheet(): void {
    if (result) onDone();
    else if (!isLoading) onCancel();
  }

  // After a failed attempt the action may have run, so a new count of zero must not block a retry.
  const canConfirm =
    Boolean(jobCount || preview.currentData?.scheduleCount) ||
    (Boolean(error) && !isCountChangedError(error));
  const footer = result ? (
    <Button label="Done" onPress={onDone} />
  ) : (
    <>
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
      <Button
        label={jobCount ? `${verb} ${formatCount(jobCount, 'job')}` : verb}
        disabled={!canConfirm}
        disabledReason={offlineReason}
        onPress={applyAction}
      />
    </>
  );

  return (
    <Sheet visible title={title} subtitle={subtitle} footer={footer} onClose={closeSheet}>
      <QueryContent
        data={result ?? preview.currentData}
        error={preview.error}
        onRetry={preview.refetch}
        skeleton={<Skeleton rowCount={1} />}
      >
        {(summary) => (
          <BulkSummary result={summary} outcome={outcome} isApplied={Boolean(result)} />
        )}
      </QueryContent>
    </Sheet>
  );
}
