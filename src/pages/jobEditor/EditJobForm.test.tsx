import { screen, waitFor } from '@testing-library/react-native';

import { buildJob, PREPARER, REVIEWER } from '../../../test/factories';
import { pressButton, selectDate, selectOption } from '../../../test/formActions';
import { createPlanningServer, individual } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import type { Job } from '../../api/types';
import { JobEditorScreen } from './JobEditorScreen';

async function openEditor(fields: Partial<Job> = {}) {
  const job = buildJob({
    clientId: individual.id,
    taxForm: '1040',
    assigneeUid: PREPARER.uid,
    reviewerUid: REVIEWER.uid,
    ...fields,
  });
  const server = createPlanningServer();
  server.on('GET /jobs/:id', () => job);
  server.on('PATCH /jobs/:id', ({ body }) => ({ ...job, ...body, version: 2 }));
  return renderScreen(JobEditorScreen, { server, member: PREPARER, params: { jobId: job.id } });
}

it('sends only the field that changed', async () => {
  const { server, getCurrentRoute } = await openEditor();

  await selectDate('Due date', '2027-05-03');
  await pressButton('Save job');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(server.getRequests('PATCH /jobs/:id').map(({ body }) => body)).toEqual([
    { dueDate: '2027-05-03' },
  ]);
});

it('keeps the job’s date until the user takes the federal deadline', async () => {
  await openEditor({ dueDate: '2027-03-31' });
  await screen.findByText('Federal deadline for Form 1040: Apr 15, 2027');
  expect(screen.getByText('Wed, Mar 31, 2027')).toBeOnTheScreen();

  await pressButton('Use it');

  expect(await screen.findByText('Thu, Apr 15, 2027')).toBeOnTheScreen();
});

it('moves a job that is due on its deadline to the deadline of a new tax year', async () => {
  const { server } = await openEditor({ taxYear: 2026, dueDate: '2027-04-15' });
  await screen.findByText('Federal deadline for Form 1040');

  await selectOption('Tax year', '2025');
  await screen.findByText('Wed, Apr 15, 2026');
  await pressButton('Save job');

  await waitFor(() =>
    expect(server.getRequests('PATCH /jobs/:id')[0]?.body).toEqual({
      taxYear: 2025,
      dueDate: '2026-04-15',
    }),
  );
});

it('keeps a date of the firm’s own choosing when the tax year changes', async () => {
  await openEditor({ taxYear: 2026, dueDate: '2027-03-31' });

  await selectOption('Tax year', '2025');

  await screen.findByText('Federal deadline for Form 1040: Apr 15, 2026');
  expect(screen.getByText('Wed, Mar 31, 2027')).toBeOnTheScreen();
});

it('warns of a date after the federal deadline', async () => {
  await openEditor({ taxYear: 2026, dueDate: '2027-04-16' });

  expect(await screen.findByText('This date is after the deadline')).toBeOnTheScreen();
});

it('loads the deadline once the connection is back', async () => {
  const { goOffline, goOnline } = await openEditor({ taxYear: 2026, dueDate: '2027-04-15' });
  await screen.findByText('Federal deadline for Form 1040');
  await goOffline();
  await selectOption('Tax year', '2025');
  await screen.findByText(/The federal deadline couldn’t be loaded/);

  await goOnline();

  expect(await screen.findByText('Wed, Apr 15, 2026')).toBeOnTheScreen();
});

it('says who can change the reviewer of a started job', async () => {
  await openEditor({ status: 'inProgress' });

  expect(
    await screen.findByText('Only the reviewer or an admin can change it now.'),
  ).toBeOnTheScreen();
});

it('opens the schedule of a recurring job', async () => {
  const { getCurrentRoute } = await openEditor({ scheduleId: 'schedule' });

  await pressButton(/This job repeats/);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'ScheduleEditor',
      params: { scheduleId: 'schedule' },
    }),
  );
});
