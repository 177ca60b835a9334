import { screen, waitFor } from '@testing-library/react-native';
import { buildFirm, buildMember } from '../../../test/factories';
import { createFakeServer, FakeServerError } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/render';

const SESSION = { token: 'new-token', member: buildMember(), firm: buildFirm() };

async function signIn(server = createFakeServer(), password = 'secret12 ') {
  const app = await renderApp({ server, member: null });
  await fillFields({ Email: 'dan@example.com', Password: password });
  await pressButton('Sign in');
  return app;
}

function createTwoStepServer(validCode: string) {
  const server = createFakeServer();
  server.on('POST /auth/login', ({ body }) => {
    if (!body.twoStepCode) throw new FakeServerError(401, 'two_step_code_required');
    if (body.twoStepCode === validCode) return SESSION;
    throw new FakeServerError(401, 'invalid_two_step_code', 'twoStepCode');
  });
  return server;
}

it.each(['Tax#2024&ok"<', 'a+b=c%20d&e', 'secret12 '])('sends %j unchanged', async (password) => {
  const { server } = await signIn(createFakeServer(), password);
  expect(server.getRequests('POST /auth/login')[0]?.body.password).toBe(password);
});

it.each([
  ['admin', 'Dashboard'],
  ['client', 'ClientHome'],
] as const)('takes role %s to %s', async (role, routeName) => {
  const server = createFakeServer();
  server.on('POST /auth/login', () => ({ ...SESSION, member: buildMember({ role }) }));
  const app = await signIn(server);
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe(routeName));
});

it('shows a refusal and keeps the input', async () => {
  const server = createFakeServer();
  server.fail('POST /auth/login', 401, 'invalid_credentials');
  await signIn(server);
  expect(await screen.findByText('Email or password is incorrect.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret12 ');
});

it('says when the server cannot be reached', async () => {
  const server = createFakeServer();
  server.isOffline = true;
  await signIn(server);
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

it('shows a wrong two-step code under its field', async () => {
  await signIn(createTwoStepServer('123456'));
  await fillFields({ Code: '654321' });
  await pressButton('Verify');
  expect(await screen.findByText('This code is wrong or was already used.')).toBeOnTheScreen();
});

it('signs in with a recovery code', async () => {
  const app = await signIn(createTwoStepServer('ABCDE-FGHJK'));
  await pressButton('Use a recovery code');
  await fillFields({ 'Recovery code': 'ABCDE-FGHJK' });
  await pressButton('Verify');
  await waitFor(() => expect(app.store.getState().session.token).toBe('new-token'));
});

it.each([
  ['invalid_session', /^You’ve been signed out/],
  ['account_deleted', /^Your account was deleted/],
])('explains a session that ended with %s', async (code, expectedText) => {
  const server = createFakeServer();
  server.fail('GET /me', 401, code);

  await renderApp({ server });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
