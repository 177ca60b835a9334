import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { AcceptInviteScreen } from './AcceptInviteScreen';

async function joinByLink(server = createFakeServer()) {
  server.on('POST /invites/preview', () => ({
    firmName: 'Okafor CPAs',
    email: 'sam@example.com',
    role: 'staff',
  }));
  await renderScreen(AcceptInviteScreen, { server, member: null, params: { code: 'ABCD2345' } });
  await screen.findByText('Okafor CPAs');
  await fillFields({ 'Your name': 'Sam Patel', Password: 'secret12' });
  await pressButton('Join');
  return server;
}

it("accepts a link's code without typing it", async () => {
  const server = await joinByLink();
  expect(server.getRequests('POST /invites/accept')[0]?.body).toEqual({
    code: 'ABCD2345',
    displayName: 'Sam Patel',
    password: 'secret12',
  });
});

it('says that an expired code is no longer valid', async () => {
  const server = createFakeServer();
  server.fail('POST /invites/preview', 410, 'invalid_invite', 'code');
  await renderScreen(AcceptInviteScreen, { server, member: null });
  await fillFields({ 'Invite code': 'ABCD2345' });
  await pressButton('Continue');
  expect(await screen.findByText('This invite is no longer valid.')).toBeOnTheScreen();
});

it('says so when the invite is revoked while the form is open', async () => {
  const server = createFakeServer();
  server.fail('POST /invites/accept', 410, 'invalid_invite', 'code');
  await joinByLink(server);
  expect(await screen.findByText('This invite is no longer valid.')).toBeOnTheScreen();
});
