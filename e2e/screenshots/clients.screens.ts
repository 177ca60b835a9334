import { chooseCsvFile } from '../support/clientImport';
import { DEMO_LOGINS, expect, scenario } from './scenario';

const LONG_NAME = 'Northwestern Lakeshore Veterinary Hospital and Boarding, LLC';

const CLIENT_LIST = [
  'Okafor & Chen CPAs',
  'Client No.,First Name,Last Name,Company,SSN/EIN,E-mail,Main Phone',
  '101,José,Muñoz,,000-00-0042,jose@example.com,(555) 010-0142',
  '102,Ann,Alder,Blue Heron Cafe,00-0001234,office@example.com,(555) 010-0143',
  '103,Renée,Walker,,000-00-5678,renee@example.com,',
  '104,Bob,Birch,,000-00-0907,bob@example,',
  '105,José,Muñoz,,000-00-0042,,',
  `106,,,"${LONG_NAME}",00-0007781,,`,
  'Total,6',
];

scenario('client list and detail', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('Clients');
  await expect(app.getText(/^\d+ clients$/)).toBeVisible();
  await capture('clients-list');

  await app.page.getByLabel('Search clients').fill('harbor');
  await expect(app.getText(/found$/)).toBeVisible();
  await app.pressButton(/^Harbor Light Bakery/);
  await expect(app.getText(/^See all/)).toBeVisible();
  await capture('clients-detail');

  await app.pressButton('Client actions');
  await capture('clients-menu');
  await app.pressButton('Edit');
  await capture('clients-editor');
  await app.selectOption('Fiscal year end', 'March');
  await app.getField('Email').scrollIntoViewIfNeeded();
  await capture('clients-year-end');
  await app.pressButton('Back');
  await app.pressButton('Discard');

  await app.pressButton('New job');
  await app.pressButton('Client');
  await expect(app.page.getByRole('radio').first()).toBeVisible();
  await capture('clients-picker');
  await app.pressButton('Add a new client');
  await capture('clients-picker-add');
});

scenario('client import', async ({ app, firm, capture }) => {
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await expect(app.getText('No clients yet')).toBeVisible();
  await capture('clients-empty');

  await app.pressButton('Import a spreadsheet');
  await capture('clients-import-file');
  await chooseCsvFile(app, CLIENT_LIST);
  await expect(app.getText('Check the columns')).toBeVisible();
  await capture('clients-import-columns');
  await app.pressButton('Continue');
  await capture('clients-import-preview');
  await app.pressButton('Import 4 clients');
  await expect(app.getText('4 clients added')).toBeVisible();
  await capture('clients-import-result');

  await app.pressButton('Done');
  await app.pressButton(/^Northwestern/);
  await expect(app.getText('No jobs yet')).toBeVisible();
  await capture('clients-detail-new');
  await app.pressButton('Client actions');
  await app.pressButton('Delete');
  await expect(app.getText('Deleted with them')).toBeVisible();
  await capture('clients-delete');
});

scenario('export', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await app.pressButton(/^Reports/);
  await app.pressButton(/^Export/);
  await capture('clients-export');
});
