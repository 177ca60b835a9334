import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMember, buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/render';

async function renderForAdmin(isOtherAdminActive: boolean) {
  const server = createFakeServer();
  const otherAdmin = buildMember({ uid: 'other', active: isOtherAdminActive });
  server.on('GET /members', () => buildPage([buildMember(), otherAdmin]));
  const app = await renderApp({ server });
  await act(async () => app.navigation.navigate('DeleteAccount'));
  await screen.findByLabelText('Password');
  return app;
}

it('deletes only the account while another admin is active', async () => {
  const app = await renderForAdmin(true);
  app.server.on('POST /me/delete', () => undefined);
  await fillFields({ Password: 'secret12' });
  await pressButton('Delete my account');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('SignIn'));
});

it("asks the last active admin for the firm's name", async () => {
  const { server } = await renderForAdmin(false);
  await fillFields({ Password: 'secret12' });
  await pressButton('Delete the firm');
  expect(await screen.findByText('Type the firm’s name.')).toBeOnTheScreen();
  expect(server.getRequests('POST /firm/delete')).toEqual([]);
});
