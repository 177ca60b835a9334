/**
 * The prediction of the server's rules for steps, review and status, so that a queued write shows
 * at once. `server/tests/jobs/rule_cases.json` tests both sides.
 */

import type { components } from '../api/schema';
import { parseInstant } from './calendarDate';
import { getCurrentStep, isJobOpen } from './jobDates';
import { applyStepEdit, isReviewBypassed, type StepEdit } from './stepEdits';

type Job = components['schemas']['JobRead'];
type Step = Job['steps'][number];
type JobStatus = Job['status'];

export const MAX_STEP_COUNT = 100;

export interface Actor {
  uid: string;
  isAdmin: boolean;
}

export type JobAction =
  | { type: 'setStepDone'; stepId: string; done: boolean; completeEarlierSteps?: boolean }
  | { type: 'setStatus'; status: JobStatus; hasOpenRequest?: boolean }
  | { type: 'requestChanges'; note: string; stepIds?: string[] | null }
  | { type: 'editSteps'; edits: StepEdit[] };

/** The error code with which the server refuses an action. */
export type Refusal =
  | 'admin_required'
  | 'earlier_steps_open'
  | 'job_cancelled'
  | 'job_closed'
  | 'no_earlier_step'
  | 'no_open_request'
  | 'not_earlier_step'
  | 'not_found'
  | 'not_in_review'
  | 'review_step_protected'
  | 'reviewer_only'
  | 'reviewer_required'
  | 'step_before_approval'
  | 'step_count'
  | 'step_done'
  | 'steps_disagree'
  | 'steps_done';

type Action<TypeT> = Extract<JobAction, { type: TypeT }>;
type Outcome = Job | Refusal;

export function toActor({ uid, role }: components['schemas']['MemberRead']): Actor {
  return { uid, isAdmin: role === 'admin' };
}

/** Returns `job` after `action`, or `job` itself if the action is refused or changes nothing. */
export function predictJob(job: Job, action: JobAction, actor: Actor, now: string): Job {
  const outcome = applyAction(job, action, actor, now);
  if (typeof outcome === 'string' || outcome === job) return job;
  return {
    ...outcome,
    completedAt: outcome.status === 'complete' ? (job.completedAt ?? now) : null,
  };
}

export function findRefusal(job: Job, action: JobAction, actor: Actor): Refusal | null {
  const outcome = applyAction(job, action, actor, job.updatedAt);
  return typeof outcome === 'string' ? outcome : null;
}

/** Returns the done steps of `job` that `action` would reopen. */
export function predictReopenedSteps(job: Job, action: JobAction, actor: Actor): Step[] {
  const { steps } = predictJob(job, action, actor, job.updatedAt);
  return job.steps.filter((step, index) => step.doneAt && !steps[index]?.doneAt);
}

export function getEarlierSteps(job: Job, stepId: string): Step[] {
  const index = job.steps.findIndex(({ id }) => id === stepId);
  return job.steps.slice(0, Math.max(index, 0));
}

/** Returns the note of a change request that the reviewer has not yet followed with an approval. */
export function getChangeRequestNote(job: Job): string | null {
  return (
    job.steps.find((step) => !step.doneAt && step.changeRequestNote)?.changeRequestNote ?? null
  );
}

/** Returns the step that was done most recently. Of those done together, the last in the list. */
function getLastDoneStep(job: Job): Step | undefined {
  return job.steps
    .flatMap((step) => (step.doneAt ? [{ step, doneAtMs: parseInstant(step.doneAt) }] : []))
    .sort((a, b) => a.doneAtMs - b.doneAtMs || a.step.order - b.step.order)
    .at(-1)?.step;
}

/** Whether the reviewer has sent `job` back, or has approved it and no step was done since. */
export function isBackFromReview(job: Job): boolean {
  const isApproved = getLastDoneStep(job)?.needsReview ?? false;
  return job.status === 'inProgress' && (isApproved || getChangeRequestNote(job) !== null);
}

function applyAction(job: Job, action: JobAction, actor: Actor, now: string): Outcome {
  if (action.type === 'setStatus') return setStatus(job, action, actor);
  if (job.status === 'cancelled') return 'job_cancelled';
  switch (action.type) {
    case 'setStepDone':
      return setStepDone(job, action, actor, now);
    case 'requestChanges':
      return requestChanges(job, action, actor, now);
    case 'editSteps':
      return editSteps(job, action.edits, actor);
  }
}

function setStepDone(job: Job, action: Action<'setStepDone'>, actor: Actor, now: string): Outcome {
  const step = job.steps.find(({ id }) => id === action.stepId);
  if (!step) return 'not_found';
  if (action.done === (step.doneAt !== null)) return job;
  const openEarlierSteps = getEarlierSteps(job, step.id).filter(({ doneAt }) => !doneAt);
  const targets = action.done && action.completeEarlierSteps ? [step, ...openEarlierSteps] : [step];
  if (targets.some(({ needsReview }) => needsReview) && actor.uid !== job.reviewerUid) {
    return 'reviewer_only';
  }
  if (!action.done) return replaceSteps(job, reopenSteps(job.steps, [step.id]));
  if (step.needsReview && openEarlierSteps.length > 0 && !action.completeEarlierSteps) {
    return 'earlier_steps_open';
  }
  const completion = { doneBy: actor.uid, doneAt: now };
  return replaceSteps(
    job,
    job.steps.map((other) => (targets.includes(other) ? { ...other, ...completion } : other)),
  );
}

