import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildJob,
  buildMember,
  buildPage,
  buildStep,
  MEMBER_UID,
  NOW,
  TODAY,
} from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { advanceTime, installFakeTimers } from '../../../test/fakeTimers';
import { actAndFlush, flushPromises } from '../../../test/flush';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { restartTestStore } from '../../../test/testStore';
import { addDays } from '../../domain/calendarDate';
import { jobSelectors } from '../../offline/jobs/jobSelectors';
import { setStepDone, updateJob } from '../../offline/jobs/jobWrites';
import { enqueueWrite } from '../../offline/queueThunks';
import { saveResponse } from '../../offline/responseCache';
import type { Dashboard } from '../../services/dashboard';
import { DashboardScreen } from './DashboardScreen';
import { HOLD_DURATION_MS } from './useHeldTasks';

const taskJob = buildJob({ dueDate: TODAY, steps: [buildStep({ title: 'Submit payroll' })] });

function buildDashboard(fields: Partial<Dashboard>): Dashboard {
  return {
    today: TODAY,
    hasJobs: true,
    openCount: 24,
    dueSoonCount: 8,
    overdueCount: 2,
    dueByDay: Array.from({ length: 8 }, (_, offset) => ({
      date: addDays(TODAY, offset),
      count: 1,
    })),
    tasksDueToday: [taskJob],
    taskCount: 1,
    waitingForReview: [],
    waitingForReviewCount: 0,
    ...fields,
  };
}

function createServer(fields: Partial<Dashboard> = {}) {
  const server = createFakeServer();
  server.on('GET /dashboard', () => buildDashboard(fields));
  server.on('GET /members', () => buildPage([buildMember()]));
  return server;
}

async function renderDashboard(fields: Partial<Dashboard> = {}) {
  const app = await renderScreen(DashboardScreen, { server: createServer(fields) });
  await screen.findByText('My tasks due today');
  return app;
}

async function chooseMyScope() {
  await pressButton('Showing: Firm');
  fireEvent.press(screen.getByRole('radio', { name: /^Mine/ }));
  await act(flushPromises);
}

async function completeTask(title: string) {
  fireEvent.press(screen.getByRole('checkbox', { name: title }));
  await act(flushPromises);
  await act(() => advanceTime(HOLD_DURATION_MS));
}

installFakeTimers();

describe('counts', () => {
  it.each([
    ['My open jobs, 24', { open: true, assigneeUid: MEMBER_UID }],
    ['Due in 7 days, 8', { open: true, dueFrom: TODAY, dueTo: '2027-03-17' }],
    ['Overdue, 2', { open: true, overdue: true }],
    ['Friday, March 12, 1 job due', { open: true, dueFrom: '2027-03-12', dueTo: '2027-03-12' }],
  ])('opens the list behind "%s"', async (label, expected) => {
    const app = await renderDashboard();

    await pressButton(label);

    expect(app.getCurrentRoute()?.params).toHaveProperty('filters', expected);
  });

  it('limits the overdue list to my jobs in the Mine scope', async () => {
    const app = await renderDashboard();
    await chooseMyScope();

    await pressButton('Overdue, 2');

    expect(app.getCurrentRoute()?.params).toHaveProperty('filters.assigneeUid', MEMBER_UID);
  });

  async function postponeUnlistedOverdueJob(getDashboard: () => unknown) {
    const job = buildJob({ dueDate: '2027-03-01' });
    const changes = { dueDate: '2027-06-01' };
    const { server, store, goOffline, goOnline } = await renderDashboard();
    await actAndFlush(() => store.dispatch(saveResponse('getJob', job.id, job)));
    await goOffline();
    await actAndFlush(() => store.dispatch(enqueueWrite(updateJob, { job, changes })));
    server.on('GET /dashboard', getDashboard);
    server.on('PATCH /jobs/:id', () => ({ ...job, ...changes, version: 2 }));
    await goOnline();
    await waitFor(() => expect(store.getState().writeQueue.entries).toEqual([]));
  }

  it('keeps a confirmed change to an unlisted job until the refetch arrives', async () => {
    await postponeUnlistedOverdueJob(() => new Promise(() => undefined));

    expect(screen.getByLabelText('Overdue, 1')).toBeVisible();
  });

  it('does not apply a confirmed change to the refetched counts', async () => {
    await postponeUnlistedOverdueJob(() => buildDashboard({ overdueCount: 10 }));

    expect(await screen.findByLabelText('Overdue, 10')).toBeVisible();
  });

  it('remembers the scope after a restart', async () => {
    const app = await renderDashboard();
    await chooseMyScope();
    screen.unmount();

    await renderScreen(DashboardScreen, { app: await restartTestStore(app) });

    expect(await screen.findByRole('button', { name: 'Showing: Mine' })).toBeVisible();
  });
});

