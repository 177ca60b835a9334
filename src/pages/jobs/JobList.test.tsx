import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildJob,
  buildMember,
  buildPage,
  buildStep,
  MEMBER_UID,
  NOW,
  PREPARER,
} from '../../../test/factories';
import { createFakeServer, type FakeServer } from '../../../test/fakeServer';
import { pressButton, pressControl, selectDate } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { setStepDone } from '../../offline/jobs/jobWrites';
import { enqueueWrite } from '../../offline/queueThunks';
import { FilteredJobsScreen } from './FilteredJobsScreen';
import * as jobHeadings from './jobHeadings';
import { JobsScreen } from './JobsScreen';

const overdueJob = buildJob({
  clientName: 'Copper Kettle',
  dueDate: '2027-03-09',
  status: 'inProgress',
  steps: [
    buildStep({ doneAt: NOW }),
    buildStep({ title: 'Tie out' }),
    buildStep({ title: 'File' }),
  ],
});
const laterJob = buildJob({ clientName: 'Alder Dental' });

function createServer(jobs = [overdueJob, laterJob]) {
  const server = createFakeServer();
  server.on('GET /jobs', () => buildPage(jobs));
  server.on('GET /members', () => buildPage([buildMember(), PREPARER]));
  return server;
}

async function renderJobs(server = createServer()) {
  const app = await renderScreen(JobsScreen, { server });
  await screen.findByText(/^\d+ open jobs?$/);
  return app;
}

function expectQuery(server: FakeServer, expected: object) {
  return waitFor(() => expect(server.getRequests('GET /jobs').at(-1)?.query).toEqual(expected));
}

afterEach(() => jest.restoreAllMocks());

describe('rows', () => {
  it('names the client, job, status, current step, assignee and due date', async () => {
    await renderJobs();

    const label =
      'Copper Kettle, 2026 Business return, In progress, Tie out, Dan Okafor, due Mar 9, overdue';
    expect(await screen.findByLabelText(label)).toBeVisible();
  });

  it('puts the overdue badge only on the overdue job', async () => {
    await renderJobs();

    expect(screen.getAllByText('Overdue')).toHaveLength(1);
  });

  it('opens the job that is pressed', async () => {
    const app = await renderJobs();

    await pressButton(/^Alder Dental/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'JobDetail',
      params: { jobId: laterJob.id },
    });
  });

  it('renders only the row of a job that changed', async () => {
    const app = await renderJobs();
    await app.goOffline();
    const getHeadings = jest.spyOn(jobHeadings, 'getJobHeadings');

    const write = { job: overdueJob, stepId: overdueJob.steps[1]!.id, done: true };
    await act(() => app.store.dispatch(enqueueWrite(setStepDone, write)));

    expect(await screen.findByLabelText(/^Copper Kettle.*, File, .*Pending$/)).toBeVisible();
    expect(new Set(getHeadings.mock.calls.map(([job]) => job.id))).toEqual(
      new Set([overdueJob.id]),
    );
  });

  it('loads the next page at the end of the list', async () => {
    const server = createServer();
    server.on('GET /jobs', ({ query }) =>
      query.cursor ? buildPage([laterJob]) : buildPage([overdueJob], 'next'),
    );

    await renderJobs(server);

    expect(await screen.findByText('Alder Dental')).toBeVisible();
  });
});

