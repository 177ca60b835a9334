import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Formik } from 'formik';

import { buildClient, buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { ClientPickerField } from './ClientPickerField';

const bakery = buildClient();

async function openPicker() {
  const onChange = jest.fn();
  const server = createFakeServer();
  server.on('GET /clients', () => buildPage([bakery]));
  function PickerScreen() {
    return (
      <Formik initialValues={{ client: null }} onSubmit={jest.fn()}>
        <ClientPickerField
          name="client"
          label="Client"
          value={null}
          noneLabel="No client"
          onChange={onChange}
        />
      </Formik>
    );
  }
  const app = await renderScreen(PickerScreen, { server });
  fireEvent.press(screen.getByLabelText('Client'));
  await screen.findByText(bakery.name);
  return { ...app, onChange };
}

it('selects a client and closes', async () => {
  const { onChange } = await openPicker();

  fireEvent.press(screen.getByText(bakery.name));

  expect(onChange).toHaveBeenCalledWith(bakery);
  expect(screen.queryByLabelText('Search clients')).toBeNull();
});

it('selects no client', async () => {
  const { onChange } = await openPicker();

  fireEvent.press(screen.getByText('No client'));

  expect(onChange).toHaveBeenCalledWith(null);
});

it('adds the searched name as a client while offline', async () => {
  const { onChange, goOffline } = await openPicker();
  await goOffline();
  fireEvent.changeText(screen.getByLabelText('Search clients'), 'Elena Vasquez');
  fireEvent.press(screen.getByText('Add a new client'));

  fireEvent.press(await screen.findByText('Add client'));

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ name: 'Elena Vasquez' })),
  );
});
