/** What choosing each status in the status menu does, or why it is not possible. */

import { describeErrorCode } from '../../api/errorWording';
import type { Job, JobStatus, Step } from '../../api/types';
import { getCurrentStep } from '../../domain/jobDates';
import { type Actor, findRefusal, getEarlierSteps } from '../../domain/jobRules';
import { formatCount } from '../../domain/plural';

export type StatusChoice = { description?: string } & (
  | { type: 'set' | 'sendRequest' | 'reopen' | 'cancel' }
  | { type: 'completeSteps'; steps: Step[] }
  | { type: 'refused'; reason: string }
);

export interface StatusContext {
  actor: Actor;
  reviewerName: string;
  hasOpenRequest: boolean;
}

function buildRefusal(reason: string): StatusChoice {
  return { type: 'refused', reason };
}

export function getStatusChoice(job: Job, status: JobStatus, context: StatusContext): StatusChoice {
  if (status === job.status) return { type: 'set' };
  if (job.status === 'cancelled') return buildRefusal('A cancelled job stays cancelled.');
  const { actor, hasOpenRequest } = context;
  const refusal = findRefusal(job, { type: 'setStatus', status, hasOpenRequest }, actor);
  switch (status) {
    case 'notStarted':
      return refusal ? buildRefusal(describeErrorCode(refusal)) : { type: 'set' };
    case 'inProgress':
      return getInProgressChoice(job);
    case 'awaitingClient':
      if (!job.clientId) return buildRefusal('This job has no client.');
      if (refusal === 'job_closed') return buildRefusal('Reopen the job first.');
      return refusal ? { type: 'sendRequest', description: 'Send a request' } : { type: 'set' };
    case 'inReview':
      return refusal ? getInReviewChoice(job) : { type: 'set' };
    case 'complete':
      return getCompleteChoice(job, context);
    case 'cancelled':
      return refusal ? buildRefusal('Only an admin can cancel a job.') : { type: 'cancel' };
  }
}

function getInProgressChoice(job: Job): StatusChoice {
  if (job.status === 'inReview') {
    return buildRefusal('The next step is a review. Untick an earlier step to go back.');
  }
  if (job.status === 'complete') return { type: 'reopen', description: 'Reopen this job' };
  const isReviewNext = getCurrentStep(job)?.needsReview;
  return { type: 'set', description: isReviewNext ? 'Goes straight to review' : undefined };
}

function getInReviewChoice(job: Job): StatusChoice {
  const reviewStep = job.steps.find(({ needsReview, doneAt }) => needsReview && !doneAt);
  if (!reviewStep) return buildRefusal('No step is waiting for review.');
  const steps = getEarlierSteps(job, reviewStep.id).filter(({ doneAt }) => !doneAt);
  const description = `Tick ${formatCount(steps.length, 'step')} before the review`;
  return { type: 'completeSteps', steps, description };
}

function getCompleteChoice(job: Job, { actor, reviewerName }: StatusContext): StatusChoice {
  const openSteps = job.steps.filter(({ doneAt }) => !doneAt);
  const steps = openSteps.filter(
    ({ needsReview }) => !needsReview || actor.uid === job.reviewerUid,
  );
  if (steps.length === 0) return buildRefusal(`${reviewerName} has to approve first.`);
  const description =
    steps.length === openSteps.length
      ? `Tick ${formatCount(steps.length, 'remaining step')}`
      : `Tick ${formatCount(steps.length, 'step')}, then ${reviewerName} has to approve`;
  return { type: 'completeSteps', steps, description };
}
