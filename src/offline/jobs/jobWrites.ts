import type { Job, JobNote, Member, Page, Schemas } from '../../api/types';
import { JOB_FIELD_NAMES } from '../../domain/jobFieldNames';
import { predictJob, toActor, type JobAction } from '../../domain/jobRules';
import type { StepEdit } from '../../domain/stepEdits';
import { type PagedData } from '../../services/base';
import { prependToPages } from '../pagedData';
import { refetchAfterWrite } from '../refetch';
import { updateResponses } from '../responseCache';
import type { WriteDefinition } from '../writeDefinition';
import type { QueueEntry } from '../writeQueueSlice';
import { defineJobWrite, describeJob, storeJob } from './defineJobWrite';
import { predictCreatedJob, type JobCreation } from './jobCreation';

type JobUpdate = Schemas['JobUpdate'];

function predictAction(job: Job, action: JobAction, entry: QueueEntry, member: Member): Job {
  return predictJob(job, action, toActor(member), entry.createdAt);
}

export const createJob: WriteDefinition<JobCreation, Job> = {
  kind: 'createJob',
  describe: () => 'Create a job',
  describeSubject: ({ body, clientName }) => describeJob({ title: body.title, clientName }),
  getItemIds: ({ body }) => [body.id],
  getDependencyIds: ({ body }) => (body.clientId ? [body.clientId] : []),
  getCreatedIds: ({ body }) => [body.id, body.threadId],
  toRequest: ({ body, steps }) => ({
    url: '/jobs',
    method: 'POST',
    data: { ...body, steps: steps.map(({ title, needsReview }) => ({ title, needsReview })) },
  }),
  predictJob: {
    getId: ({ body }) => body.id,
    apply: (job, entry, member) => job ?? predictCreatedJob(entry, member),
  },
  storeResult: (job) => (dispatch) => {
    dispatch(storeJob(job));
    dispatch(refetchAfterWrite(['Thread']));
  },
};

export const updateJob = defineJobWrite<{ changes: JobUpdate }>({
  kind: 'updateJob',
  describe({ changes }) {
    const fields = Object.keys(changes) as (keyof JobUpdate)[];
    return `Change the ${fields.map((field) => JOB_FIELD_NAMES[field]).join(', ')}`;
  },
  toRequest: ({ job, changes }) => ({ url: `/jobs/${job.id}`, method: 'PATCH', data: changes }),
  predict(job, entry, member) {
    if (job.status === 'cancelled') return job;
    const { status, ...fields } = entry.payload.changes;
    const changedJob = { ...job, ...fields };
    return status
      ? predictAction(changedJob, { type: 'setStatus', status }, entry, member)
      : changedJob;
  },
  storeResult: storeJob,
});

export const setStepDone = defineJobWrite<
  { stepId: string; stepTitle?: string } & Schemas['StepUpdate']
>({
  kind: 'setStepDone',
  describe: ({ done, stepTitle = 'a step' }) => `${done ? 'Tick' : 'Untick'}: ${stepTitle}`,
  preparePayload: (payload, job) => ({
    ...payload,
    stepTitle: job?.steps.find(({ id }) => id === payload.stepId)?.title,
  }),
  getItemIds: ({ stepId }) => [stepId],
  toRequest: ({ job, stepId, done, completeEarlierSteps }) => ({
    url: `/jobs/${job.id}/steps/${stepId}`,
    method: 'PATCH',
    data: { done, completeEarlierSteps },
  }),
  predict: (job, entry, member) =>
    predictAction(job, { ...entry.payload, type: 'setStepDone' }, entry, member),
  storeResult: storeJob,
});

export const requestChanges = defineJobWrite<{ note: string; stepIds: string[] }>({
  kind: 'requestChanges',
  describe: () => 'Request changes',
  getText: ({ note }) => note,
  toRequest: ({ job, note, stepIds }) => ({
    url: `/jobs/${job.id}/change-requests`,
    method: 'POST',
    data: { note, stepIds },
  }),
  predict: (job, entry, member) =>
    predictAction(job, { ...entry.payload, type: 'requestChanges' }, entry, member),
  storeResult: storeJob,
});

export const editSteps = defineJobWrite<{ edits: StepEdit[] }>({
  kind: 'editSteps',
  describe: () => 'Edit the steps',
  getCreatedIds: ({ edits }) =>
    edits.filter(({ type }) => type === 'add').map(({ stepId }) => stepId),
  toRequest: ({ job, edits }) => ({
    url: `/jobs/${job.id}/step-edits`,
    method: 'POST',
    data: { edits },
  }),
  predict: (job, entry, member) =>
    predictAction(job, { type: 'editSteps', edits: entry.payload.edits }, entry, member),
  storeResult: storeJob,
});

export const extendJob = defineJobWrite<{ body: Schemas['ExtensionCreate'] }>({
  kind: 'extendJob',
  describe: () => 'Record an extension',
  toRequest: ({ job, body }) => ({ url: `/jobs/${job.id}/extension`, method: 'POST', data: body }),
  predict: (job, { payload }) => ({
    ...job,
    dueDate: payload.body.dueDate ?? job.dueDate,
    originalDueDate: job.originalDueDate ?? job.dueDate,
  }),
  storeResult: storeJob,
});

export const removeExtension = defineJobWrite<object>({
  kind: 'removeExtension',
  describe: () => 'Remove the extension',
  toRequest: ({ job }) => ({ url: `/jobs/${job.id}/extension`, method: 'DELETE' }),
  predict: (job) => ({
    ...job,
    dueDate: job.originalDueDate ?? job.dueDate,
    originalDueDate: null,
  }),
  storeResult: storeJob,
});

export const addJobNote = defineJobWrite<{ id: string; body: string }, Schemas['NoteResult']>({
  kind: 'addJobNote',
  describe: () => 'Add a note',
  getText: ({ body }) => body,
  getItemIds: ({ id }) => [id],
  toRequest: ({ job, id, body }) => ({
    url: `/jobs/${job.id}/notes`,
    method: 'POST',
    data: { id, body },
  }),
  storeResult:
    ({ job, ...note }) =>
    (dispatch) => {
      dispatch(
        updateResponses<PagedData<Page<JobNote>>, string>('getJobNotes', (data, jobId) =>
          jobId === job.id ? prependToPages(data, note) : data,
        ),
      );
      dispatch(storeJob(job));
    },
});

export const jobWriteDefinitions: WriteDefinition[] = [
  createJob,
  updateJob,
  setStepDone,
  requestChanges,
  editSteps,
  extendJob,
  removeExtension,
  addJobNote,
];
