import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, buildPage, buildTimeEntry, MEMBER_UID } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { MyTimeScreen } from './MyTimeScreen';

const job = buildJob({ clientName: 'Alder Dental', loggedMinutes: 90, budgetMinutes: 240 });
const entryFields = { jobId: job.id, uid: MEMBER_UID, date: '2027-03-09' };
const entry = buildTimeEntry({ ...entryFields, minutes: 90, note: 'Basis schedules' });

async function renderMyTime(entries = [entry]) {
  const server = createFakeServer();
  server.on('GET /time-entries', () => buildPage(entries));
  server.on('GET /jobs', () => ({ ...buildPage([job]), totalCount: 1, audience: 'staff' }));
  server.on('GET /jobs/:id', () => job);
  server.on('PATCH /time-entries/:id', ({ body }) => ({ ...entry, ...body, job }));
  server.on('DELETE /time-entries/:id', () => job);
  return renderScreen(MyTimeScreen, { server });
}

async function openLogTimeSheet() {
  await pressButton('Log time');
  await pressButton(/^Alder Dental, /);
}

it('totals the week', async () => {
  await renderMyTime([entry, buildTimeEntry({ ...entryFields, minutes: 45 })]);

  expect(await screen.findByText('2h 15m this week')).toBeOnTheScreen();
});

it('loads the previous week from Monday to Sunday', async () => {
  const { server } = await renderMyTime();

  await pressButton('Previous week');

  await waitFor(() =>
    expect(server.getRequests('GET /time-entries').at(-1).query).toMatchObject({
      dateFrom: '2027-03-01',
      dateTo: '2027-03-07',
    }),
  );
});

it('sends only the edited field', async () => {
  const { server } = await renderMyTime();
  await pressButton(/Basis schedules/);

  await pressButton('More time');
  await pressButton('Save');

  await screen.findByText('Time entry updated');
  expect(server.getRequests('PATCH /time-entries/:id')[0].body).toEqual({ minutes: 105 });
});

it('deletes an entry after a confirmation', async () => {
  const { server } = await renderMyTime();
  await pressButton(/Basis schedules/);
  await pressButton('Delete entry');

  await pressButton('Delete');

  await screen.findByText('Time entry deleted');
  expect(server.getRequests('DELETE /time-entries/:id')[0].params.id).toBe(entry.id);
});

it('shows the budget with the entry being typed', async () => {
  await renderMyTime([]);
  await openLogTimeSheet();

  fireEvent.changeText(screen.getByLabelText('Time worked'), '1:15');

  expect(await screen.findByText('2h 45m of 4h budget')).toBeOnTheScreen();
});

it('refuses more than 24 hours and keeps the text', async () => {
  await renderMyTime([]);
  await openLogTimeSheet();
  fireEvent.changeText(screen.getByLabelText('Time worked'), '25h');

  await pressButton('Save');

  expect(await screen.findByText('One entry holds at most 24 hours.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time worked')).toHaveDisplayValue('25h');
});

it('shows time logged offline as pending', async () => {
  const app = await renderMyTime([]);
  await openLogTimeSheet();
  await app.goOffline();

  await pressButton('Save');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('30m this week')).toBeOnTheScreen();
});
