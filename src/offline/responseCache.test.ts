import { createDeferred } from '../../test/deferred';
import { buildFirm, buildJob, buildMember, buildPage } from '../../test/factories';
import { flushPromises } from '../../test/flush';
import { createTestStore, restartTestStore, type TestStore } from '../../test/testStore';
import { api } from '../services/base';
import { clientsApi } from '../services/clients';
import { jobsApi } from '../services/jobs';
import { timeEntriesApi } from '../services/timeEntries';
import { updateJob } from './jobs/jobWrites';
import { enqueueWrite } from './queueThunks';
import { saveResponse } from './responseCache';
import { signOut, startSession } from './sessionLifecycle';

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

const getSavedArguments = () =>
  Object.values(app.store.getState().responseCache).map(({ argument }) => argument);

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

it('keeps an old response that is in use while newer ones are evicted', async () => {
  app.server.on('GET /jobs/:id', () => job);
  await app.store.dispatch(jobsApi.endpoints.getJob.initiate(job.id));

  for (const name of ['a', 'b', 'c'])
    app.store.dispatch(saveResponse('getText', name, 'x'.repeat(900_000)));

  expect(getSavedArguments()).toEqual([job.id, 'c', 'b']);
});

it('keeps only the three newest searches', () => {
  app.store.dispatch(saveResponse('getText', {}, 'x'));

  for (const search of ['a', 'b', 'c', 'd'])
    app.store.dispatch(saveResponse('getText', { search }, 'x'));

  expect(getSavedArguments()).toEqual([{ search: 'd' }, { search: 'c' }, { search: 'b' }, {}]);
});

it('evicts nothing for a response that is too large to save', () => {
  app.store.dispatch(saveResponse('getText', 'small', 'x'));

  app.store.dispatch(saveResponse('getText', 'large', 'x'.repeat(2_100_000)));

  expect(getSavedArguments()).toEqual(['small']);
});

it('keeps only the newest messages of a long thread', () => {
  const items = ['c', 'b', 'a'].map((letter) => ({ body: letter.repeat(40_000) }));

  app.store.dispatch(saveResponse('getMessages', 'thread-id', { items }));

  expect(Object.values(app.store.getState().responseCache)).toMatchObject([
    { data: { items: items.slice(0, 2) } },
  ]);
});

it('keeps a saved response when a proxy answers 404', async () => {
  await fetchJobs();
  app.server.fail('GET /jobs', 404, 'unexpected_response');
  app = await restartTestStore(app);
  await fetchJobs();
  await app.goOffline();

  app = await restartTestStore(app);

  expect(await fetchJobs()).toEqual([job]);
});

it("does not save a response that arrives in another member's session", async () => {
  const response = createDeferred();
  app.server.on('DELETE /time-entries/:id', () => response.promise);
  void app.store.dispatch(timeEntriesApi.endpoints.deleteTimeEntry.initiate({ id: 'entry-id' }));
  await flushPromises();
  app.store.dispatch(signOut());
  const member = buildMember({ uid: 'other-uid' });
  await app.store.dispatch(startSession({ token: 'other-token', member, firm: buildFirm() }));

  response.resolve(job);
  await flushPromises();

  expect(getCacheKeys()).toEqual([]);
});

it("is deleted when the member's role changes", async () => {
  await fetchJobs();
  app.server.on('GET /me', () => ({ member: buildMember({ role: 'staff' }), firm: buildFirm() }));

  app.store.dispatch(api.util.invalidateTags(['Me']));
  await flushPromises();

  expect(getCacheKeys()).toEqual([]);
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
