import type { components } from '../api/schema';

/** The user's name for each field of a job, as it reads within a sentence. */
export const JOB_FIELD_NAMES: Record<keyof components['schemas']['JobUpdate'], string> = {
  title: 'title',
  jobType: 'job type',
  taxYear: 'tax year',
  taxForm: 'tax form',
  quarter: 'quarter',
  assigneeUid: 'assignee',
  reviewerUid: 'reviewer',
  dueDate: 'due date',
  budgetMinutes: 'time budget',
  status: 'status',
};
