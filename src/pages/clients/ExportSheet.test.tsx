import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { ExportSheet } from './ExportSheet';

function ExportScreen() {
  return <ExportSheet visible month="2027-02" onClose={jest.fn()} />;
}

function renderExport(text = 'Date\r\n') {
  const server = createFakeServer();
  server.on('GET /exports/:resource', () => text);
  return renderScreen(ExportScreen, { server });
}

it.each(['Date\r\n', '\uFEFFDate\r\n'])(
  'shares the month’s time with one byte order mark (%#)',
  async (text) => {
    const { server, device } = await renderExport(text);

    fireEvent.press(screen.getByText('Time in February 2027'));

    await waitFor(() =>
      expect(device.fileSharer.shareTextFile).toHaveBeenCalledWith({
        name: 'time-2027-02.csv',
        mimeType: 'text/csv',
        text: '\uFEFFDate\r\n',
      }),
    );
    expect(server.getRequests('GET /exports/time-entries')).toMatchObject([
      { query: { dateFrom: '2027-02-01', dateTo: '2027-02-28' } },
    ]);
  },
);

it('shows a failed export and shares nothing', async () => {
  const { server, device } = await renderExport();
  server.fail('GET /exports/jobs', 500, 'internal_error');

  fireEvent.press(screen.getByText('Jobs'));

  expect(await screen.findByText(/The server ran into a problem/)).toBeVisible();
  expect(device.fileSharer.shareTextFile).not.toHaveBeenCalled();
});

it('is disabled offline, with the reason', async () => {
  const { goOffline } = await renderExport();

  await goOffline();

  expect(screen.getByRole('button', { name: /^Clients.*Connect to export/ })).toBeDisabled();
});
