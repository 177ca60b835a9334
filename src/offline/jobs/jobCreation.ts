import type { Job, Member, Schemas } from '../../api/types';
import { buildOpenStep } from '../../domain/stepEdits';
import type { QueueEntry } from '../writeQueueSlice';

type JobCreate = Schemas['JobCreate'];

export interface JobCreation {
  /** The ids come from the app, so that the job and its thread can be used offline. */
  body: JobCreate & { id: string; threadId: string; stepIds: string[]; title: string };
  steps: Schemas['JobStepCreate'][];
  clientName: string | null;
  clientThreadId: string | null;
}

export function predictCreatedJob(
  { payload, createdAt }: QueueEntry<JobCreation>,
  member: Member,
): Job {
  const { body, steps, clientName, clientThreadId } = payload;
  return {
    id: body.id,
    firmId: member.firmId,
    clientId: body.clientId ?? null,
    clientName,
    title: body.title,
    jobType: body.jobType,
    taxYear: body.taxYear,
    taxForm: body.taxForm ?? null,
    quarter: body.quarter ?? null,
    assigneeUid: body.assigneeUid,
    reviewerUid: body.reviewerUid ?? null,
    dueDate: body.dueDate,
    originalDueDate: null,
    budgetMinutes: body.budgetMinutes ?? null,
    loggedMinutes: 0,
    status: 'notStarted',
    overdue: false,
    scheduleId: null,
    threadId: body.threadId,
    clientThreadId,
    version: 0,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    steps: body.stepIds.map((id, order) => {
      const { title = '', needsReview = false } = steps[order] ?? {};
      return buildOpenStep(body.id, { id, title, needsReview }, order);
    }),
  };
}
