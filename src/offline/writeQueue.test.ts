import { buildClient, buildFirm, buildJob, buildMember } from '../../test/factories';
import { FakeServerError } from '../../test/fakeServer';
import { advanceTime, installFakeTimers } from '../../test/fakeTimers';
import { flushPromises } from '../../test/flush';
import { createTestStore, restartTestStore, type TestStore } from '../../test/testStore';
import { selectNeedsTwoStepSetup } from '../redux/sessionSlice';
import { createClient, updateClient } from './clients/clientWrites';
import { updateJob } from './jobs/jobWrites';
import { discardWrite, enqueueWrite, retryWrite, submitWrite } from './queueThunks';
import { startSession } from './sessionLifecycle';

const job = buildJob();
const ROUTE = 'PATCH /jobs/:id';
let app: TestStore;

installFakeTimers();

beforeEach(async () => {
  app = await createTestStore();
  acceptWrites();
});

function acceptWrites() {
  app.server.on(ROUTE, ({ body }) => ({ ...job, ...body }));
}

async function renameJob(title: string) {
  await app.store.dispatch(enqueueWrite(updateJob, { job, changes: { title } }));
  await flushPromises();
}

function submitTitle(title: string, canShowRefusal?: () => boolean) {
  return app.store.dispatch(submitWrite(updateJob, { job, changes: { title } }, canShowRefusal));
}

const getEntries = () => app.store.getState().writeQueue.entries;
const getErrorCodes = () => getEntries().map(({ error }) => error?.code);
const getSentTitles = () => app.server.getRequests(ROUTE).map(({ body }) => body.title);

it('sends offline writes in order on reconnect', async () => {
  await app.goOffline();
  for (const title of ['A', 'B', 'C']) await renameJob(title);

  await app.goOnline();

  expect(getSentTitles()).toEqual(['A', 'B', 'C']);
  expect(getEntries()).toEqual([]);
});

it('keeps pending writes and their order through a restart', async () => {
  await app.goOffline();
  for (const title of ['A', 'B']) await renameJob(title);

  app = await restartTestStore(app);
  await app.goOnline();

  expect(getSentTitles()).toEqual(['A', 'B']);
});

it('repeats the Idempotency-Key after a lost response, also after a restart', async () => {
  app.server.on(ROUTE, () => Promise.reject(new Error('timeout')));
  await renameJob('A');
  acceptWrites();

  app = await restartTestStore(app);

  const keys = app.server.getRequests(ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.length).toBeGreaterThan(1);
  expect(new Set(keys).size).toBe(1);
  expect(getEntries()).toEqual([]);
});

it.each([408, 429, 502, 503, 504])(
  'retries a %i without limit, and holds later writes',
  async (status) => {
    app.server.fail(ROUTE, status, 'unavailable');
    await renameJob('A');
    await renameJob('B');

    await advanceTime(300_000);

    expect(getSentTitles().length).toBeGreaterThan(10);
    expect(getSentTitles()).not.toContain('B');
    expect(getErrorCodes()).toEqual([undefined, undefined]);
  },
);

it('lists a write as not saved after five 500s', async () => {
  app.server.fail(ROUTE, 500, 'internal_error');
  await renameJob('A');

  await advanceTime(60_000);

  expect(getSentTitles()).toHaveLength(5);
  expect(getErrorCodes()).toEqual(['internal_error']);
});

it('goes on after a refusal, and still lists it after a restart', async () => {
  app.server.on(ROUTE, ({ body }) => {
    if (body.title === 'A') throw new FakeServerError(409, 'job_cancelled');
    return job;
  });
  await renameJob('A');
  await renameJob('B');

  app = await restartTestStore(app);

  expect(getSentTitles()).toEqual(['A', 'B']);
  expect(getErrorCodes()).toEqual(['job_cancelled']);
});

it('refuses a full tax ID before it is stored', async () => {
  await expect(renameJob('SSN 123-45-6789')).rejects.toMatchObject({
    fieldErrors: [{ field: 'title', code: 'full_tax_id' }],
  });

  expect([...app.storage.values.values()].join()).not.toContain('6789');
});

it('does not mistake an id for a tax ID', async () => {
  const changes = { assigneeUid: 'aaaaaaaa-aaaa-4aaa-aa12-3456789aaaaa' };

  await expect(app.store.dispatch(submitWrite(updateJob, { job, changes }))).resolves.toBe('saved');
});

