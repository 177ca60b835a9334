import { buildJob, buildPage } from '../../../test/factories';
import { actAndFlush } from '../../../test/flush';
import { buildRequest } from '../../../test/messageFactories';
import { renderStoreHook } from '../../../test/renderStoreHook';
import { createTestStore } from '../../../test/testStore';
import type { Job } from '../../api/types';
import type { ClientRequest } from '../../services/requests';
import { useJob } from '../jobs/jobHooks';
import { enqueueWrite } from '../queueThunks';
import { useOpenRequests } from './requestHooks';
import { closeRequest, createRequest } from './requestWrites';

const awaitingJob = buildJob({ status: 'awaitingClient', clientId: buildRequest().clientId });
const linkedRequest = buildRequest({ jobId: awaitingJob.id });
const unlinkedRequest = buildRequest();

async function renderJob(job: Job, requests: ClientRequest[]) {
  const app = await createTestStore();
  app.server.on('GET /jobs/:id', () => job);
  app.server.on('GET /requests', () => buildPage(requests));
  const { result } = await renderStoreHook(app, () => {
    useOpenRequests();
    return useJob(job.id);
  });
  // A refetch never answers, so the status comes from the write alone.
  app.server.on('GET /jobs/:id', () => new Promise(() => undefined));
  return {
    ...app,
    getStatus: () => result.current.job?.status,
    withdrawRequest: ({ id: requestId, question }: ClientRequest) =>
      actAndFlush(() =>
        app.store.dispatch(enqueueWrite(closeRequest, { requestId, question, answer: null })),
      ),
  };
}

it.each([
  ['its only linked request', [linkedRequest, unlinkedRequest], 'inProgress'],
  ['the last request of its client', [unlinkedRequest], 'inProgress'],
  [
    'one of two linked requests',
    [linkedRequest, buildRequest({ jobId: awaitingJob.id })],
    'awaitingClient',
  ],
  ['one of two unlinked requests', [unlinkedRequest, buildRequest()], 'awaitingClient'],
  ['the request of another client', [buildRequest({ clientId: 'other' })], 'awaitingClient'],
])('predicts the status offline after closing %s', async (_name, requests, expected) => {
  const app = await renderJob(awaitingJob, requests);
  await actAndFlush(app.goOffline);

  await app.withdrawRequest(requests[0]);

  expect(app.getStatus()).toBe(expected);
});

it('keeps the job resumed between the saved withdrawal and the refetch', async () => {
  const app = await renderJob(awaitingJob, [linkedRequest]);
  app.server.on('POST /requests/:id/withdraw', () => ({ ...linkedRequest, state: 'withdrawn' }));

  await app.withdrawRequest(linkedRequest);

  expect(app.store.getState().writeQueue.entries).toEqual([]);
  expect(app.getStatus()).toBe('inProgress');
});

it('keeps the job awaiting between the saved request and the refetch', async () => {
  const app = await renderJob({ ...awaitingJob, status: 'inProgress' }, []);
  app.server.on('POST /requests', () => linkedRequest);

  const payload = { request: linkedRequest, setAwaitingClient: true };
  await actAndFlush(() => app.store.dispatch(enqueueWrite(createRequest, payload)));

  expect(app.store.getState().writeQueue.entries).toEqual([]);
  expect(app.getStatus()).toBe('awaitingClient');
});
