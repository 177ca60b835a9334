import type { Job, Step } from '../../api/types';
import { playSuccessHaptic, playTickHaptic } from '../../components/haptics';
import { showToast } from '../../components/toast';
import { getEarlierSteps, predictJob } from '../../domain/jobRules';
import { formatCount } from '../../domain/plural';
import { setStepDone, updateJob } from '../../offline/jobs/jobWrites';
import { useQueuedWrite } from '../../offline/useWrite';
import { useActor } from './useActor';
import { useNames } from './useNames';

interface StepCompletion {
  /** Ticks `steps` in order. */
  completeSteps(steps: Step[]): Promise<void>;
  /** Approves `reviewStep` and ticks the open steps before it, in one write. */
  approveWithEarlierSteps(reviewStep: Step): Promise<void>;
}

/** Ticks steps, with a haptic and a toast that offers Undo. */
export function useStepCompletion(job: Job): StepCompletion {
  const actor = useActor();
  const { getShortName } = useNames();
  const queueStep = useQueuedWrite(setStepDone);
  const queueUpdate = useQueuedWrite(updateJob);

  function describeResult(steps: Step[], result: Job): string {
    if (result.status === 'complete') return 'Job complete';
    if (steps.at(-1)?.needsReview) return 'Approved';
    if (result.status === 'inReview' && job.status !== 'inReview') {
      return job.reviewerUid === actor.uid
        ? 'Ready for your review'
        : `Sent to ${getShortName(job.reviewerUid)} for review`;
    }
    return steps.length > 1
      ? `${formatCount(steps.length, 'step')} done`
      : `Done: ${steps[0]?.title}`;
  }

  async function undoCompletion(steps: Step[], result: Job): Promise<void> {
    for (const step of [...steps].reverse()) {
      await queueStep({ job, stepId: step.id, done: false });
    }
    // Unticking derives only inProgress and inReview, so the other statuses are set again.
    const isManualStatus = job.status === 'notStarted' || job.status === 'awaitingClient';
    if (isManualStatus && result.status !== job.status) {
      await queueUpdate({ job, changes: { status: job.status } });
    }
  }

  function announceCompletion(steps: Step[]): void {
    const result = steps.reduce(
      (current, { id }) =>
        predictJob(current, { type: 'setStepDone', stepId: id, done: true }, actor, job.updatedAt),
      job,
    );
    if (result.status === 'complete') playSuccessHaptic();
    else playTickHaptic();
    showToast(describeResult(steps, result), { onUndo: () => undoCompletion(steps, result) });
  }

  return {
    async completeSteps(steps) {
      for (const step of steps) {
        if (!(await queueStep({ job, stepId: step.id, done: true }))) return;
      }
      announceCompletion(steps);
    },
    async approveWithEarlierSteps(reviewStep) {
      const write = { job, stepId: reviewStep.id, done: true, completeEarlierSteps: true };
      if (!(await queueStep(write))) return;
      const earlierSteps = getEarlierSteps(job, reviewStep.id).filter(({ doneAt }) => !doneAt);
      announceCompletion([...earlierSteps, reviewStep]);
    },
  };
}
