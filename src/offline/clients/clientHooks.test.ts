import { buildClient, buildPage } from '../../../test/factories';
import { actAndFlush } from '../../../test/flush';
import { renderStoreHook } from '../../../test/renderStoreHook';
import { createTestStore, restartTestStore, type TestStore } from '../../../test/testStore';
import type { ClientFilters } from '../../api/types';
import { enqueueWrite } from '../queueThunks';
import { useClientList } from './clientHooks';
import { createClient, updateClient } from './clientWrites';

const cafe = buildClient({ name: 'Café Olé', phone: '(312) 555-0142' });
const obrien = buildClient({ name: 'Pat O’Brien', taxIdLast4: '0042' });
let app: TestStore;

async function renderNames(filters: ClientFilters = {}) {
  const { result, unmount } = await renderStoreHook(app, () => useClientList(filters));
  return { unmount, getNames: () => result.current.clients?.map(({ name }) => name) };
}

beforeEach(async () => {
  app = await createTestStore();
  app.server.on('GET /clients', () => buildPage([cafe, obrien]));
  (await renderNames()).unmount();
  await app.goOffline();
  app = await restartTestStore(app);
});

it.each([
  ['cafe', cafe.name],
  ["o'brien pat", obrien.name],
  ['0042', obrien.name],
  ['3125550142', cafe.name],
])('finds %j among the saved clients while offline', async (search, expected) => {
  expect((await renderNames({ search })).getNames()).toEqual([expected]);
});

it('lists a client that was added offline in name order', async () => {
  const { getNames } = await renderNames();
  const body = {
    id: 'new-id',
    threadId: 'thread-id',
    name: 'elm Street',
    kind: 'business' as const,
  };

  await actAndFlush(() => app.store.dispatch(enqueueWrite(createClient, { body })));

  expect(getNames()).toEqual([cafe.name, 'elm Street', obrien.name]);
});

it('moves a client that was archived offline to the archived list', async () => {
  await app.store.dispatch(
    enqueueWrite(updateClient, { client: cafe, changes: { archived: true } }),
  );

  expect((await renderNames()).getNames()).toEqual([obrien.name]);
  expect((await renderNames({ archived: true })).getNames()).toEqual([cafe.name]);
});