describe('states', () => {
  it('shows a skeleton during the first load', async () => {
    const server = createServer();
    server.on('GET /jobs', () => new Promise(() => {}));

    await renderScreen(JobsScreen, { server });

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('offers to create a job when none is open', async () => {
    const app = await renderJobs(createServer([]));

    await pressButton('Create job');

    expect(app.getCurrentRoute()?.name).toBe('JobEditor');
  });

  it('recovers from a failed load with Retry', async () => {
    const server = createServer();
    server.fail('GET /jobs', 500, 'internal_error');
    await renderScreen(JobsScreen, { server });
    await screen.findByText('Couldn’t load this');
    server.on('GET /jobs', () => buildPage([laterJob]));

    await pressButton('Retry');

    expect(await screen.findByText('Alder Dental')).toBeVisible();
  });

  it('offers to clear a search without matches', async () => {
    const server = createServer();
    server.on('GET /jobs', ({ query }) => buildPage(query.search ? [] : [laterJob]));
    await renderJobs(server);
    fireEvent.changeText(screen.getByRole('searchbox'), 'nobody');

    await pressButton('Clear filters');

    expect(await screen.findByText('Alder Dental')).toBeVisible();
  });
});

describe('filters', () => {
  it.each([
    ['Mine', { assigneeUid: MEMBER_UID }],
    ['Not extended', { unextendedReturns: true }],
  ])('filters by the %s chip', async (chip, expected) => {
    const { server } = await renderJobs();

    await pressButton(chip);

    await expectQuery(server, { open: true, ...expected });
  });

  it.each([
    ['Type', 'Payroll', { jobType: 'payroll' }],
    ['Year', '2025', { taxYear: 2025 }],
    ['Assignee', 'Sam Patel', { assigneeUid: PREPARER.uid }],
    ['Due', 'Overdue', { overdue: true }],
    ['Due', 'Next 7 days', { dueFrom: '2027-03-10', dueTo: '2027-03-17' }],
    ['Due', 'This month', { dueFrom: '2027-03-01', dueTo: '2027-03-31' }],
  ])('filters by %s: %s', async (chip, option, expected) => {
    const { server } = await renderJobs();

    await pressButton(chip);
    await pressControl('radio', option);

    await expectQuery(server, { open: true, ...expected });
  });

  it('lists closed jobs when their status is chosen', async () => {
    const { server } = await renderJobs();

    await pressButton('Status');
    await pressControl('checkbox', 'Complete');

    await expectQuery(server, { status: ['complete'] });
  });

  it('refuses a due range that ends before it starts', async () => {
    await renderJobs();
    await pressButton('Due');
    await pressControl('radio', 'Choose dates');
    await selectDate('From', '2027-04-15');
    await selectDate('Through', '2027-04-01');

    await pressButton('Apply dates');

    expect(await screen.findByText('Choose a date on or after the first one.')).toBeVisible();
  });

  it('offers no closed status in a list of open jobs', async () => {
    const params = { title: 'My open jobs', filters: { open: true } };
    await renderScreen(FilteredJobsScreen, { server: createServer(), params });

    await pressButton('Status');

    expect(screen.getByRole('checkbox', { name: 'In review' })).toBeVisible();
    expect(screen.queryByRole('checkbox', { name: 'Complete' })).toBeNull();
  });

  it('keeps the filters of a pushed list when it is refined', async () => {
    const server = createServer();
    await renderScreen(FilteredJobsScreen, {
      server,
      params: { title: 'Overdue', filters: { overdue: true } },
    });

    await pressButton('Mine');

    await expectQuery(server, { overdue: true, assigneeUid: MEMBER_UID });
  });
});

describe('selection', () => {
  async function previewExtension(server: FakeServer) {
    server.on('POST /jobs/bulk/update', () => ({ updatedCount: 1, skipped: [] }));
    await pressButton('File extension');
    await waitFor(() => expect(server.getRequests('POST /jobs/bulk/update')).not.toHaveLength(0));
    return server.getRequests('POST /jobs/bulk/update')[0]?.body;
  }

  it('acts on the job that a long press selected', async () => {
    const { server } = await renderJobs();

    fireEvent(screen.getByRole('button', { name: /^Alder Dental/ }), 'longPress');
    await pressButton('Actions');

    expect((await previewExtension(server)).jobIds).toEqual([laterJob.id]);
  });

  it('acts on the filters when all jobs are selected', async () => {
    const { server } = await renderJobs();

    await pressButton('Bulk actions');
    await pressButton(/^Select all 2 jobs/);

    expect((await previewExtension(server)).filters).toEqual({ open: true });
  });

  it('keeps the jobs that are not loaded when one is deselected after Select all', async () => {
    const server = createServer();
    server.on('GET /jobs', () => ({ ...buildPage([overdueJob, laterJob]), totalCount: 120 }));
    await renderJobs(server);
    fireEvent(screen.getByRole('button', { name: /^Alder Dental/ }), 'longPress');
    await pressButton('Select all 120');

    await pressControl('checkbox', /^Alder Dental/);
    await pressButton('Actions');

    expect(screen.getByText('Change 119 jobs')).toBeVisible();
    expect(await previewExtension(server)).toMatchObject({
      filters: { open: true },
      excludedJobIds: [laterJob.id],
    });
  });

  it('empties the selection when a filter changes', async () => {
    await renderJobs();
    fireEvent(screen.getByRole('button', { name: /^Alder Dental/ }), 'longPress');

    await pressButton('Mine');

    expect(screen.getByText('0 selected')).toBeVisible();
  });
});
