/** The prediction of the server's rules for a job's assignee and reviewer. */

import type { components } from '../api/schema';
import type { Actor } from './jobRules';

type Job = components['schemas']['JobRead'];
export type People = Pick<Job, 'assigneeUid' | 'reviewerUid'>;

/** Returns the error code with which the server refuses `changes`, or null. */
export function findPeopleRefusal(
  job: Job,
  changes: Partial<People>,
  actor: Actor,
): 'reviewer_locked' | 'reviewer_required' | 'self_review' | null {
  const { assigneeUid, reviewerUid } = { ...job, ...changes };
  if (assigneeUid === job.assigneeUid && reviewerUid === job.reviewerUid) return null;
  if (reviewerUid !== job.reviewerUid && isReviewerLocked(job, actor)) return 'reviewer_locked';
  if (!reviewerUid && job.steps.some(({ needsReview }) => needsReview)) return 'reviewer_required';
  return assigneeUid === reviewerUid && !actor.isAdmin ? 'self_review' : null;
}

export function isReviewerLocked(job: Job, actor: Actor): boolean {
  const isExempt = actor.isAdmin || job.reviewerUid === null || job.reviewerUid === actor.uid;
  return job.status !== 'notStarted' && !isExempt;
}
