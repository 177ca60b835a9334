/**
 * Drives the real stores of two members against the real server while the network, the sessions,
 * the apps and the server fail. The seed fixes the choices; the timing of the processes still varies.
 */
import type { AxiosInstance } from 'axios';

import { clientSelectors } from '../../src/offline/clients/clientSelectors';
import { jobSelectors } from '../../src/offline/jobs/jobSelectors';
import { threadsApi } from '../../src/services/threads';
import { Random } from './random';
import { getShownItems, RandomWriter, type RecordedWrite } from './randomWrites';
import { fetchMessages, fetchServerHistory, type ServerHistory } from './serverHistory';
import { ServerProcess } from './ServerProcess';
import { createDirectClient, PASSWORD, SimulatedDevice } from './SimulatedDevice';
import { waitUntil } from './waitUntil';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const SEED = process.env.FAULT_SEED ?? '1';
const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 300);
const WRITES_PER_SERVER_RESTART = Math.min(1000, Math.ceil(WRITE_COUNT / 2));
const APP_RESTART_PERCENT = 2;
const SESSION_EXPIRY_PERCENT = 1;
const MAX_PENDING_COUNT = 10;
const WAKE_INTERVAL_MS = 25;
const RUN_TIMEOUT_MS = 300_000 + 500 * WRITE_COUNT;
const RULE_CODES = ['earlier_steps_open', 'reviewer_only', 'steps_done'];

const server = new ServerProcess();
const random = new Random(SEED);
const eventCounts = { appRestart: 0, sessionExpiry: 0, serverRestart: 0 };
const writesByDevice = new Map<SimulatedDevice, RecordedWrite[]>();
let devices: SimulatedDevice[] = [];
let adminClient: AxiosInstance;
let history: ServerHistory;
let wakeTimer: NodeJS.Timeout | undefined;

async function createFirm() {
  const anonymous = createDirectClient(server.url);
  const owner = { displayName: 'Dan Okafor', email: 'dan@example.com', password: PASSWORD };
  const admin = (
    await anonymous.post('/firms', { name: 'Firm', timeZone: 'America/Chicago', owner })
  ).data;
  adminClient = createDirectClient(server.url, admin.token);
  await adminClient.post('/invites', { email: 'sam@example.com', role: 'staff' });
  const acceptance = {
    code: await server.readInviteCode(),
    password: PASSWORD,
    displayName: 'Sam Patel',
  };
  const staff = (await anonymous.post('/invites/accept', acceptance)).data;
  const thread = (
    await adminClient.post('/threads', { title: 'Office', memberUids: [staff.member.uid] })
  ).data;
  return [staff.member, admin.member].map(
    (member, index) =>
      new SimulatedDevice(server.url, member, thread.id, new Random(`${SEED}/${index}`)),
  );
}

async function waitForQueue(device: SimulatedDevice, maxPendingCount: number) {
  await waitUntil(`at most ${maxPendingCount} writes are pending`, async () => {
    if (!device.isSignedIn) await device.signIn();
    await device.discardRefusedWrites();
    return device.isSignedIn && device.pendingCount <= maxPendingCount;
  });
}

async function injectFaults(device: SimulatedDevice, writeIndex: number) {
  if (writeIndex > 0 && writeIndex % WRITES_PER_SERVER_RESTART === 0) {
    eventCounts.serverRestart += 1;
    await server.kill();
    await server.start();
  }
  if (random.drawBoolean(APP_RESTART_PERCENT)) {
    eventCounts.appRestart += 1;
    device.kill();
    await device.launch();
  }
  if (random.drawBoolean(SESSION_EXPIRY_PERCENT)) {
    eventCounts.sessionExpiry += 1;
    await device.expireSession();
  }
}

function printSummary() {
  const devicesSummary = devices.map((device) => ({
    writeCount: writesByDevice.get(device)?.length,
    notSavedCount: device.refusals.size,
    refusalCodes: [...new Set(device.refusals.values())],
    ...device.network.faultCounts,
  }));
  process.stdout.write(
    `${JSON.stringify({ seed: SEED, ...eventCounts, devices: devicesSummary })}\n`,
  );
}

