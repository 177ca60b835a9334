import { DEMO_LOGINS, expect, scenario } from './scenario';

scenario('templates', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await app.pressButton(/^Templates/);
  await expect(app.getButton(/^Monthly close/)).toBeVisible();
  await capture('templates-list');

  await app.pressButton(/^Monthly close/);
  await expect(app.getField('Step 1')).toBeVisible();
  await capture('templates-editor');
  await app.page.getByLabel('Job type').click();
  await capture('templates-job-type');
  await app.page.getByLabel('Payroll', { exact: true }).click();

  await app.getField('Name').fill('');
  await app.getField('Time budget').fill('soon');
  await app.getField('Step 1').fill('');
  await app.pressButton('Save template');
  await expect(app.getText('Enter a name.')).toBeVisible();
  await capture('templates-errors');

  await app.pressButton('Back');
  await capture('templates-discard');
});
