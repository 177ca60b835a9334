import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, REVIEWER } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { buildSchedule, createPlanningServer } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import { SchedulesScreen } from './SchedulesScreen';

const firmSchedule = buildSchedule({
  id: 'firm-schedule',
  clientId: null,
  clientName: null,
  name: 'backup test',
  assigneeUid: REVIEWER.uid,
});

async function openScreen(schedules = [buildSchedule(), firmSchedule]) {
  const server = createPlanningServer();
  server.on('GET /schedules', () => buildPage(schedules));
  return renderScreen(SchedulesScreen, { server });
}

it('opens a schedule that has no client', async () => {
  const { getCurrentRoute } = await openScreen();

  await pressButton(/^Backup test/);

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ scheduleId: firmSchedule.id }));
});

it('dates the next job by the first period without one', async () => {
  const nextPeriods = [
    { title: 'March 2027 bookkeeping', taxYear: 2027, dueDate: '2027-04-20', hasJob: true },
    { title: 'April 2027 bookkeeping', taxYear: 2027, dueDate: '2027-05-20', hasJob: false },
  ];

  await openScreen([buildSchedule({ nextPeriods })]);

  expect(await screen.findByText(/next new job due May 20/)).toBeOnTheScreen();
});

it('finds schedules by their assignee', async () => {
  await openScreen();
  await screen.findByText('Bookkeeping');

  fireEvent.changeText(screen.getByLabelText('Search client, job or assignee'), 'maya');

  expect(await screen.findByText('Backup test')).toBeOnTheScreen();
  expect(screen.queryByText('Bookkeeping')).toBeNull();
});

it('offers to create a job when there is no schedule', async () => {
  await openScreen([]);

  expect(await screen.findByRole('button', { name: 'Create job' })).toBeOnTheScreen();
});
