import type { Job, Schemas } from '../../api/types';
import { showToast } from '../../components/toast';
import { updateJob } from '../../offline/jobs/jobWrites';
import { useQueuedWrite } from '../../offline/useWrite';

type JobUpdate = Schemas['JobUpdate'];

/** Returns a function that queues `changes` and confirms them, with Undo if there is an inverse. */
export function useJobUpdate(
  job: Job,
): (changes: JobUpdate, message: string, inverseChanges?: JobUpdate) => Promise<void> {
  const queueUpdate = useQueuedWrite(updateJob);
  return async (changes, message, inverseChanges) => {
    if (!(await queueUpdate({ job, changes }))) return;
    showToast(message, {
      onUndo: inverseChanges && (() => queueUpdate({ job, changes: inverseChanges })),
    });
  };
}