function requestChanges(
  job: Job,
  action: Action<'requestChanges'>,
  actor: Actor,
  now: string,
): Outcome {
  if (actor.uid !== job.reviewerUid) return 'reviewer_only';
  const reviewStep = getCurrentStep(job);
  if (job.status !== 'inReview' || !reviewStep) return 'not_in_review';
  const earlierIds = getEarlierSteps(job, reviewStep.id).map(({ id }) => id);
  if (earlierIds.length === 0) return 'no_earlier_step';
  const stepIds = action.stepIds ?? earlierIds.slice(-1);
  if (!stepIds.every((id) => earlierIds.includes(id))) return 'not_earlier_step';
  const changeRequest = {
    changeRequestNote: action.note,
    changeRequestCount: reviewStep.changeRequestCount + 1,
    changeRequestedBy: actor.uid,
    changeRequestedAt: now,
  };
  return replaceSteps(
    job,
    reopenSteps(job.steps, stepIds).map((step) =>
      step.id === reviewStep.id ? { ...step, ...changeRequest } : step,
    ),
  );
}

function setStatus(job: Job, action: Action<'setStatus'>, actor: Actor): Outcome {
  const { status, hasOpenRequest = true } = action;
  if (status === 'cancelled' && !actor.isAdmin) return 'admin_required';
  if (status === job.status) return job;
  if (job.status === 'cancelled') return 'job_cancelled';
  switch (status) {
    case 'notStarted':
      return job.steps.some(({ doneAt }) => doneAt) ? 'steps_done' : { ...job, status };
    case 'inProgress':
      if (job.status === 'complete') return reopenJob(job);
      return { ...job, status: deriveStatus(job.steps) };
    case 'inReview':
    case 'complete':
      return status === deriveStatus(job.steps) ? { ...job, status } : 'steps_disagree';
    case 'awaitingClient':
      if (!isJobOpen(job)) return 'job_closed';
      return hasOpenRequest ? { ...job, status } : 'no_open_request';
    case 'cancelled':
      return { ...job, status };
  }
}

function editSteps(job: Job, edits: StepEdit[], actor: Actor): Outcome {
  let steps = job.steps;
  for (const edit of edits) {
    const result = applyStepEdit(job.id, steps, edit);
    if (typeof result === 'string') return result;
    steps = result;
  }
  if (steps === job.steps) return job;
  if (steps.length < 1 || steps.length > MAX_STEP_COUNT) return 'step_count';
  if (!job.reviewerUid && steps.some(({ needsReview }) => needsReview)) return 'reviewer_required';
  if (reopenSteps(steps, []).some((step, index) => step !== steps[index])) {
    return 'step_before_approval';
  }
  const mayChangeReviews = actor.isAdmin || actor.uid === job.reviewerUid;
  if (!mayChangeReviews && isReviewBypassed(job.steps, steps)) return 'review_step_protected';
  steps = steps.map((step, order) => ({ ...step, order }));
  return job.status === 'notStarted' ? { ...job, steps } : replaceSteps(job, steps);
}

function reopenJob(job: Job): Job {
  const ordinarySteps = job.steps.filter(({ needsReview }) => !needsReview);
  const lastSteps = (ordinarySteps.length > 0 ? ordinarySteps : job.steps).slice(-1);
  const stepIds = lastSteps.map(({ id }) => id);
  return replaceSteps(job, reopenSteps(job.steps, stepIds));
}

/**
 * Reopens the steps in `stepIds`, and every approval that then follows an open step. Only a review
 * step that is reopened directly keeps its change request note.
 */
function reopenSteps(steps: Step[], stepIds: string[]): Step[] {
  let followsOpenStep = false;
  return steps.map((step) => {
    const isTarget = stepIds.includes(step.id);
    const isReopened = isTarget || (step.needsReview && followsOpenStep);
    followsOpenStep ||= isReopened || !step.doneAt;
    if (!isReopened || !step.doneAt) return step;
    const changeRequestNote = isTarget ? step.changeRequestNote : null;
    return { ...step, doneBy: null, doneAt: null, changeRequestNote };
  });
}

function replaceSteps(job: Job, steps: Step[]): Job {
  const status = deriveStatus(steps);
  const isStillAwaiting = status === 'inProgress' && job.status === 'awaitingClient';
  return { ...job, steps, status: isStillAwaiting ? 'awaitingClient' : status };
}

export function deriveStatus(steps: Step[]): JobStatus {
  const currentStep = getCurrentStep({ steps });
  if (!currentStep) return 'complete';
  return currentStep.needsReview ? 'inReview' : 'inProgress';
}
