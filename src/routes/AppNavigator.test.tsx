import { fireEvent, screen } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';

import { buildClient, buildFirm, buildMember, buildPage } from '../../test/factories';
import { createFakeServer } from '../../test/fakeServer';
import { actAndFlush } from '../../test/flush';
import { renderApp } from '../../test/render';
import { signOut, startSession } from '../offline/sessionLifecycle';

const client = buildMember({ role: 'client', clientId: 'client-id' });

it.each([
  ['SignIn', { member: null }],
  ['Dashboard', { member: buildMember({ role: 'staff' }) }],
  ['ClientHome', { member: client }],
  ['TwoStepGate', { firm: buildFirm({ requireTwoStep: true }) }],
])('starts on %s', async (routeName, options) => {
  const { getCurrentRoute } = await renderApp(options);

  expect(getCurrentRoute()?.name).toBe(routeName);
});

it('gives staff no admin screen', async () => {
  const { navigation } = await renderApp({ member: buildMember({ role: 'staff' }) });

  expect(navigation.getRootState().routeNames).not.toContain('Reports');
});

it('returns to Sign in when the session ends', async () => {
  const { store, getCurrentRoute } = await renderApp({ url: 'tickbook://job/job-id' });

  await actAndFlush(() => store.dispatch(signOut()));

  expect(getCurrentRoute()?.name).toBe('SignIn');
});

it('shows clients offline before their tab was ever opened', async () => {
  const server = createFakeServer();
  server.on('GET /clients', () => buildPage([buildClient({ name: 'Elena Vasquez' })]));
  const { goOffline } = await renderApp({ server });
  await goOffline();

  await actAndFlush(() => fireEvent.press(screen.getByRole('tab', { name: 'Clients' })));

  expect(await screen.findByText('Elena Vasquez')).toBeOnTheScreen();
});

describe('a link that launches the app', () => {
  it.each([
    ['invite/ABCD2345', null, { name: 'AcceptInvite', params: { code: 'ABCD2345' } }],
    ['job/job-id', buildMember(), { name: 'JobDetail', params: { jobId: 'job-id' } }],
    ['thread/thread-id', client, { name: 'Thread', params: { threadId: 'thread-id' } }],
  ])('opens %s above the home screen', async (path, member, expectedRoute) => {
    const { navigation, getCurrentRoute } = await renderApp({ member, url: `tickbook://${path}` });

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
    expect(navigation.canGoBack()).toBe(true);
  });

  it('is cleared, so that a restart after a crash does not open it again', async () => {
    jest.mocked(clearInitialURL).mockClear();

    await renderApp({ url: 'tickbook://job/job-id' });

    expect(clearInitialURL).toHaveBeenCalled();
  });

  it('does not open a job for a client', async () => {
    const { getCurrentRoute } = await renderApp({ member: client, url: 'tickbook://job/job-id' });

    expect(getCurrentRoute()?.name).toBe('ClientHome');
  });

  it('opens a job after the sign-in that it had to wait for', async () => {
    const { store, getCurrentRoute } = await renderApp({
      member: null,
      url: 'tickbook://job/job-id',
    });

    await actAndFlush(() =>
      store.dispatch(startSession({ token: 'token', member: buildMember(), firm: buildFirm() })),
    );

    expect(getCurrentRoute()?.name).toBe('JobDetail');
  });

  it('opens an invite after the sign-out that it asks for', async () => {
    const { store, getCurrentRoute } = await renderApp({ url: 'tickbook://invite/ABCD2345' });
    expect(await screen.findByText('Sign out to accept this invite.')).toBeOnTheScreen();

    await actAndFlush(() => store.dispatch(signOut()));

    expect(getCurrentRoute()?.name).toBe('AcceptInvite');
  });
});
