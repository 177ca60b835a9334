import { buildJob, buildPage, buildTimeEntry, MEMBER_UID, TODAY } from '../../../test/factories';
import { actAndFlush } from '../../../test/flush';
import { renderStoreHook } from '../../../test/renderStoreHook';
import { createTestStore, restartTestStore, type TestStore } from '../../../test/testStore';
import type { JobFilters } from '../../api/types';
import { enqueueWrite } from '../queueThunks';
import { useJobTimeEntries } from '../timeEntries/timeEntryHooks';
import { logTime, updateTimeEntry } from '../timeEntries/timeEntryWrites';
import type { WriteDefinition } from '../writeDefinition';
import { useJob, useJobList, useJobNotes } from './jobHooks';
import { addJobNote, createJob, setStepDone, updateJob } from './jobWrites';

const early = buildJob({ title: 'Early', dueDate: '2027-03-15' });
const late = buildJob({ title: 'Late', dueDate: '2027-04-15', clientName: 'Café Olé' });
const tick = { job: early, stepId: early.steps[0].id, done: true };
let app: TestStore;

beforeEach(async () => {
  app = await createTestStore();
  app.server.on('GET /jobs', () => buildPage([early, late]));
  app.server.on('GET /jobs/:id', () => early);
});

function queueWrite<Payload>(definition: WriteDefinition<Payload>, payload: Payload) {
  return actAndFlush(() => app.store.dispatch(enqueueWrite(definition, payload)));
}

async function renderList(filters: JobFilters = {}) {
  const { result, unmount } = await renderStoreHook(app, () => useJobList(filters));
  return { result, unmount, getTitles: () => result.current.jobs?.map(({ title }) => title) };
}

async function renderJob(jobId = early.id) {
  return (await renderStoreHook(app, () => useJob(jobId))).result;
}

describe('the list', () => {
  it('shows a tick at once and keeps the identity of other jobs', async () => {
    const { result } = await renderList();
    const otherJob = result.current.jobs?.[1];
    await actAndFlush(app.goOffline);

    await queueWrite(setStepDone, tick);

    expect(result.current.jobs?.[0].status).toBe('inProgress');
    expect(result.current.jobs?.[1]).toBe(otherJob);
  });

  it('keeps the identity of a predicted job while another job changes', async () => {
    const { result } = await renderList();
    await actAndFlush(app.goOffline);
    await queueWrite(setStepDone, tick);
    const predictedJob = result.current.jobs?.[0];

    await queueWrite(updateJob, { job: late, changes: { title: 'Renamed' } });

    expect(result.current.jobs?.[0]).toBe(predictedJob);
  });

  it('moves a job whose due date changed', async () => {
    const { getTitles } = await renderList();
    await actAndFlush(app.goOffline);

    await queueWrite(updateJob, { job: early, changes: { dueDate: '2027-10-15' } });

    expect(getTitles()).toEqual(['Late', 'Early']);
  });

  it('drops and uncounts a job that no longer matches', async () => {
    const { result, getTitles } = await renderList({ assigneeUid: MEMBER_UID });
    await actAndFlush(app.goOffline);

    await queueWrite(updateJob, { job: early, changes: { assigneeUid: 'other-uid' } });

    expect(getTitles()).toEqual(['Late']);
    expect(result.current.totalCount).toBe(1);
  });

  it('shows a job that was created offline in its position, and opens it', async () => {
    const { getTitles } = await renderList();
    await actAndFlush(app.goOffline);
    const body = {
      ...{ id: 'new-id', threadId: 'thread-id', stepIds: ['step-id'], title: 'New' },
      ...{
        jobType: 'other' as const,
        taxYear: 2027,
        assigneeUid: MEMBER_UID,
        dueDate: '2027-04-01',
      },
    };

    await queueWrite(createJob, {
      body,
      steps: [{ title: 'File' }],
      clientName: null,
      clientThreadId: null,
    });

    expect(getTitles()).toEqual(['Early', 'New', 'Late']);
    expect((await renderJob('new-id')).current.job?.steps).toMatchObject([
      { id: 'step-id', title: 'File' },
    ]);
  });

  it('applies filters that were never loaded to the saved jobs while offline', async () => {
    (await renderList()).unmount();
    await app.goOffline();

    expect((await renderList({ search: 'cafe' })).getTitles()).toEqual(['Late']);
  });

  it('has an error, not an empty list, when nothing was ever loaded', async () => {
    await app.goOffline();

    const { result } = await renderList();

    expect(result.current).toMatchObject({ jobs: undefined, error: { code: 'no_response' } });
  });

  it('loads the next page by its cursor', async () => {
    app.server.on('GET /jobs', ({ query }) =>
      query.cursor ? buildPage([late]) : buildPage([early], 'next'),
    );
    const { result, getTitles } = await renderList();

    await actAndFlush(result.current.fetchNextPage);

    expect(getTitles()).toEqual(['Early', 'Late']);
  });
});

