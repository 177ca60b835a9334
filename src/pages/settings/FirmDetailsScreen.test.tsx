import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { FirmDetailsScreen } from './FirmDetailsScreen';

it('sends only the changed fields', async () => {
  const { server } = await renderScreen(FirmDetailsScreen);
  await fillFields({ 'Firm name': 'Chen CPAs' });
  await pressButton('Save');
  expect(server.getRequests('PATCH /firm')[0]?.body).toEqual({ name: 'Chen CPAs' });
});

it('leads an admin to their own set-up before they require two-step', async () => {
  const app = await renderScreen(FirmDetailsScreen);
  fireEvent.press(screen.getByRole('switch', { name: 'Require two-step sign-in' }));
  await pressButton('Set up');
  expect(app.getCurrentRoute()?.name).toBe('TwoStep');
});
