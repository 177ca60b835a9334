import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { CreateFirmScreen } from './CreateFirmScreen';

async function renderFilledForm(password = 'secret12') {
  const server = createFakeServer();
  await renderScreen(CreateFirmScreen, { server, member: null });
  await fillFields({
    'Firm name': 'Okafor CPAs',
    'Your name': 'Dan Okafor',
    Email: 'dan@example.com',
    Password: password,
  });
  return server;
}

it("creates the firm in the device's time zone", async () => {
  const server = await renderFilledForm();
  await pressButton('Create firm');
  expect(server.getRequests('POST /firms')[0]?.body).toEqual({
    name: 'Okafor CPAs',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    owner: { displayName: 'Dan Okafor', email: 'dan@example.com', password: 'secret12' },
  });
});

it('finds a time zone by its region', async () => {
  const server = await renderFilledForm();
  server.on('GET /time-zones', () =>
    buildPage([
      { id: 'America/New_York', description: 'United States, Eastern' },
      { id: 'America/Los_Angeles', description: 'United States, Pacific' },
    ]),
  );
  await pressButton('Time zone');
  await fillFields({ 'Search time zones': 'pacific' });
  fireEvent.press(await screen.findByRole('radio'));
  await pressButton('Create firm');
  expect(server.getRequests('POST /firms')[0]?.body.timeZone).toBe('America/Los_Angeles');
});

it('refuses a password of four emoji', async () => {
  const server = await renderFilledForm('🔑🔑🔑🔑');
  await pressButton('Create firm');
  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(server.getRequests('POST /firms')).toEqual([]);
});

it('shows a taken address under the email field', async () => {
  const server = await renderFilledForm();
  server.fail('POST /firms', 409, 'email_taken', 'owner.email');
  await pressButton('Create firm');
  expect(await screen.findByHintText(/already has an account/)).toHaveDisplayValue(
    'dan@example.com',
  );
});
