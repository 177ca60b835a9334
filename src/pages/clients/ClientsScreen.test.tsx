import { fireEvent, screen } from '@testing-library/react-native';

import { buildClient, buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { ClientsScreen } from './ClientsScreen';

const bakery = buildClient({ taxIdLast4: '0042', openJobCount: 2 });
const elena = buildClient({ name: 'Elena Vasquez', kind: 'individual' });
const closedShop = buildClient({ name: 'Closed Shop', archived: true });

function renderClients(clients = [elena, bakery, closedShop]) {
  const server = createFakeServer();
  server.on('GET /clients', ({ query: { archived, search = '' } }) =>
    buildPage(
      clients.filter((client) => client.archived === archived && client.name.includes(search)),
    ),
  );
  return renderScreen(ClientsScreen, { server });
}

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search clients'), text);
}

it('lists the active clients under their count', async () => {
  await renderClients();

  expect(await screen.findByText('2 clients')).toBeVisible();
  expect(
    screen.getByLabelText('Harbor Light Bakery, Business · Tax ID ending 0042, 2 open jobs'),
  ).toBeVisible();
  expect(screen.queryByText('Closed Shop')).toBeNull();
});

it('sends one search for a run of keystrokes', async () => {
  const { server } = await renderClients();

  ['H', 'Ha', 'Har'].forEach(searchFor);

  expect(await screen.findByText('1 client found')).toBeVisible();
  expect(server.getRequests('GET /clients').map(({ query }) => query.search)).toEqual([
    undefined,
    'Har',
  ]);
});

it('searches the loaded clients while offline', async () => {
  const { goOffline } = await renderClients();
  await goOffline();

  searchFor('vasquez');

  expect(await screen.findByText('1 client found')).toBeVisible();
  expect(screen.getByText('Elena Vasquez')).toBeVisible();
});

it('offers to clear a search without matches', async () => {
  await renderClients();
  searchFor('zzz');

  fireEvent.press(await screen.findByText('Clear filters'));

  expect(await screen.findByText('Elena Vasquez')).toBeVisible();
});

it('lists archived clients on request', async () => {
  await renderClients();

  fireEvent.press(screen.getByText('Archived'));

  expect(await screen.findByText('Closed Shop')).toBeVisible();
});

it('offers the import to a firm without clients', async () => {
  const { getCurrentRoute } = await renderClients([]);

  fireEvent.press(await screen.findByText('Import a spreadsheet'));

  expect(getCurrentRoute()?.name).toBe('ImportClients');
});

it('shows a failed load as an error and not as an empty list', async () => {
  const server = createFakeServer();
  server.fail('GET /clients', 500, 'internal_error');
  await renderScreen(ClientsScreen, { server });

  expect(await screen.findByText('Retry')).toBeVisible();
  expect(screen.queryByText('No clients yet')).toBeNull();
});
