import { screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton, pressControl, selectOption } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { ClientEditorScreen } from './ClientEditorScreen';

function renderNewClient() {
  const server = createFakeServer();
  server.on('POST /clients', ({ body }) => buildClient(body));
  return renderScreen(ClientEditorScreen, { server });
}

it('saves a new client and opens it', async () => {
  const { server, getCurrentRoute } = await renderNewClient();
  await fillFields({ Name: ' Elena Vasquez ', 'Tax ID, last 4': '0042' });

  await pressButton('Add client');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ClientDetail'));
  expect(server.getRequests('POST /clients')).toMatchObject([
    { body: { name: 'Elena Vasquez', kind: 'individual', taxIdLast4: '0042', email: null } },
  ]);
});

it.each([
  ['Name', '', 'Enter the client’s name.'],
  ['Tax ID, last 4', '123456789', 'Enter only the last 4 digits.'],
  ['Email', 'elena@', 'Enter an email address like name@example.com.'],
])('refuses %s "%s" under its field', async (label, text, message) => {
  const { server } = await renderNewClient();
  await fillFields({ Name: 'Elena Vasquez', [label]: text });

  await pressButton('Add client');

  expect(await screen.findByText(message)).toBeVisible();
  expect(server.getRequests('POST /clients')).toEqual([]);
});

it('keeps the form when the server refuses it', async () => {
  const { server } = await renderNewClient();
  server.fail('POST /clients', 422, 'string_too_long', 'name');
  await fillFields({ Name: 'Elena Vasquez' });

  await pressButton('Add client');

  expect(await screen.findByText('This is too long.')).toBeVisible();
  expect(screen.getByDisplayValue('Elena Vasquez')).toBeVisible();
});

it('says that a new fiscal year end moves the open jobs', async () => {
  const client = buildClient({ openJobCount: 1 });
  const server = createFakeServer();
  server.on('GET /clients/:id', () => client);
  await renderScreen(ClientEditorScreen, { server, params: { clientId: client.id } });
  await screen.findByDisplayValue(client.name);
  expect(screen.queryByText('Due dates will move')).toBeNull();

  await selectOption('Fiscal year end', 'June');

  expect(screen.getByText('Due dates will move')).toBeVisible();
});

describe('for an existing business', () => {
  const client = buildClient({ email: 'jo@example.com', phone: '555-0142', fiscalYearEndMonth: 6 });

  async function saveEdit(edit: () => Promise<void>) {
    const server = createFakeServer();
    server.on('GET /clients/:id', () => client);
    server.on('PATCH /clients/:id', ({ body }) => ({ ...client, ...body, version: 2 }));
    const { getCurrentRoute } = await renderScreen(ClientEditorScreen, {
      server,
      params: { clientId: client.id },
    });
    await screen.findByDisplayValue(client.name);
    await edit();
    await pressButton('Save client');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    return server.getRequests('PATCH /clients/:id').map(({ body }) => body);
  }

  it('sends only the changed fields', async () => {
    expect(await saveEdit(() => fillFields({ Phone: '' }))).toEqual([{ phone: null }]);
  });

  it('resets the fiscal year end when the type becomes Individual', async () => {
    const bodies = await saveEdit(() => pressControl('tab', 'Individual'));

    expect(bodies).toEqual([{ kind: 'individual', fiscalYearEndMonth: 12 }]);
  });
});
