import { act } from '@testing-library/react-native';

import { buildJob, buildPage, buildStep } from '../../../test/factories';
import { advanceTime, installFakeTimers } from '../../../test/fakeTimers';
import { actAndFlush } from '../../../test/flush';
import { renderStoreHook } from '../../../test/renderStoreHook';
import { createTestStore, type TestStore } from '../../../test/testStore';
import type { Job } from '../../api/types';
import { enqueueWrite } from '../queueThunks';
import { useJob, useJobList } from './jobHooks';
import { setStepDone } from './jobWrites';

installFakeTimers();

const job = buildJob({
  status: 'inProgress',
  steps: [buildStep(), buildStep(), buildStep({ needsReview: true })],
});
let app: TestStore;

function tickSteps(doneCount: number): Job {
  const steps = job.steps.map((step) =>
    step.order < doneCount ? { ...step, doneAt: job.updatedAt } : step,
  );
  return { ...job, steps, version: job.version + 1 };
}

async function renderList() {
  app = await createTestStore();
  app.server.on('GET /jobs', () => buildPage([job]));
  app.server.on('GET /jobs/:id', () => job);
  const { result } = await renderStoreHook(app, () => ({ ...useJob(job.id), ...useJobList({}) }));
  return result;
}

function countListRefetches() {
  return app.server.getRequests('GET /jobs').length - 1;
}

async function receiveJob(changedJob: Job) {
  app.socket.emit('job.updated', changedJob);
  await act(() => advanceTime(3000));
}

it('shows a saved tick in the list without a refetch', async () => {
  const result = await renderList();
  app.server.on('PATCH /jobs/:id/steps/:stepId', () => tickSteps(1));

  const write = enqueueWrite(setStepDone, { job, stepId: job.steps[0].id, done: true });
  await actAndFlush(() => app.store.dispatch(write));

  expect(result.current.jobs).toEqual([tickSteps(1)]);
  expect(countListRefetches()).toBe(0);
});

it("shows a colleague's tick in the list without a refetch", async () => {
  const result = await renderList();

  await receiveJob(tickSteps(1));

  expect(result.current.jobs).toEqual([tickSteps(1)]);
  expect(countListRefetches()).toBe(0);
});

it.each<[string, Job]>([
  ['a tick that changes the status', { ...tickSteps(1), status: 'awaitingClient' }],
  ['a tick that makes a review step current', tickSteps(2)],
  ['a tick that follows a missed version', { ...tickSteps(1), version: job.version + 2 }],
  ['a change that is not a tick', tickSteps(0)],
])('refetches the list after %s', async (_description, changedJob) => {
  await renderList();

  await receiveJob(changedJob);

  expect(countListRefetches()).toBe(1);
});

it('updates the Back from review count after a tick of a job beyond the loaded page', async () => {
  const doneAt = job.updatedAt;
  const [reviewStep, nextStep, lastStep] = [
    buildStep({ order: 0, needsReview: true, doneAt }),
    buildStep({ order: 1 }),
    buildStep({ order: 2 }),
  ];
  const listedJob = buildJob({ status: 'inProgress', steps: [reviewStep, nextStep, lastStep] });
  const laterJob = { ...listedJob, id: job.id, dueDate: '2099-01-01' };
  let totalCount = 2;
  app = await createTestStore();
  app.server.on('GET /jobs', () => ({ items: [listedJob], nextCursor: 'next', totalCount }));
  app.server.on('GET /jobs/:id', () => laterJob);
  const { result } = await renderStoreHook(app, () => ({
    ...useJob(laterJob.id),
    ...useJobList({ backFromReview: true }),
  }));

  totalCount = 1;
  const steps = [reviewStep, { ...nextStep, doneAt }, lastStep];
  await receiveJob({ ...laterJob, steps, version: laterJob.version + 1 });

  expect(result.current.totalCount).toBe(1);
});