it('rejects and does not send a write that cannot be stored', async () => {
  app.storage.isFull = true;

  await expect(renameJob('A')).rejects.toMatchObject({ code: 'storage_failed' });

  expect(getSentTitles()).toEqual([]);
  expect(getEntries()).toEqual([]);
});

it('keeps the other entries, and reports it, when one stored entry is damaged', async () => {
  await app.goOffline();
  for (const title of ['A', 'B']) await renameJob(title);
  const [firstKey] = [...app.storage.values.keys()].filter((key) => key.includes('/queue/'));
  app.storage.values.set(firstKey, '{"id":');

  app = await restartTestStore(app);
  await app.goOnline();

  expect(getSentTitles()).toEqual(['B']);
  expect(app.store.getState().storageStatus.hasUnreadableWrites).toBe(true);
});

it('holds the queue while two-step set-up is required', async () => {
  app.server.fail(ROUTE, 403, 'two_step_setup_required');
  app.server.on('GET /me', () => ({
    member: buildMember(),
    firm: buildFirm({ requireTwoStep: true }),
  }));

  await renameJob('A');
  await advanceTime(300_000);

  expect(selectNeedsTwoStepSetup(app.store.getState())).toBe(true);
  expect(getErrorCodes()).toEqual([undefined]);
});

describe('a form', () => {
  it('gets a refusal to show, and the write leaves the queue', async () => {
    app.server.fail(ROUTE, 422, 'string_too_long', 'title');

    await expect(submitTitle('A')).rejects.toMatchObject({ fieldErrors: [{ field: 'title' }] });
    expect(getEntries()).toEqual([]);
  });

  it('leaves a refusal under "Not saved" when it has closed', async () => {
    app.server.fail(ROUTE, 409, 'job_cancelled');

    await expect(submitTitle('A', () => false)).rejects.toBeDefined();
    expect(getErrorCodes()).toEqual(['job_cancelled']);
  });

  it('closes as pending when the first attempt gets no answer', async () => {
    app.server.isOffline = true;

    await expect(submitTitle('A')).resolves.toBe('pending');
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    app.server.fail(ROUTE, 401, 'invalid_session');
    await renameJob('A');
    acceptWrites();
  });

  async function signIn(member = buildMember()) {
    await app.store.dispatch(startSession({ token: 'new-token', member, firm: buildFirm() }));
    await flushPromises();
  }

  it('the member is signed out', async () => {
    expect(app.store.getState().session).toMatchObject({ token: null, endReason: 'expired' });
    expect(await app.device.tokenStorage.readToken()).toBeNull();
  });

  it('the queue resumes for the same member', async () => {
    await signIn();

    expect(app.server.getRequests(ROUTE).at(-1)?.headers.Authorization).toBe('Bearer new-token');
    expect(getEntries()).toEqual([]);
  });

  it('another member neither sees nor sends the queue', async () => {
    await signIn(buildMember({ uid: 'other-uid' }));

    expect(getEntries()).toEqual([]);
    expect(getSentTitles()).toHaveLength(1);
  });
});

describe('a write that depends on a refused create', () => {
  const client = buildClient();

  beforeEach(async () => {
    app.server.fail('POST /clients', 422, 'invalid_input');
    app.server.on('PATCH /clients/:id', () => client);
    await app.goOffline();
    const { id, threadId, name, kind } = client;
    await app.store.dispatch(enqueueWrite(createClient, { body: { id, threadId, name, kind } }));
    await app.store.dispatch(enqueueWrite(updateClient, { client, changes: { name: 'New name' } }));
    await app.goOnline();
  });

  it('is listed as not saved without being sent', () => {
    expect(getErrorCodes()).toEqual(['invalid_input', 'dependency_not_saved']);
    expect(app.server.getRequests('PATCH /clients/:id')).toEqual([]);
  });

  it('is retried with the create', async () => {
    app.server.on('POST /clients', () => client);

    app.store.dispatch(retryWrite(getEntries()[0]));
    await flushPromises();

    expect(app.server.getRequests('PATCH /clients/:id')).toHaveLength(1);
    expect(getEntries()).toEqual([]);
  });

  it('is discarded with the create', () => {
    app.store.dispatch(discardWrite(getEntries()[0]));

    expect(getEntries()).toEqual([]);
  });
});
