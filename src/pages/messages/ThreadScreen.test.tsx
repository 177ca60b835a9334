import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildPage, MEMBER_UID } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { installFakeTimers } from '../../../test/fakeTimers';
import { actAndFlush } from '../../../test/flush';
import {
  buildMessage,
  buildPortalMember,
  buildRequest,
  buildThread,
  OTHER_UID,
  THREAD_ID,
} from '../../../test/messageFactories';
import { renderScreen } from '../../../test/render';
import { restartTestStore } from '../../../test/testStore';
import { LinkedText } from '../../components/LinkedText';
import type { Message } from '../../services/messageHistory';
import { ThreadScreen } from './ThreadScreen';

const params = { threadId: THREAD_ID };
const CLIENT_FIELD = 'Message the client';

/** The server reads `messages`, oldest first, at each request. */
function createServer(messages: Message[] = [], thread = buildThread()) {
  const server = createFakeServer();
  server.on('GET /threads/:id', () => thread);
  server.on('GET /threads/:id/messages', () => buildPage([...messages].reverse()));
  server.on('PUT /threads/:id/read-mark', ({ body }) => ({ ...params, ...body, unreadCount: 0 }));
  return server;
}

function getShownBodies() {
  return screen
    .getAllByText(/^Message \d+$/)
    .map((text) => text.findByType(LinkedText).props.text)
    .reverse();
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText(CLIENT_FIELD), text);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

function scrollTo(y: number) {
  const size = { width: 390, height: 600 };
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: { contentOffset: { y }, contentSize: size, layoutMeasurement: size },
  });
}

// A list renders more rows from a timer, which would otherwise fire outside `act`.
installFakeTimers();