beforeAll(async () => {
  await server.create();
  devices = await createFirm();
  for (const device of devices) {
    writesByDevice.set(device, []);
    await device.launch();
  }
  wakeTimer = setInterval(
    () => devices.forEach((device) => device.skipBackoff()),
    WAKE_INTERVAL_MS,
  );

  const writer = new RandomWriter(random, [devices[0].member.uid, devices[1].member.uid]);
  for (let writeIndex = 0; writeIndex < WRITE_COUNT; writeIndex += 1) {
    const device = random.pick(devices);
    await injectFaults(device, writeIndex);
    await waitForQueue(device, MAX_PENDING_COUNT);
    writesByDevice.get(device)?.push(await writer.write(device));
  }

  for (const device of devices) {
    device.network.isFaulty = false;
    await waitForQueue(device, 0);
  }
  history = await fetchServerHistory(adminClient, devices[0].threadId);
  printSummary();
}, RUN_TIMEOUT_MS);

afterAll(async () => {
  clearInterval(wakeTimer);
  devices.forEach((device) => device.kill());
  await server.destroy();
}, RUN_TIMEOUT_MS);

function getSavedWrites(device: SimulatedDevice) {
  return writesByDevice.get(device)?.filter(({ entryId }) => !device.refusals.has(entryId)) ?? [];
}

/** The server leaves out a fraction of zero, which would sort last as text. */
function toSortableTime(instant: string) {
  return instant.replace(/:(\d\d)Z$/, ':$1.000000Z');
}

function sortById<Item extends { id: string }>(items: Item[]) {
  return [...items].sort((a, b) => a.id.localeCompare(b.id));
}

describe.each([0, 1])('device %i', (index) => {
  it('has each write in the server history once, or never if it was listed as not saved', () => {
    const device = devices[index];
    const mismatches = writesByDevice.get(device)?.filter(({ entryId, marker }) => {
      const expectedCount = device.refusals.has(entryId) ? 0 : 1;
      return marker && (history.timesByMarker.get(marker)?.length ?? 0) !== expectedCount;
    });

    expect(mismatches).toEqual([]);
  });

  it.each(['http', 'socket'])('has its %s writes in the server history in order', (lane) => {
    const times = getSavedWrites(devices[index])
      .filter(({ kind }) => (kind === 'sendMessage') === (lane === 'socket'))
      .flatMap(({ marker = '' }) => history.timesByMarker.get(marker) ?? [])
      .map(toSortableTime);

    expect(times.length).toBeGreaterThan(0);
    expect(times).toEqual([...times].sort());
  });

  it('got a success for exactly the requests that left the queue as saved, in order', () => {
    const savedRequests = getSavedWrites(devices[index]).filter(
      ({ kind }) => kind !== 'sendMessage',
    );

    expect([...devices[index].network.responsesByKey.keys()]).toEqual(
      savedRequests.map(({ entryId }) => entryId),
    );
  });

  it('got the same response to every repeat of a request', () => {
    const responses = [...devices[index].network.responsesByKey.values()];

    expect(responses.filter((bodies) => bodies.size > 1)).toEqual([]);
  });

  it('had writes refused only by the job rules', () => {
    const otherCodes = [...devices[index].refusals.values()].filter(
      (code) => !RULE_CODES.includes(code ?? ''),
    );

    expect(otherCodes).toEqual([]);
  });

  it(
    'ends with the jobs, clients and messages of the server',
    async () => {
      const device = devices[index];
      const messages = await fetchMessages(adminClient, device.threadId);
      const selectMessages = threadsApi.endpoints.getMessages.select(device.threadId);
      const readStates = () => {
        const shownMessages = selectMessages(device.store.getState()).data?.items ?? [];
        const shown = [
          getShownItems(device, jobSelectors),
          getShownItems(device, clientSelectors),
          shownMessages,
        ];
        const newestMessages = messages.slice(0, Math.max(1, shownMessages.length));
        return {
          shown,
          expected: [sortById(history.jobs), sortById(history.clients), newestMessages],
        };
      };

      // On a timeout, the assertion below shows the difference.
      await waitUntil('the device has caught up', async () => {
        await waitForQueue(device, 0);
        const { shown, expected } = readStates();
        return JSON.stringify(shown) === JSON.stringify(expected);
      }).catch(() => undefined);

      const { shown, expected } = readStates();
      expect(shown).toEqual(expected);
    },
    RUN_TIMEOUT_MS,
  );

  it('reported no crash', () => {
    expect(devices[index].modules.crashReporter.reportCrash).not.toHaveBeenCalled();
  });
});
