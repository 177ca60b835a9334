import { buildClient, buildJob, buildPage, MEMBER_UID, NOW } from '../../test/factories';
import { advanceTime, installFakeTimers } from '../../test/fakeTimers';
import { flushPromises } from '../../test/flush';
import { createTestStore, restartTestStore, type TestStore } from '../../test/testStore';
import { foregroundChanged } from '../redux/connectivitySlice';
import { clientsApi } from '../services/clients';
import { jobsApi } from '../services/jobs';
import { createClient } from './clients/clientWrites';
import { jobSelectors } from './jobs/jobSelectors';
import { updateJob } from './jobs/jobWrites';
import { sendMessage } from './messages/messageWrites';
import { enqueueWrite, submitWrite } from './queueThunks';
import { refetchRequested } from './refetch';

const job = buildJob();
let app: TestStore;

installFakeTimers();

beforeEach(async () => {
  app = await createTestStore();
  app.server.on('GET /jobs', () => buildPage([job]));
});

function acknowledgeMessages() {
  app.socket.onFrame = ({ type, data }) => {
    if (type === 'ping') app.socket.emit('pong', {});
    else
      app.socket.emit('message.ack', { ...data, authorUid: MEMBER_UID, sequence: 1, sentAt: NOW });
  };
}

async function queueMessage(body: string, threadId = 'thread-id') {
  await app.store.dispatch(enqueueWrite(sendMessage, { id: `id-${body}`, threadId, body }));
  await flushPromises();
}

async function openJobList() {
  await app.store.dispatch(jobsApi.endpoints.getJobs.initiate({}));
}

const getEntries = () => app.store.getState().writeQueue.entries;
const getShownJob = () => jobSelectors.selectItem(app.store.getState(), job.id);
const getSentBodies = () =>
  app.socket.sentFrames.filter(({ type }) => type === 'message.send').map(({ data }) => data.body);

it('keeps an offline message pending through a restart, then sends it once', async () => {
  acknowledgeMessages();
  await app.goOffline();
  await queueMessage('1');

  app = await restartTestStore(app);
  expect(getEntries()).toHaveLength(1);
  await app.goOnline();

  expect(getSentBodies()).toEqual(['1']);
  expect(getEntries()).toEqual([]);
});

it('delivers messages in order when the first times out once', async () => {
  for (const body of ['1', '2', '3']) await queueMessage(body);
  acknowledgeMessages();

  await advanceTime(16_000);

  expect(getSentBodies()).toEqual(['1', '1', '2', '3']);
  expect(getEntries()).toEqual([]);
});

it('lists a message that the server refuses as not saved', async () => {
  app.socket.onFrame = ({ data }) =>
    app.socket.emit('message.error', { id: data.id, code: 'not_found', message: '' });

  await queueMessage('1');

  expect(getEntries()).toMatchObject([{ error: { code: 'not_found' } }]);
});

it('saves a job edit while a message waits for its acknowledgement', async () => {
  app.server.on('PATCH /jobs/:id', () => job);
  await queueMessage('1');

  await expect(
    app.store.dispatch(submitWrite(updateJob, { job, changes: { title: 'A' } })),
  ).resolves.toBe('saved');
});

it('holds a message until the queued create of its thread is saved', async () => {
  const { id, threadId, name, kind } = buildClient();
  app.server.fail('POST /clients', 503, 'unavailable');
  await app.store.dispatch(enqueueWrite(createClient, { body: { id, threadId, name, kind } }));
  await queueMessage('1', threadId);
  expect(getSentBodies()).toEqual([]);

  app.server.on('POST /clients', () => buildClient({ id }));
  await advanceTime(1000);

  expect(getSentBodies()).toEqual(['1']);
});

it('stays connected while pings are answered', async () => {
  acknowledgeMessages();

  await advanceTime(120_000);

  expect(app.socket.connectionCount).toBe(1);
});

it('reconnects when a ping is not answered', async () => {
  await advanceTime(41_000);

  expect(app.socket.connectionCount).toBe(2);
});

it('backs off while the server is unreachable', async () => {
  await app.goOffline();

  await advanceTime(120_000);

  expect(app.socket.connectionCount).toBeGreaterThan(4);
  expect(app.socket.connectionCount).toBeLessThan(15);
});

it('is closed in the background and opened again in the foreground', async () => {
  app.store.dispatch(foregroundChanged({ isForeground: false }));
  await advanceTime(60_000);
  expect(app.socket.isOpen).toBe(false);

  app.store.dispatch(foregroundChanged({ isForeground: true }));
  await flushPromises();

  expect(app.socket.isOpen).toBe(true);
});

it('signs out when the socket closes because the session was revoked', async () => {
  app.server.fail('GET /me', 401, 'invalid_session');

  app.socket.disconnect();
  await flushPromises();

  expect(app.store.getState().session.token).toBeNull();
});

it('refetches what it missed on reconnect', async () => {
  await openJobList();
  app.socket.disconnect();
  app.server.on('GET /jobs', () => buildPage([{ ...job, title: 'Missed', version: 2 }]));

  await advanceTime(1000);

  expect(getShownJob()?.title).toBe('Missed');
});

it('applies job.updated, and ignores an older version that arrives later', async () => {
  await openJobList();

  app.socket.emit('job.updated', { ...job, title: 'Newer', version: 3 });
  app.socket.emit('job.updated', { ...job, title: 'Older', version: 2 });
  await advanceTime(100);

  expect(getShownJob()?.title).toBe('Newer');
});

it('refetches the clients on directory.changed', async () => {
  app.server.on('GET /clients', () => buildPage([buildClient()]));
  await app.store.dispatch(clientsApi.endpoints.getClients.initiate({}));

  app.socket.emit('directory.changed', {});
  await advanceTime(100);

  expect(app.server.getRequests('GET /clients')).toHaveLength(2);
});

it('hides a job on job.deleted', async () => {
  await openJobList();

  app.socket.emit('job.deleted', { id: job.id });
  await advanceTime(100);

  expect(getShownJob()).toBeUndefined();
});

it('serves both of two refetch requests made in one tick', async () => {
  await openJobList();

  app.store.dispatch(refetchRequested(['Thread']));
  app.store.dispatch(refetchRequested(['Job']));
  await flushPromises();

  expect(app.server.getRequests('GET /jobs')).toHaveLength(2);
});

it('refetches twice for a burst of 100 events', async () => {
  await openJobList();

  for (let index = 0; index < 100; index += 1) {
    app.socket.emit('job.updated', buildJob());
    await advanceTime(10);
  }
  await advanceTime(5000);

  expect(app.server.getRequests('GET /jobs')).toHaveLength(1 + 2);
});