describe('reading', () => {
  it('separates days', async () => {
    const messages = [buildMessage(1, { sentAt: '2027-03-01T18:00:00Z' }), buildMessage(2)];

    await renderScreen(ThreadScreen, { server: createServer(messages), params });

    expect(await screen.findByText('Mar 1')).toBeOnTheScreen();
  });

  it('names the author once for messages of the same minute', async () => {
    const messages = [buildMessage(1), buildMessage(2)];

    await renderScreen(ThreadScreen, { server: createServer(messages), params });

    expect(await screen.findAllByText(/^Jo Harper · \d/)).toHaveLength(1);
  });

  it('fetches a message that it missed', async () => {
    const messages = [buildMessage(1)];
    const { socket } = await renderScreen(ThreadScreen, { server: createServer(messages), params });
    await screen.findByText('Message 1');

    messages.push(buildMessage(2), buildMessage(3));
    act(() => socket.emit('message.new', messages[2]));

    await screen.findByText('Message 2');
    expect(getShownBodies()).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  it('loads older messages at the end of the list', async () => {
    const server = createServer();
    server.on('GET /threads/:id/messages', ({ query }) =>
      buildPage([buildMessage((query.beforeSequence ?? 3) - 1)]),
    );
    await renderScreen(ThreadScreen, { server, params });

    fireEvent(await screen.findByTestId('message-list'), 'endReached');

    await screen.findByText('Message 1');
    expect(getShownBodies()).toEqual(['Message 1', 'Message 2']);
  });

  it('requests older messages after a failure only when asked', async () => {
    const server = createServer([buildMessage(60)]);
    await renderScreen(ThreadScreen, { server, params });
    const list = await screen.findByTestId('message-list');
    server.fail('GET /threads/:id/messages', 500, 'internal_error');
    fireEvent(list, 'endReached');
    await screen.findByText('Load earlier messages');

    await act(async () => fireEvent(list, 'endReached'));

    const requests = server.getRequests('GET /threads/:id/messages');
    expect(requests.filter(({ query }) => query.beforeSequence)).toHaveLength(1);
  });

  it('leaves a new message unread until the list returns to it', async () => {
    const server = createServer([buildMessage(1, { authorUid: MEMBER_UID })]);
    const { socket } = await renderScreen(ThreadScreen, { server, params });
    await screen.findByText('Message 1');
    scrollTo(900);

    act(() => socket.emit('message.new', buildMessage(2)));
    await screen.findByText('Message 2');
    await actAndFlush(() => undefined);
    expect(screen.getByLabelText('Go to the newest message')).toBeOnTheScreen();
    expect(server.getRequests('PUT /threads/:id/read-mark')).toEqual([]);

    scrollTo(0);
    await waitFor(() => expect(server.getRequests('PUT /threads/:id/read-mark')).toHaveLength(1));
  });

  it('marks the last message from someone else as read', async () => {
    const server = createServer([buildMessage(1), buildMessage(2, { authorUid: MEMBER_UID })]);
    await renderScreen(ThreadScreen, { server, params });

    await waitFor(() =>
      expect(server.getRequests('PUT /threads/:id/read-mark')).toMatchObject([
        { body: { lastReadSequence: 1 } },
      ]),
    );
  });

  it('shows "Not found." and no composer for a hidden thread', async () => {
    await renderScreen(ThreadScreen, { params, member: buildPortalMember() });

    expect(await screen.findByText('Not found.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Send')).toBeNull();
  });

  it('offers Retry when the messages fail to load', async () => {
    const server = createServer();
    server.fail('GET /threads/:id/messages', 500, 'internal_error');
    await renderScreen(ThreadScreen, { server, params });

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('No messages yet')).toBeNull();
  });

  it('shows an answered request once, with its answer', async () => {
    const answer = { answer: 'In June.', answeredAt: '2027-03-10T17:00:00Z' };
    const request = buildRequest({ state: 'answered', ...answer });
    const messages = [
      buildMessage(1, { kind: 'request', request }),
      buildMessage(2, { kind: 'answer', request }),
    ];
    await renderScreen(ThreadScreen, { server: createServer(messages), params });

    expect(await screen.findAllByText(request.question)).toHaveLength(1);
    expect(screen.getByText('In June.')).toBeOnTheScreen();
  });

  it('shows a withdrawal live', async () => {
    const request = buildRequest();
    const server = createServer([buildMessage(1, { kind: 'request', request })]);
    const { socket } = await renderScreen(ThreadScreen, { server, params });
    await screen.findByText('Open');

    act(() => socket.emit('request.updated', { ...request, state: 'withdrawn' }));

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('writing', () => {
  it.each([
    ['an empty message', '  ', 'Write a message first.'],
    ['a long message', 'x'.repeat(4001), 'Use at most 4,000 characters.'],
    ['a full tax ID', 'It is 000-00-0042', /Use only the last 4 digits/],
  ])('refuses %s and keeps the draft', async (_name, text, expectedError) => {
    const { socket } = await renderScreen(ThreadScreen, { server: createServer(), params });

    await sendText(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(CLIENT_FIELD).props.value).toBe(text);
    expect(socket.sentFrames).toEqual([]);
  });

  it('keeps a message pending through a restart, and then sends it once', async () => {
    const firstRun = await renderScreen(ThreadScreen, { server: createServer(), params });
    await firstRun.goOffline();
    await sendText('Message 1');
    screen.unmount();

    const app = await restartTestStore(firstRun);
    const { socket, goOnline } = await renderScreen(ThreadScreen, { app, params });
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    socket.onFrame = ({ data }) =>
      socket.emit('message.ack', buildMessage(1, { ...data, authorUid: MEMBER_UID }));
    await goOnline();

    await screen.findByText(/^You · /);
    expect(getShownBodies()).toEqual(['Message 1']);
    expect(socket.sentFrames).toHaveLength(1);
  });

  it('keeps a refused message with Retry', async () => {
    const { socket } = await renderScreen(ThreadScreen, { server: createServer(), params });
    socket.onFrame = ({ data }) => socket.emit('message.error', { id: data.id, code: 'not_found' });

    await sendText('Message 1');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('restores the draft when the thread opens again', async () => {
    const app = await renderScreen(ThreadScreen, { server: createServer(), params });
    fireEvent.changeText(screen.getByLabelText(CLIENT_FIELD), 'Half a thought');
    screen.unmount();

    await renderScreen(ThreadScreen, { app, params });

    expect(screen.getByLabelText(CLIENT_FIELD)).toHaveDisplayValue('Half a thought');
  });

  it('clears a draft that was sent from a second screen of the thread', async () => {
    const { navigation } = await renderScreen(ThreadScreen, { server: createServer(), params });
    fireEvent.changeText(screen.getByLabelText(CLIENT_FIELD), 'Half a thought');
    await actAndFlush(() => navigation.dispatch(StackActions.push('Thread', params)));

    await sendText('A whole thought');
    await actAndFlush(() => navigation.goBack());

    expect(screen.getByLabelText(CLIENT_FIELD).props.value).toBe('');
  });

  it('stores only the last 4 digits of a tax ID in a draft', async () => {
    const app = await renderScreen(ThreadScreen, { server: createServer(), params });
    fireEvent.changeText(screen.getByLabelText(CLIENT_FIELD), '000-00-0042 owes $12500');
    screen.unmount();

    await renderScreen(ThreadScreen, { app, params });

    expect(screen.getByLabelText(CLIENT_FIELD)).toHaveDisplayValue('•••-••-0042 owes $12500');
  });

  it('says that a client thread is visible to the client', async () => {
    await renderScreen(ThreadScreen, { server: createServer(), params });

    expect(screen.getByText('The client can see this thread')).toBeOnTheScreen();
    expect(screen.getByText('Visible to Harbor Light Bakery')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mention a colleague')).toBeNull();
  });

  it('completes a mention in an internal thread', async () => {
    const server = createServer([], buildThread({ kind: 'internal', clientId: null }));
    const colleague = buildMember({ uid: OTHER_UID, displayName: 'Priya Rao' });
    server.on('GET /members', () => buildPage([colleague]));
    await renderScreen(ThreadScreen, { server, params });

    fireEvent.changeText(screen.getByLabelText('Message the team'), 'Ask @ra');
    fireEvent.press(await screen.findByText('@Priya Rao'));

    expect(screen.getByLabelText('Message the team').props.value).toBe('Ask @Priya Rao ');
  });

  it('shows a request sent offline as pending, and sends it on reconnect', async () => {
    const server = createServer();
    server.on('POST /requests', ({ body }) => buildRequest(body));
    const { goOffline, goOnline } = await renderScreen(ThreadScreen, { server, params });
    await goOffline();

    fireEvent.press(screen.getByLabelText('Send a request'));
    fireEvent.changeText(await screen.findByLabelText('Question'), 'Any new loans?');
    fireEvent.press(screen.getByText('Send request'));
    await screen.findByText('Pending');
    await goOnline();

    await waitFor(() =>
      expect(server.getRequests('POST /requests')).toMatchObject([
        { body: { threadId: THREAD_ID, question: 'Any new loans?', setAwaitingClient: false } },
      ]),
    );
  });
});
