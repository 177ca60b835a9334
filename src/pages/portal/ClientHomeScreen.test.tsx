import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { buildPortalMember, buildRequest, buildThread } from '../../../test/messageFactories';
import { renderScreen } from '../../../test/render';
import { ClientHomeScreen } from './ClientHomeScreen';

const member = buildPortalMember();
const request = buildRequest();
const engagement = { id: 'job', title: 'Return', status: 'awaitingClient', dueDate: '2027-04-15' };

function createServer() {
  const server = createFakeServer();
  server.on('GET /requests', () => buildPage([request]));
  server.on('GET /threads', () => buildPage([buildThread({ title: 'The firm' })]));
  server.on('GET /jobs', ({ query }) => buildPage(query.open ? [engagement] : []));
  return server;
}

it('shows requests, engagements in the client’s words and the firm’s thread', async () => {
  await renderScreen(ClientHomeScreen, { server: createServer(), member });

  expect(await screen.findByText(request.question)).toBeOnTheScreen();
  expect(screen.getByText('Waiting for you')).toBeOnTheScreen();
  expect(screen.getByText('The firm')).toBeOnTheScreen();
  expect(screen.queryByText('Withdraw')).toBeNull();
});

it('sends an answer and removes the request', async () => {
  const server = createServer();
  server.on('POST /requests/:id/answer', ({ body }) => {
    server.on('GET /requests', () => buildPage([]));
    return { ...request, ...body, state: 'answered' };
  });
  await renderScreen(ClientHomeScreen, { server, member });

  fireEvent.press(await screen.findByText('Answer'));
  fireEvent.changeText(await screen.findByLabelText('Your answer'), ' In June. ');
  fireEvent.press(screen.getByText('Send answer'));

  await screen.findByText('Answer sent');
  expect(screen.queryByText('We need your answer')).toBeNull();
  expect(server.getRequests('POST /requests/:id/answer')[0]?.body).toEqual({ answer: 'In June.' });
});

it('shows a status change live', async () => {
  const server = createServer();
  const { socket } = await renderScreen(ClientHomeScreen, { server, member });
  const reviewed = { ...engagement, status: 'inReview' };
  server.on('GET /jobs', ({ query }) => buildPage(query.open ? [reviewed] : []));

  act(() => socket.emit('job.updated', reviewed));

  expect(await screen.findByText(/a second look/)).toBeOnTheScreen();
});

it('says when the requests could not be loaded', async () => {
  const server = createServer();
  server.fail('GET /requests', 500, 'internal_error');

  await renderScreen(ClientHomeScreen, { server, member });

  expect(await screen.findByText('Couldn’t check for open requests.')).toBeOnTheScreen();
});

it('says that the work is done when the only engagement is complete', async () => {
  const server = createServer();
  const completed = { ...engagement, status: 'complete' };
  server.on('GET /jobs', ({ query }) => buildPage(query.open ? [] : [completed]));

  await renderScreen(ClientHomeScreen, { server, member });

  expect(await screen.findByText('All done')).toBeOnTheScreen();
});
