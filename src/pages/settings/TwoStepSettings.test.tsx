import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildFirm, buildMember } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp, renderScreen } from '../../../test/render';
import { TwoStepScreen } from './TwoStepScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SETUP = {
  secret: 'ABCDEFGHIJKLMNOP',
  otpauthUrl: 'otpauth://totp/Tickbook?secret=ABCDEFGHIJKLMNOP',
  recoveryCodes: ['AAAAA-BBBBB', 'CCCCC-DDDDD'],
};
const firm = buildFirm({ requireTwoStep: true });
const enabledMember = buildMember({ twoStepEnabled: true });

async function openAuthenticatorStep() {
  const server = createFakeServer();
  server.on('POST /two-step/setup', () => SETUP);
  const app = await renderApp({ server, firm });
  await pressButton('Set up');
  await fillFields({ Password: 'secret12' });
  await pressButton('Continue');
  await screen.findByText('AAAAA-BBBBB');
  await pressButton('I’ve saved them');
  return app;
}

it('copies the key without spaces', async () => {
  await openAuthenticatorStep();
  await pressButton('Copy key');
  expect(setStringAsync).toHaveBeenCalledWith(SETUP.secret);
});

it('says what to do when no app opens the otpauth link', async () => {
  await openAuthenticatorStep();
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
  await pressButton('Open authenticator app');
  expect(openUrl).toHaveBeenCalledWith(SETUP.otpauthUrl);
  expect(await screen.findByText(/No authenticator app opened/)).toBeOnTheScreen();
});

it('opens the tabs once the required set-up is finished', async () => {
  const app = await openAuthenticatorStep();
  app.server.on('POST /two-step/enable', () => ({ member: enabledMember, firm }));
  app.server.on('GET /me', () => ({ member: enabledMember, firm }));
  await fillFields({ '6-digit code': '123456' });
  await pressButton('Turn on');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Dashboard'));
});

it('cannot be turned off while the firm requires it', async () => {
  await renderScreen(TwoStepScreen, { member: enabledMember, firm });
  expect(screen.getByRole('button', { name: /^Turn off, Your firm requires/ })).toBeDisabled();
});

it('shows new recovery codes after the password', async () => {
  const { server } = await renderScreen(TwoStepScreen, { member: enabledMember });
  server.on('POST /two-step/recovery-codes', () => ({ recoveryCodes: ['EEEEE-FFFFF'] }));
  await pressButton(/^New recovery codes/);
  await fillFields({ Password: 'secret12' });
  await pressButton('Get new codes');
  expect(await screen.findByText('EEEEE-FFFFF')).toBeOnTheScreen();
});
