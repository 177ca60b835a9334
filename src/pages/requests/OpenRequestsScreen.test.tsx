import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { buildRequest } from '../../../test/messageFactories';
import { renderScreen } from '../../../test/render';
import { OpenRequestsScreen } from './OpenRequestsScreen';

// Sent on March 6 at 9 PM in the firm's time zone.
const request = buildRequest({ createdAt: '2027-03-07T03:00:00Z', dueDate: '2027-03-09' });

function createServer() {
  const server = createFakeServer();
  server.on('GET /requests', () => buildPage([request]));
  return server;
}

async function recordPhoneAnswer() {
  fireEvent.press(await screen.findByText('Phone answer'));
  fireEvent.changeText(await screen.findByLabelText('What the client said'), 'In June.');
  fireEvent.press(screen.getByText('Record answer'));
}

it('counts the days waiting in the firm’s time zone', async () => {
  await renderScreen(OpenRequestsScreen, { server: createServer() });

  expect(await screen.findByText('Waiting 4 days')).toBeOnTheScreen();
});

it('marks a request that is past its due date', async () => {
  await renderScreen(OpenRequestsScreen, { server: createServer() });

  expect(await screen.findByText('Open · was due Mar 9')).toBeOnTheScreen();
});

it('removes a request that is withdrawn', async () => {
  const server = createServer();
  server.on('POST /requests/:id/withdraw', () => {
    server.on('GET /requests', () => buildPage([]));
    return { ...request, state: 'withdrawn' };
  });
  await renderScreen(OpenRequestsScreen, { server });

  fireEvent.press(await screen.findByText('Withdraw'));
  fireEvent.press(await screen.findByText('Withdraw request'));

  expect(await screen.findByText('No open requests')).toBeOnTheScreen();
});

it('shows a phone answer recorded offline as pending', async () => {
  const app = await renderScreen(OpenRequestsScreen, { server: createServer() });
  await app.goOffline();

  await recordPhoneAnswer();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('0 waiting for an answer')).toBeOnTheScreen();
});

it('keeps the typed answer when the request has closed meanwhile', async () => {
  const server = createServer();
  server.fail('POST /requests/:id/answer', 409, 'request_closed');
  await renderScreen(OpenRequestsScreen, { server });

  await recordPhoneAnswer();

  expect(await screen.findByText(/already been answered or withdrawn/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What the client said')).toHaveDisplayValue('In June.');
});
