import { buildPage } from '../../test/factories';
import { actAndFlush } from '../../test/flush';
import { renderStoreHook } from '../../test/renderStoreHook';
import { createTestStore } from '../../test/testStore';
import { useOfflineReadiness } from './useOfflineReadiness';

it('loads the lists on reconnect when the app was launched offline', async () => {
  const app = await createTestStore();
  app.server.on('GET /clients', () => buildPage([]));
  await app.goOffline();
  await renderStoreHook(app, useOfflineReadiness);

  await actAndFlush(app.goOnline);

  expect(app.server.getRequests('GET /clients')).toHaveLength(1);
});

it('loads the time entries of the current week', async () => {
  const app = await createTestStore();

  await renderStoreHook(app, useOfflineReadiness);

  expect(app.server.getRequests('GET /time-entries')[0]?.query).toMatchObject({
    dateFrom: '2027-03-08',
    dateTo: '2027-03-14',
  });
});
