import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJob, buildPage, buildTimeEntry, NOW } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { restartTestStore } from '../../../test/testStore';
import { TimerBar } from './TimerBar';
import { TimerButton } from './TimerButton';

const LOG_TIME = 'POST /jobs/:id/time-entries';
const job = buildJob({ clientName: 'Harbor Light Bakery' });
const otherJob = buildJob({ clientName: 'Alder Dental' });

function createServer() {
  const server = createFakeServer();
  server.on('GET /jobs/:id', () => job);
  server.on(LOG_TIME, ({ body }) => ({ ...buildTimeEntry({ ...body, jobId: job.id }), job }));
  return server;
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
});

afterEach(() => jest.mocked(Date.now).mockRestore());

function advanceClock(minutes) {
  jest.mocked(Date.now).mockReturnValue(Date.now() + minutes * 60_000);
}

async function startTimer(server = createServer()) {
  const app = await renderScreen(() => <TimerButton job={job} />, { server });
  await pressButton('Start timer');
  return app;
}

it('fills in the elapsed time when the phone clock is 10 minutes fast', async () => {
  advanceClock(10);
  await startTimer();
  advanceClock(5);

  await pressButton('Stop timer');

  expect(screen.getByLabelText('Time worked')).toHaveDisplayValue('5m');
});

it('keeps counting across a restart', async () => {
  const app = await startTimer();
  screen.unmount();
  app.server.isOffline = true;
  advanceClock(42);

  await renderScreen(TimerBar, { app: await restartTestStore(app) });

  expect(screen.getByText('0:42:00')).toBeOnTheScreen();
});

it('logs the time and clears the timer on save', async () => {
  const server = createServer();
  await startTimer(server);
  advanceClock(20);
  await pressButton('Stop timer');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  expect(server.getRequests(LOG_TIME)[0].body.minutes).toBe(20);
});

it('does not count the time between stopping and resuming', async () => {
  await startTimer();
  advanceClock(10);
  await pressButton('Stop timer');
  advanceClock(30);
  await pressButton('Keep timing');
  advanceClock(5);

  await pressButton('Stop timer');

  expect(screen.getByLabelText('Time worked')).toHaveDisplayValue('15m');
});

it('keeps the typed note when the timer is resumed', async () => {
  await startTimer();
  await pressButton('Stop timer');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Depreciation'));
  await pressButton('Keep timing');

  await pressButton('Stop timer');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Depreciation');
});

it('survives a restart when it was resumed with a full tax ID in its note', async () => {
  const app = await startTimer();
  advanceClock(42);
  await pressButton('Stop timer');
  await fillFields({ Note: 'SSN 000-00-0042' });
  await pressButton('Keep timing');
  screen.unmount();
  app.server.isOffline = true;

  await renderScreen(TimerBar, { app: await restartTestStore(app) });

  expect(screen.getByText('0:42:00')).toBeOnTheScreen();
});

it.each(['Keep timing', 'Discard timer'])('disables %s during the save', async (name) => {
  const { server } = await startTimer();
  server.on(LOG_TIME, () => new Promise(() => undefined));
  await pressButton('Stop timer');

  await pressButton('Save');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('logs the time of a deleted job on another one', async () => {
  const server = createServer();
  server.fail('GET /jobs/:id', 404, 'not_found');
  server.on('GET /jobs', () => ({ ...buildPage([otherJob]), audience: 'staff', totalCount: 1 }));
  const app = await startTimer(server);
  screen.unmount();
  await renderScreen(TimerBar, { app });
  advanceClock(20);
  await pressButton('Stop timer');

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a job' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Alder Dental/ }));
  await pressButton('Save');

  await screen.findByText('Logged 20m');
  expect(server.getRequests(LOG_TIME)[0].params.id).toBe(otherJob.id);
});

it('asks to log the running timer before it starts one on another job', async () => {
  const app = await startTimer();
  screen.unmount();
  await renderScreen(() => <TimerButton job={otherJob} />, { app });

  await pressButton('Start timer');

  expect(screen.getByText(/Harbor Light Bakery/)).toBeOnTheScreen();
});

it('logs nothing when the timer is discarded', async () => {
  const server = createServer();
  await startTimer(server);
  await pressButton('Stop timer');
  await pressButton('Discard timer');

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  expect(server.getRequests(LOG_TIME)).toHaveLength(0);
});
