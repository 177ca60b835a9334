export function isJobOpen(job: { status: string }): boolean {
  return job.status !== 'complete' && job.status !== 'cancelled';
}

export function isJobOverdue(job: { status: string; dueDate: string }, today: string): boolean {
  return isJobOpen(job) && job.dueDate < today;
}

/** Returns the first step that is not done. */
export function getCurrentStep<StepT extends { doneAt: string | null }>(job: {
  steps: readonly StepT[];
}): StepT | undefined {
  return job.steps.find((step) => step.doneAt === null);
}
