import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFirm, buildJob, buildMember } from '../../../test/factories';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp, renderScreen } from '../../../test/render';
import { updateJob } from '../../offline/jobs/jobWrites';
import { enqueueWrite } from '../../offline/queueThunks';
import { preferenceChanged } from '../../redux/preferencesSlice';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  const app = await renderApp();
  await act(async () => app.navigation.navigate('Settings'));
  return app;
}

function getReviewSwitch() {
  return screen.getByRole('switch', { name: 'Ready for review' });
}

it("shows a client only a client's notifications", async () => {
  await renderScreen(SettingsScreen, { member: buildMember({ role: 'client' }) });
  expect(screen.getByRole('switch', { name: 'New requests' })).toBeChecked();
  expect(screen.queryByText('Ready for review')).toBeNull();
});

it('moves a switch before the server answers', async () => {
  const { server } = await renderScreen(SettingsScreen);
  server.on('PATCH /me', () => new Promise(() => {}));
  fireEvent.press(getReviewSwitch());
  expect(getReviewSwitch()).not.toBeChecked();
  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0]?.body).toEqual({ notifyReviewReady: false }),
  );
});

it('moves a switch back when its change fails', async () => {
  const { server } = await renderScreen(SettingsScreen);
  server.fail('PATCH /me', 500, 'internal_error');
  fireEvent.press(getReviewSwitch());
  await screen.findByText(/ran into a problem/);
  expect(getReviewSwitch()).toBeChecked();
});

it('shows a new name after saving it', async () => {
  const { server } = await renderScreen(SettingsScreen);
  server.on('PATCH /me', ({ body }) => ({ member: buildMember(body), firm: buildFirm() }));
  await pressButton(/^Edit profile/);
  await fillFields({ 'Your name': 'Daniel Okafor' });
  await pressButton('Save');
  expect(await screen.findByText('Daniel Okafor')).toBeOnTheScreen();
});

it('shows a wrong current password under its field', async () => {
  const { server } = await renderScreen(SettingsScreen);
  server.fail('POST /auth/change-password', 422, 'wrong_password', 'currentPassword');
  await pressButton('Change password');
  await fillFields({ 'Current password': 'wrong', 'New password': 'a new password' });
  await pressButton('Change password');
  expect(await screen.findByHintText('This password is incorrect.')).toHaveDisplayValue('wrong');
});

it('keeps typed passwords and says why saving is off while offline', async () => {
  const app = await renderScreen(SettingsScreen);
  await pressButton('Change password');
  await fillFields({ 'New password': 'a new password' });
  await app.goOffline();
  expect(screen.getByText('You’re offline. Connect to change your password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

it('signs out at once when everything is sent', async () => {
  const app = await renderSettings();
  await pressButton('Sign out');
  expect(app.getCurrentRoute()?.name).toBe('SignIn');
});

it('stores a running timer as stopped when signing out', async () => {
  const app = await renderSettings();
  const timer = { job: buildJob(), accumulatedMs: 0, runningSinceMs: Date.now() };
  await act(async () => app.store.dispatch(preferenceChanged({ key: 'timer', value: timer })));
  await pressButton('Sign out');
  await waitFor(() =>
    expect([...app.storage.values.values()].join()).toContain('"runningSinceMs":null'),
  );
});

it('warns about unsent changes before signing out', async () => {
  const app = await renderSettings();
  await app.goOffline();
  const write = enqueueWrite(updateJob, { job: buildJob(), changes: { title: 'Renamed' } });
  await act(() => app.store.dispatch(write));
  await pressButton('Sign out');
  expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  expect(app.getCurrentRoute()?.name).toBe('SignIn');
});
