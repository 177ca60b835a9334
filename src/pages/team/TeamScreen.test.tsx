import { fireEvent, screen } from '@testing-library/react-native';
import { buildMember, buildPage, FIRM_ID, PREPARER } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import type { Invite } from '../../services/invites';
import { PortalAccessScreen } from './PortalAccessScreen';
import { TeamScreen } from './TeamScreen';

const invite: Invite = {
  id: 'invite',
  firmId: FIRM_ID,
  email: 'noor@example.com',
  role: 'staff',
  clientId: null,
  expiresAt: '2027-03-24T16:00:00Z',
  usedAt: null,
  expired: false,
};

function createTeamServer(members = [buildMember(), PREPARER], invites: Invite[] = []) {
  const server = createFakeServer();
  server.on('GET /members', () => buildPage(members));
  server.on('GET /invites', () => buildPage(invites));
  server.on('GET /schedules', () => buildPage([]));
  return server;
}

it('lists every page of members', async () => {
  const server = createTeamServer();
  server.on('GET /members', ({ query }) =>
    query.cursor ? buildPage([PREPARER]) : buildPage([buildMember()], 'next'),
  );
  await renderScreen(TeamScreen, { server });
  expect(await screen.findByText('2 active members')).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  const server = createTeamServer();
  server.fail('GET /invites', 500, 'internal_error');
  await renderScreen(TeamScreen, { server });
  await screen.findByText(/ran into a problem/);
  server.on('GET /invites', () => buildPage([]));
  await pressButton('Retry');
  expect(await screen.findByText('Sam Patel')).toBeOnTheScreen();
});

it('lists an invite after sending it', async () => {
  const invites: Invite[] = [];
  const server = createTeamServer([buildMember()], invites);
  server.on('POST /invites', ({ body }) => {
    invites.push({ ...invite, ...body });
    return invites[0];
  });
  await renderScreen(TeamScreen, { server });
  await pressButton('Invite your team');
  await fillFields({ Email: 'noor@example.com' });
  fireEvent.press(screen.getByRole('tab', { name: 'Admin' }));
  await pressButton('Send invite');
  expect(await screen.findByText('Admin · expires Mar 24')).toBeOnTheScreen();
});

it.each([
  [/^Resend invite/, 'POST /invites/invite/resend', 'Invite sent again'],
  [/^Revoke invite/, 'DELETE /invites/invite', 'Invite revoked'],
])('%s sends %s', async (actionName, route, toastMessage) => {
  const server = createTeamServer(undefined, [invite]);
  server.on(route, () => undefined);
  await renderScreen(TeamScreen, { server });
  await pressButton(/^noor@example.com/);
  await pressButton(actionName);
  expect(await screen.findByText(toastMessage)).toBeOnTheScreen();
});

it('offers to reassign open jobs and reviews after disabling', async () => {
  const server = createTeamServer();
  server.on('PATCH /members/sam', () => ({ ...PREPARER, active: false }));
  server.on('GET /jobs', ({ query }) => ({
    ...buildPage([]),
    totalCount: query.assigneeUid === 'sam' ? 12 : 3,
  }));
  await renderScreen(TeamScreen, { server });
  await pressButton(/^Sam Patel/);
  await pressButton(/^Disable,/);
  await pressButton('Disable');
  expect(await screen.findByText('12 open jobs')).toBeOnTheScreen();
  expect(await screen.findByText('3 reviews')).toBeOnTheScreen();
});

it('hands over the recurring jobs of a member without an open job', async () => {
  const server = createTeamServer();
  server.on('GET /jobs', () => ({ ...buildPage([]), totalCount: 0 }));
  server.on('GET /schedules', ({ query }) => buildPage(query.assigneeUid ? [{ id: 'a' }] : []));
  server.on('POST /jobs/bulk/update', () => ({ updatedCount: 0, scheduleCount: 1, skipped: [] }));
  await renderScreen(TeamScreen, { server });
  await pressButton(/^Sam Patel/);
  await pressButton(/^Reassign open work/);

  await pressButton(/^1 recurring job/);
  await pressButton('Dan Okafor');

  expect(await screen.findByText('1 recurring job too')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reassign' })).toBeEnabled();
});

it('says why the last admin cannot step down', async () => {
  await renderScreen(TeamScreen, { server: createTeamServer() });
  await pressButton(/^Dan Okafor/);
  expect(screen.getByRole('button', { name: /needs at least one admin/ })).toBeDisabled();
});

it('says why changes are off while offline', async () => {
  const app = await renderScreen(TeamScreen, { server: createTeamServer() });
  await pressButton(/^Sam Patel/);
  await app.goOffline();
  expect(screen.getByRole('button', { name: /^Disable, You’re offline/ })).toBeDisabled();
});

it("invites a client's own address to the portal", async () => {
  const server = createTeamServer([]);
  const params = { clientId: 'client', clientName: 'Harbor Light', email: 'jo@example.com' };
  await renderScreen(PortalAccessScreen, { server, params, member: PREPARER });
  await pressButton('Invite to portal');
  await pressButton('Send invite');
  expect(server.getRequests('POST /invites')[0]?.body).toEqual({
    email: 'jo@example.com',
    role: 'client',
    clientId: 'client',
  });
});
