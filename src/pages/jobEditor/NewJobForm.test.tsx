import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/deferred';
import { ADMIN, buildJob, PREPARER } from '../../../test/factories';
import type { FakeServer } from '../../../test/fakeServer';
import { actAndFlush } from '../../../test/flush';
import { pressButton, selectDate, selectOption } from '../../../test/formActions';
import {
  buildSchedule,
  business,
  createPlanningServer,
  individual,
  STEPS,
} from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import { JobEditorScreen } from './JobEditorScreen';

let server: FakeServer;

beforeEach(() => {
  server = createPlanningServer();
  server.on('POST /jobs', ({ body }) => buildJob({ id: body.id }));
  server.on('POST /schedules', ({ body }) => ({
    schedule: buildSchedule(),
    job: buildJob({ id: body.id }),
  }));
});

async function openEditor(clientId?: string) {
  const app = await renderScreen(JobEditorScreen, {
    server,
    member: PREPARER,
    params: { clientId },
  });
  await screen.findByRole('button', { name: 'Create job' });
  return app;
}

async function openReturnEditor() {
  const app = await openEditor(individual.id);
  await screen.findByText('Federal deadline for Form 1040');
  return app;
}

async function submitForm(route = 'POST /jobs') {
  await pressButton('Create job');
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0]?.body;
}

it('creates an individual’s return from the defaults alone', async () => {
  const app = await openReturnEditor();

  const body = await submitForm();

  expect(body).toMatchObject({
    clientId: individual.id,
    title: '2026 Individual return',
    taxYear: 2026,
    dueDate: '2027-04-15',
    assigneeUid: PREPARER.uid,
    reviewerUid: ADMIN.uid,
    budgetMinutes: 240,
    steps: STEPS,
  });
  await waitFor(() =>
    expect(app.getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: body.id } }),
  );
});

it('moves a suggested due date with the tax year', async () => {
  await openReturnEditor();

  await selectOption('Tax year', '2025');

  expect(await screen.findByText('Wed, Apr 15, 2026')).toBeOnTheScreen();
});

it('keeps a due date that the user chose', async () => {
  await openReturnEditor();
  await selectDate('Due date', '2027-05-03');

  await selectOption('Tax year', '2025');

  await screen.findByText('Federal deadline for Form 1040: Apr 15, 2026');
  expect((await submitForm()).dueDate).toBe('2027-05-03');
});

it('asks for the deadline of the client’s fiscal year', async () => {
  await openEditor(business.id);

  await selectOption('Template', 'S corporation');

  await screen.findByText('Federal deadline for Form 1120-S, year ending June 2027');
  expect(server.getRequests('GET /deadlines')[0]?.query).toEqual({
    taxForm: '1120-S',
    taxYear: 2026,
    fiscalYearEndMonth: 6,
  });
});

it('defaults a Form 941 to the quarter that ended last', async () => {
  await openEditor(business.id);

  await selectOption('Template', 'Quarterly payroll');

  await screen.findByText('Federal deadline for Form 941');
  expect(await submitForm()).toMatchObject({
    jobType: 'payroll',
    quarter: 4,
    title: '2026 Q4 Payroll',
  });
});

it('creates the firm’s own work as type Other', async () => {
  await openEditor();
  fireEvent.press(screen.getByLabelText('Client'));
  fireEvent.press(await screen.findByText('No client (the firm’s own work)'));
  await selectOption('Template', 'Monthly close');
  await selectDate('Due date', '2027-03-31');

  expect(await submitForm()).toMatchObject({
    clientId: null,
    jobType: 'other',
    title: '2027 Monthly close',
  });
});

it('shows what is missing under each field', async () => {
  await openEditor();

  await pressButton('Create job');

  expect(await screen.findByText('Choose a client.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a template.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a due date.')).toBeOnTheScreen();
});

it('does not let staff review their own job', async () => {
  await openReturnEditor();
  await selectOption('Reviewer', 'Sam Patel');

  await pressButton('Create job');

  expect(await screen.findByText('Choose someone other than the assignee.')).toBeOnTheScreen();
});

it('keeps the form and shows the reason when the server refuses', async () => {
  server.fail('POST /jobs', 422, 'full_tax_id', 'title');
  await openReturnEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Amended return');

  await submitForm();

  expect(await screen.findByText(/last 4/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Amended return')).toBeOnTheScreen();
});

it('queues the job offline and sends it on reconnect', async () => {
  const app = await openReturnEditor();
  await app.goOffline();

  await pressButton('Create job');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('JobDetail'));
  await app.goOnline();

  await waitFor(() => expect(server.getRequests('POST /jobs')).toHaveLength(1));
});

it('does not replace the previous screen when the response arrives after Back', async () => {
  const response = createDeferred();
  server.on('POST /jobs', () => response.promise);
  const app = await openReturnEditor();
  const { id } = await submitForm();
  await pressButton('Back');

  await actAndFlush(() => response.resolve(buildJob({ id })));

  expect(app.getCurrentRoute()?.name).toBe('Previous');
});

it('says that Repeat needs a connection', async () => {
  const app = await openReturnEditor();

  await app.goOffline();

  expect(screen.getByText(/Connect to set up a recurring job/)).toBeOnTheScreen();
});

it('previews a repeating job and creates its schedule', async () => {
  await openEditor(business.id);
  await selectOption('Template', 'Monthly close');
  await selectDate('Due date', '2027-03-20');

  await selectOption('Repeat', 'Every month');

  expect(await screen.findByText('March 2027 bookkeeping')).toBeOnTheScreen();
  expect(await submitForm('POST /schedules')).toMatchObject({
    frequency: 'monthly',
    leadDays: 21,
    dueDate: '2027-03-20',
  });
  expect(server.getRequests('POST /jobs')).toEqual([]);
});

it('leaves without a prompt when only defaults were filled in', async () => {
  const app = await openReturnEditor();

  await pressButton('Back');

  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
});

it('asks before discarding an edit', async () => {
  const app = await openReturnEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Amended return');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  expect(app.getCurrentRoute()?.name).toBe('JobEditor');
});

it('closes without a question after the same tax year is chosen again', async () => {
  const app = await openEditor(individual.id);
  await selectOption('Tax year', '2026');

  await pressButton('Back');

  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
});

it('offers Retry when the templates fail to load', async () => {
  server.fail('GET /templates', 500, 'internal_error');

  await renderScreen(JobEditorScreen, { server });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
