import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer, type FakeRequest } from '../../../../test/fakeServer';
import { flushPromises } from '../../../../test/flush';
import { renderScreen } from '../../../../test/render';
import type { ImportResult } from '../../../services/clientImport';
import { ImportClientsScreen } from './ImportClientsScreen';

const ROUTE = 'POST /clients/import';

const RESULT: ImportResult = {
  sheetNames: [],
  sheetName: null,
  headerRowNumber: 1,
  headerRecognized: true,
  columns: [
    { heading: 'Customer', sampleValues: ['Ann Alder'], field: 'name' },
    { heading: 'Trading as', sampleValues: ['Blue Heron'], field: null },
  ],
  ambiguity: null,
  createdCount: 1,
  duplicateCount: 1,
  errorCount: 1,
  newRows: [
    {
      rowNumber: 2,
      name: 'Ann Alder',
      kind: 'individual',
      taxIdLast4: '0042',
      email: null,
      phone: null,
      fiscalYearEndMonth: 12,
      archived: false,
    },
  ],
  duplicates: [{ rowNumber: 3, name: 'ANN ALDER', duplicateOfRowNumber: 2 }],
  errors: [{ rowNumber: 4, name: 'Bob Birch', code: 'invalid_email', message: '' }],
  ignoredRows: [],
  createdClientIds: { individual: ['ann-id'], business: [] },
};

function getFormValue(request: FakeRequest | undefined, name: string) {
  return request?.body.getAll(name)[0];
}

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
    await flushPromises();
  });
}

async function renderImport(result: Partial<ImportResult> = {}, byteCount = 100) {
  const server = createFakeServer();
  server.on(ROUTE, () => ({ ...RESULT, ...result }));
  const app = await renderScreen(ImportClientsScreen, { server });
  app.device.filePicker.pickFile.mockResolvedValue({
    name: 'clients.csv',
    byteCount,
    appendToForm: jest.fn(),
  });
  return app;
}

async function openPreview(result: Partial<ImportResult> = {}) {
  const app = await renderImport(result);
  await pressText('Choose a file');
  await pressText('Continue');
  await screen.findByText('Preview');
  return app;
}

it('sends only a dry run before the import is confirmed', async () => {
  const { server } = await openPreview();

  expect(server.getRequests(ROUTE).map((request) => getFormValue(request, 'dryRun'))).toEqual([
    'true',
  ]);
});

it.each([
  ['Refused 1', 'Row 4', 'The email address isn’t valid.'],
  ['Duplicates 1', 'Row 3', 'The same client as row 2'],
])('lists %s with the row number and the reason', async (group, rowLabel, reason) => {
  await openPreview();

  await pressText(group);

  expect(await screen.findByText(rowLabel)).toBeVisible();
  expect(screen.getByText(reason)).toBeVisible();
});

it('imports with the corrected columns', async () => {
  const { server } = await renderImport();
  await pressText('Choose a file');
  await pressText('Trading as');
  fireEvent.press(await screen.findByRole('radio', { name: /^Name,/ }));
  await pressText('Continue');

  await pressText('Import 1 client');

  await screen.findByText('1 client added');
  const request = server.getRequests(ROUTE).at(-1);
  expect(getFormValue(request, 'dryRun')).toBe('false');
  expect(getFormValue(request, 'columnMapping')).toBe('[null,"name"]');
});

it('cannot continue without a name column', async () => {
  await renderImport({ columns: [{ heading: 'Nombre', sampleValues: ['Ann'], field: null }] });

  await pressText('Choose a file');

  expect(await screen.findByText(/Tap the column that holds/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('names the shown sheet of a workbook with several', async () => {
  const { server } = await openPreview({ sheetNames: ['People', 'Firms'], sheetName: 'People' });

  await pressText('Import 1 client');

  await screen.findByText('1 client added');
  expect(getFormValue(server.getRequests(ROUTE).at(-1), 'sheetName')).toBe('People');
});

it('returns from the preview to the columns on Back', async () => {
  await openPreview();

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Check the columns')).toBeVisible();
});

it('repeats a failed import under the same idempotency key', async () => {
  const { server } = await openPreview();
  server.fail(ROUTE, 500, 'internal_error');
  await pressText('Import 1 client');
  await screen.findByText(/The server ran into a problem/);
  server.on(ROUTE, () => RESULT);

  await pressText('Import 1 client');

  await screen.findByText('1 client added');
  const keys = server.getRequests(ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([undefined, expect.any(String), keys[1]]);
});

it('offers jobs for the new clients', async () => {
  const { getCurrentRoute } = await openPreview();
  await pressText('Import 1 client');

  await pressText('Create jobs for 1 individual');

  expect(getCurrentRoute()).toMatchObject({
    name: 'BulkCreateJobs',
    params: { clientIds: ['ann-id'], clientKind: 'individual' },
  });
});

it('refuses a file over 5 MB without uploading it', async () => {
  const { server } = await renderImport({}, 5 * 1024 * 1024 + 1);

  await pressText('Choose a file');

  expect(await screen.findByText(/larger than 5 MB/)).toBeVisible();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

it('names the row that makes a file unreadable', async () => {
  const { server } = await renderImport();
  server.fail(ROUTE, 422, 'unbalanced_quote', 'rows.17');

  await pressText('Choose a file');

  expect(await screen.findByText(/^Row 17: A quotation mark/)).toBeVisible();
});

it('is disabled offline, with the reason', async () => {
  const { goOffline } = await renderImport();

  await goOffline();

  expect(screen.getByText(/Connect to import clients/)).toBeVisible();
});

it('deletes the copy of the picked file when the screen closes', async () => {
  const { device } = await renderScreen(ImportClientsScreen);

  screen.unmount();

  expect(device.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
