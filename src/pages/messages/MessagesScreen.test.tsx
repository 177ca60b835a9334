import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildPage, NOW } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { installFakeTimers } from '../../../test/fakeTimers';
import { pressButton, pressControl } from '../../../test/formActions';
import { buildMessage, buildThread, THREAD_ID } from '../../../test/messageFactories';
import { renderScreen } from '../../../test/render';
import { MessagesScreen } from './MessagesScreen';

const unreadThread = buildThread({
  kind: 'internal',
  clientId: null,
  title: 'Extension plan',
  lastMessage: buildMessage(1, { authorName: 'Priya Rao' }),
  lastMessageAt: NOW,
  lastSequence: 1,
  unreadCount: 1,
});

function createServer() {
  const server = createFakeServer();
  server.on('GET /threads/:id', () => unreadThread);
  server.on('GET /threads/unread-counts', () => ({ internal: 1, client: 2, total: 3 }));
  server.on('GET /threads/:id/messages', () => buildPage([buildMessage(1)]));
  server.on('GET /threads', ({ query }) => {
    if (query.search) return buildPage([]);
    return buildPage([query.kind === 'internal' ? unreadThread : buildThread({ id: 'other' })]);
  });
  return server;
}

// A list renders more rows from a timer, which would otherwise fire outside `act`.
installFakeTimers();

it('shows previews and unread counts', async () => {
  await renderScreen(MessagesScreen, { server: createServer() });

  expect(await screen.findByLabelText(/Extension plan, 1 unread, Priya: Message 1/)).toBeTruthy();
  expect(screen.getByText('3 unread')).toBeOnTheScreen();
});

it('lists client threads under Clients', async () => {
  await renderScreen(MessagesScreen, { server: createServer() });

  await pressControl('tab', /^Clients/);

  expect(await screen.findByText('Harbor Light Bakery')).toBeOnTheScreen();
});

it('links to the open requests from the client threads', async () => {
  const app = await renderScreen(MessagesScreen, { server: createServer() });
  await pressControl('tab', /^Clients/);

  await pressButton(/^Open requests/);

  expect(app.getCurrentRoute()?.name).toBe('OpenRequests');
});

it('says when a search has no match', async () => {
  await renderScreen(MessagesScreen, { server: createServer() });

  fireEvent.changeText(screen.getByLabelText('Search threads'), 'payroll');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('searches the loaded threads offline', async () => {
  const server = createServer();
  server.on('GET /threads', () => buildPage([unreadThread, buildThread({ id: 'other' })]));
  const app = await renderScreen(MessagesScreen, { server });
  await screen.findByText('Harbor Light Bakery');
  await app.goOffline();

  fireEvent.changeText(screen.getByLabelText('Search threads'), 'exten');

  await waitForElementToBeRemoved(() => screen.queryByText('Harbor Light Bakery'));
  expect(screen.getByText('Extension plan')).toBeOnTheScreen();
});

it('previews an unsent draft', async () => {
  const server = createServer();
  server.on('GET /threads', () => buildPage([{ ...unreadThread, unreadCount: 0 }]));
  await renderScreen(MessagesScreen, { server });
  fireEvent.press(await screen.findByText('Extension plan'));

  fireEvent.changeText(await screen.findByLabelText('Message the team'), 'Half a thought');
  await act(async () => fireEvent.press(screen.getByLabelText('Back')));

  expect(screen.getByText('Draft: Half a thought')).toBeOnTheScreen();
});

it('clears the counts while the read mark is still queued', async () => {
  const server = createServer();
  server.fail('PUT /threads/:id/read-mark', 503, 'unavailable');
  await renderScreen(MessagesScreen, { server });

  fireEvent.press(await screen.findByText('Extension plan'));
  await screen.findByText('Message 1');
  await act(async () => fireEvent.press(screen.getByLabelText('Back')));

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Extension plan, 1 unread/)).toBeNull();
});

it('opens a listed thread offline', async () => {
  const app = await renderScreen(MessagesScreen, { server: createServer() });
  await app.goOffline();

  fireEvent.press(await screen.findByText('Extension plan'));

  expect(await screen.findByLabelText('Message the team')).toBeOnTheScreen();
});

it('creates a thread and opens it', async () => {
  const server = createServer();
  server.on('POST /threads', () => unreadThread);
  const app = await renderScreen(MessagesScreen, { server });

  fireEvent.press(screen.getByLabelText('New thread'));
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Extension plan');
  fireEvent.press(screen.getByText('Start thread'));

  await screen.findByLabelText('Message the team');
  expect(app.getCurrentRoute()?.params).toEqual({ threadId: THREAD_ID });
});

it('shows a thread that was added while another screen was in front', async () => {
  const server = createServer();
  await renderScreen(MessagesScreen, { server });
  server.on('GET /threads/:id/messages', () => buildPage([]));
  fireEvent.press(await screen.findByText('Extension plan'));
  await screen.findByLabelText('Message the team');

  server.on('GET /threads', () => buildPage([buildThread({ title: 'New job' })]));
  await act(async () => fireEvent.press(screen.getByLabelText('Back')));

  expect(await screen.findByText('New job')).toBeOnTheScreen();
});
