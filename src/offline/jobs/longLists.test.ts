import { act } from '@testing-library/react-native';

import { buildJob, buildPage } from '../../../test/factories';
import { advanceTime, installFakeTimers } from '../../../test/fakeTimers';
import { actAndFlush } from '../../../test/flush';
import { renderStoreHook } from '../../../test/renderStoreHook';
import { createTestStore, type TestStore } from '../../../test/testStore';
import { api, JOB_DEPENDENT_TAGS } from '../../services/base';
import { enqueueWrite } from '../queueThunks';
import { saveResponse } from '../responseCache';
import { useJobList } from './jobHooks';
import { updateJob } from './jobWrites';

installFakeTimers();

const jobs = [11, 12, 13, 14].map((day) => buildJob({ dueDate: `2027-03-${day}` }));
const renamedJob = { ...jobs[0], title: 'Renamed', version: 2 };
let app: TestStore;

beforeEach(async () => {
  app = await createTestStore();
  app.server.on('GET /jobs', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return buildPage([jobs[index]], String(index + 1));
  });
  app.server.on('PATCH /jobs/:id', () => renamedJob);
});

async function renderList(pageCount: number) {
  const { result } = await renderStoreHook(app, () => useJobList({}));
  for (let count = 1; count < pageCount; count++) await actAndFlush(result.current.fetchNextPage);
  const countRefetchedPages = () => app.server.getRequests('GET /jobs').length - pageCount;
  return { result, countRefetchedPages };
}

function renameJob() {
  const write = enqueueWrite(updateJob, { job: jobs[0], changes: { title: 'Renamed' } });
  return actAndFlush(() => app.store.dispatch(write));
}

it('refetches a short list at once after a write', async () => {
  const { countRefetchedPages } = await renderList(2);

  await renameJob();

  expect(countRefetchedPages()).toBe(2);
});

it('shows a write in a long list without a refetch', async () => {
  const { result, countRefetchedPages } = await renderList(3);

  await renameJob();

  expect(result.current.jobs?.[0].title).toBe('Renamed');
  expect(countRefetchedPages()).toBe(0);
});

it("refetches a long list once for a minute of colleagues' changes", async () => {
  const { countRefetchedPages } = await renderList(3);

  for (let count = 0; count < 10; count++) {
    app.socket.emit('job.updated', buildJob());
    await act(() => advanceTime(3000));
  }
  await act(() => advanceTime(31_000));

  expect(countRefetchedPages()).toBe(3);
});

it('refetches a long list at once after a change to many jobs', async () => {
  const { countRefetchedPages } = await renderList(3);

  await actAndFlush(() => app.store.dispatch(api.util.invalidateTags(JOB_DEPENDENT_TAGS)));

  expect(countRefetchedPages()).toBe(3);
});

it('keeps a job that is newer than the first page when another page loads', async () => {
  const { result } = await renderList(3);
  const newJob = buildJob({ dueDate: '2027-03-01' });
  await actAndFlush(() => app.store.dispatch(saveResponse('getJob', newJob.id, newJob)));

  await actAndFlush(result.current.fetchNextPage);

  expect(result.current.jobs).toEqual([newJob, ...jobs]);
});