describe('a job', () => {
  it('opens offline after a restart when it was only listed', async () => {
    (await renderList()).unmount();
    await app.goOffline();
    app = await restartTestStore(app);

    expect((await renderJob(late.id)).current.job).toEqual(late);
  });

  it('keeps a pending edit through a refetch', async () => {
    app.server.fail('PATCH /jobs/:id', 503, 'unavailable');
    const result = await renderJob();
    await queueWrite(updateJob, { job: early, changes: { title: 'Renamed' } });

    app.server.on('GET /jobs/:id', () => ({ ...early, dueDate: '2027-05-01', version: 2 }));
    await actAndFlush(result.current.refetch);

    expect(result.current.job).toMatchObject({ title: 'Renamed', dueDate: '2027-05-01' });
  });

  it("keeps a colleague's later edit when a retry returns the original response", async () => {
    app.server.on('GET /jobs/:id', () => ({ ...early, dueDate: '2027-06-01', version: 3 }));
    app.server.on('PATCH /jobs/:id', () => ({ ...early, dueDate: '2027-05-01', version: 2 }));
    const result = await renderJob();
    app.server.on('GET /jobs/:id', () => new Promise(() => undefined));

    await queueWrite(updateJob, { job: early, changes: { dueDate: '2027-05-01' } });

    expect(result.current.job?.dueDate).toBe('2027-06-01');
  });

  it('no longer shows a tick that the server refused', async () => {
    app.server.fail('PATCH /jobs/:id/steps/:stepId', 409, 'job_cancelled');
    const result = await renderJob();

    await queueWrite(setStepDone, tick);

    expect(result.current.job).toEqual(early);
  });

  it('is gone once the server answers 404', async () => {
    const result = await renderJob();
    app.server.fail('GET /jobs/:id', 404, 'not_found');

    await actAndFlush(result.current.refetch);

    expect(result.current).toMatchObject({ job: undefined, error: { status: 404 } });
  });

  it('shows a note that was added offline', async () => {
    await app.goOffline();
    const { result } = await renderStoreHook(app, () => useJobNotes(early.id));

    await queueWrite(addJobNote, { job: early, id: 'note-id', body: 'Ask about the van' });

    expect(result.current.notes).toMatchObject([
      { body: 'Ask about the van', authorName: 'Dan Okafor' },
    ]);
  });
});

describe('logged time', () => {
  const entry = buildTimeEntry({ jobId: early.id, minutes: 45 });
  const creation = { job: early, id: entry.id, minutes: 45, note: '', date: TODAY };
  const loggedJob = { ...early, loggedMinutes: 45, version: 2 };

  it('shows at once in the total and the entries, with a later edit', async () => {
    const jobResult = await renderJob();
    await actAndFlush(app.goOffline);
    const { result } = await renderStoreHook(app, () => useJobTimeEntries(early.id));

    await queueWrite(logTime, creation);
    await queueWrite(updateTimeEntry, { entry, changes: { minutes: 60 } });

    expect(jobResult.current.job?.loggedMinutes).toBe(60);
    expect(result.current.entries).toMatchObject([{ id: entry.id, minutes: 60 }]);
  });

  it('counts 45 minutes once when the response is lost, and a later tick is saved', async () => {
    const result = await renderJob();
    app.server.on('POST /jobs/:id/time-entries', () => Promise.reject(new Error('timeout')));
    app.server.on('GET /jobs/:id', () => loggedJob);
    await queueWrite(logTime, creation);
    await actAndFlush(result.current.refetch);
    expect(result.current.job?.loggedMinutes).toBe(45);

    app.server.on('POST /jobs/:id/time-entries', () => ({ ...entry, job: loggedJob }));
    app.server.on('PATCH /jobs/:id/steps/:stepId', () => ({
      ...loggedJob,
      status: 'inProgress',
      version: 3,
    }));
    await actAndFlush(app.goOnline);
    await queueWrite(setStepDone, tick);

    expect(result.current.job).toMatchObject({ loggedMinutes: 45, status: 'inProgress' });
    expect(app.store.getState().writeQueue.entries).toEqual([]);
  });

  it('stays listed between the response and the refetch', async () => {
    app.server.on('GET /jobs/:id/time-entries', () => buildPage([]));
    const { result } = await renderStoreHook(app, () => useJobTimeEntries(early.id));
    app.server.on('GET /jobs/:id/time-entries', () => new Promise(() => undefined));
    app.server.on('POST /jobs/:id/time-entries', () => ({ ...entry, job: loggedJob }));

    await queueWrite(logTime, creation);

    expect(result.current.entries).toEqual([entry]);
  });
});
