import { screen } from '@testing-library/react-native';

import { buildFirm, buildMember } from '../../../test/factories';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { ChangeEmailSheet } from './ChangeEmailSheet';

const NEW_EMAIL = 'daniel@example.com';

async function requestCode() {
  const onClose = jest.fn();
  const app = await renderScreen(() => <ChangeEmailSheet onClose={onClose} />);
  app.server.on('POST /auth/email-code', () => undefined);
  await fillFields({ 'New email': `${NEW_EMAIL} `, 'Current password': 'password ' });
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return app;
}

it('stores the new address once its code is accepted', async () => {
  const { server, store } = await requestCode();
  const account = { member: buildMember({ email: NEW_EMAIL }), firm: buildFirm() };
  server.on('POST /auth/change-email', () => account);

  await fillFields({ Code: 'ABCD2345' });
  await pressButton('Change email');

  await screen.findByText('Email changed');
  expect(store.getState().session.profile?.member.email).toBe(NEW_EMAIL);
});

it('shows a wrong code under its field', async () => {
  const { server } = await requestCode();
  server.fail('POST /auth/change-email', 422, 'invalid_email_code', 'code');

  await fillFields({ Code: 'AAAAAAAA' });
  await pressButton('Change email');

  expect(await screen.findByHintText('This code is wrong or has expired.')).toBeOnTheScreen();
});

it('sends a new code without asking for the password again', async () => {
  const { server } = await requestCode();

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(server.getRequests('POST /auth/email-code')[1]?.body).toEqual({
    email: NEW_EMAIL,
    currentPassword: 'password ',
  });
});
