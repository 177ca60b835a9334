import { readFile } from 'node:fs/promises';

import { chooseCsvFile } from './support/clientImport';
import { createEmailAddress, expect, type Schemas, signInToApi, test } from './support/test';

const CLIENT_COUNT = 1200;

function buildClientList(): string[] {
  const rows = Array.from({ length: CLIENT_COUNT }, (_, index) => {
    const last4 = String(index + 1).padStart(4, '0');
    return `Renée,Walker ${last4},000-00-${last4},client${last4}@example.com`;
  });
  return ['Client list', '', 'First Name,Last Name,SSN,E-mail', ...rows, `Total,${CLIENT_COUNT}`];
}

test('a new user creates a firm, imports 1,200 clients and gives each a return', async ({
  app,
}) => {
  const owner = { email: createEmailAddress(), password: 'correct horse #1' };
  await app.createFirm(owner);
  await expect(app.getText('No jobs yet')).toBeVisible();

  await app.openTab('Clients');
  await app.pressButton('Import a spreadsheet');
  await chooseCsvFile(app, buildClientList());
  await app.pressButton('Continue');
  await app.pressButton('Import 1,200 clients');

  await app.pressButton(/^Create jobs for 1,200 individuals/);
  await app.pressButton('Continue');
  await app.pressButton('Create 1,200 jobs');
  await expect(app.getText(/1,200 jobs (were )?created/)).toBeVisible();

  const { api } = await signInToApi(owner);
  const clients = await api.get<Schemas['ClientPage']>('/clients?limit=1');
  expect(clients).toMatchObject({
    totalCount: CLIENT_COUNT,
    items: [{ name: 'Renée Walker 0001', taxIdLast4: '0001', jobCount: 1 }],
  });
  expect(await api.get('/jobs?jobType=individualReturn')).toMatchObject({
    totalCount: CLIENT_COUNT,
  });
});

test('a client added offline reaches the server, and can then be deleted', async ({
  app,
  firm,
}) => {
  const countClients = async () =>
    (await firm.admin.api.get<Schemas['ClientPage']>('/clients')).totalCount;
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await expect(app.getText('No clients yet')).toBeVisible();

  await app.goOffline();
  await app.pressButton('New client');
  await app.getField('Name').fill('Elena Vasquez');
  await app.pressButton('Add client');
  await expect(app.getText('Pending')).toBeVisible();
  await app.goOnline();
  await expect.poll(countClients).toBe(1);

  await app.pressButton('Client actions');
  await app.pressButton('Delete');
  await app.pressButton('Delete client');
  await expect(app.getText('No clients yet')).toBeVisible();
  expect(await countClients()).toBe(0);
});

test('the shared clients file keeps accents, leading zeros and formulas as text', async ({
  app,
  firm,
}) => {
  await firm.createClient({ name: '=José', taxIdLast4: '0042' });
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton(/^Reports/);
  await app.pressButton(/^Export/);

  const download = app.page.waitForEvent('download');
  await app.pressButton(/^Clients, Contact/);

  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\uFEFFName,Type,Tax ID,Email,Phone,Fiscal year end,Status\r\n' +
      "'=José,Individual,*****0042,,,December,Active\r\n",
  );
});
