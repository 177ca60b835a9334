import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildClient, buildJob, buildMember, buildPage, NOW } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { actAndFlush } from '../../../test/flush';
import { buildThread } from '../../../test/messageFactories';
import { renderScreen } from '../../../test/render';
import { createTestStore } from '../../../test/testStore';
import type { Client, Job } from '../../api/types';
import { saveResponse } from '../../offline/responseCache';
import { ClientDetailScreen } from './ClientDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function renderDetail(
  fields: Partial<Client> = {},
  { jobs = [] as Job[], role = 'admin' as 'admin' | 'staff', closedPage = {} } = {},
) {
  let client = buildClient({ jobCount: jobs.length, ...fields });
  const clientJobs = jobs.map((job) => ({ ...job, clientId: client.id }));
  const server = createFakeServer();
  server.on('GET /clients/:id', () => client);
  server.on(
    'PATCH /clients/:id',
    ({ body }) => (client = { ...client, ...body, version: client.version + 1 }),
  );
  server.on('GET /jobs', ({ query }) => ({
    ...buildPage(clientJobs.filter((job) => (job.status !== 'complete') === query.open)),
    ...(query.open || query.cursor ? {} : closedPage),
  }));
  server.on('GET /schedules', () => buildPage([]));
  server.on('GET /threads/:id', () => buildThread({ id: client.threadId }));
  server.on('GET /clients/:id/deletion-impact', () => ({
    messageCount: 12,
    requestCount: 1,
    portalLoginCount: 2,
    scheduleCount: 0,
  }));
  const app = await renderScreen(ClientDetailScreen, {
    server,
    member: buildMember({ role }),
    params: { clientId: client.id },
  });
  await screen.findByText('Client thread');
  return app;
}

function openMenu() {
  fireEvent.press(screen.getByLabelText('Client actions'));
}

async function chooseMenuAction(label: string) {
  openMenu();
  fireEvent.press(await screen.findByText(label));
}

it('links to the closed jobs when they exceed a page', async () => {
  const jobs = [buildJob({ status: 'complete', completedAt: NOW })];
  const app = await renderDetail({}, { jobs, closedPage: { nextCursor: 'next', totalCount: 120 } });

  fireEvent.press(await screen.findByText('120 past jobs'));
  await actAndFlush();

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'FilteredJobs',
    params: { filters: { open: false } },
  });
});

it('lists open jobs before completed ones', async () => {
  const completeJob = buildJob({
    title: '2025 return',
    status: 'complete',
    completedAt: NOW,
    dueDate: '2026-03-16',
  });
  await renderDetail({}, { jobs: [completeJob, buildJob({ title: '2026 return' })] });

  const titles = (await screen.findAllByText(/^202\d return$/)).map(({ props }) => props.children);

  expect(titles).toEqual(['2026 return', '2025 return']);
  expect(screen.getByText('See all 2')).toBeVisible();
});

it('does not say "No jobs yet" offline when the client’s jobs were never loaded', async () => {
  const app = await createTestStore();
  const client = buildClient({ jobCount: 3 });
  const otherClientsJob = buildJob();
  app.store.dispatch(saveResponse('getClient', client.id, client));
  app.store.dispatch(saveResponse('getJob', otherClientsJob.id, otherClientsJob));
  await app.goOffline();

  await renderScreen(ClientDetailScreen, { app, params: { clientId: client.id } });

  expect(screen.queryByText('No jobs yet')).toBeNull();
  expect(screen.getByText('You’re offline. Connect to see their jobs.')).toBeVisible();
});

it('calls the client', async () => {
  await renderDetail({ phone: '(555) 010-0142' });

  fireEvent.press(screen.getByText('Call'));

  expect(openURL).toHaveBeenCalledWith('tel:5550100142');
});

it('starts a portal invite with the client’s email', async () => {
  await renderDetail({ email: 'jo@example.com' });

  fireEvent.press(screen.getByText('Invite to portal'));

  expect(await screen.findByDisplayValue('jo@example.com')).toBeVisible();
});

it.each([
  ['an admin for a client with a job', { jobs: [buildJob()] }],
  ['staff', { role: 'staff' as const }],
])('offers Archive but not Delete to %s', async (_case, options) => {
  await renderDetail({}, options);

  openMenu();

  expect(await screen.findByText('Archive')).toBeVisible();
  expect(screen.queryByText('Delete')).toBeNull();
});

it('names what a deletion takes with it', async () => {
  await renderDetail();

  await chooseMenuAction('Delete');

  expect(await screen.findByText(/12 messages\s1 request\s2 portal logins/)).toBeVisible();
});

it('leaves the screen after a deletion', async () => {
  const { server, getCurrentRoute } = await renderDetail();
  server.on('DELETE /clients/:id', () => undefined);
  await chooseMenuAction('Delete');
  await screen.findByText('Deleted with them');

  fireEvent.press(screen.getByText('Delete client'));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

it('explains a deletion that the server refuses', async () => {
  const { server } = await renderDetail();
  server.fail('DELETE /clients/:id', 409, 'client_has_jobs');
  await chooseMenuAction('Delete');
  await screen.findByText('Deleted with them');

  fireEvent.press(screen.getByText('Delete client'));

  expect(await screen.findByText(/can only be archived/)).toBeVisible();
});

it('archives at once while offline', async () => {
  const { goOffline } = await renderDetail();
  await goOffline();
  await chooseMenuAction('Archive');

  fireEvent.press(await screen.findByText('Archive client'));

  expect(await screen.findByText('Archived')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});

it('restores an archived client', async () => {
  const { server } = await renderDetail({ archived: true });

  fireEvent.press(screen.getByText('Restore'));

  await waitFor(() =>
    expect(server.getRequests('PATCH /clients/:id')).toMatchObject([{ body: { archived: false } }]),
  );
});