describe('tasks', () => {
  it('sends the step that is ticked', async () => {
    const { server } = await renderDashboard();
    const route = 'PATCH /jobs/:jobId/steps/:stepId';
    server.on(route, () => ({ ...taskJob, version: 2 }));

    await completeTask('Submit payroll');

    await waitFor(() =>
      expect(server.getRequests(route)).toMatchObject([
        { params: { stepId: taskJob.steps[0]?.id }, body: { done: true } },
      ]),
    );
  });

  it('lowers the counts when the last step is ticked offline', async () => {
    const app = await renderDashboard();
    await app.goOffline();

    await completeTask('Submit payroll');

    expect(await screen.findByLabelText('My open jobs, 23')).toBeVisible();
    expect(screen.getByLabelText('Due in 7 days, 7')).toBeVisible();
    expect(screen.getByText('Nothing due today')).toBeVisible();
  });

  it('does not tick the next step on a double tap', async () => {
    const app = await renderDashboard({ tasksDueToday: [buildJob({ dueDate: TODAY })] });
    await app.goOffline();
    fireEvent.press(screen.getByRole('checkbox'));
    await act(flushPromises);

    await completeTask('Collect documents');

    expect(screen.getByRole('checkbox', { name: 'Prepare the return' })).not.toBeChecked();
  });

  it('brings the task back with Undo', async () => {
    const app = await renderDashboard();
    await app.goOffline();
    await completeTask('Submit payroll');

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Submit payroll' })).toBeVisible();
  });

  it('restores the status Not started with Undo', async () => {
    const job = buildJob({ dueDate: TODAY, status: 'notStarted' });
    const app = await renderDashboard({ tasksDueToday: [job] });
    await app.goOffline();
    await completeTask('Collect documents');

    await pressButton('Undo');

    expect(jobSelectors.selectItem(app.store.getState(), job.id)?.status).toBe('notStarted');
  });

  it('removes the task of a job that is deleted', async () => {
    const { server, socket } = await renderDashboard();
    server.on('GET /dashboard', () => new Promise(() => undefined));

    await actAndFlush(() => socket.emit('job.deleted', { id: taskJob.id }));

    expect(await screen.findByText('Nothing due today')).toBeVisible();
  });

  it('moves a job to my reviews when its next step is my review', async () => {
    const steps = [
      buildStep({ title: 'Prepare' }),
      buildStep({ title: 'Review', needsReview: true }),
    ];
    const app = await renderDashboard({
      tasksDueToday: [buildJob({ dueDate: TODAY, reviewerUid: MEMBER_UID, steps })],
    });
    await app.goOffline();

    await completeTask('Prepare');

    expect(await screen.findByText('Waiting for my review')).toBeVisible();
  });
});

describe('states', () => {
  it('shows the set-up steps to the admin of a firm without jobs', async () => {
    await renderScreen(DashboardScreen, {
      server: createServer({ hasJobs: false, tasksDueToday: [] }),
    });

    expect(await screen.findByText('No jobs yet')).toBeVisible();
    expect(screen.getByText('Invite your team')).toBeVisible();
  });

  it('hides the admin steps from staff', async () => {
    await renderScreen(DashboardScreen, {
      server: createServer({ hasJobs: false, tasksDueToday: [] }),
      member: buildMember({ role: 'staff' }),
    });

    await screen.findByText('No jobs yet');
    expect(screen.queryByText('Invite your team')).toBeNull();
  });

  it('offers Retry after a failed load', async () => {
    const server = createServer();
    server.fail('GET /dashboard', 500, 'internal_error');

    await renderScreen(DashboardScreen, { server });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

describe('jobs back from review', () => {
  const reviewStep = buildStep({ needsReview: true, changeRequestNote: 'Check the basis' });
  const job = buildJob({ status: 'inProgress', steps: [buildStep(), reviewStep] });

  async function renderReviewedJob(listedJob = job) {
    const server = createServer();
    server.on('GET /jobs', ({ query }) => buildPage(query.backFromReview ? [listedJob] : []));
    const app = await renderScreen(DashboardScreen, { server });
    await screen.findByText('Back from review');
    return app;
  }

  it('opens a job from the reviewer’s note', async () => {
    const app = await renderReviewedJob();

    await pressButton(/Check the basis/);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: job.id } });
  });

  it('names the next step of an approved job', async () => {
    const approval = buildStep({ needsReview: true, doneBy: MEMBER_UID, doneAt: NOW });

    await renderReviewedJob({ ...job, steps: [approval, buildStep({ title: 'E-file' })] });

    expect(screen.getByRole('button', { name: /Approved. Next: E-file/ })).toBeOnTheScreen();
  });

  it('drops a job that goes into review again offline', async () => {
    const app = await renderReviewedJob();
    await app.goOffline();

    const payload = { job, stepId: job.steps[0].id, done: true };
    await actAndFlush(() => app.store.dispatch(enqueueWrite(setStepDone, payload)));

    expect(screen.queryByText('Back from review')).toBeNull();
  });
});
