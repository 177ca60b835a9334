import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

async function resetPassword(server = createFakeServer()) {
  server.on('POST /auth/forgot-password', () => undefined);
  const params = { email: 'dan@example.com' };
  await renderScreen(ForgotPasswordScreen, { server, member: null, params });
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillFields({ Code: 'ABCD2345', 'New password': 'a new password' });
  await pressButton('Change password');
}

it('shows a wrong code and keeps the new password', async () => {
  const server = createFakeServer();
  server.fail('POST /auth/reset-password', 422, 'invalid_reset_code', 'code');
  await resetPassword(server);
  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

it('still asks for the two-step code after a reset', async () => {
  const server = createFakeServer();
  server.on('POST /auth/reset-password', () => undefined);
  server.fail('POST /auth/login', 401, 'two_step_code_required');
  await resetPassword(server);
  await pressButton('Continue');
  expect(await screen.findByRole('button', { name: 'Verify' })).toBeOnTheScreen();
});
