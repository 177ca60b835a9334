import { create, type AxiosInstance } from 'axios';

import { createHttpClient } from '../../src/api/httpClient';
import type { Schemas } from '../../src/api/types';
import { selectRefusedEntries } from '../../src/offline/queueHooks';
import { discardWrite } from '../../src/offline/queueThunks';
import { saveState } from '../../src/offline/saveState';
import { restoreSession, startSession } from '../../src/offline/sessionLifecycle';
import { appUnmounted } from '../../src/offline/tasks/sessionTasks';
import { networkChanged } from '../../src/redux/connectivitySlice';
import { api } from '../../src/services/base';
import { clientsApi } from '../../src/services/clients';
import { jobsApi } from '../../src/services/jobs';
import { threadsApi } from '../../src/services/threads';
import { createAppStore, type AppStore } from '../../src/store';
import { createFakeDevice } from '../fakeDevice';
import { MemoryStorage } from '../memoryStorage';
import { FaultyNetwork } from './FaultyNetwork';
import type { Random } from './random';

export const PASSWORD = 'correct horse #1';

/** Calls the server directly, with no faults. */
export function createDirectClient(apiUrl: string, token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return create({ baseURL: apiUrl, headers, proxy: false });
}

/** One member's phone: the app's real store, with the Jobs list, Clients and one thread open. */
export class SimulatedDevice {
  store!: AppStore;
  readonly network: FaultyNetwork;
  readonly modules;
  /** The entries that the member found under "Not saved", with their error codes. */
  readonly refusals = new Map<string, string | undefined>();
  private storage = new MemoryStorage();

  constructor(
    private readonly apiUrl: string,
    readonly member: Schemas['ProfileRead'],
    readonly threadId: string,
    random: Random,
  ) {
    this.network = new FaultyNetwork(random);
    this.modules = createFakeDevice(this.network.createSocket);
  }

  get pendingCount(): number {
    return this.store.getState().writeQueue.entries.filter(({ error }) => error === null).length;
  }

  get isSignedIn(): boolean {
    return this.store.getState().session.token !== null;
  }

  async launch(): Promise<void> {
    const httpClient = createHttpClient(this.apiUrl);
    httpClient.defaults.adapter = this.network.adapter;
    this.storage = new MemoryStorage(this.storage.values);
    this.store = createAppStore({ device: this.modules, httpClient, storage: this.storage });
    await this.store.dispatch(restoreSession());
    if (this.isSignedIn) this.openScreens();
  }

  /** Nothing that was not yet stored survives, and a request in flight gets no answer. */
  kill(): void {
    this.storage.detach();
    this.store.dispatch(appUnmounted());
    this.store.dispatch(api.util.resetApiState());
  }

  async signIn(): Promise<void> {
    const credentials = { email: this.member.email, password: PASSWORD };
    const response = await createDirectClient(this.apiUrl).post('/auth/login', credentials);
    await this.store.dispatch(startSession(response.data));
    this.openScreens();
  }

  /** Ends the session on the server, without the app's knowledge. */
  async expireSession(): Promise<void> {
    const client = createDirectClient(this.apiUrl, this.store.getState().session.token ?? '');
    await client.post('/auth/logout', undefined, { validateStatus: null });
  }

  /** Ends every backoff delay, as a change of network does. */
  skipBackoff(): void {
    this.store.dispatch(networkChanged({ isConnected: true }));
  }

  async discardRefusedWrites(): Promise<void> {
    const refusedEntries = selectRefusedEntries(this.store.getState());
    const { entries } = this.store.getState().writeQueue;
    refusedEntries.forEach((entry) => this.store.dispatch(discardWrite(entry)));
    const remainingIds = new Set(this.store.getState().writeQueue.entries.map(({ id }) => id));
    for (const { id, error } of entries) {
      if (!remainingIds.has(id)) this.refusals.set(id, error?.code);
    }
    if (refusedEntries.length > 0) await this.store.dispatch(saveState());
  }

  private openScreens(): void {
    void this.store.dispatch(jobsApi.endpoints.getJobs.initiate({}));
    void this.store.dispatch(clientsApi.endpoints.getClients.initiate({}));
    void this.store.dispatch(threadsApi.endpoints.getMessages.initiate(this.threadId));
  }
}
