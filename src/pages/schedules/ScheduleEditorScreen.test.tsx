import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/formActions';
import { buildSchedule, createPlanningServer } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import type { Schedule } from '../../services/schedules';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';

async function openEditor(fields: Partial<Schedule> = {}) {
  let schedule = buildSchedule(fields);
  const server = createPlanningServer();
  server.on('GET /schedules/:id', () => schedule);
  server.on('PATCH /schedules/:id', ({ body }) => (schedule = { ...schedule, ...body }));
  const app = await renderScreen(ScheduleEditorScreen, {
    server,
    params: { scheduleId: schedule.id },
  });
  await screen.findByText('March 2027 bookkeeping');
  return {
    ...app,
    getChanges: () => server.getRequests('PATCH /schedules/:id').map(({ body }) => body),
  };
}

it('sends only the field that changed', async () => {
  const { getChanges, getCurrentRoute } = await openEditor();

  await selectOption('Repeat', 'Every quarter');
  await pressButton('Save changes');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(getChanges()).toEqual([{ frequency: 'quarterly' }]);
});

it('pauses, and then offers to resume', async () => {
  const { getChanges } = await openEditor();

  await pressButton('Pause');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(getChanges()).toEqual([{ state: 'paused' }]);
});

it('shows the date that the server reports after resuming', async () => {
  const { server } = await openEditor({ state: 'paused' });
  const nextPeriods = [
    { title: 'April 2027 bookkeeping', taxYear: 2027, dueDate: '2027-05-20', hasJob: false },
  ];
  server.on('GET /schedules/:id', () => buildSchedule({ nextPeriods }));

  await pressButton('Resume');

  expect(await screen.findByText('Thu, May 20, 2027')).toBeOnTheScreen();
});

it('marks a period whose job exists', async () => {
  await openEditor({ nextPeriods: [{ ...buildSchedule().nextPeriods[0]!, hasJob: true }] });

  expect(screen.getByText('Created')).toBeOnTheScreen();
});

it('keeps an unsaved edit when the schedule is paused', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), 'close');

  await pressButton('Pause');

  await screen.findByRole('button', { name: 'Resume' });
  expect(screen.getByDisplayValue('close')).toBeOnTheScreen();
});

it('ends only after a confirmation', async () => {
  const { getChanges } = await openEditor();
  await pressButton('End');
  expect(getChanges()).toEqual([]);

  await pressButton('End recurring job');

  expect(await screen.findByText('This recurring job has ended')).toBeOnTheScreen();
});

it('shows a refused date under its field', async () => {
  const { server } = await openEditor();
  server.fail('PATCH /schedules/:id', 422, 'period_already_created', 'nextDueDate');

  await pressButton('Save changes');

  expect(await screen.findByText(/That period already has a job/)).toBeOnTheScreen();
});

it('has no date field when the dates follow a federal deadline', async () => {
  await openEditor({ taxForm: '941', frequency: 'quarterly' });

  expect(screen.getByText('On the federal deadline for Form 941')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Next due date')).toBeNull();
});

it('disables changes offline and says why', async () => {
  const { goOffline } = await openEditor();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
  expect(screen.getByText(/Connect to change a recurring job/)).toBeOnTheScreen();
});
