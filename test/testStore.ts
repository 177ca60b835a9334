import { createHttpClient } from '../src/api/httpClient';
import type { Firm, SignedInMember } from '../src/api/types';
import { restoreSession, startSession } from '../src/offline/sessionLifecycle';
import { appUnmounted } from '../src/offline/tasks/sessionTasks';
import { networkChanged } from '../src/redux/connectivitySlice';
import { api } from '../src/services/base';
import { createAppStore, type AppStore } from '../src/store';
import { buildFirm, buildMember } from './factories';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDevice } from './fakeDevice';
import { createFakeServer, type FakeServer } from './fakeServer';
import { FakeSocket } from './fakeSocket';
import { flushPromises } from './flush';
import { MemoryStorage } from './memoryStorage';

export interface TestStoreOptions {
  server?: FakeServer;
  /** Null starts signed out. */
  member?: SignedInMember | null;
  firm?: Firm;
}

const runningStores: AppStore[] = [];

afterEach(() => {
  for (const store of runningStores.splice(0)) {
    store.dispatch(appUnmounted());
    store.dispatch(api.util.resetApiState());
  }
});

function launchStore(
  server: FakeServer,
  socket: FakeSocket,
  device: ReturnType<typeof createFakeDevice>,
  storage: MemoryStorage,
) {
  const httpClient = createHttpClient('https://api.example.com');
  httpClient.defaults.adapter = server.adapter;
  const store = createAppStore({ device, httpClient, storage });
  runningStores.push(store);

  async function setConnected(isConnected: boolean) {
    server.isOffline = !isConnected;
    store.dispatch(networkChanged({ isConnected }));
    await flushPromises();
  }

  return {
    store,
    server,
    socket,
    device,
    storage,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
  };
}

export type TestStore = ReturnType<typeof launchStore>;

/** Creates the app's real store over a fake server, socket and device, with a session started. */
export async function createTestStore({
  server = createFakeServer(),
  member = buildMember(),
  firm = buildFirm(),
}: TestStoreOptions = {}): Promise<TestStore> {
  const socket = new FakeSocket(() => server.isOffline);
  const app = launchStore(
    server,
    socket,
    createFakeDevice(socket.createSocket, FakeDatePicker),
    new MemoryStorage(),
  );
  // The server's clock starts at `firm.serverTime` and runs with the device's.
  const clockOffsetMs = Date.parse(firm.serverTime) - Date.now();
  server.onByDefault('GET /me', () => ({
    member: member ?? app.store.getState().session.profile?.member,
    firm: { ...firm, serverTime: new Date(Date.now() + clockOffsetMs).toISOString() },
  }));
  await app.store.dispatch(
    member ? startSession({ token: 'token', member, firm }) : restoreSession(),
  );
  await flushPromises();
  return app;
}

/** Kills the app and launches it again on the same device. */
export async function restartTestStore(previous: TestStore): Promise<TestStore> {
  previous.storage.detach();
  previous.store.dispatch(appUnmounted());
  await flushPromises();
  const { server, socket, device, storage } = previous;
  const app = launchStore(server, socket, device, new MemoryStorage(storage.values));
  await app.store.dispatch(restoreSession());
  await flushPromises();
  return app;
}
