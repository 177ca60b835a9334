import { act } from '@testing-library/react-native';

import { buildFirm, buildJob, buildMember, MEMBER_UID, NOW } from '../../test/factories';
import { advanceTime, installFakeTimers } from '../../test/fakeTimers';
import { actAndFlush, flushPromises } from '../../test/flush';
import { renderStoreHook } from '../../test/renderStoreHook';
import { createTestStore, restartTestStore } from '../../test/testStore';
import { useServerClock, useToday } from '../redux/clock';
import { foregroundChanged, selectIsOnline } from '../redux/connectivitySlice';
import { definePreference, usePreference } from '../redux/preferencesSlice';
import { updateJob } from './jobs/jobWrites';
import { enqueueWrite } from './queueThunks';
import { signOut, signOutAndErase, startSession } from './sessionLifecycle';

installFakeTimers();

it('restores the session without awaiting a request', async () => {
  const app = await createTestStore();
  app.server.on('GET /me', () => new Promise(() => undefined));

  const { store } = await restartTestStore(app);

  expect(store.getState().session.profile?.member.uid).toBe(MEMBER_UID);
});

it('deletes a keychain token that outlived the app data', async () => {
  const app = await createTestStore();
  app.storage.values.clear();

  const { store, device } = await restartTestStore(app);

  expect(store.getState().session.token).toBeNull();
  expect(await device.tokenStorage.readToken()).toBeNull();
});

it('revokes the session on sign-out', async () => {
  const { store, server } = await createTestStore();

  store.dispatch(signOut());
  await flushPromises();

  expect(server.getRequests('POST /auth/logout')).toMatchObject([
    { headers: { Authorization: 'Bearer token' } },
  ]);
});

it('deletes exported files on sign-out', async () => {
  const { store, device } = await createTestStore();

  store.dispatch(signOut());
  await flushPromises();

  expect(device.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('keeps nothing of a deleted account', async () => {
  const { store, storage, goOffline } = await createTestStore();
  await goOffline();
  await store.dispatch(enqueueWrite(updateJob, { job: buildJob(), changes: { title: 'A' } }));

  await store.dispatch(signOutAndErase(MEMBER_UID));
  await flushPromises();

  expect([...storage.values.keys()]).toEqual([]);
});

it('keeps nothing of an account that was deleted on another device', async () => {
  const { store, server, storage, goOffline } = await createTestStore();
  await goOffline();
  await store.dispatch(enqueueWrite(updateJob, { job: buildJob(), changes: { title: 'A' } }));
  server.fail('GET /me', 401, 'account_deleted');
  server.fail('PATCH /jobs/:id', 401, 'account_deleted');

  server.isOffline = false;
  await advanceTime(30_000);

  expect(store.getState().session.token).toBeNull();
  expect([...storage.values.keys()]).toEqual([]);
});

it('comes back online by itself when the server answers again', async () => {
  const { store, server, goOffline } = await createTestStore();
  await goOffline();
  await advanceTime(120_000);
  expect(selectIsOnline(store.getState())).toBe(false);

  server.isOffline = false;
  await advanceTime(30_000);

  expect(selectIsOnline(store.getState())).toBe(true);
});

describe('today', () => {
  const firm = buildFirm({
    serverTime: '2027-04-01T04:59:30Z',
    utcOffsetMinutes: -300,
    nextOffsetChange: null,
  });

  it("advances at the firm's midnight while the app is open", async () => {
    const { result } = await renderStoreHook(await createTestStore({ firm }), useToday);
    expect(result.current).toBe('2027-03-31');

    await act(() => advanceTime(30_000));

    expect(result.current).toBe('2027-04-01');
  });

  it('advances on resume, also offline', async () => {
    const app = await createTestStore({ firm });
    await app.goOffline();
    const { result } = await renderStoreHook(app, useToday);
    await actAndFlush(() => app.store.dispatch(foregroundChanged({ isForeground: false })));

    jest.setSystemTime(Date.now() + 8 * 3_600_000);
    await actAndFlush(() => app.store.dispatch(foregroundChanged({ isForeground: true })));

    expect(result.current).toBe('2027-04-01');
  });
});

it("tells the server's time on a phone that is 10 minutes fast", async () => {
  jest.setSystemTime(Date.parse(NOW) + 600_000);
  const { result } = await renderStoreHook(await createTestStore(), useServerClock);

  await act(() => advanceTime(300_000));

  expect(result.current()).toBe(Date.parse(NOW) + 300_000);
});

describe('a preference', () => {
  const useScope = () => usePreference(definePreference('scope', 'firm'));

  async function createAppWithPreference() {
    const app = await createTestStore();
    const { result, unmount } = await renderStoreHook(app, useScope);
    await actAndFlush(() => result.current[1]('mine'));
    unmount();
    return app;
  }

  it('survives a restart', async () => {
    const app = await restartTestStore(await createAppWithPreference());

    expect((await renderStoreHook(app, useScope)).result.current[0]).toBe('mine');
  });

  it('is shown but not stored while it holds a full tax ID', async () => {
    const app = await createTestStore();
    const { result } = await renderStoreHook(app, useScope);

    await actAndFlush(() => result.current[1]('SSN 123-45-6789'));

    expect(result.current[0]).toBe('SSN 123-45-6789');
    expect([...app.storage.values.values()].join()).not.toContain('123-45-6789');
  });

  it('does not reach another member', async () => {
    const app = await createAppWithPreference();
    app.store.dispatch(signOut());
    const member = buildMember({ uid: 'other-uid' });
    await app.store.dispatch(startSession({ token: 'other-token', member, firm: buildFirm() }));

    expect((await renderStoreHook(app, useScope)).result.current[0]).toBe('firm');
  });
});
