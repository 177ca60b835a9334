import { screen, waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import {
  createPlanningServer,
  individual,
  preparer,
  reviewer,
  selectDate,
} from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import type { Job } from '../../api/types';
import { JobEditorScreen } from './JobEditorScreen';

async function openEditor(fields: Partial<Job> = {}) {
  const job = buildJob({
    clientId: individual.id,
    taxForm: '1040',
    assigneeUid: preparer.uid,
    reviewerUid: reviewer.uid,
    ...fields,
  });
  const server = createPlanningServer();
  server.on('GET /jobs/:id', () => job);
  server.on('PATCH /jobs/:id', ({ body }) => ({ ...job, ...body, version: 2 }));
  return renderScreen(JobEditorScreen, { server, member: preparer, params: { jobId: job.id } });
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
