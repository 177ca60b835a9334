import { buildJob, buildPage } from '../../test/factories';
import {
  createTestStore,
  flushPromises,
  restartTestStore,
  type TestStore,
} from '../../test/testStore';
import { api } from '../services/base';
import { clientsApi } from '../services/clients';
import { jobsApi } from '../services/jobs';
import { updateJob } from './jobs/jobWrites';
import { enqueueWrite } from './queueThunks';
import { saveResponse } from './responseCache';
import { signOut } from './sessionLifecycle';

const job = buildJob();
let app: TestStore;

beforeEach(async () => {
  app = await createTestStore();
  app.server.on('GET /jobs', () => buildPage([job]));
});

async function fetchJobs() {
  const result = await app.store.dispatch(
    jobsApi.endpoints.getJobs.initiate({}, { subscribe: false }),
  );
  await flushPromises();
  return result.data?.pages.flatMap((page) => page.items);
}

const getCacheKeys = () => [...app.storage.values.keys()].filter((key) => key.includes('/cache/'));

it('answers a query from the device after an offline restart', async () => {
  await fetchJobs();
  await app.goOffline();

  app = await restartTestStore(app);

  expect(await fetchJobs()).toEqual([job]);
});

it('replaces the saved pages with the response, not appending to them', async () => {
  await fetchJobs();
  const otherJob = buildJob();
  app.server.on('GET /jobs', () => buildPage([otherJob]));

  app = await restartTestStore(app);

  expect(await fetchJobs()).toEqual([otherJob]);
});

it('keeps an unused response for offline use when its tag is invalidated', async () => {
  await fetchJobs();
  app.store.dispatch(api.util.invalidateTags(['Job']));
  await app.goOffline();

  expect(await fetchJobs()).toEqual([job]);
});

it('does not save the response of an endpoint that opts out', async () => {
  app.server.on('GET /clients/:id/deletion-impact', () => ({ messageCount: 1 }));

  await app.store.dispatch(clientsApi.endpoints.getClientDeletionImpact.initiate('client-id'));
  await flushPromises();

  expect(getCacheKeys()).toEqual([]);
});

it('does not save a search for a full tax ID', async () => {
  await app.store.dispatch(jobsApi.endpoints.getJobs.initiate({ search: '123-45-6789' }));
  await flushPromises();

  expect(getCacheKeys()).toEqual([]);
});

it('evicts the least recently received response above 2 MB', async () => {
  for (const name of ['a', 'b', 'a', 'c'])
    app.store.dispatch(saveResponse('getText', name, 'x'.repeat(900_000)));
  await flushPromises();

  expect(
    getCacheKeys()
      .map((key) => key.split('/').at(-1))
      .sort(),
  ).toEqual(['getText("a")', 'getText("c")']);
});

it('keeps only the leading pages of a long list', () => {
  const pages = ['a', 'b', 'c'].map((letter) => buildPage([letter.repeat(250_000)], letter));

  app.store.dispatch(saveResponse('getTexts', {}, { pages, pageParams: [null, 'a', 'b'] }));

  expect(Object.values(app.store.getState().responseCache)).toMatchObject([
    { data: { pages: pages.slice(0, 2), pageParams: [null, 'a'] } },
  ]);
});

it('drops a damaged cache and keeps the queue', async () => {
  await fetchJobs();
  await app.goOffline();
  await app.store.dispatch(enqueueWrite(updateJob, { job, changes: { title: 'A' } }));
  getCacheKeys().forEach((key) => app.storage.values.set(key, '{"data":[1,'));

  app = await restartTestStore(app);

  expect(await fetchJobs()).toBeUndefined();
  expect(app.store.getState().writeQueue.entries).toHaveLength(1);
});

it('is deleted on sign-out', async () => {
  await fetchJobs();

  app.store.dispatch(signOut());
  await flushPromises();

  expect([...app.storage.values.keys()]).toEqual([]);
});
