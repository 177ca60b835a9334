/** Edits of one job's steps, as the server applies them. */

import type { components } from '../api/schema';

type Step = components['schemas']['StepRead'];
export type StepEdit = components['schemas']['StepEditBatch']['edits'][number];

export interface StepDraft {
  id: string;
  title: string;
  needsReview: boolean;
}

export function buildOpenStep(jobId: string, draft: StepDraft, order: number): Step {
  return {
    ...draft,
    jobId,
    order,
    doneBy: null,
    doneAt: null,
    changeRequestNote: null,
    changeRequestCount: 0,
    changeRequestedBy: null,
    changeRequestedAt: null,
  };
}

function insertStep(steps: Step[], step: Step, afterStepId: string | null): Step[] | 'not_found' {
  const index = steps.findIndex(({ id }) => id === afterStepId) + 1;
  if (afterStepId !== null && index === 0) return 'not_found';
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

/** Returns the steps after `edit`, or the code of its refusal. */
export function applyStepEdit(
  jobId: string,
  steps: Step[],
  edit: StepEdit,
): Step[] | 'not_found' | 'step_done' {
  const step = steps.find(({ id }) => id === edit.stepId);
  if (edit.type === 'add') {
    const draft = { id: edit.stepId, title: edit.title, needsReview: edit.needsReview };
    return step ? steps : insertStep(steps, buildOpenStep(jobId, draft, 0), edit.afterStepId);
  }
  if (!step) return edit.type === 'remove' ? steps : 'not_found';
  if (step.doneAt) return 'step_done';
  const otherSteps = steps.filter((other) => other !== step);
  if (edit.type === 'remove') return otherSteps;
  if (edit.type === 'move') return insertStep(otherSteps, step, edit.afterStepId);
  const needsReview = edit.needsReview ?? step.needsReview;
  const updatedStep = {
    ...step,
    title: edit.title ?? step.title,
    needsReview,
    changeRequestNote: needsReview ? step.changeRequestNote : null,
  };
  return steps.map((other) => (other === step ? updatedStep : other));
}

/** Whether a review step or its flag was removed, or another step moved across it. */
export function isReviewBypassed(previous: Step[], steps: Step[]): boolean {
  const indexById = new Map(steps.map((step, index) => [step.id, index]));
  return previous.some((review, previousReviewIndex) => {
    if (!review.needsReview) return false;
    const reviewIndex = indexById.get(review.id);
    if (reviewIndex === undefined || !steps[reviewIndex]?.needsReview) return true;
    return previous.some((step, previousIndex) => {
      const index = indexById.get(step.id);
      if (index === undefined) return false;
      const wasBeforeReview = previousIndex < previousReviewIndex;
      const isBeforeReview = index < reviewIndex;
      return isBeforeReview !== wasBeforeReview;
    });
  });
}

/** Returns the ids of the largest set of steps that kept their order, preferring done steps. */
function findUnmovedIds(previous: Step[], drafts: StepDraft[]): Set<string> {
  const chains: { ids: string[]; lastIndex: number; weight: number }[] = [
    { ids: [], lastIndex: -1, weight: 0 },
  ];
  const findBestChain = (beforeIndex: number): (typeof chains)[number] =>
    chains
      .filter((chain) => chain.lastIndex < beforeIndex)
      .reduce((best, chain) => (chain.weight > best.weight ? chain : best));
  for (const { id } of drafts) {
    const index = previous.findIndex((step) => step.id === id);
    if (index < 0) continue;
    const chain = findBestChain(index);
    const weight = chain.weight + (previous[index]?.doneAt ? previous.length : 1);
    chains.push({ ids: [...chain.ids, id], lastIndex: index, weight });
  }
  return new Set(findBestChain(previous.length).ids);
}

/** Returns the fewest edits that turn `previous` into `drafts`, so that other edits survive. */
export function buildStepEdits(previous: Step[], drafts: StepDraft[]): StepEdit[] {
  const edits: StepEdit[] = previous
    .filter((step) => !drafts.some(({ id }) => id === step.id))
    .map((step) => ({ type: 'remove', stepId: step.id }));
  const unmovedIds = findUnmovedIds(previous, drafts);
  drafts.forEach(({ id: stepId, title, needsReview }, index) => {
    const afterStepId = drafts[index - 1]?.id ?? null;
    const step = previous.find(({ id }) => id === stepId);
    if (!step) {
      edits.push({ type: 'add', stepId, title, needsReview, afterStepId });
      return;
    }
    if (!unmovedIds.has(stepId)) edits.push({ type: 'move', stepId, afterStepId });
    if (title !== step.title) edits.push({ type: 'update', stepId, title });
    if (needsReview !== step.needsReview) edits.push({ type: 'update', stepId, needsReview });
  });
  return edits;
}
